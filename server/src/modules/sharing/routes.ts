import { id, itemPaths, linkedTypes } from '@pargar/contract';
import { z } from 'zod';
import { DAY, SECOND } from '../../clock';
import type { Context } from '../../context';
import { sendPage } from '../../http/html';
import { serveRaw } from '../../http/serve';
import { itemKindOf } from '../../itemKind';
import type { Module } from '../../module';
import { logoPng } from './logo';
import { itemPage, missingPage } from './pages';

// Any text is taken, so that a link which was cut short gets the Persian page too.
const address = z.object({ path: z.string(), id: z.string() });

async function pageAt(ctx: Context, params: z.infer<typeof address>): Promise<string | undefined> {
  const type = linkedTypes.find((each) => itemPaths[each] === params.path);
  const itemId = id.safeParse(params.id).data;
  if (!type || !itemId) return undefined;
  const item = await itemKindOf(ctx, type)?.find(ctx, itemId, null);
  return item && itemPage(ctx, type, itemId, item);
}

export const sharingModule: Module = {
  routes: [
    serveRaw(
      { method: 'GET', path: '/s/:path/:id', access: 'guest', params: address },
      async (ctx, { params }, _request, reply) => {
        const page = await pageAt(ctx, params);
        return sendPage(reply.code(page ? 200 : 404), page ?? missingPage);
      },
    ),
    serveRaw({ method: 'GET', path: '/s/logo.png', access: 'guest' }, async (_ctx, _input, _request, reply) =>
      reply
        .headers({ 'content-type': 'image/png', 'cache-control': `public, max-age=${DAY / SECOND}` })
        .send(await logoPng()),
    ),
  ],
};
