import type { ReviewFlag, SubmissionKind } from '@pargar/contract';
import type { Context } from '../../context';
import type { SubmissionRow } from '../../db/tables/submissions';

export type UnpublishCause = 'edited' | 'withdrawn' | 'taken_down' | 'deleted';

/** What a kind adds to the lifecycle. Each hook runs in the transaction of its change, and refuses it by throwing. */
export interface SubmissionHooks {
  /** `isNew` is false for an approved edit, which keeps the item's place. */
  onPublished?(ctx: Context, item: SubmissionRow, isNew: boolean): Promise<void>;
  /** A published item has left public sight. */
  onUnpublished?(ctx: Context, item: SubmissionRow, cause: UnpublishCause): Promise<void>;
  /** Its owner withdrew it, whether it was published or pending. */
  onWithdrawn?(ctx: Context, item: SubmissionRow): Promise<void>;
  /** A moderator took it down, in whatever status it was. */
  onTakenDown?(ctx: Context, item: SubmissionRow): Promise<void>;
  /** In any status, while the row is still there. */
  beforeDelete?(ctx: Context, item: SubmissionRow): Promise<void>;
  /** For one page of the review queue, by item id. */
  flags?(ctx: Context, ids: string[]): Promise<Map<string, ReviewFlag[]>>;
}

const hooksByKind = new Map<SubmissionKind, SubmissionHooks>();

export function registerHooks(kind: SubmissionKind, hooks: SubmissionHooks): void {
  hooksByKind.set(kind, hooks);
}

export function hooksOf(kind: SubmissionKind): SubmissionHooks {
  return hooksByKind.get(kind) ?? {};
}
