import { mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { uploadAsset } from '../../dev/seed/assets.js';
import { expectError } from '../support/assertions.js';
import { listMediaFiles, uploadFile } from '../support/media.js';
import { createImage } from '../support/mediaFixtures.js';
import { context, db } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createApiClient, createTestUser } from '../support/users.js';

const { mediaStorage } = context;
const file = await createImage().jpeg().toBuffer();
context.logger.level = 'silent';

describe('when a disk write fails', () => {
  it('responds with 503, and accepts the retry once the directory is restored', async () => {
    const user = await createTestUser();
    const unmountedDirectory = `${mediaStorage.directory}-unmounted`;

    await rename(mediaStorage.directory, unmountedDirectory);
    const response = await uploadFile(user, 'photo', file);
    await rename(unmountedDirectory, mediaStorage.directory);

    expectError(response, 503, 'storage_unavailable');
    await uploadFile(user, 'photo', file).expect(201);
  });

  it('leaves no row and no file when only the thumbnail fails', async () => {
    const user = await createTestUser();
    const expectedFileNames = await listMediaFiles();
    const writeFile = vi
      .fn()
      .mockImplementationOnce(mediaStorage.writeFile)
      .mockRejectedValue(new Error('ENOSPC'));
    const failingContext = { ...context, mediaStorage: { ...mediaStorage, writeFile } };

    const upload = uploadAsset(failingContext, user.id, 'photo', 'red-suit.jpg');

    await expect(upload).rejects.toThrow('ENOSPC');
    expect(await listMediaFiles()).toEqual(expectedFileNames);
    expect(
      await db.selectFrom('media').select('id').where('ownerId', '=', user.id).execute(),
    ).toEqual([]);
  });
});

describe('temporary upload files', () => {
  it('are removed after accepted and refused uploads', async () => {
    const user = await createTestUser();
    const temporaryDirectory = path.join(mediaStorage.directory, 'temporary');
    await mkdir(temporaryDirectory);
    const server = await startServerProcess({ TMPDIR: temporaryDirectory, TSX_DISABLE_CACHE: '1' });
    const client = { ...user, api: createApiClient(user.token, server.url) };

    await uploadFile(client, 'photo', file).expect(201);
    await uploadFile(client, 'video', file).expect(400);
    await uploadFile(client, 'photo', Buffer.alloc(21 * 1024 * 1024)).expect(413);

    await expect.poll(() => readdir(temporaryDirectory)).toEqual([]);
  });
});
