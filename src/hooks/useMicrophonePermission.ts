import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useState } from 'react';

import { useResumeEffect } from './useResumeEffect';

export function useMicrophonePermission() {
  const [isDenied, setIsDenied] = useState(false);

  async function checkPermission(): Promise<boolean> {
    const { granted } = await getRecordingPermissionsAsync();
    if (granted) setIsDenied(false);
    return granted;
  }

  /** Shows the system prompt, unless the user has refused it for good. */
  async function requestPermission(): Promise<boolean> {
    const { granted } = await requestRecordingPermissionsAsync();
    setIsDenied(!granted);
    return granted;
  }

  // The user may be returning from Settings.
  useResumeEffect(() => {
    if (isDenied) void checkPermission();
  });

  return { isDenied, checkPermission, requestPermission };
}
