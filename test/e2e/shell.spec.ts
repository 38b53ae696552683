import { button, expect, field, inspect, openTab, setOnline, tap, test, text } from './support';

test('the tabs run from right to left, and the banner follows the connection', async ({ openApp }) => {
  const page = await openApp();
  const tabs = page.getByRole('tablist').last().getByRole('tab');
  await expect(tabs).toContainText(['خانه', 'کتابخانه', 'فروشگاه', 'شبکه', 'ابزارها']);
  const [home, tools] = [await tabs.first().boundingBox(), await tabs.last().boundingBox()];
  expect(home!.x).toBeGreaterThan(tools!.x);

  await setOnline(page, false);
  await expect(text(page, 'آفلاین هستید')).toBeVisible();
  await page.reload();
  await expect(text(page, 'آفلاین هستید')).toBeVisible();
  await inspect(page, 'home-offline');
  await setOnline(page, true);
  await expect(text(page, 'آفلاین هستید')).toBeHidden();
});

test('fields, signs, arrows and rails read as Persian does', async ({ openApp }) => {
  const page = await openApp({ offline: true });
  await openTab(page, 'ابزارها');
  const search = page.getByRole('searchbox');
  await expect(search).toHaveCSS('direction', 'rtl');
  await expect(search).toHaveCSS('text-align', 'right');
  await tap(page, /تبدیل واحد/);

  const back = button(page, 'بازگشت');
  expect((await back.boundingBox())!.x).toBeGreaterThan(page.viewportSize()!.width / 2);
  await expect(back.locator('[aria-hidden]')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');

  const chips = page.getByRole('radio', { name: 'دما' }).locator('..').getByRole('radio');
  expect(await chips.count()).toBeGreaterThanOrEqual(12);
  expect((await chips.first().boundingBox())!.x).toBeGreaterThan((await chips.nth(1).boundingBox())!.x);
  for (const chip of [chips.last(), chips.first()]) {
    await chip.scrollIntoViewIfNeeded();
    await expect(chip).toBeInViewport();
  }

  await page.getByRole('radio', { name: 'دما' }).click();
  await tap(page, 'جابه‌جا کردن واحدها');
  const amount = field(page, 'مقدار');
  await expect(amount).toHaveCSS('direction', 'ltr');
  await amount.clear();
  await amount.pressSequentially('۱۳');
  await amount.press('Backspace');
  await amount.pressSequentially('٤');
  await expect(amount).toHaveValue('۱۴');
  const fromTheLeft = await text(page, /−۱۰/).evaluate(({ childNodes }) =>
    [...childNodes]
      .filter((node) => node instanceof Text)
      .flatMap((node) =>
        [...node.data].map((letter, index) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + 1);
          return { letter, x: range.getBoundingClientRect().x };
        }),
      )
      .sort((a, b) => a.x - b.x)
      .map(({ letter }) => letter)
      .join(''),
  );
  expect(fromTheLeft.replace(/[^−۰-۹]/g, '')).toBe('−۱۰');
});
