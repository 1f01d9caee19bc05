jest.mock('expo-camera', () => jest.requireActual('../fakeCamera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakeCamera'));

beforeEach(() => {
  const { cameraState } = jest.requireMock('expo-camera');
  Object.assign(cameraState, { isGranted: true, pictureSize: { width: 3024, height: 4032 } });
});
