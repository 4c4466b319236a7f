// Silvair's EnOcean proxy model, as nRF Connect SDK's silvair_enocean_srv.c behaves.
import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import {
  ENOCEAN_PROXY_MODEL_ID,
  type EnOceanCredentials,
  type EnOceanProxyStatus,
} from '../../../../src/mesh/tables/enOcean';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

/** A press and its release. The O side means on or up, and the I side off or down. */
export interface RockerPress {
  rocker: 'A' | 'B';
  side: 'O' | 'I';
  durationMs: number;
}

const HOLD_THRESHOLD_MS = 400;
const MAX_HOLD_MS = 6000;
const ON_OFF_DELAYS_MS = [0, 50, 100, 150];
const DELTA_INTERVAL_MS = 100;
const DELTA_TRANSITION_MS = 200;
const DELTA_STEP_LEVEL = (100 * 2520) / 0xffff;

function createStatus(params: EnOceanProxyStatus): AccessMessage {
  return { opcode: 'ENOCEAN_PROXY_STATUS', params };
}

export const enOceanProxyServer: ModelBehaviour = {
  ENOCEAN_PROXY_GET: (_, { node, elementIndex }) => {
    const address = node.state.enOceanPairings[elementIndex]?.address;
    return createStatus(address === undefined ? { status: 'notSet' } : { status: 'set', address });
  },
  /** With the address that it already holds, it reports success and keeps the old key. */
  ENOCEAN_PROXY_SET: (credentials, { node, elementIndex }) => {
    const { address } = (node.state.enOceanPairings[elementIndex] ??= credentials);
    const isAccepted = address === credentials.address;
    return createStatus(isAccepted ? { status: 'set', address } : { status: 'error' });
  },
  ENOCEAN_PROXY_DELETE: (_, { node, elementIndex }) => {
    delete node.state.enOceanPairings[elementIndex];
    return createStatus({ status: 'notSet' });
  },
};

/** Publishes for each proxy of `node` that holds both the address and the key of `sender`. */
export function receiveRockerPress(
  node: SimulatedNode,
  sender: EnOceanCredentials,
  press: RockerPress,
): void {
  for (const [proxyIndex, { address, key }] of Object.entries(node.state.enOceanPairings)) {
    if (address !== sender.address || key !== sender.key) continue;
    const elementIndex = Number(proxyIndex) + (press.rocker === 'B' ? 0 : 1);
    const isNextProxy = press.rocker === 'A' && node.hasModel(ENOCEAN_PROXY_MODEL_ID, elementIndex);
    if (!isNextProxy) publishPress(node, elementIndex, press);
  }
}

/** One transaction: a short press repeats OnOff Set, and a hold sends a growing Delta Set. */
function publishPress(node: SimulatedNode, elementIndex: number, press: RockerPress): void {
  const tid = node.state.nextTid++ % 256;
  const publishAfter = (delayMs: number, modelId: number, message: AccessMessage): void => {
    const command = { ...message, tid };
    node.clock.startTimer(delayMs, () => node.publish(elementIndex, modelId, command));
  };
  const isUp = press.side === 'O';

  if (press.durationMs < HOLD_THRESHOLD_MS) {
    const message = { opcode: 'ON_OFF_SET', params: { isOn: isUp } } as const;
    for (const delayMs of ON_OFF_DELAYS_MS) {
      publishAfter(press.durationMs + delayMs, ModelId.onOffClient, message);
    }
    return;
  }
  const endMs = Math.min(press.durationMs, MAX_HOLD_MS);
  let deltaLevel = 0;
  for (let delayMs = HOLD_THRESHOLD_MS; delayMs <= endMs; delayMs += DELTA_INTERVAL_MS) {
    deltaLevel += isUp ? DELTA_STEP_LEVEL : -DELTA_STEP_LEVEL;
    const params = { deltaLevel, transitionMs: DELTA_TRANSITION_MS };
    publishAfter(delayMs, ModelId.levelClient, { opcode: 'LEVEL_DELTA_SET', params });
  }
}
