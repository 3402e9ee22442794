import { getBlockedUserPage } from '../services/api/safetyApi';
import { queryKeys } from '../services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useBlockedUsers() {
  return usePagedQuery(queryKeys.blockedUsers, getBlockedUserPage);
}
