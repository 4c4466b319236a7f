import { toByteArray } from 'base64-js';
import { AppState, Platform } from 'react-native';
import {
  type BleError as PlxError,
  BleErrorCode,
  type Device,
  ScanMode,
  State,
} from 'react-native-ble-plx';

import {
  type Advertisement,
  type BleCentral,
  type BleConnection,
  BleError,
  type ConnectOptions,
  type ScanListener,
} from '../../bluetooth/BleCentral';
import type { BluetoothState } from '../../mesh/transport';
import type { Clock } from '../../runtime/clock';
import { Emitter, type Unsubscribe } from '../../runtime/Emitter';
import type { Logger } from '../../runtime/logger';
import type { PhoneSystem } from '../../runtime/phone';
import { hasBluetoothPermission, requestBluetoothPermission } from './bluetoothPermission';
import { PlxConnection } from './PlxConnection';
import { GATT_UUIDS, type PlxManager } from './plxManager';

const MESH_SERVICES = ['provisioning', 'proxy'] as const;
/** Stands for a missing reading, which iOS reports as 127. */
const WEAKEST_RSSI = -127;

const ADAPTER_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

interface Dependencies {
  /** Called on the first `requestAccess`, because creating the manager makes iOS prompt. */
  createManager(): PlxManager;
  system: Pick<PhoneSystem, 'onForegroundChange'>;
  clock: Clock;
  logger: Logger;
}

/** `BleCentral` over react-native-ble-plx. */
export class PlxBleCentral implements BleCentral {
  private manager: PlxManager | null = null;
  private state: BluetoothState = 'unknown';
  private adapterState: BluetoothState = 'unknown';
  /** Android's adapter state covers neither the permission nor, up to Android 11, location services. */
  private accessProblem: 'denied' | 'locationOff' | null = null;
  private accessRequest: Promise<BluetoothState> | null = null;
  private stopCurrentScan: Unsubscribe | null = null;
  private readonly stateChanges = new Emitter<BluetoothState>();
  /** The latest connection to each peripheral. */
  private readonly connections = new Map<string, PlxConnection>();

  constructor(private readonly dependencies: Dependencies) {
    const handleReturnFromSettings = (): void => {
      if (this.manager) void this.refreshAccess();
    };
    dependencies.system.onForegroundChange((isForeground) => {
      if (isForeground) handleReturnFromSettings();
    });
    // Quick Settings takes only the window's focus: the app stays in the foreground.
    if (Platform.OS === 'android') AppState.addEventListener('focus', handleReturnFromSettings);
  }

  getState(): BluetoothState {
    return this.state;
  }

  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.stateChanges.subscribe(listener);
  }

  requestAccess(): Promise<BluetoothState> {
    this.accessRequest ??= this.startBluetooth().finally(() => {
      this.accessRequest = null;
    });
    return this.accessRequest;
  }

  startScan(listener: ScanListener): Unsubscribe {
    const manager = this.getReadyManager();
    // A second start without a stop leaks the first listener, and on Android the first scan.
    this.stopCurrentScan?.();
    const stopScan = (): void => {
      if (this.stopCurrentScan !== stopScan) return;
      this.stopCurrentScan = null;
      manager
        .stopDeviceScan()
        .catch((error) =>
          this.dependencies.logger.warn('Scan did not stop', { error: String(error) }),
        );
    };
    const handleError = (error: PlxError): void => {
      if (this.stopCurrentScan !== stopScan) return;
      stopScan();
      listener.onError(this.handleScanError(error));
    };
    this.stopCurrentScan = stopScan;
    manager
      .startDeviceScan(
        MESH_SERVICES.map((service) => GATT_UUIDS[service].service),
        { scanMode: ScanMode.LowLatency, allowDuplicates: true },
        (error, device) => {
          if (error) handleError(error);
          else if (device)
            listAdvertisements(device).forEach((item) => listener.onAdvertisement(item));
        },
      )
      .catch(handleError);
    return stopScan;
  }

  async connect(peripheralId: string, options: ConnectOptions): Promise<BleConnection> {
    const { clock, logger } = this.dependencies;
    const manager = this.getReadyManager();
    // ble-plx cancels by peripheral, so an unfinished disconnection would end the new connection.
    const previousConnection = this.connections.get(peripheralId);
    previousConnection?.handleLinkLoss();
    await previousConnection?.disconnect();

    const connection = new PlxConnection({ manager, clock, logger }, peripheralId, options);
    this.connections.set(peripheralId, connection);
    await connection.open();
    return connection;
  }

  private getReadyManager(): PlxManager {
    if (this.manager && this.state === 'ready') return this.manager;
    throw new BleError('unavailable', `Bluetooth state is ${this.state}, expected ready`);
  }

  private async startBluetooth(): Promise<BluetoothState> {
    await requestBluetoothPermission();
    await this.refreshAccess();
    if (!this.manager) {
      this.manager = this.dependencies.createManager();
      this.manager.onStateChange((state) => {
        this.adapterState = ADAPTER_STATES[state];
        this.updateState();
      }, true);
    }
    return this.state === 'unknown' ? this.waitForStateChange() : this.state;
  }

  /** iOS stays in `unknown` until the user has answered its prompt. */
  private waitForStateChange(): Promise<BluetoothState> {
    return new Promise((resolve) => {
      const unsubscribe = this.onStateChange((state) => {
        unsubscribe();
        resolve(state);
      });
    });
  }

  /** Location services cannot be queried here: if they are still off, the next scan reports it. */
  private async refreshAccess(): Promise<void> {
    this.accessProblem = (await hasBluetoothPermission()) ? null : 'denied';
    this.updateState();
  }

  private handleScanError(error: PlxError): BleError {
    if (error.errorCode === BleErrorCode.BluetoothUnauthorized) this.accessProblem = 'denied';
    if (error.errorCode === BleErrorCode.LocationServicesDisabled)
      this.accessProblem = 'locationOff';
    this.updateState();
    const code = this.state === 'ready' ? 'scanFailed' : 'unavailable';
    return new BleError(code, `scan failed with ble-plx code ${error.errorCode}`, { cause: error });
  }

  private updateState(): void {
    const state = this.accessProblem ?? this.adapterState;
    if (state === this.state) return;
    this.state = state;
    this.stateChanges.emit(state);
    if (state === 'ready') return;
    // iOS sends no disconnect event when Bluetooth is switched off.
    for (const connection of this.connections.values()) connection.handleLinkLoss();
  }
}

function listAdvertisements(device: Device): Advertisement[] {
  return MESH_SERVICES.flatMap((service) => {
    const serviceData = device.serviceData?.[GATT_UUIDS[service].service];
    if (!serviceData) return [];
    return {
      peripheralId: device.id,
      service,
      serviceData: toByteArray(serviceData),
      name: device.localName ?? device.name,
      rssi: device.rssi !== null && device.rssi < 0 ? device.rssi : WEAKEST_RSSI,
    };
  });
}
