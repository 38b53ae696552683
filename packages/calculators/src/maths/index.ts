import type { Tool } from '../model';
import { cubicTool, quadraticTool } from './polynomialTools';
import { threeUnknownsTool, twoUnknownsTool } from './systemTools';

export const mathsTools: readonly Tool[] = [quadraticTool, cubicTool, twoUnknownsTool, threeUnknownsTool];
