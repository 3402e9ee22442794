const valuesByKey = new Map<string, string>();

// jest-expo's own mock stores nothing.
jest.doMock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  getItemAsync: jest.fn(async (key: string) => valuesByKey.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    valuesByKey.set(key, value);
  }),
  deleteItemAsync: jest.fn(async (key: string) => {
    valuesByKey.delete(key);
  }),
}));

beforeEach(() => valuesByKey.clear());
