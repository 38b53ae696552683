import { foldLetters, stripInvisible } from '../fold';

const LATIN_KEYS = "qwertyuiop[]asdfghjkl;'zxcvbnm,";
const PERSIAN_KEYS = 'ضصثقفغعهخحجچشسیبلاتنمکگظطزرذدپو';
/** Shifted keys, and the two places where older Windows layouts put پ. */
const OTHER_KEYS: Record<string, string> = { H: 'آ', C: 'ژ', '\\': 'پ', '`': 'پ' };
const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const PERSIAN_LETTERS = `${PERSIAN_KEYS}ژ`;

const retype = (text: string, from: string, to: string): string =>
  text.replace(/./g, (key) => to[from.indexOf(key)] ?? key);

/** What the same keys give on the other keyboard layout, in either direction: "fvr" is «برق». */
export function otherLayouts(typed: string): string[] {
  if (!/[a-z]/i.test(typed)) {
    const latin = retype(foldLetters(typed.replace(/ئ/g, 'پ').replace(/ژ/g, 'ز')), PERSIAN_KEYS, LATIN_KEYS);
    return /^[a-z\d.+#-]+$/.test(latin) && /[a-z]/.test(latin) ? [latin] : [];
  }
  const shifted = typed.replace(/./g, (key) => OTHER_KEYS[key] ?? key).toLowerCase();
  // Those layouts have ئ on M, and a phone capitalises the first letter unasked.
  const readings = [shifted, shifted.replace(/m/g, 'ئ'), shifted.replace(/^ژ/, 'ز')];
  return [...new Set(readings.map((keys) => retype(keys, LATIN_KEYS, PERSIAN_KEYS)))];
}

/** Every word one slip away: a letter missing, extra, wrong, or swapped with its neighbour. */
export function oneSlipAway(typed: string): string[] {
  const word = stripInvisible(typed).toLowerCase();
  const alphabet = /[a-z]/.test(word) ? LATIN_LETTERS : PERSIAN_LETTERS;
  const found = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [before, after] = [word.slice(0, at), word.slice(at)];
    found.add(before + after.charAt(1) + after.charAt(0) + after.slice(2));
    found.add(before + after.slice(1));
    for (const letter of alphabet) found.add(before + letter + after).add(before + letter + after.slice(1));
  }
  found.delete(word);
  return [...found];
}
