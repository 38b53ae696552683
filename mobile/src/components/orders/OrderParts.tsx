import type { Order } from '@pargar/contract';
import { formatDateTime, isolate, toPersianDigits } from '@pargar/persian';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { describeRefund, orderName, paymentStrings, refundStrings } from '../../strings/orders';
import { Card, Column, Divider, Notice, Row, Text } from '../common';
import { GoodsDownload } from '../store/GoodsDownload';
import { GoodsRow, TotalRow } from '../store/GoodsRow';

/** The top of an order's card. `children` is its badge. */
export function OrderHeading({
  number,
  at,
  children,
}: {
  number: number;
  at: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap={8} align="start">
      <Column flex>
        <Text variant="strong">{orderName(number)}</Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(at)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** A bank's or a carrier's code, which can be selected and copied. One with letters keeps its Latin digits. */
export function CodeLine({ label, code }: { label: string; code: string }): ReactElement {
  return (
    <Row gap={8} justify="between" wrap>
      <Text variant="secondary" tone="muted">
        {label}
      </Text>
      <Text variant="label" selectable>
        {/^\d+$/.test(code) ? toPersianDigits(code) : isolate(code)}
      </Text>
    </Row>
  );
}

export function Receipt({ order }: { order: Order }): ReactElement {
  return (
    <Card gap={12}>
      {order.items.map((item) => (
        <Fragment key={item.productId}>
          <GoodsRow item={item} />
          <GoodsDownload goods={item} />
        </Fragment>
      ))}
      <Divider />
      <TotalRow total={order.total} />
      {order.paymentRef ? <CodeLine label={paymentStrings.reference} code={order.paymentRef} /> : null}
    </Card>
  );
}

export function RefundNotices({ order }: { order: Order }): ReactElement {
  const { endedAt, paidAt, paymentStatus, refunds } = order;
  const mayHavePaid = endedAt !== null && !paidAt && paymentStatus !== null && refunds.length === 0;
  return (
    <>
      {mayHavePaid && <Notice icon="cash-outline" hue="blue" message={paymentStrings.bankReturnsIt} />}
      {refunds.map((refund) => (
        <Notice
          key={refund.id}
          icon="cash-outline"
          hue={refund.status === 'returned' ? 'emerald' : 'amber'}
          title={refundStrings.reasons[refund.reason]}
          message={[describeRefund(refund), refund.note].filter(Boolean).join('\n')}
        />
      ))}
    </>
  );
}
