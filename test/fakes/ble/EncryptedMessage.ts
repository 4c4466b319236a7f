import {
  decodeAccessPdu,
  type DecodedAccessMessage,
} from '../../../src/bluetooth/access/accessPdu';
import { MalformedAccessPduError } from '../../../src/bluetooth/access/FieldReader';
import { PduError } from '../../../src/bluetooth/bytes';
import type { AccessKey } from '../../../src/bluetooth/crypto/keys';
import {
  decryptAccessPdu,
  type UpperTransportContext,
} from '../../../src/bluetooth/transport/upperTransport';
import type { RadioLog } from './RadioLog';

/** An upper transport PDU. It is decrypted once per key, however many nodes receive it. */
export class EncryptedMessage {
  /** Set once the message has been announced to the mesh. */
  isAnnounced = false;
  private readonly results = new Map<AccessKey, DecodedAccessMessage | null>();

  constructor(
    /** Null for a device key. */
    readonly aid: number | null,
    private readonly context: UpperTransportContext,
    private readonly upperPdu: Uint8Array,
  ) {}

  /** Returns null when the key does not fit or the access message is malformed. */
  decrypt(key: AccessKey, log: RadioLog): DecodedAccessMessage | null {
    if (key.aid !== this.aid) return null;
    if (!this.results.has(key)) {
      try {
        this.results.set(key, decodeAccessPdu(decryptAccessPdu(key, this.context, this.upperPdu)));
      } catch (error) {
        if (!(error instanceof PduError || error instanceof MalformedAccessPduError)) throw error;
        log.recordRejection(`Message to dst=${this.context.dst}: ${error.message}`);
        this.results.set(key, null);
      }
    }
    return this.results.get(key) ?? null;
  }
}
