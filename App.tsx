import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './src/components/common/ToastHost';
import { AudioRecorderProvider } from './src/components/voice/AudioRecorderProvider';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import type { AppServices } from './src/services/appServices';
import { queryClient } from './src/services/queryClient';
import { useSessionStore } from './src/stores/sessionStore';
import { startApp } from './src/stores/startApp';
import { colors } from './src/styles/colors';
import { fontAssets } from './src/styles/typography';

void SplashScreen.preventAutoHideAsync();

type Props = {
  services: AppServices;
};

export function App({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void startApp(services);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="dark" />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <AudioRecorderProvider>
                <NavigationRoot />
              </AudioRecorderProvider>
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
