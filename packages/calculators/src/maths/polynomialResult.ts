import { ltr } from '@pargar/persian';
import Fraction from 'fraction.js';
import { sample } from '../model';
import type { Block, GraphBlock, Point, ResultRow } from '../model';
import { info } from '../model/notes';
import { exact, ratioToNumber, toNumber } from './exact';
import { ROOT_DIGITS } from './notation';
import { solvePolynomialPrecisely } from './polynomial';
import type { PolynomialKind, PreciseRoot } from './polynomial';
import { polynomialSteps } from './polynomialSteps';
import { fractionLines, rootLines } from './rootText';

const KIND_NAMES: Record<PolynomialKind, string> = {
  'every-x': 'بی‌شمار جواب',
  'no-solution': 'تساوی ناممکن',
  linear: 'ریشهٔ معادلهٔ درجهٔ یک',
  'two-real': 'دو ریشهٔ حقیقی',
  double: 'یک ریشهٔ مضاعف',
  'complex-pair': 'دو ریشهٔ مختلط',
  'three-real': 'سه ریشهٔ حقیقی',
  'double-and-simple': 'یک ریشهٔ مضاعف و یک ریشهٔ ساده',
  triple: 'یک ریشهٔ سه‌گانه',
  'one-real-and-complex-pair': 'یک ریشهٔ حقیقی و دو ریشهٔ مختلط',
};

/** The point above the mean of the roots: a parabola's vertex, or a cubic's point of inflection. */
function centreOf(coefficients: readonly Fraction[], rootSum: Fraction): Point {
  const x = rootSum.div(coefficients.length - 1);
  const y = coefficients.reduce((value, coefficient) => value.mul(x).add(coefficient), new Fraction(0));
  return { x: toNumber(x), y: toNumber(y) };
}

function graphOf(
  leading: number,
  precise: readonly PreciseRoot[],
  centre: Point,
  markCentre: boolean,
): GraphBlock {
  const roots = precise
    .filter(({ im }) => im >= 0n)
    .map(({ re, im, denominator, multiplicity }) => ({
      re: ratioToNumber(re, denominator),
      im: ratioToNumber(im, denominator),
      multiplicity,
    }));
  // As a product of its factors the curve stays smooth where a sum of powers would cancel.
  const curve = (x: number): number =>
    roots.reduce(
      (y, { re, im, multiplicity }) => y * (im > 0 ? (x - re) ** 2 + im * im : (x - re) ** multiplicity),
      leading,
    );
  const spread = Math.max(...roots.map(({ re, im }) => Math.max(Math.abs(re - centre.x), im)));
  const reach =
    spread > Math.abs(centre.x) / 1000 ? (markCentre ? 1.8 : 1.35) * spread : Math.abs(centre.x) || 1;
  const crossings = roots.filter(({ im }) => im === 0).map(({ re }) => ({ x: re, y: 0 }));
  const marks = [...crossings, ...(markCentre ? [centre] : [])].filter((mark, index, all) =>
    all.slice(0, index).every(({ x }) => Math.abs(x - mark.x) > reach / 20),
  );
  return { kind: 'graph', curves: [{ points: sample(curve, centre.x - reach, centre.x + reach) }], marks };
}

function noteOf(roots: readonly PreciseRoot[]): string | undefined {
  const double = roots.length > 1 ? roots.findIndex(({ multiplicity }) => multiplicity === 2) : -1;
  const notes = fractionLines(roots).map(ltr);
  if (double >= 0) notes.push(`ریشهٔ ${double === 0 ? 'اول' : 'دوم'} مضاعف است`);
  return notes.join('، ') || undefined;
}

/** The whole result of the quadratic and cubic tools. Leading zeros lower the degree. */
export function polynomialResult(typed: readonly string[]): Block[] {
  const { kind, roots } = solvePolynomialPrecisely(typed);
  const all = typed.map(exact);
  const start = all.findIndex(({ n }) => n !== 0n);
  const coefficients = start < 0 ? [] : all.slice(start);
  const [a, b] = coefficients;
  const label = KIND_NAMES[kind];
  const steps: Block = { kind: 'steps', steps: polynomialSteps(coefficients, roots) };
  if (!a || !b)
    return [{ kind: 'figure', label, value: a ? 'جواب ندارد' : 'هر عددی جواب است', tone: 'bad' }, steps];

  const degree = coefficients.length - 1;
  const rootSum = b.div(a).neg();
  const centre = centreOf(coefficients, rootSum);
  const product = toNumber((coefficients[degree] ?? b).div(a));
  const centreName = degree === 2 ? 'رأس سهمی' : 'نقطهٔ عطف';
  const rows: ResultRow[] = [
    { label: 'مجموع ریشه‌ها', symbol: '−b / a', value: toNumber(rootSum) },
    {
      label: 'حاصل‌ضرب ریشه‌ها',
      symbol: degree === 2 ? 'c / a' : '−d / a',
      value: degree === 2 ? product : -product,
    },
    { label: `طول ${centreName}`, symbol: 'x', value: centre.x },
    { label: `عرض ${centreName}`, symbol: 'y', value: centre.y },
  ].map((row) => ({ ...row, digits: ROOT_DIGITS }));

  const blocks: Block[] = [
    { kind: 'figure', label, value: rootLines(roots).join('\n'), ltr: true, note: noteOf(roots) },
  ];
  if (start > 0) {
    const text = `ضریب بزرگ‌ترین توان صفر است، پس معادله از درجهٔ ${degree === 1 ? 'یک' : 'دو'} حل شد.`;
    blocks.push(info(text));
  }
  blocks.push(steps, graphOf(toNumber(a), roots, centre, degree === 2));
  if (degree > 1) blocks.push({ kind: 'rows', rows });
  return blocks;
}
