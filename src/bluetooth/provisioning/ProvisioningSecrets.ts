import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { AesKey, type CcmParameters } from '../crypto/AesKey';
import { computeCmac, computeHmac, k1, k5, s1, s2 } from '../crypto/securityFunctions';
import type { ProvisioningAlgorithm } from './provisioningPdu';

/** The parameters of the PDUs exchanged before the confirmation. */
export interface ConfirmationInputs {
  invite: Uint8Array;
  capabilities: Uint8Array;
  start: Uint8Array;
  provisionerPublicKey: Uint8Array;
  devicePublicKey: Uint8Array;
}

export interface SessionKeys {
  deviceKey: Uint8Array;
  sessionKey: AesKey;
  /** The parameters with which `sessionKey` encrypts Provisioning Data. */
  ccmParameters: CcmParameters;
}

/** The length of the random, confirmation and authentication values. */
export const VALUE_LENGTHS = { cmac: 16, hmac: 32 } as const;

/** The key derivation of one provisioning session (Mesh Protocol 1.1, 5.4.2.4 and 5.4.2.5). */
export class ProvisioningSecrets {
  private readonly confirmationSalt: Uint8Array;

  /** `authValue` is all zeros without out-of-band authentication. */
  constructor(
    private readonly algorithm: ProvisioningAlgorithm,
    private readonly ecdhSecret: Uint8Array,
    inputs: ConfirmationInputs,
    private readonly authValue: Uint8Array = new Uint8Array(VALUE_LENGTHS[algorithm]),
  ) {
    const { invite, capabilities, start, provisionerPublicKey, devicePublicKey } = inputs;
    const bytes = concatBytes(invite, capabilities, start, provisionerPublicKey, devicePublicKey);
    this.confirmationSalt = algorithm === 'cmac' ? s1(bytes) : s2(bytes);
  }

  computeConfirmation(random: Uint8Array): Uint8Array {
    const { ecdhSecret, authValue, confirmationSalt } = this;
    if (this.algorithm === 'cmac') {
      const key = k1(ecdhSecret, confirmationSalt, utf8ToBytes('prck'));
      return computeCmac(key, concatBytes(random, authValue));
    }
    const key = k5(concatBytes(ecdhSecret, authValue), confirmationSalt, utf8ToBytes('prck256'));
    return computeHmac(key, random);
  }

  deriveSessionKeys(provisionerRandom: Uint8Array, deviceRandom: Uint8Array): SessionKeys {
    const salt = s1(concatBytes(this.confirmationSalt, provisionerRandom, deviceRandom));
    const deriveKey = (label: string): Uint8Array => k1(this.ecdhSecret, salt, utf8ToBytes(label));
    return {
      deviceKey: deriveKey('prdk'),
      sessionKey: new AesKey(deriveKey('prsk')),
      ccmParameters: { nonce: deriveKey('prsn').subarray(3), micLength: 8 },
    };
  }
}
