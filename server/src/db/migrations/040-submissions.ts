// Each kind's table inherits from `submissions`, which has no rows of its own. So a status is stored once:
// a section's list reads its own table, and the review queue reads every kind through the parent.
export const submissions = `
create sequence publication_seq;
create sequence submission_turn;

create table submissions (
  id uuid not null default gen_random_uuid(),
  submission_kind text not null,
  owner_id uuid not null,
  title text not null,
  status text not null default 'pending',
  version integer not null default 1,
  turn bigint not null default nextval('submission_turn'),
  submitted_at timestamptz not null,
  reject_reason text,
  decided_by uuid,
  decided_at timestamptz,
  published_at timestamptz,
  seq bigint,
  constraint known_status check (status in ('pending', 'published', 'rejected', 'withdrawn')),
  constraint published_has_a_place check (status <> 'published' or seq is not null),
  constraint rows_belong_to_a_kind check (false) no inherit
);
`;

/** The table of one kind of submission. Keys and indexes are not inherited, so each table gets its own. */
export const submissionTable = (table: string, kind: string, columns: string): string => `
create table ${table} (
  ${columns},
  primary key (id),
  foreign key (owner_id) references users on delete cascade,
  check (submission_kind = '${kind}')
) inherits (submissions);
alter table ${table} alter submission_kind set default '${kind}';
create index on ${table} (owner_id, turn);
create index on ${table} (turn) include (submission_kind) where status = 'pending';
`;
