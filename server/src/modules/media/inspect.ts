import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { limits } from '@pargar/contract';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/errors';
import { faultOfEnding } from './endings';
import type { Identity } from './identify';
import { measure } from './measure';
import type { Variant } from './store';

export interface Measures {
  pages?: number;
  durationSec?: number;
  width?: number;
  height?: number;
}

interface Findings extends Measures {
  /** Pictures to store beside the file, or in its place. */
  pictures?: Partial<Record<Variant, Buffer>>;
}

const PHOTO_THUMB_PIXELS = 480;
const PAGE_THUMB_PIXELS = 320;
const MAX_PHOTO_PIXELS = 64_000_000;

// Each file is read once, so a cache would only hold memory.
sharp.cache(false);

function refusal(fault: string): ApiError {
  if (fault === 'cut_off') return new ApiError('file_cut_off', 'The end of the file is missing');
  if (fault === 'locked') return new ApiError('file_locked', 'The file needs a password');
  return new ApiError('file_damaged', 'The file is damaged and cannot be opened');
}

function smallJpeg(picture: Sharp, pixels: number): Promise<Buffer> {
  return picture
    .clone()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 72, mozjpeg: true })
    .toBuffer();
}

async function inspectPhoto(path: string): Promise<Findings> {
  const photo = sharp(await readFile(path), {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  });
  try {
    // Encoding it afresh leaves behind all metadata, the place where it was taken included.
    const [{ data, info }, thumb] = await Promise.all([
      photo.clone().jpeg({ quality: 85, force: false }).toBuffer({ resolveWithObject: true }),
      smallJpeg(photo, PHOTO_THUMB_PIXELS),
    ]);
    return { width: info.width, height: info.height, pictures: { original: data, thumb } };
  } catch (error) {
    if (!String(error).includes('pixel limit')) throw refusal('damaged');
    throw new ApiError('image_too_large', `The limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels`);
  }
}

async function inspectPdf(path: string): Promise<Findings> {
  const measured = await measure({ kind: 'pdf', path });
  if (measured.result !== 'pdf') throw refusal(measured.result);
  const { width, height, rgba } = measured.firstPage;
  const page = sharp(rgba, { raw: { width, height, channels: 4 } });
  const [preview, thumb] = await Promise.all([
    smallJpeg(page, Math.max(width, height)),
    smallJpeg(page, PAGE_THUMB_PIXELS),
  ]);
  return { pages: measured.pages, width, height, pictures: { preview, thumb } };
}

async function inspectVideo(path: string): Promise<Findings> {
  const measured = await measure({ kind: 'video', path });
  if (measured.result !== 'video') throw refusal(measured.result);
  const durationSec = Math.max(1, Math.round(measured.seconds));
  if (durationSec > limits.videoSeconds) {
    throw new ApiError('video_too_long', `The limit is ${limits.videoSeconds / 60} minutes`);
  }
  return { durationSec, width: measured.width, height: measured.height };
}

const INSPECTORS = { image: inspectPhoto, pdf: inspectPdf, video: inspectVideo, document: null };

/** Checks and measures the `original` in a staging folder, and writes its pictures beside it. */
export async function inspect(
  folder: string,
  { format, kind }: Identity,
): Promise<Measures & { bytes: number; variants: Variant[] }> {
  const original = join(folder, 'original');
  const { size } = await stat(original);
  const fault = await faultOfEnding(original, format, size);
  if (fault) throw refusal(fault);

  const { pictures = {}, ...measures } = (await INSPECTORS[kind]?.(original)) ?? {};
  for (const [variant, picture] of Object.entries(pictures)) {
    await writeFile(join(folder, variant), picture, { flush: true });
  }
  const variants = Object.keys({ original, ...pictures }) as Variant[];
  return { ...measures, bytes: pictures.original?.length ?? size, variants };
}
