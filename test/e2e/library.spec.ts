import type { Page } from '@playwright/test';
import { makeColourMp4 } from '../../dev/files/mp4';
import { loadLibrary } from '../../dev/sample/library';
import { createStage } from '../../dev/sample/stage';
import { plainPicture } from '../server/support/content';
import { button, expect, field, inspect, openLink, openTab, setOnline, tap, test, text } from './support';
import { chooseCategory, pdfFile, pickFiles } from './support/forms';

const chip = (page: Page, name: string) => page.getByRole('checkbox', { name }).first();

test('a guest browses the sample library, and a moderator publishes a magazine', async ({
  openApp,
  server,
}) => {
  await loadLibrary(createStage(server));
  const page = await openApp({ link: 'pargar://library/materials', preferences: { field: 'civil' } });
  await expect(text(page, 'مبانی مدارهای الکتریکی')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toContainText('عمران');
  await inspect(page, 'library-materials');

  await tap(page, 'دسته‌ها');
  await tap(page, 'عمران');
  await inspect(page, 'library-categories');
  await page.getByRole('radio', { name: 'همهٔ عمران' }).click();
  await expect(text(page, 'پلان آکس‌بندی')).toBeVisible();
  await expect(text(page, 'مبانی مدارهای الکتریکی')).toBeHidden();
  await tap(page, /^پلان آکس‌بندی/);
  await expect(text(page, 'این فایل پیش‌نمایش ندارد')).toBeVisible();
  await expect(button(page, 'خواندن آنلاین')).toBeHidden();
  await inspect(page, 'material-drawing');
  await tap(page, 'بازگشت');

  await tap(page, 'نوع');
  await page.getByRole('radio', { name: 'جزوه' }).click();
  await tap(page, /^جزوهٔ تحلیل سازه‌ها/);
  await expect(text(page, 'انجمن علمی عمران نمونه')).toBeVisible();
  await inspect(page, 'material');
  await tap(page, 'بازگشت');

  await page.getByRole('searchbox').fill('اتوكد');
  await expect(text(page, 'چیزی پیدا نشد')).toBeVisible();
  await inspect(page, 'library-no-match');
  await tap(page, 'جست‌وجو در همهٔ دسته‌ها');
  await expect(text(page, 'ترسیم پلان در اتوکد')).toBeVisible();
  await openTab(page, 'ویدئوها');
  await tap(page, /^از لایه تا چاپ در اتوکد/);
  await expect(text(page, 'ویدئوهای مرتبط')).toBeVisible();
  await inspect(page, 'video');
  await tap(page, /^مدل‌سازی قاب بتنی/);
  await expect(button(page, /^پخش مدل‌سازی قاب بتنی/)).toBeVisible();
  await openLink(page, 'pargar://library/videos');
  await expect(text(page, 'توان سه‌فاز و بانک خازنی')).toBeVisible();
  await inspect(page, 'library-videos');

  await openTab(page, 'مجله‌ها');
  await expect(text(page, 'معماری، شمارهٔ ۱۸')).toBeVisible();
  await inspect(page, 'library-magazines');
  await setOnline(page, false);
  await openTab(page, 'منابع');
  await expect(text(page, 'مبانی مدارهای الکتریکی')).toBeVisible();
  await inspect(page, 'library-offline');
  await setOnline(page, true);

  const desk = await openApp({ as: await server.signIn('moderator'), link: 'pargar://moderation' });
  await tap(desk, /^انتشار مجله/);
  await pickFiles(desk, /^فایل مجله/, pdfFile('عمران ۲۵.pdf'));
  await tap(desk, /^رشته: /);
  await desk.getByRole('radio', { name: 'عمران' }).click();
  await field(desk, 'شماره').fill('۲۴');
  await expect(text(desk, '۳ صفحه')).toBeVisible();
  await tap(desk, 'انتشار مجله');
  await expect(text(desk, 'پیش‌تر ثبت شده است')).toBeVisible();
  await inspect(desk, 'magazine-form');
  await field(desk, 'شماره').fill('۲۶');
  await tap(desk, 'انتشار مجله');
  await tap(desk, 'ویرایش');
  await field(desk, 'شماره').fill('۲۵');
  await tap(desk, 'ذخیرهٔ تغییرها');
  await expect(text(desk, 'مجلهٔ عمران، شمارهٔ ۲۵')).toBeVisible();

  await openTab(page, 'مجله‌ها');
  await chip(page, 'عمران').click();
  await expect(page.getByRole('button', { name: /شمارهٔ/ })).toContainText(['شمارهٔ ۲۵', 'شمارهٔ ۲۴']);
  await tap(page, /^عمران، شمارهٔ ۲۴/);
  await expect(text(page, 'در این شماره')).toBeVisible();
  await inspect(page, 'magazine');
  await tap(page, 'خواندن آنلاین');
  await expect(page.frameLocator('iframe').locator('canvas').first()).toBeVisible();
});

test('a submitted video is checked before its upload, and then plays and seeks', async ({
  openApp,
  server,
}) => {
  const mp4 = (buffer: Buffer) => ({ name: 'درس یک.mp4', mimeType: 'video/mp4', buffer });
  const page = await openApp({
    as: await server.signIn(),
    link: 'pargar://submit',
    phone: { permissions: { photos: 'denied' } },
  });
  const uploads: string[] = [];
  page.on('request', (request) => request.url().endsWith('/uploads') && uploads.push(request.url()));
  await tap(page, /^ویدئوی آموزشی/);
  await expect(button(page, /انتخاب ویدئو/)).toBeDisabled();
  await expect(text(page, 'این دسترسی را در تنظیمات گوشی روشن کنید')).toBeVisible();
  await inspect(page, 'video-form-denied');
  await page.evaluate(() => {
    window.phone.permissions.photos = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await pickFiles(page, /انتخاب ویدئو/, mp4(makeColourMp4(1220)));
  await expect(text(page, 'ویدئو بیش از ۶۰ دقیقه است')).toBeVisible();
  expect(uploads).toEqual([]);
  await tap(page, /^برداشتن/);
  await pickFiles(page, /انتخاب ویدئو/, mp4(makeColourMp4(600)));
  const buffer = await plainPicture(3200, 1800).png().toBuffer();
  await pickFiles(page, /انتخاب عکس/, { name: 'جلد.png', mimeType: 'image/png', buffer });
  await field(page, 'عنوان').fill('سه رنگ اصلی');
  await chooseCategory(page, 'فتوشاپ');
  await field(page, 'توضیح').fill('قرمز، سبز و آبی؛ هر کدام ده دقیقه.');
  await expect(page.getByRole('status').filter({ hasText: 'بارگذاری شد' })).toHaveCount(2);
  await inspect(page, 'video-form');
  await tap(page, 'ارسال برای بررسی');
  await tap(page, 'باشد');
  const cover = server.db.selectFrom('media').select(['mime', 'width']).where('kind', '=', 'image');
  expect(await cover.execute()).toEqual([{ mime: 'image/jpeg', width: 1600 }]);

  const desk = await openApp({
    as: await server.signIn('moderator'),
    link: 'pargar://moderation/submissions',
  });
  const secondsPlayed = (viewer: Page) =>
    viewer.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await tap(desk, /^سه رنگ اصلی/);
  await tap(desk, 'پخش سه رنگ اصلی');
  await expect.poll(() => secondsPlayed(desk)).toBeGreaterThan(0);
  await tap(desk, 'تأیید و انتشار');
  await expect(text(desk, 'صف خالی است')).toBeVisible();

  const guest = await openApp({ link: 'pargar://library/videos' });
  const player = guest.locator('video');
  const colourShown = () =>
    player.evaluate((video: HTMLVideoElement) => {
      const canvas = document.createElement('canvas').getContext('2d')!;
      canvas.drawImage(video, 0, 0);
      return ['red', 'green', 'blue']
        .filter((_, channel) => canvas.getImageData(8, 8, 1, 1).data[channel]! > 128)
        .join();
    });
  await tap(guest, /^سه رنگ اصلی/);
  await expect(button(guest, 'پخش سه رنگ اصلی')).toBeVisible();
  await expect(text(guest, '۳۰:۰۰')).toBeVisible();
  await expect(player).toHaveCount(0);
  await tap(guest, 'پخش سه رنگ اصلی');
  await expect.poll(() => secondsPlayed(guest)).toBeGreaterThan(0.5);
  await expect.poll(colourShown).toBe('red');
  await player.evaluate((video: HTMLVideoElement) => (video.currentTime = 1250));
  await expect.poll(colourShown).toBe('blue');
  await expect.poll(() => secondsPlayed(guest)).toBeGreaterThan(1250.5);

  await player.dispatchEvent('error', { bubbles: false });
  await tap(guest, 'پخش سه رنگ اصلی');
  await expect.poll(colourShown).toBe('blue');
});
