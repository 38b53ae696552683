import { TOOL_GROUPS } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { ToolRow } from '../../components/tools/ToolRow';
import type { ScreenProps } from '../../navigation/routes';

export function ToolGroupScreen({ route }: ScreenProps<'ToolGroup'>): ReactElement {
  const group = TOOL_GROUPS.find(({ id }) => id === route.params.id);
  return (
    <Screen scroll gap={8} title={group?.title}>
      {group?.tools.map((tool) => (
        <ToolRow key={tool.id} tool={tool} />
      ))}
    </Screen>
  );
}
