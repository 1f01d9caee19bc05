import { attachBriefingPdf } from '../test-utils/server/pdfs.js';
import { pressButton } from './support/actions.js';
import { expectPdfText, goOfflineAfterPrefetch } from './support/captainSteps.js';
import { test } from './support/fixtures.js';

const PDF_TEXT = 'Keep the exits clear';

/** Reloads as Shift+Reload does: the new page starts with no service worker. */
async function hardReload(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await Promise.all([
    page.waitForEvent('load'),
    cdpSession.send('Page.reload', { ignoreCache: true }),
  ]);
}

test('the PDF reader loads offline after a hard reload', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.steward, { goesOffline: true });
  await page.evaluate(() => navigator.serviceWorker.ready);
  const pdfFileId = await attachBriefingPdf(liveEvent, [PDF_TEXT]);
  await liveEvent.saveShift();

  await hardReload(page);
  await goOfflineAfterPrefetch(page, [pdfFileId], ['myShifts']);
  await pressButton(page, /Gate 4/);
  await pressButton(page, /^Briefing/);
  await expectPdfText(page, PDF_TEXT);
});
