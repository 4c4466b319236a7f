import { compareStructural, computed } from 'mobx';

import { readLastSyncedAt } from '../commissioning/sync/LastSync';
import { createUniqueName, parseName, toFileName } from '../domain/names';
import { findTimeZone } from '../domain/programs/timeZone';
import type { ZoneFileContent } from '../domain/records/stampedZone';
import { encodeCdb } from '../files/cdb/encodeCdb';
import { CDB_FILE_TYPE, type FileType, ZONE_FILE_TYPE } from '../files/fileTypes';
import { encodeZoneFile } from '../files/zoneFile';
import { runSteps, type Steps } from '../runtime/steps';
import type { Services } from '../services';
import type { LocalValues } from '../storage/LocalValues';
import type { ZoneDocument } from '../storage/ZoneDocument';
import { type StoredZone, ZoneRepository } from '../storage/ZoneRepository';

const DEFAULT_ZONE_NAME = 'My Lights';

export interface ZoneSummary {
  id: string;
  name: string;
  createdAt: number;
  deviceCount: number;
  groupCount: number;
  /** Devices whose keys are on this phone only. */
  unexportedDeviceCount: number;
  lastSyncedAt: number | null;
  /** Damaged records that the zone opens without. Known once the zone has been opened. */
  unreadableRecordCount: number;
  local: LocalValues;
}

interface ExportHooks {
  /** From 0 to 1, while the file is being made. */
  onProgress?(progress: number): void;
  /** Awaited once the file is ready. False cancels the export. */
  beforeSharing?(): Promise<boolean>;
}

/** The zones on this phone. */
export class ZoneLibraryStore {
  readonly repository: ZoneRepository;
  /** Compared by value: the Zone list stays mounted behind the open zone, which changes often. */
  private readonly summaries = computed(() => this.listSummaries(), { equals: compareStructural });

  constructor(private readonly services: Services) {
    this.repository = new ZoneRepository(services);
  }

  /** Oldest first. */
  get zones(): ZoneSummary[] {
    return this.summaries.get().zones;
  }

  /** Zones that cannot be opened. Their data is kept, and importing their file restores them. */
  get unreadableZoneIds(): string[] {
    return this.summaries.get().unreadableZoneIds;
  }

  /** "My Lights", or "My Lights 2" and so on when that name is taken. */
  getDefaultName(): string {
    return createUniqueName(
      DEFAULT_ZONE_NAME,
      this.zones.map((zone) => zone.name),
    );
  }

  /** Returns the ID of the new zone. */
  createZone(name: string = this.getDefaultName()): string {
    const timeZone = findTimeZone(this.services.system.getTimeZoneId());
    const { id } = this.repository.createZone(name, timeZone?.id).data.zone;
    this.services.log.info('Zone created', { zoneId: id });
    return id;
  }

  renameZone(id: string, name: string): void {
    this.repository
      .openZone(id)
      .commit([{ type: 'updateZone', fields: { name: parseName(name) } }]);
  }

  /** The zone's session must be closed first. */
  deleteZone(id: string): void {
    this.repository.deleteZone(id);
    this.services.log.info('Zone deleted', { zoneId: id });
  }

  /** Opens the share sheet with the zone file, which holds every key. */
  async exportZone(id: string, hooks: ExportHooks = {}): Promise<void> {
    const document = this.repository.openZone(id);
    const { revision } = document.data.zone;
    const isShared = await this.shareZone(document, encodeZoneFile, ZONE_FILE_TYPE, hooks);
    if (isShared) document.markExported(revision);
  }

  /** Opens the share sheet with a Mesh Configuration Database, which also holds every key. */
  async exportCdb(id: string, hooks: ExportHooks = {}): Promise<void> {
    await this.shareZone(this.repository.openZone(id), encodeCdb, CDB_FILE_TYPE, hooks);
  }

  private listSummaries(): { zones: ZoneSummary[]; unreadableZoneIds: string[] } {
    const stored = this.repository.listZones();
    const zones = stored.flatMap((zone) => createSummary(zone) ?? []);
    return {
      zones: zones.sort((first, second) => first.createdAt - second.createdAt),
      unreadableZoneIds: stored.filter(({ content }) => content === null).map(({ id }) => id),
    };
  }

  private async shareZone(
    document: ZoneDocument,
    encode: (content: ZoneFileContent) => Steps<Uint8Array>,
    { extension, mimeType }: FileType,
    { onProgress, beforeSharing }: ExportHooks,
  ): Promise<boolean> {
    const { clock, files, log } = this.services;
    const { id, name, revision } = document.data.zone;
    const bytes = await runSteps(clock, encode(document.createFileContent()), onProgress);
    if ((await beforeSharing?.()) === false) return false;
    await files.shareFile({ name: toFileName(name, extension), mimeType, bytes });
    log.info('Zone exported', { zoneId: id, revision, extension });
    return true;
  }
}

function createSummary({
  id,
  content,
  local,
  unreadableRecordCount,
}: StoredZone): ZoneSummary | undefined {
  if (content === null) return undefined;
  const { deviceCount, groupCount, unexportedDeviceCount } = content.counts;
  return {
    id,
    name: content.zone.name,
    createdAt: content.zone.createdAt,
    deviceCount,
    groupCount,
    unexportedDeviceCount,
    lastSyncedAt: readLastSyncedAt(local),
    unreadableRecordCount,
    local,
  };
}
