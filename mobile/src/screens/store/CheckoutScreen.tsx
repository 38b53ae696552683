import { type Me, orderRoutes, shippingAddress, type ShippingAddress } from '@pargar/contract';
import { placeByCode, toPersianDigits } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Notice,
  Screen,
  SectionTitle,
  Spinner,
  Text,
  useToast,
} from '../../components/common';
import { AddressFields } from '../../components/orders/address';
import { usePay } from '../../components/orders/usePay';
import { GoodsRow, TotalRow } from '../../components/store/GoodsRow';
import { useCart } from '../../components/store/useCart';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppDispatch, usePreferences, useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { orderPlaced } from '../../store/slices/cart';
import { describeFailure } from '../../strings/errors';
import { addressStrings, checkoutStrings as words } from '../../strings/orders';
import { cartStrings, storeStrings } from '../../strings/store';
import { type Blank, formResolver } from '../../utils/formResolver';

const resolver = formResolver<Blank<ShippingAddress>, ShippingAddress>(shippingAddress);

function likelyAddress(user: Me | null, placeCode: number | null): Blank<ShippingAddress> {
  const place = placeCode === null ? undefined : placeByCode(placeCode);
  return {
    recipient: user?.displayName ?? '',
    phone: toPersianDigits(user?.phone?.replace('+98', '0') ?? ''),
    province: place?.provinceName ?? null,
    city: place?.name ?? '',
    street: '',
    postalCode: '',
  };
}

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const [dispatch, toast] = [useAppDispatch(), useToast()];
  const { lines, total, acceptChanges, closedReason } = useCart();
  // The draft is never dropped, so the next order starts from this address.
  const { form } = useDraftForm('address', {
    resolver,
    defaultValues: likelyAddress(useUser(), usePreferences().placeCode),
  });
  const create = useWrite(orderRoutes.create);
  const { pay } = usePay();
  const [placed, setPlaced] = useState(false);
  const isShipped = lines.some(({ line }) => !line.digital);

  async function placeOrder(address?: ShippingAddress): Promise<void> {
    const items = lines.map(({ line: { productId, qty, unitPrice } }) => ({ productId, qty, unitPrice }));
    const created = await create.send({ body: { items, shippingAddress: address } });
    if (!created.ok) return;
    const { id } = created.reply;
    setPlaced(true);
    dispatch(orderPlaced(id));
    await pay(id);
    if (navigation.isFocused()) navigation.replace('PaymentResult', { id });
    else setPlaced(false);
  }

  const submit = isShipped
    ? form.handleSubmit(placeOrder, () =>
        toast(describeFailure({ code: 'invalid_input' }), { kind: 'error' }),
      )
    : () => placeOrder();

  if (lines.length === 0) {
    const visitStore = {
      label: storeStrings.visit,
      onPress: () => navigation.popTo('Tabs', { screen: 'Store' }),
    };
    return (
      <Screen title={words.title} scroll>
        {placed ? (
          <EmptyState icon="card-outline" title={words.placed} hint={words.connecting}>
            <Spinner />
          </EmptyState>
        ) : (
          <EmptyState
            icon="bag-handle-outline"
            title={cartStrings.emptyTitle}
            hint={cartStrings.emptyHint}
            action={visitStore}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={words.title}
      scroll
      footer={
        <>
          {acceptChanges && (
            <Button hue="orange" icon="refresh" label={cartStrings.update} onPress={acceptChanges} />
          )}
          {/* A change does not disable it: after a time-out, the missing units may be in the buyer's own order. */}
          <Button
            gradient="brand"
            icon="card-outline"
            label={words.pay(total)}
            loading={create.pending}
            disabledReason={closedReason}
            onPress={submit}
          />
        </>
      }
    >
      <SectionTitle title={words.summary} />
      <Card gap={12}>
        {lines.map(({ line, change }) => (
          <GoodsRow key={line.productId} item={line} warning={change} />
        ))}
        <Divider />
        <TotalRow total={total} />
      </Card>
      {isShipped ? (
        <>
          <SectionTitle title={addressStrings.title} />
          <AddressFields control={form.control} />
        </>
      ) : (
        <Notice hue="blue" icon="download-outline" message={words.digitalOnly} />
      )}
      <Text variant="caption" tone="muted">
        {words.handOff}
      </Text>
    </Screen>
  );
}
