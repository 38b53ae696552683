import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { mediaIdOf, type MediaKind } from '@pargar/contract';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { DAY, HOUR, SECOND } from '../../clock';
import type { Context } from '../../context';
import type { MediaRow } from '../../db/tables/media';
import { ApiError } from '../../http/errors';
import { limitRate, type RateLimit } from '../../http/rateLimit';
import { isUnheld } from './holders';
import { inspect } from './inspect';
import { receiveFile } from './receive';
import { isDiskFull, moveIntoStore, withStaging } from './store';

const UPLOADS: RateLimit = { name: 'uploads', max: 300, perMs: HOUR };
const UNATTACHED_GB = 5;

/** No moderator ever sees a file that is attached to nothing, so one member cannot be allowed many. */
async function limitUnattached(ctx: Context, ownerId: string): Promise<void> {
  const dayAgo = ctx.clock.iso(-DAY);
  const { bytes, oldest } = await ctx.db
    .selectFrom('media')
    .select([
      sql<number>`coalesce(sum(bytes), 0)::bigint`.as('bytes'),
      ctx.db.fn.min<string>('createdAt').as('oldest'),
    ])
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', dayAgo)
    .where(isUnheld)
    .executeTakeFirstOrThrow();
  if (bytes < UNATTACHED_GB * 2 ** 30) return;
  throw new ApiError('rate_limited', `The limit on unattached uploads is ${UNATTACHED_GB} GB a day`, {
    retryAfterSec: Math.ceil((Date.parse(oldest) - Date.parse(dayAgo)) / SECOND),
  });
}

export async function storeUpload(ctx: Context, ownerId: string, request: FastifyRequest): Promise<MediaRow> {
  await limitRate(ctx, UPLOADS, ownerId);
  await limitUnattached(ctx, ownerId);
  const id = randomUUID();
  const { mediaDir } = ctx.settings;
  try {
    return await withStaging(mediaDir, id, async (folder) => {
      const identity = await receiveFile(request, join(folder, 'original'));
      const { variants, ...measures } = await inspect(folder, identity);
      const { kind, mime, name } = identity;
      // The row comes first: after a crash the sweep finds a row without its file, but not the reverse.
      const row = await ctx.db
        .insertInto('media')
        .values({ id, ownerId, kind, mime, name, ...measures, createdAt: ctx.clock.iso() })
        .returningAll()
        .executeTakeFirstOrThrow();
      await moveIntoStore(mediaDir, folder, id, variants);
      return row;
    });
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    ctx.log.error({ err: error }, 'The media disk is full');
    throw new ApiError('storage_full', 'The server has no room for files at the moment');
  }
}

export interface Attachment {
  /** The request's field, for the error. */
  field: string;
  kinds: readonly MediaKind[];
  /** The file that the item has already. It may stay, whoever uploaded it. */
  currentId?: string | null;
}

/** The upload that a request names by its address, provided that it is the caller's own and of a fitting kind. */
export async function ownUpload(
  ctx: Context,
  userId: string,
  url: string,
  { field, kinds, currentId }: Attachment,
): Promise<MediaRow> {
  // The lock keeps the sweep away until the caller holds the file.
  const file = await ctx.db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', mediaIdOf(url))
    .forKeyShare()
    .executeTakeFirst();
  if (!file || (file.ownerId !== userId && file.id !== currentId)) {
    throw new ApiError('invalid_input', `${field} is not one of your uploads, or has expired`, {
      fields: { [field]: 'upload_missing' },
    });
  }
  if (!kinds.includes(file.kind)) {
    throw new ApiError(
      'invalid_input',
      `${field} must be of the kind ${kinds.join(' or ')}, not ${file.kind}`,
      {
        fields: { [field]: 'wrong_file_type' },
      },
    );
  }
  return file;
}

/** For a field of several files: their ids, each once. */
export async function ownUploadIds(
  ctx: Context,
  userId: string,
  urls: readonly string[],
  { currentIds, ...attachment }: Omit<Attachment, 'currentId'> & { currentIds?: readonly string[] },
): Promise<string[]> {
  const ids = new Set<string>();
  for (const url of urls) {
    const currentId = currentIds?.find((id) => id === mediaIdOf(url));
    ids.add((await ownUpload(ctx, userId, url, { ...attachment, currentId })).id);
  }
  return [...ids];
}

/** For an optional picture: its id, `null` where the request removes it, and `undefined` where it is silent. */
export async function ownImageId(
  ctx: Context,
  userId: string,
  url: string | null | undefined,
  attachment: Omit<Attachment, 'kinds'>,
): Promise<string | null | undefined> {
  return url && (await ownUpload(ctx, userId, url, { ...attachment, kinds: ['image'] })).id;
}

export async function loadMedia(ctx: Context, ids: readonly string[]): Promise<Map<string, MediaRow>> {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}
