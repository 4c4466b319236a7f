import type { SurveyConditions } from '../../domain/network/partitionProbes';
import type { Probe, RadioNode } from '../../domain/network/radioGraph';
import { recordLinks } from '../../domain/network/surveyEdits';
import { LinkQuality } from '../../domain/records/schemas';
import type { ZoneChange } from '../../domain/records/zoneData';
import { createCancelledError } from '../../mesh/errors';
import type { MeshTransport } from '../../mesh/transport';
import { waitFor, yieldToEventLoop } from '../../runtime/clock';
import type { ZoneContext } from '../zoneContext';
import { countReplyHops } from './countReplyHops';
import { measureLinks, type MeasuredLink } from './measureLinks';
import type { TrafficMonitor } from './TrafficMonitor';

const POLL_INTERVAL_MS = 250;
/** Keeps one task under 50 ms without a JIT. */
const LINKS_PER_COMMIT = 40;
/** On crowded air, a link counts as not strong, and a node as failed, only after this many tries. */
const CROWDED_TRY_COUNT = 3;
/** This many timeouts in one round suggest air so crowded that the phone overhears nothing. */
const CROWDED_FAILURE_COUNT = 5;
/** A battery device is taken to be awake for this long after a reply. */
const AWAKE_DURATION_MS = 50_000;

export type TuningStage = 'measuring' | 'saving' | 'verifying';

export interface SurveyHost {
  signal: AbortSignal;
  /** The IDs of the nodes that could not be measured. The surveyor adds to them, and leaves them out. */
  failedNodeIds: Set<string>;
  traffic: TrafficMonitor;
  /** True while other work needs the proxy. */
  isSuspended(): boolean;
  onStage(stage: TuningStage): void;
}

/** Sends the requests of one run in the background, and stores what its probes measure. */
export class Surveyor {
  readonly conditions: SurveyConditions = {
    isAvailable: (node) =>
      node.isManaged && !this.host.failedNodeIds.has(node.id) && this.isAwake(node),
    getHopCount: ({ address }) => this.hopCounts.get(address) ?? Infinity,
  };
  private readonly hopCounts = new Map<number, number>();
  /** The results on crowded air that are not stored yet, by the addresses of source and listener. */
  private readonly doubtfulQualities = new Map<string, number[]>();
  /** By node ID, the rounds on crowded air in which it has failed. */
  private readonly failureCounts = new Map<string, number>();

  constructor(
    private readonly context: ZoneContext,
    private readonly host: SurveyHost,
  ) {}

  /** Of the farthest node that has replied. */
  get maxHopCount(): number {
    return Math.max(0, ...[...this.hopCounts.values()].filter(Number.isFinite));
  }

  readonly request: MeshTransport['request'] = async (message) => {
    const { transport, statuses, document } = this.context;
    await this.waitUntilResumed();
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

  waitUntilResumed(): Promise<void> {
    return this.waitWhile(this.host.isSuspended);
  }

  assertNotAborted(): void {
    if (this.host.signal.aborted) throw createCancelledError();
  }

  commit(changes: ZoneChange[]): void {
    this.assertNotAborted();
    if (changes.length > 0) this.context.document.commit(changes);
  }

  /** A node may listen in only one of `probes`. What is left unstored, the next round plans again. */
  async measureRound(probes: Probe[]): Promise<void> {
    const { clock, document } = this.context;
    const links = await this.measureProbes(probes);
    for (let start = 0; start < links.length; start += LINKS_PER_COMMIT) {
      this.commit(recordLinks(document.data, links.slice(start, start + LINKS_PER_COMMIT)));
      await yieldToEventLoop(clock);
    }
  }

  /** Stores nothing. Leaves out the links that failed, and those that need another try. */
  async measureProbes(probes: Probe[]): Promise<MeasuredLink[]> {
    const { traffic, failedNodeIds, onStage } = this.host;
    onStage('measuring');
    const waitForQuiet = (): Promise<void> =>
      this.waitWhile(() => traffic.hasRecentReply || this.host.isSuspended());
    const link = { request: this.request, waitForQuiet };
    const { results, failedNodes, startMs } = await measureLinks(this.context, link, probes);
    const isCrowded =
      traffic.wasCrowdedSince(startMs) || failedNodes.length >= CROWDED_FAILURE_COUNT;
    for (const { id } of failedNodes) {
      if (!isCrowded || this.confirmFailure(id)) failedNodeIds.add(id);
    }
    return isCrowded ? results.flatMap((each) => this.confirmLink(each) ?? []) : results;
  }

  private async waitWhile(isBlocked: () => boolean): Promise<void> {
    const { signal } = this.host;
    while (!signal.aborted && isBlocked()) await waitFor(this.context.clock, POLL_INTERVAL_MS);
    this.assertNotAborted();
  }

  /** Collisions only lose Heartbeats, so a strong result holds. Undefined while another try is due. */
  private confirmLink(link: MeasuredLink): MeasuredLink | undefined {
    const key = `${link.source.address}:${link.listener.address}`;
    const qualities = [...(this.doubtfulQualities.get(key) ?? []), link.quality];
    this.doubtfulQualities.set(key, qualities);
    const isFinal = link.quality === LinkQuality.strong || qualities.length >= CROWDED_TRY_COUNT;
    return isFinal ? { ...link, quality: Math.max(...qualities) } : undefined;
  }

  private confirmFailure(nodeId: string): boolean {
    const failureCount = (this.failureCounts.get(nodeId) ?? 0) + 1;
    this.failureCounts.set(nodeId, failureCount);
    return failureCount >= CROWDED_TRY_COUNT;
  }

  private isAwake({ address, isBatteryPowered }: RadioNode): boolean {
    return !isBatteryPowered || this.host.traffic.getTimeSinceReplyMs(address) < AWAKE_DURATION_MS;
  }
}
