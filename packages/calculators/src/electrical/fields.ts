import { f, field, type FieldUnit, type Step, type WarningBlock } from '../model';
import { warning } from '../model/notes';
import { ADIABATIC_TIME_LIMIT, type Fault } from './conductors';

const scaled = (id: string, factor = 1): FieldUnit => ({ id, label: id, factor });

export const VOLTS = [scaled('V'), scaled('kV', 1000)];
export const KILOVOLTS = [scaled('kV', 1000), scaled('V')];
export const KILOAMPERES = [scaled('kA', 1000), scaled('A')];
export const KILOWATTS = [scaled('kW'), scaled('W', 0.001), scaled('MW', 1000)];
export const KILOVOLT_AMPERES = [scaled('kVA'), scaled('MVA', 1000)];
export const SECONDS = [scaled('s'), scaled('ms', 0.001)];

export const METALS = [
  { value: 'Cu', label: 'مس' },
  { value: 'Al', label: 'آلومینیوم' },
] as const;
export const INSULATIONS = [
  { value: 'PVC', label: 'PVC' },
  { value: 'XLPE', label: 'XLPE' },
] as const;

/** Fills a sibling named `voltage`. */
export const supplyField = field.choice({
  label: 'سیستم برق',
  options: [
    { value: 'three', label: 'سه‌فاز' },
    { value: 'single', label: 'تک‌فاز' },
  ],
  fills: (supply: string) => ({ voltage: supply === 'three' ? 400 : 230 }),
});

export const adiabaticStep = (fault: Fault, { area, k }: { area: number; k: number }): Step => ({
  text: 'کمترین مقطعی که گرمای جریان خطا را تحمل می‌کند',
  formula: f`S = I·√t / k\n= ${fault.current} × √${fault.seconds} / ${k} = ${area} mm²`,
});

export const slowFaultWarning = (fault: Fault | undefined): WarningBlock | undefined =>
  fault && fault.seconds > ADIABATIC_TIME_LIMIT
    ? warning(
        f`رابطهٔ آدیاباتیک برای زمان قطع تا ${ADIABATIC_TIME_LIMIT} ثانیه است. حفاظت سریع‌تری انتخاب کنید.`,
      )
    : undefined;
