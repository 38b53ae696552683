import { type Submission, submissionRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { submissionStrings as words } from '../../strings/submissions';
import { ActionSheet, useConfirm } from '../common';
import { kindRowOf } from './kinds';

/** What its owner can do with a submission. It is open while there is an `item`. */
export function SubmissionMenu({
  item,
  onClose,
}: {
  item: Submission | null;
  onClose: () => void;
}): ReactElement | null {
  const [navigation, confirm] = [useAppNavigation(), useConfirm()];
  const withdrawal = useWrite(submissionRoutes.withdraw, { done: words.withdrawn });
  const removal = useWrite(submissionRoutes.remove, { done: words.removed });
  if (!item) return null;
  const { id, kind, title, status } = item;
  const isPublished = status === 'published';

  async function edit(): Promise<void> {
    const hides = isPublished && kind !== 'employer';
    if (hides && !(await confirm({ ...words.editPublished, icon: 'warning-outline', hue: 'amber' }))) return;
    kindRowOf(kind)?.openForm(navigation, id);
  }

  async function withdraw(): Promise<void> {
    if (await confirm({ ...words.withdrawQuestion, icon: 'eye-off-outline' }))
      await withdrawal.send({ params: { id } });
  }

  async function remove(): Promise<void> {
    if (await confirm({ ...words.removeQuestion(title), icon: 'trash-outline', destructive: true })) {
      await removal.send({ params: { id } });
    }
  }

  return (
    <ActionSheet
      open
      onClose={onClose}
      title={title}
      actions={[
        {
          label: isPublished || status === 'pending' ? words.edit : words.editAndResend,
          icon: 'create-outline',
          onPress: edit,
        },
        isPublished && { label: words.withdraw, icon: 'eye-off-outline', onPress: withdraw },
        { label: words.remove, icon: 'trash-outline', destructive: true, onPress: remove },
      ]}
    />
  );
}
