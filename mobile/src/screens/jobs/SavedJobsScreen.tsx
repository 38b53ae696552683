import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { ListCard, localList, PagedList, Screen, StatusBadge } from '../../components/common';
import { JobCard } from '../../components/jobs/JobCard';
import { daysLeftOf } from '../../components/jobs/JobDetails';
import { SaveJobButton } from '../../components/jobs/SaveJobButton';
import { useOpenJobs } from '../../components/jobs/useOpenJobs';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useOnline } from '../../hooks/useStore';
import { failureOf } from '../../services/failure';
import { refreshSavedJobs } from '../../services/savedJobs';
import type { KeptJob } from '../../store/slices/savedJobs';
import { describeFailure } from '../../strings/errors';
import { jobListStrings, savedJobStrings as words } from '../../strings/jobs';

function renderKept(kept: KeptJob): ReactElement {
  if (kept.copy && daysLeftOf(kept.copy) >= 0) return <JobCard job={kept.copy} />;
  return (
    <ListCard
      icon="briefcase-outline"
      hue="grey"
      title={kept.title}
      facts={[kept.employer]}
      action={<SaveJobButton key={kept.id} job={kept} />}
    >
      <StatusBadge status={kept.paused ? 'pending' : 'closed'} />
    </ListCard>
  );
}

export function SavedJobsScreen(): ReactElement {
  const [services, online, openJobs] = [useServices(), useOnline(), useOpenJobs()];
  const kept = useAppSelector((state) => state.savedJobs);
  const [outcome, setOutcome] = useState<{ error?: string }>();
  const [refreshing, setRefreshing] = useState(false);

  const update = useCallback(async () => {
    const error = await refreshSavedJobs(services).then(
      () => undefined,
      (thrown: unknown) => describeFailure(failureOf(thrown)),
    );
    setOutcome({ error });
    setRefreshing(false);
  }, [services]);
  useEffect(() => {
    if (online) void update();
  }, [online, update]);

  function refresh(): void {
    setRefreshing(true);
    void update();
  }

  const error = online ? outcome?.error : undefined;
  const status = error ? 'error' : online && !outcome ? 'loading' : 'ready';
  return (
    <Screen title={words.title}>
      <PagedList
        list={{ ...localList(kept), status, error, refreshing, refresh }}
        renderItem={renderKept}
        empty={{
          icon: 'bookmark-outline',
          title: words.emptyTitle,
          hint: words.emptyHint,
          action: { label: jobListStrings.browse, onPress: () => openJobs() },
        }}
      />
    </Screen>
  );
}
