import { accountRoutes, careerRoutes } from '@pargar/contract';
import { loadSamples } from '../../dev/sample';
import { codeOf } from '../server/support/jobs';
import { button, expect, inspect, openTab, setOnline, signInByEmail, tap, test, text } from './support';

test('a first launch asks for the field, which then leads everywhere and joins the career profile', async ({
  openApp,
  server,
  standIns,
}) => {
  await loadSamples(server);
  const page = await openApp({ preferences: null, offline: true });
  await page.getByRole('radio', { name: 'دانشجو' }).click();
  await page.getByRole('radio', { name: 'عمران و نقشه‌برداری' }).click();
  await tap(page, /^شهر: /);
  await page.getByRole('dialog').getByRole('searchbox').fill('اصفهان');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspect(page, 'welcome');
  await tap(page, 'شروع');
  await expect(button(page, 'عمران، اصفهان')).toBeVisible();
  await expect(text(page, 'ابزارهای رشتهٔ شما')).toBeVisible();

  await setOnline(page, true);
  await expect(text(page, 'عمران در اصفهان، از دیروز تا حالا')).toBeVisible();
  await inspect(page, 'home');
  for (const [title, name] of [
    ['تازه‌ترین‌ها', 'home-newest'],
    ['تازه‌های فروشگاه', 'home-rails'],
  ] as const) {
    await text(page, title).scrollIntoViewIfNeeded();
    await inspect(page, name);
  }

  await setOnline(page, false);
  await page.reload();
  await expect(text(page, 'آگهی‌های رشتهٔ شما')).toBeVisible();
  await setOnline(page, true);

  await openTab(page, 'کتابخانه');
  await page.getByRole('checkbox', { name: 'عمران' }).click();
  await inspect(page, 'library-field');
  await tap(page, 'آگهی‌های عمران');
  await expect(page.getByRole('tab', { name: 'استخدام', selected: true })).toBeVisible();

  const member = await server.signIn();
  const career = () => member.call(careerRoutes.get);
  await tap(page, 'حساب من');
  await tap(page, 'ورود یا ثبت‌نام');
  await signInByEmail(page, standIns, member.user.email!);
  await expect
    .poll(career)
    .toMatchObject({ field: 'civil', standing: 'student', placeCode: codeOf('اصفهان') });

  const otherPhone = await openApp({ as: member });
  await tap(otherPhone, 'عمران، اصفهان');
  await otherPhone.getByRole('dialog').getByRole('radio', { name: 'برق' }).click();
  await inspect(otherPhone, 'own-field');
  await tap(otherPhone, 'ذخیره');
  await expect(button(otherPhone, 'برق، اصفهان')).toBeVisible();
  await expect.poll(career).toMatchObject({ field: 'electrical' });
});

test('a form keeps its text through a restart and a 401, and is sent after the sign-in', async ({
  openApp,
  server,
  standIns,
}) => {
  const member = await server.signIn();
  const page = await openApp({ as: member, preferences: null });
  const suggestion = 'جدول میلگرد را هم بیاورید.';
  await tap(page, 'بعداً');
  await tap(page, 'پیشنهادها');
  await page.getByRole('textbox').fill(suggestion);
  await page.reload();
  await tap(page, 'پیشنهادها');
  await expect(page.getByRole('textbox')).toHaveValue(suggestion);

  await page.route(
    '**/api/suggestions',
    async (route) => {
      await member.call(accountRoutes.signOut);
      await route.continue();
    },
    { times: 1 },
  );
  await tap(page, 'ارسال پیشنهاد');
  await signInByEmail(page, standIns, member.user.email!);
  await expect
    .poll(() => server.db.selectFrom('suggestions').select('text').execute())
    .toEqual([{ text: suggestion }]);
});
