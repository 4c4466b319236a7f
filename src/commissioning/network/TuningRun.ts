import { compareStructural } from 'mobx';

import { chooseTuning } from '../../domain/network/chooseTuning';
import type { SurveyConditions } from '../../domain/network/partitionProbes';
import { isEmptyRound, planRound } from '../../domain/network/planRound';
import {
  createRadioGraph,
  type Probe,
  type RadioGraph,
  type RadioNode,
} from '../../domain/network/radioGraph';
import { recordCutOffs, recordLinks } from '../../domain/network/surveyEdits';
import {
  enableRelays,
  getTuning,
  isTuned,
  putTuning,
  updateSurvey,
} from '../../domain/network/tuning';
import { createZoneIndex } from '../../domain/planning/zoneIndex';
import type { Tuning } from '../../domain/records/schemas';
import type { ZoneChange } from '../../domain/records/zoneData';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import { createCancelledError, ignoreTimeout } from '../../mesh/errors';
import type { MeshTransport } from '../../mesh/transport';
import { waitFor, yieldToEventLoop } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import { runSteps } from '../../runtime/steps';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { countReplyHops } from './countReplyHops';
import { listAnsweringNodes } from './listAnsweringNodes';
import { CONCURRENT_REQUEST_COUNT, measureLinks } from './measureLinks';
import type { TrafficMonitor } from './TrafficMonitor';

const POLL_INTERVAL_MS = 250;
/** Keeps one task under 50 ms without a JIT. */
const LINKS_PER_COMMIT = 40;
const RELAY_FEATURE = { kind: 'feature', feature: 'relay' } as const;

export type TuningStage = 'postponed' | 'measuring' | 'saving' | 'verifying';

export interface TuningHost {
  signal: AbortSignal;
  /** The IDs of the nodes that could not be measured. The run adds to them, and leaves them out. */
  failedNodeIds: Set<string>;
  traffic: TrafficMonitor;
  /** True while other work needs the proxy. */
  isSuspended(): boolean;
  onStage(stage: TuningStage): void;
}

/**
 * Measures what the zone's survey lacks, and brings the relays and TTLs in line with it. Each commit
 * leaves the zone with at least the relays that it needs, so a run may end at any point.
 */
export class TuningRun {
  private readonly hopCounts = new Map<number, number>();
  private readonly conditions: SurveyConditions = {
    isAvailable: ({ id, isManaged }) => isManaged && !this.host.failedNodeIds.has(id),
    getHopCount: ({ address }) => this.hopCounts.get(address) ?? Infinity,
  };

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly host: TuningHost,
  ) {}

  /** Sends nothing in a zone that is tuned. Rejects with a `MeshError` when aborted or disconnected. */
  async run(): Promise<void> {
    const { document, clock } = this.context;
    await this.sync.waitForZone();
    // The reads that follow adding or connecting come first.
    await this.waitWhile(() => this.host.isSuspended() || this.host.traffic.hasRecentReply);
    for (;;) {
      const graph = await this.completeSurvey();
      const maxHopCount = Math.max(0, ...[...this.hopCounts.values()].filter(Number.isFinite));
      const index = createZoneIndex(document.data);
      const target = await runSteps(clock, chooseTuning(index, graph, maxHopCount));
      const current = getTuning(document.data);
      const isApplied = isTuned(document.data) && compareStructural(target, current);
      if (isApplied && target.unverifiedAddresses.length === 0) return;

      const nonRelayAddresses = new Set(target.nonRelayAddresses);
      const widened = enableRelays(
        {
          ...current,
          defaultTtl: target.defaultTtl,
        },
        (address) => !nonRelayAddresses.has(address),
      );
      if (!compareStructural(widened, current)) {
        await this.saveTuning(widened);
        // More relays, or a higher TTL, may reach the nodes that failed.
        this.host.failedNodeIds.clear();
      } else if (await this.confirmRelays(graph, target)) {
        await this.saveTuning(target);
        await this.verifyReachability(graph);
      } else {
        return;
      }
    }
  }

  private readonly request: MeshTransport['request'] = async (message) => {
    const { transport, statuses, document } = this.context;
    await this.waitWhile(this.host.isSuspended);
    const reply = await transport.request(message, {
      priority: 'background',
      signal: this.host.signal,
    });
    const device = document.findDeviceByAddress(message.dst);
    const hopCount = (device && countReplyHops(statuses.get(device.id), reply)) ?? Infinity;
    this.hopCounts.set(
      message.dst,
      Math.min(hopCount, this.hopCounts.get(message.dst) ?? Infinity),
    );
    return reply;
  };

  private async waitWhile(isBlocked: () => boolean): Promise<void> {
    const { signal } = this.host;
    while (!signal.aborted && isBlocked()) await waitFor(this.context.clock, POLL_INTERVAL_MS);
    this.throwIfAborted();
  }

  private throwIfAborted(): void {
    if (this.host.signal.aborted) throw createCancelledError();
  }

  private commit(changes: ZoneChange[]): void {
    this.throwIfAborted();
    this.context.document.commit(changes);
  }

  private async completeSurvey(): Promise<RadioGraph> {
    const { clock, document } = this.context;
    for (;;) {
      const graph = await runSteps(clock, createRadioGraph(document.data));
      const round = await runSteps(clock, planRound(graph, this.conditions));
      if (isEmptyRound(round)) return graph;
      this.commit(
        round.newRelays.map(({ id }) => updateSurvey(document.data, id, { isRelay: true })),
      );
      if (round.probes.length > 0) await this.measureRound(round.probes);
    }
  }

  /** Stores nothing that was measured on crowded air. */
  private async measureRound(probes: Probe[]): Promise<void> {
    const { traffic, failedNodeIds, onStage } = this.host;
    if (traffic.isCrowded) onStage('postponed');
    await this.waitWhile(() => traffic.isCrowded);
    onStage('measuring');
    const waitForQuiet = (): Promise<void> => this.waitWhile(() => traffic.hasRecentReply);
    const link = { request: this.request, waitForQuiet };
    const { results, failedNodes } = await measureLinks(this.context, link, probes);
    if (traffic.isCrowded) return;
    for (const { id } of failedNodes) failedNodeIds.add(id);
    const { clock, document } = this.context;
    for (let start = 0; start < results.length; start += LINKS_PER_COMMIT) {
      this.commit(recordLinks(document.data, results.slice(start, start + LINKS_PER_COMMIT)));
      await yieldToEventLoop(clock);
    }
  }

  /** Each relay that is enabled can bring further nodes into reach, so it retries while that helps. */
  private async saveTuning(tuning: Tuning): Promise<void> {
    await this.waitWhile(this.host.isSuspended);
    this.host.onStage('saving');
    this.commit([putTuning(tuning)]);
    let { failed } = await this.sync.waitForZone();
    for (let previous = Infinity; failed > 0 && failed < previous;) {
      previous = failed;
      this.sync.retry();
      ({ failed } = await this.sync.waitForZone());
    }
  }

  /**
   * Whether each chosen relay has confirmed that it relays. Before `target` disables any others they are
   * also read, since a phone that has not merged with this one may have disabled them.
   */
  private async confirmRelays({ nodes }: RadioGraph, target: Tuning): Promise<boolean> {
    const relays = nodes.filter(({ isRelay }) => isRelay);
    const readRelays = target.unverifiedAddresses.length > 0 ? relays : [];
    await forEachConcurrently(readRelays, CONCURRENT_REQUEST_COUNT, async ({ id, address }) => {
      const reply = await ignoreTimeout(
        this.request({ dst: address, opcode: 'CONFIG_RELAY_GET', params: {} }),
      );
      if (reply?.params.isEnabled === false) this.sync.invalidate(id, [RELAY_FEATURE]);
    });
    await this.sync.waitForDevices(relays.map(({ id }) => id));
    return relays.every(({ id }) =>
      getLastKnownSettings(this.context.statuses.get(id).settings).getValue(RELAY_FEATURE),
    );
  }

  private async listSilentNodes(nodes: RadioNode[]): Promise<RadioNode[]> {
    const answeringNodes = await listAnsweringNodes(
      nodes,
      CONCURRENT_REQUEST_COUNT,
      ({ address }) => this.request({ dst: address, opcode: 'CONFIG_DEFAULT_TTL_GET', params: {} }),
    );
    this.throwIfAborted();
    return nodes.filter((node) => !answeringNodes.includes(node));
  }

  /** Undoes the last change of the relays if a node is silent. One that then answers was cut off by it. */
  private async verifyReachability({ nodes }: RadioGraph): Promise<void> {
    const { document, logger } = this.context;
    const { failedNodeIds } = this.host;
    const tuning = getTuning(document.data);
    if (tuning.unverifiedAddresses.length === 0) return;
    this.host.onStage('verifying');
    const suspects = await this.listSilentNodes(nodes.filter(({ id }) => !failedNodeIds.has(id)));
    const lostNodes = await this.listSilentNodes(suspects);
    if (lostNodes.length === 0)
      return this.commit([putTuning({ ...tuning, unverifiedAddresses: [] })]);

    const unverifiedAddresses = new Set(tuning.unverifiedAddresses);
    await this.saveTuning(enableRelays(tuning, (address) => unverifiedAddresses.has(address)));
    for (const { id } of await this.listSilentNodes(lostNodes)) failedNodeIds.add(id);
    const cutOffNodes = lostNodes.filter(({ id }) => !failedNodeIds.has(id));
    logger.warn('Relay change was undone', {
      lostCount: lostNodes.length,
      cutOffCount: cutOffNodes.length,
    });
    this.commit(recordCutOffs(document.data, cutOffNodes));
  }
}
