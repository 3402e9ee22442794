import { hash } from 'node:crypto';
import { secondsInHour } from 'date-fns/constants';
import type { StorageContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { assertBelowRollingLimit } from '../http/rollingLimit.js';
import { lockUsers } from '../users/queries.js';
import { createEvidenceCopier, type EvidenceCopier } from './evidence.js';
import { selectTargetReports } from './queries.js';
import { requireReportableTarget } from './reportableTargets.js';
import type { CreateReportRequest, ReportPreview, ReportTarget } from './schemas.js';
import { setContentStatus } from './targetStatus.js';

const MAX_REPORTS_PER_HOUR = 10;
const AUTO_HIDE_REPORT_COUNT = 5;

async function hasReported(db: Database, reporterId: string, target: ReportTarget) {
  const report = await selectTargetReports(db, target)
    .select('id')
    .where('reporterId', '=', reporterId)
    .executeTakeFirst();
  return report !== undefined;
}

function selectOpenReportIds(db: Database, target: ReportTarget) {
  return selectTargetReports(db, target).select('id').where('state', '=', 'open');
}

/** A target's open reports are resolved together, so those on unchanged content share one copy. */
async function createEvidenceColumns(
  transaction: Database,
  copier: EvidenceCopier,
  target: ReportTarget,
  preview: ReportPreview,
) {
  const evidenceHash = hash('sha256', JSON.stringify(preview));
  const identicalReport = await selectOpenReportIds(transaction, target)
    .where('evidenceHash', '=', evidenceHash)
    .limit(1)
    .executeTakeFirst();
  if (identicalReport) return { evidenceHash };

  const evidence = await copier.copyPreview(preview);
  return { evidenceHash, evidence, evidencePaths: copier.paths };
}

async function hideLookAtThreshold(transaction: Database, target: ReportTarget) {
  const openReports = await selectOpenReportIds(transaction, target)
    .limit(AUTO_HIDE_REPORT_COUNT)
    .execute();
  if (openReports.length === AUTO_HIDE_REPORT_COUNT) {
    await setContentStatus(transaction, target, 'under_review');
  }
}

/** A repeat of a report is ignored, before the limit is checked. */
export async function createReport(
  { db, mediaStorage }: StorageContext,
  reporterId: string,
  report: CreateReportRequest,
) {
  if (await hasReported(db, reporterId, report)) return;
  const { authorId } = await requireReportableTarget(db, reporterId, report);
  if (authorId === reporterId) {
    throw new ApiError(403, 'own_content_report', `targetId ${report.targetId} is the reporter's`);
  }

  const copier = createEvidenceCopier(mediaStorage);
  try {
    await db.transaction().execute(async (transaction) => {
      // The author's lock serialises all reports and moderation actions on the target.
      await lockUsers(transaction, [reporterId, authorId]);
      if (await hasReported(transaction, reporterId, report)) return;
      await assertBelowRollingLimit(
        transaction.selectFrom('reports').where('reporterId', '=', reporterId),
        {
          maxCount: MAX_REPORTS_PER_HOUR,
          windowSec: secondsInHour,
          errorCode: 'report_limit_reached',
        },
      );

      const { preview } = await requireReportableTarget(transaction, reporterId, report);
      const evidenceColumns = await createEvidenceColumns(transaction, copier, report, preview);
      await transaction
        .insertInto('reports')
        .values({ ...report, ...evidenceColumns, reporterId, targetAuthorId: authorId })
        .execute();
      if (report.targetType === 'look') await hideLookAtThreshold(transaction, report);
    });
  } catch (error) {
    await mediaStorage.deleteFiles(copier.paths);
    throw error;
  }
}
