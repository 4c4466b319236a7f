import { type IObservableValue, observable, runInAction, untracked } from 'mobx';

import { createPatchedData } from '../domain/patchedData';
import type { Device, DeviceStatus } from '../domain/schemas';
import { getStampInstallationId, getStampRevision, isSameValue } from '../domain/stamps';
import type { CollectionName, ZoneChange, ZoneData } from '../domain/zoneData';
import {
  applyPatch,
  copyState,
  createPatch,
  listRecords,
  type StampedRecord,
  type ZonePatch,
  type ZoneSnapshot,
  type ZoneState,
} from '../domain/zoneState';
import type { Clock } from '../runtime/clock';
import { Emitter, type Unsubscribe } from '../runtime/Emitter';
import type { Logger } from '../runtime/logger';
import type { RandomSource } from '../runtime/random';
import { mapInSteps, runStepsSync, type Steps } from '../runtime/steps';
import { DeviceStatuses, encodeStatus } from './DeviceStatuses';
import type { LocalZoneState } from './LocalZoneState';
import { ObservableZoneData } from './ObservableZoneData';
import { encodeRecord, type RecordEntry, type RecordStore } from './RecordStore';
import { ZoneIdentity } from './ZoneIdentity';
import {
  COUNTS_KEY,
  encodeZone,
  encodeZoneRecord,
  readCounts,
  type ZoneCounts,
} from './zoneRecords';

const STATUS_BATCH_SIZE = 20;

export interface ZoneChangeEvent {
  origin: 'edit' | 'import';
  /** Empty when only the zone's own fields changed. */
  changed: { collection: CollectionName; id: string }[];
}

/** Throws to refuse the commit. */
export type ZoneValidator = (before: ZoneData, after: ZoneData, changes: ZoneChange[]) => void;

export interface DocumentEnvironment {
  installationMarker: string;
  clock: Clock;
  random: RandomSource;
  log: Logger;
}

/** One zone's records, in memory and in storage. Get it from `ZoneRepository`. */
export class ZoneDocument {
  /** Observable: a read of one record is tracked for that record alone. */
  readonly data: ZoneData;
  readonly statuses: DeviceStatuses;
  readonly identity: ZoneIdentity;
  private readonly view: ObservableZoneData;
  private readonly countsBox: IObservableValue<ZoneCounts>;
  private readonly validators = new Set<ZoneValidator>();
  private readonly changeEvents = new Emitter<ZoneChangeEvent>();

  constructor(
    private readonly state: ZoneState,
    private readonly records: RecordStore,
    readonly local: LocalZoneState,
    private readonly environment: DocumentEnvironment,
  ) {
    const { installationMarker, random, log } = environment;
    this.identity = new ZoneIdentity(
      records,
      installationMarker,
      random,
      state.zone.record.ivIndex,
    );
    this.statuses = new DeviceStatuses(records, log);
    this.view = new ObservableZoneData(state);
    runInAction(() => this.view.applyPatch(state));
    this.data = this.view.data;
    const counts = this.countRecords(state, readCounts(records)?.exportedRevision ?? 0);
    this.countsBox = observable.box(counts, { deep: false });
  }

  get installationId(): string {
    return this.identity.installationId;
  }

  get counts(): ZoneCounts {
    return this.countsBox.get();
  }

  /** Validates and stores all of `changes`, or throws and changes nothing. */
  commit(changes: ZoneChange[]): void {
    const patch = this.validateChanges(changes);
    if (patch === null) return;
    const entries = runStepsSync(this.encodePatch(patch));
    // Renaming a record leaves the zone's stamps alone, and is then a single write.
    if (patch.zone.stamps !== this.state.zone.stamps) entries.push(encodeZone(patch.zone));
    this.storePatch(patch, entries, new Map(), 'edit');
    runStepsSync(this.records.completeCommit());
  }

  /**
   * Stores a merge that was planned on `baseState`. Returns false, and stores nothing, when the
   * zone has changed since. Validators do not run: another phone's work is never refused.
   */
  *commitImport(
    baseState: ZoneState,
    patch: ZonePatch,
    statuses: Map<string, DeviceStatus>,
  ): Steps<boolean> {
    const entries = [
      encodeZone(patch.zone),
      ...(yield* this.encodePatch(patch)),
      ...(yield* mapInSteps(statuses, ([deviceId, status]) => encodeStatus(deviceId, status))),
    ];
    yield;
    if (this.state.zone !== baseState.zone) return false;
    this.storePatch(patch, entries, statuses, 'import');
    yield;
    yield* this.records.completeCommit();
    return true;
  }

  /** A copy of the zone with its stamps and tombstones, which later commits do not affect. */
  getState(): ZoneState {
    return copyState(this.state);
  }

  /** The zone with the statuses of its devices and the latest IV index, as a file holds it. */
  *createSnapshot(): Steps<ZoneSnapshot> {
    const state = this.getState();
    const ivIndex = Math.max(state.zone.record.ivIndex, this.identity.counters.ivIndex);
    state.zone = { ...state.zone, record: { ...state.zone.record, ivIndex } };
    const devices = [...state.records.devices.values()].filter((device) => !device.isDeleted);
    const statuses = yield* mapInSteps(
      devices,
      ({ record: { id } }) => [id, omitUnknownSettings(this.statuses.get(id))] as const,
      STATUS_BATCH_SIZE,
    );
    return { state, statuses: new Map(statuses) };
  }

  /** Records that a shared file holds every device up to `revision`. */
  markExported(revision: number): void {
    const counts = this.countRecords(this.state, revision);
    this.records.write(COUNTS_KEY, counts);
    runInAction(() => this.countsBox.set(counts));
  }

  addValidator(validator: ZoneValidator): Unsubscribe {
    this.validators.add(validator);
    return () => {
      this.validators.delete(validator);
    };
  }

  onChange(listener: (event: ZoneChangeEvent) => void): Unsubscribe {
    return this.changeEvents.subscribe(listener);
  }

  /** Takes constant time. A removed device is found only when no other has the address. */
  findDeviceByAddress(elementAddress: number): Device | undefined {
    return this.view.findDeviceByAddress(elementAddress);
  }

  /** Whether the device has groups, and the stored record of each is unreadable. */
  hasOnlyUnreadableGroups({ groupIds }: Device): boolean {
    return groupIds.length > 0 && groupIds.every((id) => this.records.isUnreadable(`groups/${id}`));
  }

  private validateChanges(changes: ZoneChange[]): ZonePatch | null {
    const author = {
      installationId: this.installationId,
      timeMs: this.environment.clock.getTimeMs(),
    };
    const patch = createPatch(this.state, changes, author);
    if (patch === null) return null;
    untracked(() => {
      const after = createPatchedData(this.data, patch);
      for (const validate of this.validators) validate(this.data, after, changes);
    });
    return patch;
  }

  private encodePatch(patch: ZonePatch): Steps<RecordEntry[]> {
    return mapInSteps(listRecords(patch), ({ collection, stamped }) =>
      encodeZoneRecord(collection, stamped, patch.zone.record.updatedAt),
    );
  }

  private storePatch(
    patch: ZonePatch,
    entries: RecordEntry[],
    statuses: Map<string, DeviceStatus>,
    origin: ZoneChangeEvent['origin'],
  ): void {
    const previousCounts = untracked(() => this.counts);
    const counts = this.changesCounts(patch)
      ? this.countRecords(patch, previousCounts.exportedRevision)
      : previousCounts;
    const hasNewCounts = origin === 'import' || !isSameValue(counts, previousCounts);
    const countEntries = hasNewCounts ? [encodeRecord(COUNTS_KEY, counts)] : [];
    this.records.commit([...entries, ...countEntries, ...this.identity.listUnstoredEntries()]);
    this.identity.markStored();

    applyPatch(this.state, patch);
    const changed = listRecords(patch).map(({ collection, stamped }) => ({
      collection,
      id: stamped.record.id,
    }));
    runInAction(() => {
      this.view.applyPatch(patch);
      if (hasNewCounts) this.countsBox.set(counts);
      statuses.forEach((status, deviceId) => this.statuses.publish(deviceId, status));
      this.changeEvents.emit({ origin, changed });
    });
  }

  private changesCounts(patch: ZonePatch): boolean {
    return (['devices', 'groups'] as const).some((collection) =>
      [...patch.records[collection].values()].some(
        ({ record, isDeleted }) =>
          this.state.records[collection].get(record.id)?.isDeleted !== isDeleted,
      ),
    );
  }

  /** Counts the records as they are after `patch`. */
  private countRecords(patch: ZonePatch, exportedRevision: number): ZoneCounts {
    const listLive = (collection: CollectionName): StampedRecord[] => {
      const records = new Map(this.state.records[collection]);
      patch.records[collection].forEach((stamped, id) => records.set(id, stamped));
      return [...records.values()].filter((stamped) => !stamped.isDeleted);
    };
    const devices = listLive('devices');
    const unexportedDevices = devices.filter(
      ({ stamps: { created } }) =>
        getStampRevision(created) > exportedRevision &&
        getStampInstallationId(created) === this.installationId,
    );
    return {
      deviceCount: devices.length,
      groupCount: listLive('groups').length,
      unexportedDeviceCount: unexportedDevices.length,
      exportedRevision,
    };
  }
}

/** A write whose outcome is unknown is this phone's to finish, not another's. */
function omitUnknownSettings(status: DeviceStatus): DeviceStatus {
  const entries = Object.entries(status.confirmed).filter(([, value]) => value !== null);
  return { ...status, confirmed: Object.fromEntries(entries) };
}
