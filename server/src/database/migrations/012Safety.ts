import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create type report_target_type as enum ('user', 'look', 'comment', 'message');
    create type report_reason as enum ('spam', 'nudity', 'harassment', 'scam_link', 'other');
    create type report_state as enum ('open', 'dismissed', 'actioned');
    create type moderation_action_kind as enum ('dismiss', 'hide', 'suspend', 'restore', 'unsuspend');

    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null default now(),
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index blocks_blocked_index on blocks (blocked_id, blocker_id);
    create index blocks_blocker_index on blocks (blocker_id, created_at desc, blocked_id desc);

    -- A purged account keeps its emptied row, which other users see as "deleted user".
    alter table users add purged_at timestamptz(3);

    -- evidence is a copy of the target at the time of the report; evidence_paths lists its files.
    -- Among the open reports with one evidence_hash, only the first holds the copy.
    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_id uuid not null references users,
      target_type report_target_type not null,
      target_id uuid not null,
      target_author_id uuid not null references users,
      reason report_reason not null,
      note text,
      state report_state not null default 'open',
      evidence jsonb,
      evidence_hash text,
      evidence_paths text[] not null default '{}',
      created_at timestamptz(3) not null default clock_timestamp(),
      resolved_at timestamptz(3),
      unique (reporter_id, target_type, target_id),
      check ((state = 'open') = (resolved_at is null))
    );
    create index reports_reporter_index on reports (reporter_id, created_at desc);
    create index reports_target_index on reports (target_id, created_at desc, id desc);
    create index reports_author_index on reports (target_author_id);
    create index reports_open_index on reports (created_at desc, id desc) where state = 'open';
    create index reports_resolved_index on reports (resolved_at desc, id desc) where state <> 'open';
    create index reports_evidence_index on reports (resolved_at) where evidence_hash is not null;

    create table moderation_actions (
      id uuid primary key default gen_random_uuid(),
      moderator_id uuid not null references users,
      target_type report_target_type not null,
      target_id uuid not null,
      action moderation_action_kind not null,
      created_at timestamptz(3) not null default clock_timestamp()
    );
    create index moderation_actions_target_index on moderation_actions (target_id, created_at desc);
  `.execute(db);
}
