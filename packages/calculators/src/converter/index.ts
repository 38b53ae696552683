import { defineScreenTool } from '../model';
import type { Tool } from '../model';

export * from './convertTyped';
export * from './convertUnit';
export * from './searchUnits';
export * from './units';

export const converterTools: readonly Tool[] = [
  defineScreenTool({
    id: 'converter',
    group: 'converter',
    title: 'تبدیل واحد',
    summary: 'از طول و فشار تا مثقال و تن تبرید',
    keywords: ['مبدل', 'یکا', 'تبدیل یکا', 'unit converter'],
    icon: 'swap-horizontal',
    serves: [],
    subject: 'تبدیل واحد',
  }),
];
