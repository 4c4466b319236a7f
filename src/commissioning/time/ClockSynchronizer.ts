import { reaction } from 'mobx';
import { z } from 'zod';

import { listOwnLights } from '../../domain/planning/lightProfiles';
import type { Device, Group } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { MeshTime } from '../../mesh/tables/sceneAndTime';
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
import type { TimeReference } from './ZoneClock';

/** Lets the first status refresh run first, and skips connections that end at once. */
const START_DELAY_MS = 2000;
const CONCURRENT_REARM_LIMIT = 4;
/** A smaller error is drift, which waits for the `refresh` round. */
const MAX_DRIFT_MS = 60_000;

/** `correct` sets only the groups with a lost or wrong clock, and `refresh` then sets the others. */
type Round = 'correct' | 'refresh';

/**
 * On every connection, checks and sets the clock of each light that has scheduler entries. It goes
 * group by group, since the replies to one all-nodes message would overflow the proxy.
 */
export class ClockSynchronizer {
  private readonly cleanups: Unsubscribe[];
  private cancelStart: CancelTimer | undefined;
  private abortController = new AbortController();

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
  ) {
    const { transport, document } = context;
    this.cleanups = [
      transport.onConnectionState(() => this.restart()),
      reaction(
        () => document.data.zone.timeZone,
        () => this.restart(),
      ),
    ];
    this.restart();
  }

  /** Checks every group again. Does nothing while disconnected. */
  restart(): void {
    const { transport, clock, logger } = this.context;
    this.stop();
    if (transport.getConnectionState() !== 'connected') return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.cancelStart = clock.startTimer(START_DELAY_MS, () => {
      this.runRounds(signal).catch((error: unknown) => {
        if (!signal.aborted) logger.warn('Setting the clocks failed', { error: String(error) });
      });
    });
  }

  dispose(): void {
    for (const cleanup of this.cleanups) cleanup();
    this.stop();
  }

  private stop(): void {
    this.cancelStart?.();
    this.abortController.abort();
  }

  /** A round starts after the group that it last finished, so that short visits reach every group. */
  private async runRounds(signal: AbortSignal): Promise<void> {
    const { document, clock } = this.context;
    const finishedGroupIds = new Set<string>();
    for (const round of ['correct', 'refresh'] as const) {
      const cursorKey = `clockCursor/${round}`;
      const groups = [...document.data.groups.values()];
      const lastGroupId = document.local.get(cursorKey, z.string());
      const startIndex = groups.findIndex(({ id }) => id === lastGroupId) + 1;
      for (const group of [...groups.slice(startIndex), ...groups.slice(0, startIndex)]) {
        await yieldToEventLoop(clock);
        if (signal.aborted) return;
        const members = finishedGroupIds.has(group.id) ? [] : this.listScheduledLights(group);
        if (members.length === 0) continue;
        if (await this.checkGroup(round, group, members, signal)) finishedGroupIds.add(group.id);
        if (!signal.aborted) document.local.set(cursorKey, group.id);
      }
    }
  }

  private listScheduledLights({ id }: Group): Device[] {
    return listOwnLights(this.live.getIndex(), id).filter((light) =>
      isScheduled(this.context, light),
    );
  }

  /** Returns whether it has set the whole group to the phone's time. */
  private async checkGroup(
    round: Round,
    { groupAddress }: Group,
    members: Device[],
    signal: AbortSignal,
  ): Promise<boolean> {
    const { context } = this;
    const request = createGroupRequester(context, { groupAddress, members }, signal);
    const times = new Map<Device, MeshTime | null>();
    for (const [light, reply] of await request(members, createTimeGet)) {
      const time = getReplyTime(reply) ?? null;
      times.set(light, time);
      context.zoneClock.recordTime(light, time);
    }
    const reference = await context.zoneClock.getReference();
    if (!reference) return false;
    const wrongLights = [...times].flatMap(([light, time]) =>
      needsCorrection(time, reference) ? light : [],
    );
    if (round === 'correct' && wrongLights.length === 0) return false;

    await setClocks(
      context,
      reference,
      reference.isPhoneTime ? [...times.keys()] : wrongLights,
      request,
    );
    // The outputs of a node share its clock, whichever group they are in.
    const outputs = [...new Set(wrongLights.map(({ nodeId }) => nodeId))]
      .flatMap((nodeId) => listNodeDevices(context.document.data, nodeId))
      .filter((output) => isScheduled(context, output));
    await forEachConcurrently(outputs, CONCURRENT_REARM_LIMIT, (output) =>
      this.rearmLight(output, signal),
    );
    return reference.isPhoneTime;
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

/** While the phone's time is in doubt, only a lost clock is set. */
function needsCorrection(time: MeshTime | null, reference: TimeReference): boolean {
  if (time === null) return true;
  const nowMs = reference.getTimeMs();
  const isWrong =
    Math.abs(time.timeMs - nowMs) > MAX_DRIFT_MS ||
    time.utcOffsetMinutes !== reference.timeZone.getUtcOffsetMinutes(nowMs);
  return isWrong && reference.isPhoneTime;
}
