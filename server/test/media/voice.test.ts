import { AdtsOutputFormat, BufferSource, Input, MP4, Mp4OutputFormat } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { downloadFile, uploadFile } from '../support/media.js';
import { createImage, createVoiceClip } from '../support/mediaFixtures.js';
import { createTestUser } from '../support/users.js';

async function uploadClip(file: Buffer) {
  return uploadFile(await createTestUser(), 'voice', file);
}

async function uploadAndDownload(file: Buffer) {
  return downloadFile((await uploadClip(file)).body.url);
}

describe('voice clips', () => {
  it.each([
    [1, 1],
    [12.3, 12],
    [59.8, 60],
    [60.6, 60],
  ])('measures %d s as durationSec %i', async (recordedSec, expectedSec) => {
    const response = await uploadClip(await createVoiceClip(recordedSec));

    expect(response.body.durationSec).toBe(expectedSec);
  });

  it('cuts the stored file at 60 s', async () => {
    const file = await uploadAndDownload(await createVoiceClip(75));

    const input = new Input({ source: new BufferSource(file), formats: [MP4] });

    expect(await input.computeDuration()).toBeCloseTo(60, 1);
  });

  it('drops the metadata', async () => {
    const file = await uploadAndDownload(
      await createVoiceClip(2, { tags: { title: 'Home address' } }),
    );

    expect(file.includes('Home address')).toBe(false);
  });

  it('puts the index before the audio, so that playback starts while downloading', async () => {
    const file = await uploadAndDownload(
      await createVoiceClip(2, { format: new Mp4OutputFormat({ fastStart: false }) }),
    );

    expect(file.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  it('refuses a clip under 1 s', async () => {
    expectError(await uploadClip(await createVoiceClip(0.7)), 400, 'voice_too_short');
  });

  it('refuses another container and names it in the error', async () => {
    const response = await uploadClip(await createVoiceClip(2, { format: new AdtsOutputFormat() }));

    expectError(response, 415, 'voice_unsupported');
    expect(response.body.error.message).toContain('ADTS');
  });

  it('refuses a file that is not audio', async () => {
    expectError(await uploadClip(await createImage().png().toBuffer()), 415, 'voice_unsupported');
  });

  it('measures a truncated clip by the audio that it contains', async () => {
    const file = await createVoiceClip(10);

    expect((await uploadClip(file.subarray(0, -1500))).body.durationSec).toBe(2);
  });
});
