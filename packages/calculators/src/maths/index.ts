import type { Tool } from '../model';
import { cubicTool, quadraticTool } from './polynomialTools';
import { threeUnknownsTool, twoUnknownsTool } from './systemTools';

export { solveLinearSystem, type LinearSystemSolution } from './linearSystem';
export {
  solvePolynomial,
  type PolynomialKind,
  type PolynomialRoot,
  type PolynomialSolution,
} from './polynomial';

export const mathsTools: readonly Tool[] = [quadraticTool, cubicTool, twoUnknownsTool, threeUnknownsTool];
