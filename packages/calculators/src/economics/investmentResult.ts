import { ltr } from '@pargar/persian';
import { bracketed } from '../maths/notation';
import { f, num, sample } from '../model';
import type { Block, GraphBlock, ResultRow, Step, WarningBlock } from '../model';
import { warning } from '../model/notes';
import type { Appraisal } from './investment';
import { AMOUNT } from './limits';

/** The flows and the discount rate as doubles, for display only. */
interface Plan {
  flows: readonly number[];
  rate: number;
}

const text = (value: number): string => num(value, AMOUNT);

/** The fewest digits that tell the rates apart, from one another and from −100%. */
function digitsFor(rates: readonly number[], digits = 5): number {
  const distinct = new Set([-1, ...rates].map((rate) => num(100 * rate, { digits }))).size > rates.length;
  return distinct || digits >= 15 ? digits : digitsFor(rates, digits + 1);
}

function measures({
  irr,
  mirr,
  euaw,
  nfv,
  payback,
  discountedPayback,
  benefitCostRatio,
}: Appraisal): ResultRow[] {
  const digits = digitsFor(irr);
  const rates = irr.map((rate, index) => ({
    label: `نرخ بازده داخلی${irr.length > 1 ? ` ${num(index + 1)}` : ''}`,
    symbol: 'IRR',
    value: 100 * rate,
    unit: '٪',
    digits,
  }));
  const time = (label: string, value: number | null): ResultRow =>
    value === null ? { label, value: 'برنمی‌گردد' } : { label, value, unit: 'دوره', digits: 4 };
  return [
    ...(rates.length > 0 ? rates : [{ label: 'نرخ بازده داخلی', symbol: 'IRR', value: 'ندارد' }]),
    {
      label: 'نرخ بازده تعدیل‌شده',
      symbol: 'MIRR',
      ...(mirr === null ? { value: 'ندارد' } : { value: 100 * mirr, unit: '٪' }),
    },
    { label: 'ارزش یکنواخت سالانه', symbol: 'EUAW', value: euaw, ...AMOUNT },
    { label: 'ارزش خالص آتی', symbol: 'NFV', value: nfv, ...AMOUNT },
    { label: 'نسبت منافع به مخارج', symbol: 'B/C', value: benefitCostRatio ?? 'تعریف‌نشده' },
    time('بازگشت سرمایه، ساده', payback),
    time('بازگشت سرمایه، تنزیلی', discountedPayback),
  ];
}

function rateWarnings({ irr, signChanges }: Appraisal, { flows }: Plan): WarningBlock[] {
  const warn = (message: string): WarningBlock[] => [warning(message)];
  if (signChanges === 0)
    return warn(
      'همهٔ جریان‌ها هم‌علامت‌اند، پس نرخ بازده وجود ندارد. سرمایه‌گذاری و هزینه‌ها را منفی بنویسید.',
    );
  if (irr.length === 0)
    return warn(
      'ارزش خالص فعلی در هیچ نرخی صفر نمی‌شود، پس نرخ بازده داخلی وجود ندارد. با NPV یا MIRR تصمیم بگیرید.',
    );
  if (irr.length > 1)
    return warn(
      `این جریان نقدی ${num(irr.length)} نرخ بازده داخلی دارد و هیچ‌کدام به‌تنهایی معیار نیست. با NPV یا MIRR تصمیم بگیرید.`,
    );
  if (signChanges % 2 === 0)
    return warn(
      'ارزش خالص فعلی در نرخ بازده داخلی فقط به صفر می‌رسد و علامتش عوض نمی‌شود. با NPV یا MIRR تصمیم بگیرید.',
    );
  if ((flows.find((flow) => flow !== 0) ?? 0) > 0)
    return warn(
      'این جریان مانند وام با دریافت آغاز می‌شود، پس نرخ بازده داخلی هزینهٔ پول است و هرچه کمتر باشد بهتر است.',
    );
  return [];
}

function profile({ npv, irr }: Appraisal, { flows, rate }: Plan): GraphBlock {
  // Below this rate the last flow grows a hundredfold and would flatten the rest of the curve.
  const floor = Math.min(rate, Math.max(-0.9, 100 ** (-1 / (flows.length - 1)) - 1));
  const crossings = irr.filter((root) => root > floor);
  const from = Math.max(floor, 1.25 * Math.min(0, rate, ...crossings));
  const to = 1.5 * Math.max(0, rate, ...crossings) || 0.1;
  const curve = (percent: number): number =>
    flows.reduceRight((sum, flow) => sum / (1 + percent / 100) + flow, 0);
  const atRate = npv === 0 ? [] : [{ x: 100 * rate, y: npv, label: 'NPV' }];
  return {
    kind: 'graph',
    title: 'ارزش خالص فعلی در نرخ‌های مختلف',
    xLabel: 'نرخ (درصد)',
    curves: [{ points: sample(curve, 100 * from, 100 * to, 48) }],
    marks: [...crossings.map((root) => ({ x: 100 * root, y: 0, label: 'IRR' })), ...atRate],
  };
}

function discountedSum({ flows, rate }: Plan): string {
  const base = bracketed(num(1 + rate, { digits: 12 }));
  const dated = flows.map((flow, period) => ({ flow, period })).filter(({ flow }) => flow !== 0);
  const long = dated.length > 7;
  return (long ? [...dated.slice(0, 4), ...dated.slice(-1)] : dated)
    .map(({ flow, period }, index) => {
      const signed = index === 0 ? text(flow) : `${flow < 0 ? '−' : '+'} ${text(Math.abs(flow))}`;
      const discount = period === 0 ? '' : period === 1 ? ` / ${base}` : ` / ${base}^${num(period)}`;
      return (long && index === 4 ? '+ … ' : '') + signed + discount;
    })
    .join(' ');
}

function working(appraisal: Appraisal, plan: Plan): Step[] {
  const {
    npv,
    euaw,
    irr,
    mirr,
    payback,
    presentInflows,
    presentOutflows,
    futureInflows,
    benefitCostRatio,
    balances,
  } = appraisal;
  const periods = plan.flows.length - 1;
  const steps: Step[] = [
    {
      text: 'هر جریان به امروز تنزیل و همه با هم جمع می‌شود',
      formula: `NPV = ${discountedSum(plan)}\n= ${text(npv)}`,
    },
    {
      text: 'ارزش یکنواخت سالانه',
      formula: `EUAW = NPV × (A/P)${npv === 0 ? '' : ` = ${text(npv)} × ${text(euaw / npv)}`} = ${text(euaw)}`,
    },
  ];
  if (irr.length > 0) {
    const digits = digitsFor(irr);
    steps.push({
      text: `نرخ بازده داخلی ریشهٔ معادلهٔ ${ltr(f`NPV = 0`)} است`,
      formula: irr.map((rate) => `IRR = ${num(100 * rate, { digits })}%`).join('\n'),
    });
  }
  if (mirr !== null) {
    steps.push({
      text: 'ارزش آتی دریافت‌ها نسبت به ارزش فعلی پرداخت‌ها',
      formula: f`MIRR = (${text(futureInflows)} / ${text(presentOutflows)})^(1 / ${periods}) − 1 = ${100 * mirr}%`,
    });
  }
  if (benefitCostRatio !== null) {
    steps.push({
      text: 'ارزش فعلی دریافت‌ها نسبت به ارزش فعلی پرداخت‌ها',
      formula: f`B/C = ${text(presentInflows)} / ${text(presentOutflows)} = ${benefitCostRatio}`,
    });
  }
  if (payback) {
    const last = balances.map((balance) => balance < 0).lastIndexOf(true);
    steps.push({
      text: 'بازگشت سادهٔ سرمایه: آخرین دوره با جمع منفی، و کسری از دورهٔ بعد',
      formula: f`${last} + ${text(-(balances[last] ?? 0))} / ${text(plan.flows[last + 1] ?? 0)} = ${payback}`,
    });
  }
  return steps;
}

export function investmentResult(appraisal: Appraisal, plan: Plan): Block[] {
  const { npv, balances, discountedBalances } = appraisal;
  const verdict = npv > 0 ? 'اقتصادی است' : npv < 0 ? 'اقتصادی نیست' : 'سربه‌سر است';
  return [
    {
      kind: 'figure',
      label: 'ارزش خالص فعلی',
      value: npv,
      ...AMOUNT,
      note: `طرح با نرخ ${text(100 * plan.rate)}٪ ${verdict}`,
      tone: npv < 0 ? 'bad' : undefined,
    },
    ...rateWarnings(appraisal, plan),
    { kind: 'rows', rows: measures(appraisal) },
    {
      kind: 'tabs',
      tabs: [
        {
          label: 'نمودار',
          blocks: [
            { kind: 'cashFlow', title: 'نمودار جریان نقدی', flows: plan.flows },
            profile(appraisal, plan),
          ],
        },
        {
          label: 'جدول',
          blocks: [
            {
              kind: 'table',
              columns: ['دوره', 'جریان', 'ارزش فعلی', 'جمع ساده', 'جمع تنزیلی'].map((label) => ({
                label,
                ...AMOUNT,
              })),
              rows: plan.flows.map((flow, period) => [
                period,
                flow,
                flow / (1 + plan.rate) ** period,
                balances[period] ?? 0,
                discountedBalances[period] ?? 0,
              ]),
            },
          ],
        },
        { label: 'راه‌حل', blocks: [{ kind: 'steps', steps: working(appraisal, plan) }] },
      ],
    },
  ];
}
