import type {
  DeviceNotifications,
  FileStorage,
  NotificationPermission,
} from '../../src/services/device/types';

/** Source URI of each saved file, by path. */
export const storedFiles = new Map<string, string>();

export const memoryFileStorage: FileStorage = {
  async saveFile(sourceUri, path) {
    storedFiles.set(path, sourceUri);
  },

  getFileUri: async (path) => (storedFiles.has(path) ? `file:///documents/${path}` : null),

  // The content is the source URI, so a test can tell which file the API received.
  async createUploadPart(path) {
    const sourceUri = storedFiles.get(path);
    if (sourceUri === undefined) throw new Error(`No file is stored at path "${path}"`);
    return new Blob([sourceUri]);
  },

  createAudioSource: async (request) => request,

  async deleteFile(path) {
    storedFiles.delete(path);
  },

  async deleteDirectory(directoryPath) {
    for (const path of storedFiles.keys()) {
      if (path.startsWith(`${directoryPath}/`)) storedFiles.delete(path);
    }
  },
};

export const DEVICE_TOKEN = { token: 'test-device-token', platform: 'ios' } as const;

let notificationPermission: NotificationPermission;

export function setNotificationPermission(permission: NotificationPermission) {
  notificationPermission = permission;
}

/** The user accepts the system prompt, which appears only while the permission is undetermined. */
export const mockDeviceNotifications = {
  getPermission: jest.fn(async () => notificationPermission),
  requestPermission: jest.fn(async () => {
    if (notificationPermission === 'undetermined') setNotificationPermission('granted');
    return notificationPermission;
  }),
  getDeviceToken: jest.fn(async () => DEVICE_TOKEN),
} satisfies DeviceNotifications;

beforeEach(() => {
  storedFiles.clear();
  setNotificationPermission('undetermined');
});
