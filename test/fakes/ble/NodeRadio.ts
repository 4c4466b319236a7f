import { encodeAccessPdu } from '../../../src/bluetooth/access/accessPdu';
import type { NetworkPdu } from '../../../src/bluetooth/network/networkPdu';
import type { ProvisioningAlgorithm } from '../../../src/bluetooth/provisioning/provisioningPdu';
import {
  encodeAccessMessage,
  encodeSegmentAcknowledgment,
  SEQ_ZERO_MASK,
} from '../../../src/bluetooth/transport/lowerTransport';
import { encryptAccessPdu } from '../../../src/bluetooth/transport/upperTransport';
import { isUnicastAddress } from '../../../src/mesh/addresses';
import { receiveHeartbeat } from '../mesh/models/heartbeat';
import type { HeartbeatPacket, MeshPacket } from '../mesh/packets';
import { acceptSequence, isReplay } from '../mesh/replayList';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import type { EncryptedMessage } from './EncryptedMessage';
import { HEARTBEAT_OPCODE, isHeartbeat, type ParsedPdu } from './parsedPdu';
import type { ProvisioningFault } from './ProvisioningServer';
import { SegmentReceiver } from './SegmentReceiver';
import { SegmentSender } from './SegmentSender';
import type { SimulatedRadio } from './SimulatedRadio';
import { DEFAULT_ATT_MTU } from './timing';

const MAX_UNSEGMENTED_ACCESS_LENGTH = 11;

/** The layers of one node below its models, with the settings and faults of its Bluetooth stack. */
export class NodeRadio {
  attMtu = DEFAULT_ATT_MTU;
  filterCapacity = 8;
  algorithms: ProvisioningAlgorithm[] = ['cmac', 'hmac'];
  /** The number of coming connection attempts that fail, as with Android's status 133. */
  failingConnectCount = 0;
  /** Each coming provisioning session takes the first of these. */
  readonly provisioningFaults: ProvisioningFault[] = [];
  /** True makes the node advertise as if its Node Identity period had ended. */
  isIdentityExpired = false;

  isIvUpdateActive = false;
  disconnectedAtMs = 0;

  private readonly segmentReceiver: SegmentReceiver;
  private readonly segmentSender: SegmentSender;

  constructor(
    readonly node: SimulatedNode,
    private readonly radio: SimulatedRadio,
  ) {
    this.segmentSender = new SegmentSender(radio.clock);
    this.segmentReceiver = new SegmentReceiver(radio.clock, (pdu, seqZero, ackedSegments) =>
      this.sendAcknowledgment(pdu, seqZero, ackedSegments),
    );
  }

  /** During an IV update a node still transmits with the previous index. */
  get transmitIvIndex(): number {
    return (this.node.credentials?.ivIndex ?? 0) - (this.isIvUpdateActive ? 1 : 0);
  }

  acceptsIvIndex(ivIndex: number): boolean {
    const currentIvIndex = this.node.credentials?.ivIndex;
    return ivIndex === currentIvIndex || ivIndex + 1 === currentIvIndex;
  }

  receive(netKey: string, parsed: ParsedPdu, ttl: number): void {
    const { node } = this;
    const { pdu, content } = parsed;
    if (!node.isListening || node.credentials?.netKey !== netKey) return;
    if (!this.acceptsIvIndex(pdu.ivIndex)) return;
    if (content.kind === 'unsegmented') {
      this.deliver(content.message, pdu, ttl);
    } else if (content.kind === 'segment') {
      if (isReplay(node, pdu.src, pdu.ivIndex, pdu.seq)) return;
      const message = this.segmentReceiver.addSegment(pdu, content);
      if (message) this.deliver(message, pdu, ttl);
    } else if (content.kind === 'acknowledgment') {
      if (!acceptSequence(node, pdu.src, pdu.ivIndex, pdu.seq)) return;
      this.segmentSender.handleAcknowledgment(pdu.src, content);
    } else if (isHeartbeat(parsed)) {
      const initialTtl = pdu.transportPdu[1] ?? 0;
      receiveHeartbeat(node, { ...pdu, netKey, sequence: pdu.seq, initialTtl }, ttl);
    }
  }

  sendHeartbeat({ netKey, sequence: seq, src, dst, initialTtl: ttl }: HeartbeatPacket): void {
    const { isRelayEnabled, isProxyEnabled, isFriendEnabled } = this.node.state.config;
    const features =
      Number(isRelayEnabled) | (Number(isProxyEnabled) << 1) | (Number(isFriendEnabled) << 2);
    const transportPdu = Uint8Array.of(HEARTBEAT_OPCODE, ttl, 0, features);
    const pdu = {
      ivIndex: this.transmitIvIndex,
      isControl: true,
      ttl,
      seq,
      src,
      dst,
      transportPdu,
    };
    this.radio.sendFromNode(this.node, netKey, pdu);
  }

  /** Sends a reply or a publication. */
  send(packet: MeshPacket, isAwaitingAcknowledgment: boolean): void {
    if (!this.node.isPowered) return;
    const { message, isAcknowledged, dst } = packet;
    const accessPdu = encodeAccessPdu(message, { isAcknowledged, tid: message.tid });
    if (accessPdu.length <= MAX_UNSEGMENTED_ACCESS_LENGTH) {
      const { firstPdu } = this.encrypt(packet, accessPdu);
      this.radio.sendFromNode(this.node, packet.netKey, firstPdu);
      return;
    }
    this.segmentSender.enqueue(() => {
      const { firstPdu, transportPdus } = this.encrypt(packet, accessPdu);
      let isFirstTransmission = true;
      return {
        dst,
        seqZero: firstPdu.seq & SEQ_ZERO_MASK,
        segmentCount: transportPdus.length,
        isAcknowledged: isAwaitingAcknowledgment,
        transmitSegment: (index) => {
          const seq = isFirstTransmission ? firstPdu.seq : this.takeSequence(packet);
          isFirstTransmission = false;
          const transportPdu = transportPdus[index] ?? firstPdu.transportPdu;
          this.radio.sendFromNode(this.node, packet.netKey, { ...firstPdu, seq, transportPdu });
        },
      };
    });
  }

  /** Discards the messages in progress, as a power cut or a reset does. */
  clearTransfers(): void {
    this.segmentReceiver.clear();
    this.segmentSender.clear();
  }

  private encrypt(
    packet: MeshPacket,
    accessPdu: Uint8Array,
  ): { firstPdu: NetworkPdu; transportPdus: Uint8Array[] } {
    const { src, dst, ttl } = packet;
    const ivIndex = packet.ivIndex - (this.isIvUpdateActive ? 1 : 0);
    const seq = this.takeSequence(packet);
    const key = this.radio.keys.getAccessKey(packet.key);
    const upperPdu = encryptAccessPdu(key, { ivIndex, seq, src, dst }, accessPdu);
    const transportPdus = encodeAccessMessage(upperPdu, { aid: key.aid, seq });
    const transportPdu = transportPdus[0] ?? new Uint8Array();
    return {
      firstPdu: { ivIndex, isControl: false, ttl, seq, src, dst, transportPdu },
      transportPdus,
    };
  }

  /** A node that has reset sends its last status with the number that it took before. */
  private takeSequence(packet: MeshPacket): number {
    return this.node.isProvisioned ? this.node.takeSequence() : packet.sequence;
  }

  private deliver(encrypted: EncryptedMessage, pdu: NetworkPdu, ttl: number): void {
    const { node, radio } = this;
    if (!node.credentials) return;
    const { netKey, deviceKey } = node.credentials;
    const keys: MeshPacket['key'][] =
      encrypted.aid === null
        ? [{ kind: 'device', value: deviceKey }]
        : node.listAppKeys().map((value) => ({ kind: 'application', value }));
    for (const key of keys) {
      const decoded = encrypted.decrypt(radio.keys.getAccessKey(key), radio.log);
      if (!decoded) continue;
      const { isAcknowledged, ...message } = decoded;
      const { ivIndex, seq: sequence, src, dst } = pdu;
      const packet = { netKey, ivIndex, sequence, src, dst, ttl, key, message, isAcknowledged };
      if (!encrypted.isAnnounced && radio.isPhoneAddress(netKey, src))
        radio.mesh.announcePhonePacket(packet);
      encrypted.isAnnounced = true;
      node.receive(packet);
      return;
    }
  }

  private sendAcknowledgment(segmentPdu: NetworkPdu, seqZero: number, ackedSegments: number): void {
    const { node } = this;
    if (!node.credentials || !isUnicastAddress(segmentPdu.dst)) return;
    this.radio.sendFromNode(node, node.credentials.netKey, {
      ivIndex: this.transmitIvIndex,
      isControl: true,
      ttl: segmentPdu.ttl === 0 ? 0 : node.defaultTtl,
      seq: node.takeSequence(),
      src: node.address,
      dst: segmentPdu.src,
      transportPdu: encodeSegmentAcknowledgment(seqZero, ackedSegments),
    });
  }
}
