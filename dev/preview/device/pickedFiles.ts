import type { Images, PickedFile, Pickers } from '../../../mobile/src/device';
import { createXhrUploader } from '../../../mobile/src/device/xhrUploader';

const blobs = new Map<string, Blob>();

function remember(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  blobs.set(uri, file);
  return { uri, name: file.name, type: file.type || 'application/octet-stream', size: file.size };
}

function contentOf({ uri, name }: PickedFile): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error(`${name} was picked before the page reloaded.`);
  return blob;
}

const choose = (accept: string, limit = 1): Promise<PickedFile[]> =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: limit > 1, hidden: true });
    const finish = (): void => {
      resolve([...(input.files ?? [])].map(remember));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

const measure = (uri: string): Promise<number | null> =>
  new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
  });

export const pickers: Pickers = {
  document: async (kind) => (await choose(kind === 'pdf' ? 'application/pdf' : ''))[0] ?? null,
  photos: (limit) => choose('image/*', limit),
  async video() {
    const [file] = await choose('video/*');
    return file ? { ...file, durationSec: await measure(file.uri) } : null;
  },
};

export const images: Images = {
  async shrink(photo, maxSide) {
    const bitmap = await createImageBitmap(contentOf(photo));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return remember(new File([jpeg], photo.name.replace(/(\.\w+)?$/, '.jpg'), { type: jpeg.type }));
  },
};

export const uploader = createXhrUploader((form, file) => form.append('file', contentOf(file), file.name));
