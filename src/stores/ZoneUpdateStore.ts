import { untracked } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { estimateDurationS } from '../commissioning/sync/estimateDuration';
import { listRoomDeviceIds } from '../commissioning/sync/UpdateTrigger';
import type { ZoneContext } from '../commissioning/zoneContext';
import { isLight } from '../domain/devices/capabilities';
import { compareNames } from '../domain/names';
import {
  createLightProfile,
  memoizeByProfile,
  planStoredProgram,
} from '../domain/planning/lightProfiles';
import { createDevicePlanner } from '../domain/planning/programSettings';
import {
  listUpdateEffects,
  UPDATE_EFFECTS,
  type UpdateEffect,
} from '../domain/planning/updateEffects';
import type { Device } from '../domain/records/schemas';
import { findPrimaryGroup } from '../domain/records/selectors';
import { getLastKnownSettings } from '../domain/settings/settingState';

export interface UpdateOffer {
  deviceIds: string[];
  /** `roomNames` has the name of a device that is in no group. */
  effects: { effect: UpdateEffect; deviceCount: number; roomNames: string[] }[];
  durationS: number;
  /** Scene Store and a controller's new settings are visible. */
  changesLights: boolean;
}

/** The one update of the devices that an earlier release configured. */
export class ZoneUpdateStore {
  constructor(
    private readonly context: ZoneContext,
    private readonly engines: Pick<LightingEngines, 'sync' | 'live'>,
  ) {}

  get outdatedCount(): number {
    return this.engines.sync.counts.outdated;
  }

  /** The rooms whose update a change to the groups' members would start, in order of name. */
  listOutdatedRoomNames(groupIds: readonly string[]): string[] {
    const { sync, live } = this.engines;
    if (this.outdatedCount === 0) return [];
    const memberIds = groupIds.flatMap((id) => live.getMembers(id)).map(({ id }) => id);
    const outdatedIds = listRoomDeviceIds(live.getIndex(), memberIds).filter(
      (id) => sync.getProgress(id).status === 'outdated',
    );
    return this.listRoomNames(this.listDevices(outdatedIds));
  }

  /** Takes time proportional to the outdated devices. */
  createOffer(): UpdateOffer {
    const { sync } = this.engines;
    const deviceIds = sync.outdatedDeviceIds;
    const devices = this.listDevices(deviceIds);
    // A status changes with every message of its device.
    const effectsByDevice = untracked(() => this.mapEffects(devices));
    const effects = UPDATE_EFFECTS.flatMap((effect) => {
      const affected = devices.filter((device) => effectsByDevice.get(device)?.includes(effect));
      if (affected.length === 0) return [];
      return { effect, deviceCount: affected.length, roomNames: this.listRoomNames(affected) };
    });
    const steps = deviceIds.flatMap((id) => sync.getProgress(id).heldSteps);
    return {
      deviceIds,
      effects,
      durationS: estimateDurationS(steps, this.context.document),
      changesLights: steps.some(({ phase }) => ['property', 'mode', 'scene'].includes(phase)),
    };
  }

  /** Once it has returned, the update continues at every connection until it is complete. */
  start(): void {
    this.engines.sync.updates.startUpdate(this.context.document.data.devices.keys());
  }

  private mapEffects(devices: Device[]): Map<Device, UpdateEffect[]> {
    const { sync, live } = this.engines;
    const index = live.getIndex();
    const planDevice = createDevicePlanner(index);
    const getProgram = memoizeByProfile((profile) => planStoredProgram(index, profile));
    const listEffects = (device: Device): UpdateEffect[] =>
      listUpdateEffects({
        legacy: getLastKnownSettings(this.context.statuses.get(device.id).settings),
        plan: planDevice(device),
        program: isLight(device) ? getProgram(createLightProfile(index, device)) : null,
        changedKinds: new Set(
          sync.getProgress(device.id).heldSteps.flatMap(({ setting }) => setting?.kind ?? []),
        ),
      });
    return new Map(devices.map((device) => [device, listEffects(device)]));
  }

  private listDevices(deviceIds: string[]): Device[] {
    return deviceIds.flatMap((id) => this.context.document.data.devices.get(id) ?? []);
  }

  private listRoomNames(devices: Device[]): string[] {
    const { data } = this.context.document;
    const names = devices.map((device) => (findPrimaryGroup(data, device) ?? device).name);
    return [...new Set(names)].sort(compareNames);
  }
}
