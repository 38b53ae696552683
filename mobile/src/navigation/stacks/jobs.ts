import { ApplicantScreen } from '../../screens/jobs/ApplicantScreen';
import { ApplicantsScreen } from '../../screens/jobs/ApplicantsScreen';
import { ApplicationScreen } from '../../screens/jobs/ApplicationScreen';
import { ApplicationsScreen } from '../../screens/jobs/ApplicationsScreen';
import { ApplyScreen } from '../../screens/jobs/ApplyScreen';
import { CareerScreen } from '../../screens/jobs/CareerScreen';
import { CareerProfileScreen } from '../../screens/jobs/CareerProfileScreen';
import { EmployerScreen } from '../../screens/jobs/EmployerScreen';
import { EmployerFormScreen } from '../../screens/jobs/EmployerFormScreen';
import { JobScreen } from '../../screens/jobs/JobScreen';
import { JobAlertsScreen } from '../../screens/jobs/JobAlertsScreen';
import { JobFiltersScreen } from '../../screens/jobs/JobFiltersScreen';
import { JobFormScreen } from '../../screens/jobs/JobFormScreen';
import { MyJobsScreen } from '../../screens/jobs/MyJobsScreen';
import { SavedJobsScreen } from '../../screens/jobs/SavedJobsScreen';
import { SkillScreen } from '../../screens/jobs/SkillScreen';
import type { JobRoutes } from '../routes/jobs';
import type { Screens } from './types';

export const jobScreens: Screens<JobRoutes> = {
  Job: { component: JobScreen, link: 'jobs/:id' },
  JobFilters: { component: JobFiltersScreen },
  Skill: { component: SkillScreen },
  Employer: { component: EmployerScreen, link: 'employers/:id' },
  Career: { component: CareerScreen, link: 'career' },
  CareerProfile: { component: CareerProfileScreen, link: 'career/profile' },
  Apply: { component: ApplyScreen },
  Applications: { component: ApplicationsScreen, link: 'applications' },
  Application: { component: ApplicationScreen, link: 'applications/:id' },
  SavedJobs: { component: SavedJobsScreen, link: 'saved-jobs' },
  JobAlerts: { component: JobAlertsScreen, link: 'job-alerts' },
  MyJobs: { component: MyJobsScreen, link: 'my-jobs' },
  JobForm: { component: JobFormScreen },
  EmployerForm: { component: EmployerFormScreen },
  Applicants: { component: ApplicantsScreen, link: 'my-jobs/:id' },
  Applicant: { component: ApplicantScreen, link: 'applicants/:id' },
};
