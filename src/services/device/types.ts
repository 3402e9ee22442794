export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

/** A value that FormData accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export type AudioRequest = { uri: string; headers?: Record<string, string> };

/**
 * Holds draft photos and voice clips. Paths are relative, because the absolute location of the
 * document directory changes when iOS updates the app.
 */
export type FileStorage = {
  saveFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to null when no file exists at `path`. */
  getFileUri(path: string): Promise<string | null>;
  createUploadPart(path: string): Promise<UploadPart>;
  /** Returns what the audio player loads for a remote file that needs request headers. */
  createAudioSource(request: AudioRequest): Promise<AudioRequest>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type DeviceNotifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getDeviceToken(): Promise<{ token: string; platform: 'ios' | 'android' }>;
};
