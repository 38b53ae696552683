import type { Application } from '@pargar/contract';
import { formatDateTime } from '@pargar/persian';
import type { ReactElement } from 'react';
import { applicationStrings as words } from '../../strings/career';
import { applicationStatusNames, rejectionNames } from '../../strings/jobTerms';
import { Notice, Timeline, type TimelineStep } from '../common';

const AWAITED: Partial<Record<Application['status'], string>> = {
  sent: words.awaiting,
  seen: words.awaiting,
  interview: words.outcome,
};
const DEAD_ENDS: Application['status'][] = ['rejected', 'withdrawn', 'closed'];

/** Each step so far and the one awaited, then what the employer last said. */
export function ApplicationTimeline({
  application: { status, history, rejectReason },
}: {
  application: Application;
}): ReactElement {
  const awaited = AWAITED[status];
  const last = history.length - 1;
  const steps = history.map((step, index): TimelineStep => ({
    label: applicationStatusNames[step.status],
    detail: [formatDateTime(step.at), index < last && step.message].filter(Boolean).join('\n'),
    state: index < last ? 'done' : awaited ? 'current' : DEAD_ENDS.includes(status) ? 'failed' : 'done',
  }));
  const message = history[last]?.message;
  return (
    <>
      <Timeline steps={awaited ? [...steps, { label: awaited, state: 'future' }] : steps} />
      {rejectReason && rejectReason !== 'other' && (
        <Notice hue="grey" title={words.reason} message={rejectionNames[rejectReason]} />
      )}
      {message ? (
        <Notice hue="blue" icon="mail-open-outline" title={words.employerSays} message={message} />
      ) : null}
    </>
  );
}
