import type { Device } from '../../domain/schemas';
import type { MeshTransport } from '../../mesh/transport';
import type { SettingValue } from '../../domain/settingKeys';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { ZoneContext } from '../zoneContext';

/** Settings are written in this order. Settings that are no longer planned are undone first, in reverse. */
export const SETTING_PHASES = [
  'key',
  'reach',
  'binding',
  'publication',
  /** The last configuration write is read again, and a subscription list is the shorter reply. */
  'subscription',
  'property',
  'mode',
  'time',
  /** Captures the light's state, so it waits while a property is overridden or unconfirmed. */
  'scene',
  'schedule',
] as const;

export type SettingPhase = (typeof SETTING_PHASES)[number];

/** One pass of the sync engine over one device. */
export interface DeviceLink {
  readonly context: ZoneContext;
  readonly device: Device;
  readonly plan: DevicePlan;
  /** `transport.request` with the priority and the abort signal of the pass. */
  readonly request: MeshTransport['request'];
}

export interface Setting {
  key: string;
  /** The parts of `key` after the name of the kind. */
  args: string[];
  value: SettingValue;
}

/** Every method rejects with a `MeshError` when the device refuses or does not answer. */
export interface SettingKind {
  /** The first part of the keys of this kind. */
  readonly name: string;
  readonly phase: SettingPhase;
  /** Resolves only when the device has confirmed `setting.value`. Must be safe to repeat. */
  write(link: DeviceLink, setting: Setting): Promise<void>;
  /** Returns the value that the device holds, without changing it. `setting.value` is the planned one. */
  read(link: DeviceLink, setting: Setting): Promise<SettingValue>;
  /** Removes a setting that is no longer planned. Without it, the device keeps the setting. */
  undo?(link: DeviceLink, setting: Omit<Setting, 'value'>): Promise<void>;
  /** What `read` returns after `undo`, for a kind whose undo a power cut can lose. */
  readonly undoneValue?: SettingValue;
  /** The other settings that a write or undo may change. They are marked unknown before it. */
  listAffectedKeys?(link: DeviceLink, key: string, operation: 'write' | 'undo'): string[];
  /** Runs before the first of consecutive writes of this kind; its result runs after the last, also on failure. */
  prepareWrites?(link: DeviceLink): Promise<() => Promise<void>>;
}

/** Adds settings to the plans of a feature that has its own files. */
export interface SyncExtension {
  readonly kinds: readonly SettingKind[];
  /** Called once per state of the zone. The result adds to the plan of each managed device. */
  createPlanner(index: ZoneIndex): (device: Device, plan: DevicePlan) => void;
}
