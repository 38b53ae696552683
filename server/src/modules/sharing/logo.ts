import sharp from 'sharp';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 80 80">
  <linearGradient id="brand" x1="1" x2="0" y2="1">
    <stop stop-color="#0b62f1"/><stop offset="1" stop-color="#0b7e58"/>
  </linearGradient>
  <rect width="80" height="80" fill="url(#brand)"/>
  <g fill="none" stroke="#fff" stroke-width="4.6" stroke-linecap="round">
    <circle cx="40" cy="25" r="6.2"/><path d="M40 13v5M37 31 23 67M43 31l14 36M20 48q20 14 40 0"/>
  </g>
</svg>`;

let drawn: Promise<Buffer> | undefined;

/** The preview of an item that has no picture. Messengers take no SVG. */
export const logoPng = (): Promise<Buffer> => (drawn ??= sharp(Buffer.from(LOGO)).png().toBuffer());
