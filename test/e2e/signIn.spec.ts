import { accountRoutes } from '@pargar/contract';
import { toPersianDigits } from '@pargar/persian';
import {
  button,
  caughtCode,
  expect,
  field,
  inspect,
  openLink,
  openTab,
  setOnline,
  tap,
  test,
  text,
} from './support';

test('a new member signs in by phone in Persian digits, gives a name, and signs out', async ({
  openApp,
  server,
  standIns,
}) => {
  const page = await openApp();
  await tap(page, 'حساب من');
  await expect(button(page, 'خروج از حساب')).toBeHidden();
  await inspect(page, 'account-guest');
  await tap(page, 'ورود یا ثبت‌نام');

  await field(page, 'شمارهٔ همراه').fill('۰۹۱۲');
  await tap(page, 'دریافت کد ورود');
  await expect(page.getByRole('alert')).toContainText('شمارهٔ همراه را');
  await field(page, 'شمارهٔ همراه').fill('۰۹۱۲ ۰۰۰ ۰۰۰۱');
  await inspect(page, 'sign-in-phone');
  await tap(page, 'دریافت کد ورود');

  // Going back keeps the number, and asking again at once returns to the code that is already on its way.
  await tap(page, 'تغییر شماره');
  await expect(field(page, 'شمارهٔ همراه')).toHaveValue('۰۹۱۲ ۰۰۰ ۰۰۰۱');
  await tap(page, 'دریافت کد ورود');
  await expect(text(page, /ارسال دوباره پس از .+ ثانیه/)).toBeVisible();

  const code = await caughtCode(standIns, '09120000001');
  await field(page, 'کد ورود').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('کد درست نیست');
  await expect(field(page, 'کد ورود')).toHaveValue('');
  await inspect(page, 'sign-in-wrong-code');
  await field(page, 'کد ورود').pressSequentially(toPersianDigits(code.slice(0, 3)));
  await inspect(page, 'sign-in-code');
  await field(page, 'کد ورود').pressSequentially(toPersianDigits(code.slice(3)));

  await tap(page, 'ادامه');
  await expect(page.getByRole('alert')).toContainText('پر کنید');
  await inspect(page, 'sign-in-name');
  await tap(page, 'بستن');
  await tap(page, /نام خود را بنویسید/);
  await field(page, 'نام و نام خانوادگی').fill('سارا نمونه‌پور');
  await tap(page, 'ادامه');
  await expect(text(page, 'سارا نمونه‌پور')).toBeVisible();
  await inspect(page, 'account-member');

  const token = await page.evaluate(() => localStorage.getItem('keychain'));
  const tokenStatus = async () =>
    (await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${token}` } })).status;
  await tap(page, 'خروج از حساب');
  await inspect(page, 'sign-out');
  await tap(page, 'انصراف');
  expect(await tokenStatus()).toBe(200);
  await tap(page, /^ارسال‌های من/);
  await expect(text(page, 'هنوز چیزی نفرستاده‌اید')).toBeVisible();
  await openLink(page, 'pargar://account');
  await tap(page, 'خروج از حساب');
  await tap(page, 'خروج');
  await expect(button(page, 'ورود یا ثبت‌نام')).toBeVisible();
  await expect.poll(tokenStatus).toBe(401);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('keychain'))).toBeNull();
  // The member's screens that lay beneath are gone too.
  await tap(page, 'بازگشت');
  await expect(page.getByRole('tab', { name: 'خانه', exact: true })).toBeVisible();
});

test('without SMS a member signs in by e-mail, after an outage and with a second code', async ({
  openApp,
  server,
  standIns,
}) => {
  const member = await server.signIn('moderator');
  const { email, displayName } = await member.call(accountRoutes.updateMe, {
    body: { displayName: 'رضا نمونه' },
  });
  const page = await openApp({ link: 'pargar://account', offline: true });
  await page.clock.install();
  await tap(page, 'ورود یا ثبت‌نام');
  await expect(text(page, 'این بخش اینترنت می‌خواهد')).toBeVisible();
  await inspect(page, 'sign-in-offline');

  await page.route('**/api/config', (route) =>
    route.fulfill({ json: { sms: false, payment: false, trustSeal: false } }),
  );
  await setOnline(page, true);
  await field(page, 'ایمیل').fill(` ${email!.toUpperCase()}`);
  await expect(button(page, 'ورود با شمارهٔ همراه')).toBeHidden();
  await tap(page, 'دریافت کد ورود');
  await expect(text(page, /ارسال دوباره پس از/)).toBeVisible();

  const sentSoFar = standIns.messages.length;
  server.clock.advance(61_000);
  await page.clock.fastForward(61_000);
  await tap(page, 'ارسال دوبارهٔ کد');
  await expect.poll(() => standIns.messages.length).toBe(sentSoFar + 1);
  await inspect(page, 'sign-in-email-code');
  await field(page, 'کد ورود').fill(`کد: ${await caughtCode(standIns, email!)}، تا ۵ دقیقه`);
  await expect(text(page, displayName)).toBeVisible();
  await inspect(page, 'account-moderator');
});

test('the theme and the digits follow the settings, also after a restart', async ({ openApp }) => {
  const page = await openApp({ link: 'pargar://account' });
  const title = page.getByRole('heading', { name: 'حساب من' });
  await expect(text(page, '۱۲٬۳۴۵٫۶')).toBeVisible();
  await expect(title).toHaveCSS('color', 'rgb(17, 24, 39)');

  await openTab(page, 'تیره');
  await openTab(page, 'لاتین');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('storage:preferences')))
    .toContain('latin');
  await page.reload();
  await expect(text(page, '12,345.6')).toBeVisible();
  await expect(title).toHaveCSS('color', 'rgb(240, 240, 245)');
});
