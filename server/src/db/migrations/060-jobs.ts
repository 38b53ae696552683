import { searchable } from './018-search';
import { submissionTable } from './040-submissions';

const employers = submissionTable(
  'employers',
  'employer',
  `name_key text collate "C" not null,
  description text not null,
  logo_id uuid,
  place_code integer,
  size text,
  website text,
  approved jsonb,
  unique (owner_id)`,
);

const ads = submissionTable(
  'jobs',
  'job',
  `expires_at date not null,
  traits smallint not null,
  degree_rank smallint not null,
  military_mask smallint not null,
  min_experience smallint,
  pay_key bigint not null,
  category_id text collate "C" not null references categories,
  place_key text collate "C" not null,
  employer text not null,
  employer_id uuid references employers on delete set null,
  logo_id uuid,
  city text not null,
  place_code integer,
  kind text not null,
  other_kinds text[] not null,
  internship boolean not null,
  amrieh boolean not null,
  licence text,
  pay jsonb,
  salary_text text,
  military text[] not null,
  min_degree text,
  skills text[] not null,
  benefits text[] not null,
  heading_hash uuid not null,
  body_hash uuid,
  approved_version integer,
  approved_ad jsonb,
  running boolean not null default false,
  past_views integer not null default 0,
  body text not null`,
);

// prettier-ignore
const FILTERED = [
  'seq', 'pay_key', 'published_at', 'expires_at', 'traits', 'degree_rank', 'military_mask', 'category_id', 'place_key',
  'min_experience',
];

/** Each holds every filtered column, so that a list reads no row that it does not show. */
const listIndex = (...keys: string[]): string => `
create index jobs_by_${keys.join('_')} on jobs (${keys}) include (${FILTERED.filter((name) => !keys.includes(name))})
  where status = 'published';`;

export const jobs = `
${employers}
create index on employers (name_key);

${ads}
${searchable('jobs', 'job')}
${listIndex('seq')}
${listIndex('pay_key', 'seq')}
${listIndex('published_at')}
${listIndex('category_id', 'published_at')}
${listIndex('place_key', 'category_id')}
${listIndex('traits', 'category_id')}
${listIndex('traits', 'pay_key', 'seq')}
create index on jobs (employer_id, seq) where employer_id is not null;
create index on jobs (expires_at) where running;
create index on jobs (expires_at) where running and status = 'rejected';
create index on jobs (heading_hash) where status <> 'withdrawn';
create index on jobs (body_hash) where status <> 'withdrawn';
-- An index answers alone only for the pages that a vacuum has seen since they last changed.
alter table jobs set (autovacuum_vacuum_scale_factor = 0.005, autovacuum_analyze_scale_factor = 0.02);

create table job_views (
  job_id uuid not null references jobs on delete cascade,
  viewer_hash text collate "C" not null,
  primary key (job_id, viewer_hash)
);

create table saved_jobs (
  user_id uuid not null references users on delete cascade,
  job_id uuid not null references jobs on delete cascade,
  seq bigint generated always as identity,
  title text not null,
  employer text not null,
  primary key (user_id, job_id)
);
create index on saved_jobs (job_id);

create table careers (
  user_id uuid primary key references users on delete cascade,
  field text,
  standing text,
  place_code integer,
  degree text,
  university text,
  experience smallint,
  military text,
  licence text,
  skills text[] not null default '{}',
  about text,
  cv jsonb
);

create table applications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  job_id uuid references jobs on delete set null,
  applicant_id uuid not null references users on delete cascade,
  poster_id uuid not null references users on delete cascade,
  job_title text not null,
  employer text not null,
  status text not null default 'sent',
  reject_reason text,
  history jsonb not null,
  note text,
  profile jsonb not null,
  cv jsonb,
  private_note text,
  created_at timestamptz not null,
  moved_at timestamptz not null,
  unique (applicant_id, job_id)
);
create index on applications (applicant_id, moved_at, seq);
create index on applications (poster_id);
create index on applications (job_id, seq) include (status);

create table job_alerts (
  id uuid primary key default gen_random_uuid(),
  -- From the ads' own sequence, so that it tells which were published after it.
  seq bigint not null default nextval('publication_seq'),
  user_id uuid not null references users on delete cascade,
  email boolean not null,
  category_id text collate "C",
  place_keys text[] collate "C",
  traits smallint[],
  min_pay bigint,
  min_stated_pay bigint,
  experience smallint,
  degree_rank smallint,
  military_bit smallint,
  criteria jsonb not null,
  unique (user_id, criteria)
);

-- The matches that the next e-mail will list.
create table job_alert_matches (
  alert_id uuid not null references job_alerts on delete cascade,
  job_id uuid not null references jobs on delete cascade,
  primary key (alert_id, job_id)
);
create index on job_alert_matches (job_id);
`;
