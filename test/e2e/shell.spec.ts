import { expect, inspect, setOnline, test, text } from './support';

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
