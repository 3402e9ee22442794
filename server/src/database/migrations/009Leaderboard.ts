import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type score_period as enum ('weekly', 'alltime');

    -- The last computation of each board, which an empty board has too.
    create table leaderboards (
      period score_period primary key,
      period_start date not null,
      computed_at timestamptz(3) not null
    );

    -- Tied creators share a rank; position orders them.
    create table score_snapshots (
      creator_id uuid not null references users on delete cascade,
      period score_period not null,
      period_start date not null,
      score integer not null,
      rank integer not null,
      position integer not null,
      primary key (creator_id, period)
    );
    create index score_snapshots_position_index on score_snapshots (period, position);
  `.execute(db);
}
