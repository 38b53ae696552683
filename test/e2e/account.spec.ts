import { accountRoutes, chatRoutes } from '@pargar/contract';
import { DAY } from '../../server/src/clock';
import { plainPicture } from '../server/support/content';
import { button, caughtCode, expect, field, inspect, openTab, setOnline, tap, test, text } from './support';
import { pickFiles } from './support/forms';

test('a member edits their profile and picture, and adds a phone number', async ({
  openApp,
  server,
  standIns,
}) => {
  const member = await server.signIn('member', { displayName: 'سارا نمونه', email: 'sara@example.com' });
  const me = () => member.call(accountRoutes.me);
  const page = await openApp({ as: member, link: 'pargar://account' });
  await tap(page, /سارا نمونه/);

  await page.route('**/api/uploads', (route) => route.fulfill({ status: 502, body: '' }), { times: 1 });
  const buffer = await plainPicture(2000, 1500).jpeg().toBuffer();
  await pickFiles(page, 'افزودن عکس', { name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await tap(page, 'تلاش دوباره');
  await expect(button(page, 'تغییر عکس')).toBeEnabled();
  expect((await server.guest.fetch((await me()).avatarUrl!)).status).toBe(200);

  await field(page, 'نام و نام خانوادگی').fill(' ');
  await field(page, /دربارهٔ من/).fill('دانشجوی عمران');
  await tap(page, 'ذخیره');
  await expect(text(page, 'این بخش را پر کنید.')).toBeVisible();
  await field(page, 'نام و نام خانوادگی').fill('سارا نمونه‌پور');
  await inspect(page, 'edit-profile');

  await tap(page, /افزودن شمارهٔ همراه/);
  await field(page, 'شمارهٔ همراه').fill('۰۹۱۲ ۰۰۰ ۰۰۰۲');
  await inspect(page, 'contact');
  await tap(page, 'دریافت کد تأیید');
  const code = await caughtCode(standIns, '09120000002');
  await field(page, 'کد تأیید').fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, 'کد درست نیست')).toBeVisible();
  await inspect(page, 'contact-code');
  await field(page, 'کد تأیید').fill(code);
  await expect(button(page, /^شمارهٔ همراه.*۰۰۰۲/)).toBeVisible();
  await expect(field(page, 'نام و نام خانوادگی')).toHaveValue('سارا نمونه‌پور');
  await text(page, 'با هر کدام').scrollIntoViewIfNeeded();
  await inspect(page, 'edit-profile-contacts');

  await tap(page, 'ذخیره');
  await tap(page, /سارا نمونه‌پور/);
  await tap(page, 'حذف عکس');
  await tap(page, 'حذف');
  await expect(button(page, 'افزودن عکس')).toBeVisible();
  expect(await me()).toMatchObject({
    displayName: 'سارا نمونه‌پور',
    bio: 'دانشجوی عمران',
    avatarUrl: null,
    phone: '+989120000002',
    email: 'sara@example.com',
  });
});

test('a deletion request shows everywhere, can be withdrawn, and otherwise ends the account', async ({
  openApp,
  server,
}) => {
  const member = await server.signIn();
  const page = await openApp({ as: member, link: 'pargar://account' });
  await tap(page, 'درخواست حذف اطلاعات');
  await expect(text(page, 'پس از ۱۴ روز')).toBeVisible();
  await inspect(page, 'deletion-dialog');
  await tap(page, 'ثبت درخواست');
  await button(page, 'لغو درخواست حذف').scrollIntoViewIfNeeded();
  await inspect(page, 'deletion-pending');

  await tap(page, 'بازگشت');
  await expect(text(page, /حساب شما .+ حذف می‌شود/)).toBeVisible();
  await tap(page, 'لغو');
  await expect(text(page, /حساب شما .+ حذف می‌شود/)).toBeHidden();
  expect((await member.call(accountRoutes.me)).deletionRequested).toBe(false);

  await tap(page, 'حساب من');
  await tap(page, 'درخواست حذف اطلاعات');
  await tap(page, 'ثبت درخواست');
  await expect(button(page, 'لغو درخواست حذف')).toBeVisible();
  await server.pass(14 * DAY);
  await expect(button(page, 'دریافت کد ورود')).toBeVisible();
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('signing out warns of an unsent message and clears drafts, and About opens offline', async ({
  openApp,
  server,
}) => {
  const [member, friend] = [await server.signIn(), await server.signIn()];
  const chat = await member.call(chatRoutes.open, { body: { userId: friend.id } });
  const page = await openApp({ as: member, link: `pargar://chats/${chat.id}` });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await field(page, 'پیام').fill('پیام نرسیده');
  await setOnline(page, false);
  await tap(page, 'ارسال');
  await tap(page, 'بازگشت');

  await tap(page, 'حساب من');
  await tap(page, /^پیشنهادها/);
  await field(page, 'پیشنهاد شما').fill('پیشنهاد نیمه‌کاره');
  await expect(button(page, 'ارسال پیشنهاد')).toBeDisabled();
  await tap(page, 'بازگشت');
  await openTab(page, 'لاتین');
  await expect.poll(stored).toMatch(/^(?=.*پیام نرسیده)(?=.*نیمه‌کاره)/);

  await tap(page, 'خروج از حساب');
  await expect(text(page, '1 پیام هنوز فرستاده نشده است')).toBeVisible();
  await tap(page, 'خروج');
  await expect.poll(stored).not.toMatch(new RegExp(`پیام نرسیده|نیمه‌کاره|${member.id}|${chat.id}`));
  expect(await stored()).toContain('latin');

  await openTab(page, 'فارسی');
  await tap(page, /^دربارهٔ پرگار/);
  await expect(text(page, 'نسخهٔ')).toBeVisible();
  await inspect(page, 'about');
  await tap(page, 'منابع داده');
  await text(page, 'xcfem/xc').scrollIntoViewIfNeeded();
  await expect(text(page, 'Roham Hosseini')).toBeVisible();
  await inspect(page, 'about-credits');
  await tap(page, /^مجوزهای متن‌باز/);
  await expect(text(page, 'axios')).toBeVisible();
  await inspect(page, 'licences');
  await page.getByRole('searchbox').last().fill('Jalaali');
  await tap(page, /jalaali-js/);
  await expect(text(page, 'Permission is hereby granted')).toBeVisible();
  await inspect(page, 'licence');

  await setOnline(page, true);
  await expect.poll(stored).not.toContain(member.token);
  expect((await member.send(chatRoutes.list)).status).toBe(401);
});
