import type { GroupCheck } from '../../domain/energy/findings';
import type { NetworkCheckResult } from '../../domain/network/checkResult';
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
  | 'notReached'
  | 'wasReset'
  | 'ignoresCommands'
  | 'checkIncomplete'
  | 'fault'
  | 'stuckOn'
  | 'replayListFull'
  | 'lowBattery'
  | 'incomplete'
  | 'removing'
  | 'unmanaged';

export interface DeviceResult {
  verification: Verification;
  /** When its problem was found, or else when the device last answered. */
  observedAt: number | null;
}

export interface ReportInput {
  data: ZoneData;
  checks: GroupCheck[];
  /** The devices of the add queue that have no record in `data`. */
  unaddedDevices: { id: string; name: string }[];
  /** By group ID. */
  walkTests: ReadonlyMap<string, WalkTestVerdict>;
  /** The IDs of the groups whose calibration has lapsed. */
  lapsedCalibrationIds: ReadonlySet<string>;
  getDeviceResult: (device: Device) => DeviceResult;
  isConnected: boolean;
  /** When "Check devices" last finished for the whole zone. */
  checkedAt: number | null;
  /** Whether that was within a day. */
  hasRecentCheck: boolean;
  networkCheck: NetworkCheckResult | null;
  createdAt: number;
  timeZone: TimeZone;
  manualClockChange: ManualClockChange | null;
  uses24HourClock: boolean;
  appVersion: string;
}
