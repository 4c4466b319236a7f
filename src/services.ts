import type { CodeScanner } from './codeScanner';
import type { MeshTransport } from './mesh/transport';
import type { Clock } from './runtime/clock';
import type { KeyValueStore } from './runtime/keyValueStore';
import type { FileExchange, PhoneSystem } from './runtime/phone';
import type { RandomSource } from './runtime/random';
import type { PersistentLog } from './storage/PersistentLog';

/** Everything outside the app. `index.ts` passes the real services, `dev/` and tests the fakes. */
export interface Services {
  transport: MeshTransport;
  keyValueStore: KeyValueStore;
  /**
   * A random value that is kept outside backups. When it differs from the one in a zone's stored
   * identity, the data was restored and its sequence numbers are stale.
   */
  installationMarker: string;
  /** The phone holds data without its key: another phone's backup, or the Keystore lost the key. */
  hasUndecryptableData?: boolean;
  log: PersistentLog;
  clock: Clock;
  random: RandomSource;
  files: FileExchange;
  system: PhoneSystem;
  scanner: CodeScanner;
}
