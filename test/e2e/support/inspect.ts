import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const nextPaint = (page: Page) =>
  page.evaluate(() =>
    document.fonts.ready.then(
      () => new Promise((done) => setTimeout(() => requestAnimationFrame(done), 200)),
    ),
  );

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
    );
}

/** Latin digits outside a Latin name, Arabic letter forms, and values that leaked from code. */
async function unPersianLines(page: Page) {
  const latinChosen = await page.evaluate(() =>
    localStorage.getItem('storage:preferences')?.includes('"latin"'),
  );
  return (await page.locator('body').innerText())
    .split('\n')
    .filter(
      (line) =>
        /NaN|undefined|null|Infinity|\[object|[يك]/.test(line) ||
        (!latinChosen && /\d/.test(line) && !/[a-z]/i.test(line)),
    );
}

/** A browser has no text size setting that reaches react-native-web, so this enlarges each text itself. */
function enlargeText(page: Page) {
  return page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] > span, input, textarea')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.includes('Vazirmatn'))
      .map(({ element, style }) => ({
        element,
        fontSize: `calc(${style.fontSize} * 1.3)`,
        lineHeight: `calc(${style.lineHeight} * 1.3)`,
      }));
    return texts.map(({ element, ...larger }) => element.animate([larger], { fill: 'forwards' }));
  });
}

/**
 * Marks a state worth looking at. With `SCREENS` set to a folder, it is pictured there in both themes, and at
 * 320 wide with text at 130%, and checked with axe and for its language.
 */
export async function inspect(page: Page, name: string) {
  const folder = process.env.SCREENS;
  if (!folder) return;
  await mkdir(folder, { recursive: true });
  // The navigator names the page after the screen in front.
  await appendFile(join(folder, 'screens.txt'), `${await page.title()}\n`);
  const picture = async (variant: string) => {
    await nextPaint(page);
    await page.screenshot({ path: join(folder, `${name}.${variant}.png`) });
  };

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await picture(colorScheme);
    expect.soft(await seriousFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }

  expect.soft(await unPersianLines(page), `${name}, language`).toEqual([]);

  const usual = page.viewportSize()!;
  await page.setViewportSize({ ...usual, width: 320 });
  await nextPaint(page);
  const enlarged = await enlargeText(page);
  await picture('small');
  await enlarged.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
  await page.setViewportSize(usual);
  await nextPaint(page);
}
