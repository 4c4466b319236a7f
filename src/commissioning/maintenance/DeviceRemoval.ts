import { observable, runInAction } from 'mobx';
import { z } from 'zod';

import { listSwitchBindings, putBinding } from '../../domain/edits/bindingEdits';
import { updateNode } from '../../domain/edits/nodeEdits';
import { listHostedSwitches } from '../../domain/kinetic/receivers';
import { deleteRecord } from '../../domain/records/references';
import { type Device, type NodeRecord, switchBindingSchema } from '../../domain/records/schemas';
import { getRecord, listNodeDevices } from '../../domain/records/selectors';
import type { ZoneChange } from '../../domain/records/zoneData';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createPingRequest } from '../live/stateRequests';
import type { ZoneContext } from '../zoneContext';
import { resetNode } from './resetNode';

/** The primary devices of the nodes that were most recently removed without a confirmed reset, with their buttons. */
const UNCONFIRMED_KEY = 'unconfirmedRemovals';
const unconfirmedSchema = z.array(
  z.object({
    deviceId: z.string(),
    bindings: z.array(switchBindingSchema),
    kineticSwitchIds: z.array(z.string()).optional(),
  }),
);
const MAX_UNCONFIRMED_COUNT = 20;
const PROBE_INTERVAL_MS = 120_000;

/** Removes devices from the zone, and re-adds a removed one that turns out to still hold its keys. */
export class DeviceRemoval {
  /** By node ID. */
  private readonly states = observable.map<string, 'resetting' | 'unconfirmed'>();
  private readonly probedIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];
  private cancelProbeTimer: CancelTimer | undefined;

  constructor(private readonly context: ZoneContext) {
    const { transport } = context;
    this.subscriptions = [
      transport.onMessage(({ src }) => this.probeAddress(src)),
      transport.onConnectionState(() => this.probeUnconfirmed()),
    ];
  }

  /** A node that a crash left in `removing` counts as unconfirmed. */
  getState(deviceId: string): 'resetting' | 'unconfirmed' | null {
    const node = this.context.document.data.devices.get(deviceId)?.node;
    if (!node) return null;
    return this.states.get(node.id) ?? (node.state === 'removing' ? 'unconfirmed' : null);
  }

  /**
   * Erases the device's node, with all its devices, only when the node confirms its reset. A kinetic
   * switch leaves at once and alone, and the sync engine unpairs its receiver.
   */
  async remove(deviceId: string): Promise<'removed' | 'unconfirmed'> {
    const { document } = this.context;
    const { node, kinetic } = getRecord(document.data, 'devices', deviceId);
    if (kinetic) {
      document.commit(deleteRecord(document.data, 'devices', deviceId));
      return 'removed';
    }
    document.commit([updateNode(node.id, { state: 'removing' })]);
    this.setState(node.id, 'resetting');
    try {
      const isConfirmed = await resetNode(this.context, node);
      if (this.abortController.signal.aborted) return 'unconfirmed';
      if (!document.data.nodes.has(node.id)) return 'removed';
      if (isConfirmed) {
        document.commit(deleteRecord(document.data, 'nodes', node.id));
        return 'removed';
      }
      this.restoreState(node);
      return 'unconfirmed';
    } finally {
      this.setState(node.id, document.data.nodes.has(node.id) ? 'unconfirmed' : null);
    }
  }

  forceRemove(deviceId: string): void {
    const { document } = this.context;
    const { data } = document;
    const { nodeId } = getRecord(data, 'devices', deviceId);
    const kineticSwitches = listHostedSwitches(data, nodeId);
    const bindings = [...listNodeDevices(data, nodeId), ...kineticSwitches].flatMap((each) =>
      listSwitchBindings(data, each),
    );
    const removals = [
      ...this.listUnconfirmed().filter((each) => each.deviceId !== nodeId),
      { deviceId: nodeId, bindings, kineticSwitchIds: kineticSwitches.map(({ id }) => id) },
    ];
    document.local.set(UNCONFIRMED_KEY, removals.slice(-MAX_UNCONFIRMED_COUNT));
    document.commit(deleteRecord(data, 'nodes', nodeId));
    this.setState(nodeId, null);
    this.startProbeTimer();
  }

  /** Cancels an unconfirmed removal. */
  cancel(deviceId: string): void {
    const { node } = getRecord(this.context.document.data, 'devices', deviceId);
    if (node.state === 'removing') this.restoreState(node);
    this.setState(node.id, null);
  }

  /** Asks the removed device at `address`, if there is one, whether it still holds its keys. */
  probeAddress(address: number): void {
    const { document } = this.context;
    const device = document.findDeviceByAddress(address);
    if (device && !document.data.nodes.has(device.nodeId)) void this.probeDevice(device);
  }

  /** A light sends nothing by itself, so the devices that never confirmed their reset are asked. */
  probeUnconfirmed(): void {
    const { document, transport } = this.context;
    if (transport.getConnectionState() !== 'connected') return;
    const devices = this.listUnconfirmed().flatMap(
      ({ deviceId }) => document.data.removedDevices.get(deviceId) ?? [],
    );
    for (const device of devices) this.probeAddress(device.node.unicastAddress);
    if (devices.length > 0) this.startProbeTimer();
  }

  dispose(): void {
    this.abortController.abort();
    this.cancelProbeTimer?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private setState(nodeId: string, state: 'resetting' | 'unconfirmed' | null): void {
    runInAction(() => (state ? this.states.set(nodeId, state) : this.states.delete(nodeId)));
  }

  private restoreState({ id, state, composition }: NodeRecord): void {
    const isActive = state === 'active' || (state === 'removing' && composition !== null);
    this.context.document.commit([updateNode(id, { state: isActive ? 'active' : 'failed' })]);
  }

  private listUnconfirmed(): z.infer<typeof unconfirmedSchema> {
    return this.context.document.local.get(UNCONFIRMED_KEY, unconfirmedSchema) ?? [];
  }

  private startProbeTimer(): void {
    this.cancelProbeTimer?.();
    this.cancelProbeTimer = this.context.clock.startTimer(PROBE_INTERVAL_MS, () =>
      this.probeUnconfirmed(),
    );
  }

  /** A message may have been sent before the reset, so only a reply under the device key counts. */
  private async probeDevice(device: Device): Promise<void> {
    const { transport, logger } = this.context;
    if (this.probedIds.has(device.id)) return;
    this.probedIds.add(device.id);
    const dst = device.node.unicastAddress;
    try {
      await transport.request(createPingRequest(device), {
        priority: 'background',
        signal: this.abortController.signal,
      });
      this.restoreNode(device.node);
    } catch (error) {
      logger.info('Removed device was not re-added', { address: dst, error: String(error) });
    } finally {
      this.probedIds.delete(device.id);
    }
  }

  private restoreNode(node: NodeRecord): void {
    const { document, logger } = this.context;
    const { data } = document;
    if (data.nodes.has(node.id) || node.hasAddressConflict) return;
    const state = node.composition === null ? 'failed' : 'active';
    const changes: ZoneChange[] = [
      { type: 'put', collection: 'nodes', record: { ...node, state } },
    ];
    const removal = this.listUnconfirmed().find(({ deviceId }) => deviceId === node.id);
    for (const device of data.removedDevices.values()) {
      const wasInUse =
        device.elementIndexes.length > 0 || removal?.kineticSwitchIds?.includes(device.id);
      if (device.nodeId !== node.id || !wasInUse) continue;
      const groupIds = device.groupIds.filter((groupId) => data.groups.has(groupId));
      changes.push({ type: 'put', collection: 'devices', record: { ...device, groupIds } });
    }
    document.commit([...changes, ...(removal?.bindings ?? []).map(putBinding)]);
    logger.info('Removed node still answers and was re-added', { address: node.unicastAddress });
  }
}
