import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { BannerContent } from '../../services/notificationBanner';
import { sizes, spacing } from '../../styles/spacing';
import { NotificationBanner } from '../notifications/NotificationBanner';
import { ToastMessage } from './ToastMessage';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastMessage type="success" message={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage type="error" message={text1} isVisible={isVisible} />
  ),
  notification: ({ props, isVisible, onPress }: ToastConfigParams<BannerContent>) =>
    isVisible && <NotificationBanner {...props} onPress={onPress} />,
};

/** Shows toasts under the header, where no keyboard or sheet button can be. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.header + spacing.xl} />;
}
