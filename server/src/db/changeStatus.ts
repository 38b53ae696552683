import type { Transitions } from '@pargar/contract';
import { type Simplify, sql, type UpdateQueryBuilder, UpdateResult } from 'kysely';
import { ApiError } from '../http/errors';

/**
 * Moves the row that `update` selects to the status `to`, if the table of transitions allows it. The test and
 * the change are one statement, so of two callers at once only one succeeds; the other gets `wrong_status`.
 */
export async function changeStatus<
  DB,
  Table extends keyof DB,
  From extends keyof DB,
  Row,
  Status extends string,
>(
  update: UpdateQueryBuilder<DB, Table, From, Row>,
  transitions: Transitions<Status>,
  to: NoInfer<Status>,
): Promise<Simplify<Row>> {
  const status = sql.ref<string>('status');
  const [row] = await update
    .set(status, sql<never>`${to}`)
    .where(sql<boolean>`${status} = any(${transitions.before(to)})`)
    .execute();
  if (!row || (row instanceof UpdateResult && row.numUpdatedRows === 0n)) {
    throw new ApiError('wrong_status', `This item cannot become ${to} from its present state`);
  }
  return row as Simplify<Row>;
}
