import type { Page, RoutePart, Submission, SubmissionKind, submissionRoutes } from '@pargar/contract';
import { sql } from 'kysely';
import { HOUR } from '../../clock';
import { type Context, transaction } from '../../context';
import type { SubmissionRow } from '../../db/tables/submissions';
import type { SignedInUser } from '../../http/access';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { limitRate, type RateLimit } from '../../http/rateLimit';
import { guardedFiles, shownFiles } from './files';
import { registerHooks, type SubmissionHooks } from './kinds';
import { destroy, lockSubmission, move } from './lifecycle';
import { toSubmission } from './replies';

const SUBMISSIONS: RateLimit = { name: 'submissions and edits', max: 300, perMs: HOUR };

export type Viewer = Pick<SignedInUser, 'id' | 'role'> | null;

interface SubmissionFiles {
  /** Public while the item is published. */
  shown?: (string | null)[];
  /** Never public: open to the owner and to moderators, and to whoever another holder entitles. */
  guarded?: (string | null)[];
}

/** The owner's side of the lifecycle, for one kind. The feature writes its own columns in the same transaction. */
export interface Lifecycle {
  /** The inherited columns of a new, pending item, to spread into the feature's insert. */
  begin(ctx: Context, ownerId: string): Promise<{ ownerId: string; submittedAt: string }>;
  /**
   * Checks the owner, and sends the item back to review as a new version. Call it before changing the item.
   * With `renew`, approval will count as a new publication.
   */
  beginEdit(ctx: Context, ownerId: string, id: string, options?: { renew: boolean }): Promise<SubmissionRow>;
  /** Locks the item and checks its owner, for a change that needs no review. */
  lockOwn(ctx: Context, ownerId: string, id: string): Promise<SubmissionRow>;
  /** Replaces all the files of a pending item. */
  setFiles(ctx: Context, id: string, files: SubmissionFiles): Promise<void>;
  /** The row if the viewer may see it: anyone once published, and otherwise its owner and moderators. Or a 404. */
  visible<Row extends Pick<SubmissionRow, 'status' | 'ownerId'>>(row: Row | undefined, viewer: Viewer): Row;
  remove(ctx: Context, ownerId: string, id: string): Promise<void>;
}

async function lockOwn(
  ctx: Context,
  ownerId: string,
  id: string,
  kind?: SubmissionKind,
): Promise<SubmissionRow> {
  const item = await lockSubmission(ctx, id);
  const isOwn = item.ownerId === ownerId;
  const isKnown = (!kind || item.submissionKind === kind) && (isOwn || item.status === 'published');
  if (!isKnown) throw new ApiError('not_found', 'No such submission');
  if (!isOwn) throw new ApiError('forbidden', 'Only its submitter may change it');
  return item;
}

export const seesUnpublished = (viewer: Viewer, item: Pick<SubmissionRow, 'ownerId'>): boolean =>
  viewer?.id === item.ownerId || viewer?.role === 'moderator';

/** Joins a kind to the lifecycle. Its table comes from `submissionTable` in a migration. */
export function defineSubmissionKind(kind: SubmissionKind, hooks: SubmissionHooks = {}): Lifecycle {
  registerHooks(kind, hooks);
  return {
    async begin(ctx, ownerId) {
      await limitRate(ctx, SUBMISSIONS, ownerId);
      return { ownerId, submittedAt: ctx.clock.iso() };
    },
    async beginEdit(ctx, ownerId, id, options) {
      await limitRate(ctx, SUBMISSIONS, ownerId);
      const item = await lockOwn(ctx, ownerId, id, kind);
      return move(ctx, item, 'pending', {
        version: item.version + 1,
        turn: sql`default`,
        submittedAt: ctx.clock.iso(),
        ...(options?.renew && { seq: null, publishedAt: null }),
      });
    },
    lockOwn: (ctx, ownerId, id) => lockOwn(ctx, ownerId, id, kind),
    async setFiles(ctx, id, { shown = [], guarded = [] }) {
      await shownFiles.hold(ctx, id, shown, 'private');
      await guardedFiles.hold(ctx, id, guarded, 'private');
    },
    visible: (row, viewer) =>
      found(row && (row.status === 'published' || seesUnpublished(viewer, row)) ? row : null, kind),
    remove: (ctx, ownerId, id) => removeSubmission(ctx, ownerId, id, kind),
  };
}

export async function removeSubmission(
  ctx: Context,
  ownerId: string,
  id: string,
  kind?: SubmissionKind,
): Promise<void> {
  await destroy(ctx, await lockOwn(ctx, ownerId, id, kind));
}

export async function withdrawSubmission(ctx: Context, ownerId: string, id: string): Promise<Submission> {
  return toSubmission(await move(ctx, await lockOwn(ctx, ownerId, id), 'withdrawn', {}));
}

/** Deletes all that a person submitted, through each kind's hooks. Erase their files afterwards. */
export function eraseSubmissionsOf(outer: Context, ownerId: string): Promise<void> {
  return transaction(outer, async (ctx) => {
    const theirs = ctx.db
      .selectFrom('submissions')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .orderBy('id')
      .forUpdate();
    for (const item of await theirs.execute()) await destroy(ctx, item);
  });
}

export async function listOwnSubmissions(
  ctx: Context,
  ownerId: string,
  { kind, status, ...page }: RoutePart<typeof submissionRoutes.mine, 'query'>,
): Promise<Page<Submission>> {
  let query = ctx.db.selectFrom('submissions').selectAll().where('ownerId', '=', ownerId);
  if (kind) query = query.where('submissionKind', '=', kind);
  if (status) query = query.where('status', '=', status);
  return mapPage(await keysetPage(query, page, ['turn']), toSubmission);
}
