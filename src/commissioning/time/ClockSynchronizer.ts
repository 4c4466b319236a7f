import { observable, runInAction } from 'mobx';

import { getModelAddress } from '../../domain/devices/capabilities';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import type { Device } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import { hasMeshErrorCode } from '../../mesh/errors';
import { type IncomingMessage, type Message, STATUS_OPCODES } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import { type CancelTimer, waitFor, yieldToEventLoop } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createDeviceLink } from '../clients/deviceLink';
import { schedulerClient } from '../clients/schedulerClient';
import type { LiveState } from '../live/LiveState';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { createTimeSet, createTimeZoneSet } from './meshTime';

/** Lets the first status refresh run first, and skips connections that end at once. */
const START_DELAY_MS = 2000;
/** Replies to a group request come within 500 ms, plus the hops. */
const GROUP_REPLY_WINDOW_MS = 1000;
const UNICAST_TIMEOUT_MS = 4000;
const CONCURRENT_REQUEST_LIMIT = 4;

type TimeMessage = Message<'TIME_GET' | 'TIME_SET' | 'TIME_ZONE_SET'>;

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
          findPrimaryGroup(document.data, light)?.id === group.id && this.hasEntries(light),
      );
      if (lights.length > 0) await this.setGroupClocks(group.groupAddress, lights, signal);
    }
  }

  private async setGroupClocks(dst: number, lights: Device[], signal: AbortSignal): Promise<void> {
    const { clock, logger } = this.context;
    const getTime = (): TimeMessage => ({ opcode: 'TIME_GET', params: {} });
    const replies = await this.requestFromGroup(dst, lights, getTime, signal);
    const answeringLights = [...replies.keys()];
    const lostLights = answeringLights.filter((light) => {
      const reply = replies.get(light);
      return reply?.opcode === 'TIME_STATUS' && reply.params.time === null;
    });
    for (const light of lostLights) {
      logger.warn('Light has lost its clock', { address: light.node.unicastAddress });
      runInAction(() => this.lostIds.add(light.id));
    }

    await this.requestFromGroup(dst, answeringLights, () => createTimeSet(clock), signal);
    await this.requestFromGroup(dst, answeringLights, () => createTimeZoneSet(clock), signal);
    await forEachConcurrently(lostLights, CONCURRENT_REQUEST_LIMIT, (light) =>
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

  /** Sends to the group, then asks each light whose reply is missing. Omits lights that time out. */
  private async requestFromGroup(
    groupAddress: number,
    lights: Device[],
    createMessage: () => TimeMessage,
    signal: AbortSignal,
  ): Promise<Map<Device, IncomingMessage>> {
    const { transport, clock } = this.context;
    const replies = new Map<Device, IncomingMessage>();
    if (signal.aborted) return replies;
    const lightsByAddress = new Map(lights.map((light) => [getTimeAddress(light), light]));
    const message = createMessage();
    const unsubscribe = transport.onMessage((reply) => {
      const light = lightsByAddress.get(reply.src);
      if (light && reply.opcode === STATUS_OPCODES[message.opcode]) replies.set(light, reply);
    });
    try {
      await transport.send({ ...message, dst: groupAddress });
      await waitFor(clock, GROUP_REPLY_WINDOW_MS);
      await forEachConcurrently(lights, CONCURRENT_REQUEST_LIMIT, async (light) => {
        if (replies.has(light)) return;
        const request = { ...createMessage(), dst: getTimeAddress(light) };
        try {
          await transport.request(request, { timeoutMs: UNICAST_TIMEOUT_MS, signal });
        } catch (error) {
          if (!hasMeshErrorCode(error, 'timeout')) throw error;
        }
      });
    } finally {
      unsubscribe();
    }
    return replies;
  }

  private hasEntries(light: Device): boolean {
    const { settings } = this.context.statuses.get(light.id);
    return getLastKnownSettings(settings).list('schedule').length > 0;
  }
}

function getTimeAddress(light: Device): number {
  return getModelAddress(light, ModelId.timeServer);
}
