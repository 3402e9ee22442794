import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type look_status as enum ('draft', 'published', 'hidden', 'deleted');
    create type look_hidden_reason as enum ('under_review', 'removed');
    create type tag_event_kind as enum ('open_link', 'copy_code');

    -- The counters are unindexed and pages keep free space, so a vote is a heap-only update.
    create table looks (
      id uuid primary key,
      creator_id uuid not null references users on delete cascade,
      caption text not null,
      status look_status not null default 'published',
      hidden_reason look_hidden_reason,
      thing_count integer not null default 0 check (thing_count >= 0),
      nothing_count integer not null default 0 check (nothing_count >= 0),
      comment_count integer not null default 0 check (comment_count >= 0),
      feed_score double precision not null,
      created_at timestamptz(3) not null default now(),
      check ((status = 'hidden') = (hidden_reason is not null))
    ) with (fillfactor = 85);
    create index looks_feed_index on looks (feed_score desc) include (id, creator_id)
      where status = 'published';
    create index looks_creator_index on looks (creator_id, created_at desc, id desc)
      include (status);

    create table look_media (
      id uuid primary key references media on delete cascade,
      look_id uuid not null references looks on delete cascade,
      path text not null,
      thumbnail_path text not null,
      thumbhash text not null,
      width integer not null,
      height integer not null,
      position integer not null check (position between 0 and 4),
      unique (look_id, position)
    );

    create table product_tags (
      id uuid primary key default gen_random_uuid(),
      media_id uuid not null references look_media on delete cascade,
      position integer not null check (position between 0 and 9),
      x double precision not null check (x between 0 and 1),
      y double precision not null check (y between 0 and 1),
      name text not null,
      brand text,
      url text not null check (url ilike 'https://%'),
      price_text text,
      coupon_code text check (coupon_code ~ '^[A-Z0-9-]{1,30}$'),
      open_count integer not null default 0,
      copy_count integer not null default 0
    );
    create index product_tags_media_index on product_tags (media_id, position);

    -- One row per person and kind, because tag statistics count people.
    create table tag_events (
      tag_id uuid not null references product_tags on delete cascade,
      user_id uuid not null references users on delete cascade,
      kind tag_event_kind not null,
      created_at timestamptz(3) not null default now(),
      primary key (tag_id, user_id, kind)
    );
    create index tag_events_user_index on tag_events (user_id);

    create function update_tag_counters() returns trigger language plpgsql as $$
    declare
      event tag_events := case tg_op when 'INSERT' then new else old end;
      delta integer := case tg_op when 'INSERT' then 1 else -1 end;
    begin
      update product_tags
      set open_count = open_count + delta * (event.kind = 'open_link')::integer,
          copy_count = copy_count + delta * (event.kind = 'copy_code')::integer
      where id = event.tag_id;
      return null;
    end $$;
    create trigger tag_events_counters after insert or delete on tag_events
      for each row execute function update_tag_counters();
  `.execute(db);
}
