import { limits, type QueuedRefund, type RefundDecision, refundRoutes } from '@pargar/contract';
import { formatRial, formatToman } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { WriteToButton } from '../../components/chat/WriteToButton';
import {
  Button,
  Card,
  joinFacts,
  Notice,
  PagedList,
  ReasonSheet,
  Screen,
  Text,
} from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { CodeLine, OrderHeading } from '../../components/orders/OrderParts';
import { useList } from '../../hooks/useList';
import { useDraftText } from '../../hooks/useDraftText';
import { useWrite } from '../../hooks/useWrite';
import { orderStrings, paymentStrings, refundStrings as words, saleStrings } from '../../strings/orders';

type Decision = RefundDecision['status'];

function RefundCard({
  refund,
  onDecide,
}: {
  refund: QueuedRefund;
  onDecide: (status: Decision) => void;
}): ReactElement {
  const unconfirmed = refund.reason === 'unconfirmed';
  return (
    <Card>
      <OrderHeading number={refund.orderNumber} at={refund.createdAt}>
        <WriteToButton userId={refund.buyerId} label={saleStrings.writeToBuyer} />
      </OrderHeading>
      <Text variant="header" tone="blue">
        {formatToman(refund.amount)}
        <Text variant="caption" tone="muted">{` (${formatRial(refund.amount)})`}</Text>
      </Text>
      <Text variant="secondary">
        {joinFacts([
          words.reasons[refund.reason],
          saleStrings.boughtBy(refund.buyerName ?? orderStrings.erasedPerson),
        ])}
      </Text>
      <CodeLine label={paymentStrings.reference} code={refund.bankReference} />
      {(unconfirmed || refund.maybeReturned) && <Notice message={words.checkFirst} />}
      <Button
        icon="cash-outline"
        label={words.decisions.returned.open}
        onPress={() => onDecide('returned')}
      />
      {unconfirmed && (
        <Button
          variant="secondary"
          label={words.decisions.dismissed.open}
          onPress={() => onDecide('dismissed')}
        />
      )}
    </Card>
  );
}

function RefundQueue(): ReactElement {
  const list = useList(refundRoutes.queue, {});
  const settle = useWrite(refundRoutes.settle, { done: words.saved });
  const [deciding, setDeciding] = useState<{ id: string; status: Decision } | null>(null);
  const draft = useDraftText(`refund:${deciding?.id}:${deciding?.status}`);
  return (
    <Screen title={words.title}>
      <PagedList
        list={list}
        header={list.items.length > 0 && <Notice hue="blue" message={words.howTo} />}
        renderItem={(refund) => (
          <RefundCard refund={refund} onDecide={(status) => setDeciding({ id: refund.id, status })} />
        )}
        empty={{ icon: 'cash-outline', hue: 'emerald', title: words.emptyTitle, hint: words.emptyHint }}
      />
      {deciding && (
        <ReasonSheet
          {...draft}
          open
          onClose={() => setDeciding(null)}
          title={words.decisions[deciding.status].title}
          label={words.decisions[deciding.status].label}
          subtitle={words.buyerSees}
          maxLength={limits.reasonLength}
          submitLabel={words.save}
          disabledReason={settle.button.disabledReason}
          onSubmit={async (note) =>
            (await settle.send({ params: { id: deciding.id }, body: { status: deciding.status, note } })).ok
          }
        />
      )}
    </Screen>
  );
}

export function RefundsScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <RefundQueue />
    </ModeratorOnly>
  );
}
