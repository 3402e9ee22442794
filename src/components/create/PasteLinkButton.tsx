import { getStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '../../services/toast';
import { extractLink } from '../../utils/productForm';
import { Button } from '../common/Button';

type Props = {
  onPaste: (link: string) => void;
};

export function PasteLinkButton({ onPaste }: Props) {
  async function handlePress() {
    try {
      const link = extractLink(await getStringAsync());
      if (link) onPaste(link);
      else showErrorToast("Nothing to paste. Copy the product's link first.");
    } catch {
      showErrorToast("Swingtag can't read the clipboard. Paste into the field instead.");
    }
  }

  return (
    <Button
      label="Paste"
      variant="plain"
      size="compact"
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -14 },
});
