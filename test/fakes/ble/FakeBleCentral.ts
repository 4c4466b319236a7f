import {
  type BleCentral,
  type BleConnection,
  BleError,
  type ConnectOptions,
  type MeshService,
  type ScanListener,
} from '../../../src/bluetooth/BleCentral';
import type { BluetoothState } from '../../../src/mesh/transport';
import { type CancelTimer, type Clock, waitFor } from '../../../src/runtime/clock';
import { Emitter, type Unsubscribe } from '../../../src/runtime/Emitter';
import type { SimulatedMesh } from '../mesh/SimulatedMesh';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import { findPeripheral, getAdvertisementKind, listenToAdvertisements } from './advertising';
import type { GattLink } from './GattLink';
import { openLink } from './openLink';
import { PacedQueue } from './PacedQueue';
import type { PhoneQueues } from './ProxyServer';
import { getRadio, type SimulatedRadio } from './SimulatedRadio';
import {
  CONNECT_DURATION_MS,
  FAST_ADVERTISING_INTERVAL_MS,
  GATT_REFRESH_DURATION_MS,
  MAX_CONNECTION_COUNT,
} from './timing';

const ANDROID_SCAN_WINDOW_MS = 30_000;
const ANDROID_MAX_SCAN_START_COUNT = 5;

export type PhonePlatform = 'ios' | 'android';

/** A connection from the moment that the node accepts it, through service discovery, to its end. */
interface Claim {
  node: SimulatedNode;
  link: GattLink | null;
  release(): void;
}

/** One phone's Bluetooth radio, in front of a simulated mesh that other phones may share. */
export class FakeBleCentral implements BleCentral {
  readonly platform: PhonePlatform;
  readonly radio: SimulatedRadio;
  readonly queues: PhoneQueues;
  /** The state after the permission prompt; null when the system no longer shows one. */
  stateAfterAccessRequest: BluetoothState | null = null;
  /** iOS follows the Service Changed indication. When false, only turning Bluetooth off clears its cache. */
  isServiceChangeIndicated = true;
  refusedScanCount = 0;
  connectAttemptCount = 0;

  private readonly clock: Clock;
  private state: BluetoothState = 'ready';
  private readonly stateChanges = new Emitter<BluetoothState>();
  private scan: { listener: ScanListener; cancel: CancelTimer } | null = null;
  private scanStartTimesMs: number[] = [];
  private readonly claims = new Set<Claim>();
  private readonly cachedServices = new Map<SimulatedNode, MeshService>();
  private lastAttempt: Promise<unknown> = Promise.resolve();

  constructor(mesh: SimulatedMesh, options: { platform?: PhonePlatform; seed?: number } = {}) {
    this.platform = options.platform ?? 'ios';
    this.radio = getRadio(mesh, options.seed);
    this.clock = mesh.clock;
    this.queues = { toMesh: new PacedQueue(this.clock), toPhone: new PacedQueue(this.clock) };
  }

  get isScanning(): boolean {
    return this.scan !== null;
  }

  get connectedNodes(): SimulatedNode[] {
    return [...this.claims].filter(({ link }) => link !== null).map(({ node }) => node);
  }

  getState(): BluetoothState {
    return this.state;
  }

  setState(state: BluetoothState): void {
    if (state === this.state) return;
    this.state = state;
    if (state === 'off' && this.platform === 'ios') this.cachedServices.clear();
    this.stateChanges.emit(state);
    if (state === 'ready') return;
    this.failScan(new BleError('unavailable', `Bluetooth state is ${state}`));
    this.dropConnections();
  }

  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.stateChanges.subscribe(listener);
  }

  async requestAccess(): Promise<BluetoothState> {
    if (this.stateAfterAccessRequest) this.setState(this.stateAfterAccessRequest);
    return this.state;
  }

  startScan(listener: ScanListener): Unsubscribe {
    if (this.scan) throw new Error('startScan was called while a scan is running');
    const error = this.recordScanStart();
    if (error) return this.clock.startTimer(0, () => listener.onError(error));
    const cancel = listenToAdvertisements(this.radio, (advertisement) =>
      listener.onAdvertisement(advertisement),
    );
    const scan = { listener, cancel };
    this.scan = scan;
    return () => {
      cancel();
      if (this.scan === scan) this.scan = null;
    };
  }

  /** Ends the running scan, as the system does on an error. */
  failScan(error = new BleError('scanFailed', 'The system ended the scan')): void {
    const { scan } = this;
    this.scan = null;
    scan?.cancel();
    scan?.listener.onError(error);
  }

  async connect(peripheralId: string, options: ConnectOptions): Promise<BleConnection> {
    this.connectAttemptCount++;
    const deadlineMs = this.clock.getTimeMs() + options.timeoutMs;
    const attempt = this.lastAttempt.then(() =>
      this.attemptConnection(peripheralId, deadlineMs, options.signal),
    );
    this.lastAttempt = Promise.allSettled([attempt]);
    const claim = await attempt;
    try {
      // The refresh is a fixed wait on an established connection, so it blocks no other attempt.
      if (this.platform === 'android' && options.shouldRefreshGatt) {
        await waitFor(this.clock, GATT_REFRESH_DURATION_MS);
        this.cachedServices.delete(claim.node);
      }
      this.checkConnection(claim);
      this.discoverService(claim.node, options.service);
    } catch (error) {
      claim.release();
      throw error;
    }
    claim.link = openLink(this.radio, claim.node, options, this.queues, claim.release);
    return claim.link;
  }

  /** Ends every connection and connection attempt, as walking out of range does. */
  dropConnections(): void {
    for (const { link, release } of [...this.claims]) {
      if (link) link.drop();
      else release();
    }
  }

  /** Delays the notifications of the open connections, and loses none. */
  stallNotifications(durationMs: number): void {
    for (const { link } of this.claims)
      if (link) link.stalledUntilMs = this.clock.getTimeMs() + durationMs;
  }

  /** Ends the scan and every connection without a callback, as the end of the app's process does. */
  kill(): void {
    this.state = 'unknown';
    this.scan?.cancel();
    this.scan = null;
    for (const { link, release } of [...this.claims]) {
      link?.close();
      release();
    }
  }

  private recordScanStart(): BleError | null {
    if (this.state !== 'ready')
      return new BleError('unavailable', `Bluetooth state is ${this.state}`);
    if (this.platform !== 'android') return null;
    const nowMs = this.clock.getTimeMs();
    this.scanStartTimesMs = this.scanStartTimesMs.filter(
      (timeMs) => nowMs - timeMs < ANDROID_SCAN_WINDOW_MS,
    );
    if (this.scanStartTimesMs.length >= ANDROID_MAX_SCAN_START_COUNT) {
      this.refusedScanCount++;
      return new BleError(
        'scanFailed',
        `More than ${ANDROID_MAX_SCAN_START_COUNT} scan starts in 30 s`,
      );
    }
    this.scanStartTimesMs.push(nowMs);
    return null;
  }

  private async attemptConnection(
    peripheralId: string,
    deadlineMs: number,
    signal?: AbortSignal,
  ): Promise<Claim> {
    const claim = await this.waitForClaim(peripheralId, deadlineMs, signal);
    await waitFor(this.clock, CONNECT_DURATION_MS);
    const nodeRadio = this.radio.getNodeRadio(claim.node);
    if (nodeRadio.failingConnectCount > 0) {
      nodeRadio.failingConnectCount--;
      claim.release();
      throw new BleError('connectionFailed', 'GATT status 133');
    }
    return claim;
  }

  /** A connection needs a connectable advertisement, so an attempt waits for one. */
  private async waitForClaim(
    peripheralId: string,
    deadlineMs: number,
    signal?: AbortSignal,
  ): Promise<Claim> {
    while (this.clock.getTimeMs() < deadlineMs) {
      this.checkState();
      if (signal?.aborted) throw new BleError('connectionFailed', 'The attempt was cancelled');
      if (this.claims.size >= MAX_CONNECTION_COUNT) {
        throw new BleError('connectionFailed', `${MAX_CONNECTION_COUNT} connections are open`);
      }
      const node = findPeripheral(this.radio, peripheralId);
      const releaseNode = node && getAdvertisementKind(this.radio, node) && node.claimConnection();
      if (node && releaseNode) return this.addClaim(node, releaseNode);
      await waitFor(this.clock, FAST_ADVERTISING_INTERVAL_MS);
    }
    throw new BleError('connectionFailed', `${peripheralId} did not advertise before the timeout`);
  }

  private addClaim(node: SimulatedNode, releaseNode: () => void): Claim {
    const claim: Claim = {
      node,
      link: null,
      release: () => {
        if (this.claims.delete(claim)) releaseNode();
      },
    };
    this.claims.add(claim);
    return claim;
  }

  private checkState(): void {
    if (this.state !== 'ready')
      throw new BleError('unavailable', `Bluetooth state is ${this.state}`);
  }

  private checkConnection(claim: Claim): void {
    this.checkState();
    if (!this.claims.has(claim) || !claim.node.isPowered) {
      throw new BleError('connectionFailed', 'The connection ended during service discovery');
    }
  }

  /** The two services share their attribute handles, so a cached table of the other is useless. */
  private discoverService(node: SimulatedNode, service: MeshService): void {
    const offeredService = node.isProvisioned ? 'proxy' : 'provisioning';
    const isCacheUsed = this.platform === 'android' || !this.isServiceChangeIndicated;
    const knownService = (isCacheUsed && this.cachedServices.get(node)) || offeredService;
    this.cachedServices.set(node, knownService);
    if (service !== knownService || service !== offeredService) {
      throw new BleError('serviceNotFound', `The GATT table has no ${service} service`);
    }
  }
}
