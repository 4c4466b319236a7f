import { createAtom } from 'mobx';

import { createCreatorInstallation } from '../domain/addresses/allocation';
import { ZONE_STORAGE_MIGRATIONS } from '../domain/migrations/migrations';
import type { Zone } from '../domain/records/schemas';
import { createStampedZone, createZone } from '../domain/records/stampedZone';
import { createStamped, ORIGIN_STAMP, type Stamped } from '../domain/records/stamps';
import type { KeyValueStore } from '../runtime/keyValueStore';
import { StorageError } from './errors';
import { LocalValues } from './LocalValues';
import { RecordStore } from './RecordStore';
import { type DocumentEnvironment, ZoneDocument } from './ZoneDocument';
import { readCounts, readZone, readStampedZone, ZONE_KEY, type ZoneCounts } from './zoneRecords';

const ZONE_PREFIX = 'zones/';
/** Present from the start of a deletion until its last record is gone. */
const DELETION_PREFIX = 'deletedZones/';

export interface StoredZone {
  id: string;
  /** Null when the record with the zone's name and keys is unreadable. */
  content: { zone: Zone; counts: ZoneCounts } | null;
  local: LocalValues;
  /** Records that were left out because they are unreadable. Known once the zone has been opened. */
  unreadableRecordCount: number;
}

interface ZoneStorage {
  records: RecordStore;
  local: LocalValues;
  document?: ZoneDocument;
}

/** Every zone on the phone. It holds the only `ZoneDocument` of each. */
export class ZoneRepository {
  private readonly storages = new Map<string, ZoneStorage>();
  private readonly zoneIds = new Set<string>();
  private readonly listAtom = createAtom('zones');

  constructor(
    private readonly environment: DocumentEnvironment & { keyValueStore: KeyValueStore },
  ) {
    const keys = environment.keyValueStore.listKeys();
    for (const key of keys.filter((candidate) => candidate.startsWith(ZONE_PREFIX))) {
      this.zoneIds.add(key.slice(ZONE_PREFIX.length, key.indexOf('/', ZONE_PREFIX.length)));
    }
    for (const key of keys.filter((candidate) => candidate.startsWith(DELETION_PREFIX))) {
      this.finishDeletion(key.slice(DELETION_PREFIX.length));
    }
  }

  /** Observable. It loads no device. */
  listZones(): StoredZone[] {
    this.listAtom.reportObserved();
    return [...this.zoneIds].map((id) => {
      const { records, local } = this.getStorage(id);
      const content = this.readContent(id);
      return { id, content, local, unreadableRecordCount: records.listUnreadableKeys().length };
    });
  }

  createZone(name: string, timeZone?: string): ZoneDocument {
    const { random, clock } = this.environment;
    const zone = createStamped(
      { ...createZone(name, random, clock.getTimeMs()), timeZone },
      ORIGIN_STAMP,
    );
    const document = this.prepareZone(zone);
    const installation = createCreatorInstallation(document.installationId);
    const patch = createStampedZone(zone);
    patch.records.installations.set(installation.id, createStamped(installation, ORIGIN_STAMP));
    document.commitImport(patch);
    return document;
  }

  /** Throws a `StorageError` when the zone is absent or unreadable. */
  openZone(id: string): ZoneDocument {
    const document = this.findZone(id);
    if (document !== undefined) return document;
    if (!this.zoneIds.has(id)) throw new StorageError('zoneNotFound', `No zone has id ${id}`);
    throw new StorageError('zoneUnreadable', `Record "${ZONE_KEY}" of zone ${id} is unreadable`);
  }

  findZone(id: string): ZoneDocument | undefined {
    if (!this.zoneIds.has(id)) return undefined;
    const storage = this.getStorage(id);
    if (storage.document !== undefined) return storage.document;
    const zone = readZone(storage.records);
    return zone && this.registerDocument(this.loadDocument(zone));
  }

  /**
   * Returns a document for a zone that `findZone` does not find. It holds the readable records
   * that the zone may have left, and joins the repository with its first `commitImport`.
   */
  prepareZone(zone: Stamped<Zone>): ZoneDocument {
    const { id } = zone.record;
    if (this.environment.keyValueStore.get(DELETION_PREFIX + id) !== undefined) {
      this.removeZoneKeys(id);
    }
    const document = this.loadDocument(zone);
    const unsubscribe = document.onChange(() => {
      unsubscribe();
      this.registerDocument(document);
    });
    return document;
  }

  deleteZone(id: string): void {
    try {
      this.environment.keyValueStore.set(DELETION_PREFIX + id, '1');
    } catch (cause) {
      throw new StorageError('writeFailed', `Deleting zone ${id} failed`, { cause });
    }
    this.finishDeletion(id);
  }

  private finishDeletion(id: string): void {
    this.storages.get(id)?.records.close();
    this.storages.delete(id);
    this.zoneIds.delete(id);
    this.listAtom.reportChanged();
    try {
      this.removeZoneKeys(id);
    } catch (error) {
      this.environment.log.warn('Zone deletion resumes at the next start', {
        id,
        error: String(error),
      });
    }
  }

  private removeZoneKeys(id: string): void {
    const { keyValueStore } = this.environment;
    for (const key of keyValueStore.listKeys()) {
      if (key.startsWith(`${ZONE_PREFIX}${id}/`)) keyValueStore.remove(key);
    }
    keyValueStore.remove(DELETION_PREFIX + id);
  }

  private readContent(id: string): StoredZone['content'] {
    const { records, document } = this.getStorage(id);
    if (document !== undefined) return { zone: document.data.zone, counts: document.counts };
    const zone = readZone(records);
    if (zone === undefined) return null;
    return { zone: zone.record, counts: readCounts(records) ?? this.loadDocument(zone).counts };
  }

  private loadDocument(zone: Stamped<Zone>): ZoneDocument {
    const { records, local } = this.getStorage(zone.record.id);
    return new ZoneDocument(readStampedZone(records, zone), records, local, this.environment);
  }

  private registerDocument(document: ZoneDocument): ZoneDocument {
    const { id } = document.data.zone;
    this.getStorage(id).document = document;
    this.zoneIds.add(id);
    this.listAtom.reportChanged();
    return document;
  }

  private getStorage(id: string): ZoneStorage {
    let storage = this.storages.get(id);
    if (storage === undefined) {
      const { keyValueStore, log } = this.environment;
      const records = new RecordStore(keyValueStore, `${ZONE_PREFIX}${id}/`, log);
      // `migrateRecords` lists the keys of every zone, which each start would repeat for each zone.
      if (!records.hasCurrentVersion(ZONE_KEY)) records.migrateRecords(ZONE_STORAGE_MIGRATIONS);
      storage = { records, local: new LocalValues(records) };
      this.storages.set(id, storage);
    }
    return storage;
  }
}
