import { searchable } from './018-search';
import { submissionTable } from './040-submissions';

// A stored file never changes, so what lists show of it is copied here and they need no join.
const materials = submissionTable(
  'materials',
  'material',
  `category_id text collate "C" not null references categories,
  type text not null,
  author text,
  description text not null,
  file_id uuid not null,
  file_name text not null,
  file_mime text not null,
  file_bytes bigint not null,
  pages integer`,
);

const videos = submissionTable(
  'videos',
  'video',
  `category_id text collate "C" not null references categories,
  description text not null,
  file_id uuid not null,
  file_name text not null,
  file_bytes bigint not null,
  duration_sec integer not null,
  cover_id uuid`,
);

export const library = `
${materials}
${searchable('materials', 'material')}
create index on materials (seq) where status = 'published';
create index on materials (category_id, seq) where status = 'published';
create index on materials (type, seq) where status = 'published';

${videos}
${searchable('videos', 'video')}
create index on videos (seq) where status = 'published';
create index on videos (category_id, seq) where status = 'published';

create table magazines (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null default nextval('publication_seq'),
  field text not null,
  issue_no integer not null,
  title text not null,
  date date not null,
  description text,
  cover_id uuid,
  file_id uuid not null,
  file_name text not null,
  file_mime text not null,
  file_bytes bigint not null,
  pages integer,
  published_by uuid references users on delete set null,
  published_at timestamptz not null,
  unique (field, issue_no)
);
${searchable('magazines', 'magazine')}
create index on magazines (published_by);
create index on magazines (date, seq);
create index on magazines (field, date, seq);
`;
