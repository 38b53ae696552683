import type { Tool } from '../model';

export const civilTools: readonly Tool[] = [];
