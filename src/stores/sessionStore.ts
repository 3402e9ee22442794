import { z } from 'zod';
import { create } from 'zustand';

import { deleteCurrentUser, getCurrentUser } from '../services/api/accountApi';
import { isRefusal } from '../services/api/apiError';
import { logOut } from '../services/api/authApi';
import { getAppServices } from '../services/appServices';
import { startQueryPersistence, stopQueryPersistence } from '../services/queryPersistence';
import {
  deleteStoredSession,
  readStoredSession,
  storeSession,
  storeUser,
} from '../services/sessionStorage';
import type { CurrentUser, Session } from '../types/api.generated';
import {
  createUserStore,
  deleteUserStores,
  loadUserStores,
  unloadUserStores,
} from './createUserStore';

type SessionState = {
  /** False until the stored session has been read at launch. */
  isRestored: boolean;
  session: Session | null;
};

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

/** `isRequested` holds from a request to delete the account until the server returns its user. */
const useAccountDeletionStore = createUserStore(
  'accountDeletion',
  z.object({ isRequested: z.boolean() }),
  () => ({ isRequested: false }),
);

/** Increases with each refresh and update, so that a late response cannot restore an older user. */
let userRevision = 0;

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

async function activateSession(session: Session): Promise<void> {
  await Promise.all([loadUserStores(session.user.id), startQueryPersistence(session.user.id)]);
  useSessionStore.setState({ session });
}

/** Reopens the stored session without a network request. */
export async function restoreSession(): Promise<void> {
  const session = await readStoredSession();
  if (session) await activateSession(session);
  useSessionStore.setState({ isRestored: true });
}

/** Signs in. A new token for the user who is already signed in keeps their screens and data. */
export async function startSession(session: Session): Promise<void> {
  const isSameUser = getSession()?.user.id === session.user.id;
  if (isSameUser) {
    useSessionStore.setState({ session });
    await storeSession(session);
    return;
  }
  await signOut();
  await storeSession(session);
  await activateSession(session);
}

export async function updateSessionUser(user: CurrentUser): Promise<void> {
  const session = getSession();
  if (session?.user.id !== user.id) return;
  userRevision += 1;
  useSessionStore.setState({ session: { ...session, user } });
  useAccountDeletionStore.setState({ isRequested: false });
  await storeUser(user);
}

/** Picks up a changed role or status. When the request fails, the stored user stays in effect. */
export async function refreshSessionUser(): Promise<void> {
  const revision = ++userRevision;
  const [result] = await Promise.allSettled([getCurrentUser()]);
  if (result.status === 'fulfilled' && revision === userRevision) {
    await updateSessionUser(result.value);
  }
}

async function deactivateSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  unloadUserStores();
  await Promise.all([stopQueryPersistence(), deleteStoredSession()]);
}

async function deleteDeviceData(userId: string): Promise<void> {
  await deactivateSession();
  await deleteUserStores(userId);
  await getAppServices().fileStorage.deleteDirectory(userId);
}

/**
 * Ends the session on this device. The user's queue and drafts are kept for their next sign-in,
 * unless they have asked to delete the account.
 */
export async function clearSession(): Promise<void> {
  const userId = getSession()?.user.id;
  if (userId && useAccountDeletionStore.getState().isRequested) await deleteDeviceData(userId);
  else await deactivateSession();
}

/** Revokes the session and deletes everything that the user stored on this device. */
export async function signOut(): Promise<void> {
  const userId = getSession()?.user.id;
  if (!userId) return;
  // Signing out must work offline, where deleting the token is all that the device can do.
  void Promise.allSettled([logOut()]);
  await deleteDeviceData(userId);
}

/** Takes `userId` because the server closes the socket, which can end the session mid-request. */
export async function deleteAccount(userId: string): Promise<void> {
  userRevision += 1;
  useAccountDeletionStore.setState({ isRequested: true });
  try {
    await deleteCurrentUser();
  } catch (error) {
    // If only the response was lost, this request ends the session.
    await refreshSessionUser();
    if (isRefusal(error) || getSession()) throw error;
  }
  await deleteDeviceData(userId);
}
