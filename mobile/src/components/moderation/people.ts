import { type Decision, nameOrUnnamed } from '@pargar/contract';
import { formatDateTime } from '@pargar/persian';
import { moderationStrings as words } from '../../strings/moderation';
import { joinFacts } from '../common';

/** A new member's name is empty, and an erased one has none. */
export const shownName = (name: string | null | undefined): string => nameOrUnnamed(name ?? words.erased);

export const whoAndWhen = ({ by, at }: Decision): string =>
  joinFacts([shownName(by?.displayName), formatDateTime(at)]);
