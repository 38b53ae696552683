import { addDays, formatDate, tehranDay } from '@pargar/persian';
import { makePdf } from '../../dev/files/pdf';
import { loadServices } from '../../dev/sample/services';
import { createStage } from '../../dev/sample/stage';
import { button, expect, field, inspect, tap, test, text } from './support';
import { pdfFile, pickFiles } from './support/forms';

test('a translation is ordered, assigned, quoted, accepted, delivered and closed', async ({
  openApp,
  server,
}) => {
  await loadServices(createStage(server));
  const translator = await server.signIn('member', { displayName: 'نگار نمونه‌زاده' });
  const today = tehranDay(Date.now());

  const customer = await openApp({
    as: await server.signIn('member', { displayName: 'سارا نمونه‌پور' }),
    link: 'pargar://services',
  });
  await expect(text(customer, 'هنوز سفارشی نداده‌اید')).toBeVisible();
  await tap(customer, /^سفارش ترجمه/);
  await field(customer, 'مهلت تحویل').fill(formatDate(addDays(today, -2), 'numeric'));
  await tap(customer, 'ثبت سفارش');
  await expect(text(customer, 'دست‌کم یک مورد انتخاب کنید.')).toBeVisible();
  await expect(text(customer, 'یا روزی پس از آن را انتخاب کنید.')).toBeVisible();
  await pickFiles(customer, /^فایل‌ها: /, pdfFile('مقاله.pdf', makePdf({ pages: 4 })));
  await expect(text(customer, '۴ صفحه')).toBeVisible();
  await tap(customer, 'تقویم مهلت تحویل');
  await tap(customer, 'ماه بعد');
  await customer.getByRole('radio', { name: ' ۱۵ ' }).click();
  await inspect(customer, 'service-form');
  await tap(customer, 'ثبت سفارش');
  await expect(text(customer, 'ثبت‌شده')).toBeVisible();

  const team = await openApp({ as: translator, link: 'pargar://team' });
  await expect(text(team, 'این بخش ویژهٔ تیم‌های متخصص است')).toBeVisible();

  const desk = await openApp({ as: await server.signIn('moderator'), link: 'pargar://moderation' });
  await tap(desk, /^تیم‌های متخصص/);
  await tap(desk, 'تیم تازه');
  await field(desk, 'نام تیم').fill('مترجمان عمران');
  await tap(desk, 'ثبت');
  await expect(text(desk, 'بدون عضو')).toBeVisible();
  await desk.getByRole('button', { name: 'افزودن عضو به مترجمان عمران' }).click();
  await field(desk, 'ایمیل یا شمارهٔ همراه').fill(translator.user.email!);
  await tap(desk, 'ثبت');
  await expect(text(desk, 'نگار نمونه‌زاده')).toBeVisible();
  await inspect(desk, 'teams');
  await tap(desk, 'بازگشت');
  await tap(desk, /^سفارش‌های خدمات/);
  await expect(text(desk, 'سارا نمونه‌پور')).toBeVisible();
  await inspect(desk, 'service-queue');
  await tap(desk, /^ترجمهٔ انگلیسی به فارسی/);
  await tap(desk, 'واگذاری به تیم');
  await expect(button(desk, /^مترجمان عمران/)).toBeVisible();
  await inspect(desk, 'service-assign');
  await tap(desk, /^مترجمان عمران/);
  await tap(desk, 'واگذار شود');

  await expect(text(team, 'سارا نمونه‌پور')).toBeVisible();
  await inspect(team, 'team-console');
  await tap(team, /^ترجمهٔ انگلیسی به فارسی/);
  await tap(team, /^دانلود مقاله/);
  await expect(button(team, /^باز کردن مقاله/)).toBeVisible();
  await tap(team, 'اعلام قیمت');
  await field(team, 'قیمت پیشنهادی').fill('۱۲۰۰۰۰۰');
  await field(team, /^توضیح برای/).fill('با تایپ رابطه‌ها، در پنج روز کاری.');
  await inspect(team, 'service-quote');
  await tap(team, 'ارسال قیمت');

  await expect(text(customer, 'قیمت اعلام شد')).toBeVisible();
  await inspect(customer, 'service-quoted');
  await tap(customer, 'پذیرش قیمت');
  await expect(text(customer, '۱٬۲۰۰٬۰۰۰ تومان را می‌پذیرید؟')).toBeVisible();
  await tap(team, 'تغییر قیمت');
  await field(team, 'قیمت پیشنهادی').fill('۱۵۰۰۰۰۰');
  await tap(team, 'ارسال قیمت');
  await expect(button(team, 'ارسال قیمت')).toBeHidden();
  await tap(customer, 'می‌پذیرم');
  await expect(text(customer, 'تیم قیمت را عوض کرده است')).toBeVisible();
  await expect(text(customer, '۱٬۵۰۰٬۰۰۰')).toBeVisible();
  await tap(customer, 'پذیرش قیمت');
  await tap(customer, 'می‌پذیرم');
  await expect(text(customer, /^پذیرفته‌شده$/)).toBeVisible();

  await tap(customer, 'گفت‌وگو با تیم');
  await field(customer, 'پیام').fill('چکیده را زودتر لازم دارم.');
  await tap(customer, 'ارسال');
  await tap(customer, 'بازگشت');
  await tap(team, 'گفت‌وگو با سفارش‌دهنده');
  await expect(text(team, 'چکیده را زودتر لازم دارم.')).toBeVisible();
  await tap(team, 'بازگشت');

  await tap(team, 'آغاز کار');
  await tap(team, 'تحویل کار');
  await pickFiles(team, /^فایل‌های تحویلی: /, pdfFile('ترجمه.pdf', makePdf({ pages: 4 })));
  await expect(text(team, '۴ صفحه')).toBeVisible();
  await inspect(team, 'service-delivery');
  await tap(team, 'ارسال فایل‌ها');
  await expect(button(team, 'تحویل نسخهٔ تازه')).toBeVisible();

  await tap(customer, /^دانلود ترجمه/);
  await expect(button(customer, /^باز کردن ترجمه/)).toBeVisible();
  await inspect(customer, 'service-delivered');
  await tap(customer, 'تأیید و بستن');
  await expect(text(customer, 'کار را تأیید می‌کنید؟')).toBeVisible();
  await tap(customer, 'تأیید و بستن');
  await expect(text(team, 'بسته‌شده')).toBeVisible();
  await tap(customer, 'بازگشت');
  await expect(button(customer, /^ترجمهٔ انگلیسی به فارسی.*بسته‌شده.*۱٬۵۰۰٬۰۰۰/)).toBeVisible();
  await inspect(customer, 'services');

  await tap(desk, 'بازگشت');
  await tap(desk, /^پروژهٔ/);
  await tap(desk, 'پایان دادن به سفارش');
  await desk.getByRole('checkbox', { name: 'تیمی برای این کار نداریم.' }).click();
  await inspect(desk, 'service-stop');
  await tap(desk, 'بستن سفارش');
  await expect(text(desk, 'بسته‌شده')).toBeVisible();
});
