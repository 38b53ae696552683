import { submissionRoutes } from '@pargar/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { makePdf } from '../../dev/files/pdf';
import { button, expect, field, inspect, setOnline, tap, test, text } from './support';
import { countReads } from './support/countReads';
import { printPersianPdf } from './support/persianPdf';
import { publishFile } from './support/publishFile';

const reader = (page: Page) => page.frameLocator('iframe');
const sheet = (page: Page, number: number) => reader(page).locator(`.page[data-page-number="${number}"]`);
const widthOf = async (page: Page, number: number) => (await sheet(page, number).boundingBox())!.width;

async function jumpTo(page: Page, typed: string) {
  await tap(page, /رفتن به صفحه/);
  await field(page, 'شمارهٔ صفحه').fill(typed);
  await tap(page, 'نمایش صفحه');
}

/** The share of two pictures' ink that is not in the same place in both. */
async function misplacedInk(...pictures: [Buffer, Buffer]) {
  const [one, other] = await Promise.all(
    pictures.map((picture) =>
      sharp(picture).removeAlpha().resize(120, 170, { fit: 'fill' }).greyscale().raw().toBuffer(),
    ),
  );
  const total = (measure: (a: number, b: number) => number) =>
    one!.reduce((sum, a, index) => sum + measure(a, other![index]!), 0);
  return total((a, b) => Math.abs(a - b)) / total((a, b) => 510 - a - b);
}

test('a guest reads a Persian PDF, zooms, jumps, and finds the place again after a restart', async ({
  server,
  openApp,
  browser,
}) => {
  const material = await publishFile(server, await printPersianPdf(browser, 40), 'جزوه.pdf');
  const page = await openApp({ link: material.link });
  await tap(page, 'خواندن آنلاین');
  await expect(text(page, 'صفحهٔ ۱ از ۴۰')).toBeVisible();

  // The server's preview comes from another PDF engine, so agreeing with it means that the letters are right.
  const preview = Buffer.from(await (await material.author.fetch(material.previewUrl!)).arrayBuffer());
  const drawn = await sheet(page, 1)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  const ink = await misplacedInk(Buffer.from(drawn.split(',')[1]!, 'base64'), preview);
  // Drawn rightly it is about 0.11, and on a right-to-left canvas, which garbles the letters, 0.27.
  expect(ink).toBeLessThan(0.19);
  await inspect(page, 'reader');

  await jumpTo(page, '۴۱');
  await expect(page.getByRole('alert')).toContainText('عددی از ۱ تا ۴۰ بنویسید.');
  await inspect(page, 'reader-jump');
  await field(page, 'شمارهٔ صفحه').fill('٢5');
  await tap(page, 'نمایش صفحه');
  await expect(reader(page).getByText('Lesson 25')).toBeInViewport();

  await expect(button(page, 'کوچک‌نمایی')).toBeDisabled();
  await tap(page, 'بزرگ‌نمایی');
  await expect.poll(() => widthOf(page, 25)).toBeGreaterThan(500);
  await tap(page, 'کوچک‌نمایی');
  await expect.poll(() => widthOf(page, 25)).toBeLessThanOrEqual(360);

  await sheet(page, 25).evaluate((target) => {
    for (const [type, spread] of [
      ['touchstart', 40],
      ['touchmove', 120],
    ] as const) {
      const touches = [-1, 1].map(
        (side) => new Touch({ identifier: side + 1, target, clientX: 180 + side * spread, clientY: 100 }),
      );
      target.dispatchEvent(new TouchEvent(type, { touches, bubbles: true }));
    }
  });
  await expect.poll(() => widthOf(page, 25)).toBeGreaterThan(1000);

  await page.goto(new URL('/', page.url()).href);
  await expect(button(page, /ادامهٔ مطالعه/)).toBeVisible();
  await inspect(page, 'home-continue-reading');
  await tap(page, /ادامهٔ مطالعه/);
  await expect(text(page, 'صفحهٔ ۲۵ از ۴۰')).toBeVisible();
  await expect(reader(page).getByText('Lesson 25')).toBeInViewport();

  for (let number = 26; number <= 40; number++) {
    await sheet(page, number).evaluate((element) => element.scrollIntoView());
    await expect(reader(page).getByText(`Lesson ${number}`)).toBeAttached();
  }
  await expect(text(page, 'صفحهٔ ۴۰ از ۴۰')).toBeVisible();
  expect(await reader(page).locator('.page canvas').count()).toBeLessThanOrEqual(10);

  // Like an old web view, the reader's frame lacks something that pdf.js needs.
  await page.addInitScript(() => window !== window.top && Reflect.deleteProperty(window, 'Worker'));
  await page.goto(new URL(`?link=${material.link}`, page.url()).href);
  await tap(page, 'خواندن آنلاین');
  await expect(text(page, 'نمایشگر وب گوشی قدیمی است')).toBeVisible();
  await inspect(page, 'reader-outdated');
});

test('a scanned book opens from a small part of it, and the reader outlasts a lost connection', async ({
  server,
  openApp,
}) => {
  const pdf = makePdf({ pages: 150, bytes: 20 * 2 ** 20, scattered: true });
  const material = await publishFile(server, pdf, 'کتاب.pdf');
  const page = await openApp({ link: material.link });
  const fetched = countReads(page);

  await expect(button(page, 'خواندن آنلاین')).toBeVisible();
  await page.route('**/api/media/*', (route) => route.fulfill({ status: 502 }));
  await tap(page, 'خواندن آنلاین');
  await expect(text(page, 'فایل باز نشد')).toBeVisible();
  await inspect(page, 'reader-error');
  await page.unroute('**/api/media/*');
  await tap(page, 'تلاش دوباره');
  await expect(text(page, 'صفحهٔ ۱ از ۱۵۰')).toBeVisible();
  expect(fetched.bytes).toBeGreaterThan(pdf.length / 200);
  expect(fetched.bytes).toBeLessThan(pdf.length * 0.05);

  await setOnline(page, false);
  await jumpTo(page, '۹۰');
  await expect(text(page, 'صفحه دریافت نشد')).toBeVisible();
  await inspect(page, 'reader-offline');
  await setOnline(page, true);
  await expect(reader(page).getByText('Page 90')).toBeInViewport();
  await expect(text(page, 'صفحه دریافت نشد')).toBeHidden();

  await material.author.call(submissionRoutes.withdraw, { params: { id: material.id } });
  await jumpTo(page, '۱۲۰');
  await expect(text(page, 'این فایل عوض یا برداشته شده است')).toBeVisible();
});
