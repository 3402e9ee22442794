import { acquireAudioSession, releaseAudioSession } from '../../src/services/audio/audioSession';
import { mockAudio } from '../support/mocks/expoAudio';

afterEach(() => releaseAudioSession('player'));

it('stays active for a clip whose playback ended a recording', async () => {
  await acquireAudioSession('recorder');
  await acquireAudioSession('player');

  await releaseAudioSession('recorder');

  expect(mockAudio.isSessionActive).toBe(true);
});

it('stays inactive when it is released before the acquisition completes', async () => {
  await Promise.all([acquireAudioSession('player'), releaseAudioSession('player')]);

  expect(mockAudio.isSessionActive).toBe(false);
});
