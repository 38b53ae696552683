import type { Tool } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { ListCard } from '../common';
import { FavouriteButton } from './FavouriteButton';
import { groupHues, iconOf } from './looks';
import { useOpenTool } from './useOpenTool';

export function ToolRow({ tool }: { tool: Tool }): ReactElement {
  const openTool = useOpenTool();
  return (
    <ListCard
      title={tool.title}
      facts={[tool.summary]}
      icon={iconOf(tool)}
      hue={groupHues[tool.group]}
      action={<FavouriteButton toolId={tool.id} />}
      onPress={() => openTool(tool.id)}
    />
  );
}
