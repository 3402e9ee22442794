import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type media_kind as enum ('photo', 'avatar', 'voice');

    create table media (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      kind media_kind not null,
      path text not null unique,
      thumbnail_path text,
      thumbhash text,
      width integer,
      height integer,
      duration_sec integer check (duration_sec between 1 and 60),
      attached_at timestamptz(3),
      created_at timestamptz(3) not null default now()
    );
    create index media_owner_index on media (owner_id);
    create index media_unattached_index on media (created_at) where attached_at is null;
  `.execute(db);
}
