import { type JobCounts, type JobCriteria, withoutFilter } from '@pargar/contract';
import type { ReactElement } from 'react';
import { jobListStrings as words } from '../../strings/jobs';
import { Button, Column, EmptyState } from '../common';
import { useFilterLabels } from './useFilterLabels';

const MOST_OFFERED = 3;

interface Props {
  criteria: JobCriteria;
  counts?: JobCounts;
  onChange: (criteria: JobCriteria) => void;
}

/** Offers the filters whose removal would find something. */
export function NoMatchingJobs({ criteria, counts, onChange }: Props): ReactElement {
  const labels = useFilterLabels(criteria);
  const offered = counts?.without.slice(0, MOST_OFFERED) ?? [];
  return (
    <EmptyState
      icon="search-outline"
      hue="grey"
      title={words.noMatch}
      hint={offered.length > 0 ? words.dropHint : words.noMatchHint}
    >
      <Column gap={8}>
        {offered.map(({ filter, count }) => (
          <Button
            key={filter}
            small
            variant="tinted"
            label={words.drop(labels.find((each) => each.filter === filter)?.label ?? '', count)}
            onPress={() => onChange(withoutFilter(criteria, filter))}
          />
        ))}
        {(labels.length > 1 || offered.length === 0) && (
          <Button variant="link" label={words.dropAll} onPress={() => onChange({})} />
        )}
      </Column>
    </EmptyState>
  );
}
