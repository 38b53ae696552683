import { productRoutes } from '@pargar/contract';
import { found } from '../../http/errors';
import { html, htmlPage, outwardPageOptions } from '../../http/html';
import { serveRaw } from '../../http/serve';

const TITLE = 'نماد اعتماد الکترونیکی';

/** The issuer shows a seal only to a page on the domain that it was issued for, so the app cannot draw it itself. */
export const sealPage = serveRaw(
  productRoutes.trustSeal,
  async ({ settings }, _input, _request, reply) => {
    const { url, imageUrl } = found(settings.trustSeal, 'trust seal');
    const page = htmlPage({
      title: TITLE,
      head: html`<style>
        :root {
          color-scheme: light;
          background: #fff;
          text-align: center;
        }
        img {
          width: 150px;
          height: 165px;
          object-fit: contain;
        }
      </style>`,
      body: html`<a href="${url}" target="_blank"><img src="${imageUrl}" alt="${TITLE}" /></a>`,
    });
    return reply.type('text/html; charset=utf-8').send(page);
  },
  outwardPageOptions({ imgSrc: ['*'] }),
);
