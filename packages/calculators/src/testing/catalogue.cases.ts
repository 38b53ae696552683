import { findTool, FORM_TOOLS, makeEntries, runTool, searchTools, shareText, TOOL_GROUPS, TOOLS } from '..';
import type { FormTool, Preset } from '..';
import { casesOf, check, same } from '../model/testing/cases';
import type { Case } from '../model/testing/cases';
import { resultOf, TODAY } from '../model/testing/typeInto';

const NEVER_SHOWN =
  /NaN|Infinity|undefined|null|\[object|(^|[\s(=\u2066])[−-][0۰](?![\d۰-۹.٫])|\d\.\d{9}|\de[-+]\d/;

/** Whatever is typed, the user gets errors on real fields or a result that reads cleanly. */
export function checkOutcome(tool: FormTool, typed: Preset): void {
  const entries = makeEntries(tool.fields, TODAY, typed);
  const outcome = runTool(tool, entries, TODAY);
  if (outcome.kind === 'errors') {
    for (const { path, message } of outcome.errors) {
      check(path.split('.')[0]! in tool.fields, `an error on the unknown field ${path}`);
      check(/[آ-ی]/.test(message) && !NEVER_SHOWN.test(message), `the message «${message}»`);
    }
  } else if (outcome.kind === 'result') {
    const line = shareText(tool, {}, outcome)
      .split('\n')
      .find((each) => NEVER_SHOWN.test(each));
    check(line === undefined, `the result shows «${line}»`);
  }
}

export const cases: Case[] = [
  ...casesOf({
    'tools have distinct ids and sit in their own group'() {
      same(new Set(TOOLS.map(({ id }) => id)).size, TOOLS.length);
      for (const { id, tools } of TOOL_GROUPS) tools.forEach((tool) => same(tool.group, id, tool.id));
    },
    'a tool is found by its title, in Arabic letters too, and by each keyword'() {
      for (const tool of TOOLS) {
        const arabic = tool.title
          .replace(/ی/g, 'ي')
          .replace(/ک/g, 'ك')
          .replace(/\u200c/g, ' ');
        for (const query of [tool.title, `محاسبه ${arabic}`, ...tool.keywords]) {
          check(searchTools(query).includes(tool), `«${query}» misses ${tool.id}`);
        }
      }
      same(searchTools('قورمه‌سبزی'), []);
    },
  }),
  ...FORM_TOOLS.map((tool) => ({
    name: `${tool.id}: the example gives a figure and its working`,
    run() {
      const { blocks } = resultOf(tool);
      checkOutcome(tool, tool.example);
      same(blocks[0]?.kind, 'figure');
      check(
        blocks.some(({ kind }) => kind === 'steps'),
        'no working',
      );
      check(tool.method.text.length > 0 && tool.method.limits.length > 0, 'no method or limits');
      for (const block of blocks) {
        if (block.kind !== 'handOver') continue;
        const target = findTool(block.toolId);
        check(target !== undefined, `no tool ${block.toolId}`);
        if (target.kind === 'screen') continue;
        const names = Object.keys(makeEntries(target.fields, TODAY));
        same(
          Object.keys(block.preset).filter((name) => !names.includes(name)),
          [],
          'unknown fields',
        );
      }
    },
  })),
];
