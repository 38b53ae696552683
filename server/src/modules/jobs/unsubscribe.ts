import { id, pathOf } from '@pargar/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { html, type Html, htmlPage, sendPage } from '../../http/html';
import { type ServedRoute, serveRaw } from '../../http/serve';
import { keyedHash, sameSignature } from '../../keyedHash';

const link = {
  path: '/job-alerts/unsubscribe/:id/:signature',
  access: 'guest',
  params: z.object({ id, signature: z.string() }),
} as const;

const sign = (ctx: Context, userId: string): string => keyedHash(ctx.settings, 'job digest', userId);

export const unsubscribeUrl = (ctx: Context, userId: string): string =>
  ctx.settings.publicUrl + pathOf({ ...link, method: 'GET' }, { id: userId, signature: sign(ctx, userId) });

function sendNotice(reply: FastifyReply, title: string, body: Html): FastifyReply {
  const page = htmlPage({
    title,
    body: html`<h1>${title}</h1>
      ${body}`,
  });
  return sendPage(reply, page);
}

function serveSigned(
  method: 'GET' | 'POST',
  answer: (ctx: Context, userId: string, reply: FastifyReply) => Promise<unknown>,
): ServedRoute {
  return serveRaw({ ...link, method }, async (ctx, { params }, _request, reply) => {
    if (sameSignature(params.signature, sign(ctx, params.id))) return answer(ctx, params.id, reply);
    const advice = html`<p>پیوند را کامل از ایمیل باز کنید، یا ایمیل روزانه را در برنامه خاموش کنید.</p>`;
    return sendNotice(reply.code(404), 'این پیوند درست نیست', advice);
  });
}

/** Mail scanners open every link, so opening it only asks. The button, like a mail program's own, posts. */
export const unsubscribeRoutes = [
  serveSigned('GET', async (_ctx, _userId, reply) =>
    sendNotice(
      reply,
      'ایمیل روزانهٔ آگهی‌ها لغو شود؟',
      html`<p>جست‌وجوهای ذخیره‌شده‌تان می‌مانند و آگهی‌های تازه را در خود برنامه می‌بینید.</p>
        <form method="post"><button class="button">لغو ایمیل‌ها</button></form>`,
    ),
  ),
  serveSigned('POST', async ({ db }, userId, reply) => {
    await db.updateTable('jobAlerts').set({ email: false }).where('userId', '=', userId).execute();
    const undo = html`<p>هر وقت خواستید، آن را در «جست‌وجوهای ذخیره‌شده» دوباره روشن کنید.</p>`;
    return sendNotice(reply, 'ایمیل روزانه لغو شد', undo);
  }),
];
