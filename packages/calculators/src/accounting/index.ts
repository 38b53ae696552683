import type { Tool } from '../model';

export const accountingTools: readonly Tool[] = [];
