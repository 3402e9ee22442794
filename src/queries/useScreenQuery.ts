import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

/** A query that is idle while its screen is covered, and refetches stale data on return. */
export function useScreenQuery<Data, SelectedData = Data>(
  options: UseQueryOptions<Data, Error, SelectedData>,
) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
