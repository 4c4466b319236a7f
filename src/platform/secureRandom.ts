import { getRandomValues } from 'expo-crypto';

import type { RandomSource } from '../runtime/random';

export const secureRandom: RandomSource = {
  // expo-crypto's getRandomBytes falls back to Math.random in development builds.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
