import type { ErrorCode } from '@pargar/contract';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';

/** Call after adding a row: it undoes the transaction if the member now has more than `max`. */
export async function refusePast(
  { db }: Context,
  max: number,
  table: 'savedJobs' | 'jobAlerts',
  userId: string,
  refusal: ErrorCode,
): Promise<void> {
  // Two additions at once are counted in turn, so the second sees the first.
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const rows = await db.selectFrom(table).select('seq').where('userId', '=', userId).execute();
  if (rows.length > max) throw new ApiError(refusal, `A member can keep at most ${max}`);
}
