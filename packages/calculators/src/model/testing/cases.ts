/** Needs no test runner, so the same case runs under Vitest and in the Hermes VM. It fails by throwing. */
export interface Case {
  name: string;
  run: () => void;
}

export const casesOf = (checks: Record<string, () => void>): Case[] =>
  Object.entries(checks).map(([name, run]) => ({ name, run }));

const spell = (value: unknown): string =>
  JSON.stringify(value, (_, part) => (typeof part === 'bigint' ? `${part}n` : part)) ?? 'undefined';

export function check(condition: boolean, what: string): asserts condition {
  if (!condition) throw new Error(what);
}

/** Deep equality of plain data, keys in order. */
export function same(actual: unknown, expected: unknown, what = 'value'): void {
  check(spell(actual) === spell(expected), `${what}: expected ${spell(expected)}, got ${spell(actual)}`);
}

/** The tolerance is relative, and absolute when zero is expected. */
export function close(actual: unknown, expected: number, tolerance = 1e-9, what = 'value'): void {
  const allowed = tolerance * (Math.abs(expected) || 1);
  check(
    typeof actual === 'number' && Math.abs(actual - expected) <= allowed,
    `${what}: expected ${expected} ± ${allowed}, got ${String(actual)}`,
  );
}

export function eachClose(actual: readonly unknown[], expected: readonly number[], tolerance = 1e-12): void {
  expected.forEach((value, index) => close(actual[index], value, tolerance, `figure ${index}`));
}
