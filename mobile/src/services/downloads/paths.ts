import uuid from 'react-native-uuid';
import { type Download, isPrivate } from '../../store/slices/downloads';

const MAX_NAME_LENGTH = 60;

/** Starts with the file's own name, which is what another app shows. */
export function localPathOf(file: Pick<Download, 'id' | 'itemType'>, fileName: string): string {
  const [extension = ''] = /\.\w{1,8}$/.exec(fileName) ?? [];
  const name = fileName
    .slice(0, Math.min(fileName.length - extension.length, MAX_NAME_LENGTH))
    .replace(/[^\w\u0620-\u06ff]+/g, '-');
  return `${name || 'file'}.${isPrivate(file) ? 'private' : 'free'}-${file.id}${extension}`;
}

export const partPathOf = ({ localPath }: Download): string => `${localPath}.part`;

/** New for each request, since an aborted one may go on writing for a moment. */
export const newChunkPath = (): string => `~${uuid.v4()}`;

/**
 * What a killed app left behind. A free file that no download names stays: the list may only have failed
 * to load, and downloading that file again picks it up.
 */
export function isLeftover(path: string, downloads: Download[]): boolean {
  if (path.startsWith('~')) return true;
  // By id, because iOS lists Persian names in another Unicode form than it was given.
  return path.includes('.private-') && !downloads.some(({ id }) => path.includes(id));
}
