import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`. Without it, noble silently skips the blinding of secret scalars.
Object.assign(globalThis, { crypto: { getRandomValues } });
