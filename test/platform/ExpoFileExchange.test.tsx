import * as Linking from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';
import { AppState, Platform } from 'react-native';

import { toFileName } from '../../src/domain/names';
import { ExpoFileExchange } from '../../src/platform/ExpoFileExchange';
import { systemClock } from '../../src/runtime/clock';
import { storedFiles } from './memoryFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const ZONE_FILE = { name: 'Office.gz', mimeType: 'application/gzip', bytes: Uint8Array.of(1) };
const MINUTE_MS = 60_000;

function createExchange(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return new ExpoFileExchange(systemClock);
}

/** As expo-linking does for each new activity or intent, before any event. */
function setLinkingUrl(url: string | null) {
  if (url !== null) storedFiles.set(url, 'content');
  jest.mocked(Linking.getLinkingURL).mockReturnValue(url);
}

function resumeActivity() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
}

function sendNewIntent(url: string) {
  setLinkingUrl(url);
  for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
}

function getSharedFileName() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

function printToCache() {
  storedFiles.set('file:///cache/Print/1.pdf', 'pdf');
  return Promise.resolve({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
}

function launchWithUrl(platform: 'ios' | 'android', url: string | null) {
  setLinkingUrl(url);
  const listener = jest.fn();
  const exchange = createExchange(platform);
  exchange.onFileOpened(listener);
  return { exchange, listener };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(printToCache);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => setLinkingUrl(null));
  storedFiles.clear();
});

test('deletes a shared file on iOS as soon as the share sheet closes', async () => {
  await createExchange('ios').shareFile(ZONE_FILE);
  jest.advanceTimersByTime(0);
  expect(storedFiles.size).toBe(0);
});

test('keeps a shared file on Android for 10 minutes, for the receiving app', async () => {
  await createExchange('android').shareFile(ZONE_FILE);
  jest.advanceTimersByTime(9 * MINUTE_MS);
  expect(storedFiles.size).toBe(1);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(storedFiles.size).toBe(0);
});

test('deletes an expired file that the previous process left', async () => {
  await createExchange('android').shareFile(ZONE_FILE);
  jest.clearAllTimers();
  jest.advanceTimersByTime(60 * MINUTE_MS);
  createExchange('android');
  jest.advanceTimersByTime(0);
  expect(storedFiles.size).toBe(0);
});

test('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('no activity'));
  await expect(createExchange('ios').shareFile(ZONE_FILE)).rejects.toThrow('no activity');
  jest.runAllTimers();
  expect(storedFiles.size).toBe(0);
});

test('moves the printed PDF to the requested name', async () => {
  await createExchange('android').sharePdf('Office.pdf', '<p></p>');
  expect([...storedFiles.keys()]).toEqual([expect.stringMatching(/\/Office\.pdf$/)]);
});

test('prints at a text size that ignores Android’s font size', async () => {
  await createExchange('android').sharePdf('Office.pdf', '<p></p>');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('shares a PDF whose name has brackets', async () => {
  await createExchange('android').sharePdf('Floor 2 [East].pdf', '<p></p>');
  expect(getSharedFileName()).toBe('Floor 2 [East].pdf');
});

test('shares a file under the file name of any zone name', async () => {
  const exchange = createExchange('android');
  const zoneNames = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const property = fc.asyncProperty(zoneNames, async (zoneName) => {
    const name = toFileName(zoneName, 'gz');
    await exchange.shareFile({ ...ZONE_FILE, name });
    expect(getSharedFileName()).toBe(name);
  });
  await fc.assert(property, { examples: [['Floor 2 [East]'], ['A^B {`C`}'], ['Cut \ud83d']] });
});

test('reports a file that starts a new activity in the running process', () => {
  const { listener } = launchWithUrl('android', null);
  setLinkingUrl('content://mail/7');
  resumeActivity();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a file again when it is opened again', () => {
  const { listener } = launchWithUrl('android', 'content://mail/7');
  setLinkingUrl('content://mail/7');
  resumeActivity();
  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports a file once when its intent also resumes the activity', () => {
  const { listener } = launchWithUrl('android', null);
  sendNewIntent('content://mail/7');
  resumeActivity();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a file that arrives while the app is active', () => {
  const { listener } = launchWithUrl('ios', null);
  sendNewIntent('file:///documents/Inbox/Office.gz');
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'file:///documents/Inbox/Floor%202.gz', 'Floor 2.gz'],
  ['android', 'content://mail/1234', ''],
] as const)('names the file that %s opens at %s %j', (platform, url, name) => {
  const { listener } = launchWithUrl(platform, url);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ name }));
});

test('reports the file that launched the app once', () => {
  const { exchange, listener } = launchWithUrl('android', 'content://mail/7');
  exchange.onFileOpened(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not report a deep link as a file', () => {
  const { listener } = launchWithUrl('ios', 'lightingcontrol://zones');
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'file:///documents/Inbox/Office.gz', false],
  ['android', 'content://mail/Inbox/7', true],
] as const)('discarding an opened file on %s (%s) keeps it: %s', (platform, url, isKept) => {
  const { listener } = launchWithUrl(platform, url);
  listener.mock.calls[0][0].discard();
  expect(storedFiles.has(url)).toBe(isKept);
});
