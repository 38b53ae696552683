/** What every interest and growth rate of this group accepts. */
export const RATE = { unit: 'درصد', above: -100, max: 1000 } as const;

export const MAX_PERIODS = 600;

/** Amounts have no unit here, and may be millions or single rials, so they keep digits rather than decimals. */
export const AMOUNT = { digits: 7 } as const;
