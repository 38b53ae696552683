import { type SoldItem, totalOf } from '@pargar/contract';
import { formatToman } from '@pargar/persian';
import type { ReactElement, ReactNode } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { orderStrings } from '../../strings/orders';
import { cartStrings, productStrings } from '../../strings/store';
import { Column, type IconName, Picture, Row, Text } from '../common';

export const goodsIcon = ({ digital }: { digital: boolean }): IconName =>
  digital ? 'document-outline' : 'cube-outline';

interface Props {
  item: SoldItem;
  /** Takes the place of the quantity. */
  control?: ReactNode;
  warning?: string;
}

/** One line of a cart, an order or a sale. */
export function GoodsRow({ item, control, warning }: Props): ReactElement {
  return (
    <Row gap={12} align="start">
      <Picture uri={useMediaUrl(item.thumbUrl)} icon={goodsIcon(item)} width={control ? 64 : 48} />
      <Column flex gap={2}>
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <Row gap={8} justify="between" wrap>
          {control ?? (
            <Text variant="caption" tone="muted">
              {item.digital ? productStrings.digital : orderStrings.quantity(item.qty)}
            </Text>
          )}
          <Text variant="label">{formatToman(totalOf([item]))}</Text>
        </Row>
        {warning ? (
          <Text role="alert" variant="caption" weight="semibold" tone="orange">
            {warning}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function TotalRow({ total }: { total: number }): ReactElement {
  return (
    <Row accessible gap={8} justify="between" wrap>
      <Text variant="secondary" tone="muted">
        {cartStrings.total}
      </Text>
      <Text variant="header" tone="blue">
        {formatToman(total)}
      </Text>
    </Row>
  );
}
