import type { Device } from '../../domain/schemas';
import { MeshError } from '../../mesh/errors';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { LightControl } from '../live/LightControl';
import type { LiveState } from '../live/LiveState';
import { DevicePlan } from '../../domain/planning/DevicePlan';
import type { DeviceLink } from '../sync/settingKind';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import { driveLight, type LightState, readLightState, UNKNOWN_LIGHT_STATE } from './lightState';
import {
  deleteRestoreRecord,
  hasRestoreRecord,
  saveRestoreRecord,
  saveReturnToAutomaticRecord,
} from './restoreKind';

export const CONCURRENT_LIGHT_LIMIT = 6;

export interface LightReservation {
  /** One for each light that answered. */
  links: DeviceLink[];
  unreachableCount: number;
  /** Restores the lights. The sync engine restores those that cannot be reached now. Never rejects. */
  release(): Promise<void>;
}

interface SavedLight {
  link: DeviceLink;
  state: LightState;
  restoreKey: string;
}

/** Lets a preview or a calibration drive a group's lights, and restores them afterwards. */
export class LightReservations {
  private reservationCount = 0;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
    private readonly lights: LightControl,
  ) {}

  get hasReservations(): boolean {
    return this.reservationCount > 0;
  }

  /** Pauses the sync of the lights and stores their state. Rejects only when that cannot be stored. */
  async reserveGroup(groupId: string): Promise<LightReservation> {
    const lights = listGroupLights(this.live.getIndex(), [groupId]).filter(
      (light) => light.node.state === 'active' && light.node.composition !== null,
    );
    const deviceIds = lights.map(({ id }) => id);
    this.reservationCount += 1;
    const resumeSync = await this.sync.pauseDevices(deviceIds);
    this.lights.cancelCommands(deviceIds);

    const links: DeviceLink[] = [];
    const savedLights: SavedLight[] = [];
    const release = async (): Promise<void> => {
      this.lights.cancelCommands(deviceIds);
      await forEachConcurrently(savedLights, CONCURRENT_LIGHT_LIMIT, (light) =>
        this.restore(light),
      );
      this.reservationCount -= 1;
      resumeSync();
    };
    try {
      await forEachConcurrently(lights, CONCURRENT_LIGHT_LIMIT, async (light) => {
        const link = this.createLink(light);
        const state = await this.findState(link);
        if (state) links.push(link);
        // An earlier record, from the light's other group or from a failure, holds the original state.
        if (hasRestoreRecord(link)) return;
        if (state) savedLights.push({ link, state, restoreKey: saveRestoreRecord(link, state) });
        else saveReturnToAutomaticRecord(link);
      });
    } catch (error) {
      await release();
      throw error;
    }
    return { links, unreachableCount: lights.length - links.length, release };
  }

  private createLink(device: Device): DeviceLink {
    const { context } = this;
    return {
      context,
      device,
      plan: this.sync.getPlan(device.id) ?? new DevicePlan(),
      request: (message) => context.transport.request(message),
    };
  }

  /** Returns undefined when the light does not answer. */
  private async findState(link: DeviceLink): Promise<LightState | undefined> {
    if (this.live.getDevice(link.device.id).isOnline === false) return undefined;
    try {
      return await readLightState(link);
    } catch (error) {
      if (error instanceof MeshError) return undefined;
      throw error;
    }
  }

  private async restore({ link, state, restoreKey }: SavedLight): Promise<void> {
    try {
      await driveLight(link, UNKNOWN_LIGHT_STATE, state);
      deleteRestoreRecord(link, restoreKey);
    } catch (error) {
      const address = link.device.node.unicastAddress;
      this.context.logger.warn('Light is not restored yet', { address, error: String(error) });
    }
  }
}
