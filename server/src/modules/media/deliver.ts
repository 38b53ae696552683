import { basename, dirname } from 'node:path';
import send from '@fastify/send';
import type { FilePart } from '@pargar/contract';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { DAY, HOUR, SECOND } from '../../clock';
import type { Context } from '../../context';
import type { MediaRow } from '../../db/tables/media';
import type { SignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import { isSignatureValid, type Use } from './addresses';
import { isEntitled } from './holders';
import { sendParts } from './parts';
import { storedPath } from './store';

export interface FileRequest {
  id: string;
  use: Use;
  signature: string | undefined;
  parts: FilePart[] | undefined;
  user: SignedInUser | null;
}

// The same answer as for a file that never was, so that an outsider learns nothing.
const closed = (): ApiError => new ApiError('not_found', 'No such file, or its address has expired');

async function openFile(ctx: Context, { id, use, signature, user }: FileRequest): Promise<MediaRow> {
  const isSigned = signature !== undefined && isSignatureValid(ctx, id, signature);
  if (use === 'download' && !user && !isSigned) throw new ApiError('unauthorized', 'Sign in to download');
  const file = await ctx.db
    .selectFrom('media')
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(selectFrom('mediaHolds').where('mediaId', '=', id).where('isPublic', '=', true)).as('isPublic'),
    )
    .where('id', '=', id)
    .executeTakeFirst();
  if (!file) throw closed();
  if (isSigned) return file;
  // A document cannot be read online, so to fetch one in any way is to download it.
  if (file.isPublic && !user && file.kind === 'document')
    throw new ApiError('unauthorized', 'Sign in to download');
  if (file.isPublic || (user && (user.id === file.ownerId || (await isEntitled(ctx, user, id))))) return file;
  throw closed();
}

// No shared cache may keep a file, since it can be closed at any time. A phone may keep the pictures that it
// was shown, but not those that a token opened: its HTTP cache outlives a sign-out.
function cacheControl({ user, signature }: FileRequest, isPicture: boolean): string {
  if (!isPicture || user) return 'private, no-store';
  return `private, max-age=${(signature ? HOUR : 30 * DAY) / SECOND}, immutable`;
}

/** Answers with the file, or with what `parts` or a Range header names of it. */
export async function deliver(
  ctx: Context,
  request: FileRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { use } = request;
  const file = await openFile(ctx, request);
  const isOriginal = use === 'view' || use === 'download';
  const path = storedPath(ctx.settings.mediaDir, file.id, isOriginal ? 'original' : use);
  if (isOriginal && request.parts) return sendParts(path, request.parts, reply);
  const { statusCode, headers, stream, metadata } = await send(reply.request.raw, basename(path), {
    root: dirname(path),
    contentType: false,
    cacheControl: false,
    highWaterMark: 256 * 1024,
  });
  if (statusCode === 404) throw closed();
  if (statusCode >= 500 && 'error' in metadata) throw metadata.error;
  reply.code(statusCode).headers(headers);
  if (statusCode >= 400) return reply.send(stream);

  reply.type(isOriginal ? file.mime : 'image/jpeg');
  reply.header('cache-control', cacheControl(request, !isOriginal || file.kind === 'image'));
  if (isOriginal) {
    const type = use === 'download' || file.kind === 'document' ? 'attachment' : 'inline';
    reply.header('content-disposition', contentDisposition(file.name, { type }));
  }
  return reply.send(stream);
}
