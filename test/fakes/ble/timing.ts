import type { SeededRandom } from '../SeededRandom';

// The radio model of docs/performance.md. Benchmark results depend on every value here.

export const CONNECTION_INTERVAL_MS = 30;
export const PACKETS_PER_INTERVAL = 4;
export const DEFAULT_ATT_MTU = 33;
/** Connecting, discovering and subscribing. */
export const CONNECT_DURATION_MS = 1000;
export const MAX_CONNECTION_COUNT = 3;
export const GATT_REFRESH_DURATION_MS = 1000;
/** How long the phone takes to detect a lost link. */
export const SUPERVISION_TIMEOUT_MS = 1000;
export const P256_DURATION_MS = 1000;
/** For an unprovisioned device and for Node Identity. */
export const FAST_ADVERTISING_INTERVAL_MS = 100;
export const NETWORK_ID_ADVERTISING_INTERVAL_MS = 1000;
export const ADVERTISING_RESTART_DELAY_MS = 30;
export const MESH_PDU_INTERVAL_MS = 60;
export const MESH_QUEUE_CAPACITY = 8;
export const MAX_UNICAST_REPLY_DELAY_MS = 50;

const MIN_REPLY_DELAY_MS = 20;
const MAX_GROUP_REPLY_DELAY_MS = 500;
const MIN_HOP_DELAY_MS = 15;
const MAX_HOP_DELAY_MS = 30;

export function drawReplyDelayMs(random: SeededRandom, isUnicastRequest: boolean): number {
  const maximumMs = isUnicastRequest ? MAX_UNICAST_REPLY_DELAY_MS : MAX_GROUP_REPLY_DELAY_MS;
  return random.getInteger(MIN_REPLY_DELAY_MS, maximumMs);
}

export function drawPathDelayMs(random: SeededRandom, hopCount: number): number {
  let delayMs = 0;
  for (let hop = 0; hop < hopCount; hop++) {
    delayMs += random.getInteger(MIN_HOP_DELAY_MS, MAX_HOP_DELAY_MS);
  }
  return delayMs;
}
