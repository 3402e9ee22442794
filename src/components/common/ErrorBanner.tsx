import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';

import { colors } from '../../styles/colors';
import { Notice } from './Notice';

type Props = {
  title: string;
  message: string;
  action?: ReactNode;
};

export function ErrorBanner(props: Props) {
  return (
    <Notice
      background="dangerMuted"
      leading={<WarningCircleIcon size={24} weight="fill" color={colors.danger} />}
      {...props}
    />
  );
}
