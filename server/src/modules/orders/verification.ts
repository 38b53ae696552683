import type { OrderStatus, RefundReason } from '@pargar/contract';
import { sql, type UpdateQueryBuilder } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../clock';
import { type Context, transaction } from '../../context';
import type { Tables } from '../../db/tables';
import type { PaymentRow } from '../../db/tables/store';
import { found } from '../../http/errors';
import { defineTask } from '../../tasks/task';
import { batchesOf } from './batches';
import { failIfShort, lockOrder, markPaid } from './lifecycle';
import { oweRefund } from './refunds';

/** Time for the buyer to pay, yet less than a bank waits before it sends an unverified payment back. */
export const CHECK_INTERVAL = 10 * MINUTE;
/** After this no bank page is still open, so "not paid" is final. */
const PAYABLE_FOR = HOUR;
/** After this much silence from the bank, a moderator takes over. */
const PATIENCE = DAY;

const REFUND_REASONS: Partial<Record<OrderStatus, RefundReason>> = {
  failed: 'order_failed',
  cancelled: 'order_cancelled',
};

function updateUnsettled(
  { db }: Context,
  id: string,
): UpdateQueryBuilder<Tables, 'payments', 'payments', PaymentRow> {
  return db
    .updateTable('payments')
    .where('id', '=', id)
    .where('status', 'not in', ['taken', 'doubtful', 'dropped'])
    .returningAll();
}

function handToModerator(outer: Context, { id, orderId, amount }: PaymentRow): Promise<void> {
  return transaction(outer, async (ctx) => {
    const order = await lockOrder(ctx, { id: orderId });
    const isFirst = await updateUnsettled(ctx, id)
      .set({ status: 'doubtful', checkAt: null })
      .executeTakeFirst();
    if (isFirst) await oweRefund(ctx, order, { paymentId: id, amount, reason: 'unconfirmed' });
  });
}

/** In one transaction, money that the bank has taken either pays for its order or becomes a refund. */
function recordTaken(outer: Context, payment: PaymentRow, reference: string): Promise<void> {
  const { id, orderId, amount } = payment;
  return transaction(outer, async (ctx) => {
    const locked = await lockOrder(ctx, { id: orderId });
    const used = ctx.db
      .selectFrom('payments')
      .select('id')
      .where('reference', '=', reference)
      .where('id', '<>', id);
    if (await used.executeTakeFirst()) return handToModerator(ctx, payment);

    const isFirst = await updateUnsettled(ctx, id)
      .set({ status: 'taken', reference, checkAt: null })
      .executeTakeFirst();
    if (!isFirst) return;
    const order = await failIfShort(ctx, locked);
    if (order.status === 'pending_payment') await markPaid(ctx, order, reference);
    else
      await oweRefund(ctx, order, {
        paymentId: id,
        amount,
        reason: REFUND_REASONS[order.status] ?? 'paid_twice',
      });
  });
}

export async function orderIdOf({ db }: Context, paymentId: string): Promise<string> {
  const payment = db.selectFrom('payments').select('orderId').where('id', '=', paymentId);
  return found(await payment.executeTakeFirst(), 'payment').orderId;
}

/**
 * Resolves to the payment if the bank should be asked about it. Verifying is what takes the money, so a payment that
 * its order cannot use is left for the bank to send back, unless an unanswered check may have taken it already.
 */
function beginCheck(outer: Context, id: string): Promise<PaymentRow | undefined> {
  return transaction(outer, async (ctx) => {
    const order = await failIfShort(ctx, await lockOrder(ctx, { id: await orderIdOf(ctx, id) }));
    if (order.status !== 'pending_payment') {
      await updateUnsettled(ctx, id)
        .set({ status: 'dropped', checkAt: null })
        .where('unansweredChecks', '=', 0)
        .execute();
    }
    // Counted as unanswered, with the next one booked, which is how it stays if this process dies.
    return updateUnsettled(ctx, id)
      .set({
        checks: sql`checks + 1`,
        unansweredChecks: sql`unanswered_checks + 1`,
        checkAt: ctx.clock.iso(MINUTE),
      })
      .executeTakeFirst();
  });
}

/**
 * Asks the bank about a payment and acts on the answer; nothing else can make an order paid. It is safe to repeat,
 * and to run twice at once. Resolves to false if the bank gave no clear answer.
 */
export async function verifyPayment(ctx: Context, id: string): Promise<boolean> {
  const { clock } = ctx;
  const payment = await beginCheck(ctx, id);
  if (!payment) return true;

  const age = clock.now().getTime() - Date.parse(payment.createdAt);
  const answer = await ctx.gateways.payment?.verify(payment);
  if (answer?.outcome === 'ok') {
    await recordTaken(ctx, payment, answer.reference);
    return true;
  }

  const unlessAskedAgain = updateUnsettled(ctx, id).where('checks', '=', payment.checks);
  if (answer?.outcome === 'rejected') {
    const checkAt = age < PAYABLE_FOR ? clock.iso(CHECK_INTERVAL) : null;
    await unlessAskedAgain.set({ status: 'declined', checkAt }).execute();
    await updateUnsettled(ctx, id)
      .set({ unansweredChecks: sql`unanswered_checks - 1` })
      .execute();
    return true;
  }

  ctx.log.warn({ payment: payment.number, cause: answer?.cause }, 'A payment could not be verified');
  if (age > PATIENCE) await handToModerator(ctx, payment);
  else
    await unlessAskedAgain
      .set({ status: 'checking', checkAt: clock.iso(Math.max(MINUTE, age / 10)) })
      .execute();
  return false;
}

/** Verifies every payment of these orders that may have been made. Resolves to whether the bank answered for all. */
export async function verifyPaymentsOf(ctx: Context, orderIds: string[]): Promise<boolean> {
  const watched = await ctx.db
    .selectFrom('payments')
    .select('id')
    .where('orderId', 'in', orderIds)
    .where('checkAt', 'is not', null)
    .execute();
  return (await Promise.all(watched.map(({ id }) => verifyPayment(ctx, id)))).every(Boolean);
}

export const checkPayments = defineTask({
  name: 'checkPayments',
  every: 'minute',
  async run(ctx) {
    const due = ctx.db.selectFrom('payments').select('id').where('checkAt', '<=', ctx.clock.iso());
    for await (const ids of batchesOf(due)) await Promise.all(ids.map((id) => verifyPayment(ctx, id)));
  },
});
