import { groupRoutes, postRoutes } from '@pargar/contract';
import type { Page } from '@playwright/test';
import { loadSocial } from '../../dev/sample/social';
import { type Drawing, photoOf, turningGears } from '../../dev/sample/social/pictures';
import { createStage } from '../../dev/sample/stage';
import type { TestServer } from '../server/support/testServer';
import { button, expect, field, inspect, openLink, openTab, setOnline, tap, test, text } from './support';
import { pickFiles } from './support/forms';

const people = (server: TestServer) =>
  Promise.all([
    server.signIn('member', { displayName: 'سارا نیک‌نام' }),
    server.signIn('member', { displayName: 'رضا کاویانی' }),
  ]);

const photos = (...names: Drawing[]) =>
  Promise.all(
    names.map(async (name) => ({ name: `${name}.jpg`, mimeType: 'image/jpeg', buffer: await photoOf(name) })),
  );

const posts = (page: Page) => page.getByRole('article');
const searchBox = (page: Page) => page.getByRole('searchbox').last();
const uploaded = (page: Page) =>
  expect(text(page, 'فرم را پس از پایان بارگذاری')).toBeHidden({ timeout: 60_000 });

/** Chooses in an item's menu, and answers the question that follows. */
async function choose(page: Page, item: string | RegExp, action: string, question?: string, answer = action) {
  await tap(page, item);
  await tap(page, action);
  if (!question) return;
  await expect(text(page, question)).toBeVisible();
  await tap(page, answer);
}

test("two photos reach the top of a follower's feed, past a failed upload and every refusal", async ({
  server,
  openApp,
}) => {
  const [sara, reza] = await people(server);
  const reader = await openApp({ as: sara, link: 'pargar://social', phone: { hears: 'کاویانی' } });
  await expect(text(reader, 'هنوز کسی پستی نگذاشته است')).toBeVisible();
  await tap(reader, 'جست‌وجوی افراد');
  await tap(reader, 'جست‌وجوی صوتی');
  await tap(reader, 'دنبال کردن رضا کاویانی');
  await expect(button(reader, 'دنبال نکردن رضا کاویانی')).toBeVisible();
  await inspect(reader, 'social-people');

  const author = await openApp({ as: reza, link: 'pargar://social' });
  await tap(author, 'پست تازه');
  await pickFiles(
    author,
    'افزودن عکس',
    await photos('iwan', 'plan', 'phases', ...Array<Drawing>(8).fill('gears')),
  );
  await expect(text(author, '۱ عکس آخر افزوده نشد')).toBeVisible();
  await expect(text(author, 'بیش از ۱۰ عکس نمی‌شود')).toBeVisible({ timeout: 60_000 });
  await uploaded(author);
  await tap(author, 'انتشار پست');
  await tap(author, 'دیدن هر ۱۰ عکس');
  await expect(button(author, 'عکس ۱۰ از ۱۰')).toBeAttached();
  await inspect(author, 'social-post');
  await tap(author, 'بازگشت');

  await tap(author, 'پست تازه');
  await field(author, 'متن پست').fill('آ'.repeat(2001));
  await tap(author, 'انتشار پست');
  await expect(text(author, 'دست‌کم یک مورد')).toBeVisible();
  await expect(text(author, 'متن بلند است')).toBeVisible();
  await field(author, 'متن پست').fill('اسکلت به طبقهٔ چهارم رسید.');
  await author.route(
    '**/uploads',
    (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }),
    { times: 1 },
  );
  await pickFiles(author, 'افزودن عکس', await photos('frame', 'truss'));
  await expect(button(author, 'تلاش دوباره')).toBeVisible();
  await inspect(author, 'social-new-post');
  await tap(author, 'تلاش دوباره');
  await openTab(author, 'ویدئو');
  await expect(text(author, 'یا چند عکس دارد یا یک ویدئو')).toBeVisible();
  await uploaded(author);
  await setOnline(author, false);
  await expect(button(author, 'انتشار پست')).toBeDisabled();
  await setOnline(author, true);
  await tap(author, 'انتشار پست');
  await expect(posts(author)).toHaveCount(2);

  await reader.reload();
  await openTab(reader, 'شبکه');
  await expect(posts(reader)).toHaveCount(2);
  await expect(reader.getByRole('radio', { name: 'دنبال‌شده‌ها' })).toBeChecked();
  await expect(posts(reader).first()).toContainText('اسکلت به طبقهٔ چهارم رسید.');
  await expect(posts(reader).first().locator('img')).toHaveCount(2);
  await inspect(reader, 'social-feed');
  await tap(reader, 'عکس ۲ از ۲');
  await expect(reader).toHaveTitle('Photo');

  await tap(author, 'حساب من');
  await tap(author, /پروفایل من/);
  await tap(author, 'پست تازه');
  await expect(field(author, 'متن پست')).toHaveValue('');
  await openTab(author, 'ویدئو');
  await pickFiles(author, /انتخاب ویدئو/, {
    name: 'gears.mp4',
    mimeType: 'video/mp4',
    buffer: await turningGears(),
  });
  await pickFiles(author, /عکس روی ویدئو/, await photos('gears'));
  await expect(author.getByText(/^بارگذاری شد$/)).toHaveCount(2, { timeout: 60_000 });
  await inspect(author, 'social-new-video');
  await tap(author, 'انتشار پست');
  await expect(button(author, /پخش/).locator('img')).toHaveCount(1);
  await inspect(author, 'social-own-profile');
  await tap(author, /دنبال‌کننده$/);
  await expect(button(author, 'دنبال کردن سارا نیک‌نام')).toBeVisible();
  await inspect(author, 'social-followers');

  const [video] = (await sara.call(postRoutes.feed)).items;
  await openLink(author, `pargar://posts/${video!.id}`);
  await choose(author, 'گزینه‌های پست رضا کاویانی', 'حذف پست', 'این پست حذف شود؟', 'حذف');
  await expect(text(author, 'پست حذف شد.')).toBeVisible();
  expect((await sara.call(postRoutes.feed)).items.map(({ mediaType }) => mediaType)).toEqual([
    'photo',
    'photo',
  ]);
});

test('a private group cannot be found or joined, and shows with its messages after an invitation', async ({
  server,
  openApp,
}) => {
  const [sara, reza] = await people(server);
  const owner = await openApp({ as: sara, link: 'pargar://social/groups' });
  await expect(text(owner, 'هنوز گروه عمومی‌ای نیست')).toBeVisible();
  await tap(owner, 'گروه تازه');
  await field(owner, 'نام گروه').fill('پل ماکارونی');
  await owner.getByRole('radio', { name: 'خصوصی' }).click();
  await inspect(owner, 'group-form');
  await tap(owner, 'ساختن گروه');
  await choose(owner, 'گزینه‌های پل ماکارونی', 'ویرایش گروه');
  await field(owner, 'معرفی گروه').fill('تیم دانشکده برای مسابقهٔ بهار');
  await tap(owner, 'ذخیره');
  await tap(owner, 'گفت‌وگوی گروه');
  await field(owner, 'پیام').fill('دهانه یک متر است.');
  await tap(owner, 'ارسال');
  await tap(owner, 'بازگشت');
  await expect(text(owner, 'تیم دانشکده')).toBeVisible();

  const [group] = (await sara.call(groupRoutes.mine)).items;
  const other = await openApp({ as: reza, link: `pargar://groups/${group!.id}` });
  await expect(text(other, 'در دسترس نیست')).toBeVisible();
  await expect(button(other, 'پیوستن به گروه')).toBeHidden();
  await tap(other, 'بازگشت');
  await openTab(other, 'شبکه');
  await openTab(other, 'گروه‌ها');
  await searchBox(other).fill('ماکارونی');
  await expect(text(other, 'گروهی پیدا نشد')).toBeVisible();
  await searchBox(other).fill('');

  await tap(owner, /^دعوت به گروه/);
  await searchBox(owner).fill('رضا');
  await expect(button(owner, 'دعوت رضا کاویانی')).toBeVisible();
  await inspect(owner, 'group-invite');
  await tap(owner, 'دعوت رضا کاویانی');
  await expect(text(owner, 'عضو است')).toBeVisible();

  await tap(other, /پل ماکارونی/);
  await expect(text(other, 'دهانه یک متر است.')).toBeVisible();

  await tap(owner, 'بازگشت');
  await expect(button(owner, 'برداشتن رضا کاویانی از گروه')).toBeVisible();
  await inspect(owner, 'group-members');
  await choose(owner, 'برداشتن رضا کاویانی از گروه', 'برداشتن');
  await expect(text(other, 'در دسترس نیست')).toBeVisible();
  await expect(text(other, 'دهانه یک متر است.')).toBeHidden();

  await choose(owner, 'گزینه‌های پل ماکارونی', 'حذف گروه', 'این گروه حذف شود؟', 'حذف');
  await expect(text(owner, 'هنوز گروه عمومی‌ای نیست')).toBeVisible();
});

test('a guest looks around, and a newcomer follows, joins, writes, blocks and unblocks', async ({
  server,
  openApp,
}) => {
  await loadSocial(createStage(server));
  const guest = await openApp({ link: 'pargar://social' });
  await expect(posts(guest).first()).toContainText('اسکلت به طبقهٔ چهارم رسید.');
  await inspect(guest, 'social-guest');
  await choose(guest, 'گزینه‌های پست سرپرست کارگاه نمونه', 'اشتراک‌گذاری');
  await expect.poll(() => guest.evaluate(() => JSON.stringify(window.phone.shared))).toContain('/s/posts/');
  await tap(guest, 'پست تازه');
  await expect(field(guest, 'شمارهٔ همراه')).toBeVisible();
  await guest.close();

  const [sara] = await people(server);
  const page = await openApp({ as: sara, link: 'pargar://social' });
  await expect(text(page, 'چند نفر را دنبال کنید')).toBeVisible();
  await inspect(page, 'social-newcomer');
  await tap(page, 'دنبال کردن معمار نمونه');
  await expect(page.getByRole('radio', { name: 'دنبال‌شده‌ها' })).toBeChecked();
  await expect(button(page, 'دنبال کردن سرپرست کارگاه نمونه')).toBeVisible();
  await choose(page, 'گزینه‌های پست معمار نمونه', 'گزارش پست');
  await page.getByRole('radio', { name: 'توهین یا آزار' }).click();
  await tap(page, 'ارسال گزارش');
  await expect(text(page, 'گزارش به ناظر رسید')).toBeVisible();

  await tap(page, 'معمار نمونه');
  await expect(button(page, /۲.*دنبال‌کننده$/)).toBeVisible();
  await inspect(page, 'social-profile');
  await tap(page, 'ارسال پیام');
  await expect(field(page, 'پیام')).toBeVisible();
  await choose(page, 'گزینه‌های معمار نمونه', 'مسدود کردن', 'مسدود شود؟');
  await expect(text(page, 'نمی‌توانید به این شخص پیام بدهید')).toBeVisible();
  await expect(button(page, 'رفع مسدودی معمار نمونه')).toBeVisible();
  await inspect(page, 'chat-blocked');
  await tap(page, 'پروفایل معمار نمونه');
  await expect(text(page, 'شما این شخص را مسدود کرده‌اید')).toBeVisible();
  await inspect(page, 'social-profile-blocked');

  await openLink(page, 'pargar://social/groups');
  await tap(page, 'حساب من');
  await tap(page, /مسدودشده‌ها/);
  await expect(button(page, 'رفع مسدودی معمار نمونه')).toBeVisible();
  await inspect(page, 'social-blocked');
  await tap(page, 'رفع مسدودی معمار نمونه');
  await expect(text(page, 'کسی را مسدود نکرده‌اید')).toBeVisible();

  await openLink(page, 'pargar://social/groups');
  await expect(button(page, /آزمون نظام مهندسی/)).toBeVisible();
  await inspect(page, 'groups');
  await tap(page, /آزمون نظام مهندسی/);
  await expect(button(page, 'پیوستن به گروه')).toBeVisible();
  await inspect(page, 'group-outside');
  await tap(page, 'پیوستن به گروه');
  await expect(text(page, 'این هفته مبحث دهم')).toBeVisible();
  await tap(page, 'دربارهٔ گروه');
  await choose(page, 'گزینه‌های آزمون نظام مهندسی', 'ترک گروه', 'از این گروه می‌روید؟');
  await expect(text(page, 'از گروه بیرون آمدید')).toBeVisible();
  expect((await sara.call(groupRoutes.mine)).items).toEqual([]);
});
