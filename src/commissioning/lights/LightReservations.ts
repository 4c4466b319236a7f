import { DevicePlan } from '../../domain/planning/DevicePlan';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import type { LightState } from '../../domain/planning/sceneState';
import { MeshError } from '../../mesh/errors';
import { forEachConcurrently } from '../../runtime/concurrency';
import { createDeviceLink, type DeviceLink, type PlannedLink } from '../clients/deviceLink';
import type { LightControl } from '../live/LightControl';
import type { LiveState } from '../live/LiveState';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { CommandWatch } from './CommandWatch';
import { saveLightRestore } from './lightRestore';
import { readLightState, UNKNOWN_LIGHT_STATE } from './lightState';

export const CONCURRENT_LIGHT_LIMIT = 6;

export interface LightReservation {
  /** One for each light that answered. */
  links: DeviceLink[];
  unreachableCount: number;
  /** Aborts at a command for one of the lights. The holder must then `release`, which applies it. */
  signal: AbortSignal;
  /** Restores the lights. The sync engine restores those that cannot be reached now. Never rejects. */
  release(): Promise<void>;
}

interface SavedLight {
  link: PlannedLink;
  state: LightState;
  watch: CommandWatch;
}

/** Lets a preview or a calibration change a group's lights, and restores them afterwards. */
export class LightReservations {
  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
    private readonly lights: LightControl,
  ) {}

  /** Pauses the lights' sync and stores each one's `pendingRestore`. Rejects only if that write fails. */
  async reserveGroup(groupId: string): Promise<LightReservation> {
    const lights = listGroupLights(this.live.getIndex(), [groupId]).filter(
      (light) => light.node.state === 'active' && light.node.composition !== null,
    );
    const deviceIds = lights.map(({ id }) => id);
    const resumeSync = await this.sync.pauseDevices(deviceIds);
    this.lights.cancelCommands(deviceIds);

    const links: DeviceLink[] = [];
    const savedLights: SavedLight[] = [];
    const watches: CommandWatch[] = [];
    const abortController = new AbortController();
    const release = async (): Promise<void> => {
      this.lights.cancelCommands(deviceIds);
      await forEachConcurrently(savedLights, CONCURRENT_LIGHT_LIMIT, (light) =>
        this.restore(light),
      );
      for (const watch of watches) watch.dispose();
      resumeSync();
    };
    try {
      await forEachConcurrently(lights, CONCURRENT_LIGHT_LIMIT, async (light) => {
        const plan = this.sync.getPlan(light.id) ?? new DevicePlan();
        const link = { ...createDeviceLink(this.context, light), plan };
        const watch = new CommandWatch(link, () => abortController.abort());
        watches.push(watch);
        const state = await this.findState(link);
        if (state) links.push(link);
        // An existing `pendingRestore`, from another group or a failure, has the original state.
        if (this.context.statuses.get(light.id).pendingRestore) return;
        if (state || plan.isAutomatic) saveLightRestore(link, state ?? null);
        if (state) savedLights.push({ link, state, watch });
      });
    } catch (error) {
      await release();
      throw error;
    }
    const { signal } = abortController;
    return { links, unreachableCount: lights.length - links.length, signal, release };
  }

  /** Returns undefined when the light does not answer. */
  private async findState(link: PlannedLink): Promise<LightState | undefined> {
    if (this.live.getDevice(link.device.id).isOnline === false) return undefined;
    try {
      return await readLightState(link);
    } catch (error) {
      if (error instanceof MeshError) return undefined;
      throw error;
    }
  }

  private async restore({ link, state, watch }: SavedLight): Promise<void> {
    try {
      await watch.restoreLight(UNKNOWN_LIGHT_STATE, state);
    } catch (error) {
      const address = link.device.node.unicastAddress;
      this.context.logger.warn('Light is not restored yet', { address, error: String(error) });
    }
  }
}
