import type { AccountTables } from './accounts';
import type { RequestTables } from './requests';

/** Names are camelCase here and snake_case in SQL. Instants and days are ISO strings; `bigint` is a number. */
// prettier-ignore
export type Tables =
  & AccountTables
  & RequestTables;
