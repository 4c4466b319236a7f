import type { BluetoothState } from '../mesh/transport';
import type { Unsubscribe } from '../runtime/Emitter';

export type MeshService = 'provisioning' | 'proxy';

/** The 16-bit UUIDs of the Mesh GATT services (Mesh Protocol 1.1, sections 7.1 and 7.2). */
export const MESH_SERVICE_UUIDS = {
  provisioning: { service: 0x1827, dataIn: 0x2adb, dataOut: 0x2adc },
  proxy: { service: 0x1828, dataIn: 0x2add, dataOut: 0x2ade },
} as const;

export type BleErrorCode =
  /** Bluetooth is off, denied or unsupported. */
  | 'unavailable'
  /** The system refused or ended the scan, for example at Android's scan rate limit. */
  | 'scanFailed'
  /** The attempt timed out or failed, for example with Android's status 133. */
  | 'connectionFailed'
  /** The GATT table, which may be a cached one, lacks the requested service. */
  | 'serviceNotFound'
  /** The connection has ended, or a write to it failed. */
  | 'disconnected';

export class BleError extends Error {
  constructor(
    readonly code: BleErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BleError';
  }
}

export interface Advertisement {
  /** The system's identifier of the peripheral. It is valid on this phone only. */
  peripheralId: string;
  service: MeshService;
  /** The service data, without the service UUID. */
  serviceData: Uint8Array;
  name: string | null;
  rssi: number;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan did not start, or has ended. */
  onError(error: BleError): void;
}

export interface ConnectOptions {
  service: MeshService;
  /** Discards the cached GATT table before discovery. Takes 1 s on Android; iOS ignores it. */
  shouldRefreshGatt: boolean;
  timeoutMs: number;
  /** Ends the attempt, which then rejects. It has no effect on an open connection. */
  signal?: AbortSignal;
  /** Receives each Data Out notification. It can be called before `connect` resolves. */
  onNotification(value: Uint8Array): void;
  /** Called at most once, after `connect` has resolved, unless `disconnect` ended the connection. */
  onDisconnect(): void;
}

export interface BleConnection {
  /** The longest value that `write` accepts: the ATT MTU minus 3. */
  readonly maxWriteLength: number;
  /** Writes to Data In without response, and rejects if that stalls. The caller awaits each write. */
  write(value: Uint8Array): Promise<void>;
  /** Resolves once the connection has ended. It never rejects and may be called repeatedly. */
  disconnect(): Promise<void>;
}

/**
 * The phone's Bluetooth LE radio. An implementation applies no policy: rate limits, retries and
 * connection limits are the caller's. Failures are `BleError`s.
 */
export interface BleCentral {
  /** Includes the permission. Reading it never shows a system prompt. */
  getState(): BluetoothState;
  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Starts Bluetooth, and asks for the permission if the system still allows asking. */
  requestAccess(): Promise<BluetoothState>;
  /** Scans for both mesh services and reports every advertisement. At most one scan runs at a time. */
  startScan(listener: ScanListener): Unsubscribe;
  /**
   * Connects, discovers `service` and subscribes to Data Out, so that the node has the subscription
   * before the first `write`. A failure leaves no connection open.
   */
  connect(peripheralId: string, options: ConnectOptions): Promise<BleConnection>;
}
