import { type ApplicationStatus, jobCategoryOf } from '@pargar/contract';
import { FIELD_IDS, type FieldId } from '@pargar/persian';
import type { Hue } from '../../theme';
import type { IconName } from '../common';

interface Look {
  icon: IconName;
  hue: Hue;
}

export const fieldLooks: Record<FieldId, Look> = {
  electrical: { icon: 'flash-outline', hue: 'amber' },
  mechanical: { icon: 'cog-outline', hue: 'orange' },
  civil: { icon: 'business-outline', hue: 'blue' },
  architecture: { icon: 'home-outline', hue: 'emerald' },
  software: { icon: 'code-slash-outline', hue: 'blue' },
  it: { icon: 'server-outline', hue: 'emerald' },
  industrial: { icon: 'stats-chart-outline', hue: 'amber' },
  chemical: { icon: 'flask-outline', hue: 'emerald' },
  materials: { icon: 'layers-outline', hue: 'orange' },
  hse: { icon: 'shield-checkmark-outline', hue: 'emerald' },
  biomedical: { icon: 'pulse-outline', hue: 'blue' },
  agrifood: { icon: 'leaf-outline', hue: 'emerald' },
  design: { icon: 'color-palette-outline', hue: 'orange' },
  technician: { icon: 'construct-outline', hue: 'amber' },
  related: { icon: 'briefcase-outline', hue: 'blue' },
};

export const fieldOfCategory = (categoryId: string): FieldId =>
  FIELD_IDS.find((field) => `${categoryId}-`.startsWith(`${jobCategoryOf(field)}-`)) ?? 'related';

export const lookOfCategory = (categoryId: string): Look => fieldLooks[fieldOfCategory(categoryId)];

export const applicationLooks: Record<ApplicationStatus, Look> = {
  sent: { icon: 'paper-plane-outline', hue: 'amber' },
  seen: { icon: 'eye-outline', hue: 'blue' },
  interview: { icon: 'people-outline', hue: 'orange' },
  hired: { icon: 'ribbon-outline', hue: 'emerald' },
  rejected: { icon: 'close-circle-outline', hue: 'red' },
  withdrawn: { icon: 'arrow-undo-outline', hue: 'grey' },
  closed: { icon: 'lock-closed-outline', hue: 'grey' },
};
