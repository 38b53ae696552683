/** Keeps a formula, code or address left to right inside Persian text. For display only. */
export function ltr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps a name or title, of either direction, from reordering the sentence around it. For display only. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}

const DIGIT = '[0-9۰-۹٠-٩]';
const WORD_START = '(?<![^\\s(«:=،\\u200f\\u2068])';
const NUMBER = `${DIGIT}+(?:[.,/٫٬]${DIGIT}+)*(?:×(?:10|۱۰)[⁻⁰¹²³⁴-⁹]+)?`;
const LATIN_WORD = '[A-Za-z0-9]+(?:\\+\\+|#)?';
const RUNS = new RegExp(
  [
    '\\u2066[^\\u2066\\u2069]*\\u2069',
    `(${WORD_START}\\+?${DIGIT}{2,4}(?:[ -]${DIGIT}{2,8}){1,4}(?!${DIGIT}))`,
    `((?:${WORD_START}[-+−±])?${NUMBER}(?: ?[-+−±] ?(?:${NUMBER})?i\\b|i\\b| ?°[CFR]\\b)?)`,
    // A whole Latin phrase: isolating one word of it would reverse it against the others.
    `((?:${WORD_START}\\.)?(?=[A-Za-z])${LATIN_WORD}(?:[ .,/&@:_-]{1,3}${LATIN_WORD})*)`,
  ].join('|'),
  'g',
);

function isPhoneLike(run: string): boolean {
  const groups = run.split(/[ -]/);
  return groups.join('').length >= 10 && (/^[+0۰٠]/.test(run) || groups.length === 4);
}

/**
 * Isolates the runs that a right-to-left line would scramble: C++, .NET, signed and complex numbers,
 * powers of ten, temperatures, and phone numbers in groups. Runs that are already isolated stay as they are.
 */
export function isolateRuns(text: string): string {
  return text.replace(RUNS, (run: string, groups?: string, number?: string, latin?: string) => {
    const scrambles =
      (groups && isPhoneLike(run)) || (number && /[-+−±×°]/.test(run)) || (latin && /^\.|[+#]$/.test(run));
    return scrambles ? ltr(run) : run;
  });
}
