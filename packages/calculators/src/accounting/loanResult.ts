import { effectiveRate } from '../economics/factors';
import { abs, total } from '../maths/exact';
import { bracketed } from '../maths/notation';
import { f, num } from '../model';
import type { Block, Context, FigureBlock, ResultRow, SeriesBlock, Step, WarningBlock } from '../model';
import { info, warning } from '../model/notes';
import { annuityLoan, oldFormulaLoan, qarzLoan, trueMonthlyRate } from './loan';
import type { FeeLayout, Loan, LoanTerms } from './loan';

type Writers = Pick<Context, 'money' | 'amount'>;

interface Report {
  loan: Loan;
  /** «سود» or «کارمزد». */
  chargeName: string;
  monthlyRate: number;
  rows: ResultRow[];
  steps: Step[];
  notes?: WarningBlock[];
}

const MOST_MONTHLY_BARS = 24;

function chartOf({ rows }: Loan, chargeName: string): SeriesBlock {
  const span = rows.length > MOST_MONTHLY_BARS ? 12 : 1;
  const bars = Array.from({ length: Math.ceil(rows.length / span) }, (_, bar) =>
    rows.slice(bar * span, (bar + 1) * span),
  );
  return {
    kind: 'stackedBars',
    title: `اصل و ${chargeName} در هر ${span === 1 ? 'ماه' : 'سال'}`,
    categories: bars.map((_, bar) => bar + 1),
    series: [
      { label: 'اصل', values: bars.map((bar) => total(bar.map((row) => row.principal))) },
      { label: chargeName, values: bars.map((bar) => total(bar.map((row) => row.charge))) },
    ],
  };
}

function blocksOf(
  { loan, chargeName, monthlyRate, rows, steps, notes = [] }: Report,
  { money }: Writers,
): Block[] {
  const figure: FigureBlock = {
    kind: 'figure',
    label: 'قسط ماهانه',
    value: loan.installment,
    note: `${chargeName} کل: ${money(loan.totalCharge)}`,
  };
  return [
    figure,
    ...notes,
    {
      kind: 'rows',
      rows: [
        { label: 'قسط آخر', value: loan.lastInstallment },
        { label: `${chargeName} کل`, value: loan.totalCharge },
        { label: 'جمع بازپرداخت', value: loan.totalPaid, strong: true },
        ...rows,
        { label: 'نرخ مؤثر سالانه', value: 100 * effectiveRate(12 * monthlyRate, 12), unit: '٪', digits: 4 },
      ],
    },
    {
      kind: 'tabs',
      tabs: [
        { label: 'نمودار', blocks: [chartOf(loan, chargeName)] },
        {
          label: 'جدول اقساط',
          blocks: [
            {
              kind: 'table',
              columns: ['ماه', 'قسط', chargeName, 'اصل', 'مانده'].map((label) => ({ label })),
              rows: loan.rows.map((row) => [row.month, row.payment, row.charge, row.principal, row.balance]),
              totals: ['جمع', loan.totalPaid, loan.totalCharge, loan.totalPaid - loan.totalCharge, ''],
            },
          ],
        },
        { label: 'راه‌حل', blocks: [{ kind: 'steps', steps }] },
      ],
    },
  ];
}

const trueRateRow = (monthlyRate: number): ResultRow => ({
  label: 'نرخ واقعی سالانه',
  value: 1200 * monthlyRate,
  unit: '٪',
  decimals: 2,
  note: 'برای مقایسه با نرخ وام‌های فرمول جدید',
});

const SETTLEMENT: Step = {
  text: 'مبلغ‌ها به ریال گرد می‌شوند و قسط آخر باقی‌مانده را تسویه می‌کند تا مانده دقیقاً صفر شود.',
};

export function annuityResult(terms: LoanTerms, writers: Writers): Block[] {
  const { amount, money } = writers;
  const loan = annuityLoan(terms);
  const percent = Number(terms.annualPercent);
  const monthlyRate = percent / 1200;
  const [P, A, r] = [amount(terms.principal), amount(loan.installment), num(monthlyRate, { digits: 8 })];
  const gain = Math.expm1(terms.months * Math.log1p(monthlyRate));
  const q = num(1 + gain, { digits: 10 });
  const firstCharge = loan.rows[0]?.charge ?? 0n;
  const steps: Step[] =
    percent === 0
      ? [
          {
            text: 'وام سود ندارد، پس اصل آن بر تعداد قسط‌ها تقسیم می‌شود',
            formula: f`A = P / n = ${P} / ${terms.months} = ${A}`,
          },
        ]
      : [
          { text: 'نرخ ماهانه', formula: f`r = ${num(percent, { digits: 12 })} / 1200 = ${r}` },
          {
            text: 'رشد یک ریال تا پایان وام',
            formula: f`q = (1 + r)ⁿ = (1 + ${r})^${terms.months} = ${q}`,
          },
          {
            text: 'قسط ماهانه',
            formula: f`A = P × r × q / (q − 1)\n= ${P} × ${r} × ${q} / ${bracketed(num(gain, { digits: 10 }))}\n≈ ${A}`,
          },
          {
            text: 'سود هر ماه از ماندهٔ همان ماه حساب می‌شود و بقیهٔ قسط از اصل کم می‌کند. سود ماه اول',
            formula: f`${P} × ${r} = ${amount(firstCharge)}`,
          },
          {
            text: 'سود کل، جمع قسط‌ها منهای اصل وام است',
            formula: f`${amount(loan.totalPaid)} − ${P} = ${amount(loan.totalCharge)}`,
          },
        ];
  const drifts = 100n * abs(loan.lastInstallment - loan.installment) > loan.installment;
  const notes: WarningBlock[] = drifts
    ? [
        warning(
          `با این مبلغ، نرخ و مدت، اثر گرد کردن قسط‌ها به ریال روی هم جمع می‌شود و قسط آخر ${money(loan.lastInstallment)} است.`,
        ),
      ]
    : [];
  return blocksOf(
    { loan, chargeName: 'سود', monthlyRate, rows: [], steps: [...steps, SETTLEMENT], notes },
    writers,
  );
}

export function oldFormulaResult(terms: LoanTerms, writers: Writers): Block[] {
  const { amount } = writers;
  const loan = oldFormulaLoan(terms);
  const monthlyRate = trueMonthlyRate(loan);
  const [P, I, R] = [
    amount(terms.principal),
    amount(loan.totalCharge),
    num(Number(terms.annualPercent), { digits: 12 }),
  ];
  const steps = [
    {
      text: 'سود کل',
      formula: f`I = P × R × (n + 1) / 2400\n= ${P} × ${R} × ${terms.months + 1} / 2400 = ${I}`,
    },
    {
      text: 'قسط ماهانه',
      formula: f`A = (P + I) / n\n= (${P} + ${I}) / ${terms.months} = ${amount(loan.installment)}`,
    },
    { text: 'در جدول اقساط، سود به‌تساوی میان قسط‌ها پخش شده است.' },
    SETTLEMENT,
  ];
  return blocksOf({ loan, chargeName: 'سود', monthlyRate, rows: [trueRateRow(monthlyRate)], steps }, writers);
}

export function qarzResult(terms: LoanTerms, layout: FeeLayout, writers: Writers): Block[] {
  const { amount } = writers;
  const loan = qarzLoan(terms, layout);
  const monthlyRate = trueMonthlyRate(loan);
  const percent = num(Number(terms.annualPercent), { digits: 12 });
  const fees = loan.rows
    .filter((row) => row.charge > 0n)
    .map(({ month, balance, principal, charge }) => {
      const monthsLeft = terms.months - month + 1;
      const share = monthsLeft < 12 ? f` × ${monthsLeft} / 12` : '';
      return f`${amount(balance + principal)} × ${percent}%${share} = ${amount(charge)}`;
    });
  const steps = [
    {
      text:
        loan.layout === 'fee-added'
          ? 'اصل وام در همهٔ ماه‌ها به‌تساوی پرداخت می‌شود'
          : 'ماه اول هر سال فقط کارمزد دارد و اصل وام در ماه‌های دیگر پرداخت می‌شود',
      formula: f`${amount(terms.principal)} / ${loan.principalInstallments} = ${amount(loan.installment)}`,
    },
    ...(fees.length > 0
      ? [{ text: 'کارمزد هر سال، از ماندهٔ اصل در آغاز همان سال', formula: fees.join('\n') }]
      : []),
    SETTLEMENT,
  ];
  const rows = [
    { label: 'پرداخت ماه اول', value: loan.rows[0]?.payment ?? 0n },
    { label: 'تعداد قسط‌های اصل', value: loan.principalInstallments },
    trueRateRow(monthlyRate),
  ];
  const notes: WarningBlock[] =
    loan.layout !== layout && fees.length > 0
      ? [info('ماه آخر این وام، ماه کارمزد است؛ برای همین کارمزد همراه قسط حساب شد.')]
      : [];
  return blocksOf({ loan, chargeName: 'کارمزد', monthlyRate, rows, steps, notes }, writers);
}
