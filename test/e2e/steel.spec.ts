import { button, expect, field, inspect, tap, test, text } from './support';

test('a guest with no network finds, reads and compares steel sections', async ({ openApp }) => {
  const page = await openApp({ link: 'pargar://steel', offline: true });
  const search = (words: string) => page.getByRole('searchbox').last().fill(words);
  const drawing = (name: string) => page.getByRole('img', { name: `شکل اندازه‌گذاری‌شدهٔ ${name}` });
  await expect(button(page, /IPE 80/)).toBeVisible();
  await inspect(page, 'steel-tables');

  await page.getByRole('tab', { name: 'UNP' }).click();
  await tap(page, /UNP 100/);
  await expect(text(page, 'شیب بال ۸٪')).toBeVisible();
  await expect(text(page, 'فاصلهٔ مرکز سطح از پشت جان')).toBeVisible();
  await inspect(page, 'steel-channel');
  await tap(page, 'همهٔ نمره‌ها');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /UNP 350/ })
    .click();
  await expect(text(page, /در کاتالوگ‌ها ۹۱۸/)).toBeVisible();
  await tap(page, 'بازگشت');

  await search('نبشی ۱۰');
  await expect(text(page, 'مقطعی با این نام در جدول نیست')).toBeVisible();
  await inspect(page, 'steel-no-match');
  await search('هاش ٢٠');
  await expect(text(page, '۳ مقطع')).toBeVisible();
  await tap(page, /IPB 200/);
  await expect(drawing('هاش سنگین ۲۰')).toContainText('b = ۲۰۰');
  await inspect(page, 'steel-wide-flange');
  await tap(page, 'بازگشت');

  await search('تيراهن ۱۸');
  await tap(page, /IPE 180/);
  await expect(text(page, '۲۲۵٫۶ کیلوگرم')).toBeVisible();
  await page.getByRole('radio', { name: 'IPE 200' }).click();
  await expect(drawing('تیرآهن ۲۰')).toContainText('tf = ۸٫۵');
  await expect(text(page, '۱٬۹۴۳')).toBeVisible();
  await inspect(page, 'steel-section');
  await tap(page, 'ارسال');
  await expect.poll(() => page.evaluate(() => String(window.phone.shared))).toContain('Wx = ۱۹۴٫۳ cm³');
  await inspect(page, 'steel-section-end');

  await tap(page, 'مقایسهٔ مقاطع');
  await expect(text(page, '+۴۳٪')).toBeVisible();
  await tap(page, 'افزودن مقطع');
  await expect(button(page, /IPBl 160/)).toBeVisible();
  await inspect(page, 'steel-picker');
  await search('IPN200');
  await tap(page, /INP 200/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, '۲٬۱۴۰')).toBeVisible();
  await inspect(page, 'steel-compare');
  await tap(page, 'تعویض IPE 220');
  await tap(page, 'حذف از مقایسه');
  await expect(button(page, 'تعویض IPE 220')).toBeHidden();
  await expect(button(page, 'تعویض INP 200')).toBeVisible();
  await tap(page, 'بازگشت');

  await tap(page, 'محاسبهٔ وزن');
  await field(page, /تعداد شاخه/).fill('۱۰');
  await tap(page, 'محاسبه');
  await expect(text(page, '۲٬۶۸۸')).toBeVisible();
  await tap(page, 'بازگشت');
  await page.getByRole('radio', { name: 'IPE 180' }).click();
  await tap(page, 'محاسبهٔ وزن');
  await field(page, /تعداد شاخه/).fill('۲۰');
  await tap(page, 'محاسبه');
  await expect(text(page, '۷٬۲۰۰')).toBeVisible();
  await tap(page, 'چسباندن جدول');
  await field(page, 'متن جدول').fill('تیرآهن ۱۸ ۲۰ شاخه\n۳۵ شاخه ناودانی ۱۰ ۶ متری');
  await inspect(page, 'steel-paste');
  await tap(page, 'جایگزین کردن ردیف‌ها');
  await tap(page, 'محاسبه');
  await expect(text(page, '۶٬۷۳۸')).toBeVisible();
  await tap(page, 'بازگشت');
  await tap(page, 'بازگشت');

  await search('');
  await tap(page, 'انتخاب مقطع');
  await field(page, /Wx/).fill('۲۸۰');
  await tap(page, 'محاسبه');
  await tap(page, 'شکل و مشخصات ناودانی ۲۴');
  await expect(drawing('ناودانی ۲۴')).toContainText('h = ۲۴۰');
});
