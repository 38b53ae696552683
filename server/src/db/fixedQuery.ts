import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Db } from './connection';
import { keepPrepared } from './dialect';

/** Stands in a query for a value that each run supplies. */
export type Slots<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Slot<Values> {
  constructor(readonly read: (values: Values) => unknown) {}
}

export const slotFor = <Values, Value>(read: (values: Values) => Value): RawBuilder<Value> =>
  sql.val(new Slot(read)).$castTo<Value>();

/**
 * A query whose text never changes: Kysely writes it once, and PostgreSQL parses it once for each connection. Use it
 * only where one plan suits all values, and name the columns, since a migration changes what `*` stands for.
 */
export function fixedQuery<Values, Row>(
  build: (db: Db, slot: Slots<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    compiled ??= keepPrepared(build(db, (name) => slotFor((given: Values) => given[name])).compile());
    const parameters = compiled.parameters.map((each) => (each instanceof Slot ? each.read(values) : each));
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
