/** The product of two polynomials. */
export function multiply(p: bigint[], q: bigint[]): bigint[] {
  const product = Array(p.length + q.length - 1).fill(0n);
  p.forEach((a, i) => q.forEach((b, j) => (product[i + j] += a * b)));
  return product;
}
