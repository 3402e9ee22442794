import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table follows (
      follower_id uuid not null references users on delete cascade,
      followee_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null default now(),
      primary key (follower_id, followee_id),
      check (follower_id <> followee_id)
    );
    create index follows_follower_index on follows (follower_id, created_at desc, followee_id desc);
    create index follows_followee_index on follows (followee_id, created_at desc, follower_id desc);

    alter table users
      add follower_count integer not null default 0 check (follower_count >= 0),
      add following_count integer not null default 0 check (following_count >= 0);

    create function update_follow_counters() returns trigger language plpgsql as $$
    declare
      follow follows := case tg_op when 'INSERT' then new else old end;
      delta integer := case tg_op when 'INSERT' then 1 else -1 end;
    begin
      -- Locking in id order prevents a deadlock when two users follow each other at once.
      perform from users where id in (follow.follower_id, follow.followee_id)
      order by id for no key update;
      update users set following_count = following_count + delta where id = follow.follower_id;
      update users set follower_count = follower_count + delta where id = follow.followee_id;
      return null;
    end $$;
    create trigger follows_counters after insert or delete on follows
      for each row execute function update_follow_counters();

    create extension if not exists unaccent;

    -- NFKC can multiply the length, so the result is cut to fit an index entry.
    create function normalize_search_text(input text) returns text language sql stable
    return left(regexp_replace(lower(unaccent(normalize(input, nfkc))), '[[:space:]-]+', ' ', 'g'), 100);

    -- A user's handle, and the handle and name from each word onwards, so a search is a prefix scan.
    create table user_search_terms (
      user_id uuid not null references users on delete cascade,
      term text collate "C" not null,
      primary key (user_id, term)
    );
    create index user_search_terms_term_index on user_search_terms (term, user_id);

    create function update_search_terms() returns trigger language plpgsql as $$
    begin
      delete from user_search_terms where user_id = new.id;
      insert into user_search_terms (user_id, term)
      select new.id, new.handle where new.handle is not null
      union
      select new.id, array_to_string(words[word_index:], ' ')
      from unnest(array[new.display_name, replace(new.handle, '_', ' ') collate "default"]) as name,
        string_to_array(normalize_search_text(name), ' ') as words,
        generate_subscripts(words, 1) as word_index;
      return null;
    end $$;
    create trigger users_search_terms after insert or update of handle, display_name on users
      for each row execute function update_search_terms();
  `.execute(db);
}
