const NO_BREAK = '\u00a0';
const LONGEST_UNBROKEN = 14;

/** A short phrase stays on one line, and in a longer one a number stays with its unit. */
export function unbroken(phrase: string): string {
  return phrase.length <= LONGEST_UNBROKEN
    ? phrase.replaceAll(' ', NO_BREAK)
    : phrase.replace(/([۰-۹]) /g, `$1${NO_BREAK}`);
}

/** The number that ends a title, as in «شمارهٔ ۲۴», is never alone on its line. */
export const withLastNumber = (title: string): string => title.replace(/ (?=[۰-۹]+$)/, NO_BREAK);
