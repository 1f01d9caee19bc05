jest.mock('expo-file-system', () => jest.requireActual('../fakeFileSystem'));

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn(async () => {}) },
}));

beforeEach(() => jest.requireMock('expo-file-system').bytesByUri.clear());
