import type { JobKind } from '@pargar/contract';
import type { SubmissionColumns } from './submissions';

export interface JobTables {
  jobs: SubmissionColumns & {
    categoryId: string;
    employer: string;
    city: string;
    /** The city folded for comparing: one spelling of each letter, and no spacing. */
    cityKey: string;
    kind: JobKind;
    salaryText: string | null;
    body: string;
    expiresAt: string;
  };
}
