import { MeshError } from '../mesh/errors';
import type { IncomingMessage, OutgoingMessage, ReplyTo, RequestMessage } from '../mesh/messages';
import { expandMessage, requestSensorConfig } from '../mesh/sensorConfig';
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
  SendOptions,
} from '../mesh/transport';
import { Emitter, type Unsubscribe } from '../runtime/Emitter';
import type { Advertisement, BleCentral } from './BleCentral';
import { DropLog } from './DropLog';
import { Connector } from './gatt/Connector';
import { Scanner } from './gatt/Scanner';
import { NetworkSession } from './NetworkSession';
import { Provisioner } from './provisioning/Provisioner';
import { decodeProvisioningServiceData } from './proxy/serviceData';
import type { StackServices } from './stackServices';

type BleMeshTransportOptions = Omit<StackServices, 'dropLog'> & { central: BleCentral };

/** A Mesh Protocol 1.1 provisioner and proxy client. */
export class BleMeshTransport implements MeshTransport {
  private readonly central: BleCentral;
  private readonly services: StackServices;
  private readonly scanner: Scanner;
  private readonly connector: Connector;
  private readonly provisioner: Provisioner;
  private readonly connectionStates = new Emitter<ConnectionState>();
  private readonly incomingMessages = new Emitter<IncomingMessage>();
  private session: NetworkSession | null = null;
  private isForeground = true;

  constructor({ central, clock, random, logger }: BleMeshTransportOptions) {
    this.central = central;
    this.services = { clock, random, logger, dropLog: new DropLog(clock, logger) };
    this.scanner = new Scanner(central, this.services);
    this.connector = new Connector(central, this.services);
    this.provisioner = new Provisioner(this.scanner, this.connector, this.services);
    central.onStateChange(() => this.updateRadioUse());
    this.updateRadioUse();
  }

  getBluetoothState(): BluetoothState {
    return this.central.getState();
  }

  onBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.central.onStateChange(listener);
  }

  requestBluetoothAccess(): Promise<BluetoothState> {
    return this.central.requestAccess();
  }

  startScan(listener: (result: ScanResult) => void): Unsubscribe {
    return this.scanner.subscribe((advertisement) => {
      const result = this.toScanResult(advertisement);
      if (result) listener(result);
    });
  }

  isScanRunning(): boolean {
    return this.scanner.isRunning();
  }

  open(network: MeshNetwork): void {
    this.close();
    const radio = { scanner: this.scanner, connector: this.connector };
    this.session = new NetworkSession(network, radio, this.services, (message) =>
      this.incomingMessages.emit(message),
    );
    this.session.pool.onStateChange((state) => this.connectionStates.emit(state));
    this.updateRadioUse();
  }

  close(): void {
    const session = this.session;
    if (session === null) return;
    this.session = null;
    this.provisioner.cancelAll(new MeshError('disconnected', 'The network was closed'));
    session.pool.stop();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateRadioUse();
  }

  getConnectionState(): ConnectionState {
    return this.session?.pool.getState() ?? 'disconnected';
  }

  onConnectionState(listener: (state: ConnectionState) => void): Unsubscribe {
    return this.connectionStates.subscribe(listener);
  }

  async identifyUnprovisioned(uuid: string, durationS: number): Promise<void> {
    this.checkRadioAvailable();
    await this.provisioner.identify(uuid, durationS);
  }

  prepareProvisioning(uuid: string | null): void {
    if (this.findRadioError() === null) this.provisioner.prepare(uuid);
  }

  async provision(
    uuid: string,
    callbacks: ProvisioningCallbacks,
    options?: ProvisioningOptions,
  ): Promise<MeshNode> {
    this.checkRadioAvailable();
    const sessionOptions = this.getSession().createProvisionOptions(callbacks);
    return this.provisioner.provision(uuid, { ...sessionOptions, ...options });
  }

  async connectToNode(address: number): Promise<Unsubscribe> {
    this.checkRadioAvailable();
    return this.getSession().connectToNode(address);
  }

  hasDirectLink(address: number): boolean {
    return this.session?.pool.hasDirectLink(address) ?? false;
  }

  keepListening(addresses: number[]): Unsubscribe {
    return this.session?.pool.keepListening(addresses) ?? (() => undefined);
  }

  seekNearProxy(): void {
    this.session?.pool.seekNearProxy();
  }

  async send(message: OutgoingMessage, { priority = 'normal' }: SendOptions = {}): Promise<void> {
    const { messages } = this.getSession();
    const parts = message.opcode === 'SENSOR_STATUS' ? [message] : expandMessage(message);
    await Promise.all(parts.map((part) => messages.send(part, priority)));
  }

  async request<Request extends RequestMessage>(
    message: Request,
    options: RequestOptions = {},
  ): Promise<ReplyTo<Request>> {
    const { messages } = this.getSession();
    const request: RequestMessage = message;
    const reply =
      request.opcode === 'SENSOR_CFG_SET'
        ? await requestSensorConfig(request, (part) => messages.request(part, options))
        : await messages.request(request, options);
    // The scheduler has matched the reply's opcode to the request's.
    return reply as ReplyTo<Request>;
  }

  onMessage(listener: (message: IncomingMessage) => void): Unsubscribe {
    return this.incomingMessages.subscribe(listener);
  }

  private updateRadioUse(): void {
    const error = this.findRadioError();
    this.scanner.setEnabled(error === null);
    if (error === null) {
      this.session?.pool.start();
    } else {
      this.provisioner.cancelAll(error);
      this.session?.pool.stop();
    }
  }

  private findRadioError(): MeshError | null {
    const state = this.central.getState();
    if (state !== 'ready')
      return new MeshError('bluetoothUnavailable', `Bluetooth state is ${state}`);
    return this.isForeground ? null : new MeshError('disconnected', 'The app is in the background');
  }

  private checkRadioAvailable(): void {
    const error = this.findRadioError();
    if (error) throw error;
  }

  private getSession(): NetworkSession {
    if (this.session === null) throw new MeshError('disconnected', 'No network is open');
    return this.session;
  }

  private toScanResult(advertisement: Advertisement): ScanResult | null {
    const { service, serviceData, name, rssi } = advertisement;
    if (service === 'proxy') {
      const identity = this.session?.finder.identify(advertisement);
      return identity ? { kind: 'provisioned', address: identity.address, rssi } : null;
    }
    const uuid = this.services.dropLog.tryDecode('advertising', () =>
      decodeProvisioningServiceData(serviceData),
    );
    return uuid === null ? null : { kind: 'unprovisioned', uuid, name, rssi };
  }
}
