import type { ScheduleEntry } from '../../mesh/tables/sceneAndTime';
import type { Device } from '../records/schemas';
import type { SettingSet } from '../settings/SettingSet';

export type HeldEntry = ScheduleEntry & { elementAddress: number; action: 'on' | 'off' | 'recall' };

/** What a device that another app has set up really holds. */
export interface DeviceReading {
  /** With the composition, elements and sensors that the node reported. */
  device: Device;
  /** Subscriptions, publications, trim, controller settings and button actions. */
  settings: SettingSet;
  sceneNumbers: number[];
  entries: HeldEntry[];
}

/** By device ID. A node has a reading for each of its devices, or for none. */
export type Readings = ReadonlyMap<string, DeviceReading>;

export type ReadFailure = 'asleep' | 'notResponding' | 'refused';
