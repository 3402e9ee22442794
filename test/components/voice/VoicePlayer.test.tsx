import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addLook } from '../../api/records';
import { addVoiceComment } from '../../api/routes/comments';
import { emitToRoom } from '../../api/sockets';
import { pressButton } from '../../support/actions';
import { renderCommentsSheet } from '../../support/comments';
import { setAppState } from '../../support/mocks/appState';
import { mockAudio } from '../../support/mocks/expoAudio';
import { waitForRoomJoin } from '../../support/realtime';
import { recordClip } from '../../support/recording';
import { navigateTo } from '../../support/renderApp';

/** The newest clip lasts 0:10, and each older one a second more. */
async function renderClips(clipCount: number) {
  const look = addLook();
  for (let index = clipCount - 1; index >= 0; index--)
    addVoiceComment(look, { durationSec: 10 + index });
  await renderCommentsSheet();
  return look;
}

async function playClip(duration: string) {
  const playerIndex = mockAudio.players.length;
  fireEvent.press(await screen.findByLabelText(`Play voice clip, ${duration}`));
  await waitFor(() => expect(mockAudio.players[playerIndex].play).toHaveBeenCalled());
  return mockAudio.players[playerIndex];
}

function getPositionsSec() {
  return screen.getAllByLabelText('Playback position').map(({ props }) => props['aria-valuenow']);
}

describe('VoicePlayer', () => {
  it('creates a native player only for the clip that is played, among 200', async () => {
    await renderClips(200);

    await playClip('0:10');

    expect(mockAudio.players).toHaveLength(1);
  });

  it('plays one clip at a time', async () => {
    await renderClips(2);
    const firstPlayer = await playClip('0:10');
    await firstPlayer.advanceTo(4);

    const secondPlayer = await playClip('0:11');
    await secondPlayer.advanceTo(2);

    expect(firstPlayer.release).toHaveBeenCalled();
    expect(getPositionsSec()).toEqual([0, 2]);
  });

  it('keeps the progress with its clip when another clip takes its index in the list', async () => {
    const look = await renderClips(1);
    await (await playClip('0:10')).advanceTo(4);
    await waitForRoomJoin(`look:${look.id}`);

    emitToRoom(`look:${look.id}`, 'comment:new', addVoiceComment(look, { durationSec: 30 }));

    expect(
      await screen.findByRole('adjustable', { value: { text: '0:00 of 0:30' } }),
    ).toBeVisible();
    expect(screen.getByRole('adjustable', { value: { text: '0:04 of 0:10' } })).toBeVisible();
  });

  it('resumes where it was paused', async () => {
    await renderClips(1);
    const player = await playClip('0:10');
    await player.advanceTo(4);

    await pressButton(/^Pause/);
    await pressButton(/^Play/);

    expect(player.pause).toHaveBeenCalledTimes(1);
    expect(player.play).toHaveBeenCalledTimes(2);
    expect(getPositionsSec()).toEqual([4]);
  });

  it('applies a seek that precedes playback', async () => {
    await renderClips(1);

    fireEvent(await screen.findByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await waitFor(() => expect(mockAudio.players[0].seekTo).toHaveBeenCalledWith(5, 0, 0));
  });

  it('returns to the start when the clip ends', async () => {
    await renderClips(1);
    const player = await playClip('0:10');
    await player.advanceTo(9);

    await act(async () => player.emitStatus({ didJustFinish: true }));

    expect(getPositionsSec()).toEqual([0]);
    expect(player.release).toHaveBeenCalled();
  });

  it('reports a clip that fails to play', async () => {
    await renderClips(1);
    const player = await playClip('0:10');

    await act(async () => player.emitStatus({ error: 'Source error' }));

    expect(await screen.findByText("This clip can't be played.")).toBeOnTheScreen();
  });

  it.each([
    ['its sheet closes', () => pressButton('Close')],
    ['a clip is recorded', () => recordClip(2)],
    ['the app moves to the background', () => setAppState('background')],
  ])('stops and releases the audio session when %s', async (_description, runAction) => {
    await renderClips(1);
    const player = await playClip('0:10');

    await runAction();

    expect(player.release).toHaveBeenCalled();
    expect(mockAudio.isSessionActive).toBe(false);
  });

  it('stops when its comment is deleted by someone else', async () => {
    const look = addLook();
    const comment = addVoiceComment(look);
    await renderCommentsSheet();
    const player = await playClip('0:14');
    await waitForRoomJoin(`look:${look.id}`);

    emitToRoom(`look:${look.id}`, 'comment:deleted', { lookId: look.id, commentId: comment.id });

    await waitFor(() => expect(player.release).toHaveBeenCalled());
  });

  it('stops when the user leaves its screen', async () => {
    const look = await renderClips(1);
    await navigateTo({ name: 'LookDetail', params: { lookId: look.id } });
    const player = await playClip('0:10');

    await pressButton('Back');

    await waitFor(() => expect(player.release).toHaveBeenCalled());
  });
});
