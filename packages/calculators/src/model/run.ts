import type { Block } from './blocks';
import { chosenUnit, isShown, rowsOf } from './entries';
import type { Entries } from './entries';
import { finite, InputError, shown } from './errors';
import type { FieldError } from './errors';
import type { Currency, Fields, Today } from './fields';
import { formatAmount, formatValue } from './format';
import { readFields } from './read';
import type { FormTool } from './tool';

export interface Result {
  kind: 'result';
  blocks: readonly Block[];
  /** The unit in which to show the blocks' rials. */
  currency: Currency;
}

export type Outcome =
  | Result
  | { kind: 'errors'; errors: FieldError[] }
  /** Every input is valid alone, but together they leave what can be computed. */
  | { kind: 'outOfRange'; message: string };

/** The unit of the first money field on the screen. */
function currencyOf(fields: Fields, entries: Entries): Currency | undefined {
  for (const [name, spec] of Object.entries(fields)) {
    if (!isShown(fields, name, entries)) continue;
    if (spec.kind === 'money') return chosenUnit(spec, name, entries)?.id === 'toman' ? 'toman' : 'rial';
    const inList = spec.kind === 'list' && currencyOf(spec.columns, rowsOf(entries, name)[0] ?? {});
    if (inList) return inList;
  }
  return undefined;
}

function requireFinite(part: unknown): void {
  if (typeof part === 'number') finite(part);
  else if (Array.isArray(part)) part.forEach(requireFinite);
  else if (typeof part === 'object' && part !== null) Object.values(part).forEach(requireFinite);
}

export function runTool(tool: FormTool, entries: Entries, today: Today): Outcome {
  const errors: FieldError[] = [];
  const input = readFields(tool.fields, entries, errors);
  if (errors.length > 0) return { kind: 'errors', errors };

  const currency = currencyOf(tool.fields, entries) ?? 'rial';
  try {
    const blocks = tool.calculate(input, {
      today,
      money: (rials) => formatValue({ value: rials }, currency),
      amount: (rials) => formatAmount(rials, currency),
      unitOf: (name) => shown(chosenUnit(shown(tool.fields[name]), name, entries)),
    });
    requireFinite(blocks);
    return { kind: 'result', blocks, currency };
  } catch (error) {
    if (error instanceof InputError) {
      return { kind: 'errors', errors: [{ path: error.path, message: error.message }] };
    }
    if (!(error instanceof RangeError)) throw error;
    return {
      kind: 'outOfRange',
      message: 'با این ورودی‌ها نتیجه بیش از حد بزرگ یا تعریف‌نشده است. عددها و واحدها را بررسی کنید.',
    };
  }
}
