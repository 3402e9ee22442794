import { useEffect } from 'react';

import { refreshSessionUser } from '../stores/sessionStore';
import { useResumeEffect } from './useResumeEffect';

/** Reloads the signed-in user on mount, on reconnection and on return to the foreground. */
export function useSessionUserRefresh(): void {
  useEffect(() => void refreshSessionUser(), []);
  useResumeEffect(() => void refreshSessionUser());
}
