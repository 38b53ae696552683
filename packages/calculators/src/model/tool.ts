import type { FieldId } from '@pargar/persian';
import type { Block } from './blocks';
import type { Preset, PresetFor } from './entries';
import type { Fields, FieldUnit, Input, Today } from './fields';

export type GroupId =
  | 'civil'
  | 'converter'
  | 'electrical'
  | 'mechanical'
  | 'maths'
  | 'accounting'
  | 'economics'
  | 'planning'
  | 'demography';

export interface ToolInfo {
  /** Stored in histories and links, so it never changes. */
  id: string;
  group: GroupId;
  title: string;
  /** One line under the title in lists. */
  summary: string;
  keywords: readonly string[];
  /** An Ionicons name, without "-outline". */
  icon: string;
  /** The fields of study that see it first. */
  serves: readonly FieldId[];
  /** What to search the Library for. */
  subject: string;
}

export interface Method {
  /** Persian paragraphs. */
  text: readonly string[];
  formulas?: readonly string[];
  limits: readonly string[];
  source?: string;
}

export interface Context<Name extends string = string> {
  today: Today;
  /** Rials as text, with the unit that the user typed money in. */
  money: (rials: bigint) => string;
  /** The same without the unit, for formulas. */
  amount: (rials: bigint) => string;
  /** The unit chosen in a field's picker. */
  unitOf: (name: Name) => FieldUnit;
}

interface Definition<F extends Fields> extends ToolInfo {
  fields: F;
  example: NoInfer<PresetFor<F>>;
  method: Method;
  calculate: (input: NoInfer<Input<F>>, context: NoInfer<Context<keyof F & string>>) => readonly Block[];
}

export interface FormTool extends ToolInfo {
  kind: 'form';
  fields: Fields;
  example: Preset;
  method: Method;
  calculate: (input: Record<string, unknown>, context: Context) => readonly Block[];
}

/** Listed, searched and starred like the others, but the app gives it a screen of its own. */
export interface ScreenTool extends ToolInfo {
  kind: 'screen';
}

export type Tool = FormTool | ScreenTool;

export function defineTool<const F extends Fields>(definition: Definition<F>): FormTool {
  return {
    ...definition,
    kind: 'form',
    // The runner builds the input from these very fields.
    calculate: (input, context) => definition.calculate(input as Input<F>, context),
  };
}

export const defineScreenTool = (info: ToolInfo): ScreenTool => ({ ...info, kind: 'screen' });
