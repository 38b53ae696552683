import { limits, type QueuedSubmission, submissionRoutes, type Submitted } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { Button, EmptyState, Loaded, Notice, ReasonSheet, Row, Screen } from '../../components/common';
import { type KindRow, kindRowOf } from '../../components/submissions/kinds';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../hooks/useStore';
import { useDraftText } from '../../hooks/useDraftText';
import { useWrite } from '../../hooks/useWrite';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { reviewStrings as words } from '../../strings/submissions';

interface Props {
  queued: QueuedSubmission;
  kind: KindRow;
}

/** Offered only while the screen shows the very version that the queue listed and flagged. */
function Decision({ queued, kind, shown }: Props & { shown: Submitted }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const [rejecting, setRejecting] = useState(false);
  const approval = useWrite(submissionRoutes.approve, { done: words.approved });
  const rejection = useWrite(submissionRoutes.reject, { done: words.rejected, inlineError: true });
  const { id, version, status } = shown;
  const draft = useDraftText(`rejection:${id}`);

  function leaveIfDone({ ok }: { ok: boolean }): boolean {
    if (ok) navigation.goBack();
    return ok;
  }

  if (status !== 'pending' || version > queued.version) {
    return (
      <>
        <Notice message={status === 'pending' ? words.changedMeanwhile : words.decided} />
        <Button variant="secondary" label={words.backToQueue} onPress={navigation.goBack} />
      </>
    );
  }
  const disabled = !online || version < queued.version;
  return (
    <Row gap={8}>
      <Button
        flex
        icon="checkmark"
        label={words.approve}
        loading={approval.pending}
        disabled={disabled}
        onPress={() => approval.send({ params: { id }, body: { version } }).then(leaveIfDone)}
      />
      <Button
        variant="outline"
        hue="red"
        icon="close"
        label={words.reject}
        disabled={disabled || approval.pending}
        onPress={() => setRejecting(true)}
      />
      <ReasonSheet
        {...draft}
        open={rejecting}
        onClose={() => setRejecting(false)}
        title={words.rejectTitle}
        subtitle={words.rejectHint}
        presets={[...kind.words.rejectReasons, ...words.commonReasons]}
        maxLength={limits.reasonLength}
        submitLabel={words.rejectSubmit}
        destructive
        error={rejection.error}
        disabledReason={rejection.button.disabledReason}
        onSubmit={(reason) => rejection.send({ params: { id }, body: { version, reason } }).then(leaveIfDone)}
      />
    </Row>
  );
}

function Review({ queued, kind }: Props): ReactElement {
  const item = useRead(kind.route, { params: { id: queued.id } });
  return (
    <Screen
      title={`${words.title} ${kind.words.name}`}
      subtitle={words.from(queued.submitter.displayName)}
      scroll
      refresh={item}
      footer={item.data && <Decision queued={queued} kind={kind} shown={item.data} />}
    >
      {queued.flags.map(({ code, detail }, index) => (
        <Notice key={index} hue="red" icon="flag" title={words.flags[code]} message={detail} />
      ))}
      <Loaded query={item}>{kind.preview}</Loaded>
    </Screen>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const kind = kindRowOf(route.params.kind);
  if (kind) return <Review queued={route.params} kind={kind} />;
  return (
    <Screen title={words.title} scroll>
      <EmptyState title={words.needsUpdate} />
    </Screen>
  );
}
