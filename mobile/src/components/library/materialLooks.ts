import { type MaterialSummary, type MaterialType, materialTypes } from '@pargar/contract';
import { materialStrings } from '../../strings/library';
import type { IconName, Option } from '../common';

export const materialIcons: Record<MaterialType, IconName> = {
  article: 'reader-outline',
  pamphlet: 'document-text-outline',
  book: 'book-outline',
  project: 'construct-outline',
  tutorial: 'desktop-outline',
};

export const materialTypeOptions: Option<MaterialType>[] = materialTypes.map((value) => ({
  value,
  label: materialStrings.types[value],
  icon: materialIcons[value],
}));

/** The server gives every file its true extension. */
export const formatOf = ({ fileName }: Pick<MaterialSummary, 'fileName'>): string =>
  fileName.slice(fileName.lastIndexOf('.') + 1).toUpperCase();
