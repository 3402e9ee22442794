import { randomUUID } from 'node:crypto';
import { sql, type Updateable } from 'kysely';
import type { Looks, VoteValue } from '../../src/database/types.generated.js';
import { uploadTestImage } from './media.js';
import { db } from './server.js';
import { createTestUser, type TestUser } from './users.js';

export const TEST_TAG = {
  x: 0.25,
  y: 0.5,
  name: 'Trench coat',
  url: 'https://shop.example/trench',
  couponCode: 'SPRING-10',
};

type LookOptions = { caption?: string; tags?: object[] };

/** Uploads a photo and returns a body for POST /looks. */
export async function buildLookRequest(
  creator: TestUser,
  { caption = 'Test look', tags = [TEST_TAG] }: LookOptions = {},
) {
  const photo = await uploadTestImage(creator);
  return { id: randomUUID(), caption, photos: [{ mediaId: photo.id, tags }] };
}

/** Publishes a look with one photo, by a new user unless `creator` is given. */
export async function createTestLook(creator?: TestUser, options?: LookOptions) {
  const user = creator ?? (await createTestUser());
  const request = await buildLookRequest(user, options);
  const response = await user.api.post('/looks').send(request).expect(201);
  return response.body;
}

export async function getLook(viewer: TestUser, lookId: string) {
  const response = await viewer.api.get(`/looks/${lookId}`).expect(200);
  return response.body;
}

export async function getFeedLookIds(viewer: TestUser, query = {}): Promise<string[]> {
  const response = await viewer.api
    .get('/feed')
    .query({ limit: 50, ...query })
    .expect(200);
  return response.body.items.map((look) => look.id);
}

export async function castVote(viewer: TestUser, lookId: string, value: VoteValue, headers = {}) {
  await viewer.api.post(`/looks/${lookId}/vote`).set(headers).send({ value }).expect(204);
}

export function createQueueHeaders(queueId: string, sequenceNumber: number) {
  return { 'X-Queue-Id': queueId, 'X-Sequence-Number': String(sequenceNumber) };
}

export async function updateLookRow(lookId: string, columns: Updateable<Looks>) {
  await db.updateTable('looks').set(columns).where('id', '=', lookId).execute();
}

export function hideLook(lookId: string) {
  return updateLookRow(lookId, { status: 'hidden', hiddenReason: 'under_review' });
}

/** Inserts looks without photos, bypassing the daily limit, and returns their ids. */
export async function insertLookRows(
  creator: TestUser,
  lookCount: number,
  columns: Updateable<Looks> = {},
) {
  const rows = Array.from({ length: lookCount }, () => ({
    id: randomUUID(),
    creatorId: creator.id,
    caption: '',
    feedScore: 0,
    ...columns,
  }));
  await db.insertInto('looks').values(rows).execute();
  return rows.map((row) => row.id);
}

/** Returns the looks whose counters differ from their vote rows. */
export function findLooksWithWrongCounters() {
  const countVotes = (value: VoteValue) =>
    sql<number>`(select count(*) from votes where look_id = looks.id and value = ${value})`;
  return db
    .selectFrom('looks')
    .select(['id', 'thingCount', 'nothingCount'])
    .where((eb) =>
      eb('thingCount', '<>', countVotes('thing')).or('nothingCount', '<>', countVotes('nothing')),
    )
    .execute();
}
