import { observable, runInAction } from 'mobx';

import { updateNode } from '../../domain/edits/nodeEdits';
import { deleteRecord } from '../../domain/records/references';
import type { NodeRecord } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import type { ZoneContext } from '../zoneContext';
import { RemovedNodes } from './RemovedNodes';
import { resetNode } from './resetNode';

/** `notConnected`: the phone had no connection, so the silence says nothing about the node. */
export type RemovalFailure = 'unconfirmed' | 'notConnected';
export type RemovalState = 'resetting' | RemovalFailure;

/** Removes devices from the zone. */
export class DeviceRemoval {
  readonly removedNodes: RemovedNodes;
  /** By node ID. */
  private readonly states = observable.map<string, RemovalState>();
  private isDisposed = false;

  constructor(private readonly context: ZoneContext) {
    this.removedNodes = new RemovedNodes(context);
  }

  /** A node that a crash left in `removing` counts as unconfirmed. */
  getState(deviceId: string): RemovalState | null {
    const node = this.context.document.data.devices.get(deviceId)?.node;
    if (!node) return null;
    return this.states.get(node.id) ?? (node.state === 'removing' ? 'unconfirmed' : null);
  }

  /**
   * Erases the device's node, with all its devices, only when the node confirms its reset. A kinetic
   * switch leaves at once and alone, and the sync engine unpairs its receiver.
   */
  async remove(deviceId: string): Promise<'removed' | RemovalFailure> {
    const { document, transport } = this.context;
    const { node, kinetic } = getRecord(document.data, 'devices', deviceId);
    if (kinetic) {
      document.commit(deleteRecord(document.data, 'devices', deviceId));
      return 'removed';
    }
    if (transport.getConnectionState() === 'disconnected') {
      this.setState(node.id, 'notConnected');
      return 'notConnected';
    }
    // An earlier request may have reset the node, and with it the phone's last proxy.
    const wasSent = this.states.get(node.id) === 'unconfirmed';
    document.commit([updateNode(node.id, { state: 'removing' })]);
    this.setState(node.id, 'resetting');
    let failure: RemovalFailure = 'unconfirmed';
    try {
      const isConfirmed = await resetNode(this.context, node);
      if (this.isDisposed) return failure;
      if (!document.data.nodes.has(node.id)) return 'removed';
      if (isConfirmed) {
        document.commit(deleteRecord(document.data, 'nodes', node.id));
        return 'removed';
      }
      if (!wasSent && transport.getConnectionState() !== 'connected') failure = 'notConnected';
      this.restoreState(node);
      return failure;
    } finally {
      this.setState(node.id, document.data.nodes.has(node.id) ? failure : null);
    }
  }

  /** Erases the device's node without a reset. `removedNodes` restores it if it answers later. */
  forceRemove(deviceId: string): void {
    const { document } = this.context;
    const { nodeId } = getRecord(document.data, 'devices', deviceId);
    this.cancel(deviceId);
    document.commit([
      // A merge can bring a replaced node back, which then is in use.
      updateNode(nodeId, { replacement: undefined }),
      ...deleteRecord(document.data, 'nodes', nodeId),
    ]);
  }

  /** Cancels a removal that has failed. */
  cancel(deviceId: string): void {
    const { node } = getRecord(this.context.document.data, 'devices', deviceId);
    if (node.state === 'removing') this.restoreState(node);
    this.setState(node.id, null);
  }

  dispose(): void {
    this.isDisposed = true;
    this.removedNodes.dispose();
  }

  private setState(nodeId: string, state: RemovalState | null): void {
    runInAction(() => (state ? this.states.set(nodeId, state) : this.states.delete(nodeId)));
  }

  private restoreState({ id, state, composition }: NodeRecord): void {
    const isActive = state === 'active' || (state === 'removing' && composition !== null);
    this.context.document.commit([updateNode(id, { state: isActive ? 'active' : 'failed' })]);
  }
}
