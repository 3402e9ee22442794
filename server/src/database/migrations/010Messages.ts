import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type message_kind as enum ('text', 'voice', 'look');
    create type message_status as enum ('visible', 'hidden');

    create table conversations (
      id uuid primary key default gen_random_uuid(),
      user_a uuid not null references users on delete cascade,
      user_b uuid not null references users on delete cascade,
      last_message_at timestamptz(3),
      unique (user_a, user_b),
      check (user_a < user_b)
    );
    create index conversations_user_b_index on conversations (user_b);

    -- One row per participant from the first message on, so that an inbox is one index range.
    create table inbox_entries (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users on delete cascade,
      last_message_at timestamptz(3) not null,
      has_unread boolean not null,
      primary key (conversation_id, user_id)
    );
    create index inbox_entries_user_index
      on inbox_entries (user_id, last_message_at desc, conversation_id desc);
    create index inbox_entries_unread_index on inbox_entries (user_id) where has_unread;

    create table messages (
      id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      sender_id uuid not null references users on delete cascade,
      kind message_kind not null,
      body text,
      audio_path text,
      duration_sec integer check (duration_sec between 1 and 60),
      waveform smallint[],
      look_id uuid references looks on delete set null,
      status message_status not null default 'visible',
      created_at timestamptz(3) not null default now(),
      read_at timestamptz(3),
      check ((kind = 'text') = (body is not null)),
      check ((kind = 'voice') = (audio_path is not null))
    );
    create index messages_conversation_index on messages (conversation_id, created_at desc, id desc);
    create index messages_unread_index on messages (conversation_id, sender_id) where read_at is null;
    create index messages_sender_index
      on messages (sender_id, conversation_id, created_at desc, id desc);
    create index messages_look_index on messages (look_id) where look_id is not null;
    create unique index messages_audio_key on messages (audio_path) where audio_path is not null;
  `.execute(db);
}
