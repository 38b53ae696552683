export interface TaxBracket {
  annualAbove: bigint;
  percent: number;
}

/** The figures that the law sets anew each year, in rials. Allowances are monthly. */
export interface PayrollFigures {
  year: number;
  daysInYear: number;
  minDailyWage: bigint;
  housing: bigint;
  voucher: bigint;
  marriage: bigint;
  perChild: bigint;
  /** In ascending order. Pay below the first edge is exempt. */
  taxBrackets: readonly TaxBracket[];
  /** The accumulated daily seniority pay after 1, 2, 3… years, in workshops without job classification. */
  seniorityByService: readonly number[];
}

// Compiled from public transcriptions, not from the circulars: docs/calculators/accounting.md gives their standing.
const YEAR_1405: PayrollFigures = {
  year: 1405,
  daysInYear: 365,
  minDailyWage: 5_541_850n,
  housing: 30_000_000n,
  voucher: 22_000_000n,
  marriage: 5_000_000n,
  perChild: 16_625_550n,
  taxBrackets: [
    { annualAbove: 4_800_000_000n, percent: 10 },
    { annualAbove: 9_600_000_000n, percent: 15 },
    { annualAbove: 12_000_000_000n, percent: 20 },
    { annualAbove: 14_400_000_000n, percent: 25 },
    { annualAbove: 16_800_000_000n, percent: 30 },
  ],
  seniorityByService: [
    166_667, 302_967, 436_949, 600_404, 798_186, 980_142, 1_143_903, 1_275_730, 1_384_261, 1_504_079,
    1_583_016, 1_673_007, 1_725_652, 1_761_029, 1_793_460, 1_821_216, 1_850_642, 1_870_320, 1_890_983,
    1_912_677, 1_912_677, 1_912_677, 1_912_677, 1_912_677, 1_912_677, 1_912_677, 1_919_514, 1_925_108,
    1_929_905,
  ],
};

const YEAR_1404: PayrollFigures = {
  year: 1404,
  daysInYear: 365,
  minDailyWage: 3_463_656n,
  housing: 9_000_000n,
  voucher: 22_000_000n,
  marriage: 5_000_000n,
  perChild: 10_390_968n,
  taxBrackets: [
    { annualAbove: 2_880_000_000n, percent: 10 },
    { annualAbove: 3_600_000_000n, percent: 15 },
    { annualAbove: 4_560_000_000n, percent: 20 },
    { annualAbove: 6_000_000_000n, percent: 25 },
    { annualAbove: 8_000_000_000n, percent: 30 },
  ],
  seniorityByService: [
    94_000, 186_401, 299_129, 435_530, 561_017, 673_956, 764_871, 839_720, 922_353, 976_792, 1_038_855,
    1_075_162, 1_099_560, 1_121_926, 1_141_068, 1_161_362, 1_174_933, 1_189_183, 1_204_145, 1_204_145,
    1_204_145, 1_204_145, 1_204_145, 1_204_145, 1_204_145, 1_208_860, 1_212_718, 1_216_026,
  ],
};

const YEAR_1403: PayrollFigures = {
  year: 1403,
  daysInYear: 366,
  minDailyWage: 2_388_728n,
  housing: 9_000_000n,
  voucher: 14_000_000n,
  marriage: 5_000_000n,
  perChild: 7_166_184n,
  taxBrackets: [
    { annualAbove: 1_440_000_000n, percent: 10 },
    { annualAbove: 1_980_000_000n, percent: 15 },
    { annualAbove: 3_240_000_000n, percent: 20 },
    { annualAbove: 4_800_000_000n, percent: 30 },
  ],
  seniorityByService: [
    70_000, 155_400, 258_734, 353_800, 439_360, 508_235, 564_939, 627_540, 668_781, 715_799, 743_304, 761_788,
    778_731, 793_233, 808_607, 818_888, 829_683, 841_018, 841_018, 841_018, 841_018, 841_018, 841_018,
    841_018, 844_590, 847_513, 850_019,
  ],
};

/** Newest first. A new year needs only its figures and a place in this list. */
export const PAYROLL_YEARS: readonly [PayrollFigures, ...PayrollFigures[]] = [
  YEAR_1405,
  YEAR_1404,
  YEAR_1403,
];

/** The figures of a Solar Hijri year, or of the nearest year that has figures: compare `year` to tell. */
export function payrollFigures(year: number): PayrollFigures {
  return PAYROLL_YEARS.reduce((best, next) =>
    Math.abs(next.year - year) < Math.abs(best.year - year) ? next : best,
  );
}
