import type { Submitted } from '@pargar/contract';
import type { ReactElement } from 'react';
import { statusWords } from '../../strings/kit';
import { submissionStrings } from '../../strings/submissions';
import { Notice, statusLooks } from '../common';

/** Says why an item is not public. Nothing for a published one. */
export function StandingNotice({ item: { status, rejectReason } }: { item: Submitted }): ReactElement | null {
  if (status === 'published') return null;
  const message = status === 'rejected' ? (rejectReason ?? '') : submissionStrings.standing[status];
  return <Notice {...statusLooks[status]} title={statusWords[status]} message={message} />;
}
