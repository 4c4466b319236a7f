import { getLinkingURL } from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { ExpoFileExchange } from '../../src/platform/ExpoFileExchange';
import { systemClock } from '../../src/runtime/clock';
import { storedFiles } from './memoryFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

const ZONE_FILE = { name: 'Office.gz', mimeType: 'application/gzip', bytes: Uint8Array.of(1) };
const MINUTE_MS = 60_000;

function createExchange(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return new ExpoFileExchange(systemClock);
}

function launchWithUrl(platform: 'ios' | 'android', url: string) {
  storedFiles.set(url, 'content');
  jest.mocked(getLinkingURL).mockReturnValue(url);
  const listener = jest.fn();
  const exchange = createExchange(platform);
  exchange.onFileOpened(listener);
  return { exchange, listener };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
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
  storedFiles.set('file:///cache/Print/1.pdf', 'pdf');
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
  await createExchange('android').sharePdf('Office.pdf', '<p></p>');
  expect([...storedFiles.keys()]).toEqual([expect.stringMatching(/\/Office\.pdf$/)]);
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
