import {
  flattenBlocks,
  makeEntries,
  runTool,
  TOOL_GROUPS,
  valueText,
  type FormTool,
} from '@pargar/calculators';
import { stripInvisible, tehranDay, toJalali } from '@pargar/persian';
import type { Page } from '@playwright/test';
import { expect, field, inspect, openTab, tap, test, text } from './support';

const result = (page: Page) => page.getByRole('region', { name: 'نتیجه' });
const plain = (words: string) => stripInvisible(words).replace(/\s/g, '');
const open = (page: Page, name: string) => page.getByRole('button', { name }).last().click();
const choose = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('radio', { name }).first().click();
const back = (page: Page) => tap(page, 'بازگشت');
const search = (page: Page, query: string) => page.getByRole('searchbox').last().fill(query);

const expectResult = (page: Page, words: string) =>
  expect.poll(async () => plain(await result(page).innerText())).toContain(plain(words));

async function calculateExample(page: Page) {
  await tap(page, 'پر کردن با مثال');
  await tap(page, 'محاسبه');
}

test('the quadratic, the loan and the converter, with history across a restart', async ({ openApp }) => {
  const page = await openApp({ offline: true });
  await openTab(page, 'ابزارها');
  await inspect(page, 'tools');
  await tap(page, 'تاریخچه');
  await expect(text(page, 'هنوز محاسبه‌ای ذخیره نکرده‌اید')).toBeVisible();
  await back(page);

  await test.step('complex roots', async () => {
    await open(page, 'ریاضی');
    await inspect(page, 'tool-group');
    await page.getByRole('button', { name: /^معادلهٔ درجهٔ دو/ }).click();
    await field(page, 'a').fill('1');
    await field(page, 'b').fill('۱/۲');
    await tap(page, 'محاسبه');
    await expect(text(page, 'این مقدار را وارد کنید.')).toBeVisible();
    await expect(field(page, 'b')).toBeFocused();
    await inspect(page, 'tool-errors');
    await open(page, '۰٫۵');
    await expect(field(page, 'b')).toHaveValue('۰٫۵');
    await field(page, 'b').fill('٢');
    await field(page, 'c').fill('۵');
    await tap(page, 'محاسبه');
    await expectResult(page, '−۱ ± ۲i');
    await inspect(page, 'tool-complex-roots');
    await tap(page, /افزودن .* به برگزیده‌ها/);
    await tap(page, /علامت.* b$|b.*علامت/);
    await expect(result(page)).toBeHidden();
    await tap(page, 'محاسبه');
    await expectResult(page, 'x = ۱ ± ۲i');
    await back(page);
    await back(page);
  });

  await test.step('a loan', async () => {
    await open(page, 'قسط وام');
    await field(page, 'مبلغ وام').pressSequentially('100000000');
    await expect(field(page, 'مبلغ وام')).toHaveValue('۱۰۰٬۰۰۰٬۰۰۰');
    await expect(text(page, 'ده میلیون تومان')).toBeVisible();
    await field(page, /سود سالانه/).fill('۱۸');
    await field(page, /مدت/).fill('12');
    await tap(page, 'محاسبه');
    await expectResult(page, '۹٬۱۶۷٬۹۹۹ ریال');
    await expectResult(page, '۱۰٬۰۱۵٬۹۹۱ ریال');
    await result(page).getByRole('tab', { name: 'جدول' }).click();
    await expect(result(page).getByRole('row')).toHaveCount(14);
    await inspectWhole(page, 'tool-installments');
    await tap(page, 'ارسال');
    expect(await page.evaluate('window.phone.shared.join()')).toMatch(
      /۱۰۰٬۰۰۰٬۰۰۰ ریال[^]*۹٬۱۶۷٬۹۹۹[^]*۹٬۱۶۸٬۰۰۲/,
    );
    await tap(page, 'ذخیره در تاریخچه');
    await open(page, 'واحد مبلغ وام');
    await choose(page, 'تومان');
    await expect(result(page)).toBeHidden();
    await field(page, /مدت/).fill('600');
    await tap(page, 'محاسبه');
    await result(page).getByRole('tab', { name: 'جدول' }).click();
    await tap(page, 'ردیف‌های بعد');
    await expectResult(page, '۲۵ تا ۴۸ از ۶۰۰');
    await inspectWhole(page, 'tool-schedule');
    await result(page).getByRole('tab', { name: 'نمودار' }).click();
    await result(page).getByRole('img', { name: 'اصل و سود' }).click();
    await expectResult(page, 'اصل:');
    await inspect(page, 'tool-chart-touched');
    await back(page);
  });

  await test.step('conversions', async () => {
    await open(page, 'تبدیل واحد');
    await page.getByRole('radio', { name: 'دما' }).click();
    await field(page, 'مقدار').fill('۱۰۰');
    await expect(text(page, '۲۱۲ درجهٔ فارنهایت')).toBeVisible();
    await inspect(page, 'converter');
    await tap(page, 'ذخیره در تاریخچه');
    await tap(page, 'جابه‌جا کردن واحدها');
    await expect(text(page, '۳۷٫۷۷۷۷۷۷۷۸ درجهٔ سلسیوس')).toBeVisible();
    await field(page, 'مقدار').fill('۵۰۰-');
    await expect(text(page, 'صفر مطلق')).toBeVisible();
    await back(page);
    await search(page, '۱۲ اينچ به سانت');
    await expect(text(page, '۳۰٫۴۸ سانتی‌متر')).toBeVisible();
    await inspect(page, 'tool-search-conversion');
    await search(page, 'تیرآهن');
    await expect(text(page, 'IPE 100')).toBeVisible();
    await inspect(page, 'tool-search');
  });

  await test.step('after a restart', async () => {
    await page.reload();
    await openTab(page, 'ابزارها');
    await tap(page, 'معادلهٔ درجهٔ دو');
    await expect(field(page, 'b')).toHaveValue('−۲');
    await tap(page, 'از نو');
    await expect(field(page, 'b')).toHaveValue('');
    await tap(page, 'برگرداندن');
    await expect(field(page, 'b')).toHaveValue('−۲');
    await back(page);
    await tap(page, 'تاریخچه');
    await tap(page, 'گزینه‌های قسط وام');
    await open(page, 'نام‌گذاری');
    await field(page, 'نام محاسبه').fill('وام خودرو');
    await tap(page, 'ذخیرهٔ نام');
    await inspect(page, 'tool-history');
    await text(page, 'وام خودرو').click();
    await expect(field(page, /مدت/)).toHaveValue('۱۲');
    await expectResult(page, '۹٬۱۶۷٬۹۹۹ ریال');
    await back(page);
    await text(page, '۲۱۲ درجهٔ فارنهایت').click();
    await expect(field(page, 'مقدار')).toHaveValue('۱۰۰');
  });
});

test('pasted tables, choices that fill fields, and a hand-over', async ({ openApp }) => {
  const page = await openApp({
    offline: true,
    link: 'pargar://tools/investment',
    preferences: { field: 'mechanical' },
  });
  await tap(page, 'چسباندن جدول');
  await field(page, 'متن جدول').fill('سال\tمبلغ\n0\t-1000\n1\tنامشخص');
  await expect(text(page, 'سطر ۳: «نامشخص»')).toBeVisible();
  await field(page, 'متن جدول').fill('طرح کارگاه\n\nسال\tمبلغ\n۰\t(1,000)\n۱\t۰\n۲\t۱٬۴۴۰\nجمع\t440');
  await expect(text(page, /۳ \S+ خوانده شد/)).toBeVisible();
  await inspect(page, 'tool-paste');
  await tap(page, 'جایگزین کردن ردیف‌ها');
  await field(page, /حداقل نرخ/).fill('0');
  await tap(page, 'محاسبه');
  await expectResult(page, '۴۴۰');
  await expectResult(page, '۲۰٪');
  await tap(page, /^حذف .* ۱$/);
  await expect(result(page)).toBeHidden();
  await tap(page, 'محاسبه');
  await expectResult(page, '۴۴٪');
  await back(page);

  await openTab(page, 'ابزارها');
  await open(page, 'رشتهٔ شما');
  await page.getByRole('button', { name: /^بار حرارتی/ }).click();
  await tap(page, 'پر کردن با مثال');
  await open(page, 'شهر');
  await search(page, 'تبريز');
  await choose(page, 'تبریز');
  await expect(field(page, /دمای.*خارج/)).toHaveValue('−۱۳');
  await tap(page, 'افزودن جدار');
  await tap(page, 'محاسبه');
  await expect(field(page, 'مساحت خالص')).toBeFocused();
  await inspect(page, 'tool-list-row');
  await field(page, 'مساحت خالص').fill('۱۲/۵');
  await open(page, 'نوع جدار');
  await choose(page, 'پنجره');
  await tap(page, 'محاسبه');
  await result(page).getByRole('button', { name: 'پمپ' }).click();
  await expect(field(page, /^بار/)).toHaveValue(/[۱-۹]/);
  await open(page, 'جزوه و کتاب در کتابخانه');
  await expect(page.getByRole('tab', { name: 'کتابخانه', selected: true })).toBeVisible();
});

test('Latin digits, a long list, and a choice that fills a list', async ({ openApp }) => {
  const page = await openApp({
    offline: true,
    link: 'pargar://tools/investment',
    preferences: { digits: 'latin' },
  });
  await tap(page, 'چسباندن جدول');
  await field(page, 'متن جدول').fill(`-50000\n${'1000.5\n'.repeat(59)}`);
  await tap(page, 'جایگزین کردن ردیف‌ها');
  await field(page, /حداقل نرخ/).fill('۰');
  await tap(page, 'افزودن دوره');
  await field(page, /۶۰$/).fill('x');
  await tap(page, 'ردیف‌های قبل');
  await tap(page, 'محاسبه');
  await expect(text(page, 'این عدد خوانده نشد')).toBeVisible();
  await field(page, /۶۰$/).fill('1000.5');
  await tap(page, 'محاسبه');
  await expectResult(page, '10,030');
  await expect(result(page)).not.toContainText(/[۰-۹]/);
  await tap(page, 'روش و محدودیت‌ها');
  await inspectWhole(page, 'tool-latin');
  await back(page);

  await openTab(page, 'ابزارها');
  await search(page, 'هرم');
  await text(page, 'هرم سنی').click();
  for (const [year, people] of [
    ['1365', '49,4'],
    ['1395', '79,926,270'],
  ] as const) {
    await open(page, 'سرشماری');
    await choose(page, year);
    await expect(result(page)).toBeHidden();
    await tap(page, 'محاسبه');
    await expectResult(page, people);
  }
});

function exampleFigure(tool: FormTool) {
  const today = toJalali(tehranDay(Date.now()));
  const outcome = runTool(tool, makeEntries(tool.fields, today, tool.example), today);
  if (outcome.kind !== 'result') throw new Error(`The example of ${tool.id} gives no result.`);
  return valueText(
    flattenBlocks(outcome.blocks).find((block) => block.kind === 'figure')!,
    outcome.currency,
  );
}

/** Pictures the whole length of the screen. */
async function inspectWhole(page: Page, name: string) {
  if (!process.env.SCREENS) return;
  const usual = page.viewportSize()!;
  const height = await result(page).evaluate((region) => region.parentElement!.scrollHeight);
  await page.setViewportSize({ ...usual, height: height + 160 });
  await inspect(page, name);
  await page.setViewportSize(usual);
}

test('every tool calculates its example for a guest with no network', async ({ openApp }) => {
  const page = await openApp({ offline: true });
  await openTab(page, 'ابزارها');
  for (const group of TOOL_GROUPS.filter(({ tools }) => tools.length > 1)) {
    await open(page, group.summary);
    for (const tool of group.tools.filter((each) => each.kind === 'form')) {
      await test.step(tool.id, async () => {
        await text(page, new RegExp(`^${tool.title.split(' (')[0]}( \\(.*)?$`)).click();
        await calculateExample(page);
        await expectResult(page, exampleFigure(tool));
        await inspectWhole(page, `tool-${tool.id}`);
        for (const tab of await result(page).getByRole('tab').all()) {
          await tab.click();
          await expect(result(page)).not.toContainText(/NaN|Infinity|undefined/);
        }
        await tap(page, 'روش و محدودیت‌ها');
        await expect(page.getByRole('heading', { name: 'محدودیت‌ها' })).toBeVisible();
        await back(page);
      });
    }
    await back(page);
  }
});
