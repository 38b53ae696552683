import type { FormTool, Preset } from '../../model';
import { errorsOf, resultOf } from '../../model/testing/typeInto';
import { readPastedTable } from '../../paste/readPastedTable';

/** The result of a tool's example with some fields changed. */
export const varied = (tool: FormTool, changes: Preset) => resultOf(tool, { ...tool.example, ...changes });

export const warns = (tool: FormTool, changes: Preset, words: string) =>
  varied(tool, changes).warnings.some((text) => text.includes(words));

/** The fields that get an error. */
export const blamed = (tool: FormTool, changes: Preset) =>
  Object.keys(errorsOf(tool, { ...tool.example, ...changes }));

export function pasted(tool: FormTool, list: string, text: string) {
  const table = readPastedTable(tool.fields[list], text);
  if (table.kind === 'error') throw new Error(table.message);
  return table.rows;
}
