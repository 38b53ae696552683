import {
  deliveryInput,
  type DeliveryInput,
  limits,
  type ServiceOrder,
  serviceOrderRoutes,
} from '@pargar/contract';
import type { ReactElement } from 'react';
import { Button, Loaded, Screen } from '../../components/common';
import { type Attachment, storedAttachment, withAttachedUrls } from '../../components/uploads/attachment';
import { UploadsField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { orderName } from '../../strings/orders';
import { serviceStrings, teamConsoleStrings as words } from '../../strings/services';
import { formResolver } from '../../utils/formResolver';

const resolver = formResolver<{ deliverableUrls: Attachment[] | null }, DeliveryInput>(
  withAttachedUrls('deliverableUrls', deliveryInput),
);

function DeliveryForm({ order: { id, number, deliverables } }: { order: ServiceOrder }): ReactElement {
  const navigation = useAppNavigation();
  const deliverableUrls = deliverables.map(({ url, name, bytes, pages }) =>
    storedAttachment(url, { name, bytes, pages }),
  );
  const { form, dropDraft } = useDraftForm(`delivery:${id}`, {
    resolver,
    defaultValues: { deliverableUrls },
  });
  const { send, button } = useWrite(serviceOrderRoutes.deliver, { form, done: words.delivered });
  const submit = form.handleSubmit(async (body) => {
    if (!(await send({ params: { id }, body })).ok) return;
    dropDraft();
    navigation.popTo('ServiceOrder', { id });
  });
  return (
    <Screen
      title={words.deliver}
      subtitle={orderName(number)}
      scroll
      footer={<Button {...button} icon="send-outline" label={words.sendDelivery} onPress={submit} />}
    >
      <UploadsField
        control={form.control}
        name="deliverableUrls"
        label={serviceStrings.deliverables}
        hint={words.deliveryHint}
        accept="any"
        max={limits.serviceFiles}
      />
    </Screen>
  );
}

export function DeliveryScreen({ route: { params } }: ScreenProps<'Delivery'>): ReactElement {
  const query = useRead(serviceOrderRoutes.get, { params });
  if (query.data) return <DeliveryForm order={query.data} />;
  return (
    <Screen title={words.deliver} scroll>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
