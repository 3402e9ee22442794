import { useCurrentUser } from '../../hooks/useCurrentUser';
import { showSuccessToast } from '../../services/toast';
import { deleteAccount } from '../../stores/sessionStore';
import { ConfirmSheet } from '../common/ConfirmSheet';

type Props = {
  onClose: () => void;
};

export function DeleteAccountSheet({ onClose }: Props) {
  const user = useCurrentUser();

  async function handleConfirm() {
    await deleteAccount(user.id);
    showSuccessToast('Your account was deleted');
  }

  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Your profile, looks, comments and messages disappear right away and are erased within 30 days, along with your collections and THING score. This can't be undone."
      confirmLabel="Delete my account"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
