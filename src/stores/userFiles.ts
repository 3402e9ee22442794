import { randomUUID } from 'expo-crypto';

import { getAppServices } from '../services/appServices';
import { getSession } from './sessionStore';

/**
 * Copies a picked photo or a recording out of the cache directory, which the system may empty,
 * into the user's directory, which sign-out deletes. Returns its FileStorage path.
 */
export async function saveUserFile(sourceUri: string, extension: 'jpg' | 'm4a'): Promise<string> {
  const session = getSession();
  if (!session) throw new Error(`saveUserFile requires a session, sourceUri is ${sourceUri}`);
  const path = `${session.user.id}/${randomUUID()}.${extension}`;
  await getAppServices().fileStorage.saveFile(sourceUri, path);
  return path;
}
