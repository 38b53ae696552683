import { type MediaFile, mediaRoutes } from '@pargar/contract';
import type { Client } from '../apiClient';

export function fileForm(bytes: Buffer | string, name: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(bytes)]), name);
  return form;
}

export async function upload(person: Client, bytes: Buffer | string, name: string): Promise<MediaFile> {
  const response = await person.send(mediaRoutes.upload, { body: fileForm(bytes, name) });
  if (!response.ok) throw new Error(`The upload of ${name} was refused: ${await response.text()}`);
  return (await response.json()) as MediaFile;
}
