import { beforeEach, describe, it } from 'vitest';
import { expectError, expectFieldError } from '../support/assertions.js';
import { uploadFile, uploadTestImage } from '../support/media.js';
import { consumeRateLimit } from '../support/rateLimits.js';
import { createTestUser } from '../support/users.js';

const MEGABYTE = 1024 * 1024;

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('POST /media', () => {
  it('refuses an empty file', async () => {
    expectError(await uploadFile(user, 'photo', Buffer.alloc(0)), 400, 'file_empty');
  });

  it.each([
    ['photo', 20],
    ['voice', 10],
  ])('refuses a %s file over %i MB', async (kind, maxMegabytes) => {
    const file = Buffer.alloc(maxMegabytes * MEGABYTE + 1);

    expectError(await uploadFile(user, kind, file), 413, 'file_too_large');
  });

  it('refuses a request without a file', async () => {
    expectFieldError(await user.api.post('/media').field('kind', 'photo'), 'file');
  });

  it('refuses an unknown kind', async () => {
    expectFieldError(await uploadFile(user, 'video', Buffer.from('content')), 'kind');
  });

  it('refuses a multipart body that ends early', async () => {
    const response = await user.api
      .post('/media')
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc');

    expectError(response, 400, 'invalid_input');
  });

  it('refuses a look photo before Profile setup is complete', async () => {
    const newUser = await createTestUser({ handle: null, displayName: null });

    expectError(
      await uploadFile(newUser, 'photo', Buffer.from('content')),
      403,
      'profile_incomplete',
    );
  });

  it("refuses a user's 301st upload in an hour", async () => {
    await consumeRateLimit('uploads', user.id, 299);
    await uploadTestImage(user);

    expectError(await uploadFile(user, 'photo', Buffer.from('content')), 429, 'rate_limited');
  });
});
