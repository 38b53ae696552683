import { unitsOf } from './fields';
import type { Default, Field, Fields, FieldUnit, Today } from './fields';
import { formatAmount, typedText } from './format';

/** A form as typed. A picker's unit sits beside its field, as `lengthUnit`; lists and coefficients are rows. */
export interface Entries {
  [name: string]: string | boolean | Entries[];
}

/** Text is taken as typed, a number is in the chosen unit, and a bigint is rials. */
type PresetCell = string | number | bigint | boolean | undefined;
/** Rows name their columns or give them in order. */
export type PresetValue = PresetCell | readonly (Preset | readonly PresetCell[])[];

/** Some fields' values: an example, a hand-over, what a choice fills, or a history entry. */
export interface Preset {
  readonly [name: string]: PresetValue;
}

export type PresetFor<F> = { readonly [K in keyof F & string as K | `${K}Unit`]?: PresetValue };

export const unitKey = (name: string): string => `${name}Unit`;
export const coefficientKey = (column: number): string => `c${column}`;

export function textOf(entries: Entries, name: string): string {
  const entry = entries[name];
  return typeof entry === 'string' ? entry : '';
}

export function rowsOf(entries: Entries, name: string): Entries[] {
  const entry = entries[name];
  return Array.isArray(entry) ? entry : [];
}

export function chosenUnit(spec: Field, name: string, entries: Entries): FieldUnit | undefined {
  const units = unitsOf(spec);
  return units.find(({ id }) => id === entries[unitKey(name)]) ?? units[0];
}

export function isShown(fields: Fields, name: string, entries: Entries): boolean {
  const when = fields[name]?.when;
  if (!when) return true;
  return Object.entries(when).every(
    ([other, wanted]) =>
      isShown(fields, other, entries) &&
      (typeof wanted === 'object' ? wanted.includes(textOf(entries, other)) : wanted === entries[other]),
  );
}

const resolve = <T extends PresetCell>(value: Default<T>, today: Today): T =>
  typeof value === 'function' ? value(today) : value;

function defaultOf(spec: Field, today: Today): PresetValue {
  switch (spec.kind) {
    case 'list':
      return spec.default ?? Array.from({ length: spec.minRows ?? 1 }, () => ({}));
    case 'coefficients':
      return [];
    case 'choice':
      return resolve(spec.default, today) ?? (spec.optional ? '' : spec.options[0]?.value);
    default:
      return resolve<PresetCell>(spec.default, today);
  }
}

const isPositional = (row: Preset | readonly PresetCell[]): row is readonly PresetCell[] =>
  Array.isArray(row);

const named = (row: Preset | readonly PresetCell[], names: string[]): Preset =>
  isPositional(row) ? Object.fromEntries(names.map((name, column) => [name, row[column]])) : row;

function cellText(value: PresetValue, unit?: FieldUnit): string {
  if (typeof value === 'bigint') return formatAmount(value, unit?.id === 'toman' ? 'toman' : 'rial');
  if (typeof value === 'number') return typedText(value);
  return typeof value === 'string' ? value : '';
}

function entryOf(
  spec: Field,
  value: PresetValue,
  unit: FieldUnit | undefined,
  today: Today,
): Entries[string] {
  const rows = typeof value === 'object' ? value : [];
  switch (spec.kind) {
    case 'switch':
      return value === true;
    case 'choice': {
      const text = typeof value === 'object' ? '' : String(value ?? '');
      const known = spec.options.some((option) => option.value === text) || (spec.optional && text === '');
      return known ? text : cellText(defaultOf(spec, today));
    }
    case 'list':
      return rows.map((row) => makeEntries(spec.columns, today, named(row, Object.keys(spec.columns))));
    case 'coefficients':
      return spec.symbols.map((symbols, index) => {
        const names = symbols.map((_, column) => coefficientKey(column));
        const row = named(rows[index] ?? [], names);
        return Object.fromEntries(names.map((name) => [name, cellText(row[name])]));
      });
    default:
      return cellText(value, unit);
  }
}

/** The entries that a preset changes. Unknown names, units and options are dropped. */
function changesOf(fields: Fields, entries: Entries, preset: Preset, today: Today): Entries {
  const changes: Entries = {};
  for (const [name, spec] of Object.entries(fields)) {
    const value = preset[name];
    const units = unitsOf(spec);
    const stated = units.find(({ id }) => id === preset[unitKey(name)]);
    if (value === undefined && !stated) continue;
    // Rials suit either currency; any other number is in the field's first unit unless it names one.
    const unit = stated ?? (typeof value === 'bigint' ? chosenUnit(spec, name, entries) : units[0]);
    if (unit) changes[unitKey(name)] = unit.id;
    if (value !== undefined) changes[name] = entryOf(spec, value, unit, today);
  }
  return changes;
}

/** What a choice's present value puts into its sibling fields. */
export function fillsOf(fields: Fields, name: string, entries: Entries, today: Today): Entries {
  const spec = fields[name];
  const value = textOf(entries, name);
  if (spec?.kind !== 'choice' || !spec.fills || value === '' || !isShown(fields, name, entries)) return {};
  return changesOf(fields, entries, spec.fills(value, { entries, today }), today);
}

/** A whole form: the defaults, then what the choices fill, then the preset. */
export function makeEntries(fields: Fields, today: Today, preset: Preset = {}): Entries {
  const entries: Entries = {};
  for (const [name, spec] of Object.entries(fields)) {
    const [unit] = unitsOf(spec);
    const value = defaultOf(spec, today);
    const exact = spec.kind === 'money' && typeof value === 'number' ? BigInt(value) : value;
    if (unit) entries[unitKey(name)] = unit.id;
    entries[name] = entryOf(spec, exact, unit, today);
  }
  const given = changesOf(fields, entries, preset, today);
  Object.assign(entries, given);
  for (const name of Object.keys(fields))
    Object.assign(entries, fillsOf(fields, name, entries, today), given);
  return entries;
}

/** A list's next row. It keeps the last row's units, except where a default number is given in another. */
export function nextRow(columns: Fields, last: Entries, today: Today, preset: Preset = {}): Entries {
  const units = Object.entries(columns)
    .filter(([, spec]) => defaultOf(spec, today) === undefined)
    .map(([name]) => [unitKey(name), last[unitKey(name)]]);
  return makeEntries(columns, today, { ...Object.fromEntries(units), ...preset });
}

/** What another tool hands over, on top of what was typed here: its rows join a list, and the rest stays. */
export function withHandOver(
  fields: Fields,
  typed: Preset | undefined,
  preset: Preset,
  today: Today,
): Entries {
  const before = makeEntries(fields, today, typed);
  const given = changesOf(fields, before, preset, today);
  const entries = { ...before, ...given };
  for (const [name, spec] of Object.entries(fields)) {
    if (entries[name] === before[name]) continue;
    if (spec.kind === 'list') {
      const blank = makeEntries(spec.columns, today);
      const spare = [blank, ...rowsOf(given, name)].map((row) => JSON.stringify(row));
      const kept = rowsOf(before, name).filter((row) => !spare.includes(JSON.stringify(row)));
      given[name] = [...kept, ...rowsOf(given, name)];
    }
    Object.assign(entries, fillsOf(fields, name, entries, today), given);
  }
  return entries;
}
