import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createDraftStorage } from '../../redux/draftStorage';
import { DAY_MS } from '../../rules/time';
import { pickDocument } from '../../services/device/documentPicker';
import { exportFile } from '../../services/device/fileExport';
import { createFileStorage } from '../../services/offline/fileStorage';
import {
  advanceTime,
  openTab,
  pressButton,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { fillReport, launchAtEvent, takePhoto } from '../../test-utils/app/concernDriver';
import { File, Paths } from '../../test-utils/app/fakeFileSystem';
import { stubPickedDocument } from '../../test-utils/app/pickedDocuments';

const moveClock = (dayCount) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);
const loadDrafts = () => createDraftStorage().getItem();
const writeDraft = (key) => createDraftStorage().setItem('drafts', { [key]: { note: key } });

async function writeOtherDrafts(draftCount) {
  for (let index = 0; index < draftCount; index += 1) await writeDraft(`other.${index}`);
}

/** Makes an AsyncStorage method reject for keys that match `keyPattern`. Returns its undo. */
function injectStorageFault(methodName, keyPattern) {
  const method = AsyncStorage[methodName];
  const implementation = method.getMockImplementation();
  method.mockImplementation(async (keys, ...args) => {
    if ([keys].flat().some((key) => keyPattern.test(key))) throw new Error(`${methodName} failed`);
    return implementation(keys, ...args);
  });
  return () => method.mockImplementation(implementation);
}

describe('a draft', () => {
  test.each([
    [89, 20, true],
    [91, 19, true],
    [91, 20, false],
  ])('after %i days and %i newer drafts is kept: %s', async (dayCount, draftCount, isKept) => {
    await writeDraft('rota');
    moveClock(dayCount);
    await writeOtherDrafts(draftCount);
    expect('rota' in (await loadDrafts())).toBe(isKept);
  });

  test('that is deleted leaves no storage key', async () => {
    const storage = createDraftStorage();
    await storage.setItem('drafts', { rota: {} });
    await storage.setItem('drafts', {});
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('that was written while the clock was years behind is kept', async () => {
    await writeOtherDrafts(20);
    moveClock(-3650);
    const storage = createDraftStorage();
    await storage.setItem('drafts', { ...(await storage.getItem()), rota: {} });
    moveClock(3650);
    expect(await loadDrafts()).toHaveProperty('rota');
  });

  test('that has no stored time ages from the first launch that finds it', async () => {
    await AsyncStorage.setItem('draft.rota', '{"note":"Gate 4"}');
    await writeOtherDrafts(20);
    expect((await loadDrafts()).rota).toEqual({ note: 'Gate 4' });
    moveClock(91);
    await writeOtherDrafts(20);
    expect(await loadDrafts()).not.toHaveProperty('rota');
  });

  test('that is not valid JSON does not hide the others', async () => {
    await AsyncStorage.setItem('draft.concern', '{"note":');
    await writeDraft('rota');
    expect(await loadDrafts()).toEqual({ rota: { note: 'rota' } });
  });

  test('that has no stored time loads on a full device', async () => {
    await AsyncStorage.setItem('draft.rota', '{}');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    expect(await loadDrafts()).toEqual({ rota: {} });
  });
});

describe('a draft that cannot be written', () => {
  let removeFault;

  beforeEach(async () => {
    await launchAtEvent();
    removeFault = injectStorageFault('setItem', /^draft/);
    await fillReport('Bins across the exit');
    await advanceTime(100);
  });

  afterEach(() => {
    removeFault();
  });

  test('shows "Storage full" until a retry succeeds', async () => {
    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    removeFault();
    await advanceTime(5000);
    expect(screen.queryByText('Storage full')).toBeNull();
  });

  test('survives a restart once there is space', async () => {
    removeFault();
    await advanceTime(5000);
    await restartApp();
    await openTab('Report');
    expect(screen.getByDisplayValue('Bins across the exit')).toBeOnTheScreen();
  });
});

describe('exclusion from iOS backups', () => {
  const { excludeFromBackupKey } = ReactNativeBlobUtil.ios;

  test('applies to a new files directory', async () => {
    await createFileStorage('files').writeFile('photo', new Uint8Array(8));
    expect(excludeFromBackupKey).toHaveBeenCalledWith('/documents/files');
  });

  test('applies to an existing files directory', () => {
    new File(Paths.document, 'files', 'photo.bin').create();
    createFileStorage('files');
    expect(excludeFromBackupKey).toHaveBeenCalledWith('/documents/files');
  });

  test('can fail without failing the write', async () => {
    excludeFromBackupKey.mockRejectedValueOnce(new Error('EUNSPECIFIED'));
    const fileStorage = createFileStorage('files');
    await fileStorage.writeFile('photo', new Uint8Array(8));
    expect(await fileStorage.hasFile('photo')).toBe(true);
  });
});

test('the picker’s copy of an oversized document is deleted', async () => {
  stubPickedDocument({ name: 'plan.png', bytes: new Uint8Array(9) });
  await expect(pickDocument({ mimeTypes: [], maxBytes: 8 })).rejects.toThrow('over the limit');
  expect(Paths.cache.list()).toEqual([]);
});

describe('at launch', () => {
  beforeEach(async () => {
    await launchAtEvent();
    await fillReport();
  });

  async function restartMonthsLater() {
    await advanceTime(100);
    moveClock(91);
    await writeOtherDrafts(20);
    await restartApp();
  }

  async function restartWithUnreadableDraft(keyPattern) {
    const removeFault = injectStorageFault('multiGet', keyPattern);
    await restartApp().finally(removeFault);
  }

  test('an unreadable draft does not stop the queue', async () => {
    await setConnected(false);
    await pressButton('Send report');
    await writeDraft('rota');
    await restartWithUnreadableDraft(/^draft\.rota/);
    await setConnected(true);
    expect(server.state.concerns).toHaveLength(1);
  });

  test('an unreadable draft keeps its photo', async () => {
    await takePhoto();
    await restartWithUnreadableDraft(/^draft\..*concern/);
    expect(screen.getByRole('heading', { name: 'My Shifts' })).toBeOnTheScreen();
    expect(Paths.document.list()).toHaveLength(1);
  });

  test('an abandoned draft is deleted with its photo', async () => {
    await takePhoto();
    expect(Paths.document.list()).toHaveLength(1);
    await restartMonthsLater();
    await openTab('Report');
    expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
    expect(Paths.document.list()).toEqual([]);
  });

  test('a queued report and its photo are kept, however old', async () => {
    await takePhoto();
    await setConnected(false);
    await pressButton('Send report');
    await restartMonthsLater();
    await setConnected(true);
    const [{ photoFileId }] = server.state.concerns;
    expect(Object.keys(server.state.filesById)).toEqual([photoFileId]);
  });

  test('the temporary file of a failed write is deleted', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left on device'));
    await takePhoto();
    await restartApp();
    expect(Paths.document.list()).toEqual([]);
  });

  test('shared exports are deleted', async () => {
    await exportFile({ fileName: 'hours.csv', mimeType: 'text/csv', bytes: new Uint8Array(8) });
    await restartApp();
    expect(Paths.cache.list()).toEqual([]);
  });
});
