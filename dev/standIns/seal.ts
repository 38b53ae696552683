import type { FastifyInstance } from 'fastify';
import { html, htmlPage } from '../../server/src/http/html';

const IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 150 165">
  <rect x="1" y="1" width="148" height="163" rx="18" fill="#f0f6ff" stroke="#1e6ff5" stroke-width="2"/>
  <path d="M75 20l38 14v30c0 24-16 41-38 50-22-9-38-26-38-50V34z" fill="#1e6ff5"/>
  <path d="M58 66l12 12 23-25" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
  <text x="75" y="144" text-anchor="middle" font-family="Vazirmatn, Tahoma, sans-serif" font-size="18" font-weight="700" fill="#0b3f9e">نماد نمونه</text>
</svg>`;

/** Plays the issuer of the trust seal. */
export function addSeal(app: FastifyInstance): void {
  const page = htmlPage({
    title: 'نماد نمونه',
    body: html`<h1>نماد نمونه</h1>
      <p>این نماد فقط برای آزمایش است و هیچ مرجعی آن را صادر نکرده است.</p>`,
  });
  app.get('/seal', (_, reply) => reply.type('text/html; charset=utf-8').send(page));
  app.get('/seal.svg', (_, reply) => reply.type('image/svg+xml').send(IMAGE));
}
