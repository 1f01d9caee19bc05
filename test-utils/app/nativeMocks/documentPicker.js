import { getDocumentAsync } from 'expo-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  getDocumentAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
});
