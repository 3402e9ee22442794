import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { formatDuration } from '../../src/utils/format';
import { mockAudio } from './mocks/expoAudio';

// fireGestureHandler always emits State.END, so it cannot leave a gesture in State.ACTIVE.
async function changeGestureState(oldState: State, state: State, duration = 0) {
  const { handlerTag } = getByGestureTestId('record');
  const event = { handlerTag, oldState, state, duration };
  await act(async () => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
}

export async function pressMicrophone() {
  await screen.findByRole('button', { name: /^(Record a voice clip|Stop recording)$/ });
  await changeGestureState(State.BEGAN, State.ACTIVE);
}

export function releaseMicrophone(pressDurationMs = 1_000) {
  return changeGestureState(State.ACTIVE, State.END, pressDurationMs);
}

export async function advanceRecording(durationSec: number) {
  await mockAudio.recorder.advanceTo(durationSec);
  await screen.findByLabelText(`Recorded ${formatDuration(durationSec)}`);
}

export async function recordClip(durationSec: number) {
  await pressMicrophone();
  await advanceRecording(durationSec);
  await releaseMicrophone();
  await waitForPlayer(durationSec);
}

export async function waitForPlayer(durationSec: number) {
  const label = `Play voice clip, ${formatDuration(durationSec)}`;
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
}
