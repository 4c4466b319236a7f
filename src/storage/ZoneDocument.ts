import { type IObservableValue, observable, runInAction, untracked } from 'mobx';

import { checkCapacities, prepareEdit } from '../domain/edits/prepareEdit';
import type { Reference } from '../domain/records/collections';
import type { Device } from '../domain/records/schemas';
import {
  applyPatch,
  type Author,
  copyZone,
  joinDevice,
  listRecords,
  listVisibleChanges,
  type ZonePatch,
  type ZoneFileContent,
  type StampedZone,
} from '../domain/records/stampedZone';
import { getStampInstallationId, getStampRevision, isSameValue } from '../domain/records/stamps';
import type { ZoneChange, ZoneData } from '../domain/records/zoneData';
import type { StoredStatus } from '../domain/settings/storedStatus';
import type { Clock } from '../runtime/clock';
import { Emitter, type Unsubscribe } from '../runtime/Emitter';
import type { Logger } from '../runtime/logger';
import type { RandomSource } from '../runtime/random';
import type { Steps } from '../runtime/steps';
import { BlobStore, encodeBlob } from './BlobStore';
import type { LocalValues } from './LocalValues';
import { ObservableZoneData } from './ObservableZoneData';
import { encodeRecord, type RecordEntry, type RecordStore } from './RecordStore';
import { StoredStatuses, encodeStatus } from './StoredStatuses';
import { ZoneIdentity } from './ZoneIdentity';
import {
  COUNTS_KEY,
  encodeZone,
  encodeZoneRecord,
  readCounts,
  readZone,
  type ZoneCounts,
} from './zoneRecords';

export interface ZoneChangeEvent {
  origin: 'edit' | 'import';
  changed: Reference[];
  /** Whether the zone's own fields changed. */
  hasZoneChanged: boolean;
}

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
  readonly statuses: StoredStatuses;
  readonly blobs: BlobStore;
  readonly identity: ZoneIdentity;
  private readonly view: ObservableZoneData;
  private readonly countsBox: IObservableValue<ZoneCounts>;
  private readonly changeEvents = new Emitter<ZoneChangeEvent>();
  /** False for a zone of formats 1 to 3, whose `latestEdits` come from stamps that an edit replaces. */
  private hasStoredLatestEdits: boolean;

  constructor(
    private readonly state: StampedZone,
    private readonly records: RecordStore,
    readonly local: LocalValues,
    private readonly environment: DocumentEnvironment,
  ) {
    const { installationMarker, random, log } = environment;
    this.identity = new ZoneIdentity(
      records,
      installationMarker,
      random,
      state.zone.record.ivIndex,
    );
    this.statuses = new StoredStatuses(records, log);
    this.blobs = new BlobStore(records);
    this.view = new ObservableZoneData(state);
    this.data = this.view.data;
    this.hasStoredLatestEdits = Boolean(readZone(records)?.record.latestEdits.length);
    const counts = this.countRecords(state, readCounts(records)?.exportedRevision ?? 0);
    this.countsBox = observable.box(counts, { deep: false });
  }

  get installationId(): string {
    return this.identity.installationId;
  }

  /** Whether another phone may have the zone. One that imports it is unknown here until a merge. */
  get isShared(): boolean {
    const installationIds = [...this.data.installations.keys()];
    return (
      this.countsBox.get().exportedRevision > 0 ||
      installationIds.some((id) => id !== this.installationId)
    );
  }

  get counts(): ZoneCounts {
    return this.countsBox.get();
  }

  /**
   * Stores all of `changes` and the `statuses` that go with them, or throws and changes nothing.
   * Adds the room defaults that follow from them, and refuses what the lights cannot hold.
   */
  commit(changes: ZoneChange[], statuses = new Map<string, StoredStatus>()): void {
    const edit = untracked(() => prepareEdit(this.state, this.data, changes, this.getAuthor()));
    if (edit === null) return;
    untracked(() => checkCapacities(this.data, edit));
    this.storePatch(edit.patch, 'edit', statuses);
  }

  /** For an edit of hundreds of records. Returns false, and stores nothing, if another edit comes between. */
  *commitInSteps(changes: ZoneChange[]): Steps<boolean> {
    const { zone } = this.state;
    const edit = untracked(() => prepareEdit(this.state, this.data, changes, this.getAuthor()));
    if (edit === null) return true;
    yield;
    if (this.state.zone !== zone) return false;
    untracked(() => checkCapacities(this.data, edit));
    yield;
    if (this.state.zone !== zone) return false;
    this.storePatch(edit.patch, 'edit', new Map());
    return true;
  }

  /** The zone as `commit` would leave it. Stores nothing, and checks no capacity. */
  previewEdit(changes: ZoneChange[]): ZoneData {
    return prepareEdit(this.state, this.data, changes, this.getAuthor())?.getAfter() ?? this.data;
  }

  /** Stores a merge. Capacities are not checked: another phone's work is never refused. */
  commitImport(
    patch: ZonePatch,
    statuses = new Map<string, StoredStatus>(),
    blobs: ZoneFileContent['blobs'] = {},
  ): void {
    const entries = Object.entries(blobs).map(([hash, base64]) => encodeBlob(hash, base64));
    this.storePatch(patch, 'import', statuses, entries);
  }

  /** A copy of the zone with its stamps and tombstones, which later commits do not affect. */
  copyStampedZone(): StampedZone {
    return copyZone(this.state);
  }

  /** The zone with the latest IV index, as a file holds it. */
  createFileContent(): ZoneFileContent {
    const state = this.copyStampedZone();
    const ivIndex = Math.max(state.zone.record.ivIndex, this.identity.counters.ivIndex);
    state.zone = { ...state.zone, record: { ...state.zone.record, ivIndex } };
    return { state, statuses: this.statuses, blobs: this.blobs.readAll() };
  }

  /** Records that a shared file holds every device up to `revision`. */
  markExported(revision: number): void {
    const counts = this.countRecords(this.state, revision);
    this.records.write(COUNTS_KEY, counts);
    runInAction(() => this.countsBox.set(counts));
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

  private getAuthor(): Author {
    return { installationId: this.installationId, timeMs: this.environment.clock.getTimeMs() };
  }

  private storePatch(
    patch: ZonePatch,
    origin: ZoneChangeEvent['origin'],
    statuses: Map<string, StoredStatus>,
    otherEntries: RecordEntry[] = [],
  ): void {
    const changedRecords = listRecords(patch);
    const hasZoneChanged = origin === 'import' || patch.zone.stamps !== this.state.zone.stamps;
    const previousCounts = untracked(() => this.counts);
    const counts = this.changesCounts(patch)
      ? this.countRecords(
          applyPatch(this.copyStampedZone(), patch),
          previousCounts.exportedRevision,
        )
      : previousCounts;
    const hasNewCounts = origin === 'import' || !isSameValue(counts, previousCounts);
    // Renaming a record changes neither the zone nor its counts, and is then a single write.
    this.records.writeAll([
      ...(hasZoneChanged || !this.hasStoredLatestEdits ? [encodeZone(patch.zone)] : []),
      ...changedRecords.map(({ collection, stamped }) =>
        encodeZoneRecord(collection, stamped, patch.zone.record.updatedAt),
      ),
      ...[...statuses].map(([deviceId, status]) => encodeStatus(deviceId, status)),
      ...otherEntries,
      ...(hasNewCounts ? [encodeRecord(COUNTS_KEY, counts)] : []),
      ...this.identity.listUnstoredEntries(),
    ]);
    this.identity.markStored();
    this.hasStoredLatestEdits = patch.zone.record.latestEdits.length > 0;

    const changed = listVisibleChanges(this.state, patch);
    applyPatch(this.state, patch);
    runInAction(() => {
      this.view.update(changed);
      if (hasNewCounts) this.countsBox.set(counts);
      this.changeEvents.emit({ origin, changed, hasZoneChanged });
      statuses.forEach((status, deviceId) => this.statuses.publish(deviceId, status));
    });
  }

  private changesCounts(patch: ZonePatch): boolean {
    return (['nodes', 'devices', 'groups'] as const).some((collection) =>
      [...patch.records[collection].values()].some(
        ({ record, isDeleted }) =>
          this.state.records[collection].get(record.id)?.isDeleted !== isDeleted,
      ),
    );
  }

  private countRecords(state: StampedZone, exportedRevision: number): ZoneCounts {
    const devices = [...state.records.devices.values()].filter(
      ({ record }) => joinDevice(state, record.id)?.isDeleted === false,
    );
    const unexportedDevices = devices.filter(
      ({ stamps: { created } }) =>
        getStampRevision(created) > exportedRevision &&
        getStampInstallationId(created) === this.installationId,
    );
    return {
      deviceCount: devices.length,
      groupCount: [...state.records.groups.values()].filter(
        ({ isDeleted, record }) => !isDeleted && !('roomId' in record),
      ).length,
      unexportedDeviceCount: unexportedDevices.length,
      exportedRevision,
    };
  }
}
