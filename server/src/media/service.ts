import { sql } from 'kysely';
import type { StorageContext } from '../context.js';
import type { Database } from '../database/connection.js';
import type { MediaKind } from '../database/types.generated.js';
import { ApiError } from '../http/errors.js';
import { convertAvatar, convertPhoto } from './images.js';
import type { UploadedFile, UploadRequest } from './schemas.js';
import { generateFileName } from './storage.js';
import { getMediaUrl } from './urls.js';
import { convertVoiceClip } from './voice.js';

type ConvertedMedia = {
  content: Uint8Array;
  thumbnail?: Uint8Array;
  thumbhash?: string;
  width?: number;
  height?: number;
  durationSec?: number;
};

type MediaReference = { mediaId: string; ownerId: string; kind: MediaKind };

const converters: Record<MediaKind, (file: UploadedFile) => Promise<ConvertedMedia>> = {
  photo: convertPhoto,
  avatar: convertAvatar,
  voice: convertVoiceClip,
};

/** Validates, converts and stores an upload. A failure leaves neither a row nor a file. */
export async function storeMedia(
  { db, mediaStorage }: StorageContext,
  ownerId: string,
  { kind, file }: UploadRequest,
) {
  if (file.size === 0) throw new ApiError(400, 'file_empty', 'file has 0 bytes');
  const { content, thumbnail, ...properties } = await converters[kind](file);

  const writtenFileNames: string[] = [];
  async function writeFile(fileContent: Uint8Array) {
    const fileName = generateFileName(kind === 'voice' ? '.m4a' : '.webp');
    await mediaStorage.writeFile(fileName, fileContent);
    writtenFileNames.push(fileName);
    return fileName;
  }

  try {
    const path = await writeFile(content);
    const thumbnailPath = thumbnail && (await writeFile(thumbnail));
    const media = await db
      .insertInto('media')
      .values({ ownerId, kind, path, thumbnailPath, ...properties })
      .returning(['id', 'width', 'height', 'durationSec'])
      .executeTakeFirstOrThrow();
    return { ...media, url: getMediaUrl(path) };
  } catch (error) {
    await mediaStorage.deleteFiles(writtenFileNames);
    throw error;
  }
}

/** Marks an upload as used. Only its owner can attach it, and only once. */
export function attachMedia(transaction: Database, { mediaId, ownerId, kind }: MediaReference) {
  return transaction
    .updateTable('media')
    .set({ attachedAt: sql`now()` })
    .where((eb) => eb.and({ id: mediaId, ownerId, kind }))
    .where('attachedAt', 'is', null)
    .returning(['path', 'durationSec'])
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          409,
          'media_expired',
          `mediaId ${mediaId} is not an unattached ${kind} upload of user ${ownerId}`,
        ),
    );
}

function listFileNames(mediaRows: { path: string; thumbnailPath: string | null }[]) {
  return mediaRows.flatMap(({ path, thumbnailPath }) =>
    thumbnailPath ? [path, thumbnailPath] : [path],
  );
}

/**
 * Deletes media rows with their files and thumbnails; null paths are ignored. File deletion cannot
 * be rolled back, so call this after the transaction that stopped using the media has committed.
 */
export async function deleteMedia({ db, mediaStorage }: StorageContext, paths: (string | null)[]) {
  const deletedRows = await db
    .deleteFrom('media')
    .where('path', '=', sql<string>`any(${paths})`)
    .returning(['path', 'thumbnailPath'])
    .execute();
  await mediaStorage.deleteFiles(listFileNames(deletedRows));
}

export async function deleteExpiredUploads({ db, mediaStorage }: StorageContext) {
  const deletedRows = await db
    .deleteFrom('media')
    .where('attachedAt', 'is', null)
    .where('createdAt', '<', sql<Date>`now() - interval '7 days'`)
    .returning(['path', 'thumbnailPath'])
    .execute();
  await mediaStorage.deleteFiles(listFileNames(deletedRows));
}
