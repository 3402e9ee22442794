import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table collections (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      name text not null,
      is_default boolean not null default false,
      created_at timestamptz(3) not null default now()
    );
    create unique index collections_name_key on collections (owner_id, lower(normalize(name)));
    create unique index collections_default_key on collections (owner_id) where is_default;

    create table collection_items (
      collection_id uuid not null references collections on delete cascade,
      look_id uuid not null references looks on delete cascade,
      added_at timestamptz(3) not null default now(),
      primary key (look_id, collection_id)
    );
    create index collection_items_collection_index
      on collection_items (collection_id, added_at desc, look_id desc);

    create function create_default_collection() returns trigger language plpgsql as $$
    begin
      insert into collections (owner_id, name, is_default) values (new.id, 'Saved', true);
      return null;
    end $$;
    create trigger users_default_collection after insert on users
      for each row execute function create_default_collection();
  `.execute(db);
}
