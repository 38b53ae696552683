/** Two positive counts and the positive number of years between them. */
export interface TwoCounts {
  initial: number;
  final: number;
  years: number;
}

/** Rates are yearly fractions. */
export interface Growth {
  geometric: number;
  exponential: number;
  doublingYears: number | null;
  halvingYears: number | null;
}

/** All measures of a growth, from its continuous rate. */
export function growthAt(exponential: number): Growth {
  return {
    geometric: Math.expm1(exponential),
    exponential,
    doublingYears: exponential > 0 ? Math.LN2 / exponential : null,
    halvingYears: exponential < 0 ? -Math.LN2 / exponential : null,
  };
}

export function populationGrowth({ initial, final, years }: TwoCounts): Growth {
  // log1p of the change over the smaller count keeps its digits for a tiny change and for a steep fall alike.
  const logRatio =
    final >= initial ? Math.log1p((final - initial) / initial) : -Math.log1p((initial - final) / final);
  return growthAt(logRatio / years);
}

/** Pₜ(1 + r)ᵏ, to the nearest person. */
export function geometricProjection(population: number, rate: number, yearsAhead: number): number {
  return yearsAhead === 0 ? population : Math.round(population * Math.exp(yearsAhead * Math.log1p(rate)));
}

/** Pₜ + k(Pₜ − P₀) / t, to the nearest person and never below zero. */
export function linearProjection({ initial, final, years }: TwoCounts, yearsAhead: number): number {
  return Math.max(0, Math.round(final + (yearsAhead * (final - initial)) / years));
}
