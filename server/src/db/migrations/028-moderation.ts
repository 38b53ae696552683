export const moderation = `
  create table report_cases (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    target_type text not null,
    target_id uuid not null,
    owner_id uuid references users on delete cascade,
    title text not null,
    facts text[] not null,
    text text,
    file_ids uuid[] not null,
    lane smallint not null,
    opened_at timestamptz not null,
    status text not null default 'open' check (status in ('open', 'taken_down', 'dismissed')),
    decided_by uuid references users on delete set null,
    decided_at timestamptz,
    decision_reason text
  );
  create unique index on report_cases (target_type, target_id) where status = 'open';
  create index on report_cases (lane, seq) where status = 'open';
  create index on report_cases (decided_at, seq) where status <> 'open';
  create index on report_cases (owner_id);
  create index on report_cases (decided_by);

  create table reports (
    id uuid primary key default gen_random_uuid(),
    case_id uuid not null references report_cases on delete cascade,
    reporter_id uuid references users on delete set null,
    concern text not null,
    reason text,
    created_at timestamptz not null,
    unique (case_id, reporter_id)
  );
  create index on reports (reporter_id, created_at);

  create table suspensions (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    reason text not null,
    suspended_by uuid references users on delete set null,
    suspended_at timestamptz not null,
    lift_reason text,
    lifted_by uuid references users on delete set null,
    lifted_at timestamptz
  );
  create index on suspensions (seq) where lifted_at is null;
  create index on suspensions (user_id);
  create index on suspensions (suspended_by);
  create index on suspensions (lifted_by);

  create table suggestions (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    text text not null,
    created_at timestamptz not null,
    answer text,
    reviewed_by uuid references users on delete set null,
    reviewed_at timestamptz
  );
  create index on suggestions (user_id, seq);
  create index on suggestions (seq) where reviewed_at is null;
  create index on suggestions (reviewed_at, seq) where reviewed_at is not null;
  create index on suggestions (reviewed_by);
`;
