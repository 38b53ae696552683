import { type JobSummary, savedJobRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { jobSaved, jobUnsaved } from '../../store/slices/savedJobs';
import { savedJobStrings as words } from '../../strings/jobs';
import { IconButton, type IconButtonProps } from '../common';

interface Props extends Pick<IconButtonProps, 'variant'> {
  job: Pick<JobSummary, 'id' | 'title'>;
}

export function SaveJobButton({ job: { id, title }, variant }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isKept = useAppSelector((state) => state.savedJobs.some((each) => each.id === id));
  const saving = useWrite(savedJobRoutes.save, { refetch: false });
  const removal = useWrite(savedJobRoutes.remove, { refetch: false });
  // The mark changes at the tap, and changes back if the server does not agree.
  const [asked, setAsked] = useState<boolean>();
  const saved = asked ?? isKept;

  async function toggle(): Promise<void> {
    if (asked !== undefined) return;
    setAsked(!isKept);
    if (isKept) {
      if ((await removal.send({ params: { id } })).ok) dispatch(jobUnsaved(id));
    } else {
      const outcome = await saving.send({ params: { id } });
      if (outcome.ok) dispatch(jobSaved(outcome.reply));
    }
    setAsked(undefined);
  }

  return (
    <IconButton
      variant={variant}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      tone={saved ? 'blue' : undefined}
      label={saved ? words.unsave(title) : words.save(title)}
      onPress={toggle}
    />
  );
}
