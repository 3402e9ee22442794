import { signOut } from '../../stores/sessionStore';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { UnsentDataWarning } from './UnsentDataWarning';

type Props = {
  onClose: () => void;
};

export function SignOutSheet({ onClose }: Props) {
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Signing out deletes anything on this phone that hasn't been sent yet."
      confirmLabel="Sign out anyway"
      onConfirm={signOut}
      onClose={onClose}
    >
      <UnsentDataWarning />
    </ConfirmSheet>
  );
}
