// The entry point of a short-lived child process; see measure.ts.
import { open, readFile } from 'node:fs/promises';
import { blankLocation, isCutOff } from './videoBoxes';

export interface MeasureRequest {
  kind: 'pdf' | 'video';
  path: string;
}

export type Measurement =
  | { result: 'pdf'; pages: number; firstPage: { width: number; height: number; rgba: Uint8Array } }
  | { result: 'video'; seconds: number; width: number; height: number }
  | { result: 'damaged' | 'locked' | 'cut_off' };

const FIRST_PAGE_PIXELS = 1200;

async function measurePdf(path: string): Promise<Measurement> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const [library, bytes] = await Promise.all([PDFiumLibrary.init(), readFile(path)]);
  try {
    const document = await library.loadDocument(bytes);
    const pages = document.getPageCount();
    if (pages < 1) return { result: 'damaged' };
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = FIRST_PAGE_PIXELS / Math.max(originalWidth, originalHeight);
    const { width, height, data } = await page.render({ scale, render: 'bitmap' });
    if (!(width > 0 && height > 0)) return { result: 'damaged' };
    return { result: 'pdf', pages, firstPage: { width, height, rgba: data } };
  } catch (error) {
    // The library tells the causes apart only in its messages.
    return { result: /password|security/i.test(String(error)) ? 'locked' : 'damaged' };
  }
}

async function measureVideo(path: string): Promise<Measurement> {
  const { default: mediaInfoFactory } = await import('mediainfo.js');
  const [mediaInfo, file] = await Promise.all([mediaInfoFactory(), open(path, 'r+')]);
  const { size } = await file.stat();
  if (await isCutOff(file, size)) return { result: 'cut_off' };
  await blankLocation(file, 0, size);
  const { media } = await mediaInfo
    .analyzeData(size, async (length, position) => {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    })
    .catch(() => ({ media: undefined }));
  await file.close();
  const general = media?.track.find((track) => track['@type'] === 'General');
  const video = media?.track.find((track) => track['@type'] === 'Video');
  const seconds = Math.max(general?.Duration ?? 0, video?.Duration ?? 0);
  if (!seconds || !video?.Width || !video.Height) return { result: 'damaged' };
  // Phones store an upright recording on its side, with a rotation to apply.
  const onItsSide = Number(video.Rotation ?? 0) % 180 !== 0;
  const [width, height] = onItsSide ? [video.Height, video.Width] : [video.Width, video.Height];
  return { result: 'video', seconds, width, height };
}

process.once('message', async ({ kind, path }: MeasureRequest) => {
  const measurement = await (kind === 'pdf' ? measurePdf(path) : measureVideo(path));
  process.send?.(measurement, () => process.exit());
});
