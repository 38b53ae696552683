import { type ServiceOrder, serviceOrderRoutes as routes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { serviceStrings as words } from '../../strings/services';
import { Button, Row, useConfirm } from '../common';

function EndButton({ id, step }: { id: string; step: 'withdraw' | 'decline' | 'close' }): ReactElement {
  const confirm = useConfirm();
  const { send, button } = useWrite(routes[step]);
  const destructive = step !== 'close';
  async function ask(): Promise<void> {
    if (await confirm({ ...words[step], destructive })) await send({ params: { id } });
  }
  return (
    <Button
      loading={button.loading}
      disabled={Boolean(button.disabledReason)}
      variant={destructive ? 'outline' : 'primary'}
      hue={destructive ? 'red' : 'emerald'}
      label={words[step].confirmLabel}
      onPress={ask}
    />
  );
}

function QuoteAnswer({ id, quote }: { id: string; quote: number }): ReactElement {
  const confirm = useConfirm();
  const { send, button } = useWrite(routes.accept);
  const { label, title, ...question } = words.accept;
  // It sends the amount that the dialog named, even if a new quote arrives while that is open.
  async function ask(): Promise<void> {
    if (await confirm({ ...question, title: title(quote), icon: 'pricetag-outline' }))
      await send({ params: { id }, body: { quote } });
  }
  return (
    <Row gap={8} align="end">
      <Button {...button} flex icon="checkmark" label={label} onPress={ask} />
      <EndButton id={id} step="decline" />
    </Row>
  );
}

export function customerActions({ id, status, quote }: ServiceOrder): ReactElement | null {
  if (status === 'quoted' && quote !== null) return <QuoteAnswer id={id} quote={quote} />;
  if (status === 'submitted') return <EndButton id={id} step="withdraw" />;
  return status === 'delivered' ? <EndButton id={id} step="close" /> : null;
}
