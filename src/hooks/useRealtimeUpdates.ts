import { useEffect } from 'react';

import { connectSocket } from '../services/socket';
import { refreshPushToken } from '../stores/notificationPermission';
import { refreshSessionUser, useSessionStore } from '../stores/sessionStore';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the signed-in user's socket connected. */
export function useRealtimeUpdates(): void {
  const token = useSessionStore((state) => state.session?.token);

  useEffect(() => {
    if (token) return connectSocket(token, () => void refreshSessionUser());
  }, [token]);

  useSocketEvent('connect', refreshPushToken);
}
