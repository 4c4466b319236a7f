import { listLightModels } from '../../domain/planning/lightInputs';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import type { LightState } from '../../domain/planning/sceneState';
import type { Device, Group } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { resetRegulators } from '../calibration/resetRegulators';
import { createDeviceLink, type PlannedLink } from '../clients/deviceLink';
import { invalidateCapturedCct } from '../scenes/invalidateScenesOnCctChange';
import { isSyncable } from '../sync/SyncEngine';
import type { ConfirmedWrite, ZoneContext } from '../zoneContext';
import type { LightingEngines } from './engines';
import { findCurrentCurveEntry, followCurve } from './followCurve';
import { CONCURRENT_LIGHT_LIMIT } from './LightReservations';
import { applyRoomState, chooseReference, readRoomState } from './matchRoom';

const POLL_INTERVAL_MS = 500;

/** What has been written in a group since its lights were last matched. */
interface RoomChanges {
  joinedIds: Set<string>;
  /** The lights that have received the current entry of their curve, perhaps long after its edit. */
  newCurveIds: Set<string>;
  hasEditedCurve: boolean;
  hasNewRegulator: boolean;
}

/** Once a room's settings are saved, brings its lights to a new curve, and newcomers to the others' state. */
export class RoomMatcher {
  private readonly changesByGroup = new Map<string, RoomChanges>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: LightingEngines,
    /** Matching waits while this returns true, so that a new room's lights count as joining together. */
    private readonly isSuspended: () => boolean,
  ) {
    this.subscriptions = [
      context.confirmedWrites.subscribe((write) => this.recordWrite(write)),
      context.document.onChange(({ origin, changed }) => {
        for (const { collection, id } of origin === 'edit' ? changed : []) {
          if (collection === 'circadian') this.getChanges(id).hasEditedCurve = true;
        }
      }),
    ];
  }

  dispose(): void {
    this.abortController.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private recordWrite({ device, setting }: ConfirmedWrite): void {
    const group = findPrimaryGroup(this.context.document.data, device);
    if (!group) return;
    if (setting.kind === 'lcProperty' && setting.property === 'regulatorKiu') {
      this.getChanges(group.id).hasNewRegulator = true;
    }
    if (setting.kind === 'schedule') {
      const entry = findCurrentCurveEntry(this.context, this.engines.live.getIndex(), device);
      if (entry?.secondOfDay === setting.secondOfDay)
        this.getChanges(group.id).newCurveIds.add(device.id);
    }
    const isJoining =
      setting.kind === 'subscription' &&
      setting.address === group.groupAddress &&
      setting.modelId === listLightModels(device)[0]?.modelId;
    if (isJoining) this.getChanges(group.id).joinedIds.add(device.id);
  }

  /** The first change of a group starts its matching. */
  private getChanges(groupId: string): RoomChanges {
    const pending = this.changesByGroup.get(groupId);
    if (pending) return pending;
    const changes = {
      joinedIds: new Set<string>(),
      newCurveIds: new Set<string>(),
      hasEditedCurve: false,
      hasNewRegulator: false,
    };
    this.changesByGroup.set(groupId, changes);
    this.matchWhenSaved(groupId, changes).catch((error: unknown) =>
      this.context.logger.info('Room was not matched', { error: String(error) }),
    );
    return changes;
  }

  private async matchWhenSaved(groupId: string, changes: RoomChanges): Promise<void> {
    const { clock, document } = this.context;
    do {
      await waitFor(clock, POLL_INTERVAL_MS);
      if (this.abortController.signal.aborted) return;
    } while (this.isSuspended());
    await this.engines.sync.waitForDevices(this.listLights(groupId).map(({ id }) => id));
    this.changesByGroup.delete(groupId);

    const group = document.data.groups.get(groupId);
    if (!group || this.abortController.signal.aborted) return;
    await this.matchLights(group, changes);
    const isRegulated = changes.hasNewRegulator || changes.joinedIds.size > 0;
    if (isRegulated && group.calibration) await resetRegulators(this.context, group);
  }

  private async matchLights(group: Group, changes: RoomChanges): Promise<void> {
    const { joinedIds, newCurveIds, hasEditedCurve } = changes;
    const links = this.listLights(group.id).flatMap((light) => this.createLink(light) ?? []);
    const peers = links.filter(({ device }) => !joinedIds.has(device.id));
    const joined = links.filter(({ device }) => joinedIds.has(device.id));

    const followers = (peers.length > 0 ? peers : joined).filter(
      ({ device }) => hasEditedCurve || newCurveIds.has(device.id),
    );
    await this.changeLights(followers, (link) => followCurve(link, this.engines.live.getIndex()));

    const states = new Map<PlannedLink, Promise<LightState>>();
    await this.changeLights(joined, async (link) => {
      const reference = chooseReference(link, peers);
      if (!reference) return;
      const state = states.get(reference) ?? readRoomState(reference);
      states.set(reference, state);
      await applyRoomState(link, reference, await state);
      invalidateCapturedCct(this.context, this.engines, link.device.id);
    });
  }

  /** A light that fails does not stop the others. */
  private changeLights(
    links: PlannedLink[],
    changeLight: (link: PlannedLink) => Promise<void>,
  ): Promise<void> {
    return forEachConcurrently(links, CONCURRENT_LIGHT_LIMIT, async (link) => {
      const resumeSync = await this.engines.sync.pauseDevices([link.device.id]);
      try {
        await changeLight(link);
      } catch (error) {
        const fields = { address: link.device.node.unicastAddress, error: String(error) };
        this.context.logger.info('Light was not matched to its room', fields);
      } finally {
        resumeSync();
      }
    });
  }

  private listLights(groupId: string): Device[] {
    const { data } = this.context.document;
    return listGroupLights(this.engines.live.getIndex(), [groupId]).filter(
      (light) => isSyncable(light) && findPrimaryGroup(data, light)?.id === groupId,
    );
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
