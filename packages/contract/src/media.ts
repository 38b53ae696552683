import { z } from 'zod';
import type { ErrorCode } from './errorCodes';
import { limits } from './limits';
import { defineRoute } from './route';
import { id } from './values';

/** `document` is an Office file, a drawing or an archive. */
const mediaKinds = ['image', 'video', 'pdf', 'document'] as const;
export type MediaKind = (typeof mediaKinds)[number];

/** The most that a file of each kind may hold, and the refusal of a larger one. */
export const sizeLimits = {
  image: { bytes: limits.imageBytes, refusal: 'image_too_large' },
  video: { bytes: limits.videoBytes, refusal: 'video_too_large' },
  pdf: { bytes: limits.fileBytes, refusal: 'file_too_large' },
  document: { bytes: limits.fileBytes, refusal: 'file_too_large' },
} as const satisfies Record<MediaKind, { bytes: number; refusal: ErrorCode }>;

const mediaAddress = /\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:$|[/?])/;

/** The id in any address that the server gives for a file: relative or absolute, signed or not. */
export function mediaIdOf(url: string): string | null {
  return mediaAddress.exec(url)?.[1] ?? null;
}

/** How a request names a file: by the `url` of its upload, or by any address of it in a reply. */
export const uploadUrl = z.string().max(500).regex(mediaAddress);

/** A stored file. Addresses are relative to the API's own. */
export const mediaFile = z.object({
  id,
  url: z.string(),
  /** Of an image, or of a PDF's first page. */
  thumbUrl: z.string().nullable(),
  kind: z.enum(mediaKinds),
  name: z.string(),
  mime: z.string(),
  bytes: z.int(),
  pages: z.int().nullable(),
  durationSec: z.int().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type MediaFile = z.infer<typeof mediaFile>;

/** The fields of an item that anyone can read online and a member can download. */
export const readable = z.object({
  /** Downloads; needs a bearer token. */
  fileUrl: z.string(),
  fileName: z.string(),
  fileMime: z.string(),
  fileBytes: z.int(),
  /** This and the fields below are set only for a PDF. */
  readUrl: z.string().nullable(),
  pages: z.int().nullable(),
  thumbUrl: z.string().nullable(),
  previewUrl: z.string().nullable(),
});
export type Readable = z.infer<typeof readable>;

export const mediaRoutes = {
  /** Multipart: the part `file`, and optionally its name as the text part `name`. */
  upload: defineRoute({ method: 'POST', path: '/uploads', access: 'member', reply: mediaFile }),
};
