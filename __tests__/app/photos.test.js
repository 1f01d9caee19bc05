import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  advanceTime,
  openTab,
  pressButton,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { fillReport, launchAtEvent, takePhoto } from '../../test-utils/app/concernDriver';
import { cameraState, parseImageSize } from '../../test-utils/app/fakeCamera';
import { File, Paths } from '../../test-utils/app/fakeFileSystem';

const getUploadedSizes = () => Object.values(server.state.filesById).map(parseImageSize);

async function sendAndUpload() {
  await pressButton('Send report');
  await advanceTime(1000);
}

beforeEach(async () => {
  await launchAtEvent();
  await fillReport();
});

test.each([
  [3024, 4032, { width: 1500, height: 2000 }],
  [4032, 3024, { width: 2000, height: 1500 }],
  [640, 480, { width: 640, height: 480 }],
])('a %i x %i picture is uploaded at %j', async (width, height, expectedSize) => {
  cameraState.pictureSize = { width, height };
  await takePhoto();
  await sendAndUpload();
  expect(getUploadedSizes()).toEqual([expectedSize]);
});

test('no copy of a photo is left in the cache directory', async () => {
  await takePhoto();
  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
  expect(Paths.cache.list()).toEqual([]);
});

test('only the retaken photo is uploaded', async () => {
  await takePhoto();
  cameraState.pictureSize = { width: 800, height: 600 };
  await takePhoto('Retake');
  await sendAndUpload();
  expect(getUploadedSizes()).toEqual([{ width: 800, height: 600 }]);
});

test('a removed photo is not uploaded', async () => {
  await takePhoto();
  await pressButton('Remove photo');
  await sendAndUpload();
  expect(server.state.concerns).toMatchObject([{ photoFileId: null }]);
  expect(getUploadedSizes()).toEqual([]);
});

test('a draft’s photo survives a restart', async () => {
  await takePhoto();
  await restartApp();
  await openTab('Report');
  await sendAndUpload();
  expect(getUploadedSizes()).toHaveLength(1);
});

test('tapping a photo opens the stored file in the viewer', async () => {
  await takePhoto();
  await pressButton('Enlarge: Photo');
  expect(Image.getSizeWithHeaders.mock.lastCall[0]).toContain(Paths.document.uri);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('on reconnecting, queued text is sent before a photo that was queued earlier', async () => {
  await takePhoto();
  await setConnected(false);
  await sendAndUpload();
  await openTab('Shifts');
  await pressButton('Open badge to check in');
  await pressButton('Check in');
  await setConnected(true);
  expect(server.writes.slice(-3).map(({ endpoint }) => endpoint)).toEqual([
    'POST /concerns',
    'POST /attendance',
    'PUT /files/:id',
  ]);
});

test('with the camera denied, a notice is shown and the report can be sent', async () => {
  cameraState.isGranted = false;
  await pressButton('Take a photo');
  expect(screen.getByText('Tabard can’t use the camera')).toBeOnTheScreen();
  await pressButton('Send report');
  expect(server.state.concerns).toHaveLength(1);
});

test('a camera that fails to start gives the same notice', async () => {
  await pressButton('Take a photo');
  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('Tabard can’t use the camera')).toBeOnTheScreen();
});

test('with storage full, the camera says that the photo was not saved', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left on device'));
  await takePhoto();
  expect(screen.getByText(/^Not saved: this device’s storage is full/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
});
