import { ltr } from '@pargar/persian';
import Fraction from 'fraction.js';
import { f, num } from '../model';
import type { Block, GraphBlock, Point, Step } from '../model';
import { exact, numerator, toNumber } from './exact';
import { determinantOf, minor, pivotColumn, solveSystemExactly, withColumn } from './linearSystem';
import type { Matrix } from './linearSystem';
import {
  decimalText,
  equated,
  exactText,
  fractionText,
  isReadableFraction,
  operand,
  spell,
  sumText,
} from './notation';

const UNKNOWNS = ['x', 'y', 'z'];
const ORDINALS = ['اول', 'دوم', 'سوم'];

const equals = (value: Fraction, digits?: number): string =>
  equated(spell(numerator(value), value.d, digits));

/** A determinant expanded along its first row. */
function expansion(name: string, matrix: Matrix, value: Fraction): string {
  const terms = (matrix[0] ?? []).map((entry, column) => {
    const sign = column === 0 ? '' : column === 1 ? ' − ' : ' + ';
    return `${sign}${operand(entry)} × ${operand(determinantOf(minor(matrix, column)))}`;
  });
  return `${name} = ${terms.join('')} ${equals(value, 20)}`;
}

function generalSolution(reduced: Matrix, size: number): Step {
  const unknowns = UNKNOWNS.slice(0, size);
  const pivots = reduced.map(pivotColumn);
  const free = unknowns.filter((_, column) => !pivots.includes(column));
  const lines = reduced.map((row) => {
    const pivot = pivotColumn(row);
    const moved = row.map((entry, column) =>
      column === pivot ? new Fraction(0) : column < size ? entry.neg() : entry,
    );
    return `${unknowns[pivot]} = ${sumText(moved, unknowns, exactText)}`;
  });
  return {
    text: `جواب عمومی، به ازای هر مقدار دلخواه ${free.join(' و ')}`,
    formula: lines.join('\n') || undefined,
  };
}

/** The lines ax + by = c, drawn around their crossing or, without one, near the origin. */
function linesGraph(rows: Matrix, crossing?: Point): GraphBlock[] {
  const { x, y } = crossing ?? { x: 0, y: 0 };
  const lines = rows.flatMap((row, index) => {
    const [a = 0, b = 0, c = 0] = row.map(toNumber);
    const norm = Math.hypot(a, b);
    return norm === 0 ? [] : { index, a: a / norm, b: b / norm, distance: crossing ? 0 : c / norm };
  });
  const reach = 2 * Math.max(Math.hypot(x, y), ...lines.map(({ distance }) => Math.abs(distance))) || 1;
  const curves = lines.map(({ index, a, b, distance }) => ({
    label: `معادلهٔ ${ORDINALS[index]}`,
    points: [-reach, reach].map((along) => ({
      x: x + a * distance - b * along,
      y: y + b * distance + a * along,
    })),
  }));
  return curves.length > 0 ? [{ kind: 'graph', curves, marks: crossing ? [crossing] : [] }] : [];
}

/** The whole result of the system tools. Each row holds an equation's coefficients and then its constant. */
export function systemResult(typed: readonly (readonly string[])[]): Block[] {
  const size = typed.length;
  const rows = typed.map((row) => row.map(exact));
  const matrix = rows.map((row) => row.slice(0, size));
  const constants = rows.flatMap((row) => row.slice(size));
  const solution = solveSystemExactly(matrix, constants);
  const { determinant, numerators } = solution;

  const steps: Step[] = [
    {
      text: 'دستگاه',
      formula: constants
        .map((value, row) => `${sumText(matrix[row] ?? [], UNKNOWNS)} = ${decimalText(value)}`)
        .join('\n'),
    },
    {
      text: size === 2 ? 'دترمینان ضریب‌ها' : 'دترمینان ضریب‌ها، با بسط نسبت به سطر اول',
      formula: expansion('D', matrix, determinant),
    },
  ];

  if (solution.kind !== 'unique') {
    const none = solution.kind === 'inconsistent';
    steps.push(
      ...(none
        ? [
            {
              text: 'دترمینان صفر است و رتبهٔ ماتریس افزوده از رتبهٔ ماتریس ضریب‌ها بیشتر است؛ یعنی معادله‌ها با هم تناقض دارند.',
            },
          ]
        : [
            {
              text: `دترمینان صفر است و رتبهٔ ماتریس ضریب‌ها و ماتریس افزوده هر دو ${num(solution.reduced.length)} است؛ یعنی معادله‌ها مستقل نیستند.`,
            },
            generalSolution(solution.reduced, size),
          ]),
    );
    return [
      {
        kind: 'figure',
        label: 'دترمینان صفر است',
        value: 'جواب یکتا ندارد',
        note: none ? 'دستگاه ناسازگار است و هیچ جوابی ندارد' : 'دستگاه بی‌شمار جواب دارد',
        tone: 'bad',
      },
      { kind: 'steps', steps },
      ...(size === 2 ? linesGraph(rows) : []),
    ];
  }

  const unknowns = numerators.map((top, column) => ({
    name: UNKNOWNS[column] ?? '',
    top,
    value: solution.x[column] ?? top,
  }));
  steps.push(
    {
      text: 'برای هر مجهول، عددهای ثابت جای ستون آن را می‌گیرند',
      formula: unknowns
        .map(({ name, top }, column) => expansion(`D${name}`, withColumn(matrix, column, constants), top))
        .join('\n'),
    },
    {
      text: 'دترمینان صفر نیست، پس قاعدهٔ کرامر جواب یکتا را می‌دهد',
      formula: unknowns
        .map(
          ({ name, top, value }) =>
            f`${name} = D${name} / D = ${decimalText(top)} / ${operand(determinant)} ${equals(value)}`,
        )
        .join('\n'),
    },
  );
  const fractions = unknowns.filter(({ value }) => isReadableFraction(value));
  const [x = 0, y = 0] = solution.x.map(toNumber);
  return [
    {
      kind: 'figure',
      label: 'جواب یکتا',
      value: unknowns.map(({ name, value }) => `${name} ${equals(value)}`).join('\n'),
      ltr: true,
      note:
        fractions.map(({ name, value }) => ltr(`${name} = ${fractionText(value)}`)).join('، ') || undefined,
    },
    { kind: 'steps', steps },
    ...(size === 2 ? linesGraph(rows, { x, y }) : []),
  ];
}
