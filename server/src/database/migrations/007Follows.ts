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
    create index users_name_search_index on users using gin (to_tsvector('simple', display_name));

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
  `.execute(db);
}
