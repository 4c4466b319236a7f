import type { Probe, RadioNode } from '../../domain/network/radioGraph';
import { LinkQuality } from '../../domain/records/schemas';
import { ignoreTimeout } from '../../mesh/errors';
import { ConfigStatus } from '../../mesh/tables/configuration';
import type { MeshTransport } from '../../mesh/transport';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { ZoneContext } from '../zoneContext';

/** No model subscribes to it, so the Heartbeats take no entry in the nodes' replay lists. */
const HEARTBEAT_ADDRESS = 0xfefe;
/** Four Heartbeats, a second apart, that no relay repeats. The publication then ends by itself. */
const PUBLICATION = {
  destination: HEARTBEAT_ADDRESS,
  countLog: 3,
  periodLog: 1,
  ttl: 0,
  features: 0,
};
const PUBLICATION_DURATION_MS = 3500;
/** 34 minutes, which outlasts a round of the largest zone. */
const SUBSCRIPTION_PERIOD_LOG = 12;
/** Enough to saturate the proxy while several nodes wait for their timeouts. */
export const CONCURRENT_REQUEST_COUNT = 24;

export interface MeasuringLink {
  request: MeshTransport['request'];
  /** Resolves when no other request is crossing the zone. */
  waitForQuiet?(): Promise<void>;
}

export type MeasuredLink = Probe & { quality: number };

export interface MeasuredLinks {
  results: MeasuredLink[];
  /** The nodes that did not answer, or did not count. */
  failedNodes: RadioNode[];
  /** The monotonic time before the first Heartbeat. */
  startMs: number;
}

/** Rejects with a `MeshError` when the connection ends. A timeout only leaves out that node's probes. */
export async function measureLinks(
  { clock, document }: ZoneContext,
  { request, waitForQuiet }: MeasuringLink,
  probes: Probe[],
): Promise<MeasuredLinks> {
  const failedNodes = new Set<RadioNode>();
  const listOpenProbes = (): Probe[] =>
    probes.filter(({ source, listener }) => !failedNodes.has(source) && !failedNodes.has(listener));

  await forEachConcurrently(probes, CONCURRENT_REQUEST_COUNT, async ({ source, listener }) => {
    const params = {
      source: source.address,
      destination: HEARTBEAT_ADDRESS,
      periodLog: SUBSCRIPTION_PERIOD_LOG,
    };
    const reply = await ignoreTimeout(
      request({ dst: listener.address, opcode: 'CONFIG_HEARTBEAT_SUBSCRIPTION_SET', params }),
    );
    if (reply?.params.status !== ConfigStatus.success) failedNodes.add(listener);
  });

  await waitForQuiet?.();
  const startMs = clock.getMonotonicTimeMs();
  // One at a time: every relay repeats these requests, and several at once would collide with the Heartbeats.
  for (const source of new Set(listOpenProbes().map((probe) => probe.source))) {
    const params = { ...PUBLICATION, netKeyIndex: document.data.zone.netKeyIndex };
    const reply = await ignoreTimeout(
      request({ dst: source.address, opcode: 'CONFIG_HEARTBEAT_PUBLICATION_SET', params }),
    );
    if (reply?.params.status !== ConfigStatus.success) failedNodes.add(source);
  }
  await waitFor(clock, PUBLICATION_DURATION_MS);

  const results: MeasuredLink[] = [];
  await forEachConcurrently(listOpenProbes(), CONCURRENT_REQUEST_COUNT, async (probe) => {
    const { source, listener } = probe;
    const reply = await ignoreTimeout(
      request({ dst: listener.address, opcode: 'CONFIG_HEARTBEAT_SUBSCRIPTION_GET', params: {} }),
    );
    // A power cut, or another phone's survey, has ended a subscription that differs.
    if (reply?.params.source === source.address && reply.params.periodLog > 0) {
      results.push({ ...probe, quality: Math.min(reply.params.countLog, LinkQuality.strong) });
    } else {
      failedNodes.add(listener);
    }
  });
  return { results, failedNodes: [...failedNodes], startMs };
}
