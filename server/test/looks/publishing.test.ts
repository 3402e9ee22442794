import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { buildLookRequest, createTestLook, insertLookRows, TEST_TAG } from '../support/looks.js';
import { uploadTestImage } from '../support/media.js';
import { createTestUser, getProfile } from '../support/users.js';

function publishPhotos(creator, mediaIds: string[], tags = []) {
  const photos = mediaIds.map((mediaId) => ({ mediaId, tags }));
  return creator.api.post('/looks').send({ id: randomUUID(), photos });
}

async function publishNewLook(creator, overrides = {}) {
  const request = await buildLookRequest(creator);
  return creator.api.post('/looks').send({ ...request, ...overrides });
}

describe('POST /looks', () => {
  it('returns the published look', async () => {
    const creator = await createTestUser();

    const look = await createTestLook(creator, { caption: ' Trench season ' });

    expect(look).toMatchObject({
      creator: { id: creator.id, handle: creator.handle },
      caption: 'Trench season',
      status: 'published',
      thingCount: 0,
      viewerVote: null,
      photos: [{ width: 30, height: 40, tags: [{ ...TEST_TAG, brand: null, priceText: null }] }],
    });
  });

  it('keeps the order of 5 photos with 10 tags each', async () => {
    const creator = await createTestUser();
    const uploads = await Promise.all(Array.from({ length: 5 }, () => uploadTestImage(creator)));
    const tags = Array.from({ length: 10 }, (_, index) => ({ ...TEST_TAG, name: `Item ${index}` }));

    const response = await publishPhotos(
      creator,
      uploads.map(({ id }) => id),
      tags,
    );

    expect(response.body.photos).toMatchObject(uploads.map(({ url }) => ({ url, tags })));
  });

  it('publishes once when a request is repeated concurrently', async () => {
    const creator = await createTestUser();
    const request = await buildLookRequest(creator);

    await Promise.all([1, 2, 3].map(() => creator.api.post('/looks').send(request).expect(201)));

    expect(await getProfile(creator, creator.id)).toMatchObject({ lookCount: 1 });
  });

  it("refuses the id of another user's look", async () => {
    const { id } = await createTestLook();

    expectError(await publishNewLook(await createTestUser(), { id }), 409, 'id_conflict');
  });

  it('does not republish a deleted look', async () => {
    const creator = await createTestUser();
    const { id } = await createTestLook(creator);
    await creator.api.delete(`/looks/${id}`).expect(204);

    expectError(await publishNewLook(creator, { id }), 404, 'not_found');
  });

  it.each([
    ['an unknown upload', async () => ({ id: randomUUID() })],
    ["another user's upload", async () => uploadTestImage(await createTestUser())],
    ['an avatar', (creator) => uploadTestImage(creator, 'avatar')],
    ['the photo of an earlier look', async (creator) => (await createTestLook(creator)).photos[0]],
  ])('refuses %s as a photo', async (_description, createMedia) => {
    const creator = await createTestUser();
    const media = await createMedia(creator);

    expectError(await publishPhotos(creator, [media.id]), 409, 'media_expired');
  });

  it('leaves the other uploads usable when one has expired', async () => {
    const creator = await createTestUser();
    const photo = await uploadTestImage(creator);
    await publishPhotos(creator, [photo.id, randomUUID()]).expect(409);

    await publishPhotos(creator, [photo.id]).expect(201);
  });
});

describe('limit of 20 looks per day', () => {
  it('is enforced under concurrent requests', async () => {
    const creator = await createTestUser();
    await insertLookRows(creator, 17);
    const requests = await Promise.all(Array.from({ length: 8 }, () => buildLookRequest(creator)));

    await Promise.all(requests.map((request) => creator.api.post('/looks').send(request)));

    expect(await getProfile(creator, creator.id)).toMatchObject({ lookCount: 20 });
  });

  it('counts deleted looks', async () => {
    const creator = await createTestUser();
    await insertLookRows(creator, 20, { status: 'deleted' });

    expectError(await publishNewLook(creator), 429, 'look_limit_reached');
  });

  it('reports when the oldest counted look leaves the window', async () => {
    const creator = await createTestUser();
    await insertLookRows(creator, 20, { createdAt: subHours(new Date(), 22) });

    const response = await publishNewLook(creator);

    expect(Math.round(response.headers['retry-after'] / 3600)).toBe(2);
  });

  it('does not count looks older than 24 hours', async () => {
    const creator = await createTestUser();
    await insertLookRows(creator, 20, { createdAt: subHours(new Date(), 25) });

    expect((await publishNewLook(creator)).status).toBe(201);
  });

  it('does not apply to a retry of the 20th look', async () => {
    const creator = await createTestUser();
    await insertLookRows(creator, 19);
    const { id } = await createTestLook(creator);

    expect((await publishNewLook(creator, { id })).body.id).toBe(id);
  });
});
