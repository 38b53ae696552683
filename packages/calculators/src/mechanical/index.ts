import type { Tool } from '../model';

export const mechanicalTools: readonly Tool[] = [];
