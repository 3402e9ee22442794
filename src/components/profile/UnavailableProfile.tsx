import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { UserIcon } from 'phosphor-react-native/src/icons/User';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ReportSheet } from '../safety/ReportSheet';

type Props = {
  userId: string;
};

/** Looks the same for a deleted account, a suspended one and one that blocked the viewer. */
export function UnavailableProfile({ userId }: Props) {
  const navigation = useStackNavigation();
  const reportSheet = useDisclosure();

  return (
    <EmptyState
      icon={UserIcon}
      title="This account isn't available"
      message="It may have been deleted, or it can't be shown to you."
    >
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      <Button label="Report" icon={FlagIcon} variant="plain" onPress={reportSheet.open} />
      {reportSheet.isOpen && (
        <ReportSheet
          target={{ targetType: 'user', targetId: userId }}
          onClose={reportSheet.close}
        />
      )}
    </EmptyState>
  );
}
