import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/errors.js';

/** Files whose name starts with this are served to moderators only. */
export const EVIDENCE_PREFIX = 'evidence-';

export function generateFileName(extension: string) {
  return randomUUID() + extension;
}

export async function createMediaStorage(directory: string) {
  await mkdir(directory, { recursive: true });

  async function deleteFiles(fileNames: string[]) {
    await Promise.all(
      fileNames.map((fileName) => rm(path.join(directory, fileName), { force: true })),
    );
  }

  async function createFile(fileName: string, write: (filePath: string) => Promise<void>) {
    try {
      await write(path.join(directory, fileName));
    } catch (cause) {
      // The write error is the one to report, also when the partial file cannot be removed.
      await Promise.allSettled([deleteFiles([fileName])]);
      throw new ApiError(503, 'storage_unavailable', `Cannot write media file ${fileName}`, {
        cause,
      });
    }
  }

  return {
    directory,
    deleteFiles,

    writeFile: (fileName: string, content: Uint8Array) =>
      createFile(fileName, (filePath) => writeFile(filePath, content, { flush: true })),

    /** Copies a file for a report, and returns the name of the copy. */
    async copyAsEvidence(fileName: string) {
      const copyName = EVIDENCE_PREFIX + generateFileName(path.extname(fileName));
      await createFile(copyName, (copyPath) => copyFile(path.join(directory, fileName), copyPath));
      return copyName;
    },
  };
}

export type MediaStorage = Awaited<ReturnType<typeof createMediaStorage>>;
