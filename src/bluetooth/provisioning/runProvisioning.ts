import { equalBytes } from '@noble/ciphers/utils.js';

import { MeshError } from '../../mesh/errors';
import type { MeshNode, ProvisioningCallbacks } from '../../mesh/transport';
import type { RandomSource } from '../../runtime/random';
import { computeEcdhSecret, type KeyPair } from '../crypto/p256';
import type { ProvisioningLink } from './ProvisioningLink';
import {
  type Capabilities,
  decodeCapabilities,
  encodeProvisioningData,
  encodeStart,
  type ProvisioningAlgorithm,
  type ProvisioningData,
} from './provisioningPdu';
import { ProvisioningSecrets, type SessionKeys, VALUE_LENGTHS } from './ProvisioningSecrets';

/** A device that has answered Provisioning Invite, with the parameters of both PDUs. */
export interface Invitation {
  link: ProvisioningLink;
  invite: Uint8Array;
  capabilities: Uint8Array;
}

export interface ProvisioningTarget extends ProvisioningCallbacks {
  /** Called just before Provisioning Data is sent, so that the IV state is the current one. */
  getNetworkData(): Omit<ProvisioningData, 'address'>;
}

/** The steps after the invitation (Mesh Protocol 1.1, sections 5.4.2.3 to 5.4.2.5). */
export async function runProvisioning(
  invitation: Invitation,
  keyPair: KeyPair,
  random: RandomSource,
  target: ProvisioningTarget,
): Promise<MeshNode> {
  const { link } = invitation;
  const capabilities = decodeCapabilities(invitation.capabilities);
  const algorithm = selectAlgorithm(capabilities);
  const secrets = await exchangePublicKeys(invitation, algorithm, keyPair);
  const keys = await authenticateDevice(link, secrets, random.getBytes(VALUE_LENGTHS[algorithm]));

  const { elementCount } = capabilities;
  const address = target.allocateAddress(elementCount);
  const node = { address, elementCount, deviceKey: keys.deviceKey };
  target.saveNode(node);
  const data = encodeProvisioningData({ ...target.getNetworkData(), address });
  await link.exchangePdus('data', keys.sessionKey.encryptCcm(data, keys.ccmParameters), 'complete');
  return node;
}

function selectAlgorithm({ algorithms, isOobRequired }: Capabilities): ProvisioningAlgorithm {
  if (isOobRequired) {
    throw new MeshError('oobRequired', 'The device accepts only out-of-band authentication');
  }
  if (algorithms.includes('hmac')) return 'hmac';
  if (algorithms.includes('cmac')) return 'cmac';
  throw new MeshError('provisioningFailed', 'The device offers no supported algorithm');
}

async function exchangePublicKeys(
  { link, invite, capabilities }: Invitation,
  algorithm: ProvisioningAlgorithm,
  { privateKey, publicKey: provisionerPublicKey }: KeyPair,
): Promise<ProvisioningSecrets> {
  const start = encodeStart(algorithm);
  link.send('start', start);
  const devicePublicKey = await link.exchangePdus('publicKey', provisionerPublicKey, 'publicKey');
  if (equalBytes(devicePublicKey, provisionerPublicKey)) {
    throw new MeshError('authenticationFailed', "The device returned the provisioner's public key");
  }
  let ecdhSecret: Uint8Array;
  try {
    ecdhSecret = computeEcdhSecret(privateKey, devicePublicKey);
  } catch (cause) {
    throw new MeshError('authenticationFailed', "The device's public key is invalid", { cause });
  }
  const inputs = { invite, capabilities, start, provisionerPublicKey, devicePublicKey };
  return new ProvisioningSecrets(algorithm, ecdhSecret, inputs);
}

async function authenticateDevice(
  link: ProvisioningLink,
  secrets: ProvisioningSecrets,
  provisionerRandom: Uint8Array,
): Promise<SessionKeys> {
  const confirmation = secrets.computeConfirmation(provisionerRandom);
  const deviceConfirmation = await link.exchangePdus('confirmation', confirmation, 'confirmation');
  // A peer that reflects `confirmation` and then `provisionerRandom` would otherwise pass.
  if (equalBytes(deviceConfirmation, confirmation)) {
    throw new MeshError(
      'authenticationFailed',
      "The device returned the provisioner's confirmation",
    );
  }
  const deviceRandom = await link.exchangePdus('random', provisionerRandom, 'random');
  if (!equalBytes(deviceConfirmation, secrets.computeConfirmation(deviceRandom))) {
    throw new MeshError(
      'authenticationFailed',
      "The device's confirmation does not match its random value",
    );
  }
  return secrets.deriveSessionKeys(provisionerRandom, deviceRandom);
}
