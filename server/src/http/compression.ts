import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';

const digestOf = (body: string | Buffer): string => hash('sha256', body, 'base64url').slice(0, 32);

// A public page is the same for everyone until it changes. Each reply is still made afresh: it is its own key here.
const compressed = new LRUCache<string, Buffer>({ max: 256 });

function gzipOnce(body: Buffer): Buffer {
  const digest = digestOf(body);
  let bytes = compressed.get(digest);
  if (!bytes) compressed.set(digest, (bytes = gzipSync(body)));
  return bytes;
}

/** Gives the replies of a scope's routes an ETag, and gzips them for a client that accepts it. */
export async function tagAndCompress(scope: FastifyInstance): Promise<void> {
  await scope.register(etag, { weak: true, hashFn: digestOf });
  await scope.register(compress, {
    encodings: ['gzip', 'identity'],
    globalDecompression: false,
    // Setting up a stream costs the main thread more than compressing a page on it does.
    syncThreshold: 128 * 1024,
    zlib: { gzipSync: gzipOnce },
  });
}
