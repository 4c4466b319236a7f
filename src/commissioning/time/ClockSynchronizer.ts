import { observable, runInAction } from 'mobx';

import { listGroupLights } from '../../domain/planning/lightProfiles';
import type { Device } from '../../domain/records/schemas';
import { findPrimaryGroup, listNodeDevices } from '../../domain/records/selectors';
import { hasMeshErrorCode } from '../../mesh/errors';
import { type CancelTimer, yieldToEventLoop } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createDeviceLink } from '../clients/deviceLink';
import { schedulerClient } from '../clients/schedulerClient';
import type { LiveState } from '../live/LiveState';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { isScheduled } from './scheduledLights';
import { setClocks } from './setClocks';
import { createGroupRequester, createTimeGet, getReplyTime } from './timeRequests';

/** Lets the first status refresh run first, and skips connections that end at once. */
const START_DELAY_MS = 2000;
const CONCURRENT_REARM_LIMIT = 4;

/**
 * On every connection, checks and sets the clock of each light that has scheduler entries. It goes
 * group by group, since the replies to one all-nodes message would overflow the proxy.
 */
export class ClockSynchronizer {
  private readonly lostIds = observable.set<string>();
  private readonly unsubscribe: Unsubscribe;
  private cancelStart: CancelTimer | undefined;
  private abortController = new AbortController();

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
  ) {
    this.unsubscribe = context.transport.onConnectionState(() => this.restart());
    this.restart();
  }

  /** The lights whose Time Status had no time, so that their schedule was not running. */
  get lostClockDeviceIds(): string[] {
    return [...this.lostIds].filter((id) => this.context.document.data.devices.has(id));
  }

  dismissLostClocks(): void {
    runInAction(() => this.lostIds.clear());
  }

  dispose(): void {
    this.unsubscribe();
    this.stop();
  }

  private stop(): void {
    this.cancelStart?.();
    this.abortController.abort();
  }

  private restart(): void {
    const { transport, clock, logger } = this.context;
    this.stop();
    if (transport.getConnectionState() !== 'connected') return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.cancelStart = clock.startTimer(START_DELAY_MS, () => {
      this.setClocks(signal).catch((error: unknown) => {
        if (!signal.aborted) logger.warn('Setting the clocks failed', { error: String(error) });
      });
    });
  }

  private async setClocks(signal: AbortSignal): Promise<void> {
    const { document, clock } = this.context;
    for (const group of [...document.data.groups.values()]) {
      await yieldToEventLoop(clock);
      const lights = listGroupLights(this.live.getIndex(), [group.id]).filter(
        (light) =>
          findPrimaryGroup(document.data, light)?.id === group.id &&
          isScheduled(this.context, light),
      );
      if (lights.length > 0) await this.setGroupClocks(group.groupAddress, lights, signal);
    }
  }

  private async setGroupClocks(
    groupAddress: number,
    members: Device[],
    signal: AbortSignal,
  ): Promise<void> {
    const { context } = this;
    const request = createGroupRequester(context, { groupAddress, members }, signal);
    const replies = await request(members, createTimeGet);
    const lostLights = members
      .filter((light) => getReplyTime(replies.get(light)) === null)
      .flatMap(({ nodeId }) => listNodeDevices(context.document.data, nodeId))
      .filter((light) => isScheduled(context, light));
    for (const light of lostLights) {
      context.logger.warn('Light has lost its clock', { address: light.node.unicastAddress });
      runInAction(() => this.lostIds.add(light.id));
    }

    await setClocks(context, [...replies.keys()], request);
    await forEachConcurrently([...new Set(lostLights)], CONCURRENT_REARM_LIMIT, (light) =>
      this.rearmLight(light, signal),
    );
  }

  /** Some firmware arms an entry only when it is written, so each is written again, another phone's too. */
  private async rearmLight(device: Device, signal: AbortSignal): Promise<void> {
    const link = createDeviceLink(this.context, device, { signal });
    const resumeSync = await this.sync.pauseDevices([device.id]);
    try {
      for (const entry of await schedulerClient.getEntries(link))
        await schedulerClient.setEntry(link, entry);
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout')) throw error;
    } finally {
      resumeSync();
    }
  }
}
