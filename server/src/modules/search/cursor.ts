import { limits } from '@pargar/contract';
import { badCursor } from '../../http/paging';

/** Where a page of results starts. */
export interface Position {
  rank: number;
  /** A keyset cursor within the rank; without one, its start. */
  after?: string;
  /** Later pages go on with the correction that the first page chose. */
  correctedQuery?: string;
}

export function writeCursor({ rank, after = '', correctedQuery = '' }: Position): string {
  return [rank, after, Buffer.from(correctedQuery).toString('base64url')].join('.');
}

export function readCursor(cursor: string): Position {
  const [, rank, after, corrected = ''] = /^(\d)\.([\w-]*)\.([\w-]*)$/.exec(cursor) ?? [];
  const correctedQuery = Buffer.from(corrected, 'base64url').toString();
  if (!rank || correctedQuery.length > limits.searchLength) throw badCursor();
  return { rank: Number(rank), after, correctedQuery: correctedQuery || undefined };
}
