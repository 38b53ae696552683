import { foldText } from './fold';

const ALPHABET = 'آابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی';
const FIRST_LETTER = ':'.charCodeAt(0);
const NUMBER_WIDTH = 16;

/** Maps the alphabet onto the codes between the digits and the Latin lower case, which folding leaves free. */
function sortKey(text: string): string {
  return foldText(text.replace(/آ/g, '\ue000'))
    .replace(/\ue000/g, 'آ')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'))
    .replace(/[آ-ی]/g, (letter) => {
      const rank = ALPHABET.indexOf(letter);
      return rank < 0 ? letter : String.fromCharCode(FIRST_LETTER + rank);
    });
}

/** Dictionary order: numbers by value, then Persian, then Latin. */
export function comparePersian(a: string, b: string): number {
  const [first, second] = [sortKey(a), sortKey(b)];
  return Number(first > second) - Number(first < second);
}
