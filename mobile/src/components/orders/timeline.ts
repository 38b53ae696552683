import { formatDateTime } from '@pargar/persian';
import type { TimelineStep } from '../common';

export function stepTaken(label: string, at: string, state: 'done' | 'failed' = 'done'): TimelineStep {
  return { label, detail: formatDateTime(at), state };
}

export function stepsAhead(labels: string[]): TimelineStep[] {
  return labels.map((label, index) => ({ label, state: index === 0 ? 'current' : 'future' }));
}
