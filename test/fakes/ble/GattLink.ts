import {
  type BleConnection,
  BleError,
  type ConnectOptions,
} from '../../../src/bluetooth/BleCentral';
import { PduError } from '../../../src/bluetooth/bytes';
import {
  type ProxyMessage,
  ProxyReassembler,
  segmentProxyMessage,
} from '../../../src/bluetooth/proxy/proxyPdu';
import type { CancelTimer, Clock } from '../../../src/runtime/clock';
import { Emitter } from '../../../src/runtime/Emitter';
import { CONNECTION_INTERVAL_MS, PACKETS_PER_INTERVAL } from './timing';

const ATT_HEADER_LENGTH = 3;

export type Direction = 'toNode' | 'toPhone';

/** The node's side of a connection: its provisioning service or its proxy service. */
export interface GattServer {
  /** Throws a `PduError` for a message that the node drops. */
  handleMessage(message: ProxyMessage): void;
}

export interface LinkObserver {
  /** Receives the proxy PDUs of one whole message. */
  recordMessage(direction: Direction, pdus: Uint8Array[]): void;
  recordRejection(reason: string): void;
}

/** One GATT connection. Values cross it at connection events only, and none is lost. */
export class GattLink implements BleConnection {
  readonly maxWriteLength: number;
  readonly closings = new Emitter<void>();
  /** Null once the node has stopped listening; writes then succeed and have no effect. */
  server: GattServer | null = null;
  isOpen = true;
  /** Notifications queue up until this time. */
  stalledUntilMs = 0;

  private readonly openedAtMs: number;
  private readonly writes: { value: Uint8Array; resolve: () => void }[] = [];
  private readonly notifications: Uint8Array[] = [];
  private readonly reassembler = new ProxyReassembler();
  private partialMessagePdus: Uint8Array[] = [];
  private cancelEvent: CancelTimer | null = null;
  private disconnection: Promise<void> | null = null;

  constructor(
    private readonly clock: Clock,
    attMtu: number,
    private readonly client: Pick<ConnectOptions, 'onNotification' | 'onDisconnect'>,
    private readonly observer: LinkObserver,
  ) {
    this.maxWriteLength = attMtu - ATT_HEADER_LENGTH;
    this.openedAtMs = clock.getTimeMs();
  }

  /** Resolves when the controller has room for the value, which is before the node has it. */
  write(value: Uint8Array): Promise<void> {
    if (!this.isOpen || this.disconnection) {
      return Promise.reject(new BleError('disconnected', 'Write on a closed connection'));
    }
    if (value.length > this.maxWriteLength) {
      const reason = `Write of ${value.length} octets exceeds maxWriteLength=${this.maxWriteLength}`;
      this.observer.recordRejection(reason);
      return Promise.reject(new BleError('disconnected', reason));
    }
    return new Promise((resolve) => {
      this.writes.push({ value: value.slice(), resolve });
      if (this.writes.length <= PACKETS_PER_INTERVAL) resolve();
      this.scheduleEvent();
    });
  }

  /** Ends the connection at the next connection event, which still carries its packets. */
  disconnect(): Promise<void> {
    this.disconnection ??= new Promise((resolve) => {
      if (!this.isOpen) return resolve();
      this.closings.subscribe(resolve);
      this.scheduleEvent();
    });
    return this.disconnection;
  }

  notify(message: ProxyMessage): void {
    if (!this.isOpen) return;
    this.notifications.push(...this.segmentAndRecord(message));
    this.scheduleEvent();
  }

  /** Notifies while the phone is still subscribing, before its `connect` has resolved. */
  notifyDuringSubscription(message: ProxyMessage): void {
    for (const pdu of this.segmentAndRecord(message)) this.client.onNotification(pdu);
  }

  /** Ends the connection at once, and notifies the phone unless it requested that. */
  drop(): void {
    if (!this.isOpen) return;
    this.close();
    if (!this.disconnection) this.client.onDisconnect();
  }

  /** Ends the connection without notifying the phone. */
  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.server = null;
    this.cancelEvent?.();
    for (const { resolve } of this.writes.splice(0)) resolve();
    this.closings.emit();
  }

  private segmentAndRecord(message: ProxyMessage): Uint8Array[] {
    const pdus = segmentProxyMessage(message, this.maxWriteLength);
    this.observer.recordMessage('toPhone', pdus);
    return pdus;
  }

  private scheduleEvent(): void {
    if (this.cancelEvent || !this.isOpen) return;
    const elapsedMs = (this.clock.getTimeMs() - this.openedAtMs) % CONNECTION_INTERVAL_MS;
    this.cancelEvent = this.clock.startTimer(CONNECTION_INTERVAL_MS - elapsedMs, () =>
      this.runEvent(),
    );
  }

  private runEvent(): void {
    this.cancelEvent = null;
    const isLastEvent = this.disconnection !== null;
    const writes = this.writes.splice(0, PACKETS_PER_INTERVAL);
    const isStalled = this.clock.getTimeMs() < this.stalledUntilMs;
    const notifications = this.notifications.splice(0, isStalled ? 0 : PACKETS_PER_INTERVAL);
    for (const { resolve } of [...writes, ...this.writes.slice(0, PACKETS_PER_INTERVAL)]) resolve();
    for (const { value } of writes) this.receiveWrite(value);
    for (const value of notifications) {
      if (this.isOpen && !this.disconnection) this.client.onNotification(value);
    }
    if (isLastEvent) this.close();
    else if (this.writes.length + this.notifications.length > 0) this.scheduleEvent();
  }

  private receiveWrite(pdu: Uint8Array): void {
    if (!this.server) return;
    let isReassembled = false;
    try {
      this.partialMessagePdus.push(pdu);
      const message = this.reassembler.addPdu(pdu);
      if (!message) return;
      isReassembled = true;
      this.observer.recordMessage('toNode', this.partialMessagePdus);
      this.partialMessagePdus = [];
      this.server.handleMessage(message);
    } catch (error) {
      if (!(error instanceof PduError)) throw error;
      this.observer.recordRejection(error.message);
      // A server disconnects at a segmentation error (Mesh Protocol 1.1, section 6.3.2.2).
      if (!isReassembled) this.drop();
    }
  }
}
