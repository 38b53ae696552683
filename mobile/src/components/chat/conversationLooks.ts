import { type Conversation, type ConversationKind, nameOrUnnamed } from '@pargar/contract';
import { chatStrings } from '../../strings/chat';
import type { Hue } from '../../theme';
import type { IconName } from '../common';

/** For each kind that belongs to something: its look, and the `pargar://` path of that thing's screen. */
export const subjects: Record<
  Exclude<ConversationKind, 'direct'>,
  { icon: IconName; hue: Hue; path: string }
> = {
  job: { icon: 'briefcase-outline', hue: 'blue', path: 'jobs' },
  group: { icon: 'people-outline', hue: 'violet', path: 'groups' },
  service: { icon: 'construct-outline', hue: 'orange', path: 'service-orders' },
};

export const isBetweenTwo = (kind: ConversationKind): kind is 'direct' | 'job' =>
  kind === 'direct' || kind === 'job';

export function nameOf({ kind, title, peer }: Conversation): string {
  if (!isBetweenTwo(kind)) return title ?? chatStrings.about[kind];
  return peer ? nameOrUnnamed(peer.displayName) : chatStrings.erased;
}

const personHues = ['blue', 'emerald', 'orange', 'violet', 'amber'] as const;

/** Each person keeps one colour. */
export const hueOf = (userId: string): Hue =>
  personHues[parseInt(userId.slice(0, 4), 16) % personHues.length] ?? 'grey';
