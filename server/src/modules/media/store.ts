import { access, constants, mkdir, opendir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { SetupError } from '../../settings';

const VARIANTS = ['original', 'thumb', 'preview'] as const;
export type Variant = (typeof VARIANTS)[number];

/** Where a finished file lives. The first two characters of its id keep folders small. */
export function storedPath(mediaDir: string, id: string, variant: Variant): string {
  return resolve(mediaDir, id.slice(0, 2), `${id}.${variant}`);
}

const incomingDir = (mediaDir: string): string => resolve(mediaDir, 'incoming');

/** Stops the start if no upload could ever be stored. A full disk does not, since the rest still works. */
export async function prepareStore(mediaDir: string): Promise<void> {
  try {
    await mkdir(incomingDir(mediaDir), { recursive: true });
    await access(incomingDir(mediaDir), constants.W_OK);
  } catch (error) {
    if (!isDiskFull(error)) throw new SetupError(`Cannot store files (${String(error)}): check MEDIA_DIR.`);
  }
}

/** Gives `work` a folder that nothing is served from, and removes it afterwards whatever happens. */
export async function withStaging<T>(
  mediaDir: string,
  id: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  const folder = join(incomingDir(mediaDir), id);
  await mkdir(folder, { recursive: true });
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** A rename within one disk is atomic, so a stored file is either whole or absent. */
export async function moveIntoStore(
  mediaDir: string,
  folder: string,
  id: string,
  variants: readonly Variant[],
): Promise<void> {
  await mkdir(dirname(storedPath(mediaDir, id, 'original')), { recursive: true });
  await Promise.all(
    variants.map((variant) => rename(join(folder, variant), storedPath(mediaDir, id, variant))),
  );
}

export async function removeStored(mediaDir: string, id: string): Promise<void> {
  await Promise.all(VARIANTS.map((variant) => rm(storedPath(mediaDir, id, variant), { force: true })));
}

/** Removes what a killed process left half received. */
export async function removeAbandonedStaging(mediaDir: string, before: Date): Promise<void> {
  await mkdir(incomingDir(mediaDir), { recursive: true });
  for await (const entry of await opendir(incomingDir(mediaDir))) {
    const folder = join(incomingDir(mediaDir), entry.name);
    // An upload that finishes meanwhile takes its folder away.
    const stats = await stat(folder).catch(() => null);
    if (stats && stats.mtime < before) await rm(folder, { recursive: true, force: true });
  }
}

export function isDiskFull(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && ['ENOSPC', 'EDQUOT', 'EFBIG'].includes(String(error.code))
  );
}
