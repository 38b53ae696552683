import type { ErrorCode } from '@pargar/contract';
import { sql } from 'kysely';
import { SECOND } from '../clock';
import type { Context } from '../context';
import { keyedHash } from '../keyedHash';
import { ApiError } from './errors';

export interface RateLimit {
  name: string;
  max: number;
  /** The length of the window, which starts at the first use. */
  perMs: number;
  /** What the caller is told past the limit, if not `rate_limited`. */
  code?: ErrorCode;
}

// Hashed, since a subject may be a phone number or a network address.
const keyOf = (ctx: Context, limit: RateLimit, subject: string): string =>
  keyedHash(ctx.settings, 'rate', limit.name, subject);

/** Counts one use by `subject`, and refuses it past the limit. A use that is rolled back does not count. */
export async function limitRate(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  const now = ctx.clock.iso();
  const lapsed = sql`rate_limits.expires_at <= ${now}`;
  const { used, expiresAt } = await ctx.db
    .insertInto('rateLimits')
    .values({ key: keyOf(ctx, limit, subject), used: 1, expiresAt: ctx.clock.iso(limit.perMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else rate_limits.used + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['used', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (used <= limit.max) return;

  const retryAfterSec = Math.ceil((Date.parse(expiresAt) - Date.parse(now)) / SECOND);
  const message = `The limit on ${limit.name} is ${limit.max} in ${limit.perMs / SECOND} s`;
  throw new ApiError(limit.code ?? 'rate_limited', message, { retryAfterSec });
}

/** Takes back one use, of something that did not happen after all. */
export async function refundRate(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  await ctx.db
    .updateTable('rateLimits')
    .set({ used: sql`used - 1` })
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}

export async function resetRate(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  await ctx.db
    .deleteFrom('rateLimits')
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}
