import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { StorageContext } from '../../src/context.js';
import type { MediaKind } from '../../src/database/types.generated.js';
import { storeMedia } from '../../src/media/service.js';
import voiceClips from './assets/voice.json' with { type: 'json' };

const ASSET_DIRECTORIES = { photo: 'photos', avatar: 'avatars', voice: 'voice' };

/** Uploads a file from `assets/` and returns its media id. */
export async function uploadAsset(
  context: StorageContext,
  ownerId: string,
  kind: MediaKind,
  fileName: string,
) {
  const filePath = path.join(import.meta.dirname, 'assets', ASSET_DIRECTORIES[kind], fileName);
  const file = { path: filePath, size: (await stat(filePath)).size };
  const media = await storeMedia(context, ownerId, { kind, file });
  return media.id;
}

export async function uploadVoiceClip(context: StorageContext, ownerId: string, fileName: string) {
  return {
    mediaId: await uploadAsset(context, ownerId, 'voice', fileName),
    waveform: voiceClips.find((clip) => clip.file === fileName)?.waveform,
  };
}
