import { type IObservableValue, observable, runInAction, untracked } from 'mobx';

import { indexSettingStates, type SettingStates } from '../domain/settings/settingState';
import {
  type StoredStatus,
  storedStatusSchema,
  EMPTY_STATUS,
} from '../domain/settings/storedStatus';
import type { Logger } from '../runtime/logger';
import { encodeRecord, type RecordEntry, type RecordStore } from './RecordStore';

const KEY_PREFIX = 'status/';
const LAST_SEEN_WRITE_INTERVAL_MS = 10 * 60_000;
/** Sightings closer together than this do not re-render the device's row. */
const LAST_SEEN_RESOLUTION_MS = 1000;

export function encodeStatus(deviceId: string, status: StoredStatus): RecordEntry {
  return encodeRecord(KEY_PREFIX + deviceId, {
    ...status,
    settings: [...status.settings.values()],
  });
}

/** What this phone has learned from each device. A status is loaded on first use. */
export class StoredStatuses {
  private readonly boxes = new Map<string, IObservableValue<StoredStatus>>();
  private readonly lastSeenWriteTimes = new Map<string, number>();

  constructor(
    private readonly records: RecordStore,
    private readonly logger: Logger,
  ) {}

  /** Observable per device. */
  get(deviceId: string): StoredStatus {
    return this.getBox(deviceId).get();
  }

  /** Stores the fields at once, or throws a `StorageError` and changes nothing. */
  update(deviceId: string, fields: Partial<StoredStatus>): void {
    this.updateAll([deviceId], fields);
  }

  /** Like `update`, in one commit for all the devices. */
  updateAll(deviceIds: readonly string[], fields: Partial<StoredStatus>): void {
    if (deviceIds.length === 0) return;
    const updates = deviceIds.map(
      (id) => [id, { ...untracked(() => this.get(id)), ...fields }] as const,
    );
    this.records.writeAll(updates.map(([id, status]) => encodeStatus(id, status)));
    for (const [id, status] of updates) this.publish(id, status);
  }

  /** Stores the result of a transition of `settingState.ts`, with `fields`, unless it changes nothing. */
  updateSettings(
    deviceId: string,
    transition: (states: SettingStates) => SettingStates,
    fields?: Partial<StoredStatus>,
  ): void {
    const before = untracked(() => this.get(deviceId).settings);
    const settings = transition(before);
    if (settings !== before) this.update(deviceId, { ...fields, settings });
  }

  /** Never throws, since it runs for every incoming message. */
  markSeen(deviceId: string, timeMs: number): void {
    const status = untracked(() => this.get(deviceId));
    if (status.lastSeen !== null && Math.abs(timeMs - status.lastSeen) < LAST_SEEN_RESOLUTION_MS)
      return;
    this.publish(deviceId, { ...status, lastSeen: timeMs });

    const writtenAt = this.lastSeenWriteTimes.get(deviceId) ?? -Infinity;
    if (Math.abs(timeMs - writtenAt) < LAST_SEEN_WRITE_INTERVAL_MS) return;
    this.lastSeenWriteTimes.set(deviceId, timeMs);
    try {
      this.update(deviceId, {});
    } catch (error) {
      this.logger.warn('lastSeen was not stored', { deviceId, error: String(error) });
    }
  }

  /** Shows a status without storing it. */
  publish(deviceId: string, status: StoredStatus): void {
    const box = this.boxes.get(deviceId);
    if (box === undefined) this.boxes.set(deviceId, observable.box(status, { deep: false }));
    else runInAction(() => box.set(status));
  }

  private getBox(deviceId: string): IObservableValue<StoredStatus> {
    let box = this.boxes.get(deviceId);
    if (box === undefined) {
      const stored = this.records.read(KEY_PREFIX + deviceId, storedStatusSchema);
      const status = stored && { ...stored, settings: indexSettingStates(stored.settings) };
      box = observable.box(status ?? EMPTY_STATUS, { deep: false });
      this.boxes.set(deviceId, box);
    }
    return box;
  }
}
