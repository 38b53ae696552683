type OfOne = { id: string };

export type JobRoutes = {
  Job: OfOne;
  JobFilters: { q?: string };
  Skill: { id: string };
  Employer: OfOne;

  Career: undefined;
  CareerProfile: undefined;
  Apply: OfOne;
  Applications: undefined;
  Application: OfOne;
  SavedJobs: undefined;
  JobAlerts: undefined;

  MyJobs: undefined;
  /** With `copy`, the ad gives only the first values of a new one. */
  JobForm: { id?: string; copy?: boolean } | undefined;
  EmployerForm: { id?: string } | undefined;
  Applicants: OfOne;
  Applicant: OfOne;
};
