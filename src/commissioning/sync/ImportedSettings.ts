import { z } from 'zod';

import type { Device } from '../../domain/schemas';
import type { ZoneData } from '../../domain/zoneData';
import type { ZoneContext } from '../zoneContext';
import type { SyncExtension } from './settingKind';
import { createPlanner, type Planner } from './ZonePlans';

/** Set once every device that came with the zone has its inherited settings stored. */
const FIRST_IMPORT_KEY = 'isFirstImportRecorded';

function copyZoneData(data: ZoneData): ZoneData {
  return {
    zone: data.zone,
    devices: new Map(data.devices),
    groups: new Map(data.groups),
    scenes: new Map(data.scenes),
    timers: new Map(data.timers),
    bindings: new Map(data.bindings),
    circadian: new Map(data.circadian),
    walkTests: data.walkTests,
    installations: data.installations,
    removedDevices: data.removedDevices,
  };
}

/**
 * A phone writes only what its own user changed. This keeps the zone as it was opened or last
 * imported, which tells another phone's settings from the edits made here since.
 */
export class ImportedSettings {
  private data: ZoneData;
  private planner: Planner | undefined;
  private hasMerged = false;

  constructor(
    private readonly context: ZoneContext,
    private readonly extensions: readonly SyncExtension[],
  ) {
    this.data = copyZoneData(context.document.data);
  }

  noteMerge(): void {
    this.data = copyZoneData(this.context.document.data);
    this.planner = undefined;
    this.hasMerged = true;
  }

  /** Stores the imported plan of a device that this phone has never configured or read. */
  inherit(device: Device): void {
    const { document, statuses } = this.context;
    const { confirmed, inherited } = statuses.get(device.id);
    if (inherited !== null || Object.keys(confirmed).length > 0) return;
    const settings = this.planImported(device.id);
    if (!settings) return;
    const isFromMerge = document.local.get(FIRST_IMPORT_KEY, z.boolean()) === true;
    statuses.update(device.id, {
      inherited: { settings: Object.fromEntries(settings), isFromMerge },
    });
  }

  /** Called when every device has passed through `inherit`. Later devices come from a merge. */
  finishFirstImport(): void {
    const { local } = this.context.document;
    if (local.get(FIRST_IMPORT_KEY, z.boolean()) !== true) local.set(FIRST_IMPORT_KEY, true);
  }

  /** The device's settings as the last merge left them; undefined without a merge. */
  planMerged(deviceId: string): ReadonlyMap<string, unknown> | undefined {
    return this.hasMerged ? this.planImported(deviceId) : undefined;
  }

  private planImported(deviceId: string): Map<string, string | number | boolean> | undefined {
    const device = this.data.devices.get(deviceId);
    if (device?.state !== 'active' || !device.isManaged) return undefined;
    this.planner ??= createPlanner(this.data, this.extensions);
    return this.planner.planDevice(device).settings;
  }
}
