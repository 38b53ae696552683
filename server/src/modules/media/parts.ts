import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { bytesIn, type FilePart } from '@pargar/contract';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../../http/errors';

/** A PDF's tables and page entries are text, and come in small replies. Its pictures and fonts are packed already. */
const LARGEST_COMPRESSED = 64 * 1024;

async function readParts(path: string, parts: FilePart[]): Promise<Buffer> {
  const body = Buffer.alloc(bytesIn(parts));
  const file = await open(path);
  try {
    let offset = 0;
    for (const { position, length } of parts) {
      const { bytesRead } = await file.read(body, offset, length, position);
      if (bytesRead < length)
        throw new ApiError('invalid_input', 'A part lies past the end of the file', {
          fields: { parts: 'invalid' },
        });
      offset += length;
    }
  } finally {
    await file.close();
  }
  return body;
}

/** Spares the reader a round trip for each page of a book whose page entries lie far apart. */
export async function sendParts(path: string, parts: FilePart[], reply: FastifyReply): Promise<FastifyReply> {
  const body = await readParts(path, parts);
  reply.type('application/octet-stream').header('cache-control', 'private, no-store');
  if (body.length > LARGEST_COMPRESSED || !reply.request.headers['accept-encoding']?.includes('gzip'))
    return reply.send(body);
  return reply.header('content-encoding', 'gzip').send(await promisify(gzip)(body));
}
