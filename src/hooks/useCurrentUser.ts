import { createContext, use } from 'react';

import type { CurrentUser } from '../types/api.generated';

export const CurrentUserContext = createContext<CurrentUser | null>(null);

/** For components that are mounted only while a user is signed in. */
export function useCurrentUser(): CurrentUser {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called with no signed-in user');
  return user;
}
