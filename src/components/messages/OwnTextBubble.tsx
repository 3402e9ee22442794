import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { bubbleStyles } from './bubbleStyles';

type Props = {
  body: string;
};

export function OwnTextBubble({ body }: Props) {
  return (
    <View accessible role="group" aria-label={`You: ${body}`} style={bubbleStyles.ownText}>
      <AppText selectable>{body}</AppText>
    </View>
  );
}
