import { itemLink, type LinkedType, sharePath } from '@pargar/contract';
import type { Context } from '../../context';
import { type Html, html, htmlPage } from '../../http/html';
import { factsOf, type ShownItem } from '../../itemKind';
import { loadMedia, toMediaFile } from '../media/service';

const APP_NAME = 'پرگار';
const PREVIEW_LENGTH = 200;
const PAGE_LENGTH = 1200;

// A search engine's copy would outlive an erasure.
const PERSONAL: LinkedType[] = ['person', 'post', 'group'];

function opening(text: string, length: number): string {
  const characters = [...text];
  return characters.length <= length
    ? text
    : `${characters
        .slice(0, length)
        .join('')
        .replace(/\s\S*$/, '')}…`;
}

const graph = (property: string, content: string): Html =>
  html`<meta property="og:${property}" content="${content}" />`;

const masthead = html`<p><strong>${APP_NAME}</strong>، همراه دانشجویان و مهندسان</p>`;
const unindexed = html`<meta name="robots" content="noindex" />`;

async function pictureOf(ctx: Context, { fileIds = [] }: ShownItem): Promise<string | undefined> {
  const ids = fileIds.filter((id) => id !== null);
  const media = await loadMedia(ctx, ids);
  return ids
    .flatMap((id) => media.get(id) ?? [])
    .flatMap((file) => toMediaFile(ctx, file, 'plain').thumbUrl ?? [])[0];
}

export async function itemPage(ctx: Context, type: LinkedType, id: string, item: ShownItem): Promise<string> {
  const { publicUrl } = ctx.settings;
  const picture = await pictureOf(ctx, item);
  const facts = factsOf(item);
  const summary = opening(
    [...facts, item.text].filter(Boolean).join(' | ').replace(/\s+/g, ' '),
    PREVIEW_LENGTH,
  );
  const factLine = facts.map((fact, index) => html`${index > 0 ? ' | ' : ''}<bdi>${fact}</bdi>`);
  return htmlPage({
    title: `${item.title} | ${APP_NAME}`,
    head: [
      html`<meta name="description" content="${summary}" />`,
      graph('site_name', APP_NAME),
      graph('locale', 'fa_IR'),
      graph('type', 'website'),
      graph('url', publicUrl + sharePath(type, id)),
      graph('title', item.title),
      graph('description', summary),
      graph('image', publicUrl + (picture ?? '/s/logo.png')),
      ...(PERSONAL.includes(type) ? [unindexed] : []),
      html`<style>
        img {
          display: block;
          max-width: 100%;
          max-height: 240px;
          margin: auto;
          border-radius: 12px;
        }
        h1 {
          margin-block: 8px;
        }
        .text {
          white-space: pre-line;
          unicode-bidi: plaintext;
        }
      </style>`,
    ],
    body: html`${masthead}
      <article>
        ${picture ? html`<img src="../..${picture}" alt="" />` : ''}
        <h1>${item.title}</h1>
        <div>${factLine}</div>
      </article>
      <a class="button" href="${itemLink(type, id)}">باز کردن در ${APP_NAME}</a>
      <p><small>اگر باز نشد، ${APP_NAME} را روی گوشی نصب کنید و دوباره همین دکمه را بزنید.</small></p>
      ${item.text ? html`<p class="text">${opening(item.text, PAGE_LENGTH)}</p>` : ''}`,
  });
}

export const missingPage = htmlPage({
  title: `پیدا نشد | ${APP_NAME}`,
  head: unindexed,
  body: html`${masthead}
    <h1>این مورد دیگر در دسترس نیست</h1>
    <p>شاید برداشته شده یا مهلتش گذشته باشد. موارد تازه را در ${APP_NAME} ببینید.</p>
    <a class="button" href="pargar://">باز کردن ${APP_NAME}</a>`,
});
