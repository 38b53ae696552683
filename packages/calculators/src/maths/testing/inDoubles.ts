import { exact, ratioToNumber, toNumber } from '../exact';
import { solveSystemExactly } from '../linearSystem';
import { solvePolynomialPrecisely } from '../polynomial';

export function solvePolynomial(coefficients: readonly string[]) {
  const { kind, roots } = solvePolynomialPrecisely(coefficients);
  return {
    kind,
    roots: roots.map(({ re, im, denominator, multiplicity }) => ({
      re: ratioToNumber(re, denominator),
      im: ratioToNumber(im, denominator),
      multiplicity,
    })),
  };
}

/** Solves A·x = b, given as decimal strings. */
export function solveLinearSystem(A: readonly (readonly string[])[], b: readonly string[]) {
  const solution = solveSystemExactly(
    A.map((row) => row.map(exact)),
    b.map(exact),
  );
  return solution.kind === 'unique'
    ? { kind: 'unique', x: solution.x.map(toNumber) }
    : { kind: 'no-unique-solution', x: [] };
}
