// The entry point of a child process; see measure.ts.
import { type FileHandle, open } from 'node:fs/promises';
import { type PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import mediaInfoFactory, { type MediaInfo } from 'mediainfo.js';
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

let pdfium: Promise<PDFiumLibrary> | undefined;
let mediaInfoLibrary: Promise<MediaInfo> | undefined;

async function measurePdf(file: FileHandle): Promise<Measurement> {
  const [library, bytes] = await Promise.all([(pdfium ??= PDFiumLibrary.init()), file.readFile()]);
  let document: PDFiumDocument | undefined;
  try {
    document = await library.loadDocument(bytes);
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
  } finally {
    document?.destroy();
  }
}

async function measureVideo(file: FileHandle): Promise<Measurement> {
  const mediaInfo = await (mediaInfoLibrary ??= mediaInfoFactory());
  mediaInfo.reset();
  const { size } = await file.stat();
  if (await isCutOff(file, size)) return { result: 'cut_off' };
  await blankLocation(file, 0, size);
  const { media } = await mediaInfo
    .analyzeData(size, async (length, position) => {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    })
    .catch(() => ({ media: undefined }));
  const general = media?.track.find((track) => track['@type'] === 'General');
  const video = media?.track.find((track) => track['@type'] === 'Video');
  const seconds = Math.max(general?.Duration ?? 0, video?.Duration ?? 0);
  if (!seconds || !video?.Width || !video.Height) return { result: 'damaged' };
  // Phones store an upright recording on its side, with a rotation to apply.
  const onItsSide = Number(video.Rotation ?? 0) % 180 !== 0;
  const [width, height] = onItsSide ? [video.Height, video.Width] : [video.Width, video.Height];
  return { result: 'video', seconds, width, height };
}

process.on('message', async ({ kind, path }: MeasureRequest) => {
  const file = await open(path, 'r+');
  const measurement = await (kind === 'pdf' ? measurePdf(file) : measureVideo(file));
  await file.close();
  process.send?.(measurement);
});
