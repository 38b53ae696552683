import { type Suggestion, suggestionRoutes } from '@pargar/contract';
import { formatDate } from '@pargar/persian';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  localList,
  PagedList,
  Row,
  Screen,
  SectionTitle,
  Tag,
  Text,
} from '../../components/common';
import { SuggestionForm } from '../../components/suggestions/SuggestionForm';
import { SuggestionText } from '../../components/suggestions/SuggestionText';
import { useList } from '../../hooks/useList';
import { useUser } from '../../hooks/useStore';
import { suggestionStrings as words } from '../../strings/suggestions';

const none = localList<Suggestion>([]);

function OwnSuggestion({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { answer, reviewedAt, createdAt } = suggestion;
  return (
    <Card>
      <Row justify="between" gap={8}>
        {reviewedAt ? (
          <Tag hue="emerald" label={answer ? words.answered : words.read} />
        ) : (
          <Tag hue="amber" label={words.unread} />
        )}
        <Text variant="caption" tone="muted">
          {formatDate(createdAt)}
        </Text>
      </Row>
      <SuggestionText suggestion={suggestion} />
    </Card>
  );
}

/** A guest can write too, and signs in on sending. */
export function SuggestionsScreen(): ReactElement {
  const user = useUser();
  const list = useList(suggestionRoutes.mine, {}, { skip: !user });
  return (
    <Screen title={words.title}>
      <PagedList
        list={user ? list : none}
        header={
          <Column gap={14}>
            <SuggestionForm />
            <SectionTitle title={words.mine} />
          </Column>
        }
        renderItem={(suggestion) => <OwnSuggestion suggestion={suggestion} />}
        empty={
          <Text variant="secondary" tone="muted">
            {words.noneYet}
          </Text>
        }
      />
    </Screen>
  );
}
