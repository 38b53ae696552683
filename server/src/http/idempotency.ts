import { DAY } from '../clock';
import type { Context } from '../context';
import { keyedHash } from '../keyedHash';
import { ApiError } from './errors';
import { seal, unseal } from './sealing';

interface Attempt {
  userId: string;
  key: string;
  /** Everything that makes this request what it is. */
  request: unknown;
}

/**
 * Runs `write` once for each Idempotency-Key, and gives every repeat the first reply. The key is claimed in the
 * write's own transaction: a repeat that comes meanwhile waits on that row, and a failure or a crash frees it.
 *
 * A reply may name someone who is erased the next minute. So it is sealed with the key, which only its caller keeps.
 */
export async function writeOnce(
  { db, clock, settings }: Context,
  { userId, key: givenKey, request }: Attempt,
  write: () => Promise<string | null>,
): Promise<string | null> {
  if (!/^[!-~]{1,128}$/.test(givenKey)) {
    throw new ApiError('invalid_input', 'Idempotency-Key must be 1 to 128 visible ASCII characters');
  }
  const key = keyedHash(settings, 'idempotency key', userId, givenKey);
  const secret = keyedHash(settings, 'stored reply', userId, givenKey);
  const requestHash = keyedHash(settings, 'request', JSON.stringify(request));
  const claim = await db
    .insertInto('idempotencyKeys')
    .values({ userId, key, requestHash, expiresAt: clock.iso(DAY) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();

  if (claim.numInsertedOrUpdatedRows) {
    const reply = await write();
    if (reply !== null) {
      await db
        .updateTable('idempotencyKeys')
        .set({ reply: seal(reply, secret) })
        .where((eb) => eb.and({ userId, key }))
        .execute();
    }
    return reply;
  }

  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where((eb) => eb.and({ userId, key }))
    .executeTakeFirstOrThrow();
  if (first.requestHash !== requestHash) {
    throw new ApiError('idempotency_key_reused', 'This Idempotency-Key was used for a different request');
  }
  return first.reply && unseal(first.reply, secret);
}
