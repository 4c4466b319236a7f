import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import type { Advertisement } from '../../../src/bluetooth/BleCentral';
import type { CancelTimer } from '../../../src/runtime/clock';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import { encodeNetworkId, encodeNodeIdentity } from './nodePdus';
import type { SimulatedRadio } from './SimulatedRadio';
import {
  ADVERTISING_RESTART_DELAY_MS,
  FAST_ADVERTISING_INTERVAL_MS,
  NETWORK_ID_ADVERTISING_INTERVAL_MS,
} from './timing';

const PERIPHERAL_ID_PREFIX = 'peripheral-';
const TICKS_PER_NETWORK_ID = NETWORK_ID_ADVERTISING_INTERVAL_MS / FAST_ADVERTISING_INTERVAL_MS;
/** The installer stands near a device while adding it, however far it is from the rest. */
const NEARBY_AFTER_PROVISIONING_MS = 60_000;

type AdvertisementKind = 'unprovisioned' | 'nodeIdentity' | 'networkId';

export function getPeripheralId(node: SimulatedNode): string {
  return PERIPHERAL_ID_PREFIX + node.uuid;
}

export function findPeripheral(
  radio: SimulatedRadio,
  peripheralId: string,
): SimulatedNode | undefined {
  return radio.mesh.findNodeByUuid(peripheralId.slice(PERIPHERAL_ID_PREFIX.length));
}

function isInRange({ air, clock }: SimulatedRadio, node: SimulatedNode): boolean {
  if (air) return air.phone.isInRange(node);
  if (!node.credentials || node.hopCount <= 1) return true;
  return clock.getTimeMs() - node.credentials.provisionedAtMs < NEARBY_AFTER_PROVISIONING_MS;
}

/** Returns null while the phone receives no connectable advertisement from `node`. */
export function getAdvertisementKind(
  radio: SimulatedRadio,
  node: SimulatedNode,
): AdvertisementKind | null {
  if (!node.isPowered || node.isConnected || !isInRange(radio, node)) return null;
  if (!node.credentials) return 'unprovisioned';
  if (!node.isListening) return null;
  if (node.isAdvertisingIdentity && !radio.getNodeRadio(node).isIdentityExpired)
    return 'nodeIdentity';
  return node.isProxyEnabled ? 'networkId' : null;
}

/** Reports every node's advertisements from one timer, which runs only until it is cancelled. */
export function listenToAdvertisements(
  radio: SimulatedRadio,
  listener: (advertisement: Advertisement) => void,
): CancelTimer {
  const { clock } = radio;
  const serviceDataCache = new Map<SimulatedNode, { version: string; serviceData: Uint8Array }>();
  let isCancelled = false;
  let cancelTimer = scheduleTick();

  function scheduleTick(): CancelTimer {
    const elapsedMs = clock.getTimeMs() % FAST_ADVERTISING_INTERVAL_MS;
    return clock.startTimer(FAST_ADVERTISING_INTERVAL_MS - elapsedMs, runTick);
  }

  function runTick(): void {
    cancelTimer = scheduleTick();
    const tick = Math.floor(clock.getTimeMs() / FAST_ADVERTISING_INTERVAL_MS);
    radio.mesh.nodes.forEach((node, index) => {
      const kind = isCancelled ? null : getAdvertisementKind(radio, node);
      if (kind === null || (kind === 'networkId' && (tick + index) % TICKS_PER_NETWORK_ID !== 0))
        return;
      const { disconnectedAtMs } = radio.getNodeRadio(node);
      if (clock.getTimeMs() < disconnectedAtMs + ADVERTISING_RESTART_DELAY_MS) return;
      const rssi = radio.air ? radio.air.phone.drawRssi(node) : node.rssi;
      if (rssi === null) return;
      listener({
        peripheralId: getPeripheralId(node),
        service: kind === 'unprovisioned' ? 'provisioning' : 'proxy',
        serviceData: getServiceData(node, kind, disconnectedAtMs),
        name: kind === 'unprovisioned' ? node.name : null,
        rssi,
      });
    });
  }

  /** A Node Identity keeps its random value until the node restarts advertising. */
  function getServiceData(
    node: SimulatedNode,
    kind: AdvertisementKind,
    disconnectedAtMs: number,
  ): Uint8Array {
    const version = `${kind}/${disconnectedAtMs}/${node.credentials?.provisionedAtMs}`;
    const cached = serviceDataCache.get(node);
    if (cached?.version === version) return cached.serviceData;
    const serviceData = encodeServiceData(radio, node, kind);
    serviceDataCache.set(node, { version, serviceData });
    return serviceData;
  }

  return () => {
    isCancelled = true;
    cancelTimer();
  };
}

function encodeServiceData(
  radio: SimulatedRadio,
  node: SimulatedNode,
  kind: AdvertisementKind,
): Uint8Array {
  if (!node.credentials) return concatBytes(hexToBytes(node.uuid), node.oob.encodeInformation());
  const keys = radio.keys.getNetworkKeys(node.credentials.netKey);
  if (kind === 'networkId') return encodeNetworkId(keys);
  return encodeNodeIdentity(keys, node.address, radio.random.getBytes(8));
}
