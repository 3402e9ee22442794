import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';

import type { CollectionPreview } from '../../types/api.generated';
import { formatLookCount } from '../../utils/collections';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';
import { gridStyles } from '../grid/gridStyles';
import { CoverMosaic } from './CoverMosaic';

type Props = {
  name: string;
  preview: CollectionPreview;
  emptyIcon: Icon;
  onPress: () => void;
};

export function CollectionTile({ name, preview, emptyIcon, onPress }: Props) {
  return (
    <AppPressable onPress={onPress} style={gridStyles.cell}>
      <CoverMosaic photos={preview.coverPhotos} emptyIcon={emptyIcon} />
      <ControlText variant="bodyStrong" style={styles.name}>
        {name}
      </ControlText>
      <ControlText variant="caption" color="textSecondary">
        {formatLookCount(preview.lookCount)}
      </ControlText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 6 },
});
