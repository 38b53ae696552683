import { degreeNames, kindNames, licenceNames, militaryNames, yearsOf } from '../../strings/jobTerms';
import type { Option } from '../common';

export function optionsOf<Value extends string>(names: Record<Value, string>): Option<Value>[] {
  return (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
}

export const kindOptions = optionsOf(kindNames);
export const degreeOptions = optionsOf(degreeNames);
export const militaryOptions = optionsOf(militaryNames);
export const licenceOptions = optionsOf(licenceNames);

/** The usual steps, and the value held if it is none of them. */
export function experienceOptions(held: number | null | undefined): Option<number>[] {
  return [...new Set([0, 1, 2, 3, 5, 7, 10, held ?? 0])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: yearsOf(value) }));
}
