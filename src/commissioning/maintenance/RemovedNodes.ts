import { when } from 'mobx';
import { z } from 'zod';

import {
  findNodeByUuid,
  findSuccessor,
  listUnresetNodes,
  restoreNode,
} from '../../domain/edits/removalEdits';
import type { Device, NodeRecord } from '../../domain/records/schemas';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneChangeEvent } from '../../storage/ZoneDocument';
import { createUniqueDefaultName } from '../adding/deviceNames';
import { createPingRequest } from '../live/stateRequests';
import type { ZoneContext } from '../zoneContext';
import { resetNode } from './resetNode';

/** The primary devices of the removed nodes that have answered, until the user dismisses them. */
const NOTICES_KEY = 'removedNodeNotices';
const noticesSchema = z.array(z.string());

const PROBE_INTERVAL_MS = 120_000;
/** Of more nodes, each interval probes the next ones. */
const MAX_PROBE_COUNT = 20;

export interface RemovedNodeNotice {
  device: Device;
  /** `restored` is for a node without a successor, and the others are for one that has one. */
  outcome: 'restored' | 'resetting' | 'reset';
}

/**
 * Watches for nodes that left the zone without a confirmed reset. When one answers, it is reset if
 * its successor works, and restored if it has none.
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
      if (!device?.node.replacement || findNodeByUuid(data, device.node.macOrUuid)) return [];
      return [{ device, outcome: device.node.replacement.isReset ? 'reset' : 'resetting' }];
    });
  }

  dismissNotices(deviceIds: string[]): void {
    const remainingIds = this.listNoticeIds().filter((id) => !deviceIds.includes(id));
    this.context.document.local.set(NOTICES_KEY, remainingIds);
  }

  /** Asks the removed device at `address`, if there is one, whether it still holds its keys. */
  probeAddress(address: number): void {
    const { document } = this.context;
    const device = document.findDeviceByAddress(address);
    if (!device || document.data.nodes.has(device.nodeId)) return;
    void this.runExclusive(device.node, () => this.probeDevice(device));
  }

  dispose(): void {
    this.abortController.abort();
    this.cancelProbeTimer?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private listNoticeIds(): string[] {
    return this.context.document.local.get(NOTICES_KEY, noticesSchema) ?? [];
  }

  private handleChange({ origin, changed }: ZoneChangeEvent): void {
    const { removedDevices } = this.context.document.data;
    for (const { collection, id } of changed) {
      const node = collection === 'nodes' ? removedDevices.get(id)?.node : undefined;
      if (!node) continue;
      this.startProbeTimer();
      if (origin === 'edit' && node.replacement?.isReset === false) {
        void this.runExclusive(node, () => this.resetAfterSuccessor(node));
      }
    }
  }

  /** A light sends nothing by itself, so it must be asked. */
  private probeNextNodes(): void {
    const { document, transport } = this.context;
    if (transport.getConnectionState() !== 'connected') return;
    const nodes = listUnresetNodes(document.data);
    if (this.probeOffset >= nodes.length) this.probeOffset = 0;
    const nextNodes = nodes.slice(this.probeOffset, this.probeOffset + MAX_PROBE_COUNT);
    this.probeOffset += nextNodes.length;
    for (const { unicastAddress } of nextNodes) this.probeAddress(unicastAddress);
    if (nodes.length > 0) this.startProbeTimer();
  }

  private startProbeTimer(): void {
    this.cancelProbeTimer?.();
    this.cancelProbeTimer = this.context.clock.startTimer(PROBE_INTERVAL_MS, () =>
      this.probeNextNodes(),
    );
  }

  /** Skips `task` while another runs for the node. Never rejects. */
  private async runExclusive(node: NodeRecord, task: () => Promise<void>): Promise<void> {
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
    const successor = findSuccessor(document.data, primary.node);
    if (successor && successor.state !== 'active') return;
    document.local.set(NOTICES_KEY, [...new Set([...this.listNoticeIds(), primary.id])]);
    if (successor) await this.resetReplaced(primary.node, successor);
    else this.restoreRemoved(primary);
  }

  /** A node that is replaced while it has power works until its successor does, and needs no notice. */
  private async resetAfterSuccessor(node: NodeRecord): Promise<void> {
    const { data } = this.context.document;
    const hasSettled = (): boolean => (findSuccessor(data, node)?.state ?? 'active') === 'active';
    await when(hasSettled, { signal: this.abortController.signal });
    const successor = findSuccessor(data, node);
    if (successor && !data.nodes.has(node.id)) await this.resetReplaced(node, successor);
  }

  private async resetReplaced(node: NodeRecord, successor: NodeRecord): Promise<void> {
    const { document, logger } = this.context;
    const isReset = await resetNode(this.context, node);
    if (!isReset || this.abortController.signal.aborted || document.data.nodes.has(node.id)) return;
    const replacement = { successorUuid: successor.macOrUuid, isReset };
    // A deleted record cannot be updated.
    document.commit([
      { type: 'put', collection: 'nodes', record: { ...node, replacement } },
      { type: 'delete', collection: 'nodes', id: node.id },
    ]);
    logger.info('Replaced node was reset', { address: node.unicastAddress });
  }

  private restoreRemoved({ node, type }: Device): void {
    const { document, logger } = this.context;
    const fallbackName = createUniqueDefaultName(document.data, type, node.macOrUuid);
    document.commit(restoreNode(document.copyStampedZone(), node, fallbackName));
    logger.info('Removed node still answers and was re-added', { address: node.unicastAddress });
  }
}
