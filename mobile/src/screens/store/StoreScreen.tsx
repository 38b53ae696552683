import { accountRoutes, orderRoutes, productRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { type Action, IconButton, Screen } from '../../components/common';
import { OrderStrip } from '../../components/orders/OrderStrip';
import { AppHeader } from '../../components/shell/AppHeader';
import { CART_BAR_SPACE, CartBar } from '../../components/store/CartBar';
import { ProductCard } from '../../components/store/ProductCard';
import { useStartSubmission } from '../../components/submissions/useStartSubmission';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useAppSelector, useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { orderStrings } from '../../strings/orders';
import { productStrings, storeStrings as words } from '../../strings/store';
import { Shelf, useShelfFilters } from '../library/Shelf';

function PendingOrder({ id }: { id: string }): ReactElement | null {
  const order = useRead(orderRoutes.get, { params: { id } }).data;
  return order ? <OrderStrip order={order} /> : null;
}

export function StoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const startSubmission = useStartSubmission();
  const pendingOrderId = useAppSelector((state) => state.cart.pendingOrderId);
  const hasSeal = useRead(accountRoutes.config, {}, { stable: true }).data?.trustSeal;
  const [text, onTextChange] = useState('');
  const filters = useShelfFilters({ text, onTextChange });
  const list = useList(productRoutes.list, { query: filters.query }, { keepPrevious: Boolean(text) });
  const seal: Action = {
    label: words.seal.pill,
    icon: 'shield-checkmark-outline',
    onPress: () => navigation.navigate('TrustSeal'),
  };

  return (
    <Screen header={<AppHeader pill={hasSeal ? seal : undefined} />}>
      <Shelf
        section="product"
        list={list}
        filters={filters}
        searchLabel={words.search}
        columns={2}
        bottomSpace={CART_BAR_SPACE}
        above={user && pendingOrderId && <PendingOrder id={pendingOrderId} />}
        besideSearch={
          user && (
            <IconButton
              variant="well"
              icon="receipt-outline"
              label={orderStrings.title}
              onPress={() => navigation.navigate('Orders')}
            />
          )
        }
        renderItem={(product) => <ProductCard product={product} buyable />}
        empty={{
          icon: 'storefront-outline',
          title: words.emptyTitle,
          hint: words.emptyHint,
          action: { label: productStrings.submit, icon: 'add', onPress: () => startSubmission('product') },
        }}
      />
      <CartBar floating />
    </Screen>
  );
}
