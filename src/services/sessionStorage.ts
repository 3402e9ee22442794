import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { CurrentUser, Session } from '../types/api.generated';
import { getAppServices } from './appServices';

const USER_KEY = 'sessionUser';

const storedUserSchema: z.ZodType<CurrentUser> = z.object({
  id: z.string(),
  email: z.string(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  bio: z.string().nullable(),
  role: z.enum(['user', 'moderator']),
  status: z.enum(['active', 'suspended']),
  hasPassword: z.boolean(),
  notificationSettings: z.object({
    messages: z.boolean(),
    comments: z.boolean(),
    followers: z.boolean(),
  }),
});

/** Resolves to null when the token or the user is missing or unreadable. */
export async function readStoredSession(): Promise<Session | null> {
  try {
    const token = await getAppServices().tokenStorage.getToken();
    const userJson = await AsyncStorage.getItem(USER_KEY);
    if (!token || !userJson) return null;
    return { token, user: storedUserSchema.parse(JSON.parse(userJson)) };
  } catch {
    // Signing in again replaces both values and reopens the user's queue and drafts.
    return null;
  }
}

export async function storeUser(user: CurrentUser): Promise<void> {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function storeSession({ token, user }: Session): Promise<void> {
  await getAppServices().tokenStorage.setToken(token);
  await storeUser(user);
}

export async function deleteStoredSession(): Promise<void> {
  await AsyncStorage.removeItem(USER_KEY);
  await getAppServices().tokenStorage.deleteToken();
}
