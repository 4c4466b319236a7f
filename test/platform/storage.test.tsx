import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { openEncryptedStore } from '../../src/platform/encryptedStore';
import { getOrCreateInstallationMarker } from '../../src/platform/installationMarker';
import { SeededRandom } from '../fakes/SeededRandom';
import { Directory, Paths, storedFiles } from './memoryFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const random = new SeededRandom(1);
const keychain = new Map<string, string>();

function openStore() {
  const store = openEncryptedStore(random);
  const configuration = jest.mocked(createMMKV).mock.lastCall?.[0];
  storedFiles.set(`${Paths.document}/mmkv/${configuration?.id}`, 'encrypted');
  storedFiles.set(`${Paths.document}/mmkv/${configuration?.id}.crc`, 'checksum');
  return { store, configuration };
}

beforeEach(() => {
  keychain.clear();
  storedFiles.clear();
  jest.mocked(SecureStore.getItem).mockImplementation((key) => keychain.get(key) ?? null);
  jest.mocked(SecureStore.setItem).mockImplementation((key, value) => keychain.set(key, value));
});

describe('encrypted store', () => {
  test('uses AES-256 with a 32-character key, and recovers from checksum errors', () => {
    expect(openStore().configuration).toMatchObject({
      encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  });

  test('opens the same file with the same key after a restart', () => {
    expect(openStore().configuration).toEqual(openStore().configuration);
  });

  test('leaves restored data alone when its key is absent', () => {
    const original = openStore();
    keychain.clear();
    const restored = openStore();
    expect(restored.configuration?.id).not.toBe(original.configuration?.id);
    expect(restored.store.hasUndecryptableData()).toBe(true);
  });

  test('finds no undecryptable data in its own files', () => {
    expect(openStore().store.hasUndecryptableData()).toBe(false);
  });

  test('creates no key when the secure store cannot be read', () => {
    jest.mocked(SecureStore.getItem).mockImplementation(() => {
      throw new Error('keychain is locked');
    });
    expect(openStore).toThrow('keychain is locked');
    expect(keychain.size).toBe(0);
  });
});

describe('installation marker', () => {
  test('stays the same after a restart', () => {
    expect(getOrCreateInstallationMarker(random)).toBe(getOrCreateInstallationMarker(random));
  });

  test.each([
    ['ios', 'an iOS backup, which lacks the cache, is restored', true],
    ['android', 'the user clears the cache on Android', false],
  ] as const)('on %s, when %s, changes: %s', (platform, _event, isChanged) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const marker = getOrCreateInstallationMarker(random);
    new Directory(Paths.cache).delete();
    expect(getOrCreateInstallationMarker(random) !== marker).toBe(isChanged);
  });
});
