import { toPersianDigits } from '@pargar/persian';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FORM_TOOLS } from '../catalogue';
import { readPastedTable } from './readPastedTable';
import { ages, flows, uses } from './testing/lists';
import { cases, pasted } from './testing/paste.cases';
import { cases as toolCases } from './testing/tools.cases';

test.each([...cases, ...toolCases])('$name', ({ run }) => run());

test('a table reads the same however it is dressed', () => {
  const count = fc.integer({ min: 1, max: 9_000_000 });
  const dress = fc.record({
    separator: fc.constantFrom('\t', ';', ',', ' | ', '   '),
    lineEnd: fc.constantFrom('\n', '\r\n', '\n\n'),
    title: fc.boolean(),
    header: fc.constantFrom('none', 'men first', 'women first'),
    total: fc.boolean(),
    persian: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(count, count), { minLength: 1, maxLength: 21 }), dress, (people, how) => {
      const table = [
        ...(how.header === 'none' ? [] : [['سن', 'مرد', 'زن']]),
        ...people.map((pair, index) => [`${index * 5}-${index * 5 + 4}`, ...pair]),
        ...(how.total ? [['جمع کل', 1, 2]] : []),
      ].map(([age, men, women]) => (how.header === 'women first' ? [age, women, men] : [age, men, women]));
      const lines = [...(how.title ? ['جمعیت شهر'] : []), ...table.map((cells) => cells.join(how.separator))];
      const text = lines.join(how.lineEnd);
      expect(pasted(ages, how.persian ? toPersianDigits(text) : text)).toEqual(
        people.map((pair) => pair.join(' ')),
      );
    }),
    { seed: 1, numRuns: 600 },
  );
});

test('no pasted text throws, in any list of any tool', () => {
  const lists = FORM_TOOLS.flatMap(({ fields }) => Object.values(fields)).filter(
    (spec) => spec.kind === 'list',
  );
  const piece = fc.constantFrom(
    ...'\t\t\n\n,;|" -()./%۱0159e',
    'مرد',
    'زن',
    'مبلغ',
    'جمع',
    'مسکونی',
    ' میلیون ریال',
    '1e308',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(flows, ages, uses, ...lists),
      fc.string({ unit: piece, maxLength: 40, size: 'max' }),
      (list, text) => {
        const table = readPastedTable(list, text);
        expect(table.kind === 'rows' ? table.rows.length : table.message.length).toBeGreaterThan(0);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
