import { orderRoutes, productRoutes, submissionRoutes } from '@pargar/contract';
import type { Page } from '@playwright/test';
import { makePdf } from '../../dev/files/pdf';
import { testLogins } from '../../dev/logins';
import { createStage } from '../../dev/sample/stage';
import { loadStore } from '../../dev/sample/store';
import { visitBank } from '../../dev/standIns/bank';
import { DAY, MINUTE } from '../../server/src/clock';
import { plainPicture } from '../server/support/content';
import { paymentPath, placeOrder, publishProduct, stockOf } from '../server/support/store';
import { button, expect, field, inspect, openLink, setOnline, tap, test, text } from './support';
import { chooseCategory, pdfFile, pickFiles } from './support/forms';

const PAY = /^پرداخت .* تومان/;
const CART = /^دیدن سبد/;

async function goToBank(page: Page) {
  const [bank] = await Promise.all([page.context().waitForEvent('page'), tap(page, PAY)]);
  await expect(bank.getByRole('heading', { name: 'بانک آزمایشی' })).toBeVisible();
  return bank;
}

test('an abandoned checkout is cancelled after 30 minutes and its unit is back, whatever went wrong on the way', async ({
  openApp,
  server,
  standIns,
}) => {
  const [buyer, seller, moderator] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn('moderator'),
  ];
  const product = await publishProduct(seller, moderator, { stock: 1 });
  const withdrawn = await publishProduct(seller, moderator, { title: 'متر لیزری' });

  const page = await openApp({ as: buyer, link: 'pargar://store' });
  await tap(page, 'افزودن کولیس دیجیتال به سبد');
  await expect(button(page, 'یکی بیشتر از کولیس دیجیتال')).toBeDisabled();
  await tap(page, 'افزودن متر لیزری به سبد');
  await tap(page, 'یکی بیشتر از متر لیزری');
  await expect(button(page, /^دیدن سبد: ۳ کالا/)).toBeVisible();
  await seller.call(submissionRoutes.withdraw, { params: withdrawn });

  await page.reload();
  await tap(page, /^دیدن سبد: ۳ کالا/);
  await expect(text(page, 'دیگر فروخته نمی‌شود.')).toBeVisible();
  await inspect(page, 'cart-changed');
  await tap(page, 'به‌روزرسانی سبد');
  await tap(page, 'ادامهٔ خرید');

  await field(page, 'شمارهٔ همراه گیرنده').fill('۰۹۱۲ ۰۰۰ ۰۰۰۱');
  await tap(page, /^استان: /);
  await page.getByRole('radio', { name: 'اصفهان' }).click();
  await field(page, 'شهر').fill('کاشان');
  await field(page, 'نشانی').fill('خیابان نمونه، پلاک ۱۲');
  await field(page, 'کد پستی').fill('۸۷۱۳۴');
  await tap(page, PAY);
  await expect(text(page, 'کد پستی ده‌رقمی را کامل بنویسید.')).toBeVisible();
  await field(page, 'کد پستی').fill('۸۷۱۳۴-۵۶۷۸۹');

  await setOnline(page, false);
  await expect(button(page, PAY)).toBeDisabled();
  await inspect(page, 'checkout-offline');
  await setOnline(page, true);

  await seller.call(productRoutes.update, { params: product, body: { price: 9_000_000 } });
  await moderator.call(submissionRoutes.approve, { params: product, body: { version: 2 } });
  await tap(page, PAY);
  await expect(text(page, 'قیمت تازه ۹۰۰٬۰۰۰ تومان است.')).toBeVisible();
  await tap(page, 'به‌روزرسانی سبد');

  // The order is placed, but its reply is lost.
  await page.route(
    '**/api/orders',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504 });
    },
    { times: 1 },
  );
  await tap(page, 'پرداخت ۹۰۰٬۰۰۰ تومان');
  await expect(text(page, 'سرور فعلاً در دسترس نیست')).toBeVisible();
  await (await goToBank(page)).close();
  expect((await buyer.call(orderRoutes.list)).items).toMatchObject([
    { status: 'pending_payment', shippingAddress: { postalCode: '8713456789' } },
  ]);
  expect([...standIns.bank.payments.values()]).toMatchObject([
    { amount: 9_000_000, referer: `${server.url}/` },
  ]);
  expect(await stockOf(buyer, product)).toBe(0);
  await expect(text(page, 'مهلت پرداخت تا ساعت')).toBeVisible();
  await inspect(page, 'payment-waiting');

  await page.reload();
  await expect(text(page, 'سفارش ۱۰۰۱: در انتظار پرداخت')).toBeVisible();
  await expect(button(page, 'ناموجود')).toBeVisible();
  await inspect(page, 'store-unpaid');
  await server.pass(30 * MINUTE);
  // The buyer comes back to the app.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, 'افزودن کولیس دیجیتال به سبد')).toBeVisible();
  expect(await stockOf(buyer, product)).toBe(1);
  await tap(page, /^سفارش ۱۰۰۱: لغوشده/);
  await expect(text(page, 'سفارش لغو شد')).toBeVisible();
  await inspect(page, 'order-cancelled');
  await tap(page, 'افزودن دوباره به سبد');
  await expect(button(page, /^دیدن سبد: ۱ کالا/)).toBeVisible();
  await expect(text(page, 'سفارش ۱۰۰۱')).toBeHidden();
});

test('a file is put on sale, bought at the second try and downloaded', async ({
  openApp,
  server,
  standIns,
}) => {
  const title = 'دفترچهٔ محاسبات سوله';
  const seller = await openApp({ as: await server.signIn(), link: 'pargar://store' });
  await expect(text(seller, 'هنوز کالایی در فروشگاه نیست')).toBeVisible();
  await tap(seller, 'فروش کالا');
  await expect(field(seller, 'موجودی')).toBeVisible();
  await seller.getByRole('radio', { name: 'دانلودی' }).click();
  await pickFiles(seller, /^فایل فروشی: /, pdfFile('سوله.pdf', makePdf({ pages: 3 })));
  await pickFiles(seller, /افزودن عکس/, {
    name: 'جلد.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainPicture().jpeg().toBuffer(),
  });
  await field(seller, 'عنوان').fill(title);
  await chooseCategory(seller, 'فایل محاسباتی');
  await field(seller, 'قیمت').fill('۲۵۰۰۰۰');
  await field(seller, 'توضیح').fill('بارگذاری و طراحی قاب یک سولهٔ بیست‌متری.');
  await expect(text(seller, '۳ صفحه')).toBeVisible();
  await expect(seller.getByRole('progressbar')).toHaveCount(0);
  await inspect(seller, 'product-form');
  await tap(seller, 'ارسال برای بررسی');
  await tap(seller, 'باشد');

  const desk = await openApp({ as: await server.signIn('moderator'), link: 'pargar://moderation' });
  await tap(desk, /^ارسال‌های کاربران/);
  await tap(desk, new RegExp(`^${title}`));
  await expect(button(desk, /^دانلود دفترچه/)).toBeVisible();
  await tap(desk, 'تأیید و انتشار');
  await expect(text(desk, 'صف خالی است')).toBeVisible();

  const page = await openApp({ as: await server.signIn(), link: 'pargar://store' });
  await tap(page, new RegExp(`^${title}`));
  await expect(text(page, 'دانلود پس از پرداخت')).toBeVisible();
  await expect(button(page, /^دانلود دفترچه/)).toBeHidden();
  await tap(page, `افزودن ${title} به سبد`);
  await tap(page, CART);
  await tap(page, 'ادامهٔ خرید');
  await expect(text(page, 'این سفارش نشانی نمی‌خواهد')).toBeVisible();

  const refusing = await goToBank(page);
  await tap(refusing, 'پرداخت ناموفق');
  await expect(text(refusing, 'پرداخت انجام نشد')).toBeVisible();
  await expect(text(page, 'پرداخت انجام نشد')).toBeVisible();
  await inspect(page, 'payment-declined');

  const bank = await goToBank(page);
  await tap(bank, 'پرداخت، با دو بار بازگشت');
  const link = await bank.getByRole('link', { name: 'بازگشت به پرگار' }).getAttribute('href');
  await expect(text(page, 'پرداخت انجام شد')).toBeVisible();
  expect([...standIns.bank.payments.values()].map(({ state }) => state)).toEqual(['declined', 'verified']);

  // As when the system ended the app while the browser was in front.
  await page.goto(new URL(`?link=${encodeURIComponent(link!)}`, page.url()).href);
  await expect(text(page, 'پرداخت انجام شد')).toBeVisible();
  await inspect(page, 'payment-paid');
  await tap(page, 'دیدن سفارش');
  await expect(text(page, 'روند سفارش')).toBeVisible();
  await tap(page, /^دانلود دفترچه/);
  await tap(page, `باز کردن ${title}`);
  await expect(page.frameLocator('iframe').getByText('Page 1', { exact: true })).toBeAttached();
});

test('paid goods that are not sent are refunded, when the seller cancels or the buyer has waited long enough', async ({
  openApp,
  server,
}) => {
  const [buyer, seller] = [await server.signIn(), await server.signIn()];
  const product = await publishProduct(seller, await server.signIn('moderator'));
  const [late, refused] = [await placeOrder(buyer, product), await placeOrder(buyer, product)];
  for (const order of [late, refused]) {
    const path = await paymentPath(buyer, order);
    await (await visitBank(new URL(path, server.url))).choose('pay');
    await buyer.fetch(`${path}/callback`);
  }

  const page = await openApp({ as: buyer, link: `pargar://orders/${late.id}` });
  await expect(text(page, 'ارسال نشود، می‌توانید آن را لغو کنید.')).toBeVisible();
  server.clock.advance(8 * DAY);
  await page.reload();
  await expect(button(page, 'لغو و بازگشت مبلغ')).toBeVisible();
  await inspect(page, 'order-late');
  await tap(page, 'لغو و بازگشت مبلغ');
  await tap(page, 'لغو مرسوله');
  await expect(text(page, 'کالا ارسال نشد')).toBeVisible();
  await server.runDueTasks();
  await expect(text(page, '۸۵۰٬۰۰۰ تومان به شما برگردانده شد.')).toBeVisible();
  await inspect(page, 'order-refunded');

  const shop = await openApp({ as: seller, link: 'pargar://sales' });
  await expect(text(shop, 'لغوشده')).toBeVisible();
  await tap(shop, /^لغو$/);
  await tap(shop, 'لغو فروش');
  await expect(button(shop, 'ثبت ارسال')).toBeHidden();
  await expect
    .poll(async () => (await buyer.call(orderRoutes.get, { params: refused })).refunds)
    .toMatchObject([{ amount: product.price, reason: 'seller_cancelled' }]);
});

test('in the sample store a guest browses, the seller ships and restocks, the buyer confirms and a moderator refunds', async ({
  openApp,
  server,
}) => {
  await loadStore(createStage(server));
  await server.runDueTasks();
  const open = async (name: keyof typeof testLogins, link: string) => {
    const { role, ...person } = testLogins[name];
    return openApp({ as: await server.signIn(role, person), link });
  };

  const guest = await openApp({ link: 'pargar://store' });
  await tap(guest, /^افزودن کولیس/);
  await tap(guest, /^افزودن خلاصهٔ/);
  await inspect(guest, 'store');
  await tap(guest, 'نماد اعتماد');
  await expect(guest.frameLocator('iframe').getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await inspect(guest, 'trust-seal');
  await tap(guest, 'بازگشت');
  await guest.getByRole('searchbox', { name: 'جست‌وجوی کالا' }).fill('مولتي متر');
  await expect(button(guest, /^کولیس/)).toBeHidden();
  await tap(guest, /^مولتی‌متر/);
  await expect(text(guest, '۶ عدد موجود')).toBeVisible();
  await inspect(guest, 'product');
  await tap(guest, CART);
  await expect(button(guest, 'ادامهٔ خرید')).toBeVisible();
  await inspect(guest, 'cart');
  await tap(guest, 'ادامهٔ خرید');
  await expect(button(guest, 'دریافت کد ورود')).toBeVisible();

  const buyer = await open('member', 'pargar://account');
  await tap(buyer, /^خریدهای من/);
  await expect(text(buyer, 'لغوشده')).toBeVisible();
  await inspect(buyer, 'orders');
  await tap(buyer, /^سفارش ۱۰۰۳/);
  await expect(text(buyer, 'در حال آماده‌سازی')).toBeVisible();

  const seller = await open('seller', 'pargar://account');
  await tap(seller, /^فروش‌های من/);
  await expect(text(seller, 'خوابگاه دانشجویی')).toBeVisible();
  await inspect(seller, 'sales');
  await tap(seller, 'ثبت ارسال');
  await field(seller, /^کد رهگیری/).fill('۵۵۴۴۳۳');
  await tap(seller, 'ارسال کردم');
  await expect(button(seller, 'ثبت ارسال')).toBeHidden();

  await expect(text(buyer, '۵۵۴۴۳۳')).toBeVisible();
  await inspect(buyer, 'order');
  await tap(buyer, 'تحویل گرفتم');
  await expect(text(buyer, 'همهٔ کالاها رسید؟')).toBeVisible();
  await tap(buyer, 'تحویل گرفتم');
  await expect(text(seller, 'تحویل‌شده')).toBeVisible();

  const [helmet] = (await server.guest.call(productRoutes.list, { query: { q: 'کلاه' } })).items;
  await openLink(seller, `pargar://products/${helmet!.id}`);
  await tap(seller, 'تغییر موجودی');
  await field(seller, 'موجودی').fill('۲٫۵');
  await tap(seller, 'ثبت موجودی');
  await expect(text(seller, 'عدد را بدون اعشار بنویسید.')).toBeVisible();
  await inspect(seller, 'product-stock');
  await field(seller, 'موجودی').fill('۴');
  await tap(seller, 'ثبت موجودی');
  await expect(text(seller, '۴ عدد موجود')).toBeVisible();
  await tap(seller, 'ویرایش کالا');
  await field(seller, 'عنوان').fill('کلاه ایمنی زرد');
  await tap(seller, 'ارسال برای بررسی');
  await tap(seller, 'باشد');
  await tap(seller, /^کلاه ایمنی زرد.*در انتظار بررسی/);
  await expect(text(seller, '۴ عدد موجود')).toBeVisible();

  const desk = await open('moderator', 'pargar://moderation');
  await tap(desk, /^بازپرداخت‌ها/);
  await expect(text(desk, 'فروشنده نتوانست کالا را بفرستد')).toBeVisible();
  await inspect(desk, 'refunds');
  await tap(desk, 'برگرداندم');
  await field(desk, 'شمارهٔ پیگیری یا توضیح').fill('حوالهٔ ۸۸۱۲');
  await tap(desk, 'ثبت');
  await expect(text(desk, 'بازپرداختی در صف نیست')).toBeVisible();

  await openLink(buyer, 'pargar://inbox');
  await expect(text(buyer, 'به شما برگردانده شد')).toBeVisible();
  await inspect(buyer, 'inbox-orders');
  await tap(buyer, /به شما برگردانده شد/);
  await expect(text(buyer, 'حوالهٔ ۸۸۱۲')).toBeVisible();
});
