/** part / whole, or null when the whole is zero and the measure is undefined. */
export const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

export const perHundred = (part: number, whole: number): number | null => ratio(100 * part, whole);

export const sum = (values: readonly number[]): number => values.reduce((all, value) => all + value, 0);

/** A measure for a result row, or «تعریف‌نشده» without a unit. */
export const orUndefined = (
  value: number | null,
  unit?: string,
): { value: number | string; unit?: string; digits?: number } =>
  value === null ? { value: 'تعریف‌نشده' } : { value, unit, digits: 4 };
