import { expect } from '@playwright/test';
import { waitUntil } from '../../test-utils/server/waitUntil.js';
import { getText, pressButton } from './actions.js';
import { goOffline } from './device.js';

const CAPTAIN_QUERY_NAMES = ['board', 'badgeKeys', 'briefings', 'headcounts', 'venues'];

/** Books `count` new stewards, named "`namePrefix` 1" onwards, and resolves to their agents. */
export async function bookStewards(
  fixture,
  count,
  { namePrefix = 'Steward', ...shiftOverrides } = {},
) {
  const stewards = [];
  for (let number = 1; number <= count; number += 1) {
    stewards.push(await fixture.createUser(`${namePrefix} ${number}`));
  }
  const shifts = stewards.map(({ id }) => fixture.buildShift({ userId: id, ...shiftOverrides }));
  await fixture.admin.ok.post(`/events/${fixture.event.id}/rota`, { shifts });
  return stewards;
}

export async function openCaptainTool(page, title) {
  await page.getByRole('tab', { name: 'Captain' }).click();
  await getText(page, new RegExp(`^${title}$`)).click();
}

export const getTeamRow = (page, name) => page.getByRole('group', { name, exact: true });

export const clickCheckbox = (page, name) => page.getByRole('checkbox', { name }).click();

/** Waits for the page with `text` to be drawn. */
export const expectPdfText = (page, text) =>
  expect(page.getByRole('document', { name: 'PDF' })).toContainText(text);

export async function readBriefingPdf(page, expectedText) {
  await pressButton(page, 'Open the briefing PDF');
  await expectPdfText(page, expectedText);
  await pressButton(page, 'Back');
}

/** Runs in the page. A download ends before its bytes are in IndexedDB. */
async function listStoredFileIds() {
  const getResult = (request) =>
    new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
  const fileIds = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await getResult(indexedDB.open(name));
    if (database.objectStoreNames.contains('files')) {
      const store = database.transaction('files').objectStore('files');
      fileIds.push(...(await getResult(store.getAllKeys())));
    }
    database.close();
  }
  return fileIds;
}

/** Goes offline once the background prefetch has stored `queryNames` and `fileIds`. */
export async function goOfflineAfterPrefetch(page, fileIds = [], queryNames = CAPTAIN_QUERY_NAMES) {
  await page.waitForFunction(
    (names) => names.every((name) => Object.keys(localStorage).join().includes(`["${name}"`)),
    queryNames,
  );
  for (const fileId of fileIds) {
    await waitUntil(async () => (await page.evaluate(listStoredFileIds)).includes(fileId));
  }
  await goOffline(page);
}

/** Replaces the page's camera with a video stream, and returns `showToCamera(imageBytes)`. */
export async function installVirtualCamera(page) {
  const cameraHandle = await page.evaluateHandle(() => {
    const camera = { image: null };
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const context = canvas.getContext('2d');
    setInterval(() => {
      context.fillStyle = 'grey';
      context.fillRect(0, 0, canvas.width, canvas.height);
      if (camera.image) context.drawImage(camera.image, 170, 90, 300, 300);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    return camera;
  });

  return (imageBytes) =>
    cameraHandle.evaluate(
      async (camera, bytes) => {
        camera.image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      },
      [...imageBytes],
    );
}

/** Opens the steward's badge, and resolves to a PNG of the QR code on their screen. */
export async function captureBadgeQrCode(page) {
  await pressButton(page, 'Open badge to check in');
  return page.getByRole('img', { name: 'Badge QR code' }).screenshot();
}
