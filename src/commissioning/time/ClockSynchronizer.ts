import { reaction, when } from 'mobx';
import { z } from 'zod';

import { listOwnLights } from '../../domain/planning/lightProfiles';
import type { Device, Group } from '../../domain/records/schemas';
import { type CancelTimer, yieldToEventLoop } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { LiveState } from '../live/LiveState';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { correctClocks } from './correctClocks';
import { restartTimers } from './restartTimers';
import { isScheduled } from './scheduledLights';
import { setClocks } from './setClocks';
import { createGroupRequester } from './timeRequests';

/** Lets the first status refresh run first, and skips connections that end at once. */
const START_DELAY_MS = 2000;
const RETRY_INTERVAL_MS = 30_000;
const CONCURRENT_RESTART_LIMIT = 8;
/** `correct` has few requests for each group, so it needs several groups to saturate the proxy. */
const CONCURRENT_GROUP_LIMITS = { correct: 3, refresh: 1 };

type Round = keyof typeof CONCURRENT_GROUP_LIMITS;

/**
 * On every connection, sets the clock of each light that has scheduler entries: first the lost and
 * wrong ones (`correct`), then all, with the next daylight saving change (`refresh`). It goes group
 * by group, since the replies to one all-nodes message would overflow the proxy.
 */
export class ClockSynchronizer {
  private readonly cleanups: Unsubscribe[];
  private cancelTimer: CancelTimer | undefined;
  private abortController = new AbortController();

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
    /** Observable. The `refresh` round waits while it returns true, which leaves the proxy to other work. */
    private readonly isSuspended: () => boolean,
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
    const { transport, clock } = this.context;
    this.stop();
    if (transport.getConnectionState() !== 'connected') return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.cancelTimer = clock.startTimer(START_DELAY_MS, () => {
      this.runRounds(signal).catch((error: unknown) => this.logFailure(error, signal));
    });
  }

  dispose(): void {
    for (const cleanup of this.cleanups) cleanup();
    this.stop();
  }

  private stop(): void {
    this.cancelTimer?.();
    this.abortController.abort();
  }

  private async runRounds(signal: AbortSignal): Promise<void> {
    const { context } = this;
    const silentNodeIds = new Set<string>();
    await this.runRound('correct', signal, async (_, lights) => {
      for (const { nodeId } of await correctClocks(context, lights, signal))
        silentNodeIds.add(nodeId);
    });
    const nodeIds = this.listPendingNodeIds().filter((id) => !silentNodeIds.has(id));
    await forEachConcurrently(nodeIds, CONCURRENT_RESTART_LIMIT, (nodeId) =>
      restartTimers(context, this.sync, nodeId, { signal, setsClock: false }),
    );
    this.scheduleRetry(signal);
    await this.runRound('refresh', signal, async ({ groupAddress }, members) => {
      if (this.isSuspended()) await when(() => !this.isSuspended(), { signal });
      const reference = await context.zoneClock.getReference();
      if (!reference?.isPhoneTime) return;
      const lights = members.filter(({ nodeId }) => !silentNodeIds.has(nodeId));
      const request = createGroupRequester(context, { groupAddress, members }, signal);
      await setClocks(context, reference, lights, request);
    });
  }

  /** A round starts after the group that it last finished, so that short visits reach every group. */
  private async runRound(
    round: Round,
    signal: AbortSignal,
    processGroup: (group: Group, lights: Device[]) => Promise<void>,
  ): Promise<void> {
    const { document, clock } = this.context;
    const cursorKey = `clockCursor/${round}`;
    const groups = [...document.data.groups.values()];
    const lastGroupId = document.local.get(cursorKey, z.string());
    const startIndex = groups.findIndex(({ id }) => id === lastGroupId) + 1;
    const orderedGroups = [...groups.slice(startIndex), ...groups.slice(0, startIndex)];
    await forEachConcurrently(orderedGroups, CONCURRENT_GROUP_LIMITS[round], async (group) => {
      await yieldToEventLoop(clock);
      const lights = signal.aborted ? [] : this.listScheduledLights(group);
      if (lights.length === 0) return;
      await processGroup(group, lights);
      if (!signal.aborted) document.local.set(cursorKey, group.id);
    });
  }

  private listScheduledLights({ id }: Group): Device[] {
    return listOwnLights(this.live.getIndex(), id).filter((light) =>
      isScheduled(this.context, light),
    );
  }

  private listPendingNodeIds(): string[] {
    const { document, findings } = this.context;
    return [...document.data.nodes.keys()].filter((id) => {
      const { timersPending, noResponse } = findings.get(id);
      return timersPending && !noResponse;
    });
  }

  /** For the nodes that timed out, and those whose clock a check or a write has restored since. */
  private scheduleRetry(signal: AbortSignal): void {
    if (signal.aborted) return;
    const { context, sync } = this;
    this.cancelTimer = context.clock.startTimer(RETRY_INTERVAL_MS, () => {
      void forEachConcurrently(this.listPendingNodeIds(), CONCURRENT_RESTART_LIMIT, (nodeId) =>
        restartTimers(context, sync, nodeId, { signal, setsClock: true }).catch((error: unknown) =>
          this.logFailure(error, signal),
        ),
      ).then(() => this.scheduleRetry(signal));
    });
  }

  private logFailure(error: unknown, signal: AbortSignal): void {
    if (!signal.aborted)
      this.context.logger.warn('Setting the clocks failed', { error: String(error) });
  }
}
