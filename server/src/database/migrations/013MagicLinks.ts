import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type magic_purpose as enum ('sign_in', 'set_password');

    create table magic_tokens (
      id uuid primary key default gen_random_uuid(),
      email text not null,
      purpose magic_purpose not null default 'sign_in',
      token_hash text not null unique,
      code_hash text not null,
      created_at timestamptz(3) not null default now(),
      expires_at timestamptz(3) not null,
      used_at timestamptz(3)
    );
    create index magic_tokens_email_index on magic_tokens (email);
    create index magic_tokens_expiry_index on magic_tokens (expires_at);
  `.execute(db);
}
