import { limits, type MediaFile, type MediaKind, type Readable, sizeLimits } from '@pargar/contract';
import { z } from 'zod';
import type { PickedFile, PickedVideo } from '../../device';
import type { FailureCode } from '../../services/failure';
import { uploadStrings } from '../../strings/uploads';
import type { Blank } from '../../utils/formResolver';

/** A file as a form holds it: plain JSON, so that a draft can keep it. */
export interface Attachment extends Partial<Pick<MediaFile, 'thumbUrl' | 'pages' | 'durationSec'>> {
  key: string;
  /** Null until its upload has finished. */
  url: string | null;
  name: string;
  bytes?: number | null;
}

/** A file that an item has already, as the first value of its edit form. */
export function storedAttachment(url: string, facts: Omit<Attachment, 'key' | 'url'>): Attachment {
  return { key: url, url, ...facts };
}

export function readableAttachment({ fileUrl, fileName, fileBytes, pages, thumbUrl }: Readable): Attachment {
  return storedAttachment(fileUrl, { name: fileName, bytes: fileBytes, pages, thumbUrl });
}

/** The values of a form for `Body`, in which each of the fields `Files` holds one attachment. */
export type WithAttachments<Body, Files extends keyof Body> = Blank<
  Omit<Body, Files> & Record<Files, Attachment>
>;

/** Stands for `uploadUrl` in a form's schema: `materialInput.extend({ fileUrl: attachedUrl })`. */
export const attachedUrl = z
  .object({ url: z.string().nullable() }, uploadStrings.missing)
  .transform(({ url }) => url)
  .pipe(z.string(uploadStrings.unfinished));

/** For a field's frame: an upload that is under way is no fault. */
export const WHILE_SENDING = { error: undefined, hint: uploadStrings.unfinished };

/** The same for a field of several files, whose fault shows on the field as a whole. */
export const attachedUrls = z
  .array(z.object({ url: z.string().nullable() }))
  .refine((files) => files.every(({ url }) => url !== null), uploadStrings.unfinished)
  .transform((files) => files.flatMap(({ url }) => url ?? []));

/** For a schema that cannot be extended, such as a union: turns the field's files into addresses first. */
export function withAttachedUrls<Output>(field: string, schema: z.ZodType<Output>): z.ZodType<Output> {
  const withUrls: z.ZodType = z.looseObject({ [field]: attachedUrls });
  return withUrls.pipe(schema);
}

export const ACCEPTED_KINDS = {
  any: ['pdf', 'document', 'image'],
  document: ['pdf', 'document'],
  pdf: ['pdf'],
  photo: ['image'],
  video: ['video'],
} satisfies Record<string, [MediaKind, ...MediaKind[]]>;

export type Accept = keyof typeof ACCEPTED_KINDS;

/** What the server would say after the whole upload, where the phone can tell beforehand. */
export function faultBeforeUpload(file: PickedFile | PickedVideo, accept: Accept): FailureCode | null {
  const isPhoto = /^image\/(jpeg|png|webp)$/.test(file.type);
  const limit = sizeLimits[isPhoto ? 'image' : ACCEPTED_KINDS[accept][0]];
  if (file.size === 0) return 'file_empty';
  if ((file.size ?? 0) > limit.bytes) return limit.refusal;
  if ('durationSec' in file && Math.round(file.durationSec ?? 0) > limits.videoSeconds)
    return 'video_too_long';
  return null;
}
