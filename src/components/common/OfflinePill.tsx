import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { StatusPill } from './StatusPill';

type Props = {
  message?: string;
  /** Sets `top` or `bottom`. */
  style: StyleProp<ViewStyle>;
};

/** Floats over cached content while the app is offline. */
export function OfflinePill({ message = 'Offline', style }: Props) {
  if (useIsOnline()) return null;

  return (
    <View style={[styles.overlay, style]}>
      <StatusPill icon={CloudSlashIcon} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
