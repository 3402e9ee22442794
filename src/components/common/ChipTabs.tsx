import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import { Chip } from './Chip';
import { TAB_ROLE } from './tabRole';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function ChipTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={TAB_ROLE}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
