import type {
  ApplicationStatus,
  ApplicationStep,
  CareerFacts,
  Employer,
  JobCriteria,
  JobKind,
  JobTerms,
  RejectionReason,
} from '@pargar/contract';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { ReadableColumns } from './library';
import type { SubmissionColumns } from './submissions';

/** What the poster wrote. */
export interface WrittenAd extends JobTerms {
  title: string;
  categoryId: string;
  employer: string;
  city: string;
  kind: JobKind;
  salaryText: string | null;
  body: string;
  expiresAt: string;
}

/** Worked out from what was written, for filters and for finding duplicates. */
export interface DerivedAd {
  placeKey: string;
  traits: number;
  degreeRank: number;
  militaryMask: number;
  /** The most that the ad says it pays, or zero. */
  payKey: number;
  headingHash: string;
  bodyHash: string | null;
}

/** A seeker's criteria in the terms of an ad's columns. `null` asks nothing. */
export interface Bounds {
  categoryId: string | null;
  placeKeys: string[] | null;
  traits: number[] | null;
  minPay: number | null;
  /** Like `minPay`, but only for the ads that state their pay. */
  minStatedPay: number | null;
  experience: number | null;
  degreeRank: number | null;
  militaryBit: number | null;
}

interface WrittenProfile extends Pick<Employer, 'title' | 'description' | 'placeCode' | 'size' | 'website'> {
  nameKey: string;
  logoId: string | null;
}

export interface JobTables {
  employers: SubmissionColumns &
    WrittenProfile & {
      /** What the public sees, also while an edit is being reviewed. `null` while it sees nothing. */
      approved: WrittenProfile | null;
    };
  jobs: SubmissionColumns &
    WrittenAd &
    DerivedAd & {
      employerId: string | null;
      /** The approved profile's. */
      logoId: string | null;
      /** The last version that a moderator published. A takedown clears it. */
      approvedVersion: number | null;
      /** That version's words, kept for its applicants once an edit has replaced them. */
      approvedAd: (WrittenAd & { publishedAt: string | null }) | null;
      /** From publication until it ends, also while an edit is being reviewed. */
      running: Generated<boolean>;
      /** The views of publications that have ended. */
      pastViews: Generated<number>;
    };
  jobViews: { jobId: string; viewerHash: string };
  savedJobs: { userId: string; jobId: string; seq: Generated<number>; title: string; employer: string };
  careers: Omit<CareerFacts, 'skills'> & {
    userId: string;
    skills: Generated<string[]>;
    cv: ReadableColumns | null;
  };
  applications: {
    id: Generated<string>;
    seq: Generated<number>;
    /** `null` once the ad is deleted or taken down, which closes the application to its poster. */
    jobId: string | null;
    applicantId: string;
    posterId: string;
    jobTitle: string;
    employer: string;
    status: Generated<ApplicationStatus>;
    rejectReason: RejectionReason | null;
    history: ColumnType<ApplicationStep[], string, string>;
    note: string | null;
    profile: CareerFacts;
    cv: ReadableColumns | null;
    privateNote: string | null;
    createdAt: string;
    movedAt: string;
  };
  jobAlerts: Bounds & {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    email: boolean;
    criteria: JobCriteria;
  };
  jobAlertMatches: { alertId: string; jobId: string };
}

export type JobRow = Selectable<JobTables['jobs']>;
export type ApplicationRow = Selectable<JobTables['applications']>;
