import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { errorStatus, fieldReasonCodes } from '@pargar/contract';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { describeFailure, describeReason } from './errors';

const FOLDERS = ['.', '../../../server/src'].map((folder) => join(import.meta.dirname, folder));
/** It lists phrases as fraudsters type them. */
const NOT_SHOWN = /\.test\.ts$|fraudSigns/;

function textsIn(node) {
  if (ts.isStringLiteralLike(node)) return [node.text];
  const own = ts.isTemplateExpression(node)
    ? [[node.head, ...node.templateSpans.map((span) => span.literal)].map((part) => part.text).join('…')]
    : [];
  node.forEachChild((child) => void own.push(...textsIn(child)));
  return own;
}

const texts = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file)),
)
  .filter((file) => file.endsWith('.ts') && !NOT_SHOWN.test(file))
  .flatMap((file) => textsIn(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest)))
  // The words of a page, or of a migration.
  .flatMap((text) => text.split(/<[^>]*>|'/))
  .filter((text) => /[آ-ی]{2}/.test(text));

test('finds the text of the app and of the server', () => {
  expect(texts).toEqual(expect.arrayContaining(['تلاش دوباره', 'کد ورود به پرگار']));
});

test.each([
  ['Arabic letter forms or digits', /[يكىةۀـ٠-٩]/],
  ['Latin digits outside a Latin name', /(?<![a-z\d]|[a-z] )\d/i],
  ['a full space after «می»', /(?<![آ-ی‌])ن?می /],
  ['«می» joined to its verb', /(?<![آ-ی])ن?می(شو|کن|توان|ده[دی]|خواه|بین|گیر|مان[دی]|رو[دی]|آی)/],
  ['a full space before a suffix', / (ها|های|هایی|هایش|هایتان|تر|ترین|اید|اند|تان)(?![آ-ی])/],
  ['the ezafe written as «ه‌ی»', /ه[‌ ]ی /],
  ['a half-space that joins nothing', /(^|[\s‌])‌|‌(\s|$)/],
  ['Latin punctuation, or a space before a mark', /[آ-ی][,;?]|[آ-ی] [.،؛؟:](\s|$)/],
  [
    'a second word for one thing',
    /نمایه|بارگیری|جستجو|گفتگو|ویدیو|آدرس|(?<!ت)جدید|تایید|آپلود|حساب کاربری|مجدد|لطفا/,
  ],
])('has no text with %s', (_, fault) => {
  expect(texts.filter((text) => fault.test(text))).toEqual([]);
});

test('ends every error with what to do next', () => {
  const instruction = /(?<![آ-ی‌])(کنید|شوید|دهید|ب[آ-ی]+ید)[^.]*\.$/;
  const errors = [
    ...[...Object.keys(errorStatus), 'offline', 'timeout', 'cancelled'].map((code) =>
      describeFailure({ code }),
    ),
    ...fieldReasonCodes.map(describeReason),
  ];
  expect(errors.filter((error) => !instruction.test(error))).toEqual([]);
});

test.each([
  [45, '۴۵ ثانیهٔ دیگر'],
  [61 * 60, '۶۱ دقیقهٔ دیگر'],
  [23.5 * 3600, '۲۴ ساعت دیگر'],
])('names a wait of %i s once, in a unit that suits it', (retryAfterSec, wait) => {
  expect(describeFailure({ code: 'rate_limited', retryAfterSec })).toBe(
    `درخواست‌هایتان زیاد بوده است. ${wait} دوباره تلاش کنید.`,
  );
});
