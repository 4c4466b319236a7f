import { z } from 'zod';

import { isAddedAgain, listNodeBindings, restoreNode } from '../../domain/edits/removalEdits';
import { listHostedSwitches } from '../../domain/kinetic/receivers';
import { type Device, switchBindingSchema } from '../../domain/records/schemas';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneChangeEvent } from '../../storage/ZoneDocument';
import { createUniqueDefaultName } from '../adding/deviceNames';
import { createPingRequest } from '../live/stateRequests';
import type { ZoneContext } from '../zoneContext';
import { resetNode } from './resetNode';

/** The primary devices of the nodes that this phone has force-removed, with what was deleted with them. */
const FORCED_KEY = 'unconfirmedRemovals';
const forcedSchema = z.array(
  z.object({
    deviceId: z.string(),
    bindings: z.array(switchBindingSchema),
    kineticSwitchIds: z.array(z.string()).optional(),
  }),
);
/** The primary devices of the removed nodes that have answered, until the user dismisses them. */
const NOTICES_KEY = 'removedNodeNotices';
const noticesSchema = z.array(z.string());

const MAX_FORCED_COUNT = 500;
const PROBE_INTERVAL_MS = 120_000;
/** Of more nodes, each interval probes the next ones. */
const MAX_PROBE_COUNT = 20;

export interface RemovedNodeNotice {
  device: Device;
  /** `restored` is for a force-removed node, and the others are for a replaced one. */
  outcome: 'restored' | 'resetting' | 'reset';
}

/**
 * Watches for nodes that left the zone without a confirmed reset. When one answers, it is reset if
 * another has replaced it, and restored otherwise.
 */
export class RemovedNodes {
  /** By node ID. */
  private readonly busyIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];
  private cancelProbeTimer: CancelTimer | undefined;
  private probeOffset = 0;

  constructor(private readonly context: ZoneContext) {
    const { transport, document } = context;
    this.subscriptions = [
      transport.onMessage(({ src }) => this.probeAddress(src)),
      transport.onConnectionState(() => this.probeNextNodes()),
      document.onChange((event) => this.handleChange(event)),
    ];
  }

  /** Leaves out a node that has since been removed, or added as a new one. */
  get notices(): RemovedNodeNotice[] {
    const { data } = this.context.document;
    return this.listNoticeIds().flatMap((deviceId): RemovedNodeNotice[] => {
      const restored = data.devices.get(deviceId);
      if (restored) return [{ device: restored, outcome: 'restored' }];
      const device = data.removedDevices.get(deviceId);
      if (!device?.node.replacement || isAddedAgain(data, device.node)) return [];
      return [{ device, outcome: device.node.replacement === 'reset' ? 'reset' : 'resetting' }];
    });
  }

  dismissNotices(deviceIds: string[]): void {
    const remainingIds = this.listNoticeIds().filter((id) => !deviceIds.includes(id));
    this.context.document.local.set(NOTICES_KEY, remainingIds);
  }

  /** Stores what the node needs for its return. Call it before the node is deleted. */
  recordForcedRemoval(nodeId: string): void {
    const { data, local } = this.context.document;
    const others = this.listForced().filter(({ deviceId }) => deviceId !== nodeId);
    // A binding between two force-removed nodes returns with the later of them.
    const candidates = [...others.flatMap(({ bindings }) => bindings), ...data.bindings.values()];
    const removal = {
      deviceId: nodeId,
      bindings: listNodeBindings(data, nodeId, candidates),
      kineticSwitchIds: listHostedSwitches(data, nodeId).map(({ id }) => id),
    };
    local.set(FORCED_KEY, [...others, removal].slice(-MAX_FORCED_COUNT));
  }

  /** Asks the removed device at `address`, if there is one, whether it still holds its keys. */
  probeAddress(address: number): void {
    const { document } = this.context;
    const device = document.findDeviceByAddress(address);
    if (!device || document.data.nodes.has(device.nodeId)) return;
    void this.runExclusive(device, () => this.probeDevice(device));
  }

  dispose(): void {
    this.abortController.abort();
    this.cancelProbeTimer?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private listForced(): z.infer<typeof forcedSchema> {
    return this.context.document.local.get(FORCED_KEY, forcedSchema) ?? [];
  }

  private listNoticeIds(): string[] {
    return this.context.document.local.get(NOTICES_KEY, noticesSchema) ?? [];
  }

  /** A node that is replaced while it has power is reset at once, which needs no notice. */
  private handleChange({ origin, changed }: ZoneChangeEvent): void {
    const { removedDevices } = this.context.document.data;
    for (const { collection, id } of changed) {
      const device = collection === 'nodes' ? removedDevices.get(id) : undefined;
      if (!device) continue;
      this.startProbeTimer();
      if (origin === 'edit' && device.node.replacement === 'awaitingReset') {
        void this.runExclusive(device, () => this.resetReplaced(device));
      }
    }
  }

  /** A light sends nothing by itself, so it must be asked. */
  private probeNextNodes(): void {
    const { document, transport } = this.context;
    if (transport.getConnectionState() !== 'connected') return;
    const { data } = document;
    const forcedIds = new Set(this.listForced().map(({ deviceId }) => deviceId));
    const devices = [...data.removedDevices.values()].filter(
      ({ id, node }) =>
        id === node.id &&
        (forcedIds.has(id) || node.replacement === 'awaitingReset') &&
        !isAddedAgain(data, node),
    );
    if (this.probeOffset >= devices.length) this.probeOffset = 0;
    const nextDevices = devices.slice(this.probeOffset, this.probeOffset + MAX_PROBE_COUNT);
    this.probeOffset += nextDevices.length;
    for (const { node } of nextDevices) this.probeAddress(node.unicastAddress);
    if (devices.length > 0) this.startProbeTimer();
  }

  private startProbeTimer(): void {
    this.cancelProbeTimer?.();
    this.cancelProbeTimer = this.context.clock.startTimer(PROBE_INTERVAL_MS, () =>
      this.probeNextNodes(),
    );
  }

  /** Skips `task` while another runs for the node. Never rejects. */
  private async runExclusive({ node }: Device, task: () => Promise<void>): Promise<void> {
    if (this.busyIds.has(node.id)) return;
    this.busyIds.add(node.id);
    try {
      await task();
    } catch (error) {
      const details = { address: node.unicastAddress, error: String(error) };
      this.context.logger.info('Removed node was neither restored nor reset', details);
    } finally {
      this.busyIds.delete(node.id);
    }
  }

  /** A message may have been sent before the reset, so only a reply under the device key counts. */
  private async probeDevice(device: Device): Promise<void> {
    const { document, transport } = this.context;
    const { signal } = this.abortController;
    await transport.request(createPingRequest(device), { priority: 'background', signal });
    const primary = document.data.removedDevices.get(device.nodeId);
    if (!primary || primary.node.hasAddressConflict) return;
    document.local.set(NOTICES_KEY, [...new Set([...this.listNoticeIds(), primary.id])]);
    if (primary.node.replacement) await this.resetReplaced(primary);
    else this.restoreForced(primary);
  }

  private async resetReplaced({ node }: Device): Promise<void> {
    const { document, logger } = this.context;
    // The shared address now stands for the other node and its key.
    if (node.hasAddressConflict) return;
    const isReset = await resetNode(this.context, node);
    if (!isReset || this.abortController.signal.aborted || document.data.nodes.has(node.id)) return;
    // A deleted record cannot be updated.
    document.commit([
      { type: 'put', collection: 'nodes', record: { ...node, replacement: 'reset' } },
      { type: 'delete', collection: 'nodes', id: node.id },
    ]);
    logger.info('Replaced node was reset', { address: node.unicastAddress });
  }

  private restoreForced({ node, type }: Device): void {
    const { document, logger } = this.context;
    const { data, local } = document;
    const removals = this.listForced();
    const removal = removals.find(({ deviceId }) => deviceId === node.id);
    const { bindings = [], kineticSwitchIds = [] } = removal ?? {};
    const fallbackName = createUniqueDefaultName(data, type, node.macOrUuid);
    document.commit(restoreNode(data, node, { bindings, kineticSwitchIds, fallbackName }));
    local.set(
      FORCED_KEY,
      removals.filter((each) => each !== removal),
    );
    logger.info('Removed node still answers and was re-added', { address: node.unicastAddress });
  }
}
