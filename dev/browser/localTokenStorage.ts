import type { TokenStorage } from '../../src/services/device/types';

export const TOKEN_STORAGE_KEY = 'development.sessionToken';

export const localTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
