import type { MeshTransport } from '../../src/mesh/transport';
import type { Clock } from '../../src/runtime/clock';
import type { Logger } from '../../src/runtime/logger';
import { createUuid } from '../../src/runtime/random';
import type { Services } from '../../src/services';
import { PersistentLog } from '../../src/storage/PersistentLog';
import { AppStore } from '../../src/stores/AppStore';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import type { FakeBleCentral } from '../fakes/ble/FakeBleCentral';
import { FakeCodeScanner } from '../fakes/FakeCodeScanner';
import { FakeFileExchange } from '../fakes/FakeFileExchange';
import { FakePhoneSystem } from '../fakes/FakePhoneSystem';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import type { FakeMeshTransport } from '../fakes/mesh/FakeMeshTransport';
import type { SeededRandom } from '../fakes/SeededRandom';

/** A transport, and the fake through which a test controls it. */
export type PhoneRadio =
  | { kind: 'fake'; transport: FakeMeshTransport }
  | { kind: 'ble'; transport: MeshTransport; central: FakeBleCentral };

export interface PhoneEnvironment {
  clock: Clock;
  random: SeededRandom;
  createRadio(clock: Clock, logger: Logger): PhoneRadio;
}

export interface PhoneStorage {
  keyValueStore?: MemoryKeyValueStore;
  /** Leave it out to simulate a restored backup. */
  installationMarker?: string;
}

/** One run of the app on one phone. */
export class TestPhone {
  readonly keyValueStore: MemoryKeyValueStore;
  readonly files = new FakeFileExchange();
  readonly system = new FakePhoneSystem();
  readonly scanner = new FakeCodeScanner();
  readonly radio: PhoneRadio;
  readonly services: Services;
  /** How far the phone's time of day is ahead of the true time. */
  clockErrorMs = 0;

  private appStore: AppStore | null = null;
  private storageAtKill: MemoryKeyValueStore | null = null;

  constructor(
    private readonly environment: PhoneEnvironment,
    storage: PhoneStorage = {},
  ) {
    const { random } = environment;
    const clock = this.createProcessClock(environment.clock);
    this.keyValueStore = storage.keyValueStore ?? new MemoryKeyValueStore();
    const log = new PersistentLog(this.keyValueStore, clock);
    this.radio = environment.createRadio(clock, log);
    this.services = {
      transport: this.radio.transport,
      keyValueStore: this.keyValueStore,
      installationMarker: storage.installationMarker ?? createUuid(random),
      log,
      clock,
      random,
      files: this.files,
      system: this.system,
      scanner: this.scanner,
    };
  }

  /** Created on first use, since a screen test passes `services` to an app that builds its own. */
  get app(): AppStore {
    this.appStore ??= new AppStore(this.services);
    return this.appStore;
  }

  get session(): ZoneSession {
    const { session } = this.app;
    if (session === null) throw new Error('No zone is open on this phone');
    return session;
  }

  get central(): FakeBleCentral {
    if (this.radio.kind !== 'ble') throw new Error(`Transport "${this.radio.kind}" has no central`);
    return this.radio.central;
  }

  get fakeTransport(): FakeMeshTransport {
    if (this.radio.kind !== 'fake')
      throw new Error(`Transport "${this.radio.kind}" is not the fake`);
    return this.radio.transport;
  }

  get isKilled(): boolean {
    return this.storageAtKill !== null;
  }

  /** Ends the process without any clean-up: its timers stop, and later writes are lost. */
  kill(): void {
    if (this.isKilled) return;
    this.storageAtKill = this.keyValueStore.createSnapshot();
    this.keyValueStore.beforeWrite = (key) => {
      throw new Error(`Write of "${key}" after the process ended`);
    };
    // Deferred, since `kill` may be called from a storage write inside the transport.
    this.environment.clock.startTimer(0, () => {
      if (this.radio.kind === 'ble') this.radio.central.kill();
      else this.radio.transport.close();
    });
  }

  /** Kills the app and returns its next run, with no zone open. */
  restart(): TestPhone {
    this.kill();
    return new TestPhone(this.environment, {
      keyValueStore: this.storageAtKill?.createSnapshot(),
      installationMarker: this.services.installationMarker,
    });
  }

  private createProcessClock(clock: Clock): Clock {
    return {
      getTimeMs: () => clock.getTimeMs() + this.clockErrorMs,
      getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
      getProcessorTimeMs: () => clock.getProcessorTimeMs(),
      startTimer: (delayMs, callback) =>
        clock.startTimer(delayMs, () => {
          if (!this.isKilled) callback();
        }),
    };
  }
}
