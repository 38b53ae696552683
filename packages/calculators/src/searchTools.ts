import { foldText, matchesQuery } from '@pargar/persian';
import { TOOL_GROUPS } from './catalogue';
import type { Tool } from './model';

/** Words that people add to any request for a calculator. */
const FILLER = /(^| )(محاسبه( ی)?|ماشین حساب|حساب کردن|ابزار|فرمول|آنلاین|انلاین)(?= |$)/g;

/** Matches in a title come first, then in keywords, then in the summary or the group's name. */
export function searchTools(query: string): Tool[] {
  const wanted = foldText(query).replace(FILLER, '').trim() || query;
  const entries = TOOL_GROUPS.flatMap((group) =>
    group.tools.map((tool) => ({
      tool,
      texts: [tool.title, tool.keywords.join(' '), `${tool.summary} ${group.title}`],
    })),
  );
  const matching = (depth: number): Tool[] =>
    entries
      .filter(({ texts }) => matchesQuery(wanted, texts.slice(0, depth).join(' ')))
      .map(({ tool }) => tool);
  return [...new Set([1, 2, 3].flatMap(matching))];
}
