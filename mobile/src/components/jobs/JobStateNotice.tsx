import type { Job, Submitted } from '@pargar/contract';
import type { ReactElement } from 'react';
import { jobStrings } from '../../strings/jobs';
import { type Action, Notice, statusLooks } from '../common';
import { StandingNotice } from '../submissions/StandingNotice';

interface Props {
  job: Submitted & Pick<Job, 'state'>;
  /** Offered once the ad has ended. */
  action?: Action;
}

/** Says why an ad takes no applications. Nothing for one that does. */
export function JobStateNotice({ job, action }: Props): ReactElement {
  const { state } = job;
  if (state === 'paused') return <Notice icon={statusLooks.pending.icon} message={jobStrings.paused} />;
  if (state !== 'closed' && state !== 'expired') return <StandingNotice item={job} />;
  return <Notice icon={statusLooks[state].icon} message={jobStrings.ended[state]} action={action} />;
}
