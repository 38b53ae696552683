import { randomInt } from 'node:crypto';
import { type CodeSent, type Contact, limits } from '@pargar/contract';
import { DAY, HOUR, SECOND } from '../../clock';
import { type Context, transaction } from '../../context';
import { ApiError } from '../../http/errors';
import { limitRate, type RateLimit, refundRate, resetRate } from '../../http/rateLimit';
import { keyedHash } from '../../keyedHash';
import { codeMail, codeSms } from './messages';

const resends: RateLimit = { name: 'codes in a row', max: 1, perMs: limits.codeResendSeconds * SECOND };
const hourlySends: RateLimit = { name: 'hourly codes to one recipient', max: 10, perMs: HOUR };
const dailySends: RateLimit = { name: 'daily codes to one recipient', max: 20, perMs: DAY };
// Loose, because a whole campus shares one address.
const addressSends: RateLimit = { name: 'codes from one address', max: 600, perMs: HOUR };
const wrongTries: RateLimit = { name: 'wrong codes', max: 20, perMs: DAY };

/** The app waits 20 s for any answer, and must hear of a failure before that. */
const SENDING_DEADLINE = 15 * SECOND;
/** A gateway that fails sooner has refused the message. One that timed out may still deliver it. */
const REFUSED_WITHIN = 5 * SECOND;

export interface CodeTarget {
  contact: Contact;
  /** The member who is adding this contact. Without one, the code is for signing in. */
  userId?: string;
}

const recipientOf = ({ contact }: CodeTarget): string => contact.phone ?? contact.email ?? '';

const keyOf = (ctx: Context, target: CodeTarget): string =>
  keyedHash(ctx.settings, 'recipient', recipientOf(target), target.userId ?? '');

function senderFor(
  { gateways: { mail, sms } }: Context,
  target: CodeTarget,
): (code: string) => Promise<void> {
  const to = recipientOf(target);
  const purpose = target.userId ? 'addContact' : 'signIn';
  if (!target.contact.phone) return (code) => mail.send(codeMail(to, code, purpose));
  if (!sms) throw new ApiError('sms_not_set_up', 'This server sends no SMS: use an e-mail address');
  return (code) => sms.send(codeSms(to, code, purpose));
}

function beforeDeadline(sending: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new Error('The gateway is too slow')), SENDING_DEADLINE);
    void sending.then(resolve, reject).finally(() => clearTimeout(deadline));
  });
}

/** Sends a new code, which replaces any earlier one. It goes out now, so that it never rests in the queue. */
export async function sendCode(ctx: Context, target: CodeTarget, ip: string): Promise<CodeSent> {
  const send = senderFor(ctx, target);
  const recipient = recipientOf(target);
  const key = keyOf(ctx, target);
  const code = String(randomInt(10 ** limits.codeLength)).padStart(limits.codeLength, '0');

  await transaction(ctx, async (inner) => {
    for (const limit of [dailySends, hourlySends, resends]) await limitRate(inner, limit, recipient);
    await limitRate(inner, addressSends, ip);
    const fresh = {
      codeHash: keyedHash(ctx.settings, 'code', key, code),
      tries: 0,
      expiresAt: ctx.clock.iso(limits.codeSeconds * SECOND),
    };
    await inner.db
      .insertInto('signInCodes')
      .values({ key, ...fresh })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(fresh))
      .execute();
  });

  const refusedBy = ctx.clock.iso(REFUSED_WITHIN);
  try {
    await beforeDeadline(send(code));
  } catch (error) {
    ctx.log.error({ err: error }, 'a sign-in code was not sent');
    await resetRate(ctx, resends, recipient);
    // Or those who keep trying through an outage would be locked out after it.
    if (ctx.clock.iso() < refusedBy)
      for (const limit of [dailySends, hourlySends]) await refundRate(ctx, limit, recipient);
    throw new ApiError('code_not_sent', 'The code could not be sent; try again shortly');
  }
  return { expiresInSec: limits.codeSeconds, resendInSec: limits.codeResendSeconds };
}

/** Uses up a right code and runs `proved` in the same transaction. Call it outside any other. */
export async function redeemCode<T>(
  outer: Context,
  target: CodeTarget,
  code: string,
  proved: (ctx: Context) => Promise<T>,
): Promise<T> {
  const recipient = recipientOf(target);
  const key = keyOf(outer, target);

  const redeemed = await transaction(outer, async (ctx) => {
    const stored = await ctx.db
      .updateTable('signInCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('key', '=', key)
      .where('expiresAt', '>', ctx.clock.iso())
      .returning(['codeHash', 'tries'])
      .executeTakeFirst();
    if (!stored) throw new ApiError('code_expired', 'The code has expired or was used: ask for a new one');
    if (stored.tries > limits.codeTries) {
      throw new ApiError('code_tries_exceeded', 'This code was tried too often: ask for a new one');
    }
    await limitRate(ctx, wrongTries, recipient);
    // A wrong try must be committed, so it is refused only after the transaction.
    if (stored.codeHash !== keyedHash(ctx.settings, 'code', key, code)) return null;

    await ctx.db.deleteFrom('signInCodes').where('key', '=', key).execute();
    await resetRate(ctx, wrongTries, recipient);
    return { result: await proved(ctx) };
  });
  if (!redeemed) throw new ApiError('code_wrong', 'That is not the code that was sent');

  await resetRate(outer, resends, recipient);
  return redeemed.result;
}
