const LONGEST_TERM = 26;

export const POWER = /\^(\([^()]*\)|−?[\w۰-۹٫٬α-ω]+)/g;

/** Where a line may break, from the best place to the worst. Two spaces part one equation from the next. */
const BREAKS = [
  { at: / {2,}/, inBrackets: false },
  { at: / (?=[=≈≤≥<>→⇒] )/, inBrackets: false },
  { at: / (?=[+−±] )/, inBrackets: false },
  { at: / (?=[×/] )/, inBrackets: false },
  { at: / (?=[+−±] )/, inBrackets: true },
  { at: / (?=[×/] )/, inBrackets: true },
];

const isOpen = (text = ''): boolean => text.split('(').length > text.split(')').length;

/** The parts of a formula's line that stay whole. A part is broken further only while it is too long. */
export function termsOf(line: string): string[] {
  return BREAKS.reduce(
    (terms, { at, inBrackets }) =>
      terms.flatMap((term) => {
        if (term.length <= LONGEST_TERM) return term;
        const parts: string[] = [];
        for (const part of term.split(at)) {
          parts.push(!inBrackets && isOpen(parts[parts.length - 1]) ? `${parts.pop()} ${part}` : part);
        }
        return parts;
      }),
    [line.replace(POWER, (power) => power.replace(/ /g, ''))],
  );
}
