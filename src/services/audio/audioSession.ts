import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

// iOS resets every omitted field, and without playsInSilentMode it refuses to record.
const VOICE_MODE = {
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  interruptionMode: 'doNotMix',
} as const;

type SessionOwner = 'recorder' | 'player';

// Playing a clip ends a recording, so the two overlap. Deactivating would pause the new clip.
const sessionOwners = new Set<SessionOwner>();

/** Interrupts other apps' audio until `releaseAudioSession`. */
export async function acquireAudioSession(owner: SessionOwner): Promise<void> {
  sessionOwners.add(owner);
  await setAudioModeAsync({ ...VOICE_MODE, allowsRecording: owner === 'recorder' });
  // Android ignores play() while audio is inactive.
  if (sessionOwners.has(owner)) await setIsAudioActiveAsync(true);
}

/** Lets other apps' audio resume. expo-audio does so only when a player pauses or finishes. */
export async function releaseAudioSession(owner: SessionOwner): Promise<void> {
  if (!sessionOwners.delete(owner)) return;
  if (owner === 'recorder') await setAudioModeAsync({ ...VOICE_MODE, allowsRecording: false });
  // iOS rejects the call while the session is busy, which must not fail a finished recording.
  if (sessionOwners.size === 0) await Promise.allSettled([setIsAudioActiveAsync(false)]);
}
