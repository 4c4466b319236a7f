import { Platform } from 'react-native';
import { BleErrorCode, State } from 'react-native-ble-plx';

export const PROVISIONING_SERVICE = '00001827-0000-1000-8000-00805f9b34fb';
export const PROXY_SERVICE = '00001828-0000-1000-8000-00805f9b34fb';

const DATA_OUT_UUIDS = {
  [PROVISIONING_SERVICE]: '00002adc-0000-1000-8000-00805f9b34fb',
  [PROXY_SERVICE]: '00002ade-0000-1000-8000-00805f9b34fb',
};
/** The descriptor write that enables notifications, and its response: two connection intervals. */
export const SUBSCRIBE_DURATION_MS = 60;

type Listener = (...args: unknown[]) => void;

/** Stands in for ble-plx's BleManager, with the event behaviour of version 3.5.1. */
export class FakeBleManager {
  state = State.PoweredOn;
  discoveredDevice = { mtu: 69, serviceUUIDs: [PROXY_SERVICE] };
  readonly scanListeners = new Set<Listener>();
  readonly disconnectListeners = new Set<Listener>();
  readonly notificationListeners = new Set<Listener>();
  /** False for a node that never confirms the subscription to Data Out. */
  confirmsSubscription = true;
  /** The writes that the node has accepted. Like Zephyr, it drops those before the subscription. */
  readonly acceptedWrites: string[] = [];
  private isNotifying = false;
  private subscribing = Promise.resolve();
  private stateListener?: Listener;
  private latestScanListener?: Listener;

  connectToDevice = jest.fn(async () => ({ mtu: 23 }));
  requestConnectionPriorityForDevice = jest.fn(async () => ({}));
  discoverAllServicesAndCharacteristicsForDevice = jest.fn(async () => this.discoveredDevice);
  cancelDeviceConnection = jest.fn(async () => this.emitDisconnect());

  /** Android queues a write behind the subscription. iOS sends it at once. */
  writeCharacteristicWithoutResponseForDevice = jest.fn(async (_id, _service, _uuid, value) => {
    if (Platform.OS === 'android') await this.subscribing;
    if (this.isNotifying) this.acceptedWrites.push(value);
    return {};
  });

  characteristicsForDevice = jest.fn(async (_id: string, service: string) => [
    { uuid: DATA_OUT_UUIDS[service], isNotifying: this.isNotifying },
  ]);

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
    let timer: ReturnType<typeof setTimeout>;
    this.subscribing = new Promise((resolve) => {
      timer = setTimeout(() => {
        this.isNotifying = this.confirmsSubscription;
        if (this.isNotifying) resolve();
      }, SUBSCRIBE_DURATION_MS);
    });
    return {
      remove: () => {
        clearTimeout(timer);
        this.isNotifying = false;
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

  emitSubscriptionError() {
    const error = { errorCode: BleErrorCode.CharacteristicNotifyChangeFailed };
    for (const listener of [...this.notificationListeners]) listener(error, null);
  }

  emitDisconnect() {
    for (const listener of [...this.disconnectListeners]) listener(null, {});
  }
}
