// Network check: asks each mains-powered node several times without a repeat, and looks for help for the weak.
import {
  type CheckedNode,
  hasSharedCause,
  isWeak,
  MAX_TRY_COUNT,
  MIN_TRY_COUNT,
  needsTry,
} from '../../domain/network/checkResult';
import {
  createRadioGraph,
  listMainsDevices,
  listNeighbours,
  type RadioNode,
} from '../../domain/network/radioGraph';
import { getTuning } from '../../domain/network/tuning';
import { type Device, LinkQuality } from '../../domain/records/schemas';
import { createCancelledError } from '../../mesh/errors';
import { waitFor } from '../../runtime/clock';
import { runSteps } from '../../runtime/steps';
import type { ZoneContext } from '../zoneContext';
import { countReplyHops } from './countReplyHops';
import { measureLinks } from './measureLinks';

const REPLY_TIMEOUT_MS = 1500;
/** Leaves a third of the proxy's capacity free, so that a reply is not lost in its queue. */
const TRY_INTERVAL_MS = 90;
/** Of the progress. The rest is the search for relays. */
const COUNTING_SHARE = 0.9;

export interface NetworkCheckOptions {
  signal: AbortSignal;
  /** From 0 to 1. It never falls. */
  onProgress(share: number): void;
}

async function countAnswers(
  { transport, statuses, clock }: ZoneContext,
  devices: Device[],
  { signal, onProgress }: NetworkCheckOptions,
): Promise<CheckedNode[]> {
  const nodesByAddress = new Map<number, CheckedNode>(
    devices.map(({ id, node }) => [
      node.unicastAddress,
      { deviceId: id, tryCount: 0, answerCount: 0, hopCount: null, suggestedRelayId: null },
    ]),
  );
  const unsubscribe = transport.onMessage((message) => {
    const node = nodesByAddress.get(message.src);
    if (!node || message.opcode !== 'CONFIG_GATT_PROXY_STATUS') return;
    node.answerCount = Math.min(node.answerCount + 1, node.tryCount);
    const hopCount = countReplyHops(statuses.get(node.deviceId), message);
    if (hopCount !== null) node.hopCount = Math.min(hopCount, node.hopCount ?? hopCount);
  });
  try {
    let sentCount = 0;
    for (let pass = 0; pass < MAX_TRY_COUNT; pass++) {
      const entries = [...nodesByAddress].filter(([, node]) => needsTry(node));
      if (entries.length === 0) break;
      for (const [dst, node] of entries) {
        if (signal.aborted) throw createCancelledError();
        node.tryCount++;
        // `request` would repeat a lost message, and so hide the loss.
        await transport.send(
          { dst, opcode: 'CONFIG_GATT_PROXY_GET', params: {} },
          { priority: 'background' },
        );
        await waitFor(clock, TRY_INTERVAL_MS);
        onProgress(
          COUNTING_SHARE * Math.min(1, ++sentCount / (devices.length * (MIN_TRY_COUNT + 1))),
        );
      }
      await waitFor(clock, REPLY_TIMEOUT_MS);
    }
  } finally {
    unsubscribe();
  }
  return [...nodesByAddress.values()];
}

/** The first of `candidates` that has a strong direct link to `weakNode`. */
async function findLinkedNode(
  context: ZoneContext,
  weakNode: RadioNode,
  candidates: RadioNode[],
  signal: AbortSignal,
): Promise<RadioNode | undefined> {
  if (candidates.length === 0) return undefined;
  const { results } = await measureLinks(
    context,
    { request: (message) => context.transport.request(message, { signal }) },
    candidates.map((listener) => ({ source: weakNode, listener })),
  );
  const strongResults = results.filter(({ quality }) => quality === LinkQuality.strong);
  return candidates.find((node) => strongResults.some(({ listener }) => listener === node));
}

/**
 * The candidates are the reliable nodes that do not relay. Those in the clusters that a weak node is
 * linked to are measured first. The survey may know no link to a device that was added to help it.
 */
async function suggestRelays(
  context: ZoneContext,
  checkedNodes: CheckedNode[],
  { signal, onProgress }: NetworkCheckOptions,
): Promise<void> {
  const { data } = context.document;
  const { nodes } = await runSteps(context.clock, createRadioGraph(data));
  const nonRelayAddresses = new Set(getTuning(data).nonRelayAddresses);
  const reliableIds = new Set(
    checkedNodes
      .filter((each) => each.answerCount > 0 && !isWeak(each))
      .map(({ deviceId }) => deviceId),
  );
  const isCandidate = ({ id, address }: RadioNode): boolean =>
    nonRelayAddresses.has(address) && reliableIds.has(id);
  const weakNodes = checkedNodes.filter(isWeak);
  for (const [index, checked] of weakNodes.entries()) {
    onProgress(COUNTING_SHARE + ((1 - COUNTING_SHARE) * index) / weakNodes.length);
    const node = nodes.find(({ id, isManaged }) => id === checked.deviceId && isManaged);
    if (!node) continue;
    const clusters = new Set(
      [node, ...listNeighbours(node, LinkQuality.poor)].map(({ cluster }) => cluster),
    );
    const relay =
      (await findLinkedNode(context, node, [...clusters].flat().filter(isCandidate), signal)) ??
      (await findLinkedNode(context, node, nodes.filter(isCandidate), signal));
    checked.suggestedRelayId = relay?.id ?? null;
  }
}

/** Rejects with a `MeshError` when it is aborted, or the connection ends. */
export async function checkNetwork(
  context: ZoneContext,
  options: NetworkCheckOptions,
): Promise<CheckedNode[]> {
  const checkedNodes = await countAnswers(
    context,
    listMainsDevices(context.document.data),
    options,
  );
  if (!hasSharedCause(checkedNodes)) await suggestRelays(context, checkedNodes, options);
  return checkedNodes;
}
