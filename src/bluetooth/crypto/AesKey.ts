import { unsafe } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import { encodeUint, PduError, xorInto } from '../bytes';

const BLOCK_LENGTH = 16;
/** The mesh uses 13-octet nonces, which leave 2 octets for the length and the counter. */
const LENGTH_FIELD_FLAG = 0x01;
const ADDITIONAL_DATA_FLAG = 0x40;

export interface CcmParameters {
  nonce: Uint8Array;
  micLength: 4 | 8;
  additionalData?: Uint8Array;
}

/** An AES-128 key, expanded once. It provides CCM (RFC 3610), which noble lacks. */
export class AesKey {
  private readonly expandedKey: Uint32Array;

  constructor(key: Uint8Array) {
    this.expandedKey = unsafe.expandKeyLE(key);
  }

  /** The security function e (Mesh Protocol 1.1, section 3.9.2.1). */
  encryptBlock(block: Uint8Array): Uint8Array {
    return unsafe.encryptBlock(this.expandedKey, new Uint8Array(block));
  }

  /** Returns the ciphertext followed by the MIC. */
  encryptCcm(plaintext: Uint8Array, parameters: CcmParameters): Uint8Array {
    return concatBytes(
      this.applyKeystream(plaintext, parameters.nonce),
      this.computeMic(plaintext, parameters),
    );
  }

  /** Throws a `PduError` when the MIC at the end of `encrypted` does not match. */
  decryptCcm(encrypted: Uint8Array, parameters: CcmParameters): Uint8Array {
    const micOffset = Math.max(0, encrypted.length - parameters.micLength);
    const plaintext = this.applyKeystream(encrypted.subarray(0, micOffset), parameters.nonce);
    if (!equalBytes(this.computeMic(plaintext, parameters), encrypted.subarray(micOffset))) {
      throw new PduError('MIC does not match');
    }
    return plaintext;
  }

  private applyKeystream(input: Uint8Array, nonce: Uint8Array): Uint8Array {
    const output = new Uint8Array(input);
    for (let offset = 0; offset < output.length; offset += BLOCK_LENGTH) {
      const counter = offset / BLOCK_LENGTH + 1;
      xorInto(output.subarray(offset), this.encryptNonceBlock(LENGTH_FIELD_FLAG, nonce, counter));
    }
    return output;
  }

  private computeMic(plaintext: Uint8Array, parameters: CcmParameters): Uint8Array {
    const { nonce, micLength, additionalData } = parameters;
    const flags =
      (additionalData ? ADDITIONAL_DATA_FLAG : 0) |
      (((micLength - 2) / 2) << 3) |
      LENGTH_FIELD_FLAG;
    const mac = this.encryptNonceBlock(flags, nonce, plaintext.length);
    if (additionalData) {
      this.updateMac(mac, concatBytes(encodeUint(additionalData.length, 2), additionalData));
    }
    this.updateMac(mac, plaintext);
    return xorInto(mac, this.encryptNonceBlock(LENGTH_FIELD_FLAG, nonce, 0)).subarray(0, micLength);
  }

  /** CBC-MAC, in place, over `data` padded with zeros to whole blocks. */
  private updateMac(mac: Uint8Array, data: Uint8Array): void {
    for (let offset = 0; offset < data.length; offset += BLOCK_LENGTH) {
      unsafe.encryptBlock(this.expandedKey, xorInto(mac, data.subarray(offset)));
    }
  }

  private encryptNonceBlock(flags: number, nonce: Uint8Array, value: number): Uint8Array {
    const block = new Uint8Array(BLOCK_LENGTH);
    block[0] = flags;
    block.set(nonce, 1);
    block[14] = value >> 8;
    block[15] = value;
    return unsafe.encryptBlock(this.expandedKey, block);
  }
}
