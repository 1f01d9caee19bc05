import { hash, randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import {
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { bytesByUri } from '../../test-utils/app/fakeFileSystem';
import { buildUser, EVENT_DATE } from '../../test-utils/app/fixtures';

const CSV_TEXT = 'Time (UK),Person\r\n17:55,Siân\r\n,End of export\r\n';

async function openControlScreen(title) {
  server.state.events.push({ id: randomUUID(), name: 'Town v Rovers', date: EVENT_DATE });
  await launchSignedIn(buildUser({ name: 'Sam Okafor', role: 'admin' }));
  await openTab('Control');
  await pressButton(new RegExp(`^${title}`));
}

describe('Evidence Export', () => {
  test.each([
    ['Export CSV', CSV_TEXT, '2027-07-10-town-v-rovers-evidence.csv', 'text/csv'],
    ['Export PDF', '%PDF-1.3\n%%EOF\n', '2027-07-10-town-v-rovers-report.pdf', 'application/pdf'],
  ])('%s shares the server’s bytes', async (buttonName, exportText, fileName, mimeType) => {
    server.state.exportText = exportText;
    await openControlScreen('Evidence Export');
    await pressButton(buttonName);

    const uri = `file:///cache/exports/${fileName}`;
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType }));
    expect(Buffer.from(bytesByUri.get(uri)).toString()).toBe(exportText);
  });

  test('does not share a truncated download', async () => {
    server.state.exportText = CSV_TEXT.slice(0, 28);
    await openControlScreen('Evidence Export');
    await pressButton('Export CSV');

    expect(await screen.findByText(/The download was cut short/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('says that it needs a connection while offline', async () => {
    await openControlScreen('Evidence Export');
    await setConnected(false);
    const [button] = await screen.findAllByRole('button', { name: 'Exports need a connection' });
    expect(button).toBeDisabled();
  });
});

describe('Hours', () => {
  const buildHours = (overrides) => ({
    userId: randomUUID(),
    name: 'Asha Patel',
    shiftCount: 2,
    bookedHours: 8,
    workedHours: 4.25,
    neverArrivedCount: 0,
    incompleteShifts: [],
    ...overrides,
  });

  test('lists people with a missing check-out first', async () => {
    const incompleteShifts = [
      { shiftId: randomUUID(), start: '2027-07-03T12:00:00Z', outcome: 'no_check_out' },
    ];
    const items = [buildHours(), buildHours({ name: 'Zoë Price', incompleteShifts })];
    server.state.hoursByRange['2027-07-01 2027-07-10'] = items;
    await openControlScreen('Hours');

    const labels = await screen.findAllByText(/^(Asha Patel|Zoë Price|No check-out recorded)$/);
    expect(labels.map((label) => label.props.children)).toEqual([
      'Zoë Price',
      'No check-out recorded',
      'Asha Patel',
    ]);
  });

  test.each([
    ['Last month', '2027-06-01', '2027-06-30'],
    ['Last week', '2027-06-28', '2027-07-04'],
  ])('%s exports %s to %s', async (period, from, to) => {
    server.state.exportText = CSV_TEXT;
    server.state.hoursByRange[`${from} ${to}`] = [buildHours()];
    await openControlScreen('Hours');
    await pressByRole('radio', period);
    await pressButton('Export hours CSV');

    expect(shareAsync).toHaveBeenCalledWith(
      `file:///cache/exports/hours-${from}-to-${to}.csv`,
      expect.anything(),
    );
  });
});

describe('Check an export', () => {
  const seal = { sha256: 'ab'.repeat(32), entryCount: 2, sealedAt: '2027-07-10T16:00:00Z' };
  const record = {
    eventName: 'Town v Rovers',
    eventDate: EVENT_DATE,
    isIntact: true,
    laterEntryCount: 0,
  };

  async function chooseFile(text) {
    const issuedExport = { kind: 'evidence', issuedToName: 'Sam Okafor', issuedAt: seal.sealedAt };
    server.state.checksByDigest[hash('sha256', CSV_TEXT)] = { export: issuedExport, seal, record };
    const asset = { uri: 'file:///cache/picked.csv', name: 'evidence.csv', size: text.length };
    bytesByUri.set(asset.uri, Buffer.from(text));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    await pressButton('Choose a file');
  }

  beforeEach(() => openControlScreen('Check an export'));

  test('says when and to whom a file was issued', async () => {
    await chooseFile(CSV_TEXT);
    expect(
      await screen.findByText(/issued to Sam Okafor on 10 Jul 2027 at 17:00/),
    ).toBeOnTheScreen();
  });

  test('rejects a file with one altered byte', async () => {
    await chooseFile(CSV_TEXT.replace('17:55', '17:50'));
    expect(await screen.findByText('This server did not issue this file')).toBeOnTheScreen();
  });

  test('does not leave an earlier result on show when a check fails', async () => {
    await chooseFile(CSV_TEXT);
    await setConnected(false);
    await chooseFile('another file');
    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.queryByText('This server issued this file')).toBeNull();
  });

  async function checkBrokenSeal(alteredFileIds) {
    const alteredRecord = { ...record, isIntact: false, brokenSeals: [seal], alteredFileIds };
    server.state.checksByDigest[seal.sha256] = { export: null, seal, record: alteredRecord };
    await pressByRole('radio', 'A seal');
    await fillField('Seal', seal.sha256);
    await pressButton('Check this seal');
  }

  test('reports an altered record for a pasted seal', async () => {
    await checkBrokenSeal([]);
    expect(await screen.findByText('The stored record has been altered')).toBeOnTheScreen();
  });

  test('counts the attached files that were altered', async () => {
    await checkBrokenSeal(['photo-1', 'plan-1']);
    expect(await screen.findByText(/Attached files changed or removed: 2\./)).toBeOnTheScreen();
  });
});
