import {
  f,
  num,
  sample,
  type Block,
  type GraphBlock,
  type ResultRow,
  type Step,
  type WarningBlock,
} from '../model';
import { ESTIMATE_NOTICE, present, warning } from '../model/notes';
import {
  orificeFlow,
  pressureRatio,
  type OrificeFlow,
  type OrificeInput,
  type OrificeLimit,
} from './orifice';

/** What the fluid's choice adds to a result. */
export interface FluidNotes {
  step?: Step;
  caution?: WarningBlock;
}

function limitText(limit: OrificeLimit, input: OrificeInput, flow: OrificeFlow): string {
  switch (limit) {
    case 'd':
      return f`قطر سوراخ ${input.boreDiameter * 1000} میلی‌متر است و روش از 12.5 میلی‌متر به بالا اعتبار دارد.`;
    case 'D':
      return f`قطر لوله ${input.pipeDiameter * 1000} میلی‌متر است و روش از 50 تا 1000 میلی‌متر اعتبار دارد.`;
    case 'beta':
      return f`نسبت قطر ${flow.beta} است و روش از 0.1 تا 0.75 اعتبار دارد.`;
    case 'Re':
      return f`عدد رینولدز ${flow.reynolds} است و روش برای این اوریفیس از ${flow.minimumReynolds} به بالا اعتبار دارد.`;
    case 'pressure_ratio':
      return f`نسبت فشار پایین‌دست به بالادست ${pressureRatio(input)} است و روش از 0.75 به بالا اعتبار دارد.`;
  }
}

function working(input: OrificeInput, flow: OrificeFlow): Step[] {
  const { pipeDiameter, boreDiameter, differentialPressure, density, viscosity, gas } = input;
  const { beta, dischargeCoefficient, expansibility, massFlow } = flow;
  const area = (Math.PI / 4) * boreDiameter ** 2;
  const approach = 1 / Math.sqrt(1 - beta ** 4);
  return [
    {
      text: 'نسبت قطر، ضریب سرعت ورود و سطح سوراخ',
      formula: f`β = d / D = ${boreDiameter * 1000} / ${pipeDiameter * 1000} = ${beta}\nE = 1 / √(1 − β⁴) = ${approach}\nA = π·d² / 4 = ${area} m²`,
    },
    gas
      ? {
          text: 'ضریب انبساط گاز',
          formula: f`ε = 1 − (0.351 + 0.256 β⁴ + 0.93 β⁸)\n× (1 − ${pressureRatio(input)}^(1 / ${gas.isentropicExponent})) = ${expansibility}`,
        }
      : { text: 'مایع منبسط نمی‌شود', formula: f`ε = 1` },
    {
      text: 'ضریب تخلیه از رابطهٔ ریدر-هریس و گالاگر می‌آید و چون به عدد رینولدز وابسته است، هر دو با تکرار پیدا می‌شوند',
      formula: f`Re = 4·qm / (π·μ·D)\n= 4 × ${massFlow} / (π × ${viscosity} × ${pipeDiameter})\n= ${flow.reynolds}\nC = ${dischargeCoefficient}`,
    },
    {
      text: 'دبی جرمی',
      formula: f`qm = C × E × ε × A × √(2·Δp·ρ)\n= ${dischargeCoefficient} × ${approach} × ${expansibility} × ${area}\n× √(2 × ${differentialPressure} × ${density}) = ${massFlow} kg/s`,
    },
  ];
}

function flowCurve(input: OrificeInput, flow: OrificeFlow): GraphBlock {
  const millibar = input.differentialPressure / 100;
  const flowAt = (x: number): number =>
    orificeFlow({ ...input, differentialPressure: Math.min(x * 100, input.differentialPressure) }).massFlow;
  return {
    kind: 'graph',
    title: 'دبی جرمی بر حسب اختلاف فشار',
    curves: [{ points: sample(flowAt, millibar / 20, millibar, 19) }],
    marks: [{ x: millibar, y: flow.massFlow, label: 'نقطهٔ کار' }],
    xLabel: 'mbar',
    yLabel: 'kg/s',
  };
}

export function orificeResult(found: 'flow' | 'bore', input: OrificeInput, fluid: FluidNotes): Block[] {
  const flow = orificeFlow(input);
  const valid = flow.violations.length === 0;
  const hourly = flow.volumeFlow * 3600;
  const usual =
    found === 'flow'
      ? `برابر ${num(hourly, { digits: 4 })} متر مکعب در ساعت، در شرایط خط`
      : `با نسبت قطر ${num(flow.beta, { digits: 3 })}`;
  const note = valid ? usual : 'بیرون از محدودهٔ روش؛ به این عدد تکیه نکنید.';
  const tone = valid ? undefined : 'bad';
  const search = found === 'bore' && {
    text: 'قطر سوراخ با نصف کردن پیاپی بازه پیدا شد. گام‌های بعد نشان می‌دهند که همان دبی را می‌دهد',
    formula: f`d = ${input.boreDiameter * 1000} mm`,
  };
  return present<Block>(
    found === 'flow'
      ? { kind: 'figure', label: 'دبی جرمی', value: flow.massFlow, unit: 'kg/s', digits: 4, note, tone }
      : {
          kind: 'figure',
          label: 'قطر سوراخ اوریفیس',
          value: input.boreDiameter * 1000,
          unit: 'mm',
          note,
          tone,
        },
    ...flow.violations.map((limit) => warning(limitText(limit, input, flow))),
    fluid.caution,
    {
      kind: 'rows',
      rows: present<ResultRow>(
        {
          label: 'دبی حجمی',
          value: hourly,
          unit: 'm³/h',
          digits: 4,
          strong: true,
          note: input.gas && 'در فشار و دمای بالادست',
        },
        { label: 'دبی جرمی در ساعت', value: flow.massFlow * 3600, unit: 'kg/h', digits: 4 },
        {
          label: 'ضریب تخلیه',
          symbol: 'C',
          value: flow.dischargeCoefficient,
          note: valid ? `با عدم قطعیت ${num(flow.uncertainty, { decimals: 2 })}٪` : undefined,
        },
        input.gas && { label: 'ضریب انبساط', symbol: 'ε', value: flow.expansibility },
        { label: 'نسبت قطر', symbol: 'β', value: flow.beta, digits: 4 },
        { label: 'عدد رینولدز', symbol: 'Re', value: flow.reynolds, digits: 4 },
        { label: 'افت فشار دائمی', value: flow.permanentLoss / 100, unit: 'mbar', digits: 4 },
      ),
    },
    {
      kind: 'tabs',
      tabs: [
        {
          label: 'راه‌حل',
          blocks: [{ kind: 'steps', steps: present<Step>(fluid.step, search, ...working(input, flow)) }],
        },
        { label: 'نمودار', blocks: [flowCurve(input, flow)] },
      ],
    },
    ESTIMATE_NOTICE,
  );
}
