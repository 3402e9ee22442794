import { randomUUID } from 'node:crypto';

// jest-expo's own mock of randomUUID returns undefined.
jest.doMock('expo-crypto', () => ({ randomUUID }));
