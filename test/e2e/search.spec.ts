import type { Page } from '@playwright/test';
import { approve, submitMaterial } from '../server/support/content';
import { searchStage } from '../server/support/search';
import { button, expect, inspect, setOnline, tap, test, text } from './support';

const MICROPHONE = 'جست‌وجوی صوتی';
const box = (page: Page) => page.getByRole('searchbox', { name: 'جست‌وجو در پرگار' });
const steer = (page: Page, changes: object) =>
  page.evaluate((each) => void Object.assign(window.phone, each), changes);

test('typing finds every section, corrects slips, pages, and still finds tools offline', async ({
  server,
  openApp,
}) => {
  const { moderator, publish } = await searchStage(server);
  const firm = { employer: 'پایاسازهٔ البرز', city: 'کرج' };
  await publish('نخستین آگهی', { ...firm, body: 'تسلط به اتوکد' });
  for (let index = 0; index < 20; index++) {
    await publish('کارشناس دفتر فنی', {
      ...firm,
      body: 'تهیهٔ صورت‌وضعیت و نقشه‌های چون‌ساخت، با تسلط به AutoCAD و اکسل',
    });
  }
  await publish('نقشه‌کش سازه (AutoCAD)', firm);
  await publish('استخدام C++ developer برای افزونهٔ اتوکد', firm);
  await approve(moderator, await submitMaterial(await server.signIn(), { title: 'آموزش اتوکد برای عمران' }));

  const page = await openApp();
  await tap(page, 'جست‌وجو');
  await expect(box(page)).toBeFocused();
  await inspect(page, 'search-start');
  await box(page).pressSequentially('اتوكد');
  await expect(button(page, /نقشه‌کش سازه/).locator('span', { hasText: 'AutoCAD' })).toHaveText('AutoCAD');
  await inspect(page, 'search-results');
  await tap(page, /آموزش اتوکد برای عمران/);
  await expect(text(page, 'روش نیرو و روش تغییرمکان')).toBeVisible();
  await tap(page, 'بازگشت');

  await tap(page, 'بیشتر: استخدام');
  await expect(page.getByRole('radio', { name: 'استخدام' })).toBeChecked();
  await button(page, /نقشه‌کش سازه/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(text(page, 'نخستین آگهی')).toBeVisible({ timeout: 500 });
  }).toPass();

  await box(page).fill('c++ develpoer');
  await expect(text(page, /به‌جای آن «.*developer.»/)).toBeInViewport();
  await inspect(page, 'search-corrected');
  await page.getByRole('radio', { name: 'منابع' }).click();
  await expect(button(page, 'جست‌وجو در همهٔ بخش‌ها')).toBeVisible();
  await inspect(page, 'search-nothing');
  await tap(page, 'جست‌وجو در همهٔ بخش‌ها');

  await test.step('a late reply to an earlier query is dropped', async () => {
    const isEarlier = (url: URL) => url.searchParams.get('q') === 'دفتر فنی';
    let release = async () => {};
    await page.route(isEarlier, (route) => void (release = () => route.fallback()));
    const asked = page.waitForRequest((request) => isEarlier(new URL(request.url())));
    await box(page).fill('دفتر فنی');
    const earlier = await asked;
    await box(page).fill('نقشه کش');
    await expect(text(page, 'نقشه‌کش سازه')).toBeVisible();
    await release();
    await (await earlier.response())?.finished();
    await expect(text(page, 'نقشه‌کش سازه')).toBeVisible();
    await expect(text(page, 'کارشناس دفتر فنی')).toBeHidden();
  });

  await setOnline(page, false);
  await box(page).fill('قسط وام');
  await expect(button(page, /وام/)).toBeVisible();
  await expect(text(page, 'بدون اینترنت فقط ابزارها')).toBeVisible();
  await box(page).fill('تیرآهن ۱۸');
  await expect(button(page, /IPE 180/)).toBeVisible();
  await inspect(page, 'search-offline');
  await tap(page, /IPE 180/);
  await expect(page).toHaveTitle('SteelSection');

  await page.reload();
  await tap(page, 'جست‌وجو');
  await expect(button(page, 'تیرآهن ۱۸')).toBeVisible();
  await tap(page, /حذف «اتوكد»/);
  await expect(button(page, 'اتوكد')).toBeHidden();
  await inspect(page, 'search-recent');
});

test('with the microphone denied, a tap shows the hint and text search still works; allowed, it fills the query', async ({
  server,
  openApp,
}) => {
  const { publish } = await searchStage(server);
  await publish('مهندس عمران');
  await publish('تکنسین جوش');
  const page = await openApp({ link: 'pargar://search', phone: { permissions: { microphone: 'denied' } } });

  await tap(page, MICROPHONE);
  await expect(text(page, 'اجازهٔ میکروفون')).toBeVisible();
  await expect(button(page, 'تنظیمات')).toBeVisible();
  await inspect(page, 'search-microphone-denied');
  await box(page).fill('تکنیسین');
  await expect(text(page, 'تکنسین جوش')).toBeVisible();

  await steer(page, { permissions: { microphone: 'granted' }, hears: null });
  await tap(page, MICROPHONE);
  await expect(text(page, 'در حال شنیدن')).toBeVisible();
  await inspect(page, 'search-listening');
  await tap(page, 'انصراف');
  await expect(page.getByRole('dialog', { name: MICROPHONE })).toBeHidden();
  await expect(box(page)).toHaveValue('تکنیسین');

  await steer(page, { hears: '' });
  await tap(page, MICROPHONE);
  await expect(text(page, 'صدایی شنیده نشد')).toBeVisible();
  await inspect(page, 'search-heard-nothing');
  await steer(page, { hears: 'مهندس عمران' });
  await tap(page, 'تلاش دوباره');
  await expect(box(page)).toHaveValue('مهندس عمران');
  await expect(button(page, /مهندس عمران/)).toBeVisible();
  await expect(page.getByText(MICROPHONE, { exact: true })).toBeHidden();

  await steer(page, { speechAvailable: false });
  await page.mouse.click(180, page.viewportSize()!.height - 20);
  await expect(box(page)).toBeHidden();
  await tap(page, 'جست‌وجو');
  await expect(button(page, 'مهندس عمران')).toBeVisible();
  await expect(button(page, MICROPHONE)).toBeHidden();
});
