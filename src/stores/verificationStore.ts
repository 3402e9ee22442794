import { create } from 'zustand';

import { previewMagicLink, verifyEmail } from '../services/api/authApi';
import { storeConsumedToken } from '../services/deepLinks';
import type { MagicProof } from '../types/api.generated';
import { getSession, startSession } from './sessionStore';

export type Verification = { shouldOfferPassword: boolean; isPasswordCleared: boolean };

/**
 * Holds a successful verification until navigation has reacted to it. The screen that submitted the
 * proof cannot react, because a change of user unmounts it.
 */
export const useVerificationStore = create<{ verification: Verification | null }>(() => ({
  verification: null,
}));

export async function signInWithProof(proof: MagicProof): Promise<void> {
  const { purpose, isPasswordCleared, ...session } = await verifyEmail(proof);
  if ('token' in proof) await storeConsumedToken(proof.token);
  await startSession(session);
  const shouldOfferPassword =
    session.user.status === 'active' && (purpose === 'set_password' || isPasswordCleared);
  useVerificationStore.setState({ verification: { shouldOfferPassword, isPasswordCleared } });
}

/** Signs in, unless the link would replace another account: then it returns the link's address. */
export async function openMagicLink(token: string): Promise<{ otherEmail: string } | null> {
  const currentEmail = getSession()?.user.email;
  if (currentEmail) {
    const { email } = await previewMagicLink(token);
    if (email !== currentEmail) return { otherEmail: email };
  }
  await signInWithProof({ token });
  return null;
}
