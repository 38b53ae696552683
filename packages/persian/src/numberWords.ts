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
