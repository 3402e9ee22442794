import { queryOptions, useQuery } from '@tanstack/react-query';

import { getAppServices } from '../services/appServices';
import { queryKeys } from '../services/queryKeys';

export function createFileUriQuery(path: string) {
  return queryOptions({
    queryKey: queryKeys.fileUri(path),
    queryFn: () => getAppServices().fileStorage.getFileUri(path),
    staleTime: 'static',
  });
}

/** Resolves a FileStorage path: undefined while it resolves, null when the file is missing. */
export function useFileUri(path: string): string | null | undefined {
  return useQuery(createFileUriQuery(path)).data;
}
