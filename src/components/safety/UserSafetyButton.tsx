import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ReportTarget } from '../../services/api/safetyApi';
import type { UserSummary } from '../../types/api.generated';
import { IconButton } from '../common/IconButton';
import { SafetySheet } from './SafetySheet';

type Props = {
  user: UserSummary;
  /** Defaults to the user's account. */
  target?: ReportTarget;
  onBlocked?: () => void;
};

export function UserSafetyButton({
  user,
  target = { targetType: 'user', targetId: user.id },
  onBlocked,
}: Props) {
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        accessibilityLabel="More options"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SafetySheet user={user} target={target} onBlocked={onBlocked} onClose={sheet.close} />
      )}
    </>
  );
}
