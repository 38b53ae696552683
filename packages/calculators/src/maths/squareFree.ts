import { abs } from './exact';

function gcd(a: bigint, b: bigint): bigint {
  while (b !== 0n) [a, b] = [b, a % b];
  return abs(a);
}

/** Without leading zeros or a common factor. */
function primitive(terms: readonly bigint[]): bigint[] {
  const content = terms.reduce(gcd, 0n);
  return content === 0n
    ? []
    : terms.slice(terms.findIndex((term) => term !== 0n)).map((term) => term / content);
}

/** Long division, up to a constant factor that keeps it in integers. */
function divide(dividend: bigint[], divisor: bigint[]): { quotient: bigint[]; remainder: bigint[] } {
  const [lead = 1n] = divisor;
  let quotient: bigint[] = [];
  let remainder = dividend;
  while (remainder.length >= divisor.length) {
    const [top = 0n] = remainder;
    quotient = [...quotient.map((term) => term * lead), top];
    remainder = remainder.map((term, index) => term * lead - top * (divisor[index] ?? 0n)).slice(1);
  }
  return { quotient, remainder };
}

/** A polynomial with the same roots, each once: p / gcd(p, p′). Highest power first. */
export function squareFree(coefficients: readonly bigint[]): bigint[] {
  const whole = primitive(coefficients);
  let common = whole;
  let next = primitive(whole.slice(0, -1).map((term, index) => term * BigInt(whole.length - 1 - index)));
  while (next.length > 0) [common, next] = [next, primitive(divide(common, next).remainder)];
  return primitive(divide(whole, common).quotient);
}
