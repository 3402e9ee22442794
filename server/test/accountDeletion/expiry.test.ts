import { subDays } from 'date-fns/subDays';
import { expect, it } from 'vitest';
import { purgeExpiredData } from '../../src/jobs/purgeExpiredData.js';
import { createTestLook } from '../support/looks.js';
import { requestMagicEmail } from '../support/magicLinks.js';
import { uploadTestImage } from '../support/media.js';
import { createReported, findReportGroup, postAction } from '../support/safety.js';
import { api, context, db } from '../support/server.js';
import { createTestModerator } from '../support/users.js';

const moderator = await createTestModerator();

async function backdateRows(table, filter, column, ageDays) {
  await db
    .updateTable(table)
    .set(column, subDays(new Date(), ageDays))
    .where((eb) => eb.and(filter))
    .returningAll()
    .executeTakeFirstOrThrow();
}

it.each([
  { ageDays: 29, isKept: true },
  { ageDays: 31, isKept: false },
])('keeps evidence $ageDays days after resolution: $isKept', async ({ ageDays, isKept }) => {
  const { target } = await createReported('comment', 'voice');
  const { preview } = await findReportGroup(moderator, target);
  await postAction(moderator, target, 'dismiss').expect(204);
  await backdateRows('reports', target, 'resolvedAt', ageDays);

  await purgeExpiredData(context);

  const resolvedGroup = await findReportGroup(moderator, target, 'resolved');
  expect(resolvedGroup.preview !== null).toBe(isKept);
  expect((await moderator.api.get(preview.audioUrl)).ok).toBe(isKept);
});

it('keeps the evidence of an open report of any age', async () => {
  const { target } = await createReported('comment');
  await backdateRows('reports', target, 'createdAt', 90);

  await purgeExpiredData(context);

  expect(await findReportGroup(moderator, target)).toMatchObject({ preview: { kind: 'text' } });
});

it.each([
  [6, 200],
  [8, 404],
])('gives an unattached upload of %i days status %i', async (ageDays, expectedStatus) => {
  const upload = await uploadTestImage(moderator);
  await backdateRows('media', { id: upload.id }, 'createdAt', ageDays);

  await purgeExpiredData(context);

  await api.get(upload.url).expect(expectedStatus);
});

it('keeps the photo of a look after 8 days', async () => {
  const [photo] = (await createTestLook()).photos;
  await backdateRows('media', { id: photo.id }, 'createdAt', 8);

  await purgeExpiredData(context);

  await api.get(photo.url).expect(200);
});

it('deletes only the magic tokens that have expired', async () => {
  await requestMagicEmail('expired@example.com');
  await requestMagicEmail('valid@example.com');
  await backdateRows('magicTokens', { email: 'expired@example.com' }, 'expiresAt', 1);

  await purgeExpiredData(context);

  const tokens = await db.selectFrom('magicTokens').select('email').execute();
  expect(tokens).toEqual([{ email: 'valid@example.com' }]);
});
