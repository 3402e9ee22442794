let clipboardText = '';

jest.doMock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => clipboardText),
  setStringAsync: jest.fn(async (text: string) => {
    clipboardText = text;
    return true;
  }),
}));

beforeEach(() => {
  clipboardText = '';
});
