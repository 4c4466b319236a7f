import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createUuid, type RandomSource } from '../runtime/random';

/**
 * Returns a random value that no backup holds. Android backup is off for the whole app. An iOS
 * backup restores documents, and on the same iPhone the keychain too, but never the cache
 * directory. If iOS purges that directory, the phone only takes a new source address.
 */
export function getOrCreateInstallationMarker(random: RandomSource): string {
  const directory = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  const file = new File(directory, 'installation-marker');
  const storedMarker = file.exists ? file.textSync() : '';
  if (storedMarker !== '') return storedMarker;

  const marker = createUuid(random);
  file.create({ overwrite: true });
  file.write(marker);
  return marker;
}
