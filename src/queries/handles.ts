import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { getHandleAvailability } from '../services/api/accountApi';
import { queryKeys } from '../services/queryKeys';
import { HANDLE_PATTERN } from '../utils/accountSchemas';

/** A malformed handle and a failed request are `unknown`; saving the form reports both. */
export function useHandleAvailability(handle: string) {
  const debouncedHandle = useDebouncedValue(handle);
  const { data, isPending } = useQuery({
    queryKey: queryKeys.handleAvailability(debouncedHandle),
    queryFn: () => getHandleAvailability(debouncedHandle),
    enabled: HANDLE_PATTERN.test(debouncedHandle),
    gcTime: 0,
  });

  if (!HANDLE_PATTERN.test(handle)) return 'unknown';
  if (handle !== debouncedHandle || isPending) return 'checking';
  if (!data) return 'unknown';
  return data.isAvailable ? 'available' : 'taken';
}
