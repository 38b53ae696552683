import { expect, test } from 'vitest';
import { termsOf } from './terms';

test.each([
  ['x = (−b ± i√|Δ|) / 2a', '= (−2 ± i√16) / 2'],
  ['P(1 + r)^k', '= 79,926,270', '× (1 + 0.012400835)^10', '= 90,409,589'],
])('a short bracket is never broken: %s', (...parts) => {
  const terms = termsOf(parts.join(' '));
  expect(terms.join(' ')).toBe(parts.join(' '));
  expect(terms.filter((term) => term.split('(').length !== term.split(')').length)).toEqual([]);
});

test('a symbol stays with its own equation', () => {
  expect(termsOf('t = r × cos((θ + 360°k) / 3),  k = 0, 1, 2').at(-1)).toBe('k = 0, 1, 2');
});

test('a long bracket breaks at its sums', () => {
  expect(termsOf('(4,800,000,000 × 10% + 2,400,000,000 × 15%) / 12')).toEqual([
    '(4,800,000,000 × 10%',
    '+ 2,400,000,000 × 15%)',
    '/ 12',
  ]);
});
