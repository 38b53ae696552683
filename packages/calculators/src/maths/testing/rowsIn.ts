import { close, same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';

/** Reads a table with one case on each line, cells between bars, and spaces between a cell's values. */
export const rowsIn = (table: string): string[][][] =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.split(' ').filter(Boolean)));

export const casesOf = (name: string, rows: string[][][], run: (...cells: string[][]) => void): Case[] =>
  rows.map((cells, index) => ({
    name: `${name} ${index + 1}: ${cells[0].join(' ')}`,
    run: () => run(...cells),
  }));

/** To 1e-9 relative. A zero must be exactly zero, and "none" stands for null. */
export function allClose(actual: readonly unknown[], expected: readonly string[]): void {
  same(actual.length, expected.length, 'count');
  expected.forEach((text, index) => {
    if (text === 'none') same(actual[index], null, `value ${index}`);
    else close(actual[index], Number(text), Number(text) === 0 ? 0 : 1e-9, `value ${index}`);
  });
}

export const allEqual = (actual: readonly unknown[], expected: readonly string[]): void =>
  same(actual.map(String), expected);
