import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';
import type { AudioSource, AudioStatus, RecordingStatus } from 'expo-audio';

class StatusEmitter<Status> {
  private listeners = new Set<(status: Partial<Status>) => void>();

  addListener(_eventName: string, listener: (status: Partial<Status>) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status: Partial<Status>) {
    this.listeners.forEach((listener) => listener(status));
  }
}

/** Follows the native recorders: it is prepared once per file, and its duration resets on stop. */
class MockRecorder extends StatusEmitter<RecordingStatus> {
  uri: string | null = null;
  isRecording = false;
  private canRecord = false;
  private durationMillis = 0;
  private metering = -160;
  private maxDurationSec = Infinity;

  prepareToRecordAsync = jest.fn(async () => {
    if (this.canRecord) throw new Error('The recorder is already prepared');
    this.canRecord = true;
    this.uri = `file:///cache/recording-${randomUUID()}.m4a`;
  });

  record = jest.fn(({ forDuration = Infinity } = {}) => {
    this.isRecording = true;
    this.maxDurationSec = forDuration;
  });

  stop = jest.fn(async () => this.finishRecording());

  getStatus() {
    const { canRecord, isRecording, durationMillis, metering } = this;
    return { canRecord, isRecording, durationMillis, metering };
  }

  /** Moves the recording's clock to `durationSec`. The recorder stops itself past `forDuration`. */
  async advanceTo(durationSec: number, metering = -10) {
    Object.assign(this, { durationMillis: durationSec * 1000, metering });
    if (durationSec > this.maxDurationSec) await act(async () => this.finishRecording());
  }

  private finishRecording() {
    Object.assign(this, { isRecording: false, canRecord: false, durationMillis: 0 });
    this.emitStatus({ isFinished: true, url: this.uri });
  }
}

class MockPlayer extends StatusEmitter<AudioStatus> {
  play = jest.fn();
  pause = jest.fn();
  seekTo = jest.fn(async () => {});
  remove = jest.fn();
  release = jest.fn();

  constructor(readonly source: AudioSource) {
    super();
    setImmediate(() => this.emitStatus({ isLoaded: true }));
  }

  async advanceTo(currentTime: number) {
    await act(async () => this.emitStatus({ isLoaded: true, playing: true, currentTime }));
  }
}

function createMockAudio() {
  return {
    recorder: new MockRecorder(),
    /** Every player that was created, oldest first. */
    players: [] as MockPlayer[],
    isSessionActive: false,
    permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  };
}

export const mockAudio = createMockAudio();

beforeEach(() => {
  Object.assign(mockAudio, createMockAudio());
});

// expo-audio throws on import without its native module.
jest.doMock('expo-audio', () => ({
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  useAudioRecorder: () => mockAudio.recorder,
  setAudioModeAsync: jest.fn(async () => {}),
  getRecordingPermissionsAsync: async () => ({ granted: mockAudio.permission === 'granted' }),

  async setIsAudioActiveAsync(isActive: boolean) {
    mockAudio.isSessionActive = isActive;
  },

  /** The user accepts the system prompt, which appears only while the permission is undetermined. */
  async requestRecordingPermissionsAsync() {
    if (mockAudio.permission === 'undetermined') mockAudio.permission = 'granted';
    return { granted: mockAudio.permission === 'granted' };
  },

  createAudioPlayer(source: AudioSource) {
    const player = new MockPlayer(source);
    mockAudio.players.push(player);
    return player;
  },
}));
