import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const STORAGE_FORMAT_VERSION = 1;

const userStores: { load: () => Promise<void> | void; reset: () => void }[] = [];
let activeUserId: string | null = null;

function getKeyPrefix(userId: string): string {
  return `user:${userId}:`;
}

// With no user signed in, nothing is read or written.
const userStorage: StateStorage = {
  getItem: (name) => activeUserId && AsyncStorage.getItem(getKeyPrefix(activeUserId) + name),
  setItem: (name, value) =>
    activeUserId && AsyncStorage.setItem(getKeyPrefix(activeUserId) + name, value),
  removeItem: (name) => activeUserId && AsyncStorage.removeItem(getKeyPrefix(activeUserId) + name),
};

/**
 * Creates a store that is kept on the device, separately for each user. Stored data that does not
 * match `schema` is treated as corrupt, and the store starts from its initial state.
 */
export function createUserStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  createInitialState: () => NoInfer<State>,
) {
  const useStore = create<State>()(
    persist(createInitialState, {
      name,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => userStorage),
      merge: (storedState) => schema.safeParse(storedState).data ?? createInitialState(),
    }),
  );
  userStores.push({
    load: () => useStore.persist.rehydrate(),
    reset: () => useStore.setState(createInitialState(), true),
  });
  return useStore;
}

export async function loadUserStores(userId: string): Promise<void> {
  activeUserId = userId;
  await Promise.all(userStores.map(async (store) => store.load()));
}

/** Empties the stores in memory and keeps what they stored on the device. */
export function unloadUserStores(): void {
  activeUserId = null;
  userStores.forEach((store) => store.reset());
}

export async function deleteUserStores(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
