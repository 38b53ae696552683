import type { Tool } from '../model';

export const economicsTools: readonly Tool[] = [];
