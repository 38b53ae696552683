import { orderRoutes, type Parcel } from '@pargar/contract';
import type { ReactElement } from 'react';
import { orderStrings as words } from '../../strings/orders';
import { productStrings } from '../../strings/store';
import { WriteToButton } from '../chat/WriteToButton';
import { Card, Column, Row, StatusBadge, Text } from '../common';
import { CodeLine } from './OrderParts';
import { StepButton } from './StepButton';

export function ParcelCard({ orderId, parcel }: { orderId: string; parcel: Parcel }): ReactElement {
  const { sellerId, sellerName, status, shipBy, cancellable, trackingCode } = parcel;
  return (
    <Card gap={12}>
      <Row gap={8}>
        <Column flex gap={4}>
          <Text variant="label">{sellerName ?? words.erasedPerson}</Text>
          {status === 'waiting' ? (
            <StatusBadge small status="pending" label={cancellable ? words.unsent : words.preparing} />
          ) : (
            <StatusBadge small status={status} />
          )}
        </Column>
        <WriteToButton userId={sellerId} label={productStrings.writeToSeller} />
      </Row>
      {trackingCode ? <CodeLine label={words.trackingCode} code={trackingCode} /> : null}
      {status === 'waiting' && !cancellable && (
        <Text variant="caption" tone="muted">
          {words.cancellableAfter(shipBy)}
        </Text>
      )}
      {cancellable && sellerId ? (
        <StepButton
          destructive
          route={orderRoutes.cancelParcel}
          input={{ params: { id: orderId, sellerId } }}
          words={words.cancelParcel}
        />
      ) : null}
    </Card>
  );
}
