import { MeshError } from '../../mesh/errors';
import type { Clock } from '../../runtime/clock';
import { Emitter } from '../../runtime/Emitter';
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

/** Exchanges provisioning PDUs over PB-GATT, where each PDU of the device is a reply. */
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

  /** Sends a PDU and returns the parameters of the reply. A malformed reply throws a `PduError`. */
  async exchangePdus(
    type: ProvisioningPduType,
    parameters: Uint8Array,
    replyType: ProvisioningPduType,
    timeoutMs = STEP_TIMEOUT_MS,
  ): Promise<Uint8Array> {
    const createDisconnectedError = (): MeshError =>
      new MeshError('disconnected', `The connection ended before Provisioning ${replyType}`);
    if (!this.bearer.isOpen()) throw createDisconnectedError();
    const pendingPdu = waitForResult<Uint8Array>(this.clock, { timeoutMs }, (resolve, reject) => {
      const subscriptions = [
        this.pdus.subscribe(resolve),
        this.bearer.onClose(() => reject(createDisconnectedError())),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    });
    this.send(type, parameters);

    const pdu = await pendingPdu;
    if (!pdu) throw new MeshError('timeout', `No Provisioning ${replyType} within ${timeoutMs} ms`);
    const reply = decodeProvisioningPdu(pdu);
    if (reply.type === replyType) return reply.parameters;
    const received =
      reply.type === 'failed' ? `errorCode=${readUint(reply.parameters, 0, 1)}` : reply.type;
    throw new MeshError(
      'provisioningFailed',
      `Expected Provisioning ${replyType}, got ${received}`,
    );
  }
}
