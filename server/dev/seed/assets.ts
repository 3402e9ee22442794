import { readFile } from 'node:fs/promises';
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
  const file = await readFile(
    new URL(`assets/${ASSET_DIRECTORIES[kind]}/${fileName}`, import.meta.url),
  );
  const media = await storeMedia(context, ownerId, { kind, file });
  return media.id;
}

export async function uploadVoiceClip(context: StorageContext, ownerId: string, fileName: string) {
  return {
    mediaId: await uploadAsset(context, ownerId, 'voice', fileName),
    waveform: voiceClips.find((clip) => clip.file === fileName)?.waveform,
  };
}
