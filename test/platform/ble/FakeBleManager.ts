import { BleErrorCode, State } from 'react-native-ble-plx';

export const PROVISIONING_SERVICE = '00001827-0000-1000-8000-00805f9b34fb';
export const PROXY_SERVICE = '00001828-0000-1000-8000-00805f9b34fb';

type Listener = (...args: unknown[]) => void;

/** Stands in for ble-plx's BleManager, with the event behaviour of version 3.5.1. */
export class FakeBleManager {
  state = State.PoweredOn;
  discoveredDevice = { mtu: 69, serviceUUIDs: [PROXY_SERVICE] };
  readonly scanListeners = new Set<Listener>();
  readonly disconnectListeners = new Set<Listener>();
  readonly notificationListeners = new Set<Listener>();
  private stateListener?: Listener;
  private latestScanListener?: Listener;

  connectToDevice = jest.fn(async () => ({ mtu: 23 }));
  requestConnectionPriorityForDevice = jest.fn(async () => ({}));
  discoverAllServicesAndCharacteristicsForDevice = jest.fn(async () => this.discoveredDevice);
  writeCharacteristicWithoutResponseForDevice = jest.fn(async () => ({}));
  cancelDeviceConnection = jest.fn(async () => this.emitDisconnect());

  startDeviceScan = jest.fn(async (_uuids, _options, listener: Listener) => {
    this.scanListeners.add(listener);
    this.latestScanListener = listener;
  });

  /** Like ble-plx, it removes only the latest listener. */
  async stopDeviceScan() {
    if (this.latestScanListener) this.scanListeners.delete(this.latestScanListener);
  }

  onStateChange(listener: Listener) {
    this.stateListener = listener;
    void Promise.resolve().then(() => listener(this.state));
  }

  onDeviceDisconnected(_id: string, listener: Listener) {
    this.disconnectListeners.add(listener);
    return { remove: () => this.disconnectListeners.delete(listener) };
  }

  monitorCharacteristicForDevice(_id: string, _service: string, _uuid: string, listener: Listener) {
    this.notificationListeners.add(listener);
    return {
      remove: () => {
        this.notificationListeners.delete(listener);
        void Promise.resolve().then(() => listener({ errorCode: BleErrorCode.OperationCancelled }));
      },
    };
  }

  emitState(state: State) {
    this.state = state;
    this.stateListener?.(state);
  }

  emitScanResult(error: { errorCode: BleErrorCode } | null, device: object | null = null) {
    for (const listener of [...this.scanListeners]) listener(error, device);
  }

  emitNotification(value: string) {
    for (const listener of [...this.notificationListeners]) listener(null, { value });
  }

  emitDisconnect() {
    for (const listener of [...this.disconnectListeners]) listener(null, {});
  }
}
