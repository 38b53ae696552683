import * as fs from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import type { FileReply, FileRequest, Files } from '../files';
import { STALL_MS } from '../stall';

const FOLDER = `${fs.DocumentDirectoryPath}/downloads`;

const absolute = (path: string): string => `${FOLDER}/${path}`;

const download = ({ url, headers, path, signal, onProgress }: FileRequest): Promise<FileReply> =>
  new Promise((resolve, reject) => {
    if (signal.aborted) return reject(new Error('The download was aborted.'));
    const job = fs.downloadFile({
      fromUrl: url,
      toFile: absolute(path),
      headers,
      cacheable: false,
      connectionTimeout: STALL_MS,
      readTimeout: STALL_MS,
      progressInterval: 250,
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // After an error that iOS could resume from, it calls this and never settles the job.
      resumable: () => reject(new Error('The download was cut off.')),
    });
    const abort = (): void => {
      fs.stopDownload(job.jobId);
      // Android notices the stop only when more bytes arrive.
      reject(new Error('The download was aborted.'));
    };
    signal.addEventListener('abort', abort);
    job.promise
      .then(({ statusCode, headers: received = {} }) => {
        const entries = Object.entries(received).map(([name, value]) => [name.toLowerCase(), value]);
        resolve({ status: statusCode, headers: Object.fromEntries(entries) });
      }, reject)
      .finally(() => signal.removeEventListener('abort', abort));
  });

async function remove(path: string): Promise<void> {
  if (await fs.exists(absolute(path))) await fs.unlink(absolute(path));
}

export const files: Files = {
  async fetch(request) {
    await fs.mkdir(FOLDER);
    return download(request);
  },
  size: async (path) => ((await fs.exists(absolute(path))) ? (await fs.stat(absolute(path))).size : null),
  readBase64: (path, position, length) => fs.read(absolute(path), length, position, 'base64'),
  append: async (source, target) =>
    fs.appendFile(absolute(target), await fs.readFile(absolute(source), 'base64'), 'base64'),
  async move(source, target) {
    // iOS refuses to move onto an existing file.
    await remove(target);
    await fs.moveFile(absolute(source), absolute(target));
  },
  remove,
  list: async () => ((await fs.exists(FOLDER)) ? fs.readdir(FOLDER) : []),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  async openInAnotherApp(path, mimeType) {
    try {
      await viewDocument({ uri: `file://${encodeURI(absolute(path))}`, mimeType });
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) return false;
      throw error;
    }
  },
};
