import mockAsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

jest.doMock('@react-native-async-storage/async-storage', () => mockAsyncStorage);

beforeEach(() => mockAsyncStorage.clear());
