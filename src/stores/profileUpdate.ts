import { updateProfile } from '../services/api/accountApi';
import { uploadMedia } from '../services/api/mediaApi';
import { getAppServices } from '../services/appServices';
import { queryClient } from '../services/queryClient';
import type { ProfileValues } from '../utils/accountSchemas';
import { refreshSessionUser, updateSessionUser } from './sessionStore';
import { saveUserFile } from './userFiles';

async function uploadAvatar(photoUri: string): Promise<string> {
  const path = await saveUserFile(photoUri, 'jpg');
  try {
    return (await uploadMedia('avatar', path)).id;
  } finally {
    await getAppServices().fileStorage.deleteFile(path);
  }
}

export async function saveProfile({ newAvatarUri, ...profile }: ProfileValues): Promise<void> {
  const avatarMediaId = newAvatarUri && (await uploadAvatar(newAvatarUri));
  try {
    await updateSessionUser(await updateProfile({ ...profile, avatarMediaId }));
  } catch (error) {
    // A request whose response was lost has still changed the profile.
    void refreshSessionUser();
    throw error;
  }
  // Looks, comments, lists and leaderboards all embed the handle and the avatar.
  void queryClient.invalidateQueries();
}
