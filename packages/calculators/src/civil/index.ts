import { defineScreenTool, type Tool } from '../model';
import { barWeightTool } from './barWeightTool';
import { lightestSectionTool } from './lightestSectionTool';

export * from './barWeight';
export * from './lightestSection';
export * from './steelOutline';
export * from './steelProperties';
export * from './steelSearch';
export * from './steelSections';
export type { SteelFamily } from './steelTable';

export const civilTools: readonly Tool[] = [
  defineScreenTool({
    id: 'steel-tables',
    group: 'civil',
    title: 'جدول اشتال',
    summary: 'شکل و مشخصات ۱۲۹ تیرآهن، هاش و ناودانی',
    keywords: [
      'تیرآهن',
      'هاش',
      'ناودانی',
      'پروفیل',
      'مقاطع فولادی',
      'اشتایل',
      'stahl',
      'IPE',
      'IPB',
      'INP',
      'UNP',
      'HEA',
      'HEB',
      'HEM',
    ],
    icon: 'grid',
    serves: ['civil', 'architecture', 'mechanical', 'design', 'materials'],
    subject: 'سازه‌های فولادی',
  }),
  lightestSectionTool,
  barWeightTool,
];
