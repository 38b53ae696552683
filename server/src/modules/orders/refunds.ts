import type { Page, PageQuery, QueuedRefund, RefundDecision } from '@pargar/contract';
import { sql } from 'kysely';
import { MINUTE } from '../../clock';
import { type Context, transaction } from '../../context';
import { countRows } from '../../db/countRows';
import type { OrderRow, RefundRow } from '../../db/tables/store';
import { ApiError, found } from '../../http/errors';
import { keysetPage } from '../../http/paging';
import { defineTask, enqueue } from '../../tasks/task';
import { notify, notifyModerators } from '../inbox/service';
import { batchesOf } from './batches';

const MAX_TRIES = 5;
/** Longer than any request to the gateway may take, so two tries never overlap. */
const RETRY_DELAY = 5 * MINUTE;

async function announce(ctx: Context, { orderId, amount, status }: RefundRow): Promise<void> {
  const { buyerId, number } = await ctx.db
    .selectFrom('orders')
    .select(['buyerId', 'number'])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  await notify(ctx, buyerId ?? [], { type: 'refund_moved', orderId, number, amount, status });
  if (status === 'manual') await notifyModerators(ctx, { type: 'refund_waiting', number, amount });
}

/** Resolves to false if someone else has moved it since it was read. */
function moveRefund(
  outer: Context,
  { id, status }: RefundRow,
  changes: Partial<RefundRow>,
): Promise<boolean> {
  return transaction(outer, async (ctx) => {
    const moved = await ctx.db
      .updateTable('refunds')
      .set(changes)
      .where((eb) => eb.and({ id, status }))
      .returningAll()
      .executeTakeFirst();
    if (moved) await announce(ctx, moved);
    return moved !== undefined;
  });
}

async function tryRefund(ctx: Context, id: string): Promise<void> {
  const { db, clock } = ctx;
  // Counted as unanswered beforehand, which is what it stays if this process dies.
  const refund = await db
    .updateTable('refunds')
    .set({ unansweredTries: sql`unanswered_tries + 1`, tryAt: clock.iso(RETRY_DELAY) })
    .where((eb) => eb.and({ id, status: 'due' }))
    .where('tryAt', '<=', clock.iso())
    .returningAll()
    .executeTakeFirst();
  if (!refund) return;

  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', refund.paymentId)
    .executeTakeFirstOrThrow();
  const answer = await ctx.gateways.payment?.refund?.({
    ...payment,
    reference: payment.reference ?? payment.token,
  });
  if (answer?.outcome === 'ok') {
    await moveRefund(ctx, refund, { status: 'returned', settledAt: clock.iso() });
    return;
  }

  ctx.log.warn({ payment: payment.number, cause: answer?.cause }, 'The gateway did not confirm a refund');
  if (answer?.outcome !== 'unknown') {
    await moveRefund(ctx, refund, { status: 'manual', unansweredTries: refund.unansweredTries - 1 });
  } else if (refund.unansweredTries >= MAX_TRIES) {
    await moveRefund(ctx, refund, { status: 'manual' });
  }
}

export const sendRefunds = defineTask({
  name: 'sendRefunds',
  every: 'minute',
  async run(ctx) {
    const due = ctx.db
      .selectFrom('refunds')
      .select('id')
      .where('status', '=', 'due')
      .where('tryAt', '<=', ctx.clock.iso());
    for await (const ids of batchesOf(due)) await Promise.all(ids.map((id) => tryRefund(ctx, id)));
  },
});

/** Stores a debt to the buyer, in the transaction that finds it. */
export async function oweRefund(
  ctx: Context,
  order: OrderRow,
  debt: Pick<RefundRow, 'paymentId' | 'amount' | 'reason'>,
): Promise<void> {
  // A gateway returns only the whole of a payment that it has confirmed.
  const isWhole = debt.reason !== 'unconfirmed' && debt.amount === order.total;
  const status = isWhole && ctx.gateways.payment?.refund ? 'due' : 'manual';
  const now = ctx.clock.iso();
  const refund = await ctx.db
    .insertInto('refunds')
    .values({ ...debt, orderId: order.id, status, createdAt: now, tryAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announce(ctx, refund);
  if (status === 'due') await enqueue(ctx, sendRefunds, undefined);
}

export function listWaitingRefunds({ db }: Context, page: PageQuery): Promise<Page<QueuedRefund>> {
  const waiting = db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .leftJoin('users', 'users.id', 'orders.buyerId')
    .select(['refunds.id', 'refunds.amount', 'refunds.reason', 'refunds.createdAt'])
    .select(['orders.number as orderNumber', 'orders.buyerId', 'users.displayName as buyerName'])
    .select([
      sql<string>`coalesce(payments.reference, payments.token)`.as('bankReference'),
      sql<boolean>`refunds.unanswered_tries > 0`.as('maybeReturned'),
    ])
    .where('refunds.status', '=', 'manual');
  return keysetPage(waiting, page, ['refunds.createdAt', 'refunds.id'], 'asc');
}

export function countWaitingRefunds({ db }: Context): Promise<number> {
  return countRows(db.selectFrom('refunds').where('status', '=', 'manual'));
}

export async function settleRefund(
  ctx: Context,
  moderatorId: string,
  id: string,
  decision: RefundDecision,
): Promise<void> {
  const refund = found(
    await ctx.db.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirst(),
    'refund',
  );
  if (decision.status === 'dismissed' && refund.reason !== 'unconfirmed') {
    throw new ApiError('invalid_input', 'The bank confirmed this payment', { fields: { status: 'invalid' } });
  }
  const changes = { ...decision, settledBy: moderatorId, settledAt: ctx.clock.iso() };
  if (refund.status !== 'manual' || !(await moveRefund(ctx, refund, changes))) {
    throw new ApiError('wrong_status', 'This refund is not waiting for a moderator');
  }
}
