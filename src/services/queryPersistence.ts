import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const STORAGE_KEY = 'queryCache';

let stopPersisting: (() => void) | undefined;

/** Restores the user's cached server data, and stores what their tabs need for an offline launch. */
export async function startQueryPersistence(userId: string): Promise<void> {
  const persistedKeys = [
    queryKeys.profile(userId),
    queryKeys.userLooks(userId),
    queryKeys.swipedLooks,
    queryKeys.collections,
    queryKeys.conversationList,
    queryKeys.unreadCounts,
    queryKeys.leaderboard('weekly'),
    queryKeys.leaderboard('alltime'),
  ];
  const shouldDehydrateQuery = (query: Query) =>
    query.state.data !== undefined &&
    persistedKeys.some((key) => partialMatchKey(query.queryKey, key));

  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, so one can still be due after sign-out.
      setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  const options = { queryClient, persister, buster: userId };

  // A corrupt cache rejects after the persister has discarded it; the queries then refetch.
  await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: Infinity })]);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  stopPersisting = () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Removes all server data from memory and from the device. */
export async function stopQueryPersistence(): Promise<void> {
  stopPersisting?.();
  queryClient.clear();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
