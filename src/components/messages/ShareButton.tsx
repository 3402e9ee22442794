import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { Look } from '../../types/api.generated';
import { IconButton } from '../common/IconButton';
import { ShareSheet } from './ShareSheet';

type Props = {
  look: Look;
};

export function ShareButton({ look }: Props) {
  const sheet = useDisclosure();

  return (
    <>
      <IconButton icon={PaperPlaneTiltIcon} accessibilityLabel="Share" onPress={sheet.open} />
      {sheet.isOpen && <ShareSheet lookId={look.id} onClose={sheet.close} />}
    </>
  );
}
