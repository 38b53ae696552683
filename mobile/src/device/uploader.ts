import type { PickedFile } from './pickers';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Text parts, sent before the file. Android drops Persian letters from a part's own file name. */
  fields: Record<string, string>;
  /** Sent as the part `file`. */
  file: PickedFile;
  signal: AbortSignal;
  onProgress: (sentBytes: number, totalBytes: number) => void;
}

export interface UploadReply {
  status: number;
  body: string;
}

export interface Uploader {
  /** One multipart POST with no time limit. Resolves for any HTTP status; rejects when aborted or cut off. */
  upload(request: UploadRequest): Promise<UploadReply>;
}
