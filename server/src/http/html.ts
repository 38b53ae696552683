import escapeHtml from 'escape-html';
import type { FastifyReply, RouteShorthandOptions } from 'fastify';

/** Markup that is safe to put in a page. */
export interface Html {
  markup: string;
}

type Part = string | number | Html | Html[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  return typeof part === 'object' ? part.markup : escapeHtml(String(part));
}

/** A template in which every value stays text, unless it is itself such a template. */
export function html(markup: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: markup }, ...parts.map(render)) };
}

/** A small Persian page that needs no other file. */
export function htmlPage({ title, head = [], body }: { title: string; head?: Part; body: Html }): string {
  return html`<!doctype html>
    <html lang="fa" dir="rtl">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head}
        <style>
          :root {
            color-scheme: light dark;
          }
          body {
            max-width: 30rem;
            margin: auto;
            padding: 24px 16px;
            font:
              15px/1.8 Vazirmatn,
              system-ui,
              Tahoma,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1 {
            font-size: 22px;
          }
          h2 {
            margin: 0;
            font-size: 16px;
          }
          article {
            margin-block: 12px;
            padding: 16px;
            border: 1px solid #8885;
            border-radius: 16px;
          }
          .button {
            display: block;
            box-sizing: border-box;
            width: 100%;
            margin-block: 12px;
            padding: 12px;
            border: 0;
            border-radius: 14px;
            background: #1e6ff5;
            color: #fff;
            font: inherit;
            font-weight: 700;
            text-align: center;
            text-decoration: none;
          }
        </style>
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`.markup;
}

/** Sends a page that no cache may keep. */
export function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply.header('cache-control', 'no-store').type('text/html; charset=utf-8').send(page);
}

/**
 * For a page that leads to another site, which must see where its visitor came from. Helmet's defaults would hide
 * the Referer and block the form. `sources` are what else the page may load.
 */
export function outwardPageOptions(sources: Record<string, string[]>): RouteShorthandOptions {
  const directives = { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"], ...sources };
  return {
    helmet: {
      referrerPolicy: { policy: 'origin' },
      contentSecurityPolicy: { useDefaults: false, directives },
    },
  };
}
