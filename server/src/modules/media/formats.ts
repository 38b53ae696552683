import type { MediaKind } from '@pargar/contract';
import { fileTypeFromBuffer } from 'file-type';

export interface Format {
  kind: MediaKind;
  /** The extensions that such a file may carry, each with its MIME type. */
  types: Record<string, string>;
}

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';
const BINARY = 'application/octet-stream';

/** What we accept, by the container that the first bytes show. */
export const FORMATS = {
  jpg: { kind: 'image', types: { jpg: 'image/jpeg', jpeg: 'image/jpeg' } },
  png: { kind: 'image', types: { png: 'image/png' } },
  webp: { kind: 'image', types: { webp: 'image/webp' } },
  mp4: { kind: 'video', types: { mp4: 'video/mp4', m4v: 'video/mp4' } },
  mov: { kind: 'video', types: { mov: 'video/quicktime' } },
  pdf: { kind: 'pdf', types: { pdf: 'application/pdf' } },
  zip: {
    kind: 'document',
    types: {
      zip: 'application/zip',
      docx: `${OFFICE}.wordprocessingml.document`,
      xlsx: `${OFFICE}.spreadsheetml.sheet`,
      xlsm: 'application/vnd.ms-excel.sheet.macroenabled.12',
      pptx: `${OFFICE}.presentationml.presentation`,
      ppsx: `${OFFICE}.presentationml.slideshow`,
      vsdx: 'application/vnd.visio',
      odt: `${OPEN_DOCUMENT}.text`,
      ods: `${OPEN_DOCUMENT}.spreadsheet`,
      odp: `${OPEN_DOCUMENT}.presentation`,
    },
  },
  // Microsoft's older container. Only the name tells which program wrote it.
  cfb: {
    kind: 'document',
    types: {
      doc: 'application/msword',
      xls: 'application/vnd.ms-excel',
      ppt: 'application/vnd.ms-powerpoint',
      mpp: 'application/vnd.ms-project',
      vsd: 'application/vnd.visio',
      rvt: BINARY,
      rfa: BINARY,
    },
  },
  rtf: { kind: 'document', types: { rtf: 'application/rtf' } },
  rar: { kind: 'document', types: { rar: 'application/vnd.rar' } },
  '7z': { kind: 'document', types: { '7z': 'application/x-7z-compressed' } },
  dwg: { kind: 'document', types: { dwg: 'image/vnd.dwg' } },
  dxf: { kind: 'document', types: { dxf: 'image/vnd.dxf' } },
  skp: { kind: 'document', types: { skp: 'application/vnd.sketchup.skp' } },
  step: { kind: 'document', types: { step: 'model/step', stp: 'model/step' } },
} satisfies Record<string, Format>;

export type FormatName = keyof typeof FORMATS;

const FORMAT_NAMES = Object.keys(FORMATS) as FormatName[];

export function formatOfExtension(extension: string): FormatName | undefined {
  return FORMAT_NAMES.find((name) => Object.hasOwn(FORMATS[name].types, extension));
}

/** How much of a file's beginning `detectFormat` needs. */
export const HEAD_BYTES = 4100;

// Drawings in text, which file-type does not know.
const SIGNATURES: [FormatName, RegExp][] = [
  ['dxf', /^(AutoCAD Binary DXF| *(999\r?\n|0\r?\nSECTION))/],
  ['step', /^ISO-10303-21;/],
];
// Told here, since file-type would read on past the head to look for an Office document inside.
const ZIP_SIGNATURE = 'PK\u0003\u0004';

// What file-type calls some of our formats. Older Android phones mark their MP4s as 3GPP.
const ALIASES: Record<string, FormatName> = { cfb: 'cfb', apng: 'png', '3gp': 'mp4' };

export async function detectFormat(head: Buffer): Promise<FormatName | undefined> {
  const opening = head.toString('latin1', 0, 32);
  if (opening.startsWith(ZIP_SIGNATURE)) return 'zip';
  const signed = SIGNATURES.find(([, signature]) => signature.test(opening));
  if (signed) return signed[0];
  // It throws where a container's first part runs past the head.
  const detected = await fileTypeFromBuffer(head).catch(() => undefined);
  if (detected) return ALIASES[detected.ext] ?? formatOfExtension(detected.ext);
  // Download sites often put a few stray bytes before a PDF, and readers allow for that.
  return head.subarray(0, 1024).includes('%PDF-') ? 'pdf' : undefined;
}
