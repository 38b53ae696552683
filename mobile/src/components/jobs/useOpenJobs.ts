import type { JobCriteria } from '@pargar/contract';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { jobCriteriaChosen } from '../../store/slices/jobSearch';

/** Opens the list of ads with these criteria or, without any, with the filters that it had last. */
export function useOpenJobs(): (criteria?: JobCriteria) => void {
  const [navigation, dispatch] = [useAppNavigation(), useAppDispatch()];
  return (criteria) => {
    if (criteria) dispatch(jobCriteriaChosen(criteria));
    navigation.navigate(
      'Tabs',
      { screen: 'Library', params: { segment: 'jobs', q: criteria?.q } },
      { pop: true },
    );
  };
}
