import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { blockUser } from '../../src/blocks/service.js';
import { postComment } from '../../src/comments/posting.js';
import type { AppContext } from '../../src/context.js';
import type { ReportReason } from '../../src/database/types.generated.js';
import { publishLook } from '../../src/looks/publishing.js';
import { createLookRequestSchema } from '../../src/looks/schemas.js';
import { moderateTarget } from '../../src/moderation/actions.js';
import { createReport } from '../../src/moderation/reporting.js';
import type { ReportTarget } from '../../src/moderation/schemas.js';
import { uploadAsset, uploadVoiceClip } from './assets.js';
import type { DemoData, SeedStep } from './types.js';

type DemoReport = { reporter: string; reason: ReportReason; note?: string; ageMinutes: number };

const SCAM_LOOK_REPORTS: DemoReport[] = [
  { reporter: 'ada_quinn', reason: 'scam_link', ageMinutes: 95 },
  { reporter: 'dev_rao', reason: 'spam', note: "The photo is @lena_edit's", ageMinutes: 80 },
  { reporter: 'gia_russo', reason: 'scam_link', ageMinutes: 70 },
  { reporter: 'omar_said', reason: 'scam_link', note: 'Asked for my PIN', ageMinutes: 55 },
  { reporter: 'tess_byrne', reason: 'scam_link', ageMinutes: 40 },
];

/** The account has no password, so nobody signs in to it. */
async function insertAccount({ db }: AppContext, handle: string, displayName: string) {
  const { id } = await db
    .insertInto('users')
    .values({ email: `${handle}@example.com`, handle, displayName })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function seedReports(
  context: AppContext,
  { getUserId }: DemoData,
  target: ReportTarget,
  reports: DemoReport[],
) {
  for (const { reporter, reason, note = null, ageMinutes } of reports) {
    const reporterId = getUserId(reporter);
    await createReport(context, reporterId, { ...target, reason, note });
    await context.db
      .updateTable('reports')
      .set({ createdAt: subMinutes(new Date(), ageMinutes) })
      .where((eb) => eb.and({ ...target, reporterId }))
      .execute();
  }
}

async function seedAutoHiddenLook(context: AppContext, demoData: DemoData) {
  const creatorId = await insertAccount(context, 'deal_drop_99', 'Deal Drop');
  const mediaId = await uploadAsset(context, creatorId, 'photo', 'camel-trench-detail.jpg');
  const tag = { x: 0.5, y: 0.5, name: 'Designer trench', url: 'https://cheap-coats.example/pay' };
  const request = createLookRequestSchema.parse({
    id: randomUUID(),
    caption: '90% off today only',
    photos: [{ mediaId, tags: [tag] }],
  });
  await publishLook(context.db, creatorId, request);

  const target = { targetType: 'look', targetId: request.id } as const;
  await seedReports(context, demoData, target, SCAM_LOOK_REPORTS);
  await blockUser(context, demoData.getUserId('mia_fit'), creatorId);
}

async function seedReportedVoiceComment(context: AppContext, demoData: DemoData) {
  const authorId = await insertAccount(context, 'anon_4821', 'Anon');
  const { id } = await postComment(context, authorId, demoData.getLookId('double-denim'), {
    id: randomUUID(),
    kind: 'voice',
    ...(await uploadVoiceClip(context, authorId, 'weekend.m4a')),
  });
  await seedReports(context, demoData, { targetType: 'comment', targetId: id }, [
    { reporter: 'jo_denim', reason: 'spam', note: 'Same clip on every look', ageMinutes: 130 },
  ]);
}

async function seedResolvedComment(context: AppContext, demoData: DemoData) {
  const authorId = await insertAccount(context, 'fast_followers', 'Fast Followers');
  const { id } = await postComment(context, authorId, demoData.getLookId('red-suit'), {
    id: randomUUID(),
    kind: 'text',
    body: '10,000 followers overnight! Message me for prices',
  });

  const target = { targetType: 'comment', targetId: id } as const;
  await seedReports(context, demoData, target, [
    { reporter: 'amara_wears', reason: 'spam', ageMinutes: 110 },
    { reporter: 'pia_lund', reason: 'spam', ageMinutes: 100 },
  ]);
  await moderateTarget(context, demoData.getUserId('mod_robin'), { ...target, action: 'hide' });
}

export const seedSafety: SeedStep = async (context, demoData) => {
  await seedAutoHiddenLook(context, demoData);
  await seedReportedVoiceComment(context, demoData);
  await seedResolvedComment(context, demoData);
};
