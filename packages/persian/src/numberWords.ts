import { lazy } from './lazy';

const ONES =
  ' یک دو سه چهار پنج شش هفت هشت نه ده یازده دوازده سیزده چهارده پانزده شانزده هفده هجده نوزده'.split(' ');
const TENS = '  بیست سی چهل پنجاه شصت هفتاد هشتاد نود'.split(' ');
const HUNDREDS = ' صد دویست سیصد چهارصد پانصد ششصد هفتصد هشتصد نهصد'.split(' ');
// Iranians count on in milliards: 10¹² is «یک هزار میلیارد».
const SCALES = [
  { zeros: 9, name: 'میلیارد' },
  { zeros: 6, name: 'میلیون' },
  { zeros: 3, name: 'هزار' },
];

const withAnd = (parts: (string | undefined)[]): string => parts.filter(Boolean).join(' و ');

function spell(digits: string): string {
  const scale = SCALES.find(({ zeros }) => digits.length > zeros);
  if (scale) {
    const count = spell(digits.slice(0, -scale.zeros));
    return withAnd([count && `${count} ${scale.name}`, spell(digits.slice(-scale.zeros))]);
  }
  const rest = Number(digits) % 100;
  const belowHundred = rest < 20 ? [ONES[rest]] : [TENS[Math.floor(rest / 10)], ONES[rest % 10]];
  return withAnd([HUNDREDS[Math.floor(Number(digits) / 100)], ...belowHundred]);
}

export function numberInWords(whole: number | bigint): string {
  const words = spell(String(BigInt(whole)).replace('-', '')) || 'صفر';
  return whole < 0 ? `منفی ${words}` : words;
}

const MOST_SPELLED = 50;

const spellings = lazy(() => {
  const byForm = new Map<string, string[]>();
  for (let value = 1; value <= MOST_SPELLED; value++) {
    const cardinal = numberInWords(value).replace(/ /g, '');
    const ordinal = `${cardinal.replace(/سه$/, 'سو').replace(/ی$/, 'یا')}م`;
    const forms = [String(value), cardinal, ordinal, ...(value === 1 ? ['اول'] : [])];
    for (const form of forms) byForm.set(form, forms);
  }
  return byForm;
});

/** Given any of a small number's forms without spaces, all of them, digits first: 19, نوزده, نوزدهم. */
export function numberForms(form: string): string[] {
  return spellings().get(form) ?? [];
}
