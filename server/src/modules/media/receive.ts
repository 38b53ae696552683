import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { limits, sizeLimits } from '@pargar/contract';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../http/errors';
import { detectFormat, type FormatName, FORMATS, HEAD_BYTES } from './formats';
import { identify, type Identity } from './identify';

/** The boundaries, part headers and name that surround the file in the request. */
const ENVELOPE_BYTES = 64 * 1024;

const PART_LIMITS = { files: 1, fields: 8, fieldSize: 2000, fileSize: limits.videoBytes + 1 };

function checkSize(format: FormatName, bytes: number): void {
  const limit = sizeLimits[FORMATS[format].kind];
  if (bytes > limit.bytes) throw new ApiError(limit.refusal, `The limit is ${limit.bytes / 2 ** 20} MB`);
}

/** Streams to `path`, and stops as soon as the first bytes or the declared length rule the file out. */
async function save(file: Readable, path: string, name: string, requestBytes: number): Promise<FormatName> {
  const chunks: AsyncIterableIterator<Buffer> = file[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const next = await chunks.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  if (head.length === 0) throw new ApiError('file_empty', 'The file is empty');
  const format = (await detectFormat(head)) ?? identify(undefined, name).format;
  checkSize(format, Math.max(head.length, requestBytes - ENVELOPE_BYTES));

  await pipeline(
    async function* () {
      let bytes = head.length;
      yield head;
      for await (const chunk of chunks) {
        checkSize(format, (bytes += chunk.length));
        yield chunk;
      }
    },
    createWriteStream(path, { flush: true }),
  );
  return format;
}

async function readParts(request: FastifyRequest, path: string): Promise<Identity> {
  const requestBytes = Number(request.headers['content-length'] ?? 0);
  let format: FormatName | undefined;
  let name = '';
  for await (const part of request.parts({ limits: PART_LIMITS })) {
    if (part.type === 'field') {
      if (part.fieldname === 'name' && typeof part.value === 'string') name = part.value || name;
    } else if (part.fieldname === 'file') {
      name ||= part.filename ?? '';
      format = await save(part.file, path, name, requestBytes);
    } else break;
  }
  if (!format) throw missingFile();
  return identify(format, name);
}

function missingFile(): ApiError {
  return new ApiError('invalid_input', 'Send one file, as the multipart part "file"', {
    fields: { file: 'required' },
  });
}

/** Writes the request's file to `path`, and says what it is. */
export async function receiveFile(request: FastifyRequest, path: string): Promise<Identity> {
  if (!request.isMultipart()) throw missingFile();
  try {
    return await readParts(request, path);
  } catch (error) {
    // Most clients read the answer only once they have sent everything, so let the rest run out.
    request.raw.unpipe();
    request.raw.resume();
    if (error instanceof ApiError || !(error instanceof Error) || 'syscall' in error) throw error;
    if ('code' in error && String(error.code).endsWith('_LIMIT')) throw missingFile();
    throw new ApiError('file_cut_off', `The upload ended early or is malformed: ${error.message}`);
  }
}
