import type { Concern, ItemType, ReportOutcome } from '@pargar/contract';
import { caseStrings, concernWords } from '../../strings/reports';
import type { BadgeProps, IconName } from '../common';

export const itemIcons: Record<ItemType, IconName> = {
  material: 'document-text-outline',
  video: 'videocam-outline',
  magazine: 'newspaper-outline',
  product: 'cube-outline',
  job: 'briefcase-outline',
  post: 'images-outline',
  person: 'person-outline',
  group: 'people-outline',
  message: 'chatbubble-outline',
};

export function concernTag(concern: Concern): BadgeProps {
  const { label } = concernWords[concern];
  return concern === 'fraud' ? { label, hue: 'red', icon: 'warning' } : { label };
}

export const outcomeTags: Record<ReportOutcome, Required<BadgeProps>> = {
  taken_down: { label: caseStrings.outcomes.taken_down, hue: 'orange', icon: 'eye-off-outline' },
  dismissed: { label: caseStrings.outcomes.dismissed, hue: 'emerald', icon: 'checkmark-circle-outline' },
};
