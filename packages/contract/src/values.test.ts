import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  because,
  day,
  id,
  line,
  optionalText,
  pageQuery,
  queryFlag,
  queryList,
  rials,
  text,
  validate,
} from '.';

const outcome = (schema: z.ZodType, value: unknown) => {
  const result = validate(z.object({ value: schema }), { value });
  return result.ok ? result.value.value : `refused: ${result.fields.value}`;
};

test.each([
  [text(20), '  می‌خواهم\nبروم ', 'می‌خواهم\nبروم'],
  [line(20), ' مقاومت \n مصالح ', 'مقاومت مصالح'],
  [line(40), '(Back-End Developer (.NET', '(Back-End Developer (.NET'],
  [text(20), 'سلام 😀', 'سلام 😀'],
  [text(20), undefined, 'refused: required'],
  [text(20), ' \u200c\u200f ', 'refused: required'],
  [text(3), 'abcd', 'refused: too_long'],
  [text(20), 'a\0b', 'refused: invalid_characters'],
  [text(20), 'a\ud83d', 'refused: invalid_characters'],
  [optionalText(20), '  ', null],
  [optionalText(20), undefined, undefined],
  [rials, 2 ** 31 + 1, 2 ** 31 + 1],
  [rials, 1.5, 'refused: not_whole'],
  [rials, -1, 'refused: too_small'],
  [day, '2024-02-29', '2024-02-29'],
  [day, '2025-02-29', 'refused: invalid_date'],
  [day, '0000-01-01', 'refused: invalid_date'],
  [day, undefined, 'refused: required'],
  [id, '12', 'refused: invalid'],
  [z.enum(['a']), undefined, 'refused: required'],
  [queryFlag, 'false', false],
  [queryList(line(9)), 'قم', ['قم']],
  [pageQuery, { limit: '5' }, { limit: 5 }],
])('case %#', (schema, value, expected) => {
  expect(outcome(schema, value)).toEqual(expected);
});

test('a rule across fields names its field and reason', () => {
  const range = z
    .object({ min: rials, max: rials })
    .refine((r) => r.min <= r.max, because('too_small', 'max'));
  expect(validate(z.object({ pay: range }), { pay: { min: 2, max: 1 } })).toEqual({
    ok: false,
    fields: { 'pay.max': 'too_small' },
  });
});
