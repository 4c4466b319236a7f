import { Emitter, type Unsubscribe } from '../../runtime/Emitter';
import type { BleCentral, BleConnection, ConnectOptions } from '../BleCentral';
import { type ProxyMessage, ProxyReassembler, segmentProxyMessage } from '../proxy/proxyPdu';
import type { StackServices } from '../stackServices';

const MAX_BUFFERED_MESSAGE_COUNT = 8;

/** One GATT connection that carries whole proxy messages, at any MTU. */
export class GattBearer {
  /** Resolves once the connection has ended, from either side. */
  readonly disconnected: Promise<void>;
  private markDisconnected: () => void = () => undefined;
  private connection: BleConnection | null = null;
  private readonly reassembler = new ProxyReassembler();
  private readonly closeEvents = new Emitter<void>();
  private readonly pendingWrites: Uint8Array[] = [];
  private isWriting = false;
  /** Messages that arrived before the listener, such as the beacon sent on subscription. */
  private readonly bufferedMessages: ProxyMessage[] = [];
  private messageListener: ((message: ProxyMessage) => void) | null = null;

  private constructor(
    readonly peripheralId: string,
    private readonly services: StackServices,
  ) {
    this.disconnected = new Promise((resolve) => {
      this.markDisconnected = resolve;
    });
  }

  /** Rejects with a `BleError`. */
  static async connect(
    central: BleCentral,
    services: StackServices,
    peripheralId: string,
    options: Omit<ConnectOptions, 'onNotification' | 'onDisconnect'>,
  ): Promise<GattBearer> {
    const bearer = new GattBearer(peripheralId, services);
    bearer.connection = await central.connect(peripheralId, {
      ...options,
      onNotification: (value) => bearer.receivePdu(value),
      onDisconnect: () => bearer.close(),
    });
    return bearer;
  }

  isOpen(): boolean {
    return this.connection !== null;
  }

  /** Delivers the messages received so far, and then each new one. */
  setMessageListener(listener: (message: ProxyMessage) => void): void {
    this.messageListener = listener;
    for (const message of this.bufferedMessages.splice(0)) listener(message);
  }

  onClose(listener: () => void): Unsubscribe {
    return this.closeEvents.subscribe(listener);
  }

  /** Queues the message's segments together. A failed write closes the bearer. */
  send(message: ProxyMessage): void {
    if (this.connection === null) return;
    this.pendingWrites.push(...segmentProxyMessage(message, this.connection.maxWriteLength));
    if (!this.isWriting) void this.flushWrites(this.connection);
  }

  close(): void {
    const connection = this.connection;
    if (connection === null) return;
    this.connection = null;
    this.messageListener = null;
    this.pendingWrites.length = 0;
    void connection.disconnect().then(this.markDisconnected);
    this.closeEvents.emit();
  }

  private receivePdu(pdu: Uint8Array): void {
    const message = this.services.dropLog.tryDecode('proxy', () => this.reassembler.addPdu(pdu));
    if (message === null) return;
    if (this.messageListener) this.messageListener(message);
    else if (this.bufferedMessages.length < MAX_BUFFERED_MESSAGE_COUNT)
      this.bufferedMessages.push(message);
  }

  private async flushWrites(connection: BleConnection): Promise<void> {
    this.isWriting = true;
    for (let pdu = this.pendingWrites.shift(); pdu; pdu = this.pendingWrites.shift()) {
      try {
        await connection.write(pdu);
      } catch (error) {
        if (this.isOpen())
          this.services.logger.warn('GATT write failed', { reason: String(error) });
        this.close();
      }
    }
    this.isWriting = false;
  }
}
