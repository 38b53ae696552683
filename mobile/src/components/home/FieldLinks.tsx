import { toolsForField } from '@pargar/calculators';
import { jobsWithin } from '@pargar/contract';
import { type FieldId, shortFieldName } from '@pargar/persian';
import type { ReactElement } from 'react';
import { homeStrings as words } from '../../strings/home';
import { Chip, ChipRail, SectionTitle } from '../common';
import { useOpenJobs } from '../jobs/useOpenJobs';
import { iconOf } from '../tools/looks';
import { useOpenTool } from '../tools/useOpenTool';

/** From a field's category to that field's ads and tools. */
export function FieldLinks({ field }: { field: FieldId }): ReactElement {
  const [openJobs, openTool] = [useOpenJobs(), useOpenTool()];
  return (
    <>
      <SectionTitle title={words.alsoInField} />
      <ChipRail>
        <Chip
          tinted
          icon="briefcase-outline"
          label={words.jobsOf(shortFieldName(field))}
          onPress={() => openJobs(jobsWithin({ field }))}
        />
        {toolsForField(field).map((tool) => (
          <Chip
            key={tool.id}
            tinted
            icon={iconOf(tool)}
            label={tool.title}
            onPress={() => openTool(tool.id)}
          />
        ))}
      </ChipRail>
    </>
  );
}
