import {
  type ClipSource,
  pausePlayback,
  resumePlayback,
  seekPlayback,
  startPlayback,
  stopPlayback,
  usePlaybackStore,
} from '../stores/playbackStore';

const TOGGLE_BY_STATUS = { loading: stopPlayback, playing: pausePlayback, paused: resumePlayback };

/** One clip's view of the shared player. `playback` is null unless this clip is the loaded one. */
export function useClipPlayback(source: ClipSource) {
  const playback = usePlaybackStore((state) => (state.audioUrl === source.audioUrl ? state : null));

  function togglePlayback() {
    if (playback) TOGGLE_BY_STATUS[playback.status]();
    else void startPlayback(source);
  }

  function seekTo(positionSec: number) {
    void (playback ? seekPlayback(positionSec) : startPlayback(source, positionSec));
  }

  return { playback, togglePlayback, seekTo };
}
