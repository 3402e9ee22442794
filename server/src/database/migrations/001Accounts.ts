import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type user_role as enum ('user', 'moderator');
    create type user_status as enum ('active', 'suspended', 'deleted');

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      password_hash text,
      email_verified_at timestamptz(3),
      handle text collate "C" unique check (handle ~ '^[a-z0-9_]{3,20}$'),
      display_name text,
      avatar_path text,
      bio text,
      role user_role not null default 'user',
      status user_status not null default 'active',
      created_at timestamptz(3) not null default now(),
      deleted_at timestamptz(3),
      check (email is not null or status = 'deleted'),
      check ((handle is null) = (display_name is null))
    );
    create index users_deleted_index on users (deleted_at) where status = 'deleted';

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      email_proven_at timestamptz(3),
      created_at timestamptz(3) not null default now()
    );
    create index sessions_user_index on sessions (user_id);

    create table reserved_emails (email_hash text primary key);

    create table queue_sequences (
      user_id uuid not null references users on delete cascade,
      queue_id uuid not null,
      last_sequence_number integer not null,
      primary key (user_id, queue_id)
    );

    -- Records the number and returns true, unless it or a later one is already recorded.
    create function advance_queue_sequence(user_id uuid, queue_id uuid, sequence_number integer)
    returns boolean language plpgsql as $$
    begin
      if queue_id is null then return true; end if;
      insert into queue_sequences values (user_id, queue_id, sequence_number)
      on conflict on constraint queue_sequences_pkey do update
      set last_sequence_number = sequence_number
      where queue_sequences.last_sequence_number < sequence_number;
      return found;
    end $$;
  `.execute(db);
}
