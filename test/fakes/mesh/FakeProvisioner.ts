import { bytesToHex } from '@noble/hashes/utils.js';

import { createCancelledError, MeshError, type MeshErrorCode } from '../../../src/mesh/errors';
import type {
  MeshNode,
  ProvisioningCallbacks,
  ProvisioningOptions,
  ScanResult,
} from '../../../src/mesh/transport';
import { waitFor } from '../../../src/runtime/clock';
import type { Unsubscribe } from '../../../src/runtime/Emitter';
import { authenticateNode } from './authenticateNode';
import type { FakeConnection } from './FakeConnection';
import { FaultList } from './FaultList';
import type { SimulatedMesh } from './SimulatedMesh';
import type { SimulatedNode } from './SimulatedNode';

const ADVERTISING_INTERVAL_MS = 1000;
const DEVICE_SEARCH_TIMEOUT_MS = 10_000;
/** Connecting and the provisioning exchange, each as a number of one-way delays. */
const CONNECT_DELAY_COUNT = 4;
const EXCHANGE_DELAY_COUNT = 12;
/** A phone receives no advertisement from a node that is further away than this. */
const MAX_ADVERTISING_HOP_COUNT = 1;

/** The scanning and provisioning of `FakeMeshTransport`. */
export class FakeProvisioner {
  readonly faults = new FaultList<{ uuid: string; code: MeshErrorCode; count: number }>();
  private scanCount = 0;

  constructor(
    private readonly mesh: SimulatedMesh,
    private readonly connection: FakeConnection,
    private readonly getDelayMs: () => number,
  ) {}

  get isScanRunning(): boolean {
    return this.scanCount > 0 && this.connection.isRadioUsable;
  }

  startScan(listener: (result: ScanResult) => void): Unsubscribe {
    const { clock } = this.mesh;
    let isActive = true;
    const reportAdvertisements = (): void => {
      cancelTimer = clock.startTimer(ADVERTISING_INTERVAL_MS, reportAdvertisements);
      for (const node of this.mesh.nodes) {
        const result = isActive && this.isScanRunning && this.createScanResult(node);
        if (result) listener(result);
      }
    };
    let cancelTimer = clock.startTimer(this.getDelayMs(), reportAdvertisements);
    this.scanCount += 1;
    return () => {
      if (isActive) this.scanCount -= 1;
      isActive = false;
      cancelTimer();
    };
  }

  async identify(uuid: string, durationS: number): Promise<void> {
    const node = await this.connect(uuid);
    node.startAttention(durationS);
  }

  async provision(
    uuid: string,
    callbacks: ProvisioningCallbacks,
    options: ProvisioningOptions = {},
  ): Promise<MeshNode> {
    const { network, netKey } = this.connection;
    if (network === null) throw new MeshError('disconnected', 'No network is open');
    const node = await this.connect(uuid);
    const fault = this.faults.take((each) => each.uuid === uuid);
    if (fault) throw new MeshError(fault.code, `Injected provisioning failure of uuid=${uuid}`);

    const assertLinkOpen = (): void => {
      if (options.signal?.aborted) throw createCancelledError();
      this.assertRadioUsable();
      if (this.connection.network !== network || !isProvisionable(node)) {
        throw new MeshError('disconnected', `Connection to uuid=${uuid} ended during provisioning`);
      }
    };
    await waitFor(this.mesh.clock, EXCHANGE_DELAY_COUNT * this.getDelayMs());
    assertLinkOpen();
    await authenticateNode(node, options.authentication, assertLinkOpen);
    const elementCount = node.composition.elements.length;
    const address = callbacks.allocateAddress(elementCount);
    const result = { address, elementCount, deviceKey: this.mesh.random.getBytes(16) };
    callbacks.saveNode(result);
    node.provision({
      netKey,
      netKeyIndex: network.netKeyIndex,
      ivIndex: network.getCounters().ivIndex,
      address,
      deviceKey: bytesToHex(result.deviceKey),
    });
    return result;
  }

  assertRadioUsable(): void {
    const { bluetoothState, isRadioUsable } = this.connection;
    if (bluetoothState !== 'ready') {
      throw new MeshError('bluetoothUnavailable', `Bluetooth state is ${bluetoothState}`);
    }
    if (!isRadioUsable) throw new MeshError('disconnected', 'The app is in the background');
  }

  private async connect(uuid: string): Promise<SimulatedNode> {
    this.assertRadioUsable();
    await waitFor(this.mesh.clock, CONNECT_DELAY_COUNT * this.getDelayMs());
    const node = this.mesh.findNodeByUuid(uuid);
    if (node && isProvisionable(node)) return node;
    await waitFor(this.mesh.clock, DEVICE_SEARCH_TIMEOUT_MS);
    throw new MeshError('deviceNotFound', `No unprovisioned device advertises uuid=${uuid}`);
  }

  private createScanResult(node: SimulatedNode): ScanResult | null {
    const { uuid, name, rssi, credentials, isAdvertisingIdentity } = node;
    if (!node.isListening) return null;
    if (credentials === null) return { kind: 'unprovisioned', uuid, name, rssi };
    const isInRange = node.hopCount <= MAX_ADVERTISING_HOP_COUNT;
    const isAdvertising = node.isProxyEnabled || isAdvertisingIdentity;
    if (!isInRange || !isAdvertising || credentials.netKey !== this.connection.netKey) return null;
    return { kind: 'provisioned', address: isAdvertisingIdentity ? node.address : null, rssi };
  }
}

function isProvisionable(node: SimulatedNode): boolean {
  return node.isPowered && !node.isProvisioned;
}
