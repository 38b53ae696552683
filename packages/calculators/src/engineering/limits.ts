// Wide enough for the rounding of a few operations, so that a load of exactly 630 selects 630.
const TOLERANCE = 1e-9;

export const atLeast = (value: number, limit: number): boolean =>
  value >= limit - Math.abs(limit) * TOLERANCE;

export const within = (value: number, min: number, max: number): boolean =>
  atLeast(value, min) && atLeast(max, value);

/** The first size of a rising series that meets `required`. Gives nothing past the end of the series. */
export const nextStandard = (series: readonly number[], required: number): number | undefined =>
  series.find((size) => atLeast(size, required));
