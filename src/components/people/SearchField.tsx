import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { AppTextInput } from '../common/AppTextInput';
import { IconButton } from '../common/IconButton';

const MAX_QUERY_LENGTH = 100;

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  isLoading: boolean;
  autoFocus?: boolean;
};

export function SearchField({ value, onChangeText, isLoading, autoFocus }: Props) {
  return (
    <View style={styles.field}>
      {isLoading ? (
        <ActivityIndicator aria-label="Searching" color={colors.textSecondary} />
      ) : (
        <MagnifyingGlassIcon size={20} color={colors.textSecondary} />
      )}
      <AppTextInput
        role="searchbox"
        aria-label="Search people"
        placeholder="Name or @handle"
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={XCircleIcon}
          weight="fill"
          size={20}
          color="textSecondary"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
