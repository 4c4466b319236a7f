import type { GroupCheck } from '../../domain/energy/findings';
import type { ManualClockChange } from '../../domain/programs/localTime';
import type { TimeZone } from '../../domain/programs/timeZone';
import type { Device } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import type { WalkTestVerdict } from '../../domain/results/walkTestVerdict';

export type Verification =
  | 'verified'
  | 'waiting'
  | 'outdated'
  | 'failed'
  | 'differs'
  | 'notResponding'
  | 'fault'
  | 'stuckOn'
  | 'lowBattery'
  | 'incomplete'
  | 'unmanaged';

export interface ReportInput {
  data: ZoneData;
  checks: GroupCheck[];
  /** By group ID. */
  walkTests: ReadonlyMap<string, WalkTestVerdict>;
  getVerification: (device: Device) => Verification;
  createdAt: number;
  timeZone: TimeZone;
  manualClockChange: ManualClockChange | null;
  uses24HourClock: boolean;
  appVersion: string;
}
