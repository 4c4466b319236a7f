import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { ConnectionPriority, type Subscription } from 'react-native-ble-plx';

import { type BleConnection, BleError, type ConnectOptions } from '../../bluetooth/BleCentral';
import { type Clock, waitFor } from '../../runtime/clock';
import { Emitter } from '../../runtime/Emitter';
import type { Logger } from '../../runtime/logger';
import { waitForResult } from '../../runtime/waitForResult';
import { GATT_UUIDS, type GattUuids, type PlxManager } from './plxManager';

const DEFAULT_MTU = 23;
const REQUESTED_MTU = 247;
const ATT_HEADER_LENGTH = 3;
const GATT_REFRESH_DURATION_MS = 1000;
/** ble-plx sets no timeout on discovery, writes or disconnection, and iOS can stall in each. */
const OPERATION_TIMEOUT_MS = 5000;
const SUBSCRIPTION_POLL_INTERVAL_MS = 15;

interface Dependencies {
  manager: PlxManager;
  clock: Clock;
  logger: Logger;
}

/** One GATT connection to a mesh service, from the first attempt to its end. */
export class PlxConnection implements BleConnection {
  maxWriteLength = DEFAULT_MTU - ATT_HEADER_LENGTH;

  private readonly uuids: GattUuids;
  private readonly subscriptions: Subscription[] = [];
  private readonly ended = new Emitter<void>();
  private isOpen = false;
  private disconnection: Promise<void> | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly peripheralId: string,
    private readonly options: ConnectOptions,
  ) {
    this.uuids = GATT_UUIDS[options.service];
  }

  async open(): Promise<void> {
    const { signal } = this.options;
    if (signal?.aborted) throw new BleError('connectionFailed', 'the attempt was cancelled');
    // iOS would complete the attempt for a suspended app, and so hold the node's only connection.
    const cancelAttempt = (): void => void this.disconnect();
    signal?.addEventListener('abort', cancelAttempt);
    try {
      await this.connectAndDiscover();
      this.subscribeToDataOut();
      // Zephyr drops a write that precedes the subscription. Only Android queues the two in order.
      if (Platform.OS === 'ios') await this.awaitOperation(this.waitUntilSubscribed());
      this.isOpen = true;
    } catch (error) {
      await this.disconnect();
      if (error instanceof BleError) throw error;
      throw new BleError('connectionFailed', `connect failed: ${String(error)}`, { cause: error });
    } finally {
      signal?.removeEventListener('abort', cancelAttempt);
    }
  }

  async write(value: Uint8Array): Promise<void> {
    if (!this.isOpen) throw new BleError('disconnected', 'write after the connection ended');
    try {
      await this.awaitOperation(
        this.dependencies.manager.writeCharacteristicWithoutResponseForDevice(
          this.peripheralId,
          this.uuids.service,
          this.uuids.dataIn,
          fromByteArray(value),
        ),
      );
    } catch (error) {
      this.handleLinkLoss();
      throw new BleError('disconnected', `write failed: ${String(error)}`, { cause: error });
    }
  }

  disconnect(): Promise<void> {
    this.isOpen = false;
    this.disconnection ??= this.cancelConnection();
    return this.disconnection;
  }

  /** Ends the connection and tells the caller, unless the caller has ended it already. */
  handleLinkLoss(): void {
    const wasOpen = this.isOpen;
    void this.disconnect();
    if (wasOpen) this.options.onDisconnect();
  }

  private async connect(timeoutMs: number): Promise<void> {
    await this.dependencies.manager.connectToDevice(this.peripheralId, {
      timeout: timeoutMs,
      requestMTU: REQUESTED_MTU,
      ...(this.options.shouldRefreshGatt && { refreshGatt: 'OnConnected' }),
    });
    // On Android, ble-plx starts the attempt asynchronously, so an early cancellation misses it.
    if (this.disconnection !== null) await this.cancelConnection();
  }

  private async connectAndDiscover(): Promise<void> {
    const { manager, logger } = this.dependencies;
    const refreshDurationMs = this.options.shouldRefreshGatt ? GATT_REFRESH_DURATION_MS : 0;
    const timeoutMs = this.options.timeoutMs + refreshDurationMs;
    await this.awaitOperation(this.connect(timeoutMs), timeoutMs);
    // Subscribed only now, so that a late event of the previous connection is not taken for this one.
    this.subscriptions.push(
      manager.onDeviceDisconnected(this.peripheralId, () => this.handleLinkLoss()),
    );
    // Shortens Android's connection interval, and with it every round trip. iOS ignores it.
    manager
      .requestConnectionPriorityForDevice(this.peripheralId, ConnectionPriority.High)
      .catch((error) => logger.info('Connection priority was refused', { error: String(error) }));

    const device = await this.awaitOperation(
      manager.discoverAllServicesAndCharacteristicsForDevice(this.peripheralId),
    );
    if (!device.serviceUUIDs?.includes(this.uuids.service)) {
      throw new BleError('serviceNotFound', `the GATT table lacks service ${this.uuids.service}`);
    }
    // iOS reports the negotiated MTU only after discovery.
    const mtu = Math.min(Math.max(device.mtu, DEFAULT_MTU), REQUESTED_MTU);
    this.maxWriteLength = mtu - ATT_HEADER_LENGTH;
  }

  private subscribeToDataOut(): void {
    const subscription = this.dependencies.manager.monitorCharacteristicForDevice(
      this.peripheralId,
      this.uuids.service,
      this.uuids.dataOut,
      (error, characteristic) => {
        // Removing the subscription calls this listener once more, with OperationCancelled.
        if (this.disconnection !== null) return;
        if (error) this.handleLinkLoss();
        else if (characteristic?.value)
          this.options.onNotification(toByteArray(characteristic.value));
      },
    );
    this.subscriptions.push(subscription);
  }

  /** ble-plx has no event for the node's confirmation. Reading `isNotifying` sends no packet. */
  private async waitUntilSubscribed(): Promise<void> {
    const { manager, clock } = this.dependencies;
    const { service, dataOut } = this.uuids;
    while (this.disconnection === null) {
      const characteristics = await manager.characteristicsForDevice(this.peripheralId, service);
      if (characteristics.some(({ uuid, isNotifying }) => uuid === dataOut && isNotifying)) return;
      await waitFor(clock, SUBSCRIPTION_POLL_INTERVAL_MS);
    }
    throw new Error('the connection ended');
  }

  private async cancelConnection(): Promise<void> {
    const { manager, logger } = this.dependencies;
    this.ended.emit();
    for (const subscription of this.subscriptions) subscription.remove();
    try {
      await this.awaitOperation(manager.cancelDeviceConnection(this.peripheralId));
    } catch (error) {
      // ble-plx rejects when the peripheral has disconnected first.
      logger.info('Connection was not cancelled', { error: String(error) });
    }
  }

  /** Settles with `operation`, or rejects after `timeoutMs` or when the connection ends. */
  private async awaitOperation<Result>(
    operation: Promise<Result>,
    timeoutMs = OPERATION_TIMEOUT_MS,
  ): Promise<Result> {
    const { clock } = this.dependencies;
    const result = await waitForResult<Result>(clock, { timeoutMs }, (resolve, reject) => {
      operation.then(resolve, reject);
      return this.ended.subscribe(() => reject(new Error('the connection ended')));
    });
    if (result === null) throw new Error(`no result within ${timeoutMs} ms`);
    return result;
  }
}
