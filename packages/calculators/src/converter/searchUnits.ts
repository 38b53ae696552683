import { foldKey, foldText, matchesQuery, parseNumber, stripInvisible } from '@pargar/persian';
import { QUANTITIES, UNITS } from './units';
import type { Quantity, Unit } from './units';

/** What people say, where it differs from the unit's name. */
const SPOKEN: Record<string, string[]> = {
  cm: ['سانت'],
  um: ['um'],
  in: ['inch'],
  ft: ['پا', 'foot', 'feet'],
  kg: ['کیلو'],
  tonne: ['ton'],
  ozt: ['انس'],
  cm3: ['cc'],
  celsius: ['سلسیوس', 'درجه سانتیگراد'],
  fahrenheit: ['فارنهایت'],
  psi: ['پی اس آی'],
  kgf_cm2: ['کیلوگرم بر سانتیمتر مربع', 'kg/cm2'],
  mbyte: ['مگ'],
  gbyte: ['گیگ'],
  kbit_s: ['kbps'],
  mbit_s: ['mbps'],
  gbit_s: ['gbps'],
};

let keysByUnit: Map<Unit, string[]> | undefined;

function keysOf(unit: Unit): string[] {
  keysByUnit ??= new Map(
    UNITS.map((each) => {
      const names = [each.symbol.replace(/ \(.*/, ''), each.id, each.name, ...each.name.split('(')];
      return [each, [...names, ...(SPOKEN[each.id] ?? [])].map(foldKey).filter(Boolean)];
    }),
  );
  return keysByUnit.get(unit) ?? [];
}

/** The closest first. Case counts only to tell symbols such as mW and MW apart. */
export function searchUnits(query: string, among: readonly Unit[] = UNITS): Unit[] {
  const symbol = stripInvisible(query).trim();
  const key = foldKey(query);
  const words = foldText(query).split(' ').map(foldKey);
  const rank = (unit: Unit): number => {
    const keys = keysOf(unit);
    if (unit.symbol === symbol) return 4;
    if (keys.includes(key)) return 3;
    if (key.length < 2) return 0;
    if (keys.some((each) => each.startsWith(key))) return 2;
    return Number(key.length > 2 && keys.some((each) => words.every((word) => each.includes(word))));
  };
  return among
    .map((unit, order) => ({ unit, order, rank: rank(unit) }))
    .filter((match) => match.rank > 0)
    .sort((a, b) => b.rank - a.rank || a.order - b.order)
    .map(({ unit }) => unit);
}

export const searchQuantities = (query: string): Quantity[] =>
  Object.values(QUANTITIES).filter(({ name }) =>
    matchesQuery(query.replace(/تبد[یي]ل|واحد(های)?/g, ''), name),
  );

export interface AskedConversion {
  value: number;
  from: Unit;
  to: Unit;
}

/** Reads a question such as «۱۲ اینچ به سانت» or "100 psi to bar". */
export function conversionIn(query: string): AskedConversion | undefined {
  const question = query
    .slice(0, 100)
    .trim()
    .replace(/^تبد[یي]ل\s+|(\s+(است|می.?شود|میشه))?\s*[؟?]?$/g, '');
  const parts = /^([-−+]?[\d۰-۹٠-٩.,/٫٬]*)\s*(.+?)\s+(?:به|چند|to|in|=)\s+(.+)$/i.exec(question);
  if (!parts) return undefined;
  const [, amount = '', source = '', target = ''] = parts;
  const parsed = parseNumber(amount || '1');
  if (parsed.kind !== 'number') return undefined;
  const targets = searchUnits(target);
  for (const from of searchUnits(source.replace(/^(هر|یک)\s/, ''))) {
    const to = targets.find(({ quantity }) => quantity === from.quantity);
    if (to) return { value: parsed.value, from, to };
  }
  return undefined;
}
