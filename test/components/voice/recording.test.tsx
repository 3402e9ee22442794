import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { Linking } from 'react-native';

import { addLook } from '../../api/records';
import { pressButton } from '../../support/actions';
import { renderCommentsSheet } from '../../support/comments';
import { storedFiles } from '../../support/deviceServices';
import { setAppState } from '../../support/mocks/appState';
import { mockAudio } from '../../support/mocks/expoAudio';
import {
  advanceRecording,
  pressMicrophone,
  recordClip,
  releaseMicrophone,
  waitForPlayer,
} from '../../support/recording';

const TAP_DURATION_MS = 80;

beforeEach(async () => {
  addLook();
  await renderCommentsSheet();
});

describe('recording', () => {
  it('requests metered mono AAC in MP4, for at most 60 s', async () => {
    await recordClip(3);

    expect(mockAudio.recorder.prepareToRecordAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        extension: '.m4a',
        numberOfChannels: 1,
        isMeteringEnabled: true,
        android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
        ios: expect.objectContaining({ outputFormat: 'aac ' }),
      }),
    );
    expect(mockAudio.recorder.record).toHaveBeenCalledWith({ forDuration: 60 });
  });

  it('switches the audio mode to recording and back to playback', async () => {
    await recordClip(3);

    expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject([
      [{ allowsRecording: true, playsInSilentMode: true }],
      [{ allowsRecording: false, playsInSilentMode: true, shouldRouteThroughEarpiece: false }],
    ]);
  });

  it('runs while the button is held, and shows a preview on release', async () => {
    await pressMicrophone();
    await advanceRecording(23);
    expect(screen.getByText('Release to preview')).toBeVisible();

    await releaseMicrophone();

    await waitForPlayer(23);
    expect(mockAudio.recorder.isRecording).toBe(false);
  });

  it('runs from one tap to the next', async () => {
    await pressMicrophone();
    await releaseMicrophone(TAP_DURATION_MS);
    await advanceRecording(5);
    expect(screen.getByText('Tap stop to preview')).toBeVisible();

    await pressMicrophone();

    await waitForPlayer(5);
  });

  it('starts and stops through the screen reader', async () => {
    const event = { nativeEvent: { actionName: 'activate' } };
    fireEvent(await screen.findByLabelText('Record a voice clip'), 'accessibilityAction', event);
    await advanceRecording(4);

    fireEvent(screen.getByLabelText('Stop recording'), 'accessibilityAction', event);

    await waitForPlayer(4);
  });

  it('counts down the last seconds', async () => {
    await pressMicrophone();

    await advanceRecording(58.2);

    expect(screen.getByText(/2 seconds left/)).toBeVisible();
  });

  it('shows 1:00 after it stops at the limit', async () => {
    await pressMicrophone();
    await advanceRecording(58.2);

    await mockAudio.recorder.advanceTo(75);

    await waitForPlayer(60);
  });

  it('discards a clip under 1 s with a hint', async () => {
    await pressMicrophone();
    await advanceRecording(0.6);

    await releaseMicrophone();

    expect(await screen.findByText(/Too short/)).toBeVisible();
    expect(storedFiles.size).toBe(0);
  });

  it('stops when the button is released before the recorder is prepared', async () => {
    const prepareRecorder = mockAudio.recorder.prepareToRecordAsync;
    let finishPreparing;
    prepareRecorder.mockImplementationOnce(() =>
      new Promise((resolve) => (finishPreparing = resolve)).then(prepareRecorder),
    );
    await pressMicrophone();
    await releaseMicrophone();

    finishPreparing();

    expect(await screen.findByText(/Too short/)).toBeVisible();
    expect(mockAudio.recorder.isRecording).toBe(false);
  });

  it('deletes the file on Discard', async () => {
    await recordClip(3);

    await pressButton('Discard');

    await waitFor(() => expect(storedFiles.size).toBe(0));
    expect(screen.getByLabelText('Record a voice clip')).toBeVisible();
  });
});

describe('an interruption', () => {
  it.each([
    ['leaving the app', () => setAppState('background')],
    ['a call that pauses the recorder', () => (mockAudio.recorder.isRecording = false)],
    ['closing the sheet', () => pressButton('Close').then(() => pressButton('Comments'))],
  ])('by %s stops the recording and keeps it', async (_description, interruptRecording) => {
    await pressMicrophone();
    await advanceRecording(7);

    await interruptRecording();

    await waitForPlayer(7);
    expect(mockAudio.recorder.stop).toHaveBeenCalledTimes(1);
  });
});

describe('a recorder error', () => {
  beforeEach(async () => {
    await pressMicrophone();
    await act(async () => mockAudio.recorder.emitStatus({ hasError: true, url: null }));
  });

  it('is reported', async () => {
    expect(await screen.findByText(/That didn't record/)).toBeVisible();
  });

  it('does not prevent the next recording', async () => {
    await releaseMicrophone();

    await recordClip(2);

    expect(storedFiles.size).toBe(1);
  });
});

describe('the microphone permission', () => {
  it('does not record on the press that showed the prompt', async () => {
    mockAudio.permission = 'undetermined';

    await pressMicrophone();

    expect(await screen.findByText(/Microphone is on/)).toBeVisible();
    expect(mockAudio.recorder.record).not.toHaveBeenCalled();
  });

  it('offers Open Settings when it is denied', async () => {
    mockAudio.permission = 'denied';
    await pressMicrophone();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(mockAudio.recorder.record).not.toHaveBeenCalled();
  });

  it('removes its notice when the user returns from granting it', async () => {
    mockAudio.permission = 'denied';
    await pressMicrophone();
    const notice = await screen.findByText('Microphone is off');

    await setAppState('background');
    mockAudio.permission = 'granted';
    await setAppState('active');

    await waitFor(() => expect(notice).not.toBeOnTheScreen());
  });
});
