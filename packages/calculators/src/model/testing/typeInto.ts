import { flattenBlocks, makeEntries, runTool } from '..';
import type { FormTool, Outcome, Preset, Today, Value } from '..';

export const TODAY: Today = { year: 1405, month: 10, day: 18 };

/** Types over a tool's defaults and presses Calculate. */
export const typeInto = (tool: FormTool, typed: Preset, today = TODAY): Outcome =>
  runTool(tool, makeEntries(tool.fields, today, typed), today);

/** Throws unless there is a result. */
export function resultOf(tool: FormTool, typed: Preset = tool.example, today = TODAY) {
  const outcome = typeInto(tool, typed, today);
  if (outcome.kind !== 'result') throw new Error(`${tool.id}: ${JSON.stringify(outcome)}`);
  const blocks = flattenBlocks(outcome.blocks);
  const figures = blocks.filter((block) => block.kind === 'figure');
  const readings = [...figures, ...blocks.flatMap((block) => (block.kind === 'rows' ? block.rows : []))];
  return {
    blocks,
    figure: figures[0]!,
    warnings: blocks.flatMap((block) => (block.kind === 'warning' ? [block.text] : [])),
    tables: blocks.filter((block) => block.kind === 'table'),
    /** The raw value of the figure or row with this label. */
    value(label: string): Value {
      const reading = readings.find((each) => each.label === label);
      if (!reading) throw new Error(`No «${label}» among ${readings.map((each) => each.label).join(', ')}`);
      return reading.value;
    },
  };
}

/** Each error's message by its path; empty when there is none. */
export function errorsOf(tool: FormTool, typed: Preset, today = TODAY): Record<string, string> {
  const outcome = typeInto(tool, typed, today);
  const errors = outcome.kind === 'errors' ? outcome.errors : [];
  return Object.fromEntries(errors.map(({ path, message }) => [path, message]));
}
