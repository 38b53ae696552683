import { activeFilters, type JobCriteria, jobRoutes, type JobSummary } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Column,
  type EmptyStateProps,
  IconButton,
  LINK_PADDING,
  OptionSheet,
  PagedList,
  Row,
} from '../../components/common';
import { AlertButton } from '../../components/jobs/AlertButton';
import { FilterRail } from '../../components/jobs/FilterRail';
import { JobCard } from '../../components/jobs/JobCard';
import { NoMatchingJobs } from '../../components/jobs/NoMatchingJobs';
import { optionsOf } from '../../components/jobs/options';
import { SearchBar } from '../../components/search/SearchBar';
import { useSettledQuery } from '../../components/search/useSettledQuery';
import { useStartSubmission } from '../../components/submissions/useStartSubmission';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useAppDispatch, useAppSelector, usePreferences } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { jobCriteriaChosen, jobSortChosen } from '../../store/slices/jobSearch';
import { careerStrings } from '../../strings/career';
import { jobFormStrings } from '../../strings/hiring';
import { jobListStrings as words } from '../../strings/jobs';
import type { SegmentProps } from '../library/Shelf';

const sorts = optionsOf(words.sorts).map((sort) =>
  sort.value === 'relevance' ? { ...sort, hint: words.relevanceHint } : sort,
);
const renderJob = (job: JobSummary): ReactElement => <JobCard job={job} />;

export function JobsSegment({ text, onTextChange }: SegmentProps): ReactElement {
  const [navigation, dispatch, startSubmission] = [
    useAppNavigation(),
    useAppDispatch(),
    useStartSubmission(),
  ];
  const { criteria, sort } = useAppSelector((state) => state.jobSearch);
  const q = useSettledQuery(text) || undefined;
  const search = { ...criteria, q };
  const ownField = usePreferences().field;
  const field = (sort === 'relevance' && !q && !criteria.categoryId && ownField) || undefined;
  const list = useList(jobRoutes.list, { query: { ...search, sort, field } }, { keepPrevious: true });
  const [sorting, setSorting] = useState(false);

  // The list never waits for its count, and one that is whole or unfiltered needs none.
  const isNarrowed = activeFilters(search).length > 0;
  const isWhole = list.items.length > 0 && !list.hasMore;
  const counts = useRead(
    jobRoutes.counts,
    { query: search },
    { skip: !isNarrowed || isWhole || list.status !== 'ready' },
  ).data;
  const count = isWhole ? list.items.length : counts?.count;
  const order = field ? words.ownFieldFirst : words.sorts[sort === 'relevance' && !q ? 'newest' : sort];

  function change(chosen: JobCriteria): void {
    dispatch(jobCriteriaChosen(chosen));
    if (!chosen.q) onTextChange('');
  }

  const noAds: EmptyStateProps = {
    icon: 'briefcase-outline',
    title: words.emptyTitle,
    hint: words.emptyHint,
    action: { label: jobFormStrings.create, onPress: () => startSubmission('job') },
  };

  return (
    <PagedList
      list={list}
      renderItem={renderJob}
      empty={isNarrowed ? <NoMatchingJobs criteria={search} counts={counts} onChange={change} /> : noAds}
      header={
        <>
          <Row gap={8} align="start">
            <Column flex>
              <SearchBar
                value={text}
                onChange={onTextChange}
                placeholder={words.search}
                correctedQuery={list.firstPage?.correctedQuery}
              />
            </Column>
            <IconButton
              variant="well"
              icon="briefcase-outline"
              tone="blue"
              label={careerStrings.hub}
              onPress={() => navigation.navigate('Career')}
            />
          </Row>
          <FilterRail
            criteria={criteria}
            onChange={(chosen) => dispatch(jobCriteriaChosen(chosen))}
            onOpenAll={() => navigation.navigate('JobFilters', { q })}
          />
          <Row justify="between" wrap style={{ marginInline: -LINK_PADDING, marginVertical: -8 }}>
            <Button
              variant="link"
              hue="grey"
              icon="swap-vertical-outline"
              label={count ? `${words.count(count)}، ${order}` : order}
              onPress={() => setSorting(true)}
            />
            <AlertButton search={{ ...criteria, q: q && (list.firstPage?.correctedQuery ?? q) }} />
          </Row>
          <OptionSheet
            open={sorting}
            onClose={() => setSorting(false)}
            title={words.sortBy}
            options={sorts}
            value={sort}
            onChange={(chosen) => dispatch(jobSortChosen(chosen))}
          />
        </>
      }
    />
  );
}
