import type { DeviceNotifications, FileStorage, TokenStorage } from './device/types';

/** Everything that differs between the release, the development entry and tests. */
export type AppServices = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  deviceNotifications: DeviceNotifications;
};

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices was called before setAppServices');
  return appServices;
}
