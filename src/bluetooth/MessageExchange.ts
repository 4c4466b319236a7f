import { isUnicastAddress } from '../mesh/addresses';
import { MeshError } from '../mesh/errors';
import {
  type AccessRequest,
  hasTid,
  type IncomingMessage,
  type OutgoingMessage,
  usesDeviceKey,
} from '../mesh/messages';
import type { MeshNetwork, MeshNode, RequestOptions } from '../mesh/transport';
import { createRandomInteger } from '../runtime/random';
import { encodeAccessPdu } from './access/accessPdu';
import type { NetworkPdu } from './network/networkPdu';
import type { NetworkState } from './network/NetworkState';
import { OVERHEARING_PAUSE_MS } from './proxy/ProxyLink';
import type { ProxyPool } from './proxy/ProxyPool';
import { OverloadDetector } from './scheduling/OverloadDetector';
import { RequestScheduler } from './scheduling/RequestScheduler';
import { RoundTripEstimator } from './scheduling/RoundTripEstimator';
import { type PriorityClass, type Transmission, TransmitQueue } from './scheduling/TransmitQueue';
import type { StackServices } from './stackServices';
import { AccessKeys } from './transport/AccessKeys';
import { MessageReceiver } from './transport/MessageReceiver';
import { OutgoingAccessMessage } from './transport/OutgoingAccessMessage';

const MAX_TTL = 127;
/** The last PDU of a node that has reset arrives within this time. */
const MAX_PDU_DELAY_MS = 3_000;

function createDisconnectedError(): MeshError {
  return new MeshError('disconnected', 'No proxy is connected');
}

/** Sends and receives the access messages of one network, through its proxies. */
export class MessageExchange {
  private readonly keys: AccessKeys;
  private readonly queue: TransmitQueue;
  private readonly scheduler: RequestScheduler;
  private readonly receiver: MessageReceiver;
  private readonly overload: OverloadDetector;
  /** The queued transmissions that expect no reply, each with its `reject`. */
  private readonly pendingSends = new Map<Transmission, (error: MeshError) => void>();
  private nextTid: number;

  constructor(
    private readonly network: MeshNetwork,
    private readonly state: NetworkState,
    private readonly pool: ProxyPool,
    private readonly services: StackServices,
    onMessage: (message: IncomingMessage) => void,
  ) {
    const estimators = { direct: new RoundTripEstimator(), relayed: new RoundTripEstimator() };
    // A random start makes it unlikely that `nextTid` repeats the last TID before a restart.
    this.nextTid = createRandomInteger(services.random, 0, 255);
    this.keys = new AccessKeys(network);
    this.overload = new OverloadDetector(services.clock);
    this.queue = new TransmitQueue(services.clock);
    this.scheduler = new RequestScheduler({
      clock: services.clock,
      queue: this.queue,
      transmit: (message, nodeAddress) => this.transmit(nodeAddress, message.createNetworkPdus()),
      getEstimator: (nodeAddress) =>
        estimators[pool.hasDirectLink(nodeAddress) ? 'direct' : 'relayed'],
    });
    this.receiver = new MessageReceiver(this.keys, state, services, {
      onMessage: (message, pduCount) => {
        if (state.isOwnAddress(message.dst)) {
          this.scheduler.handleMessage(this.getNodeAddress(message.src), message, pduCount);
        }
        onMessage(message);
      },
      onSegment: (src, isRetransmission) => {
        if (isRetransmission) this.queue.recordRetransmittedSegment();
        this.scheduler.findRequestInFlight(this.getNodeAddress(src))?.handleReplySegment();
      },
      onOverheardSegment: (src) =>
        this.scheduler.findRequestInFlight(this.getNodeAddress(src))?.handleOverheardSegment(),
      onAcknowledgment: (src, acknowledgment) =>
        this.scheduler
          .findRequestInFlight(this.getNodeAddress(src))
          ?.handleAcknowledgment(acknowledgment),
      onOverheardPdu: () => this.handleOverheardPdu(),
      sendAcknowledgment: (segmentPdu, transportPdu) =>
        this.sendAcknowledgment(segmentPdu, transportPdu),
    });
    pool.onStateChange((connectionState) => {
      if (connectionState !== 'connected') this.rejectAll();
    });
  }

  receivePdu(pdu: NetworkPdu): void {
    this.receiver.receivePdu(pdu);
  }

  resetNode(node: MeshNode): void {
    this.receiver.resetNode(node);
  }

  async send(request: OutgoingMessage<AccessRequest>, priorityClass: PriorityClass): Promise<void> {
    const message = this.createMessage(request, false);
    await this.queueSend(this.getNodeAddress(request.dst), priorityClass, () =>
      message.createNetworkPdus(),
    );
  }

  async request(request: AccessRequest, options: RequestOptions): Promise<IncomingMessage> {
    if (!isUnicastAddress(request.dst)) {
      throw new RangeError(`A request needs a unicast dst, got ${request.dst}`);
    }
    const message = this.createMessage(request, true);
    try {
      const nodeAddress = this.getNodeAddress(request.dst);
      return await this.scheduler.addRequest(request, message, nodeAddress, options);
    } finally {
      if (request.opcode === 'CONFIG_NODE_RESET') this.scheduleReplayListReset(request.dst);
    }
  }

  /** After an address conflict, another node keeps the address and may have lower sequence numbers. */
  private scheduleReplayListReset(address: number): void {
    const node = this.network.findNode(address);
    if (node) this.services.clock.startTimer(MAX_PDU_DELAY_MS, () => this.resetNode(node));
  }

  private createMessage(
    request: OutgoingMessage<AccessRequest>,
    isAcknowledged: boolean,
  ): OutgoingAccessMessage {
    const { opcode, dst, ttl = this.network.getDefaultTtl() } = request;
    if (this.pool.getState() !== 'connected') throw createDisconnectedError();
    if (!Number.isInteger(dst) || dst < 1 || dst > 0xffff) {
      throw new RangeError(`dst must be 1..65535, got ${dst}`);
    }
    if (!Number.isInteger(ttl) || ttl < 0 || ttl > MAX_TTL) {
      throw new RangeError(`ttl must be 0..${MAX_TTL}, got ${ttl}`);
    }
    const key = usesDeviceKey(opcode) ? this.keys.findDeviceKey(dst) : this.keys.applicationKey;
    if (key === undefined) throw new MeshError('deviceNotFound', `No device key for dst=${dst}`);
    const tid = hasTid(opcode) ? this.nextTid++ % 256 : undefined;
    const accessPdu = encodeAccessPdu(request, { isAcknowledged, tid });
    return new OutgoingAccessMessage(this.state, { accessPdu, key, dst, ttl });
  }

  /** Under overload, overheard PDUs would fill the proxy's queue and make it drop replies. */
  private handleOverheardPdu(): void {
    this.queue.recordOverheardPdu();
    this.overload.recordOverheardPdu();
    if (!this.overload.isOverloaded() || !this.scheduler.hasRequests()) return;
    this.pool.pauseOverhearing();
    this.queue.recordBusySite(OVERHEARING_PAUSE_MS);
  }

  private sendAcknowledgment(segmentPdu: NetworkPdu, transportPdu: Uint8Array): void {
    if (this.pool.getState() !== 'connected') return;
    const dst = segmentPdu.src;
    const ttl = segmentPdu.ttl === 0 ? 0 : this.network.getDefaultTtl();
    this.queueSend(this.getNodeAddress(dst), 'acknowledgment', () => [
      { ...this.state.takeSequenceNumbers(1), isControl: true, ttl, dst, transportPdu },
    ]).catch((error: unknown) => {
      this.services.logger.warn('Segment Acknowledgment was not sent', {
        dst,
        reason: String(error),
      });
    });
  }

  /** `createPdus` runs at the time of transmission, so that sequence numbers are sent in order. */
  private queueSend(
    nodeAddress: number,
    priorityClass: PriorityClass,
    createPdus: () => NetworkPdu[],
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      const transmission: Transmission = {
        replyPduCount: 0,
        transmit: () => {
          this.pendingSends.delete(transmission);
          try {
            const pduCount = this.transmit(nodeAddress, createPdus());
            resolve();
            return pduCount;
          } catch (error) {
            reject(error);
            return 0;
          }
        },
      };
      this.pendingSends.set(transmission, reject);
      this.queue.add(transmission, priorityClass);
    });
  }

  private transmit(nodeAddress: number, pdus: NetworkPdu[]): number {
    const link = this.pool.getLink(nodeAddress);
    if (link === null) throw createDisconnectedError();
    for (const pdu of pdus) link.sendNetworkPdu(pdu);
    return pdus.length;
  }

  private rejectAll(): void {
    const error = createDisconnectedError();
    for (const [transmission, reject] of this.pendingSends) {
      this.queue.remove(transmission);
      reject(error);
    }
    this.pendingSends.clear();
    this.scheduler.rejectAll(error);
  }

  /** The primary address of the node with an element at `address`; any other address is returned as it is. */
  private getNodeAddress(address: number): number {
    return (isUnicastAddress(address) && this.network.findNode(address)?.address) || address;
  }
}
