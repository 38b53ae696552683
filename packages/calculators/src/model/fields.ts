import type { JalaliDate, MoneyUnit } from '@pargar/persian';
import type { Entries, Preset } from './entries';

/** The app hands the date in, so no tool reads the clock. */
export type Today = JalaliDate;

export type Currency = MoneyUnit;

export type Default<T> = T | ((today: Today) => T);

/** `calculate` receives (typed + offset) × factor. */
export interface FieldUnit {
  id: string;
  label: string;
  /** Spelled out, for the picker's list. */
  name?: string;
  factor: number;
  offset?: number;
}

interface FieldBase {
  label: string;
  hint?: string;
  /** Folded away under «گزینه‌های بیشتر». */
  advanced?: boolean;
  /** Two neighbouring half fields share a line. */
  half?: boolean;
  /** Shown only while each named earlier choice or switch has one of these values. */
  when?: Readonly<Record<string, boolean | string | readonly string[]>>;
}

/** In the unit that `calculate` receives. Without `min`, `above` or `signed`, a value must be above zero. */
export interface Range {
  min?: number;
  max?: number;
  above?: number;
  below?: number;
  signed?: boolean;
}

interface Typed extends FieldBase, Range {
  optional?: boolean;
  /** Says what an empty optional field means. */
  placeholder?: string;
}

export interface NumberField extends Typed {
  kind: 'number';
  default?: Default<number>;
  integer?: boolean;
  unit?: string;
  /** A picker. The first is preselected, and `default` is given in it. */
  units?: readonly FieldUnit[];
}

export interface DecimalField extends Typed {
  kind: 'decimal';
  default?: Default<number | string>;
  unit?: string;
}

export interface MoneyField extends Typed {
  kind: 'money';
  /** Rials, as are the range and what `calculate` receives. */
  default?: Default<number | bigint>;
  /** The preselected unit; rial if absent. */
  currency?: Currency;
}

export interface Option<V extends string = string> {
  value: V;
  label: string;
  hint?: string;
}

export interface ChoiceField<V extends string = string> extends FieldBase {
  kind: 'choice';
  options: readonly Option<V>[];
  /** The first option if absent; nothing if `optional`. */
  default?: Default<string>;
  optional?: boolean;
  /** Values for sibling fields, which stay editable. Runs for the default too. */
  fills?: (value: string, context: { entries: Entries; today: Today }) => Preset;
}

export interface SwitchField extends FieldBase {
  kind: 'switch';
  default?: boolean;
}

export interface TextField extends FieldBase {
  kind: 'text';
  default?: string;
  optional?: boolean;
  /** For a list's first column whose names hold numbers: tells «تیرآهن ۱۸» from the figures in a pasted message. */
  isName?: (text: string) => boolean;
}

export interface CoefficientsField extends FieldBase {
  kind: 'coefficients';
  formula: string;
  /** The symbol above each box, row by row. */
  symbols: readonly (readonly string[])[];
}

export type NumericField = NumberField | DecimalField | MoneyField;
export type ColumnField = NumericField | ChoiceField | TextField;
export type Columns = Readonly<Record<string, ColumnField>>;

export interface ListField<C extends Columns = Columns> extends FieldBase {
  kind: 'list';
  /** Each row is a small form: `when` and `fills` refer to the same row. */
  columns: C;
  /** What one row is called: «جدار», «دوره». */
  rowName: string;
  /** The heading of a row whose place gives its meaning, such as a period or an age group. */
  rowLabel?: (index: number, count: number) => string;
  minRows?: number;
  maxRows: number;
  default?: readonly Preset[];
  /** Other headings that a pasted table may give a column, besides its label. */
  headings?: Readonly<Record<string, readonly string[]>>;
}

export type Field = ColumnField | SwitchField | CoefficientsField | ListField;
export type Fields = Readonly<Record<string, Field>>;

interface PlainValues {
  number: number;
  decimal: string;
  money: bigint;
  switch: boolean;
  text: string;
  coefficients: string[][];
}

type ValueOf<F> = F extends { kind: 'choice'; options: readonly Option<infer V>[] }
  ? V
  : F extends { kind: 'list'; columns: infer C }
    ? Input<C>[]
    : F extends { kind: infer K extends keyof PlainValues }
      ? PlainValues[K]
      : never;

/** What `calculate` receives. An empty optional field and a hidden one are undefined. */
export type Input<F> = {
  -readonly [K in keyof F]: F[K] extends { optional: true } | { when: object }
    ? ValueOf<F[K]> | undefined
    : ValueOf<F[K]>;
};

const maker =
  <F extends Field>(kind: F['kind']) =>
  <const O extends Omit<F, 'kind'>>(options: O): O & { kind: F['kind'] } => ({ ...options, kind });

export const field = {
  number: maker<NumberField>('number'),
  /** The exact Latin spelling of what was typed, such as '0.1'. */
  decimal: maker<DecimalField>('decimal'),
  money: maker<MoneyField>('money'),
  choice: maker<ChoiceField>('choice'),
  switch: maker<SwitchField>('switch'),
  text: maker<TextField>('text'),
  /** Signed exact decimals, row by row. */
  coefficients: maker<CoefficientsField>('coefficients'),
  list: maker<ListField>('list'),
};

const RIAL: FieldUnit = { id: 'rial', label: 'ریال', factor: 1 };
const TOMAN: FieldUnit = { id: 'toman', label: 'تومان', factor: 10 };

/** The units that a field's picker offers; none if it has no picker. */
export function unitsOf(spec: Field): readonly FieldUnit[] {
  if (spec.kind === 'money') return spec.currency === 'toman' ? [TOMAN, RIAL] : [RIAL, TOMAN];
  return spec.kind === 'number' ? (spec.units ?? []) : [];
}

export const isNumeric = (spec: Field): spec is NumericField =>
  spec.kind === 'number' || spec.kind === 'decimal' || spec.kind === 'money';

export const isSigned = ({ signed, min, above }: Range): boolean => signed ?? (min ?? above ?? 0) < 0;
