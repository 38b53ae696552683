export const accounts = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    phone text unique,
    email text unique,
    display_name text not null default '',
    bio text,
    avatar_id uuid,
    role text not null default 'member' check (role in ('member', 'team', 'moderator')),
    created_at timestamptz not null,
    suspended_at timestamptz,
    deletion_requested_at timestamptz
  );
  create index on users (deletion_requested_at) where deletion_requested_at is not null;
  create index on users (role, id) where role <> 'member';

  create table sessions (
    token_hash text collate "C" primary key,
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    key text primary key,
    code_hash text not null,
    tries int not null,
    expires_at timestamptz not null
  );
`;
