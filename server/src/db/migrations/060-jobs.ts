import { searchable } from './018-search';
import { submissionTable } from './040-submissions';

const ads = submissionTable(
  'jobs',
  'job',
  `category_id text collate "C" not null references categories,
  employer text not null,
  city text not null,
  city_key text collate "C" not null,
  kind text not null,
  salary_text text,
  body text not null,
  expires_at date not null`,
);

export const jobs = `
${ads}
${searchable('jobs', 'job')}
create index on jobs (seq) where status = 'published';
create index on jobs (category_id, seq) where status = 'published';
create index on jobs (city_key, seq) where status = 'published';
`;
