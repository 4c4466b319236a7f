import { equalBytes } from '@noble/ciphers/utils.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { PduError, readUint } from '../../../src/bluetooth/bytes';
import {
  decodeProvisioningPdu,
  encodeProvisioningPdu,
  type ProvisioningAlgorithm,
  type ProvisioningPdu,
  type ProvisioningPduType,
} from '../../../src/bluetooth/provisioning/provisioningPdu';
import {
  ProvisioningSecrets,
  type SessionKeys,
  VALUE_LENGTHS,
} from '../../../src/bluetooth/provisioning/ProvisioningSecrets';
import { type ProxyMessage, ProxyMessageType } from '../../../src/bluetooth/proxy/proxyPdu';
import { isUnicastAddress } from '../../../src/mesh/addresses';
import type { CancelTimer } from '../../../src/runtime/clock';
import type { StartFields } from '../mesh/SimulatedOob';
import type { GattLink, GattServer } from './GattLink';
import { decodeProvisioningData } from './nodePdus';
import type { NodeRadio } from './NodeRadio';
import type { SimulatedRadio } from './SimulatedRadio';
import { CONNECTION_INTERVAL_MS, P256_DURATION_MS } from './timing';

export type ProvisioningFault =
  /** The node never answers. */
  | 'noReply'
  /** The node answers the provisioner's public key with Provisioning Failed. */
  | 'failure'
  | 'invalidPublicKey'
  /** The node returns the provisioner's public key as its own. */
  | 'reflectedPublicKey'
  | 'wrongConfirmation'
  /** The connection ends as Provisioning Data is sent, and the node stays unprovisioned. */
  | 'lostData'
  /** The node is provisioned, and the connection ends before Provisioning Complete. */
  | 'lostComplete'
  | 'powerCutAfterComplete';

/** Mesh Protocol 1.1, section 5.4.1.10. */
const ErrorCode = {
  invalidFormat: 0x02,
  unexpectedPdu: 0x03,
  confirmationFailed: 0x04,
  decryptionFailed: 0x06,
  unexpectedError: 0x07,
  cannotAssignAddresses: 0x08,
} as const;

/** The specification's. Zephyr doubles it for output and input, which the app cannot rely on. */
const PROTOCOL_TIMEOUT_MS = 60_000;
/** An algorithm's index is its bit in Capabilities and its value in Start. */
const ALGORITHMS: ProvisioningAlgorithm[] = ['cmac', 'hmac'];

/** The PDU that the node expects next, what it does with it, and the error when that throws. */
interface Step {
  type: ProvisioningPduType;
  errorCode: number;
  handle(parameters: Uint8Array): void;
}

/** A node's Mesh Provisioning service on one connection (Mesh Protocol 1.1, section 5.4.2). */
export class ProvisioningServer implements GattServer {
  private step: Step | null = null;
  private hasFailed = false;
  private fault: ProvisioningFault | undefined;
  private cancelTimeout: CancelTimer | null = null;

  constructor(
    private readonly radio: SimulatedRadio,
    private readonly nodeRadio: NodeRadio,
    private readonly link: GattLink,
  ) {
    this.expect('invite', ErrorCode.invalidFormat, (invite) => this.handleInvite(invite));
    this.restartTimeout();
    link.closings.subscribe(() => {
      this.cancelTimeout?.();
      nodeRadio.node.oob.stop();
    });
  }

  private get algorithms(): ProvisioningAlgorithm[] {
    const { node, algorithms } = this.nodeRadio;
    return algorithms.filter((algorithm) => node.oob.supportsAlgorithm(algorithm));
  }

  handleMessage({ type, data }: ProxyMessage): void {
    if (type !== ProxyMessageType.provisioning) {
      throw new PduError(`The provisioning service got a message of type=${type}`);
    }
    if (this.nodeRadio.node.isProvisioned) return;
    // The provisioner sends its public key before it can know that Start was refused.
    if (this.hasFailed) return this.sendFailure(ErrorCode.unexpectedPdu);
    const pdu = decodeProvisioningPdu(data);
    const { step } = this;
    this.step = null;
    this.restartTimeout();
    if (step?.type !== pdu.type) {
      this.sendFailure(ErrorCode.unexpectedPdu);
      throw new PduError(`Expected provisioning PDU ${step?.type}, got ${pdu.type}`);
    }
    try {
      step.handle(pdu.parameters);
    } catch (error) {
      this.sendFailure(step.errorCode);
      throw error;
    }
  }

  private handleInvite(invite: Uint8Array): void {
    const { node, provisioningFaults } = this.nodeRadio;
    this.fault = provisioningFaults.shift();
    if (this.fault === 'noReply') return;
    node.startAttention(readUint(invite, 0, 1));
    const capabilities = new Uint8Array(11);
    capabilities[0] = node.composition.elements.length;
    capabilities[2] = this.algorithms.reduce(
      (bits, name) => bits | (1 << ALGORITHMS.indexOf(name)),
      0,
    );
    capabilities.set(node.oob.encodeCapabilities(), 4);
    this.send({ type: 'capabilities', parameters: capabilities });
    this.expect('start', ErrorCode.invalidFormat, (start) =>
      this.handleStart({ invite, capabilities, start }),
    );
  }

  private handleStart(inputs: Record<'invite' | 'capabilities' | 'start', Uint8Array>): void {
    const { node } = this.nodeRadio;
    const readField = (offset: number): number => readUint(inputs.start, offset, 1);
    const algorithm = ALGORITHMS[readField(0)];
    const selectsOobPublicKey = readField(1) !== 0;
    if (!algorithm || !this.algorithms.includes(algorithm) || selectsOobPublicKey) {
      throw new PduError(`The node cannot follow Provisioning Start ${bytesToHex(inputs.start)}`);
    }
    const valueLength = VALUE_LENGTHS[algorithm];
    const fields: StartFields = [readField(2), readField(3), readField(4)];
    if (!node.oob.start(fields, valueLength)) return this.sendFailure(ErrorCode.invalidFormat);
    const hasInput = node.oob.input !== null;
    node.startAttention(0);
    this.expect('publicKey', ErrorCode.unexpectedError, (provisionerPublicKey) => {
      if (this.fault === 'failure') return this.sendFailure(ErrorCode.unexpectedError);
      const { publicKey, ecdhSecret } = this.radio.exchangeKeys(
        this.radio.random,
        provisionerPublicKey,
      );
      const allInputs = { ...inputs, provisionerPublicKey, devicePublicKey: publicKey };
      const expectConfirmation = (): void => {
        if (hasInput) this.send({ type: 'inputComplete', parameters: new Uint8Array() });
        const secrets = new ProvisioningSecrets(
          algorithm,
          ecdhSecret,
          allInputs,
          node.oob.authValue,
        );
        this.expect('confirmation', ErrorCode.invalidFormat, (confirmation) =>
          this.handleConfirmation(secrets, valueLength, confirmation),
        );
      };
      this.radio.clock.startTimer(P256_DURATION_MS, () => {
        this.sendPublicKey(publicKey, provisionerPublicKey);
        if (this.link.server === this) node.oob.waitForInput(expectConfirmation);
      });
    });
  }

  private sendPublicKey(publicKey: Uint8Array, provisionerPublicKey: Uint8Array): void {
    let parameters = publicKey;
    if (this.fault === 'invalidPublicKey') parameters = publicKey.map((octet) => octet ^ 1);
    if (this.fault === 'reflectedPublicKey') parameters = provisionerPublicKey;
    this.send({ type: 'publicKey', parameters });
  }

  private handleConfirmation(
    secrets: ProvisioningSecrets,
    valueLength: number,
    confirmation: Uint8Array,
  ): void {
    this.nodeRadio.node.oob.stop();
    const deviceRandom = this.radio.random.getBytes(valueLength);
    const confirmedRandom =
      this.fault === 'wrongConfirmation' ? new Uint8Array(valueLength) : deviceRandom;
    this.send({ type: 'confirmation', parameters: secrets.computeConfirmation(confirmedRandom) });
    this.expect('random', ErrorCode.confirmationFailed, (provisionerRandom) => {
      if (!equalBytes(secrets.computeConfirmation(provisionerRandom), confirmation)) {
        return this.sendFailure(ErrorCode.confirmationFailed);
      }
      this.send({ type: 'random', parameters: deviceRandom });
      const keys = secrets.deriveSessionKeys(provisionerRandom, deviceRandom);
      this.expect('data', ErrorCode.decryptionFailed, (data) => this.handleData(keys, data));
    });
  }

  private handleData(keys: SessionKeys, encrypted: Uint8Array): void {
    if (this.fault === 'lostData') return this.link.drop();
    const { node } = this.nodeRadio;
    const data = decodeProvisioningData(keys.sessionKey.decryptCcm(encrypted, keys.ccmParameters));
    const { address, ivIndex, netKeyIndex } = data;
    const lastAddress = address + node.composition.elements.length - 1;
    if (!isUnicastAddress(address) || !isUnicastAddress(lastAddress)) {
      return this.sendFailure(ErrorCode.cannotAssignAddresses);
    }
    const netKey = bytesToHex(data.netKey);
    node.provision({
      netKey,
      netKeyIndex,
      ivIndex,
      address,
      deviceKey: bytesToHex(keys.deviceKey),
    });
    this.nodeRadio.isIvUpdateActive = data.isIvUpdateActive;
    // The node keeps this connection, without a proxy service, until the phone ends it.
    this.cancelTimeout?.();
    if (this.fault === 'lostComplete') return this.link.drop();
    this.send({ type: 'complete', parameters: new Uint8Array() });
    if (this.fault === 'powerCutAfterComplete') {
      this.radio.clock.startTimer(CONNECTION_INTERVAL_MS, () => node.cutPower());
    }
  }

  private expect(type: ProvisioningPduType, errorCode: number, handle: Step['handle']): void {
    this.step = { type, errorCode, handle };
  }

  private sendFailure(errorCode: number): void {
    this.hasFailed = true;
    this.send({ type: 'failed', parameters: Uint8Array.of(errorCode) });
  }

  private send(pdu: ProvisioningPdu): void {
    if (this.link.server !== this) return;
    this.link.notify({ type: ProxyMessageType.provisioning, data: encodeProvisioningPdu(pdu) });
  }

  private restartTimeout(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.radio.clock.startTimer(PROTOCOL_TIMEOUT_MS, () => this.link.drop());
  }
}
