import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../App';
import { useSessionStore } from '../src/stores/sessionStore';
import { DemoSignInBar } from './DemoSignInBar';

type Props = ComponentProps<typeof App> & {
  hasDemoSignIn: boolean;
};

export function DevelopmentApp({ services, hasDemoSignIn }: Props) {
  const isSignedOut = useSessionStore((state) => state.isRestored && state.session === null);

  return (
    <View style={styles.container}>
      <App services={services} />
      {hasDemoSignIn && isSignedOut && <DemoSignInBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
