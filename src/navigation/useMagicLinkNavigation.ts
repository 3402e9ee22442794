import { useEffect } from 'react';

import { subscribeToMagicLinks } from '../services/deepLinks';
import { navigationRef } from '../services/navigationRef';
import { useVerificationStore, type Verification } from '../stores/verificationStore';

const VERIFICATION_SCREENS = ['MagicRequest', 'MagicCode', 'MagicLink', 'SetPassword'];

function leaveVerificationScreens({ shouldOfferPassword, isPasswordCleared }: Verification): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const routes = state.routes.filter(({ name }) => !VERIFICATION_SCREENS.includes(name));
  navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
  if (shouldOfferPassword) navigationRef.navigate('SetPassword', { isPasswordCleared });
}

/**
 * Opens magic links, and moves on once a link or code is verified. The container's `linking` prop
 * would replay the launch link whenever a change of user remounts the container.
 */
export function useMagicLinkNavigation(): void {
  const verification = useVerificationStore((state) => state.verification);

  useEffect(
    () => subscribeToMagicLinks((token) => navigationRef.navigate('MagicLink', { token })),
    [],
  );

  useEffect(() => {
    if (!verification) return;
    useVerificationStore.setState({ verification: null });
    leaveVerificationScreens(verification);
  }, [verification]);
}
