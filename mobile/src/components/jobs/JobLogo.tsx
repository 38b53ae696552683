import type { JobSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { Picture } from '../common';
import { lookOfCategory } from './looks';

interface Props {
  job: Pick<JobSummary, 'logoUrl' | 'categoryId'>;
  size: number;
}

/** The employer's logo, or else the sign of the ad's field. */
export function JobLogo({ job, size }: Props): ReactElement {
  return <Picture {...lookOfCategory(job.categoryId)} uri={useMediaUrl(job.logoUrl)} width={size} />;
}
