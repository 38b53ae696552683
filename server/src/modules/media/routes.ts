import multipart from '@fastify/multipart';
import { fileParts, idParams, mediaRoutes } from '@pargar/contract';
import { z } from 'zod';
import { type ServedRoute, serveRaw } from '../../http/serve';
import type { Module } from '../../module';
import { mediaUrl, toMediaFile, type Use } from './addresses';
import { deliver } from './deliver';
import { prepareStore } from './store';
import { eraseFilesOf, removeFiles, sweepUploads } from './tasks';
import { storeUpload } from './uploads';

const fileQuery = z.object({ sig: z.string().max(100).optional(), parts: fileParts.optional() });

function serveFile(path: `/${string}`, use: Use): ServedRoute {
  return serveRaw(
    { method: 'GET', path, access: 'guest', params: idParams, query: fileQuery },
    (ctx, { params, query, user }, _request, reply) =>
      deliver(ctx, { id: params.id, use, signature: query.sig, parts: query.parts, user }, reply),
  );
}

export const mediaModule: Module = {
  async setUp(app, { settings }) {
    await prepareStore(settings.mediaDir);
    await app.register(multipart);
  },
  routes: [
    serveRaw(mediaRoutes.upload, async (ctx, { user }, request) => {
      const file = await storeUpload(ctx, user.id, request);
      // The thumbnail is signed so that a form can show it. The `url` only names the file.
      return { ...toMediaFile(ctx, file, 'signed'), url: mediaUrl(file.id) };
    }),
    serveFile('/media/:id', 'view'),
    serveFile('/media/:id/download', 'download'),
    serveFile('/media/:id/thumb', 'thumb'),
    serveFile('/media/:id/preview', 'preview'),
  ],
  tasks: [sweepUploads, removeFiles],
  erase: eraseFilesOf,
};
