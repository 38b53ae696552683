// `search_words` counts, for each section, the items that hold each lexeme. Triggers keep it exact, through
// cascading deletes too. They note each change and apply them all at commit, in one sorted statement, so that
// writers who share common words neither deadlock nor wait long.
export const search = `
create table search_words (
  word text collate "C" not null,
  section text collate "C" not null,
  items integer not null,
  titles integer not null,
  primary key (word, section)
) with (fillfactor = 80);

create unlogged table search_changes (
  id bigint generated always as identity primary key,
  section text not null,
  sign integer not null,
  lexemes tsvector not null
);
alter table search_changes alter lexemes set storage main, set (toast_tuple_target = 8160);

create function note_search_change() returns trigger language plpgsql as $$
begin
  insert into search_changes (section, sign, lexemes)
  select tg_argv[0], sign, lexemes
  from (values (-1, old.search), (1, new.search)) as change (sign, lexemes)
  where lexemes is not null;
  return null;
end $$;

create function apply_search_changes() returns trigger language plpgsql set jit = off as $$
declare
  unused text[];
begin
  if new.id <= nullif(current_setting('pargar.search_applied', true), '')::bigint then
    return null;
  end if;
  perform set_config('pargar.search_applied', max(id)::text, true) from search_changes;

  with changes as (delete from search_changes returning *),
  counted as (
    insert into search_words as known (word, section, items, titles)
    select ltrim(lexeme, '^') collate "C", section,
      sum(case when lexeme like '^%' then 0 else sign end), sum(case when lexeme like '^%' then sign else 0 end)
    from changes, unnest(tsvector_to_array(lexemes)) as lexeme
    group by 1, 2 order by 1, 2
    on conflict (word, section) do update
      set items = known.items + excluded.items, titles = known.titles + excluded.titles
    returning word, items
  )
  select array_agg(word) into unused from counted where items = 0;
  delete from search_words where word = any(unused) and items = 0;
  return null;
end $$;

create constraint trigger apply after insert on search_changes
  deferrable initially deferred for each row execute function apply_search_changes();
`;

/** Gives a table its `search` column, which is null unless the row can be found, and is never compressed if it fits a page. */
export const searchable = (table: string, section: string): string => `
alter table ${table} add search tsvector, set (toast_tuple_target = 4080);
alter table ${table} alter search set storage main, alter search set statistics 0;
create index ${table}_search on ${table} using gin (search) with (fastupdate = off) where search is not null;
create trigger search_added after insert on ${table}
  for each row when (new.search is not null) execute function note_search_change('${section}');
create trigger search_changed after delete or update of search on ${table}
  for each row execute function note_search_change('${section}');
`;
