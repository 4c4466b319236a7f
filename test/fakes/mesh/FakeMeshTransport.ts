import { MeshError, type MeshErrorCode } from '../../../src/mesh/errors';
import {
  type AccessRequest,
  type IncomingMessage,
  type Opcode,
  type ReplyTo,
  type OutgoingMessage,
  type RequestMessage,
  usesDeviceKey,
} from '../../../src/mesh/messages';
import { expandMessage, requestSensorConfig } from '../../../src/mesh/sensorConfig';
import type {
  BluetoothState,
  ConnectionState,
  MeshNetwork,
  MeshNode,
  MeshTransport,
  ProvisioningCallbacks,
  ProvisioningOptions,
  RequestOptions,
  ScanResult,
} from '../../../src/mesh/transport';
import { waitFor } from '../../../src/runtime/clock';
import { Emitter, type Unsubscribe } from '../../../src/runtime/Emitter';
import { SeededRandom } from '../SeededRandom';
import { FakeConnection } from './FakeConnection';
import { FakeProvisioner } from './FakeProvisioner';
import { FakeRequestQueue } from './FakeRequestQueue';
import { FakeSource } from './FakeSource';
import { FaultList } from './FaultList';
import { findKey, transcodeMessage } from './packetContent';
import type { MeshPacket } from './packets';
import type { SimulatedMesh } from './SimulatedMesh';
import type { SimulatedNode } from './SimulatedNode';

interface FakeTransportOptions {
  seed?: number;
  delayMs?: number;
  dropRate?: number;
}

/** A fault between this phone and the nodes. `uuid` and `opcode` narrow what it affects. */
interface LinkFault {
  effect: 'drop' | 'dropReply' | 'refuse' | 'delay';
  uuid?: string;
  opcode?: Opcode;
  count?: number;
  /** Added to the delay, for the `delay` effect. */
  delayMs?: number;
}

const CONNECT_DELAY_COUNT = 4;
const NODE_SEARCH_TIMEOUT_MS = 10_000;

/** One phone's `MeshTransport`, which hands messages to the simulated nodes with no radio stack. */
export class FakeMeshTransport implements MeshTransport {
  /** Each message that the app sent or requested, once. */
  readonly sentMessages: OutgoingMessage[] = [];
  /** Counts retransmissions too. */
  transmissionCount = 0;
  /** One way. */
  delayMs: number;
  /** The probability that a message is lost, in each direction and for each receiver. */
  dropRate: number;

  private readonly random: SeededRandom;
  private readonly connection: FakeConnection;
  private readonly provisioner: FakeProvisioner;
  private readonly requests: FakeRequestQueue;
  private readonly source: FakeSource;
  private readonly faults = new FaultList<LinkFault>();
  private readonly messages = new Emitter<IncomingMessage>();

  constructor(
    private readonly mesh: SimulatedMesh,
    { seed = 1, delayMs = 40, dropRate = 0 }: FakeTransportOptions = {},
  ) {
    this.delayMs = delayMs;
    this.dropRate = dropRate;
    this.random = new SeededRandom(seed);
    this.connection = new FakeConnection(mesh, () => CONNECT_DELAY_COUNT * this.delayMs + 1);
    this.provisioner = new FakeProvisioner(mesh, this.connection, () => this.delayMs);
    this.requests = new FakeRequestQueue(mesh.clock);
    // A restarted app must not repeat the TIDs that the nodes have just seen.
    this.source = new FakeSource(mesh.random.getInteger(0, 255));
    this.connection.stateChanges.subscribe(() => {
      this.requests.rejectAll(new MeshError('disconnected', 'The proxy connection ended'));
    });
    mesh.onTransmission(({ packet }) => this.overhearPacket(packet));
    mesh.onPhonePacket((packet) => this.overhearPacket(packet));
  }

  addFault(fault: LinkFault): Unsubscribe {
    return this.faults.add(fault);
  }

  failProvisioning(uuid: string, code: MeshErrorCode, count = 1): void {
    this.provisioner.faults.add({ uuid, code, count });
  }

  /** Ends the proxy connection. The transport then reconnects. */
  dropConnection(): void {
    this.connection.reconnect();
  }

  setBluetoothState(state: BluetoothState): void {
    this.connection.setBluetoothState(state);
  }

  getBluetoothState(): BluetoothState {
    return this.connection.bluetoothState;
  }

  onBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.connection.bluetoothChanges.subscribe(listener);
  }

  async requestBluetoothAccess(): Promise<BluetoothState> {
    if (this.getBluetoothState() === 'unknown') this.setBluetoothState('ready');
    return this.getBluetoothState();
  }

  startScan(listener: (result: ScanResult) => void): Unsubscribe {
    return this.provisioner.startScan(listener);
  }

  isScanRunning(): boolean {
    return this.provisioner.isScanRunning;
  }

  open(network: MeshNetwork): void {
    this.connection.setNetwork(network);
  }

  close(): void {
    this.connection.setNetwork(null);
  }

  setForeground(isForeground: boolean): void {
    this.connection.setForeground(isForeground);
  }

  /** This transport forwards every message. */
  keepListening(): Unsubscribe {
    return () => undefined;
  }

  /** Every proxy receives every message here. */
  seekNearProxy(): void {}

  getConnectionState(): ConnectionState {
    return this.connection.state;
  }

  onConnectionState(listener: (state: ConnectionState) => void): Unsubscribe {
    return this.connection.stateChanges.subscribe(listener);
  }

  identifyUnprovisioned(uuid: string, durationS: number): Promise<void> {
    return this.provisioner.identify(uuid, durationS);
  }

  prepareProvisioning(): void {
    // There is no GATT connection to open early.
  }

  provision(
    uuid: string,
    callbacks: ProvisioningCallbacks,
    options?: ProvisioningOptions,
  ): Promise<MeshNode> {
    return this.provisioner.provision(uuid, callbacks, options);
  }

  async connectToNode(address: number): Promise<Unsubscribe> {
    const { connection, mesh } = this;
    this.provisioner.assertRadioUsable();
    for (const delayMs of [CONNECT_DELAY_COUNT * this.delayMs, NODE_SEARCH_TIMEOUT_MS]) {
      await waitFor(mesh.clock, delayMs);
      this.provisioner.assertRadioUsable();
      const [node] = mesh.findReceivers(connection.netKey, address);
      if (node?.isListening) return connection.addDirectLink(node);
      if (connection.state === 'connected') return () => undefined;
    }
    throw new MeshError('deviceNotFound', `Neither address=${address} nor a proxy is reachable`);
  }

  hasDirectLink(address: number): boolean {
    return this.connection.proxy?.address === address;
  }

  async send(message: OutgoingMessage): Promise<void> {
    this.getConnectedNetwork();
    this.sentMessages.push(message);
    const parts = message.opcode === 'SENSOR_STATUS' ? [message] : expandMessage(message);
    for (const part of parts) this.prepareTransmission(part, false)();
  }

  async request<Request extends RequestMessage>(
    request: Request,
    options: RequestOptions = {},
  ): Promise<ReplyTo<Request>> {
    const message: RequestMessage = request;
    this.getConnectedNetwork();
    this.sentMessages.push(message);
    const reply = await (message.opcode === 'SENSOR_CFG_SET'
      ? requestSensorConfig(message, (part) => this.requestStatus(part, options))
      : this.requestStatus(message, options));
    // The queue resolves a request only with a message for which isReplyTo holds.
    return reply as ReplyTo<Request>;
  }

  onMessage(listener: (message: IncomingMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  private getConnectedNetwork(): MeshNetwork {
    const { network, state } = this.connection;
    if (network && state === 'connected') return network;
    throw new MeshError('disconnected', `Connection state is ${state}`);
  }

  private getNodeAddress(elementAddress: number): number {
    return this.connection.network?.findNode(elementAddress)?.address ?? elementAddress;
  }

  private requestStatus(message: AccessRequest, options: RequestOptions): Promise<IncomingMessage> {
    const transmit = this.prepareTransmission(message, true);
    return this.requests.enqueue(this.getNodeAddress(message.dst), message, options, transmit);
  }

  /** Each call of the result transmits the message with the same TID and a new sequence number. */
  private prepareTransmission(
    request: OutgoingMessage<AccessRequest>,
    isAcknowledged: boolean,
  ): () => void {
    const network = this.getConnectedNetwork();
    const { dst, ttl = network.getDefaultTtl(), opcode } = request;
    const key = findKey(network, usesDeviceKey(opcode) ? 'device' : 'application', dst);
    if (key === undefined) throw new Error(`No device key for ${opcode} to dst=${dst}`);
    const content = transcodeMessage(request, { isAcknowledged, tid: this.source.takeTid() });

    return () => {
      const { netKey, proxy } = this.connection;
      if (proxy) this.source.claimAddress(network, proxy);
      const header = this.source.takeHeader(network);
      this.transmissionCount += 1;
      if (content) this.transmitPacket({ netKey, ...header, dst, ttl, key, ...content });
    };
  }

  private transmitPacket(packet: MeshPacket): void {
    const { mesh } = this;
    mesh.announcePhonePacket(packet);
    mesh.clock.startTimer(this.delayMs, () => {
      for (const node of mesh.findReceivers(packet.netKey, packet.dst)) {
        if (!this.isLost()) this.deliverPacket(node, packet);
      }
    });
  }

  private deliverPacket(node: SimulatedNode, packet: MeshPacket): void {
    const { opcode } = packet.message;
    const fault = this.faults.take(
      (each) => (each.uuid ?? node.uuid) === node.uuid && (each.opcode ?? opcode) === opcode,
    );
    if (fault === undefined) {
      node.receive(packet);
    } else if (fault.effect === 'delay') {
      this.mesh.clock.startTimer(fault.delayMs ?? 0, () => node.receive(packet));
    } else if (fault.effect !== 'drop') {
      const removeFault = node.addFault({ effect: fault.effect, opcode, count: 1 });
      node.receive(packet);
      removeFault();
    }
  }

  private overhearPacket(packet: MeshPacket): void {
    const { network, netKey, state } = this.connection;
    if (network === null || state !== 'connected' || packet.netKey !== netKey) return;
    const { src, dst, key } = packet;
    const ownAddress = network.getSourceAddress();
    if (src === ownAddress || (key.kind === 'device' && dst !== ownAddress)) return;
    if (findKey(network, key.kind, src)?.value !== key.value || this.isLost()) return;

    const content = transcodeMessage(packet.message, { tid: packet.message.tid });
    if (content === null) return;
    const message: IncomingMessage = { ...content.message, src, dst, ttl: packet.ttl };
    this.mesh.clock.startTimer(this.delayMs, () => {
      if (this.connection.state !== 'connected' || this.connection.network !== network) return;
      this.messages.emit(message);
      if (dst === ownAddress) {
        this.requests.resolveMatchingRequest(this.getNodeAddress(src), message);
      }
    });
  }

  private isLost(): boolean {
    return this.dropRate > 0 && this.random.getFraction() < this.dropRate;
  }
}
