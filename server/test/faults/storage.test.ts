import { rename } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { storeMedia } from '../../src/media/service.js';
import { expectError } from '../support/assertions.js';
import { listMediaFiles, uploadFile } from '../support/media.js';
import { createImage } from '../support/mediaFixtures.js';
import { context, db } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const { mediaStorage } = context;
const file = await createImage().jpeg().toBuffer();
context.logger.level = 'silent';

describe('when a disk write fails', () => {
  it('answers 503, and accepts the retry once the directory is back', async () => {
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

    const upload = storeMedia(
      { ...context, mediaStorage: { ...mediaStorage, writeFile } },
      user.id,
      { kind: 'photo', file },
    );

    await expect(upload).rejects.toThrow('ENOSPC');
    expect(await listMediaFiles()).toEqual(expectedFileNames);
    expect(
      await db.selectFrom('media').select('id').where('ownerId', '=', user.id).execute(),
    ).toEqual([]);
  });
});
