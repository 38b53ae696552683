import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isolateRuns } from './index';

const shown = (text) =>
  isolateRuns(text)
    .replace(/\u2066/g, '[')
    .replace(/\u2069/g, ']');

test.each([
  '[-1 ± 2i]',
  'ریشه: [−۱ ± ۲i]',
  'ریشه: [−۳]',
  'دمای [25 °C] و [−۱۰ °C]',
  'برابر [۱٫۲×۱۰⁻⁷] است',
  'برنامه‌نویس [C++]',
  'برنامه‌نویس [.NET] ارشد',
  'توسعه‌دهنده ([C#])',
  'استخدام [.NET developer]',
  'مسلط به [C/C++]',
  'تماس: [۰۹۱۲ ۰۰۰ ۰۰۰۰]',
  'تلفن [+98 912 000 0000]',
  'تلفن [021-00000000]',
  'استخدام C++ developer',
  'از ۱۰-۲۰ نفر',
  'سال‌های ۱۴۰۳ ۱۴۰۴ ۱۴۰۵',
  'مهلت ۱۴۰۵/۱۰/۱۸',
  'تمام شد.AutoCAD',
])('%s', (expected) => {
  expect(shown(expected.replace(/[[\]]/g, ''))).toBe(expected);
});

test('only adds isolates, and leaves an isolated run alone', () => {
  expect(shown('ریشه \u2066x = −۱ ± ۲i\u2069')).toBe('ریشه [x = −۱ ± ۲i]');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'ab Ci+#.-۰۱2°سل') }), (text) => {
      expect(isolateRuns(text).replace(/[\u2066\u2069]/g, '')).toBe(text);
    }),
    { seed: 1405, numRuns: 1000 },
  );
});
