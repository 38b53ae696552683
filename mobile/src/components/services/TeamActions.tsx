import {
  limits,
  quoteInput,
  type QuoteInput,
  type ServiceOrder,
  serviceOrderRoutes as routes,
  serviceTransitions,
} from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { serviceStrings, serviceTitle, teamConsoleStrings as words } from '../../strings/services';
import { type Blank, formResolver } from '../../utils/formResolver';
import { Button, Form, Sheet } from '../common';

interface Props {
  order: ServiceOrder;
}

const resolver = formResolver<Blank<QuoteInput>, QuoteInput>(quoteInput);

function QuoteSheet({ order, onClose }: Props & { onClose: () => void }): ReactElement {
  const { id, quote, quoteNote } = order;
  const { form, dropDraft } = useDraftForm(`quote:${id}`, {
    resolver,
    defaultValues: { quote, note: quoteNote },
  });
  const { send, button } = useWrite(routes.quote, { form, done: words.quoteSent });
  const submit = form.handleSubmit(async (body) => {
    if (!(await send({ params: { id }, body })).ok) return;
    dropDraft();
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={words.quote}
      subtitle={serviceTitle(order)}
      footer={<Button {...button} icon="send-outline" label={words.sendQuote} onPress={submit} />}
    >
      <Form.Money control={form.control} name="quote" label={serviceStrings.quote} />
      <Form.Text
        control={form.control}
        name="note"
        label={words.quoteNote}
        optional
        multiline
        maxLength={limits.reasonLength}
      />
    </Sheet>
  );
}

function QuoteButton({ order }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const again = order.status === 'quoted';
  return (
    <>
      <Button
        variant={again ? 'tinted' : 'primary'}
        icon="pricetag-outline"
        label={again ? words.requote : words.quote}
        onPress={() => setOpen(true)}
      />
      {open && <QuoteSheet order={order} onClose={() => setOpen(false)} />}
    </>
  );
}

function StartButton({ order: { id } }: Props): ReactElement {
  const { send, button } = useWrite(routes.start);
  return (
    <Button
      {...button}
      icon="construct-outline"
      label={words.start}
      onPress={() => send({ params: { id } })}
    />
  );
}

function DeliverButton({ order: { id, status } }: Props): ReactElement {
  const navigation = useAppNavigation();
  const again = status === 'delivered';
  return (
    <Button
      variant={again ? 'tinted' : 'primary'}
      icon="cloud-upload-outline"
      label={again ? words.redeliver : words.deliver}
      onPress={() => navigation.navigate('Delivery', { id })}
    />
  );
}

export function teamActions(order: ServiceOrder): ReactElement | null {
  const next = serviceTransitions.after(order.status);
  if (next.includes('quoted')) return <QuoteButton order={order} />;
  if (next.includes('in_progress')) return <StartButton order={order} />;
  return next.includes('delivered') ? <DeliverButton order={order} /> : null;
}
