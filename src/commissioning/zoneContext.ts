import type { Device } from '../domain/records/schemas';
import type { Setting } from '../domain/settings/setting';
import type { MeshTransport } from '../mesh/transport';
import type { Clock } from '../runtime/clock';
import type { Emitter } from '../runtime/Emitter';
import type { Logger } from '../runtime/logger';
import type { RandomSource } from '../runtime/random';
import type { StoredFindings } from '../storage/StoredFindings';
import type { StoredStatuses } from '../storage/StoredStatuses';
import type { ZoneDocument } from '../storage/ZoneDocument';
import type { WakeProbes } from './health/WakeProbes';
import type { LightOperations } from './lights/LightOperations';
import type { StoringSlots } from './scenes/StoringSlots';
import type { ZoneClock } from './time/ZoneClock';

/** A setting that the sync engine has sent, and the device has confirmed. */
export interface ConfirmedWrite {
  device: Device;
  setting: Setting;
}

/** What every engine of an open zone works on. */
export interface ZoneContext {
  document: ZoneDocument;
  statuses: StoredStatuses;
  findings: StoredFindings;
  transport: MeshTransport;
  clock: Clock;
  random: RandomSource;
  logger: Logger;
  operations: LightOperations;
  storingSlots: StoringSlots;
  zoneClock: ZoneClock;
  wakeProbes: WakeProbes;
  confirmedWrites: Emitter<ConfirmedWrite>;
}
