import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { toPersianDigits } from '@pargar/persian';
import type { Browser } from '@playwright/test';

const FONT = createRequire(import.meta.url).resolve('vazirmatn/fonts/ttf/Vazirmatn-Regular.ttf');

/** Printed by Chromium, with joined letters and an embedded font. Page n holds the Latin words "Lesson n". */
export async function printPersianPdf(browser: Browser, pages: number) {
  const lessons = Array.from(
    { length: pages },
    (_, index) => `<section>
    <h1>درس ${toPersianDigits(String(index + 1))}: خیز تیرهای ساده</h1>
    <p>بیشترین لنگر خمشیِ تیر دوسر ساده زیر بار گستردهٔ یکنواخت، در میانهٔ دهانه پدید می‌آید.</p>
    <p dir="ltr">Lesson ${index + 1}</p></section>`,
  );
  const page = await browser.newPage();
  await page.setContent(`<html dir="rtl"><style>
    @font-face { font-family: Vazirmatn; src: url(data:font/ttf;base64,${await readFile(FONT, 'base64')}) }
    section { font: 30px/2 Vazirmatn; padding: 60px; break-after: page }</style>${lessons.join('')}`);
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  const pdf = await page.pdf({ format: 'A4' });
  await page.close();
  return pdf;
}
