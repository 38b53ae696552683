import { UNIT_TABLE } from './unitTable';
import type { UnitRow } from './unitTable';

export type QuantityId = keyof typeof UNIT_TABLE;

export interface Unit {
  id: string;
  quantity: QuantityId;
  symbol: string;
  name: string;
  factor: string;
  offset: string;
  pi: number;
  /** An old Iranian measure, whose size varied from town to town. */
  traditional: boolean;
}

export interface Quantity {
  id: QuantityId;
  name: string;
  icon: string;
  units: Unit[];
  /** The pair that the converter opens with. */
  from: string;
  to: string;
}

function quantity(id: QuantityId, name: string, icon: string, from: string, to: string): Quantity {
  const rows: UnitRow[] = UNIT_TABLE[id];
  const units = rows.map(([unitId, symbol, unitName, factor, extra]) => ({
    id: unitId,
    quantity: id,
    symbol,
    name: unitName,
    factor,
    offset: '0',
    pi: 0,
    traditional: false,
    ...extra,
  }));
  return { id, name, icon, units, from, to };
}

export const QUANTITIES: Readonly<Record<QuantityId, Quantity>> = {
  length: quantity('length', 'طول', 'resize', 'in', 'cm'),
  area: quantity('area', 'مساحت', 'scan', 'ha', 'm2'),
  volume: quantity('volume', 'حجم', 'cube', 'gal_us', 'l'),
  mass: quantity('mass', 'جرم', 'barbell', 'lb', 'kg'),
  temperature: quantity('temperature', 'دما', 'thermometer', 'celsius', 'fahrenheit'),
  pressure: quantity('pressure', 'فشار و تنش', 'contract', 'bar', 'psi'),
  force: quantity('force', 'نیرو', 'magnet', 'kn', 'kgf'),
  energy: quantity('energy', 'انرژی', 'battery-charging', 'kwh', 'kcal_it'),
  power: quantity('power', 'توان', 'flash', 'kw', 'hp_mech'),
  speed: quantity('speed', 'سرعت', 'speedometer', 'km_h', 'm_s'),
  density: quantity('density', 'چگالی', 'beaker', 'g_cm3', 'kg_m3'),
  angle: quantity('angle', 'زاویه', 'compass', 'deg', 'rad'),
  frequency: quantity('frequency', 'فرکانس', 'pulse', 'rpm', 'hz'),
  storage: quantity('storage', 'حجم داده', 'server', 'gbyte', 'mbyte'),
  data_rate: quantity('data_rate', 'سرعت داده', 'wifi', 'mbit_s', 'mbyte_s'),
};

export const UNITS: readonly Unit[] = Object.values(QUANTITIES).flatMap(({ units }) => units);

const unitsById = new Map(UNITS.map((unit) => [unit.id, unit]));

export const findUnit = (id: string): Unit | undefined => unitsById.get(id);

export function unitById(id: string): Unit {
  const unit = findUnit(id);
  if (!unit) throw new Error(`There is no unit "${id}".`);
  return unit;
}
