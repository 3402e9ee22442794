import { readdir } from 'node:fs/promises';
import { createImage, createVoiceClip } from './mediaFixtures.js';
import { api, context } from './server.js';
import type { TestUser } from './users.js';

/** Returns the pending request, so that a test can expect a refusal. */
export function uploadFile(user: TestUser, kind: string, file: Buffer) {
  return user.api.post('/media').field('kind', kind).attach('file', file, 'upload');
}

export async function uploadTestImage(user: TestUser, kind = 'photo') {
  const response = await uploadFile(user, kind, await createImage().jpeg().toBuffer()).expect(201);
  return response.body;
}

export async function uploadTestVoiceClip(user: TestUser, durationSec = 3) {
  const response = await uploadFile(user, 'voice', await createVoiceClip(durationSec)).expect(201);
  return response.body;
}

/** Uploads a clip and returns the fields of a voice comment or message. */
export async function buildVoiceFields(author: TestUser) {
  const clip = await uploadTestVoiceClip(author);
  return { kind: 'voice', mediaId: clip.id };
}

export function listMediaFiles() {
  return readdir(context.mediaStorage.directory);
}

export async function downloadFile(url: string): Promise<Buffer> {
  const response = await api.get(url).responseType('blob').expect(200);
  return response.body;
}
