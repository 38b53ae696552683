import { searchable } from './018-search';

export const social = `
${searchable('users', 'person')}
create index on users (created_at, id);

create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (follower_id, seq);
create index on follows (followee_id, seq);

create table posts (
  seq bigint generated always as identity primary key,
  id uuid not null unique default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
  caption text not null,
  media_type text not null,
  media_ids uuid[] not null,
  cover_id uuid,
  width integer,
  height integer,
  bytes bigint not null,
  created_at timestamptz not null
);
create index on posts (author_id, seq);

create table groups (
  id uuid primary key,
  seq bigint generated always as identity,
  conversation_id uuid not null unique references conversations on delete cascade,
  owner_id uuid not null references users,
  name text not null,
  named_by uuid references users on delete set null,
  description text,
  described_by uuid references users on delete set null,
  is_public boolean not null,
  created_at timestamptz not null
);
create index on groups (seq) where is_public;
create index on groups (owner_id);
create index on groups (named_by);
create index on groups (described_by);
${searchable('groups', 'group')}

create table group_removals (
  group_id uuid not null references groups on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (group_id, user_id)
);
create index on group_removals (user_id);
`;
