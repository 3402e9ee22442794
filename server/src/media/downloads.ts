import { promisify } from 'node:util';
import type { Response } from 'express';
import type { DatabaseConnection } from '../database/connection.js';
import { authenticateToken } from '../http/authentication.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { isMessageVisible } from '../visibility/conditions.js';
import { EVIDENCE_PREFIX } from './storage.js';

const CACHE_CONTROL = {
  public: 'public, max-age=31536000, immutable',
  private: 'private, no-store',
};

type FileAudience = keyof typeof CACHE_CONTROL;

/** Report evidence and message audio need a session. Other files rely on their unguessable name. */
export async function authorizeDownload(
  connection: DatabaseConnection,
  fileName: string,
  token: string | undefined,
): Promise<FileAudience> {
  if (fileName.startsWith(EVIDENCE_PREFIX)) {
    await authenticateToken(connection, token, 'moderator');
    return 'private';
  }
  if (!fileName.endsWith('.m4a')) return 'public';

  const messageQuery = connection.db
    .selectFrom('messages')
    .select('id')
    .where('audioPath', '=', fileName);
  if (!(await messageQuery.executeTakeFirst())) return 'public';

  const viewer = await authenticateToken(connection, token, 'completeProfile');
  await messageQuery
    .where(isMessageVisible(viewer.id))
    .executeTakeFirstOrThrow(() => new NotFoundError('File', fileName));
  return 'private';
}

export async function sendMediaFile(
  response: Response,
  directory: string,
  fileName: string,
  audience: FileAudience,
) {
  const sendFile = promisify<string, object>(response.sendFile.bind(response));
  try {
    await sendFile(fileName, {
      root: directory,
      headers: { 'Cache-Control': CACHE_CONTROL[audience] },
    });
  } catch (error) {
    // Players abort a download whenever they seek.
    if (response.headersSent || response.destroyed) return;

    response.removeHeader('Cache-Control');
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    if (status === 404) throw new NotFoundError('File', fileName);
    if (status < 500) throw new ApiError(status, 'invalid_input', String(error));
    throw new ApiError(503, 'storage_unavailable', `Cannot read media file ${fileName}`, {
      cause: error,
    });
  }
}
