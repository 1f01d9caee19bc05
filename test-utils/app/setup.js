import 'react-native-gesture-handler/jestSetup';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { configure } from '@testing-library/react-native';

// Each file in nativeMocks/ replaces the native side of one or more libraries.
const mockDirectory = join(__dirname, 'nativeMocks');
for (const fileName of readdirSync(mockDirectory))
  jest.requireActual(join(mockDirectory, fileName));

// Jest raises this to 100, and React's development build captures a stack for each element.
Error.stackTraceLimit = 10;

// React Native's preset makes this a jest.fn, which records each of the scheduler's many calls.
performance.now = Date.now;

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-07-10T16:45:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});
