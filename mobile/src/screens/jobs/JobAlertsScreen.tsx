import { type JobAlert, jobAlertRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Button, Card, PagedList, Row, Screen, useConfirm } from '../../components/common';
import { CriteriaBadges, DailyEmailSwitch } from '../../components/jobs/AlertButton';
import { useFilterLabels } from '../../components/jobs/useFilterLabels';
import { useOpenJobs } from '../../components/jobs/useOpenJobs';
import { useList } from '../../hooks/useList';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { patchItems } from '../../services/cachePatches';
import { jobAlertStrings as words, jobListStrings } from '../../strings/jobs';

function AlertCard({ alert: { id, criteria, email } }: { alert: JobAlert }): ReactElement {
  const [dispatch, confirm, openJobs] = [useAppDispatch(), useConfirm(), useOpenJobs()];
  const update = useWrite(jobAlertRoutes.update, { refetch: false });
  const removal = useWrite(jobAlertRoutes.remove);
  const name = useFilterLabels(criteria)
    .map(({ label }) => label)
    .join('، ');
  const params = { id };

  async function setEmail(wanted: boolean): Promise<void> {
    const outcome = await update.send({ params, body: { email: wanted } });
    if (outcome.ok)
      dispatch(
        patchItems(jobAlertRoutes.list, (alert) => alert.id === id && Object.assign(alert, outcome.reply)),
      );
  }

  async function remove(): Promise<void> {
    if (await confirm({ ...words.removeQuestion, icon: 'trash-outline', destructive: true }))
      await removal.send({ params });
  }

  return (
    <Card>
      <CriteriaBadges criteria={criteria} />
      <DailyEmailSwitch value={update.pending ? !email : email} onChange={setEmail} />
      <Row gap={8}>
        <Button
          flex
          small
          variant="tinted"
          label={jobListStrings.browse}
          onPress={() => openJobs(criteria)}
        />
        <Button
          small
          variant="secondary"
          icon="trash-outline"
          label={words.remove}
          spokenLabel={words.removeOf(name)}
          loading={removal.pending}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}

export function JobAlertsScreen(): ReactElement {
  const openJobs = useOpenJobs();
  return (
    <Screen title={words.title}>
      <PagedList
        list={useList(jobAlertRoutes.list, {})}
        renderItem={(alert) => <AlertCard key={alert.id} alert={alert} />}
        empty={{
          icon: 'notifications-outline',
          title: words.emptyTitle,
          hint: words.emptyHint,
          action: { label: jobListStrings.browse, onPress: () => openJobs() },
        }}
      />
    </Screen>
  );
}
