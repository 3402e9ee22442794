import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useImageRetry } from '../../hooks/useImageRetry';
import { resolveMediaUrl } from '../../services/api/apiClient';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { AppText } from './AppText';

const INITIAL_SIZE_RATIO = 0.42;

type Props = {
  user: { handle: string | null; avatarUrl: string | null };
  size: number;
};

export function Avatar({ user, size }: Props) {
  const { retryCount, handleError } = useImageRetry();

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {user.avatarUrl ? (
        <Image
          key={retryCount}
          source={resolveMediaUrl(user.avatarUrl)}
          recyclingKey={user.avatarUrl}
          cachePolicy="memory-disk"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText
          variant="heading"
          allowFontScaling={false}
          style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}
        >
          {user.handle?.charAt(0).toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.accentMuted,
  },
});
