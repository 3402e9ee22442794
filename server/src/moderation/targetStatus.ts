import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { UserStatus } from '../database/types.generated.js';
import type { ContentStatus, ReportTarget } from './schemas.js';

export type TargetStatus = {
  authorId: string;
  authorStatus: UserStatus;
  /** Null when the target is a user. */
  contentStatus: ContentStatus | null;
};

const authorStatus = sql<UserStatus>`(select status from users where id = reports.target_author_id)`;

function selectContentStatus(table: string, hiddenStatus = sql`'removed'`) {
  return sql`coalesce((
    select case status when 'hidden' then ${hiddenStatus} else 'visible' end
    from ${sql.table(table)} where id = reports.target_id and status::text <> 'deleted'
  ), 'deleted')`;
}

const contentStatus = sql<ContentStatus | null>`case
  when reports.target_type = 'user' then null
  when ${authorStatus} = 'deleted' then 'deleted'
  when reports.target_type = 'look' then ${selectContentStatus('looks', sql`hidden_reason::text`)}
  when reports.target_type = 'comment' then ${selectContentStatus('comments')}
  else ${selectContentStatus('messages')}
end`;

/** The columns of a TargetStatus, for a query on `reports`. */
export const targetStatusColumns = [
  'reports.targetAuthorId as authorId',
  authorStatus.as('authorStatus'),
  contentStatus.as('contentStatus'),
] as const;

/** The counter trigger locks the look after the comment; deleting a look locks them in reverse. */
async function lockLookOfComment(transaction: Database, commentId: string) {
  await transaction
    .selectFrom('looks')
    .innerJoin('comments', 'comments.lookId', 'looks.id')
    .select('looks.id')
    .where('comments.id', '=', commentId)
    .forNoKeyUpdate('looks')
    .execute();
}

/** Has no effect on content that its owner deleted. */
export async function setContentStatus(
  transaction: Database,
  { targetType, targetId }: ReportTarget,
  status: Exclude<ContentStatus, 'deleted'>,
) {
  const isVisible = status === 'visible';
  if (targetType === 'look') {
    await transaction
      .updateTable('looks')
      .set({ status: isVisible ? 'published' : 'hidden', hiddenReason: isVisible ? null : status })
      .where('id', '=', targetId)
      .where('status', '<>', 'deleted')
      .execute();
  }
  if (targetType === 'comment') {
    await lockLookOfComment(transaction, targetId);
    await transaction
      .updateTable('comments')
      .set({ status: isVisible ? 'visible' : 'hidden' })
      .where('id', '=', targetId)
      .where('status', '<>', 'deleted')
      .execute();
  }
  if (targetType === 'message') {
    await transaction
      .updateTable('messages')
      .set({ status: isVisible ? 'visible' : 'hidden' })
      .where('id', '=', targetId)
      .execute();
  }
}
