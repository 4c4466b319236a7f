import { equalBytes } from '@noble/ciphers/utils.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { encodeAuthValue } from '../../../src/bluetooth/provisioning/authValue';
import {
  decodeCapabilities,
  encodeAuthenticationFields,
} from '../../../src/bluetooth/provisioning/provisioningPdu';
import { VALUE_LENGTHS } from '../../../src/bluetooth/provisioning/ProvisioningSecrets';
import { decodeOobLocations } from '../../../src/bluetooth/proxy/serviceData';
import {
  CODE_TIMEOUT_MS,
  type OobAuthentication,
  OobRequiredError,
} from '../../../src/mesh/authentication';
import { MeshError } from '../../../src/mesh/errors';
import { waitFor } from '../../../src/runtime/clock';
import type { SimulatedNode } from './SimulatedNode';

const POLL_INTERVAL_MS = 100;
/** Provisioning Capabilities up to the OOB fields: one element, and no algorithm or public key. */
const CAPABILITIES_PREFIX = Uint8Array.of(1, 0, 0, 0);

/**
 * The authentication of `FakeMeshTransport`: it compares the app's AuthValue with the node's,
 * without cryptography. `assertLinkOpen` throws once the connection would have ended.
 */
export async function authenticateNode(
  node: SimulatedNode,
  authentication: OobAuthentication | undefined,
  assertLinkOpen: () => void,
): Promise<void> {
  const { oob } = node;
  const length = VALUE_LENGTHS[oob.supportsAlgorithm('hmac') ? 'hmac' : 'cmac'];
  try {
    const isStarted = oob.start(encodeAuthenticationFields(authentication?.method), length);
    if (!authentication) {
      if (isStarted && equalBytes(oob.authValue, new Uint8Array(length))) return;
      throw createRefusal(node);
    }
    if (!isStarted) throw new MeshError('provisioningFailed', 'The node refused the OOB method');
    const code = await waitForCode(node, authentication, assertLinkOpen);
    if (!equalBytes(oob.authValue, encodeAuthValue(authentication.method, code, length))) {
      throw new MeshError('wrongCode', 'The node has another AuthValue');
    }
  } finally {
    oob.stop();
  }
}

function createRefusal({ uuid, oob }: SimulatedNode): MeshError {
  const capabilities = concatBytes(CAPABILITIES_PREFIX, oob.encodeCapabilities());
  const [method, ...otherMethods] = decodeCapabilities(capabilities).oobMethods;
  if (!method) return new MeshError('provisioningFailed', 'The node offers no OOB method');
  const locations = decodeOobLocations(concatBytes(hexToBytes(uuid), oob.encodeInformation()));
  return new OobRequiredError({ methods: [method, ...otherMethods], locations });
}

/** Resolves once both the app and the node have their code. */
async function waitForCode(
  { clock, oob }: SimulatedNode,
  authentication: OobAuthentication,
  assertLinkOpen: () => void,
): Promise<string> {
  const pendingCode = authentication.getCode();
  for (let elapsedMs = 0; elapsedMs < CODE_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await waitFor(clock, POLL_INTERVAL_MS);
    const code = await Promise.race([pendingCode, Promise.resolve(null)]);
    assertLinkOpen();
    if (code !== null && oob.input === null) return code;
  }
  throw new MeshError('codeTimeout', `No code was entered within ${CODE_TIMEOUT_MS} ms`);
}
