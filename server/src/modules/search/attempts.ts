import type { SearchSection } from '@pargar/contract';
import { parseQuery, type Query } from '@pargar/persian';
import type { Context } from '../../context';
import { correctionsOf } from './corrections';
import { type Position, readCursor } from './cursor';
import { Lexicon } from './lexicon';
import { withSubject } from './subjects';

/** One reading of what was typed, ready to run. */
export interface Attempt {
  query: Query;
  lexicon: Lexicon;
  start: Position;
}

/** The query as typed and then, on a first page, its corrections. The caller stops at the first that finds something. */
export async function* attemptsOf(
  ctx: Context,
  sections: SearchSection[],
  typed: string,
  cursor: string | undefined,
): AsyncGenerator<Attempt> {
  const lexicon = new Lexicon(ctx, sections);
  const attempt = async (start: Position): Promise<Attempt> => {
    const query = withSubject(parseQuery(start.correctedQuery ?? typed));
    await lexicon.prepare(query);
    return { query, lexicon, start };
  };

  const first = await attempt(cursor ? readCursor(cursor) : { rank: 0 });
  yield first;
  if (cursor) return;
  for await (const correctedQuery of correctionsOf(first.query, lexicon))
    yield attempt({ rank: 0, correctedQuery });
}
