import type { Tool } from '../model';

export const electricalTools: readonly Tool[] = [];
