const PERSIAN_ZERO = 0x06f0;

/** Persian and Arabic-Indic digits to Latin ones. Both sets start at a multiple of 16. */
export function toLatinDigits(text: string): string {
  return text.replace(/[۰-۹٠-٩]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toPersianDigits(text: string | number): string {
  return String(text).replace(/[0-9٠-٩]/g, (digit) =>
    String.fromCharCode(PERSIAN_ZERO + (digit.charCodeAt(0) % 16)),
  );
}

const LATIN_MARKS: Record<string, string> = { '٫': '.', '٬': ',', '٪': '%' };

/** For display to someone who chose Latin digits: the decimal, thousands and percent marks change too. */
export function withLatinNumerals(text: string): string {
  return toLatinDigits(text).replace(/[٫٬٪]/g, (mark) => LATIN_MARKS[mark] ?? mark);
}
