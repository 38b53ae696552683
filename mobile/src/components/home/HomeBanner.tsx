import { TOOLS } from '@pargar/calculators';
import { type Home, jobLimits, jobsWithin } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { describeOwnField, homeStrings as words } from '../../strings/home';
import { FeatureBanner } from '../common';
import { useOpenJobs } from '../jobs/useOpenJobs';

/** The day's new ads or, when there are none to tell of, the tools that work without a network. */
export function HomeBanner({ freshJobs }: { freshJobs?: Home['freshJobs'] }): ReactElement {
  const navigation = useAppNavigation();
  const openJobs = useOpenJobs();
  if (!freshJobs?.count) {
    return (
      <FeatureBanner
        tag={words.toolsTag}
        title={words.toolsTitle(TOOLS.length)}
        subtitle={words.toolsHint}
        onPress={() => navigation.navigate('Tabs', { screen: 'ToolsTab' })}
      />
    );
  }
  const { count, field } = freshJobs;
  return (
    <FeatureBanner
      tag={field ? words.forYourField : words.jobsTag}
      title={words.freshJobs(Math.min(count, jobLimits.counted), count > jobLimits.counted)}
      subtitle={words.since(describeOwnField(freshJobs))}
      onPress={() => openJobs({ ...jobsWithin(freshJobs), days: 1 })}
    />
  );
}
