import { findTool } from '@pargar/calculators';
import type { ReactNode } from 'react';
import { Chip, ChipRail, SectionTitle } from '../common';
import { iconOf } from './looks';
import { useOpenTool } from './useOpenTool';

interface ToolChipsProps {
  title: string;
  ids: readonly string[];
  tinted?: boolean;
}

/** A titled rail of shortcuts, or nothing when there are none. */
export function ToolChips({ title, ids, tinted }: ToolChipsProps): ReactNode {
  const openTool = useOpenTool();
  const tools = ids.flatMap((id) => findTool(id) ?? []);
  if (tools.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ChipRail>
        {tools.map((tool) => (
          <Chip
            key={tool.id}
            label={tool.title}
            icon={iconOf(tool)}
            tinted={tinted}
            onPress={() => openTool(tool.id)}
          />
        ))}
      </ChipRail>
    </>
  );
}
