import type { PickedFile } from './pickers';
import type { Uploader } from './uploader';

/** `attach` adds the part `file`: the one step that depends on where the picked file lives. */
export function createXhrUploader(attach: (form: FormData, file: PickedFile) => void): Uploader {
  return {
    upload: ({ url, headers, fields, file, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const aborted = new Error('The upload was aborted.');
        if (signal.aborted) return reject(aborted);

        const form = new FormData();
        for (const [name, value] of Object.entries(fields)) form.append(name, value);
        attach(form, file);

        const request = new XMLHttpRequest();
        request.open('POST', url);
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error('The upload was cut off.'));
        request.ontimeout = request.onerror;
        request.onabort = () => reject(aborted);
        signal.addEventListener('abort', () => request.abort());
        request.send(form);
      }),
  };
}
