import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';

import { colors } from '../../styles/colors';

type Props = {
  isSelected: boolean;
};

export function SelectionMark({ isSelected }: Props) {
  return isSelected ? (
    <CheckCircleIcon size={24} weight="fill" color={colors.text} />
  ) : (
    <CircleIcon size={24} color={colors.textSecondary} />
  );
}
