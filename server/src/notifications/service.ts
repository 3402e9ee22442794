import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { AppContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { userSummaryColumns } from '../users/selections.js';
import { isUserVisible } from '../visibility/conditions.js';
import type { NotificationTarget } from './schemas.js';

const MAX_BODY_LENGTH = 120;

const SETTING_COLUMNS = {
  message: 'recipient.notifyMessages',
  comment: 'recipient.notifyComments',
  follower: 'recipient.notifyFollowers',
} as const;

type Notification = {
  recipientId: string;
  actorId: string;
  /** Shown under the actor's handle, and truncated to fit a push payload. */
  body: string;
  target: NotificationTarget;
};

function truncateBody(body: string) {
  const graphemes = [...splitGraphemes(body)];
  if (graphemes.length <= MAX_BODY_LENGTH) return body;
  return `${graphemes.slice(0, MAX_BODY_LENGTH).join('')}…`;
}

/** Returns the actor, unless the recipient turned this kind off or may not see the actor. */
function findPermittedActor(db: Database, { recipientId, actorId, target }: Notification) {
  return db
    .selectFrom(['users', 'users as recipient'])
    .select(userSummaryColumns)
    .where('users.id', '=', actorId)
    .where('recipient.id', '=', recipientId)
    .where('recipient.status', '=', 'active')
    .where(SETTING_COLUMNS[target.kind], '=', true)
    .where(isUserVisible(recipientId))
    .executeTakeFirst();
}

/**
 * Notifies the recipient of another user's action. Call it after the commit. A failure is logged
 * and not thrown, because the action itself has succeeded.
 */
export async function sendNotification(context: AppContext, notification: Notification) {
  const { recipientId, actorId, body, target } = notification;
  if (recipientId === actorId) return;
  try {
    const actor = await findPermittedActor(context.db, notification);
    if (!actor) return;
    const payload = { title: `@${actor.handle}`, body: truncateBody(body), actor, target };
    await context.pushService.send(recipientId, payload);
  } catch (error) {
    context.logger.error(error, `Notification of kind ${target.kind} to ${recipientId} failed`);
  }
}
