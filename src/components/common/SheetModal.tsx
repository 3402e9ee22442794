import { BottomSheetModal, type BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerSheet, useSheetStore } from '../../stores/sheetStore';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetHandle } from './SheetHandle';

export const IsInsideSheetContext = createContext(false);

type Props = Pick<BottomSheetModalProps, 'snapPoints' | 'enableDynamicSizing'> & {
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
};

/**
 * The base of Sheet and ListSheet. It is open while it is mounted, steps aside while another screen
 * covers its own, and calls `onClose` when the user dismisses it.
 */
export function SheetModal(props: Props) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ accessibilityLabel, onClose, children, ...sizing }: Props) {
  const modalRef = useRef<BottomSheetModal>(null);
  const contentRef = useRef<View>(null);
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.at(-1) !== sheetId);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const unregisterSheet = registerSheet(sheetId);
    // The library ignores Android's Back button.
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => {
      // The library's own close on unmount is cancelled by the keyboard's hide event.
      modal?.dismiss();
      Keyboard.dismiss();
      unregisterSheet();
      backSubscription.remove();
    };
  }, [sheetId]);

  function handleSnapIndexChange(snapIndex: number) {
    if (snapIndex === 0 && contentRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(contentRef.current, 'focus');
    }
  }

  function handleDismiss() {
    // An unmounted sheet animates out and then reports a dismissal, when another may be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library's default merges the content into one VoiceOver element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      onChange={handleSnapIndexChange}
      onDismiss={handleDismiss}
      {...sizing}
    >
      {/* The content renders in a portal, outside its screen's providers. */}
      <NavigationContext value={navigation}>
        <IsInsideSheetContext value>
          <View
            ref={contentRef}
            // A flattened view has no native view to receive the escape gesture.
            collapsable={false}
            // React Native does not map aria-modal to this prop.
            accessibilityViewIsModal={!isCovered}
            role="dialog"
            aria-modal={!isCovered}
            aria-hidden={isCovered}
            aria-label={accessibilityLabel}
            onAccessibilityEscape={onClose}
            style={styles.content}
          >
            {children}
          </View>
        </IsInsideSheetContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  content: { flex: 1 },
});
