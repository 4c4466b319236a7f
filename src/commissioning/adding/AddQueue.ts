import { runInAction } from 'mobx';

import { resolveShortId } from '../../domain/devices/shortId';
import { updateNode } from '../../domain/edits/nodeEdits';
import type { Device, NodeRecord } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import { OobRequiredError } from '../../mesh/authentication';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { ProvisioningOptions } from '../../mesh/transport';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { type AddCandidate, type AddItem, type AddTarget, hasFailedWithoutRecord } from './addItem';
import { type AddCounts, AddItems } from './AddItems';
import { CodeRequest } from './CodeRequest';
import { createDefaultName } from './deviceNames';
import { DurationEstimate } from './DurationEstimate';
import { provisionDevice } from './provisionDevice';
import { listInterruptedDevices, prepareResume } from './resumeAdding';
import { readUnfinishedRows, trackUnfinishedRows } from './unfinishedRows';
import { verifyNode } from './verifyNode';

/** Provisioning waits while this many devices are being verified, since they share the proxy. */
const MAX_VERIFYING_COUNT = 6;
const INTERRUPTED = { step: 'interrupted', error: null } as const;

/**
 * Adds devices to the zone. Provisioning is serial and in queue order, while the devices before
 * are configured and verified. A device that needs a code leaves that order.
 */
export class AddQueue {
  private readonly items = new AddItems();
  /** Rows whose record exists and that wait for a verification slot. */
  private readonly resumedUuids: string[] = [];
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];
  private readonly estimate: DurationEstimate;
  private isProvisioning = false;
  private verifyingCount = 0;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
  ) {
    this.estimate = new DurationEstimate(context.clock);
    this.subscriptions = [
      trackUnfinishedRows(context, this.items, sync.progress),
      context.document.onChange(() => this.dropRemovedDevices()),
      // Deferred, so that the transport has finished its own change of state.
      context.transport.onConnectionState(() =>
        context.clock.startTimer(0, () => this.startWork()),
      ),
    ];
    runInAction(() => this.resumeUnfinishedRows());
    this.recoverInterrupted();
  }

  /** The rows' device UUIDs, in queue order. */
  get uuids(): string[] {
    return this.items.uuids;
  }

  get counts(): AddCounts {
    return this.items.counts;
  }

  get isRunning(): boolean {
    return this.counts.remaining > 0;
  }

  get estimatedRemainingS(): number {
    return Math.ceil((this.counts.remaining * this.estimate.msPerDevice) / 1000);
  }

  getItem(uuid: string): AddItem | undefined {
    return this.items.get(uuid);
  }

  isInProgress(uuid: string): boolean {
    const state = this.items.get(uuid)?.state;
    return state !== undefined && !['active', 'failed', 'stopped'].includes(state);
  }

  /** A device that is already being added is left out. */
  add(candidates: readonly AddCandidate[], target: AddTarget): void {
    this.startRun();
    runInAction(() => {
      for (const { uuid, typeHint } of candidates) {
        if (this.isInProgress(uuid)) continue;
        const name = createDefaultName(typeHint, resolveShortId(this.context.document.data, uuid));
        this.items.append({ uuid, typeHint, ...target, name });
      }
    });
    this.startWork();
  }

  /** Queues a failed or stopped row again. */
  retry(uuid: string): void {
    const state = this.items.get(uuid)?.state;
    if (state !== 'failed' && state !== 'stopped') return;
    this.startRun();
    this.requeue(uuid, { hasRetried: false });
    this.startWork();
  }

  /** Finishes a device that has a record: a failed or reset one, or one with an address conflict. */
  resumeDevice(deviceId: string): void {
    const { data } = this.context.document;
    const { node } = getRecord(data, 'devices', deviceId);
    if (this.isInProgress(node.macOrUuid)) return;
    this.items.appendInterrupted(getRecord(data, 'devices', node.id));
    this.retry(node.macOrUuid);
  }

  /** Starts an attempt at a row that needs a code. It runs beside the queue, as it can take a minute. */
  authenticate(uuid: string): void {
    const item = this.items.get(uuid);
    if (item?.state !== 'needsCode' || !item.codeRequest) return;
    // Each attempt takes one of the phone's few connections.
    for (const other of this.items.list('provisioning')) other.codeRequest?.cancelIfUnanswered();
    this.startRun();
    void this.provisionWithCode(item, item.codeRequest);
    this.startWork();
  }

  /** Drops a row that needs a code or has failed. A row that has a record stays, as failed. */
  skip(uuid: string): void {
    const item = this.items.get(uuid);
    if (item?.state !== 'needsCode' && item?.state !== 'failed') return;
    if (item.deviceId === null) this.items.delete([item]);
    else this.fail(uuid, INTERRUPTED);
  }

  /** Stops the rows that have not started. A device that has started is finished. */
  stop(): void {
    const resumedItems = this.resumedUuids.splice(0).flatMap((uuid) => this.items.get(uuid) ?? []);
    runInAction(() => {
      for (const { uuid, deviceId } of [...this.items.list('discovered'), ...resumedItems]) {
        if (deviceId === null) this.items.update(uuid, { state: 'stopped' });
        else this.fail(uuid, INTERRUPTED);
      }
    });
    this.startWork();
  }

  /** A failed device stays in the zone's device list or, if it has no record, in the queue. */
  clearFinished(): void {
    const finishedItems = this.items.list('active', 'failed', 'stopped');
    this.items.delete(finishedItems.filter((item) => !hasFailedWithoutRecord(item)));
  }

  /** Unfinished rows go on when the zone is opened again. */
  dispose(): void {
    this.abortController.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.context.transport.prepareProvisioning(null);
  }

  /** The work starts with the transport's first change of state. */
  private resumeUnfinishedRows(): void {
    this.startRun();
    for (const { hasFailed, ...row } of readUnfinishedRows(this.context)) {
      this.items.append({ ...row, state: 'failed', failure: INTERRUPTED });
      if (!hasFailed) this.requeue(row.uuid, {});
    }
  }

  private recoverInterrupted(): void {
    for (const device of listInterruptedDevices(this.context)) {
      if (this.isInProgress(device.node.macOrUuid)) continue;
      this.items.appendInterrupted(device);
      this.fail(device.node.macOrUuid, INTERRUPTED);
    }
  }

  private dropRemovedDevices(): void {
    const { devices } = this.context.document.data;
    const idleItems = this.items.list('failed', 'needsCode');
    this.items.delete(idleItems.filter(({ deviceId }) => deviceId && !devices.has(deviceId)));
  }

  private startRun(): void {
    if (!this.isRunning) this.estimate.startRun();
  }

  private requeue(uuid: string, fields: Partial<AddItem>): void {
    const hasRecord = this.items.get(uuid)?.deviceId !== null;
    this.items.update(uuid, {
      ...fields,
      failure: null,
      state: hasRecord ? 'verifying' : 'discovered',
    });
    if (hasRecord) this.resumedUuids.push(uuid);
  }

  /** False while Bluetooth is off or the app is in the background. The queue then waits. */
  private get hasRadio(): boolean {
    return this.context.transport.getConnectionState() !== 'disconnected';
  }

  private startWork(): void {
    if (this.abortController.signal.aborted || !this.hasRadio) return;
    while (this.verifyingCount < MAX_VERIFYING_COUNT) {
      const uuid = this.resumedUuids.shift();
      if (uuid === undefined) break;
      void this.verify(uuid, { isResumed: true });
    }
    const [next] = this.items.list('discovered');
    if (next && !this.isProvisioning && this.verifyingCount < MAX_VERIFYING_COUNT) {
      void this.provisionInTurn(next);
    }
    // An attempt with a code takes the connection that would otherwise open early.
    const hasCodeAttempt = this.items.list('provisioning').some(({ codeRequest }) => codeRequest);
    const [upcoming] = hasCodeAttempt ? [] : this.items.list('discovered');
    this.context.transport.prepareProvisioning(upcoming?.uuid ?? null);
  }

  private async provisionInTurn(item: AddItem): Promise<void> {
    this.isProvisioning = true;
    try {
      await this.provision(item);
    } catch (error) {
      this.handleError(item.uuid, 'provisioning', error);
    }
    this.isProvisioning = false;
    this.startWork();
  }

  /** A failure leaves the row waiting for its code, unless the device may have received its key. */
  private async provisionWithCode(item: AddItem, codeRequest: CodeRequest): Promise<void> {
    const { uuid } = item;
    try {
      await this.provision(item, codeRequest.startAttempt());
    } catch (error) {
      codeRequest.endAttempt(error);
      const isKeyStored = this.items.get(uuid)?.deviceId !== item.deviceId;
      if (isKeyStored) {
        this.handleError(uuid, 'provisioning', error);
      } else {
        this.context.logger.warn('Authentication failed', { uuid, error: String(error) });
        this.items.update(uuid, { state: 'needsCode' });
      }
    }
    this.startWork();
  }

  private async provision(item: AddItem, options?: ProvisioningOptions): Promise<void> {
    const { uuid } = item;
    this.items.update(uuid, { state: 'provisioning' });
    const onSaved = (deviceId: string): void => this.items.update(uuid, { deviceId });
    await provisionDevice(this.context, item, onSaved, options);
    void this.verify(uuid, { isResumed: false });
  }

  private async verify(uuid: string, { isResumed }: { isResumed: boolean }): Promise<void> {
    const { context, sync } = this;
    const { signal } = this.abortController;
    const deviceId = this.items.get(uuid)?.deviceId;
    if (!deviceId || signal.aborted) return;
    this.verifyingCount += 1;
    try {
      this.items.update(uuid, { state: 'verifying' });
      if (isResumed && (await prepareResume(context, deviceId, signal)).needsProvisioning) {
        this.items.update(uuid, { state: 'discovered' });
        return;
      }
      this.setNodeFields(deviceId, { state: 'verifying' });
      const onGroupRefused = (groupViolation: AddItem['groupViolation']): void =>
        this.items.update(uuid, { groupViolation });
      await verifyNode({ context, sync, nodeId: deviceId, isResumed, signal, onGroupRefused });
      this.setNodeFields(deviceId, { state: 'active' });
      this.finish(uuid, getRecord(context.document.data, 'devices', deviceId));
    } catch (error) {
      this.handleError(uuid, 'verifying', error);
    } finally {
      this.verifyingCount -= 1;
      this.startWork();
    }
  }

  /** Leaves alone a node that the user has begun to remove, and a zone that has been closed. */
  private setNodeFields(nodeId: string, fields: Partial<NodeRecord>): void {
    const { document } = this.context;
    const node = document.data.nodes.get(nodeId);
    if (!node || node.state === 'removing' || this.abortController.signal.aborted) return;
    document.commit([updateNode(nodeId, fields)]);
  }

  private finish(uuid: string, { name, type, node }: Device): void {
    this.context.logger.info('Device added', { address: node.unicastAddress, type });
    this.estimate.recordDevice();
    this.items.update(uuid, { state: 'active', name, typeHint: type, codeRequest: null });
  }

  private handleError(uuid: string, step: 'provisioning' | 'verifying', error: unknown): void {
    if (this.abortController.signal.aborted) return;
    this.context.logger.warn('Adding a device failed', { uuid, step, error: String(error) });
    const item = this.items.get(uuid);
    const canRetry = !hasMeshErrorCode(error, 'authenticationFailed') && item?.hasRetried === false;
    if (error instanceof OobRequiredError) {
      const codeRequest = item?.codeRequest ?? new CodeRequest(this.context, error.offer);
      codeRequest.endAttempt(null);
      this.items.update(uuid, { state: 'needsCode', codeRequest });
    } else if (!this.hasRadio) this.requeue(uuid, {});
    else if (canRetry) this.requeue(uuid, { hasRetried: true });
    else this.fail(uuid, { step, error });
  }

  private fail(uuid: string, failure: AddItem['failure']): void {
    const deviceId = this.items.get(uuid)?.deviceId;
    this.items.update(uuid, { state: 'failed', failure });
    try {
      if (deviceId) this.setNodeFields(deviceId, { state: 'failed' });
    } catch (error) {
      this.context.logger.error('Failed state was not stored', { uuid, error: String(error) });
    }
    this.dropRemovedDevices();
  }
}
