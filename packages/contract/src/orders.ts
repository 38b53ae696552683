import { stripInvisible, toLatinDigits } from '@pargar/persian';
import { z } from 'zod';
import { phone } from './accounts';
import { because } from './errors';
import { limits } from './limits';
import { pageOf, pageQuery } from './paging';
import { fileFacts } from './products';
import { queryFlag } from './query';
import { defineRoute } from './route';
import { defineTransitions } from './transitions';
import { day, id, idParams, line, optionalLine, rials, text, timestamp } from './values';

export const orderStatuses = [
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'cancelled',
  'failed',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** An order of digital goods alone ends at `paid`. A paid one is cancelled when nothing of it will reach the buyer. */
export const orderTransitions = defineTransitions<OrderStatus>({
  pending_payment: ['paid', 'cancelled', 'failed'],
  paid: ['shipped', 'cancelled'],
  shipped: ['delivered'],
  delivered: [],
  cancelled: [],
  failed: [],
});

/**
 * One visit to the bank. `checking`: the bank has not answered us yet. `declined`: it says that nothing is paid so
 * far. `doubtful`: a moderator must look it up. `dropped`: its order has no use for it, so it is never verified, and
 * the bank sends back whatever was paid.
 */
const paymentStatuses = [
  'created',
  'opened',
  'checking',
  'declined',
  'taken',
  'doubtful',
  'dropped',
] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

/** `due` waits for the gateway and `manual` for a moderator. `dismissed`: no money had been taken. */
export const refundStatuses = ['due', 'manual', 'returned', 'dismissed'] as const;
export type RefundStatus = (typeof refundStatuses)[number];

const refundReasons = [
  'order_failed',
  'order_cancelled',
  'paid_twice',
  'unconfirmed',
  'seller_gone',
  'seller_cancelled',
  'not_sent',
] as const;
export type RefundReason = (typeof refundReasons)[number];

const parcelStatuses = ['waiting', 'shipped', 'cancelled'] as const;
export type ParcelStatus = (typeof parcelStatuses)[number];

const postalCode = line(30)
  .overwrite((typed) => toLatinDigits(stripInvisible(typed)).replace(/[\s\u2010-\u2015-]/g, ''))
  .regex(/^\d{10}$/, because('invalid_postal_code'));

export const shippingAddress = z.object({
  recipient: line(limits.nameLength),
  phone,
  province: line(limits.nameLength),
  city: line(limits.nameLength),
  street: line(limits.streetLength),
  postalCode,
});
export type ShippingAddress = z.infer<typeof shippingAddress>;

const orderedItem = z.object({
  productId: id,
  qty: z.int().min(1).max(limits.orderQty),
  /** The price that the buyer saw. The order is refused if the product's differs. */
  unitPrice: rials,
});

const orderInput = z.object({
  items: z
    .array(orderedItem)
    .min(1)
    .max(limits.orderLines)
    .refine(
      (items) => new Set(items.map((item) => item.productId)).size === items.length,
      because('invalid'),
    ),
  /** Required unless every product is digital. */
  shippingAddress: shippingAddress.nullish(),
});
export type OrderInput = z.infer<typeof orderInput>;

/** A product as it was bought, whatever its seller did with it since. */
export const soldItem = orderedItem.extend({
  title: z.string(),
  digital: z.boolean(),
  thumbUrl: z.string().nullable(),
});
export type SoldItem = z.infer<typeof soldItem>;

export const totalOf = (items: readonly Pick<SoldItem, 'qty' | 'unitPrice'>[]): number =>
  items.reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, 0);

const orderItem = soldItem.extend({
  file: fileFacts.nullable(),
  /** Set once the order is paid. It needs the buyer's bearer token. */
  fileUrl: z.string().nullable(),
});
export type OrderItem = z.infer<typeof orderItem>;

/** One seller's physical goods in a paid order. */
export const parcel = z.object({
  sellerId: id.nullable(),
  sellerName: z.string().nullable(),
  status: z.enum(parcelStatuses),
  /** The seller's last day to send it. */
  shipBy: day,
  /** Whether the buyer may cancel it: it is late, or its seller is suspended. */
  cancellable: z.boolean(),
  trackingCode: z.string().nullable(),
});
export type Parcel = z.infer<typeof parcel>;

const refund = z.object({ id, amount: rials, reason: z.enum(refundReasons) });

export const order = z.object({
  id,
  /** For people to quote. */
  number: z.int(),
  buyerId: id,
  items: z.array(orderItem),
  total: rials,
  shippingAddress: shippingAddress.nullable(),
  status: z.enum(orderStatuses),
  /** Of the latest visit to the bank. */
  paymentStatus: z.enum(paymentStatuses).nullable(),
  paymentRef: z.string().nullable(),
  parcels: z.array(parcel),
  refunds: z.array(refund.extend({ status: z.enum(refundStatuses), note: z.string().nullable() })),
  createdAt: timestamp,
  /** When it is cancelled, unless it has been paid. */
  expiresAt: timestamp,
  paidAt: timestamp.nullable(),
  shippedAt: timestamp.nullable(),
  /** When it was delivered, cancelled or failed. */
  endedAt: timestamp.nullable(),
});
export type Order = z.infer<typeof order>;

/** One seller's part of a paid order. `id` is the order's. */
export const sale = z.object({
  id,
  number: z.int(),
  buyerId: id.nullable(),
  buyerName: z.string().nullable(),
  items: z.array(soldItem),
  total: rials,
  /** Only while the seller has a parcel that is waiting or on its way. */
  shippingAddress: shippingAddress.nullable(),
  status: z.enum(['paid', 'shipped', 'delivered', 'cancelled']),
  toShip: z.boolean(),
  shipBy: day,
  trackingCode: z.string().nullable(),
  paidAt: timestamp,
});
export type Sale = z.infer<typeof sale>;

export const shipmentInput = z.object({ trackingCode: optionalLine(limits.nameLength) });
export type ShipmentInput = z.infer<typeof shipmentInput>;

const queuedRefund = refund.extend({
  orderNumber: z.int(),
  buyerId: id.nullable(),
  buyerName: z.string().nullable(),
  /** What finds the payment in the gateway's panel: its reference, or else its token. */
  bankReference: z.string(),
  /** The gateway was asked and gave no clear answer, so the money may have gone back already. */
  maybeReturned: z.boolean(),
  createdAt: timestamp,
});
export type QueuedRefund = z.infer<typeof queuedRefund>;

const refundDecision = z.object({
  /** Only an `unconfirmed` one can be dismissed. */
  status: z.enum(['returned', 'dismissed']),
  /** The buyer sees it. */
  note: text(limits.reasonLength),
});
export type RefundDecision = z.infer<typeof refundDecision>;

const step = { method: 'POST', access: 'member', params: idParams } as const;

export const orderRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/orders',
    access: 'member',
    query: pageQuery,
    reply: pageOf(order),
  }),
  get: defineRoute({ method: 'GET', path: '/orders/:id', access: 'member', params: idParams, reply: order }),
  create: defineRoute({ method: 'POST', path: '/orders', access: 'member', body: orderInput, reply: order }),
  /** `url` is the page to open in a browser, or `null` if an earlier visit to the bank proves to have paid. */
  pay: defineRoute({ ...step, path: '/orders/:id/pay', reply: z.object({ url: z.string().nullable() }) }),
  cancel: defineRoute({ ...step, path: '/orders/:id/cancel', reply: order }),
  cancelParcel: defineRoute({
    ...step,
    path: '/orders/:id/parcels/:sellerId/cancel',
    params: idParams.extend({ sellerId: id }),
    reply: order,
  }),
  confirmDelivery: defineRoute({ ...step, path: '/orders/:id/confirm-delivery', reply: order }),
};

export const saleRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sales',
    access: 'member',
    query: pageQuery.extend({ toShip: queryFlag.optional() }),
    reply: pageOf(sale),
  }),
  ship: defineRoute({ ...step, path: '/sales/:id/ship', body: shipmentInput, reply: sale }),
  /** The seller cannot send the goods, and the buyer gets their price back. */
  cancel: defineRoute({ ...step, path: '/sales/:id/cancel', reply: sale }),
};

export const refundRoutes = {
  /** Those that wait for a moderator, oldest first. */
  queue: defineRoute({
    method: 'GET',
    path: '/moderation/refunds',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(queuedRefund),
  }),
  settle: defineRoute({
    ...step,
    path: '/moderation/refunds/:id/settle',
    access: 'moderator',
    body: refundDecision,
  }),
};
