import { type Sale, saleRoutes, shipmentInput, type ShipmentInput } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { WriteToButton } from '../../components/chat/WriteToButton';
import {
  Button,
  Card,
  Chip,
  ChipRail,
  Divider,
  Form,
  PagedList,
  Row,
  Screen,
  Sheet,
  StatusBadge,
  Text,
} from '../../components/common';
import { AddressText } from '../../components/orders/address';
import { CodeLine, OrderHeading } from '../../components/orders/OrderParts';
import { StepButton } from '../../components/orders/StepButton';
import { GoodsRow, TotalRow } from '../../components/store/GoodsRow';
import { useStartSubmission } from '../../components/submissions/useStartSubmission';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useList } from '../../hooks/useList';
import { useWrite } from '../../hooks/useWrite';
import { orderName, orderStrings, saleStrings as words } from '../../strings/orders';
import { productStrings } from '../../strings/store';
import { type Blank, formResolver } from '../../utils/formResolver';

const resolver = formResolver<Blank<ShipmentInput>, ShipmentInput>(shipmentInput);

function ShipSheet({ sale: { id, number }, onClose }: { sale: Sale; onClose: () => void }): ReactElement {
  const { form, dropDraft } = useDraftForm(`shipment:${id}`, {
    resolver,
    defaultValues: { trackingCode: '' },
  });
  const ship = useWrite(saleRoutes.ship, { form, done: words.shipped });
  const submit = form.handleSubmit(async (body) => {
    if (!(await ship.send({ params: { id }, body })).ok) return;
    dropDraft();
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={`${words.ship} ${orderName(number)}`}
      subtitle={words.shipHint}
      footer={<Button {...ship.button} icon="cube-outline" label={words.confirmShip} onPress={submit} />}
    >
      <Form.Text
        control={form.control}
        name="trackingCode"
        label={orderStrings.trackingCode}
        autoCorrect={false}
        optional
        ltr
      />
    </Sheet>
  );
}

function SaleCard({ sale, onShip }: { sale: Sale; onShip: () => void }): ReactElement {
  return (
    <Card gap={10}>
      <OrderHeading number={sale.number} at={sale.paidAt}>
        {sale.toShip ? (
          <StatusBadge status="pending" label={words.toShip} />
        ) : (
          <StatusBadge status={sale.status} />
        )}
      </OrderHeading>
      {sale.items.map((item) => (
        <GoodsRow key={item.productId} item={item} />
      ))}
      <TotalRow total={sale.total} />
      <Divider />
      <Row gap={8}>
        <Text variant="secondary" tone="muted" flex>
          {words.boughtBy(sale.buyerName ?? orderStrings.erasedPerson)}
        </Text>
        <WriteToButton userId={sale.buyerId} label={words.writeToBuyer} />
      </Row>
      {sale.shippingAddress && <AddressText address={sale.shippingAddress} />}
      {sale.trackingCode ? <CodeLine label={orderStrings.trackingCode} code={sale.trackingCode} /> : null}
      {sale.toShip && (
        <>
          <Text variant="caption" tone="muted">
            {words.shipBy(sale.shipBy)}
          </Text>
          <Row gap={8}>
            <Button flex icon="cube-outline" label={words.ship} onPress={onShip} />
            <StepButton
              destructive
              route={saleRoutes.cancel}
              input={{ params: { id: sale.id } }}
              words={words.cancel}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

export function SalesScreen(): ReactElement {
  const startSubmission = useStartSubmission();
  const [toShip, setToShip] = useState(false);
  const [shipping, setShipping] = useState<Sale | null>(null);
  const list = useList(saleRoutes.list, { query: { toShip } });
  return (
    <Screen title={words.title}>
      <PagedList
        list={list}
        header={
          <ChipRail>
            <Chip role="radio" label={words.all} selected={!toShip} onPress={() => setToShip(false)} />
            <Chip role="radio" label={words.toShip} selected={toShip} onPress={() => setToShip(true)} />
          </ChipRail>
        }
        renderItem={(sale) => <SaleCard sale={sale} onShip={() => setShipping(sale)} />}
        empty={{
          icon: 'storefront-outline',
          title: toShip ? words.allShipped : words.emptyTitle,
          hint: words.emptyHint,
          action: { label: productStrings.submit, icon: 'add', onPress: () => startSubmission('product') },
        }}
      />
      {shipping && <ShipSheet sale={shipping} onClose={() => setShipping(null)} />}
    </Screen>
  );
}
