import { onlineManager } from '@tanstack/react-query';
import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { resolveMediaUrl } from '../services/api/apiClient';
import { getAppServices } from '../services/appServices';
import { acquireAudioSession, releaseAudioSession } from '../services/audio/audioSession';
import { navigationRef } from '../services/navigationRef';
import { showErrorToast } from '../services/toast';
import { getProtectedMediaSource } from './protectedMedia';
import { useSessionStore } from './sessionStore';
import { useSheetStore } from './sheetStore';

const PROGRESS_INTERVAL_MS = 100;

export type ClipSource = { audioUrl: string; isProtected: boolean };

type Playback = {
  audioUrl: string | null;
  status: 'loading' | 'playing' | 'paused';
  positionSec: number;
};

const IDLE_PLAYBACK: Playback = { audioUrl: null, status: 'paused', positionSec: 0 };

/** The app's one loaded clip. It is identified by URL, because list rows are recycled. */
export const usePlaybackStore = create<Playback>(() => IDLE_PLAYBACK);

let loadedClip: { player?: AudioPlayer; cleanups: (() => void)[] } | undefined;

function unloadClip(): void {
  loadedClip?.cleanups.forEach((cleanUp) => cleanUp());
  // Releasing stops the sound. On iOS, pause() deactivates the audio session 100 ms later, which
  // would end a recording that has just started.
  loadedClip?.player?.remove();
  loadedClip?.player?.release();
  loadedClip = undefined;
  usePlaybackStore.setState(IDLE_PLAYBACK);
}

export function stopPlayback(): void {
  unloadClip();
  void releaseAudioSession('player');
}

/** Stops the playback only if `audioUrl` is the loaded clip. */
export function stopClip(audioUrl: string | null | undefined): void {
  if (audioUrl && audioUrl === usePlaybackStore.getState().audioUrl) stopPlayback();
}

function failPlayback(): void {
  stopPlayback();
  showErrorToast(
    onlineManager.isOnline() ? "This clip can't be played." : 'Playing this needs a connection.',
  );
}

/** Moves the loaded clip to `positionSec`. One that is still loading starts from there. */
export async function seekPlayback(positionSec: number): Promise<void> {
  usePlaybackStore.setState({ positionSec });
  if (usePlaybackStore.getState().status === 'loading') return;
  // The default tolerances on iOS are infinite.
  await loadedClip?.player?.seekTo(positionSec, 0, 0);
}

export function pausePlayback(): void {
  loadedClip?.player?.pause();
  usePlaybackStore.setState({ status: 'paused' });
}

export function resumePlayback(): void {
  usePlaybackStore.setState({ status: 'playing' });
  loadedClip?.player?.play();
}

function handlePlayerStatus(playerStatus: AudioStatus): void {
  if (playerStatus.error) return failPlayback();
  if (playerStatus.didJustFinish) return stopPlayback();

  const { status, positionSec } = usePlaybackStore.getState();
  if (status !== 'loading') {
    usePlaybackStore.setState({
      status: playerStatus.playing || playerStatus.isBuffering ? 'playing' : 'paused',
      positionSec: playerStatus.currentTime,
    });
  } else if (playerStatus.isLoaded) {
    resumePlayback();
    if (positionSec > 0) void seekPlayback(positionSec);
  }
}

async function getAudioSource({ audioUrl, isProtected }: ClipSource) {
  if (!isProtected) return { uri: resolveMediaUrl(audioUrl) };
  return getAppServices().fileStorage.createAudioSource(getProtectedMediaSource(audioUrl));
}

/** Replaces the loaded clip. It plays on while scrolled away, until a screen or sheet changes. */
export async function startPlayback(source: ClipSource, positionSec = 0): Promise<void> {
  unloadClip();
  // expo-audio would resume the clip when the app returns to the foreground.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') stopPlayback();
  });
  const cleanups = [
    () => appStateSubscription.remove(),
    navigationRef.addListener('state', stopPlayback),
    useSheetStore.subscribe(stopPlayback),
    useSessionStore.subscribe(({ session }) => !session && stopPlayback()),
  ];
  const clip = { cleanups };
  loadedClip = clip;
  usePlaybackStore.setState({ audioUrl: source.audioUrl, status: 'loading', positionSec });

  try {
    const [audioSource] = await Promise.all([
      getAudioSource(source),
      acquireAudioSession('player'),
    ]);
    if (loadedClip !== clip) return;
    loadedClip.player = createAudioPlayer(audioSource, { updateInterval: PROGRESS_INTERVAL_MS });
    const subscription = loadedClip.player.addListener('playbackStatusUpdate', handlePlayerStatus);
    cleanups.push(() => subscription.remove());
  } catch {
    if (loadedClip === clip) failPlayback();
  }
}
