import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { findChromium } from '../chromium';

/** Turns HTML into real files, set right to left in Vazirmatn. Use it for one file at a time. */
export interface Press {
  pdf(html: string): Promise<Buffer>;
  jpeg(html: string, size: { width: number; height: number }): Promise<Buffer>;
}

async function fontFace(name: string, weight: number): Promise<string> {
  const path = createRequire(import.meta.url).resolve(`vazirmatn/fonts/webfonts/Vazirmatn-${name}.woff2`);
  const source = `url(data:font/woff2;base64,${await readFile(path, 'base64')})`;
  return `@font-face { font-family: Vazirmatn; font-weight: ${weight}; src: ${source} }`;
}

export async function withPress<T>(work: (press: Press) => Promise<T>): Promise<T> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    const fonts = (await fontFace('Regular', 400)) + (await fontFace('Bold', 700));
    const basics = '* { box-sizing: border-box } body { margin: 0; font-family: Vazirmatn, sans-serif }';
    await page.setContent(`<!doctype html><html lang="fa" dir="rtl"><style>${fonts}${basics}</style><body>`);
    await page.evaluate('Promise.all([...document.fonts].map((font) => font.load())).then(() => null)');
    const show = (html: string): Promise<unknown> =>
      page.evaluate(`document.body.innerHTML = ${JSON.stringify(html)}`);
    return await work({
      async pdf(html) {
        await show(html);
        return page.pdf({ format: 'A5', printBackground: true });
      },
      async jpeg(html, size) {
        await page.setViewportSize(size);
        await show(html);
        return page.screenshot({ type: 'jpeg', quality: 92 });
      },
    });
  } finally {
    await browser.close();
  }
}
