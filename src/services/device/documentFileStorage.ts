import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const documentFileStorage: FileStorage = {
  async saveFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },

  getFileUri(path) {
    const file = new File(Paths.document, path);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  createUploadPart(path) {
    const { uri, name } = new File(Paths.document, path);
    // Android requires a type. The server identifies the format from the content.
    return Promise.resolve({ uri, name, type: 'application/octet-stream' });
  },

  // The native players send the headers and stream the file.
  createAudioSource: (request) => Promise.resolve(request),

  deleteFile: (path) => deleteIfExists(new File(Paths.document, path)),
  deleteDirectory: (path) => deleteIfExists(new Directory(Paths.document, path)),
};
