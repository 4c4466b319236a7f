import { reaction, when } from 'mobx';
import { z } from 'zod';

import { listOwnLights } from '../../domain/planning/lightProfiles';
import type { Device, Group } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import { hasMeshErrorCode } from '../../mesh/errors';
import { type CancelTimer, yieldToEventLoop } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createDeviceLink } from '../clients/deviceLink';
import { schedulerClient } from '../clients/schedulerClient';
import type { LiveState } from '../live/LiveState';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { correctClocks } from './correctClocks';
import { isScheduled } from './scheduledLights';
import { setClocks } from './setClocks';
import { createGroupRequester } from './timeRequests';

/** Lets the first status refresh run first, and skips connections that end at once. */
const START_DELAY_MS = 2000;
const CONCURRENT_REARM_LIMIT = 8;
/** `correct` has few requests for each group, so it needs several groups to saturate the proxy. */
const CONCURRENT_GROUP_LIMITS = { correct: 3, refresh: 1 };
/** The nodes whose clocks have been corrected, and whose entries are not written again yet. */
const UNARMED_KEY = 'unarmedNodeIds';

type Round = keyof typeof CONCURRENT_GROUP_LIMITS;

/**
 * On every connection, sets the clock of each light that has scheduler entries: first the lost and
 * wrong ones (`correct`), then all, with the next daylight saving change (`refresh`). It goes group
 * by group, since the replies to one all-nodes message would overflow the proxy.
 */
export class ClockSynchronizer {
  private readonly cleanups: Unsubscribe[];
  private cancelStart: CancelTimer | undefined;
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

  private async runRounds(signal: AbortSignal): Promise<void> {
    const { context } = this;
    const silentIds = new Set<string>();
    await this.runRound('correct', signal, async (_, lights) => {
      const silentLights = await correctClocks(context, lights, {
        signal,
        onWrongClocks: (wrongLights) => this.markUnarmed(wrongLights),
      });
      for (const { id } of silentLights) silentIds.add(id);
    });
    await this.rearmNodes(silentIds, signal);
    await this.runRound('refresh', signal, async ({ groupAddress }, members) => {
      if (this.isSuspended()) await when(() => !this.isSuspended(), { signal });
      const reference = await context.zoneClock.getReference();
      if (!reference?.isPhoneTime) return;
      const lights = members.filter(({ id }) => !silentIds.has(id));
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

  private listUnarmedNodeIds(): string[] {
    return this.context.document.local.get(UNARMED_KEY, z.array(z.string())) ?? [];
  }

  private markUnarmed(lights: Device[]): void {
    const nodeIds = new Set([...this.listUnarmedNodeIds(), ...lights.map(({ nodeId }) => nodeId)]);
    this.context.document.local.set(UNARMED_KEY, [...nodeIds]);
  }

  /** A node that does not answer stays unarmed, for the next connection. */
  private async rearmNodes(silentIds: ReadonlySet<string>, signal: AbortSignal): Promise<void> {
    const { document } = this.context;
    await forEachConcurrently(this.listUnarmedNodeIds(), CONCURRENT_REARM_LIMIT, async (nodeId) => {
      // The outputs of a node share its clock, whichever group they are in.
      const outputs = listNodeDevices(document.data, nodeId).filter((output) =>
        isScheduled(this.context, output),
      );
      for (const output of outputs) {
        if (signal.aborted || silentIds.has(output.id)) return;
        if (!(await this.rearmLight(output, signal))) return;
      }
      const otherIds = this.listUnarmedNodeIds().filter((id) => id !== nodeId);
      document.local.set(UNARMED_KEY, otherIds);
    });
  }

  /**
   * Some firmware arms an entry only when it is written, so each is written again, another phone's too.
   * Resolves to false on a timeout.
   */
  private async rearmLight(device: Device, signal: AbortSignal): Promise<boolean> {
    const link = createDeviceLink(this.context, device, { signal });
    const resumeSync = await this.sync.pauseDevices([device.id]);
    try {
      for (const entry of await schedulerClient.getEntries(link))
        await schedulerClient.setEntry(link, entry);
      return true;
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout')) throw error;
      return false;
    } finally {
      resumeSync();
    }
  }
}
