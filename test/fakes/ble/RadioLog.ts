import { bytesToHex } from '@noble/hashes/utils.js';

import type { NetworkPdu } from '../../../src/bluetooth/network/networkPdu';
import type { Direction, LinkObserver } from './GattLink';

export interface RecordedPdu {
  connectionIndex: number;
  direction: Direction;
  /** One GATT value, with its proxy header. */
  bytes: Uint8Array;
}

const NET_MIC_LENGTH = 4;

/** What an observer of all GATT connections sees. */
export class RadioLog {
  /** Each time that phones encrypted two different PDUs under one nonce. */
  readonly reusedSequences: Pick<NetworkPdu, 'ivIndex' | 'src' | 'seq'>[] = [];
  /** Why a node dropped input from a phone as malformed or unauthenticated. */
  readonly rejections: string[] = [];
  private connectionCount = 0;
  private recording: RecordedPdu[] | null = null;
  private readonly micsBySender = new Map<string, Map<number, string>>();

  /** The returned list grows from now on. The segments of a proxy message stay adjacent in it. */
  startRecording(): RecordedPdu[] {
    this.recording = [];
    return this.recording;
  }

  observeConnection(): LinkObserver {
    const connectionIndex = this.connectionCount++;
    return {
      recordMessage: (direction, pdus) =>
        this.recording?.push(...pdus.map((bytes) => ({ connectionIndex, direction, bytes }))),
      recordRejection: (reason) => this.recordRejection(reason),
    };
  }

  recordRejection(reason: string): void {
    this.rejections.push(reason);
  }

  recordSequence(netKey: string, { ivIndex, src, seq }: NetworkPdu, encrypted: Uint8Array): void {
    const sender = `${netKey}/${ivIndex}/${src}`;
    const mics = this.micsBySender.get(sender) ?? new Map<number, string>();
    this.micsBySender.set(sender, mics);
    const mic = bytesToHex(encrypted.subarray(-NET_MIC_LENGTH));
    if ((mics.get(seq) ?? mic) !== mic) this.reusedSequences.push({ ivIndex, src, seq });
    mics.set(seq, mic);
  }
}
