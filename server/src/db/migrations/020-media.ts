export const media = `
create table media (
  id uuid primary key,
  owner_id uuid references users on delete set null,
  kind text not null,
  name text not null,
  mime text not null,
  bytes bigint not null,
  pages integer,
  duration_sec integer,
  width integer,
  height integer,
  created_at timestamptz not null
);
create index on media (owner_id, created_at);

create table media_holds (
  holder_type text not null,
  holder_id uuid not null,
  media_id uuid not null references media,
  is_public boolean not null,
  primary key (holder_type, holder_id, media_id)
);
create index on media_holds (media_id, is_public);
`;
