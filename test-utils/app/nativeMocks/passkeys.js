import * as Passkeys from 'react-native-passkeys';

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(),
  create: jest.fn(),
  get: jest.fn(),
}));

beforeEach(() => {
  Passkeys.isSupported.mockReturnValue(true);
  Passkeys.create.mockReset().mockResolvedValue({ id: 'credential-id' });
  Passkeys.get.mockReset().mockResolvedValue({ id: 'credential-id' });
});
