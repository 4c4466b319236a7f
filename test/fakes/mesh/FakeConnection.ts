import { bytesToHex } from '@noble/hashes/utils.js';

import type { BluetoothState, ConnectionState, MeshNetwork } from '../../../src/mesh/transport';
import type { CancelTimer } from '../../../src/runtime/clock';
import { Emitter, type Unsubscribe } from '../../../src/runtime/Emitter';
import type { SimulatedMesh } from './SimulatedMesh';
import type { SimulatedNode } from './SimulatedNode';

/** A fake phone's Bluetooth state, and its connection to a proxy of the open network. */
export class FakeConnection {
  readonly bluetoothChanges = new Emitter<BluetoothState>();
  readonly stateChanges = new Emitter<ConnectionState>();
  bluetoothState: BluetoothState = 'ready';
  state: ConnectionState = 'disconnected';
  network: MeshNetwork | null = null;
  /** The open network's key as hex; empty while none is open. */
  netKey = '';
  proxy: SimulatedNode | undefined;

  private isForeground = true;
  private cancelUpdate: CancelTimer | null = null;
  private readonly directLinks = new Set<{ node: SimulatedNode }>();

  constructor(
    private readonly mesh: SimulatedMesh,
    private readonly getConnectDelayMs: () => number,
  ) {
    mesh.onNodeEvent(({ node, type }) => {
      const isRelevant = this.state === 'connecting' || node === this.proxy;
      if (isRelevant && type !== 'changed') this.scheduleUpdate();
    });
  }

  get isRadioUsable(): boolean {
    return this.bluetoothState === 'ready' && this.isForeground;
  }

  setNetwork(network: MeshNetwork | null): void {
    this.network = network;
    this.netKey = network ? bytesToHex(network.netKey) : '';
    this.reconnect();
  }

  setBluetoothState(state: BluetoothState): void {
    if (state === this.bluetoothState) return;
    this.bluetoothState = state;
    this.reconnect();
    this.bluetoothChanges.emit(state);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.reconnect();
  }

  /** Ends every link, and searches for a proxy if the phone can connect. */
  reconnect(): void {
    this.proxy = undefined;
    this.directLinks.clear();
    this.cancelUpdate?.();
    this.cancelUpdate = null;
    const canConnect = this.network !== null && this.isRadioUsable;
    this.setState(canConnect ? 'connecting' : 'disconnected');
    if (canConnect) this.scheduleUpdate();
  }

  /** A directly connected node serves as a proxy, also one that would not be chosen as one. */
  addDirectLink(node: SimulatedNode): Unsubscribe {
    const link = { node };
    this.directLinks.add(link);
    if (this.state === 'connecting') this.updateProxy();
    return () => {
      if (this.directLinks.delete(link) && node === this.proxy) this.updateProxy();
    };
  }

  /** The delay also lets a proxy's last reply, such as Node Reset Status, arrive. */
  private scheduleUpdate(): void {
    this.cancelUpdate ??= this.mesh.clock.startTimer(this.getConnectDelayMs(), () => {
      this.cancelUpdate = null;
      if (this.state === 'connecting') this.updateProxy();
      else if (this.proxy && !this.canBeProxy(this.proxy)) this.reconnect();
    });
  }

  private updateProxy(): void {
    this.proxy = this.mesh.listNetworkNodes(this.netKey).find((node) => this.canBeProxy(node));
    this.setState(this.proxy ? 'connected' : 'connecting');
  }

  private canBeProxy(node: SimulatedNode): boolean {
    if (!node.isPowered || node.credentials?.netKey !== this.netKey) return false;
    if (node.isProxyEnabled && !node.specification.isBatteryPowered) return true;
    return [...this.directLinks].some((link) => link.node === node);
  }

  private setState(state: ConnectionState): void {
    if (state === this.state) return;
    this.state = state;
    this.stateChanges.emit(state);
  }
}
