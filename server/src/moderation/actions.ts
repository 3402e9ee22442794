import { sql } from 'kysely';
import type { CoreContext } from '../context.js';
import type { Database } from '../database/connection.js';
import type { ReportState, UserStatus } from '../database/types.generated.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { disconnectUser } from '../realtime/rooms.js';
import { lockUsers } from '../users/queries.js';
import { getFollowUpActions, getResolvingActions } from './availableActions.js';
import { selectTargetReports } from './queries.js';
import type { ModerationActionRequest, ReportTarget } from './schemas.js';
import { setContentStatus, targetStatusColumns, type TargetStatus } from './targetStatus.js';

function requireReportedTarget(db: Database, target: ReportTarget) {
  return selectTargetReports(db, target)
    .select([...targetStatusColumns, sql<boolean>`state = 'open'`.as('hasOpenReports')])
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() => new NotFoundError('Report on target', target.targetId));
}

async function resolveReports(
  transaction: Database,
  { targetType, targetId }: ReportTarget,
  state: ReportState,
) {
  await transaction
    .updateTable('reports')
    .set({ state, resolvedAt: sql`now()` })
    .where((eb) => eb.and({ targetType, targetId, state: 'open' }))
    .execute();
}

async function setUserStatus(transaction: Database, userId: string, status: UserStatus) {
  await transaction.updateTable('users').set({ status }).where('id', '=', userId).execute();
}

async function applyAction(
  transaction: Database,
  { action, ...target }: ModerationActionRequest,
  { authorId, contentStatus }: TargetStatus,
) {
  const isUnderReview = contentStatus === 'under_review';
  switch (action) {
    case 'dismiss':
      if (isUnderReview) await setContentStatus(transaction, target, 'visible');
      return resolveReports(transaction, target, 'dismissed');
    case 'hide':
      await setContentStatus(transaction, target, 'removed');
      return resolveReports(transaction, target, 'actioned');
    case 'suspend':
      if (isUnderReview) await setContentStatus(transaction, target, 'removed');
      await setUserStatus(transaction, authorId, 'suspended');
      return resolveReports(transaction, target, 'actioned');
    case 'restore':
      return setContentStatus(transaction, target, 'visible');
    case 'unsuspend':
      return setUserStatus(transaction, authorId, 'active');
  }
}

/** Throws a 409 when the action no longer fits, for example after another moderator acted. */
export async function moderateTarget(
  { db, io }: CoreContext,
  moderatorId: string,
  request: ModerationActionRequest,
) {
  const { authorId } = await requireReportedTarget(db, request);

  await db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [authorId]);
    const target = await requireReportedTarget(transaction, request);
    const availableActions = new Set([
      ...(target.hasOpenReports ? getResolvingActions(target, moderatorId) : []),
      ...getFollowUpActions(target, moderatorId),
    ]);
    if (!availableActions.has(request.action)) {
      throw new ApiError(
        409,
        'moderation_conflict',
        `action must be one of [${[...availableActions].join(', ')}], received ${request.action}`,
      );
    }

    await applyAction(transaction, request, target);
    await transaction
      .insertInto('moderationActions')
      .values({ ...request, moderatorId })
      .execute();
  });
  if (request.action === 'suspend') disconnectUser(io, authorId);
}
