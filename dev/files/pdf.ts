import { randomBytes } from 'node:crypto';

export interface PdfOptions {
  pages?: number;
  /** Roughly. Each page gets a picture of noise that takes its share, as in a scanned book. */
  bytes?: number;
  /** Declares a password that nobody knows. */
  locked?: boolean;
  /** Writes each page's dictionary beside its picture, as scanner apps do, where a reader must seek it out. */
  scattered?: boolean;
}

const stream = (dictionary: string, data: Buffer): Buffer =>
  Buffer.concat([
    Buffer.from(`<< ${dictionary} /Length ${data.length} >>\nstream\n`),
    data,
    Buffer.from('\nendstream'),
  ]);

/** A valid PDF of any size, made in milliseconds. Page n reads "Page n". */
export function makePdf({
  pages = 3,
  bytes = 0,
  locked = false,
  scattered = false,
}: PdfOptions = {}): Buffer {
  const side = Math.max(1, Math.floor(Math.sqrt(bytes / pages)));
  const indexes = Array.from({ length: pages }, (_, index) => index);
  const pageNo = (index: number): number => 4 + index;
  const contentNo = (index: number): number => 4 + pages + 2 * index;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages} /Kids [${indexes.map((index) => `${pageNo(index)} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...indexes.map(
      (index) =>
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${contentNo(index)} 0 R ` +
        `/Resources << /Font << /F 3 0 R >> /XObject << /Scan ${contentNo(index) + 1} 0 R >> >> >>`,
    ),
    ...indexes.flatMap((index) => [
      stream(
        '',
        Buffer.from(`BT /F 48 Tf 72 730 Td (Page ${index + 1}) Tj ET 451 0 0 600 72 72 cm /Scan Do`),
      ),
      stream(
        `/Subtype /Image /Width ${side} /Height ${side} /ColorSpace /DeviceGray /BitsPerComponent 8`,
        randomBytes(side * side),
      ),
    ]),
  ];

  const parts = [Buffer.from('%PDF-1.4\n')];
  let offset = '%PDF-1.4\n'.length;
  const entries: string[] = [];
  const rank = (number: number): number =>
    scattered && number >= pageNo(0) && number < pageNo(pages) ? contentNo(number - pageNo(0)) : number;
  for (const [index, body] of [...objects.entries()].sort(([a], [b]) => rank(a + 1) - rank(b + 1))) {
    const part = Buffer.concat([
      Buffer.from(`${index + 1} 0 obj\n`),
      Buffer.from(body),
      Buffer.from('\nendobj\n'),
    ]);
    entries[index] = `${String(offset).padStart(10, '0')} 00000 n \n`;
    parts.push(part);
    offset += part.length;
  }
  const table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n${entries.join('')}`;
  const key = `<${'ab'.repeat(32)}>`;
  const lock = locked
    ? `/ID [${key} ${key}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >>`
    : '';
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${lock} >>\nstartxref\n${offset}\n%%EOF\n`;
  return Buffer.concat([...parts, Buffer.from(table + trailer)]);
}
