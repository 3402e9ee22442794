import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { createTestLook, hideLook } from '../support/looks.js';
import { createTestUser, createTestUsers } from '../support/users.js';

let creator, viewer, look, tag;

beforeEach(async () => {
  [creator, viewer] = await createTestUsers(2);
  look = await createTestLook(creator);
  [tag] = look.photos[0].tags;
});

function recordEvent(user, kind: string) {
  return user.api.post(`/tags/${tag.id}/events`).send({ kind });
}

async function getTagStats() {
  const response = await creator.api.get(`/looks/${look.id}/tag-stats`).expect(200);
  return response.body.items;
}

describe('tag statistics', () => {
  it('counts link opens and code copies separately', async () => {
    await recordEvent(viewer, 'open_link').expect(204);
    await recordEvent(viewer, 'copy_code').expect(204);
    await recordEvent(await createTestUser(), 'open_link').expect(204);

    expect(await getTagStats()).toEqual([{ tagId: tag.id, openCount: 2, copyCount: 1 }]);
  });

  it('counts each user once', async () => {
    await Promise.all([1, 2, 3].map(() => recordEvent(viewer, 'open_link').expect(204)));

    expect(await getTagStats()).toMatchObject([{ openCount: 1 }]);
  });

  it('does not count the creator', async () => {
    await recordEvent(creator, 'open_link').expect(204);

    expect(await getTagStats()).toMatchObject([{ openCount: 0 }]);
  });

  it('survives an edit that keeps the tag', async () => {
    await recordEvent(viewer, 'copy_code').expect(204);

    await creator.api
      .patch(`/looks/${look.id}`)
      .send({ caption: 'Edited', photos: look.photos })
      .expect(200);

    expect(await getTagStats()).toMatchObject([{ copyCount: 1 }]);
  });

  it('is refused to anyone but the creator', async () => {
    expectError(await viewer.api.get(`/looks/${look.id}/tag-stats`), 403, 'forbidden');
  });

  it('refuses an event on a look that the viewer may not see', async () => {
    await hideLook(look.id);

    expectError(await recordEvent(viewer, 'open_link'), 404, 'not_found');
  });
});
