import type { ReactElement } from 'react';
import { FigureCard, Screen, SectionTitle, SettingsRow } from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { serverDataChanged } from '../../store/slices/connection';
import { moderationStrings as words } from '../../strings/moderation';
import { queues, tasks } from './queues';

function Console(): ReactElement {
  const [navigation, dispatch] = [useAppNavigation(), useAppDispatch()];
  // The table is constant, so its hooks always run in the same order.
  const counts = queues.map((queue) => queue.useCount());
  const total = counts.includes(undefined) ? undefined : counts.reduce((sum = 0, count = 0) => sum + count);
  return (
    <Screen
      title={words.title}
      scroll
      gap={10}
      refresh={{ refreshing: false, refresh: () => dispatch(serverDataChanged()) }}
    >
      <FigureCard label={words.waiting} value={total === undefined ? '…' : words.waitingCount(total)} />
      <SectionTitle title={words.queues} />
      {queues.map(({ open, useCount, ...row }, index) => (
        <SettingsRow key={row.title} {...row} count={counts[index]} onPress={() => open(navigation)} />
      ))}
      <SectionTitle title={words.tasks} />
      {tasks.map(({ open, ...row }) => (
        <SettingsRow key={row.title} {...row} onPress={() => open(navigation)} />
      ))}
    </Screen>
  );
}

export function ModerationScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <Console />
    </ModeratorOnly>
  );
}
