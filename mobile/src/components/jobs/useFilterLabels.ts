import { activeFilters, type JobCriteria, type JobFilter } from '@pargar/contract';
import { placeByCode, provinceById } from '@pargar/persian';
import { jobFilterStrings as words, jobStrings } from '../../strings/jobs';
import { degreeNames, experienceOf, kindNames, militaryNames, offerNames } from '../../strings/jobTerms';
import { useCategoryName } from './useCategoryName';

export interface FilterLabel {
  filter: JobFilter;
  label: string;
}

function describePlaces({ city, placeCode = [], province = [] }: JobCriteria): string {
  const [first = '', ...others] = [
    ...province.map((id) => words.province(provinceById(id)?.name ?? '')),
    ...placeCode.flatMap((code) => placeByCode(code)?.name ?? []),
    ...(city ? [city] : []),
  ];
  return others.length > 1 ? words.andMore(first, others.length) : [first, ...others].join('، ');
}

/** Each active filter in a few words. */
export function useFilterLabels(criteria: JobCriteria): FilterLabel[] {
  const {
    q = '',
    categoryId = '',
    kind = [],
    minPay = 0,
    experience = 0,
    degree,
    military,
    days = 0,
  } = criteria;
  const labels: Record<JobFilter, string> = {
    ...offerNames,
    q,
    category: useCategoryName(categoryId),
    place: describePlaces(criteria),
    kind: kind.map((each) => kindNames[each]).join(jobStrings.or),
    pay: words.payFrom(minPay),
    experience: experienceOf(experience),
    degree: degree ? degreeNames[degree] : '',
    military: military ? militaryNames[military] : '',
    days: words.within(days),
  };
  return activeFilters(criteria).map((filter) => ({ filter, label: labels[filter] }));
}
