import { isUnicastAddress, isVirtualAddress } from '../../mesh/addresses';
import { type IncomingMessage, usesDeviceKey } from '../../mesh/messages';
import type { MeshNode } from '../../mesh/transport';
import { decodeAccessPdu } from '../access/accessPdu';
import { PduError } from '../bytes';
import type { AccessKey } from '../crypto/keys';
import type { NetworkPdu } from '../network/networkPdu';
import type { NetworkState } from '../network/NetworkState';
import { ReplayList } from '../network/ReplayList';
import type { StackServices } from '../stackServices';
import type { AccessKeys } from './AccessKeys';
import {
  decodeLowerTransportPdu,
  encodeSegmentAcknowledgment,
  getSeqAuth,
  type SegmentAcknowledgment,
} from './lowerTransport';
import { type EncryptedMessage, Reassembler } from './Reassembler';
import { decryptAccessPdu } from './upperTransport';

export interface ReceiverListener {
  onMessage(message: IncomingMessage, pduCount: number): void;
  /** A segment of a message for the phone has arrived from `src`. */
  onSegment(src: number, isRetransmission: boolean): void;
  /** `src` is sending a segmented message to another destination. */
  onOverheardSegment(src: number): void;
  onAcknowledgment(src: number, acknowledgment: SegmentAcknowledgment): void;
  /** A PDU that is not addressed to the phone has used the proxy's queue. */
  onOverheardPdu(): void;
  /** `transportPdu` acknowledges the message of which `segmentPdu` is a part. */
  sendAcknowledgment(segmentPdu: NetworkPdu, transportPdu: Uint8Array): void;
}

/** Turns authenticated network PDUs into messages: replay protection, reassembly and decryption. */
export class MessageReceiver {
  private readonly replayList = new ReplayList();
  private readonly reassembler: Reassembler;

  constructor(
    private readonly keys: AccessKeys,
    private readonly state: NetworkState,
    private readonly services: StackServices,
    private readonly listener: ReceiverListener,
  ) {
    this.reassembler = new Reassembler(services.clock, (pdu, seqZero, ackedSegments) => {
      if (!state.isOwnAddress(pdu.dst)) return;
      listener.sendAcknowledgment(pdu, encodeSegmentAcknowledgment(seqZero, ackedSegments));
    });
  }

  receivePdu(pdu: NetworkPdu): void {
    const { dropLog } = this.services;
    if (pdu.dst === 0 || this.state.checkForEcho(pdu)) return;
    const encrypted = dropLog.tryDecode('transport', () => this.receiveLowerTransportPdu(pdu));
    if (encrypted === null) return;
    const message = dropLog.tryDecode('access', () => this.decodeMessage(encrypted));
    if (message) this.listener.onMessage({ ...message, ttl: pdu.ttl }, encrypted.pduCount);
  }

  /** Clears the replay and reassembly state of the node's elements, whose sequence numbers restart. */
  resetNode({ address, elementCount }: MeshNode): void {
    for (let src = address; src < address + elementCount; src++) {
      this.replayList.removeSource(src);
      this.reassembler.removeSource(src);
    }
  }

  private receiveLowerTransportPdu(pdu: NetworkPdu): EncryptedMessage | null {
    const lowerPdu = decodeLowerTransportPdu(pdu.transportPdu, pdu.isControl);
    // Several proxies can forward one PDU, so a replay is normal and is not logged.
    const isFresh = this.replayList.accept(pdu);
    const isForPhone = this.state.isOwnAddress(pdu.dst);
    if (isFresh && !isForPhone) this.listener.onOverheardPdu();
    switch (lowerPdu.kind) {
      case 'unsegmented': {
        const { ivIndex, seq, src, dst } = pdu;
        const { aid, upperPdu } = lowerPdu;
        return isFresh
          ? { ivIndex, seq, src, dst, aid, upperPdu, hasLongMic: false, pduCount: 1 }
          : null;
      }
      case 'segment':
        if (isFresh && isForPhone) {
          // The segments of a first transmission have consecutive sequence numbers.
          const offset = pdu.seq - getSeqAuth(pdu.seq, lowerPdu.seqZero);
          this.listener.onSegment(pdu.src, offset >= lowerPdu.segmentCount);
        } else if (isFresh) {
          this.listener.onOverheardSegment(pdu.src);
        }
        return this.reassembler.addSegment(pdu, lowerPdu, isFresh);
      case 'acknowledgment':
        if (isFresh && isForPhone) this.listener.onAcknowledgment(pdu.src, lowerPdu);
        return null;
      case 'control':
        return null;
    }
  }

  private decodeMessage(encrypted: EncryptedMessage): IncomingMessage | null {
    const key = this.findKey(encrypted);
    if (key === undefined) return null;
    const accessPdu = decryptAccessPdu(key, encrypted, encrypted.upperPdu);
    const { isAcknowledged: _isAcknowledged, ...message } = decodeAccessPdu(accessPdu);
    if (message.opcode !== 'UNKNOWN' && usesDeviceKey(message.opcode) !== (key.aid === null)) {
      throw new PduError(`${message.opcode} is encrypted with the wrong kind of key`);
    }
    return { ...message, src: encrypted.src, dst: encrypted.dst };
  }

  /** Returns undefined for an overheard message whose key the phone does not use. */
  private findKey({ aid, src, dst }: EncryptedMessage): AccessKey | undefined {
    const { applicationKey } = this.keys;
    // Decryption would need the address's Label UUID, and a zone has none.
    if (isVirtualAddress(dst)) return undefined;
    if (aid !== null) return aid === applicationKey.aid ? applicationKey : undefined;
    if (!isUnicastAddress(dst)) throw new PduError(`A device key needs a unicast DST, got ${dst}`);
    return this.state.isOwnAddress(dst) ? this.keys.findDeviceKey(src) : undefined;
  }
}
