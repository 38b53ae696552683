import type { SubmissionKind, Submitted } from '@pargar/contract';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useAppNavigation } from '../../navigation/routes';
import { submissionStrings as words } from '../../strings/submissions';
import { Button, type ButtonProps, Notice, Screen, useConfirm, useToast } from '../common';
import { StandingNotice } from './StandingNotice';

/** An edit's draft belongs to the version that it began from. */
export const draftName = (kind: SubmissionKind, item?: Submitted): string =>
  item ? `${kind}:${item.id}:${item.version}` : kind;

type OwnList = 'MySubmissions' | 'MyJobs';

/** Call once the server has a submission: it says what happens next, and shows the list that holds it. */
function useShowSent(list: OwnList = 'MySubmissions'): () => void {
  const [navigation, confirm] = [useAppNavigation(), useConfirm()];
  return () => {
    navigation.popTo(list);
    void confirm({ ...words.sent, icon: 'checkmark-circle-outline', hue: 'emerald', cancelLabel: null });
  };
}

interface Props<Values extends FieldValues, Body> {
  title: string;
  /** The item being edited. */
  item?: Submitted;
  draft: DraftForm<Values, Body>;
  send: (body: Body) => Promise<{ ok: boolean }>;
  button: Pick<ButtonProps, 'loading' | 'disabledReason'>;
  listedIn?: OwnList;
  /** What editing does to a published item, unless it hides it. */
  editWarning?: string;
  /** In the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The screen around the fields of any kind of submission. */
export function SubmissionFormFrame<Values extends FieldValues, Body>(
  props: Props<Values, Body>,
): ReactElement {
  const { title, item, draft, send, button, children } = props;
  const [showSent, toast] = [useShowSent(props.listedIn), useToast()];
  const submit = draft.form.handleSubmit(
    async (body) => {
      if (!(await send(body)).ok) return;
      draft.dropDraft();
      showSent();
    },
    // The faulty field may be out of sight.
    () => toast(words.form.incomplete, { kind: 'error' }),
  );
  return (
    <Screen
      title={title}
      actions={props.actions}
      scroll
      gap={14}
      footer={<Button {...button} icon="send-outline" label={words.form.send} onPress={submit} />}
    >
      {item?.status === 'published' && (
        <Notice message={props.editWarning ?? words.form.hidesWhileReviewed} />
      )}
      {item?.status === 'rejected' && <StandingNotice item={item} />}
      {children}
    </Screen>
  );
}
