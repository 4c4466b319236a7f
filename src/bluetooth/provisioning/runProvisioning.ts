import { equalBytes } from '@noble/ciphers/utils.js';

import {
  CODE_TIMEOUT_MS,
  type OobAuthentication,
  type OobLocation,
  OobRequiredError,
} from '../../mesh/authentication';
import { MeshError } from '../../mesh/errors';
import type { MeshNode, ProvisioningCallbacks } from '../../mesh/transport';
import type { RandomSource } from '../../runtime/random';
import { computeEcdhSecret, type KeyPair } from '../crypto/p256';
import { encodeAuthValue } from './authValue';
import { ProvisioningFailedError, type ProvisioningLink } from './ProvisioningLink';
import {
  type Capabilities,
  decodeCapabilities,
  encodeProvisioningData,
  encodeStart,
  type ProvisioningAlgorithm,
  type ProvisioningData,
  ProvisioningErrorCode,
} from './provisioningPdu';
import {
  type ConfirmationInputs,
  ProvisioningSecrets,
  type SessionKeys,
  VALUE_LENGTHS,
} from './ProvisioningSecrets';

/** A device that has answered Provisioning Invite, with the parameters of both PDUs. */
export interface Invitation {
  link: ProvisioningLink;
  invite: Uint8Array;
  capabilities: Uint8Array;
  oobLocations: OobLocation[];
}

export interface ProvisioningTarget extends ProvisioningCallbacks {
  authentication?: OobAuthentication;
  /** Called just before Provisioning Data is sent, so that the IV state is the current one. */
  getNetworkData(): Omit<ProvisioningData, 'address'>;
}

/** Mesh 1.0 has no flag that demands OOB. Such a device refuses Start or the confirmation instead. */
const OOB_REFUSAL_CODES: number[] = [
  ProvisioningErrorCode.invalidPdu,
  ProvisioningErrorCode.invalidFormat,
  ProvisioningErrorCode.confirmationFailed,
];

/** The steps after the invitation (Mesh Protocol 1.1, sections 5.4.2.3 to 5.4.2.5). */
export async function runProvisioning(
  invitation: Invitation,
  keyPair: KeyPair,
  random: RandomSource,
  target: ProvisioningTarget,
): Promise<MeshNode> {
  const { link } = invitation;
  const { authentication } = target;
  const capabilities = decodeCapabilities(invitation.capabilities);
  if (capabilities.isOobRequired && !authentication) {
    throw (
      createOobRequiredError(invitation) ??
      new MeshError('provisioningFailed', 'The device demands OOB, but offers no supported method')
    );
  }
  const algorithm = selectAlgorithm(capabilities);
  let keys: SessionKeys;
  try {
    const start = encodeStart(algorithm, authentication?.method);
    const { ecdhSecret, inputs } = await exchangePublicKeys(invitation, start, keyPair);
    const length = VALUE_LENGTHS[algorithm];
    const authValue = authentication && (await getAuthValue(link, authentication, length));
    const secrets = new ProvisioningSecrets(algorithm, ecdhSecret, inputs, authValue);
    keys = await authenticateDevice(link, secrets, random.getBytes(length));
  } catch (error) {
    throw interpretFailure(error, invitation, authentication);
  }

  const { elementCount } = capabilities;
  const address = target.allocateAddress(elementCount);
  const node = { address, elementCount, deviceKey: keys.deviceKey };
  target.saveNode(node);
  const data = encodeProvisioningData({ ...target.getNetworkData(), address });
  await link.exchangePdus('data', keys.sessionKey.encryptCcm(data, keys.ccmParameters), 'complete');
  return node;
}

/** Null for a device that offers no OOB method. */
function createOobRequiredError({ capabilities, oobLocations }: Invitation): MeshError | null {
  const [method, ...otherMethods] = decodeCapabilities(capabilities).oobMethods;
  if (method === undefined) return null;
  return new OobRequiredError({ methods: [method, ...otherMethods], locations: oobLocations });
}

/** Returns `error`, unless it is a Provisioning Failed that means a missing or wrong code. */
function interpretFailure(
  error: unknown,
  invitation: Invitation,
  authentication: OobAuthentication | undefined,
): unknown {
  if (!(error instanceof ProvisioningFailedError)) return error;
  if (authentication) {
    if (error.errorCode !== ProvisioningErrorCode.confirmationFailed) return error;
    return new MeshError('wrongCode', 'The device has another AuthValue', { cause: error });
  }
  if (!OOB_REFUSAL_CODES.includes(error.errorCode)) return error;
  return createOobRequiredError(invitation) ?? error;
}

function selectAlgorithm({ algorithms }: Capabilities): ProvisioningAlgorithm {
  if (algorithms.includes('hmac')) return 'hmac';
  if (algorithms.includes('cmac')) return 'cmac';
  throw new MeshError('provisioningFailed', 'The device offers no supported algorithm');
}

async function exchangePublicKeys(
  { link, invite, capabilities }: Invitation,
  start: Uint8Array,
  { privateKey, publicKey: provisionerPublicKey }: KeyPair,
): Promise<{ ecdhSecret: Uint8Array; inputs: ConfirmationInputs }> {
  link.send('start', start);
  const devicePublicKey = await link.exchangePdus('publicKey', provisionerPublicKey, 'publicKey');
  if (equalBytes(devicePublicKey, provisionerPublicKey)) {
    throw new MeshError('authenticationFailed', "The device returned the provisioner's public key");
  }
  const inputs = { invite, capabilities, start, provisionerPublicKey, devicePublicKey };
  try {
    return { ecdhSecret: computeEcdhSecret(privateKey, devicePublicKey), inputs };
  } catch (cause) {
    throw new MeshError('authenticationFailed', "The device's public key is invalid", { cause });
  }
}

/** With the input method, it also waits until the user has entered the code on the device. */
async function getAuthValue(
  link: ProvisioningLink,
  authentication: OobAuthentication,
  length: number,
): Promise<Uint8Array> {
  const { method } = authentication;
  const [code, inputComplete] = await Promise.all([
    link.waitForCode(() => authentication.getCode(), CODE_TIMEOUT_MS),
    method.kind === 'input' ? link.receivePdu('inputComplete', CODE_TIMEOUT_MS) : undefined,
  ]);
  if (code === null || inputComplete === null) {
    throw new MeshError('codeTimeout', `No code was entered within ${CODE_TIMEOUT_MS} ms`);
  }
  return encodeAuthValue(method, code, length);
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
