import type { Tool } from '../model';

export const planningTools: readonly Tool[] = [];
