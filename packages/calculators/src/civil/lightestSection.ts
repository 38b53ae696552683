import { atLeast } from '../engineering/limits';
import { STEEL_SECTIONS, type SteelSection } from './steelSections';
import type { SteelFamily } from './steelTable';

export const SECTION_DEMANDS = ['Wx', 'Zx', 'Ix', 'Wy', 'Zy', 'Iy'] as const;
export type SectionDemand = (typeof SECTION_DEMANDS)[number];

/** Least values, in cm³ and cm⁴, that must all hold. */
export interface SectionNeeds extends Partial<Record<SectionDemand, number>> {
  /** mm */
  maxHeight?: number;
  family?: SteelFamily;
}

/** Every section that meets the needs, lightest first; of two equal weights, the shallower. */
export function adequateSections(needs: SectionNeeds): SteelSection[] {
  return STEEL_SECTIONS.filter(
    (section) =>
      section.family === (needs.family ?? section.family) &&
      atLeast(needs.maxHeight ?? Infinity, section.h) &&
      SECTION_DEMANDS.every((demand) => atLeast(section[demand], needs[demand] ?? 0)),
  ).sort((a, b) => a.mass - b.mass || a.h - b.h);
}

/** The lightest adequate section of each family that has one, lightest first. */
export const lightestByFamily = (needs: SectionNeeds): SteelSection[] =>
  adequateSections({ ...needs, family: undefined }).filter(
    (section, _, all) => all.find(({ family }) => family === section.family) === section,
  );
