import * as LocalAuthentication from 'expo-local-authentication';
import * as Location from 'expo-location';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, randomFillSync } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (algorithm, bytes) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

beforeEach(() => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
  });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockImplementation(async () => ({
    coords: { latitude: 52.4862, longitude: -1.8904 },
    timestamp: Date.now(),
  }));
});
