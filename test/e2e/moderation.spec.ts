import { chatRoutes, reportRoutes, sharePath } from '@pargar/contract';
import type { Page } from '@playwright/test';
import { say } from '../../dev/sample/chat';
import { loadModeration } from '../../dev/sample/moderation';
import { createStage } from '../../dev/sample/stage';
import { setRole } from '../../server/src/modules/accounts/service';
import { approve, submitMaterial, uploadPdf } from '../server/support/content';
import { button, expect, field, inspect, openLink, openTab, signInByEmail, tap, test, text } from './support';

async function decide(page: Page, opener: string, preset: string, submit: string) {
  await tap(page, opener);
  await page.getByRole('checkbox', { name: preset, exact: true }).click();
  await tap(page, submit);
}

test('a guest shares a material and reports it, and a moderator takes it down', async ({
  openApp,
  server,
  standIns,
}) => {
  const [owner, reader] = [
    await server.signIn('member', { displayName: 'رضا نمونه' }),
    await server.signIn(),
  ];
  const moderator = await server.signIn('moderator', { displayName: 'ناظر پرگار' });
  const { id, title } = await approve(
    moderator,
    await submitMaterial(owner, { fileUrl: (await uploadPdf(owner)).url }),
  );

  const page = await openApp({ link: `pargar://materials/${id}` });
  await tap(page, 'اشتراک‌گذاری');
  const [shownTitle, address] = String(await page.evaluate('phone.shared[0]')).split('\n');
  expect([shownTitle, address]).toEqual([title, expect.stringContaining(sharePath('material', id))]);
  const browser = await page.context().newPage();
  await browser.goto(address!);
  await expect(browser.getByRole('heading', { name: title })).toBeVisible();
  await expect(browser.getByRole('link')).toHaveAttribute('href', `pargar://materials/${id}`);
  await expect(browser.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await inspect(browser, 'share-page');

  await page.bringToFront();
  await tap(page, 'گزارش منبع آموزشی');
  await tap(page, 'ارسال گزارش');
  await expect(text(page, 'یکی از دلیل‌ها را انتخاب کنید.')).toBeVisible();
  await page.getByRole('radio', { name: 'دلیل دیگر' }).click();
  await tap(page, 'ارسال گزارش');
  await expect(text(page, 'این بخش را پر کنید.')).toBeVisible();
  await page.getByRole('radio', { name: 'نقض حق مؤلف' }).click();
  await field(page, /توضیح/).fill('این جزوه را من نوشته‌ام.');
  await inspect(page, 'report-sheet');
  await tap(page, 'ارسال گزارش');
  await signInByEmail(page, standIns, reader.user.email!);
  await expect.poll(async () => (await moderator.call(reportRoutes.queue)).items).toHaveLength(1);
  await expect(text(page, title)).toBeVisible();

  const desk = await openApp({ as: moderator, link: 'pargar://moderation/reports' });
  await tap(desk, new RegExp(title));
  await expect(text(desk, 'این جزوه را من نوشته‌ام.')).toBeVisible();
  await inspect(desk, 'report-case');
  await decide(desk, 'برداشتن', 'نقض حق مؤلف', 'برداشتن و بستن گزارش');
  await expect(text(desk, 'گزارشی در صف نیست')).toBeVisible();
  await openTab(desk, 'رسیدگی‌شده');
  await tap(desk, new RegExp(title));
  await expect(text(desk, 'ناظر پرگار')).toBeVisible();
  await inspect(desk, 'report-decided');

  await openLink(page, 'pargar://inbox');
  await expect(text(page, 'ممنون که خبر دادید')).toBeVisible();
  await browser.reload();
  await expect(browser.getByRole('heading')).toContainText('در دسترس نیست');
});

test('a fraudulent message goes first in the queue, and its sender is suspended and reinstated', async ({
  openApp,
  server,
}) => {
  const swindler = await server.signIn('member', { displayName: 'شرکت موهوم' });
  const [student, moderator, colleague] = [
    await server.signIn(),
    await server.signIn('moderator'),
    await server.signIn('moderator'),
  ];
  const material = await approve(moderator, await submitMaterial(await server.signIn()));
  const earlier = await student.call(reportRoutes.create, {
    body: { targetType: 'material', targetId: material.id, concern: 'spam' },
  });
  const chat = await swindler.call(chatRoutes.open, { body: { userId: student.id } });
  await say(server, swindler, chat.id, 'اول هزینهٔ ثبت‌نام را واریز کنید');

  const page = await openApp({ as: student, link: `pargar://chats/${chat.id}` });
  await text(page, 'واریز کنید').click();
  await tap(page, 'گزارش پیام');
  await page.getByRole('radio', { name: 'کلاهبرداری' }).click();
  await tap(page, 'ارسال گزارش');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const theirs = await openApp({ as: swindler, link: 'pargar://account' });
  const desk = await openApp({ as: moderator, link: 'pargar://moderation' });
  await expect(text(desk, '۱ مورد مشکوک به کلاهبرداری')).toBeVisible();
  await inspect(desk, 'console-counts');
  await tap(desk, /^گزارش‌ها.*۲/);
  await expect(desk.getByRole('button', { name: /۱ گزارش/ })).toContainText([
    'پیام شرکت موهوم',
    material.title,
  ]);
  await inspect(desk, 'report-queue');

  await tap(desk, /پیام شرکت موهوم/);
  await decide(desk, 'تعلیق حساب', 'کلاهبرداری', 'تعلیق');
  await expect(text(theirs, 'حساب شما تعلیق شده است')).toBeVisible();
  await inspect(theirs, 'account-suspended');
  await decide(desk, 'برداشتن', 'درخواست پول یا کلاهبرداری', 'برداشتن و بستن گزارش');
  await expect(text(page, 'واریز کنید')).toBeHidden();

  await tap(desk, new RegExp(material.title));
  await expect(button(desk, 'رد گزارش')).toBeVisible();
  await colleague.call(reportRoutes.dismiss, {
    params: { id: earlier.caseId },
    body: { reason: 'همکار زودتر دید' },
  });
  await decide(desk, 'رد گزارش', 'تخلفی دیده نشد', 'رد و بستن گزارش');
  await expect(text(desk, 'همکار زودتر دید')).toBeVisible();

  await openLink(desk, 'pargar://moderation/suspensions');
  await expect(text(desk, 'شرکت موهوم')).toBeVisible();
  await inspect(desk, 'suspensions');
  await decide(desk, 'رفع تعلیق', 'مدت تعلیق تمام شد', 'بازگرداندن حساب');
  await expect(text(desk, 'حسابی تعلیق نشده است')).toBeVisible();
  await expect(text(theirs, 'حساب شما تعلیق شده است')).toBeHidden();
});

test('a suggestion survives a restart and is answered, and a former moderator gets a plain refusal', async ({
  openApp,
  server,
}) => {
  await loadModeration(createStage(server));
  const [member, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const page = await openApp({ as: member, link: 'pargar://suggestions' });
  await tap(page, 'ارسال پیشنهاد');
  await expect(text(page, 'این بخش را پر کنید.')).toBeVisible();
  await field(page, 'پیشنهاد شما').fill('تبدیل واحد گشتاور را اضافه کنید.');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('storage:drafts'))).toContain('گشتاور');
  await page.reload();
  await tap(page, 'ارسال پیشنهاد');
  await tap(page, 'باشد');
  await expect(text(page, 'در انتظار بررسی')).toBeVisible();
  await expect(field(page, 'پیشنهاد شما')).toHaveValue('');

  const desk = await openApp({ as: moderator, link: 'pargar://moderation' });
  await tap(desk, /^پیشنهادها.*۲/);
  await expect(text(desk, 'گشتاور')).toBeVisible();
  await inspect(desk, 'suggestion-queue');
  await tap(desk, 'پاسخ');
  await field(desk, 'متن پاسخ').fill('سپاس؛ بررسی می‌کنیم.');
  await tap(desk, 'ارسال پاسخ');
  await expect(text(desk, 'گشتاور')).toBeHidden();
  await expect(text(page, 'سپاس؛ بررسی می‌کنیم.')).toBeVisible();
  await inspect(page, 'suggestions');
  await expect(desk.getByRole('button', { name: 'خواندم' })).toHaveCount(1);
  await tap(desk, 'خواندم');
  await expect(text(desk, 'پیشنهاد خوانده‌نشده‌ای نیست')).toBeVisible();

  await setRole(server.ctx, moderator.id, 'member');
  await openTab(desk, 'رسیدگی‌شده');
  await expect(text(desk, 'دسترسی ندارید')).toBeVisible();
  await inspect(desk, 'refusal');
});
