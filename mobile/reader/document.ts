import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { fromBase64, readBytes } from './bridge';
import { CHUNK_BYTES, createRangeReader } from './ranges';

GlobalWorkerOptions.workerPort = new Worker(
  URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })),
);

class BridgeTransport extends PDFDataRangeTransport {
  private readonly readRange = createRangeReader(this.length, readBytes);

  override requestDataRange(begin: number, end: number): void {
    void this.readRange(begin, end).then((bytes) => this.onDataRange(begin, bytes));
  }
}

class EmbeddedFonts {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return fromBase64(STANDARD_FONTS[filename] ?? '');
  }
}

export const openDocument = (size: number): Promise<PDFDocumentProxy> =>
  getDocument({
    range: new BridgeTransport(size, null),
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    // Android has no Times or Helvetica for a document that does not embed them.
    useSystemFonts: false,
    StandardFontDataFactory: EmbeddedFonts,
  }).promise;
