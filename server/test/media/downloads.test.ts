import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { getMediaUrl } from '../../src/media/urls.js';
import { expectError } from '../support/assertions.js';
import { downloadFile, uploadTestImage, uploadTestVoiceClip } from '../support/media.js';
import { api, context } from '../support/server.js';
import { createTestModerator, createTestUser } from '../support/users.js';

describe('GET /media/:fileName', () => {
  it('serves a photo as immutable, without a session', async () => {
    const photo = await uploadTestImage(await createTestUser());

    await api
      .get(photo.url)
      .expect(200)
      .expect('Content-Type', 'image/webp')
      .expect('Cache-Control', /immutable/);
  });

  it('serves a byte range of a voice clip', async () => {
    const clip = await uploadTestVoiceClip(await createTestUser());

    const response = await api
      .get(clip.url)
      .set('Range', 'bytes=4-11')
      .responseType('blob')
      .expect(206)
      .expect('Content-Type', 'audio/mp4');

    expect(response.body).toEqual((await downloadFile(clip.url)).subarray(4, 12));
  });

  it('refuses a range beyond the end of the file', async () => {
    const clip = await uploadTestVoiceClip(await createTestUser());

    expectError(await api.get(clip.url).set('Range', 'bytes=99999999-'), 416, 'invalid_input');
  });

  it('responds with 404 for an unknown name', async () => {
    expectError(await api.get('/media/unknown.webp'), 404, 'not_found');
  });

  it.each(['..%2Fphoto.webp', '.hidden.webp', 'photo.webp%00', 'PHOTO.webp', '%E0%A4%A'])(
    'refuses the name %s',
    async (fileName) => {
      expectError(await api.get(`/media/${fileName}`), 400, 'invalid_input');
    },
  );

  it('serves report evidence to moderators only, uncached', async () => {
    const owner = await createTestUser();
    const moderator = await createTestModerator();
    const photo = await uploadTestImage(owner);

    const evidenceUrl = getMediaUrl(
      await context.mediaStorage.copyAsEvidence(path.basename(photo.url)),
    );

    await api.get(evidenceUrl).expect(401);
    await owner.api.get(evidenceUrl).expect(403);
    await moderator.api.get(evidenceUrl).expect(200).expect('Cache-Control', 'private, no-store');
  });
});
