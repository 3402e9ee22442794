import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';

const CONSUMED_TOKEN_KEY = 'consumedMagicToken';

function parseMagicToken(url: string | null): string | null {
  const token = url ? Linking.parse(url).queryParams?.token : null;
  return typeof token === 'string' ? token : null;
}

async function getLaunchToken(): Promise<string | null> {
  const token = parseMagicToken(await Linking.getInitialURL());
  // Android repeats the launch link when it restores the app from Recents.
  return token === (await AsyncStorage.getItem(CONSUMED_TOKEN_KEY)) ? null : token;
}

export async function storeConsumedToken(token: string): Promise<void> {
  await AsyncStorage.setItem(CONSUMED_TOKEN_KEY, token);
}

/** Reports the link that launched the app and each later one. Returns the unsubscribe function. */
export function subscribeToMagicLinks(onToken: (token: string) => void): () => void {
  function handleToken(token: string | null): void {
    if (token !== null) onToken(token);
  }

  void getLaunchToken().then(handleToken);
  const subscription = Linking.addEventListener('url', ({ url }) =>
    handleToken(parseMagicToken(url)),
  );
  return () => subscription.remove();
}
