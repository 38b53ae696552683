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
