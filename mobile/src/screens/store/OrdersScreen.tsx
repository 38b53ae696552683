import { type Order, orderRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Card, Divider, PagedList, Screen, StatusBadge } from '../../components/common';
import { OrderHeading } from '../../components/orders/OrderParts';
import { GoodsRow, TotalRow } from '../../components/store/GoodsRow';
import { useList } from '../../hooks/useList';
import type { ScreenProps } from '../../navigation/routes';
import { orderStrings as words } from '../../strings/orders';
import { storeStrings } from '../../strings/store';

function OrderCard({ order, onPress }: { order: Order; onPress: () => void }): ReactElement {
  return (
    <Card gap={12} onPress={onPress}>
      <OrderHeading number={order.number} at={order.createdAt}>
        <StatusBadge status={order.status} />
      </OrderHeading>
      {order.items.map((item) => (
        <GoodsRow key={item.productId} item={item} />
      ))}
      <Divider />
      <TotalRow total={order.total} />
    </Card>
  );
}

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  return (
    <Screen title={words.title}>
      <PagedList
        list={useList(orderRoutes.list, {})}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => navigation.navigate('Order', { id: order.id })} />
        )}
        empty={{
          icon: 'receipt-outline',
          title: words.emptyTitle,
          hint: words.emptyHint,
          action: { label: storeStrings.visit, onPress: () => navigation.popTo('Tabs', { screen: 'Store' }) },
        }}
      />
    </Screen>
  );
}
