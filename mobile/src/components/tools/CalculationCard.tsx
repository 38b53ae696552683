import { findTool } from '@pargar/calculators';
import { formatRelative } from '@pargar/persian';
import type { ReactElement } from 'react';
import type { Calculation } from '../../store/slices/toolHistory';
import { toolStrings } from '../../strings/tools';
import { IconButton, ListCard, Text } from '../common';
import { groupHues, iconOf } from './looks';
import { useOpenTool } from './useOpenTool';

export function CalculationCard({
  calculation,
  onMore,
}: {
  calculation: Calculation;
  onMore: () => void;
}): ReactElement {
  const openTool = useOpenTool();
  const { toolId, name, savedAt, inputs, answer, entries } = calculation;
  const tool = findTool(toolId);
  const title = name || (tool?.title ?? toolStrings.unknownTool);
  return (
    <ListCard
      title={title}
      facts={[name !== '' && tool?.title, formatRelative(savedAt, Date.now())]}
      icon={tool && iconOf(tool)}
      hue={tool && groupHues[tool.group]}
      action={
        <IconButton icon="ellipsis-vertical" label={toolStrings.history.more(title)} onPress={onMore} />
      }
      onPress={() => openTool(toolId, entries)}
    >
      <Text variant="strong" weight="bold" tone="emerald">
        {answer}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {inputs}
      </Text>
    </ListCard>
  );
}
