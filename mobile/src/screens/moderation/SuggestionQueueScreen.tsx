import { limits, type QueuedSuggestion, suggestionRoutes } from '@pargar/contract';
import { formatDateTime, formatRelative } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  joinFacts,
  PagedList,
  ReasonSheet,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { shownName } from '../../components/moderation/people';
import { QueueTabs } from '../../components/moderation/QueueTabs';
import { SuggestionText } from '../../components/suggestions/SuggestionText';
import { useList } from '../../hooks/useList';
import { useMediaUrl } from '../../hooks/useServices';
import { useOnline } from '../../hooks/useStore';
import { useDraftText } from '../../hooks/useDraftText';
import { useWrite } from '../../hooks/useWrite';
import { suggestionStrings as words } from '../../strings/suggestions';

function Replies({ id }: { id: string }): ReactElement {
  const online = useOnline();
  const [answering, setAnswering] = useState(false);
  const draft = useDraftText(`suggestion:${id}`);
  const marking = useWrite(suggestionRoutes.review);
  const reply = useWrite(suggestionRoutes.review, { done: words.answerSent, inlineError: true });
  return (
    <Row gap={8}>
      <Button
        flex
        small
        icon="chatbox-outline"
        label={words.answer}
        disabled={!online}
        onPress={() => setAnswering(true)}
      />
      <Button
        flex
        small
        variant="secondary"
        icon="checkmark"
        label={words.markRead}
        loading={marking.pending}
        disabled={!online}
        onPress={() => marking.send({ params: { id }, body: {} })}
      />
      <ReasonSheet
        {...draft}
        {...words.answerSheet}
        open={answering}
        onClose={() => setAnswering(false)}
        maxLength={limits.reasonLength}
        error={reply.error}
        disabledReason={reply.button.disabledReason}
        onSubmit={async (answer) => (await reply.send({ params: { id }, body: { answer } })).ok}
      />
    </Row>
  );
}

function QueueCard({ suggestion }: { suggestion: QueuedSuggestion }): ReactElement {
  const { id, author, createdAt, reviewedAt, reviewerName } = suggestion;
  return (
    <Card gap={10}>
      <Row gap={10}>
        <Avatar name={author.displayName} uri={useMediaUrl(author.avatarUrl)} />
        <Text variant="strong" flex>
          {shownName(author.displayName)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatRelative(createdAt, Date.now())}
        </Text>
      </Row>
      <SuggestionText suggestion={suggestion} />
      {reviewedAt ? (
        <Text variant="caption" tone="muted">
          {joinFacts([shownName(reviewerName), formatDateTime(reviewedAt)])}
        </Text>
      ) : (
        // The list recycles its cards, and one suggestion's answer must not pass to another.
        <Replies key={id} id={id} />
      )}
    </Card>
  );
}

function SuggestionQueue(): ReactElement {
  const [decided, setDecided] = useState(false);
  const list = useList(suggestionRoutes.queue, { query: { decided } });
  return (
    <Screen title={words.title}>
      <PagedList
        list={list}
        header={<QueueTabs decided={decided} onChange={setDecided} />}
        renderItem={(suggestion) => <QueueCard suggestion={suggestion} />}
        empty={
          decided ? words.noneDecided : { ...words.empty, icon: 'checkmark-done-outline', hue: 'emerald' }
        }
      />
    </Screen>
  );
}

export function SuggestionQueueScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <SuggestionQueue />
    </ModeratorOnly>
  );
}
