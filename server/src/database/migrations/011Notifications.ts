import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    alter table users
      add notify_messages boolean not null default true,
      add notify_comments boolean not null default true,
      add notify_followers boolean not null default true;

    -- A token belongs to the session that registered it, so signing out revokes it.
    create table push_tokens (
      token text primary key,
      user_id uuid not null references users on delete cascade,
      session_id uuid not null references sessions on delete cascade,
      platform text not null
    );
    create index push_tokens_user_index on push_tokens (user_id);
    create index push_tokens_session_index on push_tokens (session_id);
  `.execute(db);
}
