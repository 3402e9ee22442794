import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection.js';
import type { DB } from '../database/types.generated.js';
import { getPage } from '../http/pagination.js';
import { selectUserSummary } from '../users/selections.js';
import { getFollowUpActions, getResolvingActions } from './availableActions.js';
import type { ReportGroupQuery, ReportPreview, ReportTarget } from './schemas.js';
import { targetStatusColumns } from './targetStatus.js';

/** Bounds the reports, previews and history entries of one group. */
const MAX_NESTED_ROW_COUNT = 20;
const MAX_OPEN_COUNT = 100;

// The subqueries below refer to an outer row of `reports`: the newest report of a group.
const eb = expressionBuilder<DB, 'reports'>();

const siblingReports = eb
  .selectFrom('reports as sibling')
  .whereRef('sibling.targetType', '=', 'reports.targetType')
  .whereRef('sibling.targetId', '=', 'reports.targetId');

const newerReports = siblingReports
  .select('sibling.id')
  .where(sql<boolean>`(sibling.state = 'open') = (reports.state = 'open')`)
  .where(sql<boolean>`(sibling.created_at, sibling.id) > (reports.created_at, reports.id)`);

/** A group is a target's open reports, or those that one action resolved. */
const groupReports = siblingReports.whereRef(
  'sibling.resolvedAt',
  'is not distinct from',
  'reports.resolvedAt',
);

const newestGroupReports = groupReports
  .orderBy('sibling.createdAt', 'desc')
  .limit(MAX_NESTED_ROW_COUNT);

const listedReports = newestGroupReports
  .select(['sibling.id', 'sibling.reason', 'sibling.note', 'sibling.state', 'sibling.createdAt'])
  .select(selectUserSummary('sibling.reporterId').as('reporter'));

const versions = newestGroupReports
  .select(sql<ReportPreview>`sibling.evidence`.as('preview'))
  .where('sibling.evidence', 'is not', null);

const reasonCounts = groupReports
  .select(['sibling.reason', sql<number>`count(*)::integer`.as('count')])
  .groupBy('sibling.reason')
  .orderBy('count', 'desc')
  .orderBy('sibling.reason');

const history = eb
  .selectFrom('moderationActions as entry')
  .select(['entry.id', 'entry.action', 'entry.createdAt'])
  .select(selectUserSummary('entry.moderatorId').as('moderator'))
  .whereRef('entry.targetType', '=', 'reports.targetType')
  .whereRef('entry.targetId', '=', 'reports.targetId')
  .orderBy('entry.createdAt', 'desc')
  .limit(MAX_NESTED_ROW_COUNT);

export function selectTargetReports(db: Database, { targetType, targetId }: ReportTarget) {
  return db.selectFrom('reports').where(eb.and({ targetType, targetId }));
}

/** Lists each target once: by its last report when open, by its last resolution otherwise. */
export async function getReportGroupPage(
  db: Database,
  moderatorId: string,
  { state, ...page }: ReportGroupQuery,
) {
  const isOpen = state === 'open';
  const query = db
    .selectFrom('reports')
    .select(['targetType', 'targetId', 'createdAt as lastReportedAt', ...targetStatusColumns])
    .select([
      selectUserSummary('reports.targetAuthorId').as('author'),
      jsonArrayFrom(listedReports).as('reports'),
      jsonArrayFrom(versions).as('versions'),
      jsonArrayFrom(reasonCounts).as('reasonCounts'),
      jsonArrayFrom(history).as('history'),
    ])
    .where('state', isOpen ? '=' : '<>', 'open')
    .where(eb.not(eb.exists(newerReports)));
  const time = isOpen ? 'reports.createdAt' : 'reports.resolvedAt';
  const { items: groups, nextCursor } = await getPage(query, { time, id: 'reports.id' }, page);

  const getActions = isOpen ? getResolvingActions : getFollowUpActions;
  const items = groups.map((group) => {
    const [preview = null, ...earlierPreviews] = group.versions.map((version) => version.preview);
    return {
      ...group,
      preview,
      earlierPreviews,
      reportCount: group.reasonCounts.reduce((total, { count }) => total + count, 0),
      availableActions: getActions(group, moderatorId),
    };
  });
  return { items, nextCursor };
}

export async function getModerationSummary(db: Database) {
  const openTargets = await db
    .selectFrom('reports')
    .select('id')
    .where('state', '=', 'open')
    .where(eb.not(eb.exists(newerReports)))
    .limit(MAX_OPEN_COUNT)
    .execute();
  return { openCount: openTargets.length };
}
