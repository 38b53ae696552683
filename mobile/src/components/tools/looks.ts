import type { GroupId } from '@pargar/calculators';
import type { Hue } from '../../theme';
import type { IconName } from '../common';

export const groupHues: Record<GroupId, Hue> = {
  civil: 'blue',
  converter: 'emerald',
  electrical: 'amber',
  mechanical: 'orange',
  maths: 'blue',
  accounting: 'emerald',
  economics: 'amber',
  planning: 'orange',
  demography: 'blue',
};

/** The calculators name their icons in plain text; a test checks each name against the font. */
export const iconOf = ({ icon }: { icon: string }): IconName => `${icon}-outline` as IconName;
