import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { deviceEvents } from '../deviceEvents';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function addListener(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return () => deviceEvents.off(eventName, listener);
}

beforeEach(() => {
  deviceEvents.removeAllListeners();
  AppState.currentState = 'active';
  NetInfo.addEventListener.mockImplementation((listener) => addListener('netInfo', listener));
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: addListener('appState', listener),
  }));
});
