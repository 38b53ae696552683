import { f, shown, type Block, type FigureBlock, type ResultRow, type Step, type TableBlock } from '../model';
import { ESTIMATE_NOTICE, info, present } from '../model/notes';
import {
  CABLE_REACTANCE,
  TEMPERATURE_COEFFICIENTS,
  WORKING_TEMPERATURES,
  type CableCheck,
  type CableOption,
  type CableRun,
  type CableSizing,
} from './buriedCable';
import { RESISTANCES } from './conductors';
import { adiabaticStep, slowFaultWarning } from './fields';

const CHECK_NAMES: Record<CableCheck, string> = {
  current: 'جریان مجاز',
  drop: 'افت ولتاژ',
  fault: 'اتصال کوتاه',
};

const named = (checks: CableCheck[]): string => checks.map((check) => CHECK_NAMES[check]).join(' و ');

function figure({ parallel }: CableRun, { chosen, decidedBy }: CableSizing): FigureBlock {
  const label = parallel > 1 ? f`سطح مقطع هر یک از ${parallel} کابل موازی` : 'سطح مقطع پیشنهادی';
  if (!chosen) {
    const note = `مقطع ۳۰۰ هم از نظر ${named(decidedBy)} کافی نیست. ${decidedBy.includes('fault') ? 'زمان قطع را کوتاه‌تر کنید.' : 'در «گزینه‌های بیشتر» کابل موازی بیفزایید.'}`;
    return { kind: 'figure', label, value: 'بیرون از جدول', tone: 'bad', note };
  }
  const note = `معیار تعیین‌کننده: ${named(decidedBy) || 'کوچک‌ترین مقطع جدول'}`;
  return { kind: 'figure', label, value: chosen.size, unit: 'mm²', note };
}

function checkRows({ fault }: CableRun, { smallest, decidedBy }: CableSizing): ResultRow[] {
  return (['current', 'drop', 'fault'] as const).map((check) => {
    const [label, size] = [CHECK_NAMES[check], smallest[check]];
    if (check === 'fault' && !fault)
      return { label, value: 'کنترل نشد', note: 'جریان و زمان قطع را در «گزینه‌های بیشتر» بنویسید.' };
    return size
      ? { label, value: size, unit: 'mm²', strong: decidedBy.includes(check) }
      : { label, value: 'بیش از ۳۰۰', tone: 'bad' };
  });
}

function neighbours({ options, chosen }: CableSizing, option: CableOption): TableBlock {
  const index = options.indexOf(option);
  const near = options.slice(Math.max(0, index - 2), index + 3);
  return {
    kind: 'table',
    columns: [
      { label: 'مقطع', unit: 'mm²' },
      { label: 'جریان مجاز', unit: 'A', decimals: 1 },
      { label: 'افت', unit: '%', digits: 3 },
      { label: 'نتیجه' },
    ],
    rows: near.map(({ size, ampacity, dropPercent, failed }) => [
      size,
      ampacity,
      dropPercent,
      failed.length > 0 ? 'ناکافی' : 'کافی',
    ]),
    highlight: chosen && near.indexOf(chosen),
  };
}

function working(run: CableRun, sizing: CableSizing, option: CableOption, power?: number): Step[] {
  const { temperature, soil, grouping, faultArea } = sizing;
  const hot = WORKING_TEMPERATURES[run.insulation];
  const three = run.phases === 3;
  const path = three ? f`√3` : f`2`;
  const cables = run.parallel > 1 ? f`${run.parallel} × ` : '';
  const against = run.breaker === undefined ? f`Ib = ${run.current}` : f`In = ${run.breaker}`;
  return present<Step>(
    power !== undefined && {
      text: 'جریان بار',
      formula: f`Ib = ${1000 * power} / (${three ? f`√3 × ` : ''}${run.voltage} × ${run.powerFactor}) = ${run.current} A`,
    },
    {
      text: f`ضریب‌های جدول برای خاک ${temperature[0]} درجه، مقاومت حرارتی ${soil[0]} و ${grouping[0]} مدار`,
      formula: f`kT = ${temperature[1]},  kS = ${soil[1]},  kG = ${grouping[1]}`,
    },
    {
      text: f`جریان مجاز مقطع ${option.size}، که در جدول ${option.tabulated} آمپر است`,
      formula: [
        f`Iz = ${cables}${option.tabulated} × ${temperature[1]} × ${soil[1]} × ${grouping[1]} = ${option.ampacity} A`,
        `Iz ${option.failed.includes('current') ? '<' : '≥'} ${against} A`,
      ].join('\n'),
    },
    {
      text: f`مقاومت هادی در ${hot} درجه`,
      formula: f`R = ${shown(RESISTANCES[run.metal][option.size])} × (1 + ${TEMPERATURE_COEFFICIENTS[run.metal]} × ${hot - 20})\n= ${option.resistance} Ω/km`,
    },
    {
      text: 'افت ولتاژ، با طول به کیلومتر',
      formula: [
        'Z = R·cos φ + X·sin φ',
        f`= ${option.resistance} × ${run.powerFactor} + ${CABLE_REACTANCE} × ${Math.sqrt(1 - run.powerFactor ** 2)}`,
        `ΔV = ${path} × I × L × Z`,
        f`= ${path} × ${run.current / run.parallel} × ${run.length / 1000} × ${option.impedance} = ${option.drop} V`,
        f`100 × ΔV / ${run.voltage} = ${option.dropPercent}٪ ${option.failed.includes('drop') ? '>' : '≤'} ${run.allowedDrop}٪`,
      ].join('\n'),
    },
    run.fault && faultArea && adiabaticStep(run.fault, faultArea),
  );
}

/** `power` is the load in kW, when the user gave that and not a current. */
export function buriedCableResult(run: CableRun, sizing: CableSizing, power?: number): Block[] {
  const { chosen, options } = sizing;
  const worked = chosen ?? shown(options[options.length - 1]);
  return present<Block>(
    figure(run, sizing),
    slowFaultWarning(run.fault),
    {
      kind: 'rows',
      rows: present<ResultRow>(
        { label: 'جریان بار', symbol: 'Ib', value: run.current, unit: 'A', digits: 4 },
        chosen && {
          label: 'جریان مجاز اصلاح‌شده',
          symbol: 'Iz',
          note: 'کلید حفاظتی نباید از این بزرگ‌تر باشد.',
          value: chosen.ampacity,
          unit: 'A',
          digits: 4,
        },
        chosen && { label: 'افت ولتاژ', symbol: 'ΔV', value: chosen.drop, unit: 'V', digits: 3 },
        chosen && { label: 'درصد افت ولتاژ', value: chosen.dropPercent, unit: '%', digits: 3 },
      ),
    },
    { kind: 'rows', title: 'کمترین مقطع برای هر معیار', rows: checkRows(run, sizing) },
    info(
      f`با خاک ${sizing.temperature[0]} درجه، مقاومت حرارتی ${sizing.soil[0]} و عمق ۷۰ سانتی‌متر حساب شد. کاتالوگی که خاک مرطوب‌تری فرض کند، جریان بیشتری می‌دهد.`,
    ),
    {
      kind: 'tabs',
      tabs: [
        { label: 'راه‌حل', blocks: [{ kind: 'steps', steps: working(run, sizing, worked, power) }] },
        { label: 'مقطع‌های نزدیک', blocks: [neighbours(sizing, worked)] },
      ],
    },
    ESTIMATE_NOTICE,
  );
}
