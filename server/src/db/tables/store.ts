import type {
  FileFacts,
  OrderStatus,
  ParcelStatus,
  PaymentStatus,
  RefundReason,
  RefundStatus,
  ShippingAddress,
} from '@pargar/contract';
import type { Generated, Selectable } from 'kysely';
import type { SubmissionColumns } from './submissions';

/** Both are set on digital goods, and neither on physical ones. */
export interface GoodsFileColumns {
  fileId: string | null;
  file: FileFacts | null;
}

export interface StoreTables {
  products: SubmissionColumns &
    GoodsFileColumns & {
      categoryId: string;
      description: string;
      price: number;
      /** `null` for no limit. */
      onHand: number | null;
      /** The units in unpaid orders. */
      reserved: Generated<number>;
      imageIds: string[];
    };
  orders: {
    id: Generated<string>;
    number: Generated<number>;
    buyerId: string | null;
    status: Generated<OrderStatus>;
    total: number;
    shippingAddress: ShippingAddress | null;
    paymentRef: string | null;
    createdAt: string;
    expiresAt: string;
    paidAt: string | null;
    shippedAt: string | null;
    endedAt: string | null;
  };
  orderItems: GoodsFileColumns & {
    orderId: string;
    position: number;
    productId: string;
    sellerId: string | null;
    title: string;
    qty: number;
    unitPrice: number;
    imageId: string | null;
  };
  /** One for each seller in a paid order. */
  sales: {
    seq: Generated<number>;
    orderId: string;
    sellerId: string | null;
    paidAt: string;
    /** `null` for a seller of files alone. */
    parcel: ParcelStatus | null;
    shipBy: string;
    trackingCode: string | null;
  };
  payments: {
    /** Unguessable: it is all that the payment pages ask for. */
    id: string;
    number: number;
    orderId: string;
    amount: number;
    token: string;
    status: Generated<PaymentStatus>;
    reference: string | null;
    createdAt: string;
    checks: Generated<number>;
    /** Each of these may have completed the payment without our knowing. */
    unansweredChecks: Generated<number>;
    /** When to ask the bank next. It is set from the visit to the bank until the outcome is final. */
    checkAt: string | null;
  };
  refunds: {
    id: Generated<string>;
    orderId: string;
    paymentId: string;
    amount: number;
    reason: RefundReason;
    status: RefundStatus;
    createdAt: string;
    unansweredTries: Generated<number>;
    tryAt: string;
    note: string | null;
    settledBy: string | null;
    settledAt: string | null;
  };
}

export type ProductRow = Selectable<StoreTables['products']>;
export type OrderRow = Selectable<StoreTables['orders']>;
export type OrderItemRow = Selectable<StoreTables['orderItems']>;
export type PaymentRow = Selectable<StoreTables['payments']>;
export type RefundRow = Selectable<StoreTables['refunds']>;
