// Follows Zephyr's heartbeat.c and cfg_srv.c. A change of a feature triggers no Heartbeat here.
import type { AccessMessage } from '../../../../src/mesh/messages';
import { ConfigStatus } from '../../../../src/mesh/tables/configuration';
import type {
  HeartbeatPublication,
  HeartbeatSubscription,
} from '../../../../src/mesh/tables/heartbeat';
import { type HeartbeatPacket, isUnicastAddress } from '../packets';
import { acceptSequence } from '../replayList';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

const TIMER_NAME = 'heartbeat';
const MAX_LOG = 0x11;
const UNLIMITED_COUNT_LOG = 0xff;
const UNLIMITED_COUNT = 0xffff;
const CANNOT_SET_STATUS = 0x0f;
const MAX_TTL = 0x7f;
const FIRST_GROUP_ADDRESS = 0xc000;

export interface HeartbeatState {
  publication: Omit<HeartbeatPublication, 'countLog'> & { remainingCount: number };
  subscription: Omit<HeartbeatSubscription, 'periodLog'> & {
    untilMs: number;
    count: number;
    minHops: number;
    maxHops: number;
  };
}

export function createHeartbeatState(): HeartbeatState {
  return {
    publication: {
      destination: 0,
      remainingCount: 0,
      periodLog: 0,
      ttl: 0,
      features: 0,
      netKeyIndex: 0,
    },
    subscription: { source: 0, destination: 0, untilMs: 0, count: 0, minHops: 0, maxHops: 0 },
  };
}

function decodeLog(log: number): number {
  return log === 0 ? 0 : 2 ** (log - 1);
}

/** Rounds down to a power of two. */
function encodeLog(value: number): number {
  return 32 - Math.clz32(value);
}

/** Publishes at once, and then once per period while the count lasts. */
export function startHeartbeatPublication(node: SimulatedNode, delayMs = 0): void {
  const { publication } = node.state.heartbeat;
  node.timers.clear(TIMER_NAME);
  if (publication.periodLog === 0 || publication.remainingCount === 0) return;
  node.timers.set(TIMER_NAME, node.clock.getTimeMs() + delayMs, () => {
    if (!node.credentials) return;
    const { netKey, ivIndex, address: src } = node.credentials;
    const { destination: dst, ttl } = publication;
    const packet = { netKey, ivIndex, sequence: node.takeSequence(), src, dst, initialTtl: ttl };
    node.mesh.transmitHeartbeat(node, packet);
    if (publication.remainingCount !== UNLIMITED_COUNT) publication.remainingCount--;
    startHeartbeatPublication(node, decodeLog(publication.periodLog) * 1000);
  });
}

/** A power cut ends the subscription, and a publication with a limited count. */
export function clearVolatileHeartbeatState({ state: { heartbeat } }: SimulatedNode): void {
  heartbeat.subscription = createHeartbeatState().subscription;
  if (heartbeat.publication.remainingCount !== UNLIMITED_COUNT) {
    heartbeat.publication.remainingCount = 0;
  }
}

/** Only a Heartbeat to an address that the node's models listen to takes an entry in the replay list. */
export function receiveHeartbeat(node: SimulatedNode, packet: HeartbeatPacket, ttl: number): void {
  const { src, dst, ivIndex, sequence, initialTtl } = packet;
  if (!node.isListening) return;
  if (node.mesh.isReceiver(node, packet) && !acceptSequence(node, src, ivIndex, sequence)) return;
  const { subscription } = node.state.heartbeat;
  if (src !== subscription.source || dst !== subscription.destination) return;
  if (node.clock.getTimeMs() >= subscription.untilMs) return;
  const hopCount = initialTtl - ttl + 1;
  subscription.minHops = Math.min(subscription.minHops, hopCount);
  subscription.maxHops = Math.max(subscription.maxHops, hopCount);
  subscription.count++;
}

function setPublication(
  node: SimulatedNode,
  { countLog, ...params }: HeartbeatPublication,
): number {
  const { destination, periodLog, netKeyIndex } = params;
  const isUnlimited = countLog === UNLIMITED_COUNT_LOG;
  if (isVirtualAddress(destination)) return ConfigStatus.invalidAddress;
  if ((countLog > MAX_LOG && !isUnlimited) || periodLog > MAX_LOG) return CANNOT_SET_STATUS;
  if (destination !== 0 && netKeyIndex !== node.credentials?.netKeyIndex) {
    return ConfigStatus.invalidNetKeyIndex;
  }
  const remainingCount = isUnlimited
    ? UNLIMITED_COUNT
    : Math.min(decodeLog(countLog), UNLIMITED_COUNT - 1);
  node.state.heartbeat.publication =
    destination === 0 ? createHeartbeatState().publication : { ...params, remainingCount };
  startHeartbeatPublication(node);
  return ConfigStatus.success;
}

/** Returns false for prohibited parameters, which get no status. */
function setSubscription(node: SimulatedNode, params: HeartbeatSubscription): boolean {
  const { source, destination, periodLog } = params;
  const { heartbeat } = node.state;
  const isForeignUnicast = isUnicastAddress(destination) && destination !== node.address;
  if (source !== 0 && !isUnicastAddress(source)) return false;
  if (periodLog > MAX_LOG || isForeignUnicast || isVirtualAddress(destination)) return false;
  if (source === 0 || destination === 0) {
    heartbeat.subscription = createHeartbeatState().subscription;
  } else if (periodLog === 0) {
    heartbeat.subscription.untilMs = 0;
  } else {
    const untilMs = node.clock.getTimeMs() + decodeLog(periodLog) * 1000;
    heartbeat.subscription = {
      source,
      destination,
      untilMs,
      count: 0,
      minHops: MAX_TTL,
      maxHops: 0,
    };
  }
  return true;
}

function isVirtualAddress(address: number): boolean {
  return address >= 0x8000 && address < FIRST_GROUP_ADDRESS;
}

function createPublicationStatus(node: SimulatedNode, status: number): AccessMessage {
  const { remainingCount, ...publication } = node.state.heartbeat.publication;
  const roundedUpLog = remainingCount === 0 ? 0 : encodeLog(remainingCount - 1) + 1;
  const countLog = remainingCount === UNLIMITED_COUNT ? UNLIMITED_COUNT_LOG : roundedUpLog;
  const params = { status, countLog, ...publication };
  return { opcode: 'CONFIG_HEARTBEAT_PUBLICATION_STATUS', params };
}

function createSubscriptionStatus(node: SimulatedNode): AccessMessage {
  const { untilMs, count, ...subscription } = node.state.heartbeat.subscription;
  const remainingS = Math.max(0, Math.floor((untilMs - node.clock.getTimeMs()) / 1000));
  const logs = { periodLog: encodeLog(remainingS), countLog: encodeLog(count) };
  const params = { status: ConfigStatus.success, ...subscription, ...logs };
  return { opcode: 'CONFIG_HEARTBEAT_SUBSCRIPTION_STATUS', params };
}

/** The Configuration Server's Heartbeat states. */
export const heartbeatServer: ModelBehaviour = {
  CONFIG_HEARTBEAT_PUBLICATION_GET: (_, { node }) =>
    createPublicationStatus(node, ConfigStatus.success),
  CONFIG_HEARTBEAT_PUBLICATION_SET: (params, { node }) =>
    params.ttl > MAX_TTL ? undefined : createPublicationStatus(node, setPublication(node, params)),
  CONFIG_HEARTBEAT_SUBSCRIPTION_GET: (_, { node }) => createSubscriptionStatus(node),
  CONFIG_HEARTBEAT_SUBSCRIPTION_SET: (params, { node }) =>
    setSubscription(node, params) ? createSubscriptionStatus(node) : undefined,
};
