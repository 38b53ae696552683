import { formatNumber, MINUS } from '@pargar/persian';
import Fraction from 'fraction.js';
import {
  bracketed,
  decimalText,
  equated,
  exactText,
  fractionText,
  isReadableFraction,
  ROOT_DIGITS,
  spell,
  SUBSCRIPTS,
  sumText,
} from './notation';
import type { PreciseRoot } from './polynomial';

const MOST_DIGITS = 128;

const nameOf = (index: number, roots: readonly PreciseRoot[]): string =>
  roots.length > 1 ? `x${SUBSCRIPTS.charAt(index)}` : 'x';

/** One line for each real root and one for a complex pair, with enough digits to tell close roots apart. */
export function rootLines(roots: readonly PreciseRoot[], digits = ROOT_DIGITS): string[] {
  const reals = roots
    .filter(({ im }) => im === 0n)
    .map(({ re, denominator }) => {
      const inFull = spell(re, denominator, digits + 4);
      return inFull.exact ? inFull : spell(re, denominator, digits);
    });
  const distinct = new Set(reals.map(({ text }) => text)).size === reals.length;
  if (!distinct && digits < MOST_DIGITS) return rootLines(roots, digits + 4);

  const lines = reals.map((value, index) => `${nameOf(index, roots)} ${equated(value)}`);
  const complex = roots.find(({ im }) => im > 0n);
  if (!complex) return lines;
  const re = spell(complex.re, complex.denominator);
  const im = spell(complex.im, complex.denominator);
  const imaginary = `${complex.im === complex.denominator ? '' : bracketed(im.text)}i`;
  const text = complex.re === 0n ? `±${imaginary}` : `${re.text} ± ${imaginary}`;
  return [...lines, `${lines.length > 0 ? 'x₂, x₃' : 'x'} ${equated({ text, exact: re.exact && im.exact })}`];
}

/** The rational roots that are not whole, as fractions. */
export function fractionLines(roots: readonly PreciseRoot[]): string[] {
  return roots.flatMap((root, index) => {
    const value = root.rational && new Fraction(root.re, root.denominator);
    return value && isReadableFraction(value) ? `${nameOf(index, roots)} = ${fractionText(value)}` : [];
  });
}

/** «۲(x − ۱)²(x + ۳)», when every root is rational. */
export function factorisation(leading: Fraction, roots: readonly PreciseRoot[]): string | undefined {
  if (!roots.every((root) => root.rational)) return undefined;
  const zeroFirst = [...roots.filter(({ re }) => re === 0n), ...roots.filter(({ re }) => re !== 0n)];
  const factors = zeroFirst.map(({ re, denominator, multiplicity }) => {
    const factor = sumText([new Fraction(1), new Fraction(-re, denominator)], ['x'], exactText);
    return (re === 0n ? factor : `(${factor})`) + '²³'.charAt(multiplicity - 2);
  });
  const scale = leading.n !== leading.d ? decimalText(leading) : leading.s < 0n ? MINUS : '';
  return scale + factors.join('');
}

const LARGEST_RADICAND = 100_000_000;

/** The roots of an integer quadratic in lowest terms, such as «(۱ ± √۵) / ۲», when they hold a small radical. */
export function surdForm(a: bigint, b: bigint, c: bigint): string | undefined {
  const discriminant = b * b - 4n * a * c;
  if (discriminant > LARGEST_RADICAND || discriminant < -LARGEST_RADICAND) return undefined;
  let inside = Math.abs(Number(discriminant));
  let outside = 1;
  for (let factor = 2; factor * factor <= inside; factor++) {
    for (; inside % (factor * factor) === 0; inside /= factor * factor) outside *= factor;
  }
  if (inside <= 1) return undefined;

  const centre = new Fraction(-b, 2n * a);
  const spread = new Fraction(BigInt(outside), 2n * a).abs();
  const denominator = new Fraction(centre.d).lcm(spread.d).n;
  const radical = sumText(
    [spread.mul(denominator)],
    [`${discriminant < 0n ? 'i' : ''}√${formatNumber(inside)}`],
  );
  const top = b === 0n ? `±${radical}` : `${fractionText(centre.mul(denominator))} ± ${radical}`;
  return denominator === 1n ? top : `${b === 0n ? top : `(${top})`} / ${formatNumber(denominator)}`;
}
