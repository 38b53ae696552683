import type { MediaKind } from '@pargar/contract';
import { ApiError } from '../../http/errors';
import { type Format, type FormatName, formatOfExtension, FORMATS } from './formats';

export interface Identity {
  format: FormatName;
  kind: MediaKind;
  mime: string;
  name: string;
}

// Leaves room for the extension within the 255 bytes that phones allow.
const STEM_BYTES = 200;

const shorten = (stem: string): string =>
  stem.slice(0, new TextEncoder().encodeInto(stem, new Uint8Array(STEM_BYTES)).read);

/** Drops folders, and characters that file systems refuse or that could disguise the extension. */
function splitName(given: string): { stem: string; extension: string } {
  const name = (given.split(/[/\\]/).pop() ?? '')
    .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
    .replace(/[<>:"|?*]/g, '_')
    .trim();
  const [, stem = name, extension = ''] = /^(.*)\.(7z|[a-z][a-z0-9]{1,4})$/is.exec(name) ?? [];
  return {
    stem: shorten(stem.replace(/^[.\s]+/, '')) || 'file',
    extension: extension.toLowerCase(),
  };
}

/**
 * Names a file by what its bytes are. A slip within one kind, such as a PNG called `.jpg`, is put right;
 * a name that promises another kind of file is refused.
 */
export function identify(format: FormatName | undefined, givenName: string): Identity {
  const { stem, extension } = splitName(givenName);
  const claimed = formatOfExtension(extension);
  // Office wraps a document in the older container in order to encrypt it.
  if (format === 'cfb' && claimed === 'zip')
    throw new ApiError('file_locked', 'The document needs a password');
  if (claimed && (!format || FORMATS[format].kind !== FORMATS[claimed].kind)) {
    throw new ApiError('file_mislabelled', `The file is named .${extension} but holds something else`);
  }
  if (!format || (format === 'cfb' && claimed !== 'cfb')) {
    throw new ApiError(
      'file_unsupported',
      'Send a PDF, an Office document, a drawing, an archive, a JPEG, PNG or WebP image, or an MP4 or MOV video',
    );
  }
  const { kind, types }: Format = FORMATS[format];
  const realExtension = claimed === format ? extension : format;
  return { format, kind, mime: types[realExtension] ?? '', name: `${stem}.${realExtension}` };
}
