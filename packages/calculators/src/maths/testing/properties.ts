import fc from 'fast-check';

export const holds = <T>(property: fc.IProperty<T>, numRuns = 300) =>
  fc.assert(property, { seed: 1405, numRuns });

/** The product of two polynomials. */
export function multiply(p: bigint[], q: bigint[]): bigint[] {
  const product = Array(p.length + q.length - 1).fill(0n);
  p.forEach((a, i) => q.forEach((b, j) => (product[i + j] += a * b)));
  return product;
}
