import { type Submission, submissionRoutes, type Submitted } from '@pargar/contract';
import type { Client } from '../apiClient';

export function approve(
  moderator: Client,
  { id, version }: Pick<Submitted, 'id' | 'version'>,
): Promise<Submission> {
  return moderator.call(submissionRoutes.approve, { params: { id }, body: { version } });
}
