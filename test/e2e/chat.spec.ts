import { randomUUID } from 'node:crypto';
import { chatRoutes, submissionRoutes } from '@pargar/contract';
import { toPersianDigits } from '@pargar/persian';
import type { Page } from '@playwright/test';
import { createConversation, openPairConversation, sendMessage } from '../../server/src/modules/chat/service';
import { approve, plainPicture, submitMaterial } from '../server/support/content';
import type { Person, TestServer } from '../server/support/testServer';
import { button, expect, field, inspect, openTab, setOnline, tap, test, text } from './support';
import { pickFiles } from './support/forms';

const say = ({ ctx }: TestServer, sender: Person, conversationId: string, words: string) =>
  sendMessage(ctx, sender.id, { conversationId, text: words, clientId: randomUUID() });

async function write(page: Page, words: string) {
  await field(page, 'پیام').fill(words);
  await tap(page, 'ارسال');
}

const people = (server: TestServer) =>
  Promise.all([
    server.signIn('member', { displayName: 'سارا نیک‌نام' }),
    server.signIn('member', { displayName: 'رضا کاویانی' }),
  ]);

const connected = ({ ctx }: TestServer, { id }: Person) =>
  expect.poll(async () => (await ctx.sockets.to(id).local.fetchSockets()).length).toBe(1);

const tray = (page: Page) => page.evaluate(() => window.phone.notifications);

test('a message written offline is queued, outlives a restart and is sent on reconnect', async ({
  server,
  openApp,
}) => {
  const [sara, reza] = await people(server);
  const ad = { kind: 'job', subjectId: randomUUID(), title: 'کارآموز دفتر فنی' } as const;
  const { id } = await openPairConversation(server.ctx, sara.id, reza.id, ad);
  await say(server, reza, id, 'سلام. رزومهٔ شما را دیدم. با AutoCAD و ETABS کار کرده‌اید؟');

  const seeker = await openApp({ as: sara, link: 'pargar://social/chats' });
  const employer = await openApp({ as: reza, link: 'pargar://chats' });
  await expect(seeker.getByRole('img', { name: '۱ پیام نخوانده' })).toBeVisible();
  await expect(text(employer, 'شما: سلام.')).toBeVisible();

  await setOnline(seeker, false);
  await tap(seeker, /رضا کاویانی/);
  await expect(text(seeker, 'برای استخدام به کسی پول')).toBeVisible();
  await write(seeker, 'بله، دو پروژهٔ درسی با آن‌ها انجام داده‌ام.');
  await expect(text(seeker, 'در صف ارسال')).toBeVisible();
  await field(seeker, 'پیام').fill('نمونهٔ کارم');
  await inspect(seeker, 'chat-queued');

  await seeker.reload();
  await expect(button(seeker, /رضا کاویانی.*در صف ارسال/)).toBeVisible();
  await tap(seeker, 'حساب من');
  await tap(seeker, 'خروج از حساب');
  await expect(text(seeker, '۱ پیام هنوز فرستاده نشده')).toBeVisible();
  await tap(seeker, 'انصراف');
  await tap(seeker, 'بازگشت');
  await openTab(seeker, 'شبکه');
  await openTab(seeker, 'گفت‌وگوها');
  await tap(seeker, /رضا کاویانی.*در صف ارسال/);
  await expect(button(seeker, /دو پروژهٔ درسی.*در صف ارسال/)).toBeVisible();
  await expect(field(seeker, 'پیام')).toHaveValue('نمونهٔ کارم');

  await connected(server, reza);
  await setOnline(seeker, true);
  await expect(button(seeker, /دو پروژهٔ درسی.*فرستاده شد/)).toBeVisible();
  expect((await reza.call(chatRoutes.messages, { params: { id } })).items).toHaveLength(2);

  // The other side is told, opens the thread from the notification and answers.
  await expect(employer.getByRole('img', { name: '۱ پیام نخوانده' })).toBeVisible();
  expect(await tray(employer)).toMatchObject([
    { title: ad.title, body: expect.stringContaining('دو پروژهٔ درسی') },
  ]);
  await employer.evaluate((id) => window.phone.tapNotification(id), id);
  await write(employer, 'عالی است');
  await expect(text(seeker, 'عالی است')).toBeVisible();

  const buffer = await plainPicture(3200, 2000).jpeg().toBuffer();
  await pickFiles(seeker, 'افزودن عکس', { name: 'پلان.jpg', mimeType: 'image/jpeg', buffer });
  await expect(text(seeker, 'بارگذاری شد')).toBeVisible();
  await inspect(seeker, 'chat-attaching');
  await tap(seeker, 'ارسال');
  await expect(button(employer, /عکس.*نمونهٔ کارم/)).toBeVisible();
  await inspect(employer, 'chat');
  expect(await tray(employer)).toEqual([]);
  await expect
    .poll(() => reza.call(chatRoutes.get, { params: { id } }))
    .toMatchObject({ unread: 0, lastMessage: { width: 1600 } });
  await tap(employer, /عکس.*نمونهٔ کارم/);
  await expect(employer.getByRole('heading', { name: 'عکس' })).toBeVisible();
  await inspect(employer, 'photo');

  // A refused message is kept, says why, and can be sent again.
  await server.db
    .insertInto('blocks')
    .values({ blockerId: reza.id, blockedId: sara.id, createdAt: server.clock.iso() })
    .execute();
  await write(seeker, 'کی خدمت برسم؟');
  await tap(seeker, /کی خدمت برسم.*فرستاده نشد/);
  await expect(text(seeker, 'نمی‌توانید به این شخص پیام بدهید.')).toBeVisible();
  await inspect(seeker, 'chat-failed');
  await server.db.deleteFrom('blocks').execute();
  await tap(seeker, 'ارسال دوباره');
  await expect(button(seeker, /کی خدمت برسم.*فرستاده شد/)).toBeVisible();
});

test('a long thread pages back, and holds its place when a message comes', async ({ server, openApp }) => {
  const [sara, reza] = await people(server);
  const group = { kind: 'group', subjectId: randomUUID(), title: 'ورودی‌های عمران' } as const;
  const id = await createConversation(server.ctx, group, [sara.id, reza.id]);
  for (let n = 1; n <= 50; n++)
    await say(server, n % 4 || n > 46 ? reza : sara, id, `پاسخ تمرین ${toPersianDigits(n)} را گذاشتم.`);
  await say(
    server,
    reza,
    (await openPairConversation(server.ctx, sara.id, reza.id)).id,
    'جزوه را فردا می‌آورم.',
  );

  await sara.call(chatRoutes.markRead, { params: { id }, body: { seq: 44 } });
  const page = await openApp({
    as: sara,
    link: 'pargar://chats',
    phone: { permissions: { photos: 'denied' } },
  });
  await expect(page.getByRole('img', { name: '۶ پیام نخوانده' })).toBeVisible();
  await inspect(page, 'chats');
  await tap(page, /ورودی‌های عمران/);
  await expect(text(page, 'تمرین ۵۰ را')).toBeInViewport();
  await expect(text(page, 'پیام‌های تازه')).toBeVisible();
  await expect(button(page, 'افزودن عکس')).toBeDisabled();
  await inspect(page, 'chat-group');

  await say(server, reza, id, 'کسی سؤالی ندارد؟');
  await expect(text(page, 'کسی سؤالی ندارد؟')).toBeInViewport({ ratio: 1 });

  await text(page, 'تمرین ۴۸ را').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(text(page, 'تمرین ۱ را')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 45_000 });
  for (const words of ['پس تا شنبه.', 'جزوه یادتان نرود.', 'خداحافظ.']) await say(server, reza, id, words);
  await expect.poll(() => sara.call(chatRoutes.get, { params: { id } })).toMatchObject({ unread: 0 });
  await expect(text(page, 'تمرین ۱ را')).toBeInViewport();
  await tap(page, 'رفتن به آخرین پیام');
  await expect(text(page, 'خداحافظ.')).toBeInViewport();
});

test('a review reaches the bell, the tray and the inbox, and each opens it', async ({ server, openApp }) => {
  const [member, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const good = await submitMaterial(member);
  const poor = await submitMaterial(member, { title: 'خلاصهٔ مکانیک خاک' });
  const page = await openApp({ as: member, link: 'pargar://inbox' });
  await expect(text(page, 'اعلانی ندارید')).toBeVisible();
  await inspect(page, 'inbox-empty');
  await tap(page, 'بازگشت');
  await connected(server, member);

  const reason = 'صفحه‌های آخر خوانا نیست.';
  await moderator.call(submissionRoutes.reject, { params: poor, body: { version: poor.version, reason } });
  await approve(moderator, good);
  await expect.poll(() => tray(page)).toHaveLength(2);
  const published = (await tray(page)).find(({ title }) => title === 'ارسال شما منتشر شد')!;
  await page.evaluate((id) => window.phone.tapNotification(id), published.id);
  await expect(text(page, good.description)).toBeVisible();
  await tap(page, 'بازگشت');

  await tap(page, /^اعلان‌ها.+/);
  await expect(text(page, reason)).toBeVisible();
  await expect(page.getByRole('img', { name: 'نخوانده' })).toHaveCount(1);
  await inspect(page, 'inbox');
  await tap(page, 'همه را خواندم');
  await expect(page.getByRole('img', { name: 'نخوانده' })).toHaveCount(0);
  await tap(page, 'بازگشت');
  await expect(button(page, 'اعلان‌ها')).toBeVisible();
});
