import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../runtime/keyValueStore';
import type { RandomSource } from '../runtime/random';

const SECURE_STORE_ENTRY = 'storageEncryptionKey';
/** 32 base64 characters. MMKV silently truncates a longer AES-256 key. */
const KEY_BYTE_COUNT = 24;
const STORE_ID_PATTERN = /^store-[0-9a-f]{16}$/;

export interface EncryptedStore extends KeyValueStore {
  /** True when the key of another store file is absent. That file is left as it is. */
  hasUndecryptableData(): boolean;
}

export function openEncryptedStore(random: RandomSource): EncryptedStore {
  const encryptionKey = getOrCreateEncryptionKey(random);
  // MMKV discards a file that it opens with the wrong key, so each key has a file of its own.
  const id = `store-${bytesToHex(sha256(utf8ToBytes(encryptionKey))).slice(0, 16)}`;
  const mmkv = createMMKV({
    id,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => {
      mmkv.remove(key);
    },
    listKeys: () => mmkv.getAllKeys(),
    hasUndecryptableData: () => listStoreIds().some((storeId) => storeId !== id),
  };
}

/** A read error is thrown, never treated as a missing key: a new key would replace the real one. */
function getOrCreateEncryptionKey(random: RandomSource): string {
  // An iOS backup includes the store's file, and must not carry its key to another device.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const storedKey = SecureStore.getItem(SECURE_STORE_ENTRY, options);
  if (storedKey !== null) return storedKey;

  const key = fromByteArray(random.getBytes(KEY_BYTE_COUNT));
  SecureStore.setItem(SECURE_STORE_ENTRY, key, options);
  return key;
}

function listStoreIds(): string[] {
  const directory = new Directory(Paths.document, 'mmkv');
  const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
  return names.filter((name) => STORE_ID_PATTERN.test(name));
}
