import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type vote_value as enum ('thing', 'nothing');

    create table votes (
      look_id uuid not null references looks on delete cascade,
      user_id uuid not null references users on delete cascade,
      value vote_value not null,
      created_at timestamptz(3) not null default now(),
      primary key (look_id, user_id)
    );
    create index votes_user_index on votes (user_id, look_id);
    create index votes_user_thing_index on votes (user_id, created_at desc, look_id desc)
      where value = 'thing';

    create function count_written_vote() returns trigger language plpgsql as $$
    begin
      update looks
      set thing_count = thing_count + (new.value = 'thing')::integer
            - (old.value is not distinct from 'thing')::integer,
          nothing_count = nothing_count + (new.value = 'nothing')::integer
            - (old.value is not distinct from 'nothing')::integer
      where id = new.look_id;
      return null;
    end $$;
    create trigger votes_write_counters after insert or update of value on votes
      for each row execute function count_written_vote();

    -- Runs per statement, so deleting all votes of a look updates its row once.
    create function subtract_deleted_votes() returns trigger language plpgsql as $$
    begin
      update looks
      set thing_count = looks.thing_count - totals.thing_count,
          nothing_count = looks.nothing_count - totals.nothing_count
      from (
        select look_id,
          count(*) filter (where value = 'thing') as thing_count,
          count(*) filter (where value = 'nothing') as nothing_count
        from deleted_votes group by look_id
      ) as totals
      where looks.id = totals.look_id;
      return null;
    end $$;
    create trigger votes_delete_counters after delete on votes
      referencing old table as deleted_votes
      for each statement execute function subtract_deleted_votes();
  `.execute(db);
}
