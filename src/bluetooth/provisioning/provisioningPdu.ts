/** Provisioning PDUs (Mesh Protocol 1.1, section 5.4.1). */
import { concatBytes } from '@noble/hashes/utils.js';

import { INPUT_ACTIONS, type OobMethod, OUTPUT_ACTIONS } from '../../mesh/authentication';
import { encodeUint, PduError, readUint } from '../bytes';
import { encodeNetworkFlags, type NetworkBeacon } from '../network/beacon';

/** The lengths that each PDU's parameters may have. A PDU's index is its type octet. */
const PDU_FORMATS = [
  { type: 'invite', lengths: [1] },
  { type: 'capabilities', lengths: [11] },
  { type: 'start', lengths: [5] },
  { type: 'publicKey', lengths: [64] },
  { type: 'inputComplete', lengths: [0] },
  { type: 'confirmation', lengths: [16, 32] },
  { type: 'random', lengths: [16, 32] },
  { type: 'data', lengths: [33] },
  { type: 'complete', lengths: [0] },
  { type: 'failed', lengths: [1] },
] as const;

export type ProvisioningPduType = (typeof PDU_FORMATS)[number]['type'];

/** The parameters stay raw, because the confirmation value covers them octet for octet. */
export interface ProvisioningPdu {
  type: ProvisioningPduType;
  parameters: Uint8Array;
}

/** BTM_ECDH_P256_CMAC_AES128_AES_CCM and BTM_ECDH_P256_HMAC_SHA256_AES_CCM. */
export type ProvisioningAlgorithm = 'cmac' | 'hmac';

export interface Capabilities {
  elementCount: number;
  algorithms: ProvisioningAlgorithm[];
  isOobRequired: boolean;
  oobMethods: OobMethod[];
}

export interface ProvisioningData extends NetworkBeacon {
  netKey: Uint8Array;
  netKeyIndex: number;
  address: number;
}

/** An algorithm's index is its bit in Capabilities and its value in Start. */
const ALGORITHMS: readonly ProvisioningAlgorithm[] = ['cmac', 'hmac'];
const STATIC_OOB_FLAG = 0x01;
const ONLY_OOB_FLAG = 0x02;
const AuthenticationMethod = { none: 0, static: 1, output: 2, input: 3 } as const;

/** The error codes of Provisioning Failed that the provisioner tells apart. */
export const ProvisioningErrorCode = {
  invalidPdu: 0x01,
  invalidFormat: 0x02,
  confirmationFailed: 0x04,
} as const;

export function encodeProvisioningPdu({ type, parameters }: ProvisioningPdu): Uint8Array {
  return concatBytes(
    Uint8Array.of(PDU_FORMATS.findIndex((format) => format.type === type)),
    parameters,
  );
}

export function decodeProvisioningPdu(bytes: Uint8Array): ProvisioningPdu {
  const code = readUint(bytes, 0, 1);
  const format = PDU_FORMATS[code];
  if (format === undefined) throw new PduError(`Unsupported provisioning PDU type=${code}`);
  const parameters = bytes.subarray(1);
  if (!format.lengths.some((length) => length === parameters.length)) {
    throw new PduError(`Provisioning ${format.type} cannot have ${parameters.length} octets`);
  }
  return { type: format.type, parameters };
}

export function decodeCapabilities(parameters: Uint8Array): Capabilities {
  const elementCount = readUint(parameters, 0, 1);
  if (elementCount === 0) throw new PduError('Number of Elements must be at least 1');
  const algorithmBits = readUint(parameters, 1, 2);
  return {
    elementCount,
    algorithms: ALGORITHMS.filter((_, bit) => algorithmBits & (1 << bit)),
    isOobRequired: (readUint(parameters, 4, 1) & ONLY_OOB_FLAG) !== 0,
    oobMethods: decodeOobMethods(parameters),
  };
}

function decodeOobMethods(capabilities: Uint8Array): OobMethod[] {
  /** Reads a size octet and the action bits after it. Size 0 means that there is no action. */
  function decodeActions<Action>(
    actions: readonly Action[],
    offset: number,
  ): { action: Action; size: number }[] {
    const size = readUint(capabilities, offset, 1);
    const bits = size === 0 ? 0 : readUint(capabilities, offset + 1, 2);
    return actions.filter((_, bit) => bits & (1 << bit)).map((action) => ({ action, size }));
  }
  const hasStaticOob = (readUint(capabilities, 4, 1) & STATIC_OOB_FLAG) !== 0;
  return [
    ...(hasStaticOob ? [{ kind: 'static' } as const] : []),
    ...decodeActions(OUTPUT_ACTIONS, 5).map((each) => ({ kind: 'output', ...each }) as const),
    ...decodeActions(INPUT_ACTIONS, 8).map((each) => ({ kind: 'input', ...each }) as const),
  ];
}

/** The parameters of a Start that selects no out-of-band public key. */
export function encodeStart(algorithm: ProvisioningAlgorithm, method?: OobMethod): Uint8Array {
  return Uint8Array.of(ALGORITHMS.indexOf(algorithm), 0, ...encodeAuthenticationFields(method));
}

export function encodeAuthenticationFields(
  method: OobMethod | undefined,
): [method: number, action: number, size: number] {
  switch (method?.kind) {
    case undefined:
      return [AuthenticationMethod.none, 0, 0];
    case 'static':
      return [AuthenticationMethod.static, 0, 0];
    case 'output':
      return [AuthenticationMethod.output, OUTPUT_ACTIONS.indexOf(method.action), method.size];
    case 'input':
      return [AuthenticationMethod.input, INPUT_ACTIONS.indexOf(method.action), method.size];
  }
}

export function encodeProvisioningData(data: ProvisioningData): Uint8Array {
  return concatBytes(
    data.netKey,
    encodeUint(data.netKeyIndex, 2),
    Uint8Array.of(encodeNetworkFlags(data)),
    encodeUint(data.ivIndex, 4),
    encodeUint(data.address, 2),
  );
}
