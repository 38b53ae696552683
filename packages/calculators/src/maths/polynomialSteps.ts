import Fraction from 'fraction.js';
import { f, num } from '../model';
import type { Step } from '../model';
import { abs, logRatio, numerator, ratioToNumber, toIntegers } from './exact';
import { decimalText, equated, exactText, operand, ROOT_DIGITS, spell, sumText } from './notation';
import { depressCubic } from './polynomial';
import type { PreciseRoot } from './polynomial';
import { factorisation, rootLines, surdForm } from './rootText';

const POWERS = ['x³', 'x²', 'x'];

const rounded = (value: number): string => num(value, { digits: ROOT_DIGITS });

function quadraticSteps(a: Fraction, b: Fraction, c: Fraction, answer: string): Step[] {
  const discriminant = b.mul(b).sub(a.mul(c).mul(4));
  const [top, bottom] = [decimalText(b.neg()), operand(a.mul(2))];
  const first = {
    text: 'مبیّن (دلتا) معادله',
    formula: f`Δ = b² − 4ac = ${operand(b)}² − 4 × ${operand(a)} × ${operand(c)} ${equated(spell(numerator(discriminant), discriminant.d, 20))}`,
  };
  if (discriminant.n === 0n) {
    return [
      first,
      {
        text: 'دلتا صفر است، پس معادله یک ریشهٔ مضاعف دارد',
        formula: f`x = −b / 2a = ${top} / ${bottom}\n${answer}`,
      },
    ];
  }

  const radicand = operand(discriminant.abs());
  const [wholeA = 1n, wholeB = 0n, wholeC = 0n] = toIntegers([a, b, c]).integers;
  const surd = surdForm(wholeA, wholeB, wholeC);
  return [
    first,
    discriminant.s > 0n
      ? {
          text: 'دلتا مثبت است، پس معادله دو ریشهٔ حقیقی دارد',
          formula: f`x = (−b ± √Δ) / 2a = (${top} ± √${radicand}) / ${bottom}\n${answer}`,
        }
      : {
          text: 'دلتا منفی است، پس ریشه‌ها مختلط‌اند',
          formula: f`x = (−b ± i√|Δ|) / 2a = (${top} ± i√${radicand}) / ${bottom}\n${answer}`,
        },
    ...(surd ? [{ text: 'شکل دقیق ریشه‌ها', formula: `x = ${surd}` }] : []),
  ];
}

function cubicSteps(a: Fraction, b: Fraction, c: Fraction, d: Fraction, answer: string): Step[] {
  const [A = 1n, B = 0n, C = 0n, D = 0n] = toIntegers([a, b, c, d]).integers.map((value) => value * a.s);
  const whole = depressCubic(A, B, C, D);
  // The solver's integers, scaled back to the textbook's t³ + pt + q = 0.
  const [pBelow, qBelow] = [3n * A * A, 27n * A * A * A];
  const deltaBelow = 4n * qBelow * qBelow;
  const [p, q] = [ratioToNumber(-whole.p, pBelow), ratioToNumber(whole.q, qBelow)];
  const [aText, bText, cText, dText] = [operand(a), operand(b), operand(c), operand(d)];

  const solveForT = (): Step[] => {
    if (whole.discriminant === 0n) {
      if (whole.p === 0n) return [{ text: 'p و q هر دو صفرند، پس ریشه سه‌گانه است', formula: f`t = 0` }];
      return [
        {
          text: 'دلتا صفر است، پس یک ریشه ساده و یکی مضاعف است',
          formula: f`t = 3q / p ≈ ${rounded((3 * q) / p)}\nt = −3q / 2p ≈ ${rounded((-1.5 * q) / p)}`,
        },
      ];
    }
    const radical = Math.exp(logRatio(abs(whole.discriminant), deltaBelow) / 2);
    if (whole.discriminant < 0n) {
      const radius = rounded(2 * Math.sqrt(-p / 3));
      const angle = rounded((Math.atan2(radical, -q / 2) * 180) / Math.PI);
      return [
        {
          text: 'دلتا منفی است، پس هر سه ریشه حقیقی‌اند و از شکل مثلثاتی به دست می‌آیند',
          formula: f`r = 2√(−p / 3) ≈ ${radius}\nθ = arccos(3q / pr) ≈ ${angle}°`,
        },
        { text: 'سه مقدار t', formula: f`t = r × cos((θ + 360°k) / 3),  k = 0, 1, 2` },
      ];
    }
    const larger = Math.cbrt(Math.abs(q) / 2 + radical) * (q > 0 ? -1 : 1);
    const smaller = -p / (3 * larger);
    const [u, v] = q > 0 ? [smaller, larger] : [larger, smaller];
    return [
      {
        text: 'دلتا مثبت است، پس یک ریشه حقیقی و دو ریشه مختلط است',
        formula: f`u = ³√(−q / 2 + √Δ) ≈ ${rounded(u)}\nv = ³√(−q / 2 − √Δ) ≈ ${rounded(v)}`,
      },
      { text: 'سه مقدار t از فرمول کاردانو', formula: f`t = u + v\nt = −(u + v) / 2 ± (u − v)i√3 / 2` },
    ];
  };

  return [
    { text: 'با تغییر متغیر، جملهٔ درجهٔ دو حذف می‌شود', formula: f`x = t − b / 3a\nt³ + pt + q = 0` },
    {
      text: 'ضریب جملهٔ درجهٔ یک',
      formula: f`p = (3ac − b²) / 3a²\n= (3 × ${aText} × ${cText} − ${bText}²) / (3 × ${aText}²) ${equated(spell(-whole.p, pBelow))}`,
    },
    {
      text: 'جملهٔ ثابت',
      formula: f`q = (2b³ − 9abc + 27a²d) / 27a³\n= (2 × ${bText}³ − 9 × ${aText} × ${bText} × ${cText} + 27 × ${aText}² × ${dText}) / (27 × ${aText}³) ${equated(spell(whole.q, qBelow))}`,
    },
    {
      text: 'مبیّن (دلتا) معادله',
      formula: f`Δ = (q / 2)² + (p / 3)³ ${equated(spell(whole.discriminant, deltaBelow))}`,
    },
    ...solveForT(),
    {
      text: 'بازگشت به متغیر اصلی',
      formula: `x = ${sumText([new Fraction(1), b.div(a.mul(-3))], ['t'], exactText)}\n${answer}`,
    },
  ];
}

/** The working for an equation whose leading coefficient is not zero. */
export function polynomialSteps(coefficients: readonly Fraction[], roots: readonly PreciseRoot[]): Step[] {
  const [a, b, c, d] = coefficients;
  const equation = {
    text: 'معادله',
    formula: f`${sumText(coefficients, POWERS.slice(4 - coefficients.length))} = 0`,
  };
  if (!a) return [equation, { text: 'این تساوی به ازای هر x برقرار است.' }];
  if (!b) return [equation, { text: 'این تساوی به ازای هیچ x برقرار نیست.' }];

  const answer = rootLines(roots).join('\n');
  if (!c) {
    const formula = `x = ${decimalText(b.neg())} / ${operand(a)}\n${answer}`;
    return [equation, { text: 'قرینهٔ عدد ثابت بر ضریب x تقسیم می‌شود', formula }];
  }
  const factors = factorisation(a, roots);
  return [
    equation,
    ...(d ? cubicSteps(a, b, c, d, answer) : quadraticSteps(a, b, c, answer)),
    ...(factors ? [{ text: 'تجزیهٔ معادله', formula: f`${factors} = 0` }] : []),
  ];
}
