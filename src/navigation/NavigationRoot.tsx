import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CurrentUserContext } from '../hooks/useCurrentUser';
import { navigationRef } from '../services/navigationRef';
import { useSessionStore } from '../stores/sessionStore';
import { useSheetStore } from '../stores/sheetStore';
import { colors } from '../styles/colors';
import { StackNavigator } from './StackNavigator';
import { useMagicLinkNavigation } from './useMagicLinkNavigation';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function NavigationRoot() {
  const user = useSessionStore((state) => state.session?.user ?? null);
  const isSheetOpen = useSheetStore((state) => state.sheetIds.length > 0);
  useMagicLinkNavigation();

  return (
    // The key discards every screen and sheet in the render in which the user changes.
    <CurrentUserContext key={user?.id} value={user}>
      <NavigationContainer ref={navigationRef} theme={THEME}>
        <BottomSheetModalProvider>
          <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
            <StackNavigator user={user} />
          </View>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </CurrentUserContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
