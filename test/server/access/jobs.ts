import { jobRoutes } from '@pargar/contract';
import { addDays, tehranDay } from '@pargar/persian';
import { expectSubmissionAccess } from '../support/submissionAccess';

export const expectations = expectSubmissionAccess(jobRoutes, ({ server }) => ({
  categoryId: 'job-civil-4',
  title: 'کارشناس دفتر فنی',
  employer: 'سازه‌پردازان زاینده‌رود',
  city: 'اصفهان',
  kind: 'full',
  body: 'تهیهٔ صورت‌وضعیت و متره',
  expiresAt: addDays(tehranDay(server.clock.now()), 30),
}));
