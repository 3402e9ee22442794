import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type comment_kind as enum ('text', 'voice');
    create type comment_status as enum ('visible', 'hidden', 'deleted');

    create table comments (
      id uuid primary key,
      look_id uuid not null references looks on delete cascade,
      author_id uuid not null references users on delete cascade,
      reply_to_comment_id uuid references comments on delete set null,
      kind comment_kind not null,
      body text,
      audio_path text,
      duration_sec integer check (duration_sec between 1 and 60),
      waveform smallint[],
      status comment_status not null default 'visible',
      created_at timestamptz(3) not null default now(),
      check (status = 'deleted' or (kind = 'text') = (body is not null)),
      check (status = 'deleted' or (kind = 'voice') = (audio_path is not null))
    );
    create index comments_look_index on comments (look_id, created_at desc, id desc);
    create index comments_author_index on comments (author_id);
    create index comments_reply_index on comments (reply_to_comment_id)
      where reply_to_comment_id is not null;

    -- One row for the look's creator and one for the author of the quoted comment.
    create table received_comments (
      comment_id uuid not null references comments on delete cascade,
      recipient_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null default now(),
      read_at timestamptz(3),
      primary key (comment_id, recipient_id)
    );
    create index received_comments_recipient_index
      on received_comments (recipient_id, created_at desc, comment_id desc);
    create index received_comments_unread_index on received_comments (recipient_id)
      where read_at is null;

    create function update_comment_count() returns trigger language plpgsql as $$
    declare
      delta integer := (new.status is not distinct from 'visible')::integer
        - (old.status is not distinct from 'visible')::integer;
    begin
      update looks set comment_count = comment_count + delta
      where id = coalesce(new.look_id, old.look_id) and delta <> 0;
      return null;
    end $$;
    create trigger comments_counter after insert or update of status or delete on comments
      for each row execute function update_comment_count();
  `.execute(db);
}
