import path from 'node:path';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { StorageContext } from '../context.js';
import type { MediaStorage } from '../media/storage.js';
import { getMediaUrl } from '../media/urls.js';
import type { ReportPreview } from './schemas.js';

/** Copies the files of a reported target. `paths` lists the copies made so far. */
export function createEvidenceCopier(mediaStorage: MediaStorage) {
  const paths: string[] = [];

  async function copyFile(url: string) {
    const copyPath = await mediaStorage.copyAsEvidence(path.posix.basename(url));
    paths.push(copyPath);
    return getMediaUrl(copyPath);
  }

  /** Returns `preview` with each media URL replaced by that of a moderator-only copy. */
  async function copyPreview(preview: ReportPreview) {
    const copy = structuredClone(preview);
    if (copy.kind === 'voice') copy.audioUrl = await copyFile(copy.audioUrl);
    if (copy.kind === 'profile' && copy.avatarUrl) copy.avatarUrl = await copyFile(copy.avatarUrl);
    if (copy.kind === 'look') {
      for (const photo of copy.photos) {
        photo.url = await copyFile(photo.url);
        photo.thumbnailUrl = await copyFile(photo.thumbnailUrl);
      }
    }
    return copy;
  }

  return { paths, copyPreview };
}

export type EvidenceCopier = ReturnType<typeof createEvidenceCopier>;

/** Files go first, so that a run that is interrupted leaves rows for the next one to find. */
async function deleteEvidence({ db, mediaStorage }: StorageContext, filter: Expression<SqlBool>) {
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'evidencePaths'])
    .where('evidenceHash', 'is not', null)
    .where(filter)
    .execute();
  for (const report of reports) {
    await mediaStorage.deleteFiles(report.evidencePaths);
    await db
      .updateTable('reports')
      .set({ evidence: null, evidenceHash: null, evidencePaths: [] })
      .where('id', '=', report.id)
      .execute();
  }
}

export function deleteExpiredEvidence(context: StorageContext) {
  return deleteEvidence(context, sql`resolved_at < now() - interval '30 days'`);
}

export async function deleteEvidenceOfAuthor(context: StorageContext, authorId: string) {
  await deleteEvidence(context, sql`target_author_id = ${authorId}`);

  // A report on a message that shares one of the author's looks holds a copy of that look.
  const sharingMessageIds = context.db
    .selectFrom('messages')
    .innerJoin('looks', 'looks.id', 'messages.lookId')
    .select('messages.id')
    .where('looks.creatorId', '=', authorId);
  await deleteEvidence(context, sql`target_type = 'message' and target_id in ${sharingMessageIds}`);
}
