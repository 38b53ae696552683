import { type Product, productRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { WriteToButton } from '../../components/chat/WriteToButton';
import { Button, Column, Loaded, Row, Screen } from '../../components/common';
import { ItemActions } from '../../components/reports/ItemActions';
import { AddToCart } from '../../components/store/AddToCart';
import { CartBar } from '../../components/store/CartBar';
import { ProductDetails } from '../../components/store/ProductDetails';
import { StockButton } from '../../components/store/StockButton';
import { StandingNotice } from '../../components/submissions/StandingNotice';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useStore';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { productStrings as words } from '../../strings/store';

function SellerActions({ product }: { product: Product }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap={8}>
      {(!product.digital || product.stock !== null) && <StockButton product={product} />}
      <Button
        flex
        variant="tinted"
        label={words.edit}
        onPress={() => navigation.navigate('ProductForm', { id: product.id })}
      />
    </Row>
  );
}

function BuyerActions({ product }: { product: Product }): ReactElement {
  const navigation = useAppNavigation();
  const id = product.boughtInOrderId;
  return (
    <>
      <CartBar />
      <Row gap={8}>
        <Column flex>
          {id ? (
            <Button
              hue="emerald"
              icon="bag-check-outline"
              label={words.bought}
              onPress={() => navigation.navigate('Order', { id })}
            />
          ) : (
            <AddToCart product={product} />
          )}
        </Column>
        <WriteToButton variant="well" userId={product.sellerId} label={words.writeToSeller} />
      </Row>
    </>
  );
}

export function ProductScreen({ route: { params } }: ScreenProps<'Product'>): ReactElement {
  const user = useUser();
  const query = useRead(productRoutes.get, { params });
  const { data } = query;
  const actionsFor = (product: Product): ReactElement | false =>
    product.sellerId === user?.id ? (
      <SellerActions product={product} />
    ) : (
      product.status === 'published' && <BuyerActions product={product} />
    );
  return (
    <Screen
      title={words.name}
      scroll
      refresh={query}
      actions={<ItemActions type="product" item={data} ownerId={data?.sellerId} />}
      footer={data && actionsFor(data)}
    >
      <Loaded query={query}>
        {(product) => (
          <>
            <StandingNotice item={product} />
            <ProductDetails product={product} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
