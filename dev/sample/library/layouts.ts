import { formatNumber } from '@pargar/persian';
import type { Chapter } from './lessons';

const INKS = ['#1e4fd8', '#0b7e58', '#b45309', '#6d28d9', '#be123c', '#0e7490', '#334155'];

export const inkFor = (index: number): string => INKS[index % INKS.length] ?? 'black';

const style = (ink: string): string => `<style>
  h1, h2, p { margin: 0 }
  section { position: relative; display: flex; flex-direction: column; gap: 1em; height: 100vh; padding: 9vw; overflow: hidden; font-size: 19px; line-height: 1.9 }
  h1 { font-size: 2.4em; line-height: 1.5 }
  h2 { color: ${ink}; border-bottom: 3px solid }
  code { direction: ltr; padding: .6em; border-radius: 10px; background: #f1f5f9; color: ${ink}; font: bold 1.1em Vazirmatn, sans-serif; text-align: center }
  footer { margin-top: auto; font-size: .85em }
  .cover { background: ${ink}; color: white }
  .cover svg { position: absolute; inset: auto auto 0 0; width: 62vmin; fill: none; stroke: white; opacity: .3 }
  .slide { padding: 5vw; gap: .6em }
</style>`;

const ARCS = `<svg viewBox="0 0 100 100">${[30, 50, 70, 90].map((r) => `<circle cy="100" r="${r}"/>`).join('')}<path d="M0 100 78 22M0 100 97 66"/></svg>`;

const body = ([heading, text, formula]: Chapter): string =>
  `<h2>${heading}</h2><p>${text}</p>${formula ? `<code>${formula}</code>` : ''}`;

export interface Booklet {
  ink: string;
  kicker: string;
  title: string;
  foot: string;
  chapters: Chapter[];
}

export function booklet({ ink, kicker, title, foot, chapters }: Booklet): string {
  const headings = chapters.slice(0, 3).map(([heading]) => heading);
  const size = title.length < 10 ? ' style="font-size: 5em"' : '';
  const cover = `${ARCS}<p>${kicker}</p><h1${size}>${title}</h1><p>${headings.join('<br>')}</p><footer>${foot}</footer>`;
  const pages = chapters.map(
    (chapter, index) => `<section>${body(chapter)}<footer>${formatNumber(index + 2)}</footer></section>`,
  );
  return `${style(ink)}<section class="cover">${cover}</section>${pages.join('')}`;
}

export function slides(ink: string, title: string, chapters: Chapter[]): string[] {
  return [
    `<section class="cover slide">${ARCS}<h1>${title}</h1><footer>آموزش کوتاه</footer></section>`,
    ...chapters.map((chapter) => `<section class="slide">${body(chapter)}</section>`),
  ].map((slide) => style(ink) + slide);
}

/** A drawing of a grid of axes, five metres apart. */
export function axesDrawing(): string {
  const line = (...[x1, y1, x2, y2]: number[]): string =>
    `0\nLINE\n8\nAXES\n10\n${x1}\n20\n${y1}\n11\n${x2}\n21\n${y2}\n`;
  const lines = [0, 5, 10, 15].map((at) => line(at, -1, at, 16) + line(-1, at, 16, at));
  return `0\nSECTION\n2\nENTITIES\n${lines.join('')}0\nENDSEC\n0\nEOF\n`;
}
