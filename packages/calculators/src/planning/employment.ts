import { perHundred, ratio } from '../maths/ratio';

export interface LabourCounts {
  population: number;
  workingAge: number;
  employed: number;
  unemployed: number;
}

/** Rates are percentages and burdens are people per worker; null where the denominator is zero. */
export interface LabourIndicators {
  active: number;
  inactive: number;
  participation: number | null;
  crudeActivity: number | null;
  unemployment: number | null;
  employmentRate: number | null;
  employmentRatio: number | null;
  netBurden: number | null;
  grossBurden: number | null;
  economicBurden: number | null;
}

export function labourIndicators({
  population,
  workingAge,
  employed,
  unemployed,
}: LabourCounts): LabourIndicators {
  const active = employed + unemployed;
  return {
    active,
    inactive: workingAge - active,
    participation: perHundred(active, workingAge),
    crudeActivity: perHundred(active, population),
    unemployment: perHundred(unemployed, active),
    employmentRate: perHundred(employed, active),
    employmentRatio: perHundred(employed, workingAge),
    netBurden: ratio(population - employed, employed),
    grossBurden: ratio(population, employed),
    economicBurden: ratio(population - active, active),
  };
}

export interface SectorJobs {
  jobs: number;
  /** All employed people of the same area, whatever their sector. */
  employed: number;
}

/** A sector's local share of jobs over its share in a reference area. Above 1 marks a basic sector. */
export function locationQuotient(local: SectorJobs, reference: SectorJobs): number | null {
  return ratio(local.jobs * reference.employed, local.employed * reference.jobs);
}
