import { randomUUID } from 'node:crypto';
import { toPersianDigits } from '@pargar/persian';
import { sql } from 'kysely';
import { MINUTE } from '../../clock';
import { type Context, transaction } from '../../context';
import type { OrderRow } from '../../db/tables/store';
import type { BankPage, Charge, PaymentGateway } from '../../gateways/payment';
import { ApiError } from '../../http/errors';
import { failIfShort, lockOrder, refuseUnlessUnpaid } from './lifecycle';
import { CHECK_INTERVAL, verifyPaymentsOf } from './verification';

/** Well within the life of a gateway's token. */
const REUSE_WINDOW = 3 * MINUTE;

export function paymentGatewayOf({ gateways }: Context): PaymentGateway {
  if (!gateways.payment) throw new ApiError('checkout_closed', 'No payment gateway is set up');
  return gateways.payment;
}

const pageUrl = ({ settings }: Context, paymentId: string): string =>
  `${settings.publicUrl}/payments/${paymentId}`;

/** A double tap or a retry gets the first one's page, which the bank lets be paid once. */
function unopenedPayment({ db, clock }: Context, orderId: string): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.and({ orderId, status: 'created' }))
    .where('createdAt', '>', clock.iso(-REUSE_WINDOW))
    .executeTakeFirst();
}

async function createCharge(ctx: Context, order: OrderRow): Promise<Charge> {
  const id = randomUUID();
  const { number } = await ctx.db
    .selectNoFrom(sql<number>`nextval('payment_number')`.as('number'))
    .executeTakeFirstOrThrow();
  const charge = { id, number, amount: order.total };
  const answer = await paymentGatewayOf(ctx).create({
    ...charge,
    callbackUrl: `${pageUrl(ctx, id)}/callback`,
    description: toPersianDigits(`سفارش ${order.number} فروشگاه پرگار`),
  });
  if (answer.outcome === 'ok') return { ...charge, token: answer.token };
  ctx.log.warn({ cause: answer.cause }, 'The payment gateway gave no token');
  throw new ApiError('payment_not_started', 'The payment gateway did not take the request');
}

/** The bank is never asked inside a transaction, so a slow one holds no lock and no connection. */
export async function startPayment(
  outer: Context,
  buyerId: string,
  id: string,
): Promise<{ url: string | null }> {
  refuseUnlessUnpaid(await lockOrder(outer, { id, buyerId }));
  const allAnswered = await verifyPaymentsOf(outer, [id]);

  const order = await transaction(outer, async (ctx) => failIfShort(ctx, await lockOrder(ctx, { id })));
  if (order.paidAt) return { url: null };
  if (order.status === 'failed')
    throw new ApiError('out_of_stock', 'The goods ran out, so the order has failed');
  if (!allAnswered) throw new ApiError('payment_unconfirmed', 'An earlier payment may have been made');
  if (order.expiresAt <= outer.clock.iso()) throw new ApiError('wrong_status', 'The time to pay is over');

  const earlier = await unopenedPayment(outer, id);
  if (earlier) return { url: pageUrl(outer, earlier.id) };

  const charge = await createCharge(outer, order);
  return transaction(outer, async (ctx) => {
    refuseUnlessUnpaid(await lockOrder(ctx, { id }));
    const unopened = await unopenedPayment(ctx, id);
    if (!unopened) {
      await ctx.db
        .insertInto('payments')
        .values({ ...charge, orderId: id, createdAt: ctx.clock.iso() })
        .execute();
    }
    return { url: pageUrl(ctx, (unopened ?? charge).id) };
  });
}

/** The way to the bank, while the order can be paid. The payment is watched before its token leaves the server. */
export async function openPayment(ctx: Context, id: string): Promise<BankPage | undefined> {
  const payable = ctx.db
    .selectFrom('orders')
    .select('orders.id')
    .where('orders.status', '=', 'pending_payment')
    .where('orders.expiresAt', '>', ctx.clock.iso());
  const payment = await ctx.db
    .updateTable('payments')
    .set({ status: 'opened', checkAt: sql`least(check_at, ${ctx.clock.iso(CHECK_INTERVAL)})` })
    .where('id', '=', id)
    .where('status', 'in', ['created', 'opened', 'declined'])
    .where('orderId', 'in', payable)
    .returningAll()
    .executeTakeFirst();
  return payment && paymentGatewayOf(ctx).bankPage(payment);
}
