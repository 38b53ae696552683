import type { Tool } from '../model';

export { orificeBore, orificeFlow } from './orifice';

export const mechanicalTools: readonly Tool[] = [];
