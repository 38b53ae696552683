import { truncate, writeFile } from 'node:fs/promises';
import { limits, materialRoutes } from '@pargar/contract';
import { toPersianDigits } from '@pargar/persian';
import { makePdf } from '../../dev/files/pdf';
import { approve, submitMaterial } from '../server/support/content';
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
import { chooseCategory, pdfFile, pickFiles } from './support/forms';

const CHOOSE_FILE = 'فایل: انتخاب فایل';
const SEND = 'ارسال برای بررسی';

test('a new member submits a large PDF over a slow link, a moderator approves it, and a guest reads it', async ({
  openApp,
  server,
  standIns,
}) => {
  const title = 'جزوهٔ بتن آرمه ۱';
  const moderator = await server.signIn('moderator');
  await approve(
    moderator,
    await submitMaterial(moderator, { title: 'پلان پی', categoryId: 'material-civil-2' }),
  );

  const member = await openApp();
  await openTab(member, 'کتابخانه');
  await tap(member, /^ارسال منبع/);
  await field(member, 'شمارهٔ همراه').fill('۰۹۱۲۰۰۰۰۰۰۲');
  await tap(member, 'دریافت کد ورود');
  await field(member, 'کد ورود').pressSequentially(
    toPersianDigits(await caughtCode(standIns, '09120000002')),
  );
  await field(member, 'نام و نام خانوادگی').fill('سارا نمونه‌پور');
  await tap(member, 'ادامه');
  await expect(button(member, CHOOSE_FILE)).toBeVisible();
  await inspect(member, 'material-form');
  await tap(member, SEND);
  await expect(text(member, 'فایل را انتخاب کنید.')).toBeVisible();

  // At this rate the upload outlasts the 20 s that any other request may take.
  const book = makePdf({ pages: 40, bytes: 20 * 2 ** 20 });
  const link = await member.context().newCDPSession(member);
  await link.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: book.length / 24,
  });
  const began = Date.now();
  await pickFiles(member, CHOOSE_FILE, pdfFile('جزوهٔ بتن ۱۴۰۵.pdf', book));
  await field(member, 'عنوان').fill(title);
  await member.getByRole('radio', { name: 'جزوه' }).click();
  await chooseCategory(member, 'بتن');
  await field(member, 'توضیح').fill('طراحی تیر و ستون بتنی، با مثال‌های حل‌شده.');
  await field(member, 'عنوان').focus();
  await inspect(member, 'material-form-uploading');
  await expect(text(member, '۴۰ صفحه')).toBeVisible({ timeout: 300_000 });
  expect(Date.now() - began).toBeGreaterThan(20_000);
  await expect(text(member, /جزوهٔ بتن .*۱۴۰۵/)).toBeVisible();
  await tap(member, SEND);
  await tap(member, 'باشد');
  await expect(button(member, new RegExp(`^${title}.*در انتظار بررسی`))).toBeVisible();

  const guest = await openApp({ link: 'pargar://library/materials' });
  await expect(text(guest, 'پلان پی')).toBeVisible();
  await expect(text(guest, title)).toBeHidden();

  const desk = await openApp({ as: moderator, link: 'pargar://account' });
  await tap(desk, /^میز ناظر/);
  await expect(text(desk, '۱ مورد')).toBeVisible();
  await inspect(desk, 'moderation');
  await tap(desk, /^ارسال‌های کاربران/);
  await expect(text(desk, 'از سارا نمونه‌پور')).toBeVisible();
  await inspect(desk, 'review-queue');
  await tap(desk, new RegExp(`^${title}`));
  await expect(button(desk, 'خواندن آنلاین')).toBeVisible();
  await inspect(desk, 'review');
  await tap(desk, 'تأیید و انتشار');
  await expect(text(desk, 'صف خالی است')).toBeVisible();
  await expect(button(member, new RegExp(`^${title}.*منتشرشده`))).toBeVisible();

  await guest.reload();
  await openTab(guest, 'کتابخانه');
  for (const name of ['فنی و مهندسی', 'عمران', 'بتن']) await guest.getByRole('checkbox', { name }).click();
  await expect(guest.getByRole('button', { name: /بایت/ })).toContainText([title, 'پلان پی']);
  await tap(guest, new RegExp(`^${title}`));
  await tap(guest, 'خواندن آنلاین');
  await expect(guest.frameLocator('iframe').getByText('Page 1', { exact: true })).toBeAttached();
});

test('a failed upload loses nothing, and a rejected item is put right, withdrawn and deleted', async ({
  openApp,
  server,
}, testInfo) => {
  const [owner, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const page = await openApp({ as: owner, link: 'pargar://submissions' });
  await expect(text(page, 'هنوز چیزی نفرستاده‌اید')).toBeVisible();
  await tap(page, 'ارسال محتوا');
  await inspect(page, 'submit');
  await tap(page, /^منبع آموزشی/);
  await field(page, 'عنوان').fill('گزارش کارآموزی');
  await page.getByRole('radio', { name: 'پروژه' }).click();
  await chooseCategory(page, 'کارآموزی');
  await field(page, 'توضیح').fill('کارگاه');

  const huge = testInfo.outputPath('huge.pdf');
  await writeFile(huge, '');
  await truncate(huge, limits.fileBytes + 1);
  for (const [file, cause] of [
    [huge, 'حجم فایل بیش از'],
    [pdfFile('رمزدار.pdf', makePdf({ locked: true })), 'این فایل رمز دارد'],
  ] as const) {
    await pickFiles(page, CHOOSE_FILE, file);
    await expect(text(page, cause)).toBeVisible();
    await expect(button(page, 'تلاش دوباره')).toBeHidden();
    await tap(page, /^برداشتن/);
  }

  // Leaving asks first while a file is on its way, and the draft is there on return.
  await page.route('**/uploads', () => {});
  await pickFiles(page, CHOOSE_FILE, pdfFile('گزارش.pdf'));
  await expect(page.getByRole('progressbar', { name: /گزارش/ })).toBeVisible();
  await tap(page, 'بازگشت');
  await tap(page, 'لغو و خروج');
  await page.unroute('**/uploads');
  await tap(page, /^منبع آموزشی/);
  await expect(field(page, 'عنوان')).toHaveValue('گزارش کارآموزی');
  await expect(text(page, 'بارگذاری نیمه‌کاره ماند')).toBeVisible();
  await tap(page, /^برداشتن/);

  await setOnline(page, false);
  await pickFiles(page, CHOOSE_FILE, pdfFile('گزارش.pdf'));
  await expect(text(page, 'به سرور دسترسی نداریم')).toBeVisible();
  await expect(button(page, SEND)).toBeDisabled();
  await inspect(page, 'material-form-offline');
  await setOnline(page, true);
  await tap(page, 'تلاش دوباره');
  await expect(text(page, '۳ صفحه')).toBeVisible();
  await tap(page, SEND);
  await tap(page, 'باشد');

  const desk = await openApp({ as: moderator, link: 'pargar://moderation/submissions' });
  await tap(desk, /^گزارش کارآموزی/);
  await tap(desk, 'رد');
  await desk.getByRole('checkbox', { name: 'توضیح کافی نیست.' }).click();
  await inspect(desk, 'review-reject');
  await tap(desk, 'رد شود');
  await expect(text(page, 'دلیل رد: توضیح کافی نیست.')).toBeVisible();
  await inspect(page, 'my-submissions');

  await tap(page, /^گزینه‌های/);
  await tap(page, 'ویرایش و ارسال دوباره');
  await field(page, 'توضیح').fill('گزارش دو ماه کارآموزی در کارگاه اسکلت بتنی.');
  await tap(page, SEND);
  await tap(page, 'باشد');

  // An edit made while the moderator reads is not published unseen.
  await desk.reload();
  await openLink(desk, 'pargar://moderation/submissions');
  await tap(desk, /^گزارش کارآموزی/);
  await expect(text(desk, 'اسکلت بتنی')).toBeVisible();
  const { id } = await server.db.selectFrom('materials').select('id').executeTakeFirstOrThrow();
  await desk.route('**/approve', async (route) => {
    await owner.call(materialRoutes.update, { params: { id }, body: { author: 'گروه سازه' } });
    await route.continue();
  });
  await tap(desk, 'تأیید و انتشار');
  await tap(desk, 'بازگشت به صف');
  await approve(moderator, { id, version: 3 });

  await expect(button(page, /^گزارش کارآموزی.*منتشرشده/)).toBeVisible();
  await tap(page, /^گزینه‌های/);
  await tap(page, 'ویرایش');
  await expect(text(page, 'این مورد منتشر شده است')).toBeVisible();
  await tap(page, 'انصراف');
  await tap(page, /^گزینه‌های/);
  await tap(page, 'توقف انتشار');
  await tap(page, 'متوقف شود');
  await expect(button(page, /^گزارش کارآموزی.*برداشته‌شده/)).toBeVisible();
  await tap(page, /^گزینه‌های/);
  await tap(page, 'حذف');
  await tap(page, 'حذف');
  await expect(text(page, 'هنوز چیزی نفرستاده‌اید')).toBeVisible();

  await openLink(page, 'pargar://moderation');
  await expect(text(page, 'این بخش ویژهٔ ناظران است')).toBeVisible();
});
