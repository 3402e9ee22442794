import type { TextProps } from 'react-native';

import { AppText } from './AppText';

export function SectionTitle(props: TextProps) {
  return <AppText role="heading" variant="captionStrong" color="textSecondary" {...props} />;
}
