import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { type ReactNode, useState } from 'react';

import type { ReportTarget } from '../../services/api/safetyApi';
import type { UserSummary } from '../../types/api.generated';
import { TARGET_NOUNS } from '../../utils/reportLabels';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

type Props = {
  /** The author of `target`. */
  user: UserSummary;
  target: ReportTarget;
  onBlocked?: () => void;
  onClose: () => void;
  /** MenuRows shown above Report and Block. */
  children?: ReactNode;
};

export function SafetySheet({ user, target, onBlocked, onClose, children }: Props) {
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const noun = TARGET_NOUNS[target.targetType];

  if (step === 'report') return <ReportSheet target={target} onClose={onClose} />;
  if (step === 'block') {
    return <BlockSheet user={user} target={target} onBlocked={onBlocked} onClose={onClose} />;
  }

  return (
    <Sheet title={`@${user.handle}'s ${noun}`} onClose={onClose}>
      <MenuGroup>
        {children}
        <MenuRow icon={FlagIcon} label={`Report ${noun}`} onPress={() => setStep('report')} />
        <MenuRow
          icon={ProhibitIcon}
          label={`Block @${user.handle}`}
          color="danger"
          onPress={() => setStep('block')}
        />
      </MenuGroup>
    </Sheet>
  );
}
