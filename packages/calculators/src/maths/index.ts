import type { Tool } from '../model';

export const mathsTools: readonly Tool[] = [];
