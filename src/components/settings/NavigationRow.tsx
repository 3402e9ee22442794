import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';

import { colors } from '../../styles/colors';
import { formatBadgeCount } from '../../utils/format';
import { Badge } from '../common/Badge';
import { MenuRow } from '../common/MenuRow';

type Props = {
  icon: Icon;
  label: string;
  /** Replaces the chevron when it is above zero. */
  badgeCount?: number;
  onPress: () => void;
};

export function NavigationRow({ badgeCount = 0, ...props }: Props) {
  const trailing =
    badgeCount > 0 ? (
      <Badge label={formatBadgeCount(badgeCount)} />
    ) : (
      <CaretRightIcon size={16} color={colors.text} />
    );

  return <MenuRow trailing={trailing} {...props} />;
}
