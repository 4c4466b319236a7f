import { listCalibratedGroups } from '../../domain/planning/daylightLimitations';
import { listLightModels } from '../../domain/planning/lightInputs';
import { listOwnLights } from '../../domain/planning/lightProfiles';
import { needsRegulatorCheck } from '../../domain/planning/outdoorRooms';
import type { LightState } from '../../domain/planning/sceneState';
import type { Device } from '../../domain/records/schemas';
import { findPrimaryGroup, findRow } from '../../domain/records/selectors';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { checkPhotocellLight } from '../calibration/checkPhotocellLight';
import { resetRegulators } from '../calibration/resetRegulators';
import { createDeviceLink, type PlannedLink } from '../clients/deviceLink';
import { invalidateCapturedCct } from '../scenes/invalidateScenesOnCctChange';
import { isSyncable } from '../sync/SyncEngine';
import type { ConfirmedWrite, ZoneContext } from '../zoneContext';
import { CommandWatch } from './CommandWatch';
import type { LightingEngines } from './engines';
import { findCurrentCurveEntry } from './followCurve';
import { changesPresentHour, findScheduledState } from './followSchedule';
import { CONCURRENT_LIGHT_LIMIT } from './LightReservations';
import { readLightState } from './lightState';
import { adaptRoomState, chooseReference, readRoomState } from './matchRoom';

const POLL_INTERVAL_MS = 500;

type FindTarget = (link: PlannedLink, current: LightState) => Promise<LightState | undefined>;

/**
 * Once a room's settings are saved, brings its lights to a new schedule, and newcomers to the others' state.
 * A light that cannot be matched then is tried again after its next write, and at the next connection.
 */
export class RoomMatcher {
  /** The groups whose matching has been requested and has not started. */
  private readonly waitingGroupIds = new Set<string>();
  private readonly newRegulatorGroupIds = new Set<string>();
  /** The lights that have yet to be brought to their curve, their hour's settings, or day or night. */
  private readonly newScheduleLightIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: LightingEngines,
    /** Matching waits while this returns true, so that a new room's lights count as joining together. */
    private readonly isSuspended: () => boolean,
  ) {
    const { confirmedWrites, document, transport } = context;
    this.subscriptions = [
      confirmedWrites.subscribe((write) => this.recordWrite(write)),
      document.onChange(({ origin, changed }) => {
        for (const { collection, id } of origin === 'edit' ? changed : []) {
          if (collection === 'circadian') this.followSchedule(id);
        }
      }),
      transport.onConnectionState((state) => {
        if (state === 'connected') void this.requestDueMatchings();
      }),
    ];
  }

  dispose(): void {
    this.abortController.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** Brings the group's lights to what their schedule gives for this hour. */
  followSchedule(groupId: string): void {
    for (const { id } of this.listLights(groupId)) this.newScheduleLightIds.add(id);
    this.requestMatching(groupId);
  }

  private recordWrite({ device, setting }: ConfirmedWrite): void {
    const group = findPrimaryGroup(this.context.document.data, device);
    if (!group) return;
    const startsRegulating =
      (setting.kind === 'lcProperty' && setting.property === 'regulatorKiu') ||
      (setting.kind === 'subscription' &&
        setting.address === findRow(this.context.document.data, device)?.sensorAddress);
    if (startsRegulating) this.newRegulatorGroupIds.add(group.id);
    if (setting.kind === 'schedule') {
      const entry = findCurrentCurveEntry(this.context, this.engines.live.getIndex(), device);
      if (entry?.secondOfDay === setting.secondOfDay) this.newScheduleLightIds.add(device.id);
    }
    if (changesPresentHour(group, this.engines.sync.getPlan(device.id), setting)) {
      this.newScheduleLightIds.add(device.id);
    }
    const isJoining =
      !group.duskToDawn &&
      setting.kind === 'subscription' &&
      setting.address === group.groupAddress &&
      setting.modelId === listLightModels(device)[0]?.modelId;
    if (isJoining) this.context.statuses.update(device.id, { needsRoomState: true });
    this.requestMatchingIfDue(device);
  }

  private needsRoomState({ id }: Device): boolean {
    return this.context.statuses.get(id).needsRoomState === true;
  }

  /** The sync engine loads the statuses in batches, so this waits for it. */
  private async requestDueMatchings(): Promise<void> {
    await this.engines.sync.waitForZone();
    if (this.abortController.signal.aborted) return;
    for (const device of this.context.document.data.devices.values())
      this.requestMatchingIfDue(device);
  }

  private requestMatchingIfDue(device: Device): void {
    const group = findPrimaryGroup(this.context.document.data, device);
    if (!group) return;
    const isDue =
      this.newRegulatorGroupIds.has(group.id) ||
      this.newScheduleLightIds.has(device.id) ||
      this.needsRoomState(device) ||
      (group.duskToDawn !== undefined && needsRegulatorCheck(this.engines.live.getIndex(), device));
    if (isDue) this.requestMatching(group.id);
  }

  private requestMatching(groupId: string): void {
    if (this.waitingGroupIds.has(groupId)) return;
    this.waitingGroupIds.add(groupId);
    this.matchWhenIdle(groupId).catch((error: unknown) =>
      this.context.logger.info('Room was not matched', { error: String(error) }),
    );
  }

  private async matchWhenIdle(groupId: string): Promise<void> {
    const { clock, document, transport } = this.context;
    const { sync } = this.engines;
    const listLightIds = (): string[] => this.listLights(groupId).map(({ id }) => id);
    // A preview, a calibration or a walk test pauses the sync of the lights that it has changed.
    do {
      await waitFor(clock, POLL_INTERVAL_MS);
      if (!this.isSuspended()) await sync.waitForDevices(listLightIds());
      if (this.abortController.signal.aborted) return;
    } while (this.isSuspended() || listLightIds().some((id) => sync.isPaused(id)));
    this.waitingGroupIds.delete(groupId);
    if (transport.getConnectionState() !== 'connected') return;

    const hasNewRegulator = this.newRegulatorGroupIds.delete(groupId);
    const links = this.listLights(groupId).flatMap((light) => this.createLink(light) ?? []);
    const joined = links.filter(({ device }) => this.needsRoomState(device));
    const peers = links.filter((link) => !joined.includes(link));
    await this.bringToSchedule(peers.length > 0 ? peers : joined);
    await this.bringToRoom(joined, peers);
    await this.checkRegulators(links);

    if (!hasNewRegulator && joined.length === 0) return;
    const calibrated = listCalibratedGroups(document.data, groupId);
    await Promise.all(calibrated.map((each) => resetRegulators(this.context, each)));
  }

  private async bringToSchedule(links: PlannedLink[]): Promise<void> {
    const followers = links.filter(({ device }) => this.newScheduleLightIds.has(device.id));
    for (const { device } of followers) this.newScheduleLightIds.delete(device.id);
    const changedIds = await this.changeLights(followers, async (link, current) =>
      findScheduledState(link, this.engines.live.getIndex(), current),
    );
    for (const { device } of followers) {
      if (!changedIds.includes(device.id)) this.newScheduleLightIds.add(device.id);
    }
  }

  private async bringToRoom(joined: PlannedLink[], peers: PlannedLink[]): Promise<void> {
    const { statuses } = this.context;
    if (peers.length === 0) {
      const joinedIds = joined.map(({ device }) => device.id);
      return statuses.updateAll(joinedIds, { needsRoomState: undefined });
    }
    const states = new Map<PlannedLink, Promise<LightState>>();
    const changedIds = await this.changeLights(joined, async (link, current) => {
      const reference = chooseReference(link, peers);
      if (!reference) return undefined;
      const state = states.get(reference) ?? readRoomState(reference);
      states.set(reference, state);
      return adaptRoomState(link, current, reference, await state);
    });
    statuses.updateAll(changedIds, { needsRoomState: undefined });
    for (const id of changedIds) {
      this.newScheduleLightIds.delete(id);
      invalidateCapturedCct(this.context, this.engines, id);
    }
  }

  private async checkRegulators(links: PlannedLink[]): Promise<void> {
    const index = this.engines.live.getIndex();
    const unchecked = links.filter(({ device }) => needsRegulatorCheck(index, device));
    await this.changeLights(unchecked, async (link) => {
      await checkPhotocellLight(link, this.abortController.signal);
      return undefined;
    });
  }

  /** Returns the IDs of the lights that did not fail. A command that arrives meanwhile wins. */
  private async changeLights(links: PlannedLink[], findTarget: FindTarget): Promise<string[]> {
    const changedIds: string[] = [];
    const watched = links.map((link) => ({ link, watch: new CommandWatch(link) }));
    await forEachConcurrently(watched, CONCURRENT_LIGHT_LIMIT, async ({ link, watch }) => {
      try {
        await this.engines.sync.runBeforeSync(link.device.id, async () => {
          const current = await readLightState(link);
          const target = await findTarget(link, current);
          if (target) await watch.restoreLight(current, target);
        });
        changedIds.push(link.device.id);
      } catch (error) {
        const fields = { address: link.device.node.unicastAddress, error: String(error) };
        this.context.logger.info('Light was not matched to its room', fields);
      } finally {
        watch.dispose();
      }
    });
    return changedIds;
  }

  private listLights(groupId: string): Device[] {
    return listOwnLights(this.engines.live.getIndex(), groupId).filter(isSyncable);
  }

  /** Undefined for a light that is offline, unsaved, or changed by an operation. */
  private createLink(light: Device): PlannedLink | undefined {
    const { sync, live } = this.engines;
    const plan = sync.getPlan(light.id);
    const isReady =
      sync.getProgress(light.id).status === 'saved' &&
      live.getDevice(light.id).isOnline !== false &&
      !this.context.statuses.get(light.id).pendingRestore;
    if (!plan || !isReady) return undefined;
    const { signal } = this.abortController;
    return { ...createDeviceLink(this.context, light, { signal }), plan };
  }
}
