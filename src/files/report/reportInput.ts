import type { GroupCheck } from '../../domain/energy/findings';
import type { ManualClockChange } from '../../domain/programs/localTime';
import type { Device } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';

export type Verification =
  | 'verified'
  | 'waiting'
  | 'failed'
  | 'differs'
  | 'notResponding'
  | 'fault'
  | 'lowBattery'
  | 'incomplete'
  | 'unmanaged';

export interface ReportInput {
  data: ZoneData;
  checks: GroupCheck[];
  getVerification: (device: Device) => Verification;
  createdAt: number;
  getUtcOffsetMinutes(timeMs: number): number;
  manualClockChange: ManualClockChange | null;
  uses24HourClock: boolean;
  appVersion: string;
}
