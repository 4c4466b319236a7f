import { MeshError } from '../../mesh/errors';
import type { Clock } from '../../runtime/clock';
import { Emitter, type Unsubscribe } from '../../runtime/Emitter';
import { waitForResult } from '../../runtime/waitForResult';
import { readUint } from '../bytes';
import type { GattBearer } from '../gatt/GattBearer';
import { ProxyMessageType } from '../proxy/proxyPdu';
import {
  decodeProvisioningPdu,
  encodeProvisioningPdu,
  type ProvisioningPduType,
} from './provisioningPdu';

/** The specification allows 60 s. The slowest step, the device's P-256 work, takes a few seconds. */
const STEP_TIMEOUT_MS = 20_000;

/** The device sent Provisioning Failed. */
export class ProvisioningFailedError extends MeshError {
  constructor(readonly errorCode: number) {
    super('provisioningFailed', `The device sent Provisioning Failed with errorCode=${errorCode}`);
  }
}

/** Exchanges provisioning PDUs over PB-GATT. A malformed PDU of the device throws a `PduError`. */
export class ProvisioningLink {
  private readonly pdus = new Emitter<Uint8Array>();

  constructor(
    readonly bearer: GattBearer,
    private readonly clock: Clock,
  ) {
    bearer.setMessageListener(({ type, data }) => {
      if (type === ProxyMessageType.provisioning) this.pdus.emit(data);
    });
  }

  send(type: ProvisioningPduType, parameters: Uint8Array): void {
    const data = encodeProvisioningPdu({ type, parameters });
    this.bearer.send({ type: ProxyMessageType.provisioning, data });
  }

  /** Sends a PDU and returns the parameters of the reply. */
  async exchangePdus(
    type: ProvisioningPduType,
    parameters: Uint8Array,
    replyType: ProvisioningPduType,
    timeoutMs = STEP_TIMEOUT_MS,
  ): Promise<Uint8Array> {
    const pendingReply = this.receivePdu(replyType, timeoutMs);
    if (this.bearer.isOpen()) this.send(type, parameters);
    const reply = await pendingReply;
    if (reply) return reply;
    throw new MeshError('timeout', `No Provisioning ${replyType} within ${timeoutMs} ms`);
  }

  /** Returns the parameters of the device's next PDU, or null after `timeoutMs`. */
  async receivePdu(type: ProvisioningPduType, timeoutMs: number): Promise<Uint8Array | null> {
    const bytes = await this.waitWhileOpen<Uint8Array>(
      `Provisioning ${type}`,
      timeoutMs,
      (resolve) => this.pdus.subscribe(resolve),
    );
    if (!bytes) return null;
    const pdu = decodeProvisioningPdu(bytes);
    if (pdu.type === type) return pdu.parameters;
    if (pdu.type === 'failed') throw new ProvisioningFailedError(readUint(pdu.parameters, 0, 1));
    throw new MeshError('provisioningFailed', `Expected Provisioning ${type}, got ${pdu.type}`);
  }

  /** Returns the result of `getCode`, or null after `timeoutMs`. */
  waitForCode(getCode: () => Promise<string>, timeoutMs: number): Promise<string | null> {
    return this.waitWhileOpen<string>('the code was entered', timeoutMs, (resolve, reject) => {
      getCode().then(resolve, reject);
      return () => undefined;
    });
  }

  /** As `waitForResult`, but rejects when the connection ends. */
  private async waitWhileOpen<Result>(
    eventName: string,
    timeoutMs: number,
    subscribe: (resolve: (result: Result) => void, reject: (error: unknown) => void) => Unsubscribe,
  ): Promise<Result | null> {
    const createDisconnectedError = (): MeshError =>
      new MeshError('disconnected', `The connection ended before ${eventName}`);
    if (!this.bearer.isOpen()) throw createDisconnectedError();
    return waitForResult<Result>(this.clock, { timeoutMs }, (resolve, reject) => {
      const subscriptions = [
        subscribe(resolve, reject),
        this.bearer.onClose(() => reject(createDisconnectedError())),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    });
  }
}
