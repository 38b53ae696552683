export const inbox = `
  create table inbox_items (
    user_id uuid not null references users on delete cascade,
    seq bigint generated always as identity,
    id uuid not null,
    event jsonb not null,
    once_key text,
    actor_id uuid references users on delete cascade,
    created_at timestamptz not null,
    read boolean not null default false,
    primary key (user_id, seq)
  );
  create unique index on inbox_items (user_id, once_key) where once_key is not null;
  create index on inbox_items (user_id) where not read;
  create index on inbox_items (actor_id) where actor_id is not null;

  -- Socket.IO's adapter passes events that are too long for NOTIFY through this table.
  create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz default now(),
    payload bytea
  );
`;
