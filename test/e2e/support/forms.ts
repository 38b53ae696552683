import type { Page } from '@playwright/test';
import { makePdf } from '../../../dev/files/pdf';
import { tap } from './phone';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const pdfFile = (name: string, buffer: Buffer = makePdf()): ChosenFile => ({
  name,
  mimeType: 'application/pdf',
  buffer,
});

/** Taps a button that opens one of the phone's pickers, and chooses in it. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: ChosenFile | ChosenFile[] | string,
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles(files);
}

export async function chooseCategory(page: Page, name: string, label = 'دسته') {
  await tap(page, new RegExp(`^${label}: `));
  await page.getByRole('searchbox', { name: 'جست‌وجوی دسته' }).fill(name);
  await page.getByRole('dialog').getByRole('radio', { name }).first().click();
}

export const tick = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name }).last().click();
export const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).last().click();
export const flip = (page: Page, name: string) => page.getByRole('switch', { name }).last().click();

export async function addSkill(page: Page, typed: string, name: string) {
  await tap(page, /^مهارت‌ها: /);
  await page.getByRole('searchbox', { name: 'نام نرم‌افزار یا مهارت' }).fill(typed);
  await page.getByRole('dialog').getByRole('checkbox', { name }).first().click();
  await tap(page, 'تأیید');
}
