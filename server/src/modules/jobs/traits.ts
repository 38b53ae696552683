import { type JobCriteria, jobKinds, suitsStudents } from '@pargar/contract';
import type { WrittenAd } from '../../db/tables/jobs';

// An ad's coarse facts, packed into one small number. Each alone matches too many ads for an index to help,
// but any mixture of them is a short list of these numbers, which an index finds directly.

const INTERNSHIP = 1 << jobKinds.length;
const AMRIEH = INTERNSHIP << 1;
const LEVEL = AMRIEH << 1;

/** The least experience, in years, that an ad of each level asks for. Level 0 is the ads that suit students. */
const LEVELS = [0, 0, 1, 3, 6];

export const maskOf = <T>(all: readonly T[], chosen: readonly T[]): number =>
  chosen.reduce((mask, each) => mask | (1 << all.indexOf(each)), 0);

const levelOf = (traits: number): number => Math.floor(traits / LEVEL);
export const isForStudents = (traits: number): boolean => levelOf(traits) === 0;

export function traitsOf(ad: WrittenAd): number {
  const level = suitsStudents(ad) ? 0 : LEVELS.findLastIndex((years) => years <= (ad.minExperience ?? 0));
  const offers = (ad.internship ? INTERNSHIP : 0) | (ad.amrieh ? AMRIEH : 0);
  return maskOf(jobKinds, [ad.kind, ...ad.otherKinds]) | offers | (level * LEVEL);
}

/** Every value that the criteria accept, or `null` when they ask nothing of these facts. */
export function acceptedTraits({
  kind,
  student,
  internship,
  amrieh,
  experience,
}: JobCriteria): number[] | null {
  if (!kind?.length && !student && !internship && !amrieh && experience === undefined) return null;
  const kinds = maskOf(jobKinds, kind?.length ? kind : jobKinds);
  return Array.from({ length: LEVELS.length * LEVEL }, (_, traits) => traits).filter(
    (traits) =>
      traits & kinds &&
      (!internship || traits & INTERNSHIP) &&
      (!amrieh || traits & AMRIEH) &&
      (!student || isForStudents(traits)) &&
      (LEVELS[levelOf(traits)] ?? 0) <= (experience ?? Infinity),
  );
}
