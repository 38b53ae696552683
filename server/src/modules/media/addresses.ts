import type { MediaFile, Readable } from '@pargar/contract';
import type { Context } from '../../context';
import type { ReadableColumns } from '../../db/tables/library';
import type { MediaRow } from '../../db/tables/media';
import { keyedHash, sameSignature } from '../../keyedHash';

/** `view` shows a file in place, and `download` saves it under its name. */
export type Use = 'view' | 'download' | 'thumb' | 'preview';

/**
 * A `plain` address opens a public file for anyone, and a private one with an entitled bearer token.
 * A `signed` one opens it for whoever has the address: put it only in a reply to someone entitled.
 */
export type Addressing = 'plain' | 'signed';

// An address stays the same throughout one period, so that replies can be 304 and pictures stay cached.
// It then works for two more, which is long enough to play the longest video.
const PERIOD_SEC = 30 * 60;

const nowSec = (ctx: Context): number => ctx.clock.now().getTime() / 1000;

function sign(ctx: Context, id: string, expiresSec: number): string {
  return `${expiresSec}.${keyedHash(ctx.settings, 'media', id, expiresSec)}`;
}

export function isSignatureValid(ctx: Context, id: string, signature: string): boolean {
  const expiresSec = Number.parseInt(signature, 10);
  return expiresSec > nowSec(ctx) && sameSignature(signature, sign(ctx, id, expiresSec));
}

export function mediaUrl(id: string, use: Use = 'view'): string {
  return use === 'view' ? `/media/${id}` : `/media/${id}/${use}`;
}

export function signedMediaUrl(ctx: Context, id: string, use: Use = 'view'): string {
  const expiresSec = (Math.floor(nowSec(ctx) / PERIOD_SEC) + 3) * PERIOD_SEC;
  return `${mediaUrl(id, use)}?sig=${sign(ctx, id, expiresSec)}`;
}

export function addressOf(ctx: Context, id: string, use: Use, addressing: Addressing): string {
  return addressing === 'signed' ? signedMediaUrl(ctx, id, use) : mediaUrl(id, use);
}

export function toMediaFile(ctx: Context, row: MediaRow, addressing: Addressing): MediaFile {
  const { ownerId, createdAt, ...facts } = row;
  const hasThumb = row.kind === 'image' || row.kind === 'pdf';
  return {
    ...facts,
    url: addressOf(ctx, row.id, 'view', addressing),
    thumbUrl: hasThumb ? addressOf(ctx, row.id, 'thumb', addressing) : null,
  };
}

/** What a list must select for `toReadable`. */
export const READABLE_COLUMNS = ['fileId', 'fileName', 'fileMime', 'fileBytes', 'pages'] as const;

export function readableColumns(file: MediaRow): ReadableColumns {
  return {
    fileId: file.id,
    fileName: file.name,
    fileMime: file.mime,
    fileBytes: file.bytes,
    pages: file.pages,
  };
}

export function toReadable(ctx: Context, row: ReadableColumns, addressing: Addressing): Readable {
  const ofPdf = (use: Use): string | null =>
    row.pages === null ? null : addressOf(ctx, row.fileId, use, addressing);
  return {
    fileUrl: mediaUrl(row.fileId, 'download'),
    fileName: row.fileName,
    fileMime: row.fileMime,
    fileBytes: row.fileBytes,
    readUrl: ofPdf('view'),
    pages: row.pages,
    thumbUrl: ofPdf('thumb'),
    previewUrl: ofPdf('preview'),
  };
}
