import type { Tool } from '../model';

export const demographyTools: readonly Tool[] = [];
