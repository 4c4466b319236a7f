/** Encryption of access messages (Mesh Protocol 1.1, section 3.6.2). */
import type { CcmParameters } from '../crypto/AesKey';
import type { AccessKey } from '../crypto/keys';
import { createNonce, NonceType } from '../network/nonce';

export interface UpperTransportContext {
  ivIndex: number;
  /** The sequence number of the message's first segment (SeqAuth). */
  seq: number;
  src: number;
  dst: number;
  /** A 64-bit TransMIC, which only a segmented message can have. */
  hasLongMic?: boolean;
  /** The label of a virtual `dst`. */
  labelUuid?: Uint8Array;
}

export function encryptAccessPdu(
  key: AccessKey,
  context: UpperTransportContext,
  accessPdu: Uint8Array,
): Uint8Array {
  return key.key.encryptCcm(accessPdu, getCcmParameters(key, context));
}

/** Throws a `PduError` when the TransMIC does not match. */
export function decryptAccessPdu(
  key: AccessKey,
  context: UpperTransportContext,
  upperPdu: Uint8Array,
): Uint8Array {
  return key.key.decryptCcm(upperPdu, getCcmParameters(key, context));
}

function getCcmParameters(key: AccessKey, context: UpperTransportContext): CcmParameters {
  const { seq, src, dst, ivIndex, hasLongMic } = context;
  const type = key.aid === null ? NonceType.device : NonceType.application;
  return {
    nonce: createNonce({ type, flags: hasLongMic ? 0x80 : 0, seq, src, dst, ivIndex }),
    micLength: hasLongMic ? 8 : 4,
    additionalData: context.labelUuid,
  };
}
