import { StyleSheet, View } from 'react-native';

import type { Look } from '../../types/api.generated';
import { SaveButton } from '../collections/SaveButton';
import { CommentsButton } from '../comments/CommentsButton';
import { ShareButton } from '../messages/ShareButton';

type Props = {
  look: Look;
};

export function LookActions({ look }: Props) {
  return (
    <View style={styles.row}>
      <SaveButton look={look} />
      <CommentsButton look={look} />
      <ShareButton look={look} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
