import { readFile } from 'node:fs/promises';
import { button, expect, field, inspect, setOnline, signInByEmail, tap, test, text } from './support';
import { printPersianPdf } from './support/persianPdf';
import { publishFile } from './support/publishFile';

const DOWNLOADS = 'pargar://downloads';

test('a guest signs in to download, and then reads the file with no network', async ({
  server,
  standIns,
  openApp,
  browser,
}) => {
  const { title, link } = await publishFile(server, await printPersianPdf(browser, 3), 'جزوه.pdf');
  const page = await openApp({ link });

  await tap(page, /^دانلود جزوهٔ/);
  await signInByEmail(page, standIns, 'reader@example.com');
  await field(page, 'نام و نام خانوادگی').fill('نگار کریمی');
  await tap(page, 'ادامه');
  await expect(button(page, `باز کردن ${title}`)).toBeVisible();
  await inspect(page, 'download-done');

  await page.evaluate(() => window.phone.tapNotification(window.phone.notifications[0]!.id));
  await expect(text(page, 'حجم دانلودها')).toBeVisible();

  await setOnline(page, false);
  await page.goto(new URL(`?link=${DOWNLOADS}`, page.url()).href);
  await expect(text(page, 'حجم دانلودها')).toBeVisible();
  await tap(page, new RegExp(`^${title}`));
  await expect(text(page, 'صفحهٔ ۱ از ۳')).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('Lesson 1')).toBeInViewport();

  await tap(page, 'بازگشت');
  await tap(page, `حذف ${title}`);
  await tap(page, 'حذف');
  await expect(text(page, 'هنوز چیزی دانلود نکرده‌اید')).toBeVisible();
  await inspect(page, 'downloads-empty');
});

test('a download outlasts a full disk and two restarts, and ends byte for byte equal', async ({
  server,
  openApp,
}) => {
  const points = Array.from({ length: 200_000 }, (_, index) => `  0\nPOINT\n 10\n${index}\n`);
  const drawing = Buffer.from(`  0\nSECTION\n${points.join('')}  0\nENDSEC\n  0\nEOF\n`);
  const { title, link } = await publishFile(server, drawing, 'پلان.dxf', { title: 'پلان همکف درمانگاه' });
  const page = await openApp({ as: await server.signIn(), link });

  const servedBytes: number[] = [];
  let allowedChunks = 1;
  let hanging = false;
  await page.route('**/download', async (route) => {
    // Any further request hangs, so that a restart cuts it.
    hanging = servedBytes.length >= allowedChunks;
    if (hanging) return;
    const [first, last] = route.request().headers().range!.match(/\d+/g)!.map(Number);
    servedBytes.push(last! - first! + 1);
    await route.continue();
  });
  async function restart(chunks: number) {
    const downloads = new URL(`?link=${DOWNLOADS}`, page.url()).href;
    await expect.poll(() => hanging).toBe(true);
    await page.goto('about:blank');
    allowedChunks = chunks;
    await page.goto(downloads);
  }

  await expect(button(page, /^دانلود پلان/)).toBeVisible();
  await page.evaluate(() => (window.phone.freeBytes = 0));
  await tap(page, /^دانلود پلان/);
  await expect(page.getByText('حافظهٔ گوشی پر است')).toHaveCount(1);
  await inspect(page, 'download-full-disk');
  await page.evaluate(() => (window.phone.freeBytes = 2 ** 30));
  await tap(page, /^دانلود پلان/);

  await expect(text(page, '۲۵۶ کیلوبایت از')).toBeVisible();
  expect(await page.evaluate(() => window.phone.progress)).toMatchObject({ title });
  await inspect(page, 'download-running');
  await restart(2);
  await expect(text(page, '۵۱۲ کیلوبایت از')).toBeVisible();
  await inspect(page, 'downloads');
  await tap(page, 'بازگشت');
  await expect(button(page, /۵۱۲ کیلوبایت از/)).toBeVisible();
  await inspect(page, 'home-downloading');
  await restart(Infinity);

  const handedOver = page.waitForEvent('download', { timeout: 0 });
  await expect(text(page, 'حجم دانلودها')).toBeVisible();
  await tap(page, new RegExp(`^${title}`));
  expect((await readFile(await (await handedOver).path())).equals(drawing)).toBe(true);
  expect(servedBytes.reduce((sum, bytes) => sum + bytes)).toBe(drawing.length);
});
