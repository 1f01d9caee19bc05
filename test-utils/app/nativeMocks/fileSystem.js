jest.mock('expo-file-system', () => jest.requireActual('../fakeFileSystem'));

beforeEach(() => jest.requireMock('expo-file-system').bytesByUri.clear());
