import { subDays } from 'date-fns/subDays';
import { expect, it } from 'vitest';
import { purgeExpiredData } from '../../src/jobs/purgeExpiredData.js';
import { uploadTestImage } from '../support/media.js';
import {
  createReported,
  createTestModerator,
  findReportGroup,
  postAction,
} from '../support/safety.js';
import { api, context, db } from '../support/server.js';

const moderator = await createTestModerator();

async function backdateRows(table, filter, column, ageDays) {
  await db
    .updateTable(table)
    .set(column, subDays(new Date(), ageDays))
    .where((eb) => eb.and(filter))
    .execute();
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
  { ageDays: 6, isKept: true },
  { ageDays: 8, isKept: false },
])('keeps an unattached upload after $ageDays days: $isKept', async ({ ageDays, isKept }) => {
  const upload = await uploadTestImage(moderator);
  await backdateRows('media', { id: upload.id }, 'createdAt', ageDays);

  await purgeExpiredData(context);

  expect((await api.get(upload.url)).ok).toBe(isKept);
});

it('deletes only the magic tokens that have expired', async () => {
  await api.post('/auth/magic').send({ email: 'expired@example.com' }).expect(202);
  await api.post('/auth/magic').send({ email: 'valid@example.com' }).expect(202);
  await backdateRows('magicTokens', { email: 'expired@example.com' }, 'expiresAt', 1);

  await purgeExpiredData(context);

  const tokens = await db.selectFrom('magicTokens').select('email').execute();
  expect(tokens).toEqual([{ email: 'valid@example.com' }]);
});
