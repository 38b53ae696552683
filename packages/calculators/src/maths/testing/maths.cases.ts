import Fraction from 'fraction.js';
import { check, same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';
import { resultOf } from '../../model/testing/typeInto';
import { exact, ratioToNumber, toNumber } from '../exact';
import { solveSystemExactly } from '../linearSystem';
import { cubicTool, quadraticTool } from '../polynomialTools';
import { threeUnknownsTool, twoUnknownsTool } from '../systemTools';
import { solveLinearSystem, solvePolynomial } from './inDoubles';
import { EQUATIONS, SYSTEMS } from './references';
import { allClose, casesOf, rowsIn } from './rowsIn';

const equation = (coefficients: string[]) =>
  resultOf(coefficients.length === 3 ? quadraticTool : cubicTool, { coefficients: [coefficients] });
const system = (coefficients: string[][]) =>
  resultOf(coefficients.length === 2 ? twoUnknownsTool : threeUnknownsTool, { coefficients });

function checkRoots(coefficients: string[], [kind]: string[], roots: string[]) {
  const solution = solvePolynomial(coefficients);
  same(solution.kind, kind);
  same(solution.roots.length, new Set(roots).size, 'distinct roots');
  allClose(
    solution.roots.flatMap(({ re, im, multiplicity }) => Array(multiplicity).fill([re, im]).flat()),
    roots.flatMap((root) => [...root.split(','), '0'].slice(0, 2)),
  );
}

const EXTREME_EQUATIONS = rowsIn(`
1e300 -3e300 2e300 | two-real | 1 2
1e-200 1 1e-200 | two-real | -1e200 -1e-200
1 -1e150 1e150 -1 | three-real | 1e-150 1 1e150
1e-300 0 0 8 | one-real-and-complex-pair | -2e100 1e100,1.7320508075688772e100 1e100,-1.7320508075688772e100
`);

const WORDING = [
  ['1 2 5', 'x = −۱ ± ۲i'],
  ['1 -2 0.9999999999999999', 'x₁ = ۰٫۹۹۹۹۹۹۹۹\nx₂ = ۱٫۰۰۰۰۰۰۰۱'],
  ['1 0 1', 'x = ±i'],
  ['1 -1 -1', 'x = (۱ ± √۵) / ۲'],
  ['-2 4 -6', 'x = ۱ ± i√۲'],
  ['3 -7 0', '۳x(x − ۷ / ۳) = ۰'],
  ['1 -2 0.999999999999999999999999999999999999', 'x₁ = ۰٫۹۹۹۹۹۹۹۹۹۹۹۹۹۹۹۹۹۹\nx₂ = ۱٫۰۰۰۰۰۰۰۰۰۰۰۰۰۰۰۰۰۱'],
  ['1 100000000 1', 'x₁ ≈ −۱۰۰٬۰۰۰٬۰۰۰\nx₂ ≈ −۱×۱۰⁻⁸'],
  ['1 0 -3 2', '(x + ۲)(x − ۱)² = ۰'],
  ['1 0 6 -20', 'x₁ = ۲\nx₂, x₃ = −۱ ± ۳i'],
  ['1 0 6 -20', 'u = ³√(−q / ۲ + √Δ) ≈ ۲٫۷۳۲۰۵۰۸\nv = ³√(−q / ۲ − √Δ) ≈ −۰٫۷۳۲۰۵۰۸۱'],
  ['0 0 5', 'جواب ندارد'],
  ['3 7 1 | 2 -5 4', 'x ≈ ۱٫۱۳۷۹۳۱\ny ≈ −۰٫۳۴۴۸۲۷۵۹'],
  ['1 2 3 6 | 4 5 6 15 | 7 8 9 24', 'x = z\ny = −۲z + ۳'],
];

export const cases: Case[] = [
  ...casesOf('equation', EQUATIONS, (coefficients, kind, roots) => {
    checkRoots(coefficients, kind, roots);
    same(equation(coefficients).figure.tone === 'bad', roots.length === 0);
  }),
  ...casesOf('equation that overflows a double', EXTREME_EQUATIONS, checkRoots),
  ...casesOf('system', SYSTEMS, ([kind], x, determinants, ...rows) => {
    const [A, b] = [rows.map((row) => row.slice(0, -1)), rows.flatMap((row) => row.slice(-1))];
    const solution = solveSystemExactly(
      A.map((row) => row.map(exact)),
      b.map(exact),
    );
    same(solution.kind, kind);
    same([solution.determinant, ...solution.numerators], determinants.map(exact));
    same(solution.x?.map((value) => value.toFraction()) ?? [], x);
    same(solveLinearSystem(A, b), {
      kind: kind === 'unique' ? kind : 'no-unique-solution',
      x: x.map((value) => toNumber(new Fraction(value))),
    });
    same(system(rows).figure.value === 'جواب یکتا ندارد', kind !== 'unique');
  }),
  ...WORDING.map(([typed, text]) => ({
    name: `${typed} shows ${text}`,
    run() {
      const [rows] = rowsIn(typed);
      const { figure, blocks } = rows.length > 1 ? system(rows) : equation(rows[0]);
      const shown = [
        figure.value,
        ...blocks.flatMap((block) => block.steps ?? []).map((step) => step.formula),
      ];
      check(shown.includes(text), shown.join('\n'));
    },
  })),
  {
    name: 'integers beyond 2^63 become the nearest double',
    run: () =>
      same([ratioToNumber(10n ** 19n, 1n), ratioToNumber(-(10n ** 400n), 10n ** 401n)], [1e19, -0.1]),
  },
];
