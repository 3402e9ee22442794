import { sql } from 'kysely';
import { selectMediaUrl } from '../media/urls.js';
import type { UserSummary } from './schemas.js';

function selectSummaryFields(table: string) {
  const isRetained = sql`${sql.ref(`${table}.status`)} <> 'deleted'`;
  const selectName = (column: string) =>
    sql<string>`coalesce(case when ${isRetained} then ${sql.ref(`${table}.${column}`)} end, 'deleted user')`;
  return {
    handle: selectName('handle'),
    displayName: selectName('displayName'),
    avatarUrl: sql<
      string | null
    >`case when ${isRetained} then ${selectMediaUrl(`${table}.avatarPath`)} end`,
  };
}

const userFields = selectSummaryFields('users');
const nestedFields = selectSummaryFields('summarized');

/** The columns of a UserSummary, for a query on `users`. */
export const userSummaryColumns = [
  'users.id',
  userFields.handle.as('handle'),
  userFields.displayName.as('displayName'),
  userFields.avatarUrl.as('avatarUrl'),
] as const;

/** The user in `userIdColumn` as a nested UserSummary. It does not check visibility. */
export function selectUserSummary(userIdColumn: string) {
  return sql<UserSummary>`(
    select json_build_object(
      'id', summarized.id,
      'handle', ${nestedFields.handle},
      'displayName', ${nestedFields.displayName},
      'avatarUrl', ${nestedFields.avatarUrl}
    )
    from users as summarized where summarized.id = ${sql.ref(userIdColumn)}
  )`;
}
