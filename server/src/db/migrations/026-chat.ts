export const chat = `
  create table conversations (
    id uuid primary key default gen_random_uuid(),
    kind text not null,
    subject_id uuid,
    title text,
    pair_key text unique,
    last_seq bigint not null default 0,
    active_at timestamptz
  );

  create table conversation_members (
    conversation_id uuid not null references conversations on delete cascade,
    user_id uuid not null references users on delete cascade,
    read_seq bigint not null default 0,
    joined_at timestamptz not null,
    primary key (conversation_id, user_id)
  );
  create index on conversation_members (user_id, joined_at, conversation_id);
  create index on conversation_members (conversation_id, joined_at, user_id);

  create table messages (
    conversation_id uuid not null references conversations on delete cascade,
    seq bigint not null,
    id uuid not null unique default gen_random_uuid(),
    sender_id uuid not null references users on delete cascade,
    client_id text not null,
    text text,
    media_id uuid,
    width integer,
    height integer,
    sent_at timestamptz not null,
    primary key (conversation_id, seq),
    unique (sender_id, conversation_id, client_id)
  );

  create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
  );
  create index on blocks (blocker_id, created_at, blocked_id);
  create index on blocks (blocked_id);
`;
