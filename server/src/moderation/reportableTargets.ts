import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { ReportTargetType } from '../database/types.generated.js';
import { NotFoundError } from '../http/errors.js';
import { lookPhotos } from '../looks/selections.js';
import { selectMediaUrl } from '../media/urls.js';
import type { ReportPreview, ReportTarget } from './schemas.js';

type TargetLoader = (
  db: Database,
  targetId: string,
  reporterId: string,
) => Promise<{ authorId: string; preview: ReportPreview } | undefined>;

const profilePreview = sql<ReportPreview>`json_build_object(
  'kind', 'profile', 'handle', handle, 'displayName', display_name, 'bio', bio,
  'avatarUrl', ${selectMediaUrl('avatarPath')}
)`;

const lookPreview = sql<ReportPreview>`json_build_object(
  'kind', 'look', 'caption', coalesce(looks.caption, ''), 'photos', ${lookPhotos}
)`;

/** For a query on `comments` or `messages`, which share these columns. */
const textOrVoicePreview = sql<ReportPreview>`case kind
  when 'text' then json_build_object('kind', kind, 'body', body)
  when 'voice' then json_build_object(
    'kind', kind, 'audioUrl', ${selectMediaUrl('audioPath')},
    'durationSec', duration_sec, 'waveform', waveform
  )
end`;

const messagePreview = sql<ReportPreview>`coalesce(${textOrVoicePreview}, ${lookPreview})`;

// The visibility rules do not apply here: an author must not escape a report by blocking the
// reporter, and a report returns no content.
const targetLoaders: Record<ReportTargetType, TargetLoader> = {
  user: (db, userId) =>
    db
      .selectFrom('users')
      .select(['id as authorId', profilePreview.as('preview')])
      .where('id', '=', userId)
      .where('handle', 'is not', null)
      .forNoKeyUpdate()
      .executeTakeFirst(),

  look: (db, lookId) =>
    db
      .selectFrom('looks')
      .select(['creatorId as authorId', lookPreview.as('preview')])
      .where('id', '=', lookId)
      .where((eb) => eb.or({ status: 'published', hiddenReason: 'under_review' }))
      .forNoKeyUpdate()
      .executeTakeFirst(),

  comment: (db, commentId) =>
    db
      .selectFrom('comments')
      .select(['authorId', textOrVoicePreview.as('preview')])
      .where((eb) => eb.and({ id: commentId, status: 'visible' }))
      .forNoKeyUpdate()
      .executeTakeFirst(),

  message: (db, messageId, reporterId) =>
    db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .leftJoin('looks', 'looks.id', 'messages.lookId')
      .select(['senderId as authorId', messagePreview.as('preview')])
      .where('messages.id', '=', messageId)
      .where('messages.status', '=', 'visible')
      .where((eb) => eb.or({ userA: reporterId, userB: reporterId }))
      .forNoKeyUpdate('messages')
      .executeTakeFirst(),
};

/**
 * Returns the target's author and current content, or throws a 404. In a transaction the target's
 * row stays locked, so that its files cannot be deleted while they are copied.
 */
export async function requireReportableTarget(
  db: Database,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
) {
  const createError = () => new NotFoundError(`Reported ${targetType}`, targetId);
  const target = await targetLoaders[targetType](db, targetId, reporterId);
  if (!target) throw createError();

  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', target.authorId)
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow(createError);
  return target;
}
