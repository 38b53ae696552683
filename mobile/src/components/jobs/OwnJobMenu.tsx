import { jobRoutes, type OwnJob } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { hiringStrings as words } from '../../strings/hiring';
import { submissionStrings } from '../../strings/submissions';
import { ActionSheet, IconButton, useConfirm } from '../common';
import { RenewSheet } from './RenewSheet';

/** A button for all that its poster can do with an ad. */
export function OwnJobMenu({ job, onRemoved }: { job: OwnJob; onRemoved?: () => void }): ReactElement {
  const [navigation, confirm] = [useAppNavigation(), useConfirm()];
  const [sheet, setSheet] = useState<'menu' | 'renew'>();
  const closing = useWrite(jobRoutes.close, { done: words.closed });
  const removal = useWrite(jobRoutes.remove, { done: submissionStrings.removed });
  const { id, title, state, applicants } = job;
  const hasEnded = state === 'closed' || state === 'expired';
  // After a rejected edit, its applicants are still waiting.
  const canClose = state === 'rejected' ? Boolean(applicants.sent ?? applicants.seen) : !hasEnded;
  const dismiss = (): void => setSheet(undefined);

  async function edit(): Promise<void> {
    if (
      state === 'published' &&
      !(await confirm({ ...submissionStrings.editPublished, icon: 'warning-outline', hue: 'amber' }))
    )
      return;
    navigation.navigate('JobForm', { id });
  }

  async function close(): Promise<void> {
    if (await confirm({ ...words.closeQuestion, icon: 'lock-closed-outline' }))
      await closing.send({ params: { id } });
  }

  async function remove(): Promise<void> {
    const question = { ...submissionStrings.removeQuestion(title), message: words.removeMessage(title) };
    if (!(await confirm({ ...question, icon: 'trash-outline', destructive: true }))) return;
    if ((await removal.send({ params: { id } })).ok) onRemoved?.();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={submissionStrings.mine.menuOf(title)}
        loading={closing.pending || removal.pending}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        open={sheet === 'menu'}
        onClose={dismiss}
        title={title}
        actions={[
          { label: words.see, icon: 'eye-outline', onPress: () => navigation.navigate('Job', { id }) },
          {
            label: state === 'rejected' ? submissionStrings.editAndResend : submissionStrings.edit,
            icon: 'create-outline',
            onPress: edit,
          },
          (hasEnded || state === 'published') && {
            label: words.renewTitle,
            icon: 'refresh-outline',
            onPress: () => setSheet('renew'),
          },
          {
            label: words.copy,
            icon: 'copy-outline',
            onPress: () => navigation.navigate('JobForm', { id, copy: true }),
          },
          canClose && {
            label: words.close,
            icon: 'lock-closed-outline',
            onPress: close,
          },
          { label: submissionStrings.remove, icon: 'trash-outline', destructive: true, onPress: remove },
        ]}
      />
      {sheet === 'renew' && <RenewSheet id={id} onClose={dismiss} />}
    </>
  );
}
