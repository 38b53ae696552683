export const requests = `
  create table idempotency_keys (
    user_id uuid not null references users on delete cascade,
    key text not null,
    request_hash text not null,
    reply bytea,
    expires_at timestamptz not null,
    primary key (user_id, key)
  );

  create table rate_limits (
    key text collate "C" primary key,
    used int not null,
    expires_at timestamptz not null
  );
`;
