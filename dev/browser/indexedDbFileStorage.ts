import { del, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '../../src/services/device/types';

const objectUrlsByPath = new Map<string, string>();

async function readSource(sourceUri: string, path: string): Promise<Blob> {
  const blob = await (await fetch(sourceUri)).blob();
  if (!path.endsWith('.m4a')) {
    return blob;
  }
  // Loaded on demand because it contains a WebAssembly encoder.
  const { convertToAac } = await import('./convertToAac');
  return convertToAac(blob);
}

function revokeObjectUrl(path: string) {
  const objectUrl = objectUrlsByPath.get(path);
  if (objectUrl) {
    URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(path);
  }
}

async function deleteFile(path: string) {
  revokeObjectUrl(path);
  await del(path);
}

export const indexedDbFileStorage: FileStorage = {
  async saveFile(sourceUri, path) {
    await set(path, await readSource(sourceUri, path));
    revokeObjectUrl(path);
  },

  async getFileUri(path) {
    const blob = await get<Blob>(path);
    if (!blob) {
      return null;
    }
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  async createUploadPart(path) {
    const blob = await get<Blob>(path);
    if (!blob) {
      throw new Error(`No file is stored at path "${path}"`);
    }
    return blob;
  },

  // An audio element cannot send request headers.
  async createAudioSource({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) {
      throw new Error(`GET ${uri} returned status ${response.status}`);
    }
    return { uri: URL.createObjectURL(await response.blob()) };
  },

  deleteFile,

  async deleteDirectory(directoryPath) {
    const paths = await keys<string>();
    await Promise.all(paths.filter((path) => path.startsWith(`${directoryPath}/`)).map(deleteFile));
  },
};
