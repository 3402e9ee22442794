import { signOut } from '../stores/sessionStore';
import { listUnsentData } from '../stores/unsentData';
import { useDisclosure } from './useDisclosure';

/** Signs out at once, or opens `confirmation` when that would delete something unsent. */
export function useSignOut() {
  const confirmation = useDisclosure();

  function requestSignOut() {
    if (listUnsentData().length > 0) confirmation.open();
    else void signOut();
  }

  return { requestSignOut, confirmation };
}
