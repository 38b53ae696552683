import Fraction from 'fraction.js';

export type Matrix = readonly (readonly Fraction[])[];

export type ExactSystemSolution = { determinant: Fraction; numerators: Fraction[] } & (
  | { kind: 'unique'; x: Fraction[] }
  | { kind: 'inconsistent' }
  | { kind: 'infinitely-many'; /** The non-zero rows of [A | b] in reduced echelon form. */ reduced: Matrix }
);

const ZERO = new Fraction(0);

/** The column of a row's first non-zero entry, or −1. */
export const pivotColumn = (row: readonly Fraction[]): number => row.findIndex(({ n }) => n !== 0n);

/** What is left after striking out the first row and one column. */
export function minor(matrix: Matrix, column: number): Matrix {
  return matrix.slice(1).map((row) => row.filter((_, index) => index !== column));
}

export function determinantOf(matrix: Matrix): Fraction {
  const [first] = matrix;
  if (!first) return new Fraction(1);
  return first.reduce((sum, entry, column) => {
    const term = matrix.length === 1 ? entry : entry.mul(determinantOf(minor(matrix, column)));
    return column === 0 ? term : column % 2 === 0 ? sum.add(term) : sum.sub(term);
  }, ZERO);
}

export function withColumn(matrix: Matrix, column: number, values: readonly Fraction[]): Matrix {
  return matrix.map((row, line) =>
    row.map((entry, index) => (index === column ? (values[line] ?? ZERO) : entry)),
  );
}

function reducedEchelon(matrix: Matrix): Matrix {
  const eliminate = (row: readonly Fraction[], by: readonly Fraction[]): Fraction[] => {
    const factor = row[pivotColumn(by)] ?? ZERO;
    return row.map((entry, column) => entry.sub(factor.mul(by[column] ?? ZERO)));
  };
  return matrix
    .reduce<Fraction[][]>((reduced, row) => {
      const rest = reduced.reduce(eliminate, row);
      const pivot = rest[pivotColumn(rest)];
      if (!pivot) return reduced;
      const unit = rest.map((entry) => entry.div(pivot));
      return [...reduced.map((earlier) => eliminate(earlier, unit)), unit];
    }, [])
    .sort((p, q) => pivotColumn(p) - pivotColumn(q));
}

/** Cramer's rule in exact fractions. */
export function solveSystemExactly(matrix: Matrix, constants: readonly Fraction[]): ExactSystemSolution {
  const size = matrix.length;
  if (size < 1 || size > 3 || [constants, ...matrix].some((row) => row.length !== size)) {
    throw new RangeError('A system needs as many equations as unknowns, and three at most.');
  }
  const determinant = determinantOf(matrix);
  const numerators = matrix.map((_, column) => determinantOf(withColumn(matrix, column, constants)));
  if (determinant.n !== 0n) {
    return { kind: 'unique', determinant, numerators, x: numerators.map((value) => value.div(determinant)) };
  }

  // Every determinant can be zero in a system with no solution (three parallel planes), so ranks decide.
  const reduced = reducedEchelon(matrix.map((row, line) => [...row, constants[line] ?? ZERO]));
  return reduced.some((row) => pivotColumn(row) === size)
    ? { kind: 'inconsistent', determinant, numerators }
    : { kind: 'infinitely-many', determinant, numerators, reduced };
}
