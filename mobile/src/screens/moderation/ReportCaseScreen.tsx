import { type ReportCase, reportRoutes } from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import type { ReactElement } from 'react';
import {
  Card,
  joinFacts,
  Loaded,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Tag,
  Text,
} from '../../components/common';
import { DecisionButton } from '../../components/moderation/DecisionButton';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { shownName, whoAndWhen } from '../../components/moderation/people';
import { SuspensionButton } from '../../components/moderation/SuspensionButton';
import { concernTag, outcomeTags } from '../../components/reports/caseLooks';
import { Evidence } from '../../components/reports/Evidence';
import { PersonLine } from '../../components/social/PersonRow';
import { useRead } from '../../hooks/useRead';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { suspensionStrings } from '../../strings/moderation';
import { caseStrings as words } from '../../strings/reports';

interface Props {
  reported: ReportCase;
}

function Outcome({ reported: { status, decision } }: Props): ReactElement | null {
  if (status === 'open' || !decision) return null;
  const { label, ...look } = outcomeTags[status];
  return <Notice {...look} title={label} message={`${decision.reason}\n${whoAndWhen(decision)}`} />;
}

function Complaints({ reported: { reports, reportCount } }: Props): ReactElement {
  return (
    <>
      <SectionTitle title={words.count(reportCount)} />
      {reports.map(({ id, concern, reason, reporterName, createdAt }) => (
        <Card key={id} gap={6}>
          <Tag {...concernTag(concern)} />
          {reason ? <Text selectable>{reason}</Text> : null}
          <Text variant="caption" tone="muted">
            {joinFacts([shownName(reporterName), formatRelative(createdAt, Date.now())])}
          </Text>
        </Card>
      ))}
    </>
  );
}

function Owner({ reported: { owner, otherTakedowns } }: Props): ReactElement | null {
  if (!owner) return null;
  return (
    <>
      <SectionTitle title={words.owner} />
      <Card gap={12}>
        <PersonLine
          person={owner}
          note={words.record(otherTakedowns)}
          tone={otherTakedowns > 0 ? 'red' : 'muted'}
        >
          {owner.suspended && <Tag label={suspensionStrings.suspended} hue="red" />}
        </PersonLine>
        {!owner.isModerator && <SuspensionButton userId={owner.id} suspended={owner.suspended} />}
      </Card>
    </>
  );
}

function Decisions({ reported: { id, targetType } }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap={8}>
      <DecisionButton
        flex
        destructive
        variant="danger"
        icon="eye-off-outline"
        route={reportRoutes.takeDown}
        id={id}
        words={{ ...words.takeDown, subtitle: words.effectOf(targetType) }}
        onDone={navigation.goBack}
      />
      <DecisionButton
        flex
        variant="secondary"
        route={reportRoutes.dismiss}
        id={id}
        words={words.dismiss}
        onDone={navigation.goBack}
      />
    </Row>
  );
}

function Case({ id }: { id: string }): ReactElement {
  const query = useRead(reportRoutes.get, { params: { id } });
  return (
    <Screen
      title={words.title}
      scroll
      gap={10}
      refresh={query}
      footer={query.data?.status === 'open' && <Decisions reported={query.data} />}
    >
      <Loaded query={query}>
        {(reported) => (
          <>
            <Outcome reported={reported} />
            <Evidence reported={reported} />
            <Owner reported={reported} />
            <Complaints reported={reported} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function ReportCaseScreen({ route }: ScreenProps<'ReportCase'>): ReactElement {
  return (
    <ModeratorOnly>
      <Case id={route.params.id} />
    </ModeratorOnly>
  );
}
