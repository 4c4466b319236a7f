import type { Unsubscribe } from '../runtime/Emitter';
import type { OobAuthentication } from './authentication';
import type { IncomingMessage, OutgoingMessage, ReplyTo, RequestMessage } from './messages';

export type BluetoothState = 'unknown' | 'ready' | 'off' | 'denied' | 'locationOff' | 'unsupported';

/** `connecting` lasts while the transport searches for a proxy of the open network. */
export type ConnectionState = 'disconnected' | 'connecting' | 'connected';

export type ScanResult =
  /** `uuid` is the device UUID as 32 lower-case hex digits. */
  | { kind: 'unprovisioned'; uuid: string; name: string | null; rssi: number }
  /** A proxy of the open network. A Network ID advertisement has no `address`. */
  | { kind: 'provisioned'; address: number | null; rssi: number };

export interface MeshNode {
  address: number;
  elementCount: number;
  deviceKey: Uint8Array;
}

/** The part of the network state that the transport advances and the caller stores. */
export interface NetworkCounters {
  ivIndex: number;
  isIvUpdateActive: boolean;
  /** When the IV state last changed; null until a beacon has changed the zone's initial state. */
  ivChangedAt: number | null;
  /** Every sequence number below this one may have been used with the current source address. */
  sequenceLimit: number;
}

/** A source address, and the sequence number at which a phone asks whether it is free. */
export interface SourceClaim {
  address: number;
  sequence: number;
}

/** One zone's keys and addresses, as the transport needs them. */
export interface MeshNetwork {
  readonly netKey: Uint8Array;
  readonly netKeyIndex: number;
  readonly appKey: Uint8Array;
  readonly appKeyIndex: number;
  /** Finds the node that has an element at `elementAddress`, in constant time. Includes removed nodes. */
  findNode(elementAddress: number): MeshNode | undefined;
  /** False for a node that is known to lack the Proxy feature, or to run on a battery. */
  canBeProxy(address: number): boolean;
  /** The primary addresses that a Node Identity may name, most recently added first. */
  listNodeAddresses(): number[];
  /** The claims to try on a proxy, in order, before anything else is sent. Empty after `finishSourceCheck`. */
  listSourceClaims(): SourceClaim[];
  /**
   * Stores the claim's address, with a `sequenceLimit` above its `sequence`. A proxy whose replay
   * list is full answers no claim, and a new address is then taken unchecked.
   */
  finishSourceCheck(answeredClaim: SourceClaim | undefined): void;
  /** The TTL of the phone's messages, which crosses the whole zone. */
  getDefaultTtl(): number;
  getSourceAddress(): number;
  /** Stores and returns a source address that the zone does not know, with a new, low `sequenceLimit`. */
  replaceSourceAddress(): number;
  getCounters(): NetworkCounters;
  /** Throws when the write fails; the reserved sequence numbers must then stay unused. */
  saveCounters(counters: NetworkCounters): void;
}

export interface ProvisioningCallbacks {
  /** Returns the primary address for a device with `elementCount` elements. */
  allocateAddress(elementCount: number): number;
  /** Called before Provisioning Data is sent. If it throws, the device stays unprovisioned. */
  saveNode(node: MeshNode): void;
}

export interface ProvisioningOptions {
  authentication?: OobAuthentication;
  /** Ends the connection, and rejects with `cancelled`. */
  signal?: AbortSignal;
}

/** `live` is sent before `normal`, and `normal` before `background`. */
export type MessagePriority = 'live' | 'normal' | 'background';

export interface SendOptions {
  /** Defaults to `normal`. */
  priority?: MessagePriority;
}

export interface RequestOptions extends SendOptions {
  /** Counted from the first transmission, retransmissions included. Defaults to 10 s. */
  timeoutMs?: number;
  /** Rejects the request with `cancelled`. */
  signal?: AbortSignal;
}

export const DEFAULT_REQUEST_TIMEOUT_MS = 10_000;

/**
 * The app's only interface to the lighting mesh. Every promise settles. Failures are `MeshError`s,
 * except that a storage error, a callback's error and a parameter's `RangeError` pass unchanged.
 * Callers may issue any number of messages at once: the transport keeps one request in flight per
 * node and paces transmissions to what the proxy accepts.
 */
export interface MeshTransport {
  getBluetoothState(): BluetoothState;
  onBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Starts Bluetooth, and asks for the permission if the system still allows asking. */
  requestBluetoothAccess(): Promise<BluetoothState>;

  /** Reports advertisements, repeatedly, until unsubscribed. Scans share one radio scan. */
  startScan(listener: (result: ScanResult) => void): Unsubscribe;
  /** False while the system's scan rate limit, or a failure, keeps the radio scan from running. */
  isScanRunning(): boolean;

  /** Keeps a proxy of `network` connected, with failover, until `close` or the next `open`. */
  open(network: MeshNetwork): void;
  close(): void;
  /** The transport disconnects in the background, and reconnects in the foreground. */
  setForeground(isForeground: boolean): void;
  getConnectionState(): ConnectionState;
  onConnectionState(listener: (state: ConnectionState) => void): Unsubscribe;

  /** Makes an unprovisioned device blink, through the attention timer of Provisioning Invite. */
  identifyUnprovisioned(uuid: string, durationS: number): Promise<void>;
  /** A hint that `uuid` is provisioned next, so that its connection can open early; null cancels it. */
  prepareProvisioning(uuid: string | null): void;
  /**
   * Provisions the device into the open network. Without `authentication`, a device that demands
   * it rejects with an `OobRequiredError`. Several devices can be provisioned at once.
   */
  provision(
    uuid: string,
    callbacks: ProvisioningCallbacks,
    options?: ProvisioningOptions,
  ): Promise<MeshNode>;
  /**
   * Resolves once messages can be sent to the node at `address`. They go through another proxy
   * until a direct connection has opened, and if none can. The result releases the connection.
   */
  connectToNode(address: number): Promise<Unsubscribe>;
  /** Whether the phone is connected to the node at `address` itself, as its proxy or otherwise. */
  hasDirectLink(address: number): boolean;

  /** Transmits once and expects no reply; a Set is sent in its unacknowledged form. */
  send(message: OutgoingMessage, options?: SendOptions): Promise<void>;
  /** Sends to a unicast address and retransmits until the matching status arrives. */
  request<Request extends RequestMessage>(
    message: Request,
    options?: RequestOptions,
  ): Promise<ReplyTo<Request>>;
  /** Every message that the proxy forwards: replies, publications and other sources' commands. */
  onMessage(listener: (message: IncomingMessage) => void): Unsubscribe;
  /** An overloaded proxy forwards only replies for a while. It then keeps these group addresses too. */
  keepListening(addresses: number[]): Unsubscribe;
  /** Moves to a proxy next to the phone, if there is one, and stays connected meanwhile. */
  seekNearProxy(): void;
}
