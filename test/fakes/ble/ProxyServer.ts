import { PduError } from '../../../src/bluetooth/bytes';
import type { NetworkKeys } from '../../../src/bluetooth/crypto/keys';
import {
  decodeNetworkPdu,
  encodeNetworkPdu,
  type NetworkNonceKind,
  type NetworkPdu,
} from '../../../src/bluetooth/network/networkPdu';
import {
  decodeProxyConfiguration,
  encodeProxyConfiguration,
} from '../../../src/bluetooth/proxy/proxyConfiguration';
import { type ProxyMessage, ProxyMessageType } from '../../../src/bluetooth/proxy/proxyPdu';
import { acceptSequence } from '../mesh/replayList';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import type { GattLink, GattServer } from './GattLink';
import { encodeSecureNetworkBeacon } from './nodePdus';
import type { NodeRadio } from './NodeRadio';
import type { PacedQueue } from './PacedQueue';
import { parseNetworkPdu } from './parsedPdu';
import { ProxyFilter } from './ProxyFilter';
import type { SimulatedRadio } from './SimulatedRadio';

/** The capacity between one phone and the mesh, which all its connections share. */
export interface PhoneQueues {
  toMesh: PacedQueue;
  toPhone: PacedQueue;
}

/** A node's Mesh Proxy service on one connection. */
export class ProxyServer implements GattServer {
  readonly node: SimulatedNode;
  readonly filter: ProxyFilter;
  private readonly keys: NetworkKeys;

  constructor(
    private readonly radio: SimulatedRadio,
    readonly nodeRadio: NodeRadio,
    readonly netKey: string,
    private readonly link: GattLink,
    readonly queues: PhoneQueues,
  ) {
    this.node = nodeRadio.node;
    this.filter = new ProxyFilter(nodeRadio.filterCapacity);
    this.keys = radio.keys.getNetworkKeys(netKey);
  }

  handleMessage({ type, data }: ProxyMessage): void {
    if (!this.node.isProvisioned) return;
    if (type === ProxyMessageType.network) {
      const parsed = parseNetworkPdu(this.decrypt(data, 'network'));
      this.filter.admitSource(parsed.pdu.src);
      this.queues.toMesh.enqueue(() => this.radio.sendFromPhone(this, parsed));
    } else if (type === ProxyMessageType.configuration) {
      this.configureFilter(this.decrypt(data, 'proxy'));
    } else if (type !== ProxyMessageType.beacon) {
      throw new PduError(`The proxy service got a message of type=${type}`);
    }
  }

  forwardToPhone(pdu: NetworkPdu): void {
    if (!this.node.isPowered) return;
    this.link.notify({ type: ProxyMessageType.network, data: encodeNetworkPdu(this.keys, pdu) });
  }

  createBeacon(): ProxyMessage {
    const data = encodeSecureNetworkBeacon(this.keys, {
      ivIndex: this.node.credentials?.ivIndex ?? 0,
      isIvUpdateActive: this.nodeRadio.isIvUpdateActive,
      isKeyRefreshActive: false,
    });
    return { type: ProxyMessageType.beacon, data };
  }

  sendBeacon(): void {
    this.link.notify(this.createBeacon());
  }

  private decrypt(data: Uint8Array, nonceKind: NetworkNonceKind): NetworkPdu {
    const pdu = decodeNetworkPdu(this.keys, this.node.credentials?.ivIndex ?? 0, data, nonceKind);
    this.radio.log.recordSequence(this.netKey, pdu, data);
    return pdu;
  }

  private configureFilter(pdu: NetworkPdu): void {
    if (!pdu.isControl || pdu.ttl !== 0 || pdu.dst !== 0) {
      throw new PduError(
        `Proxy configuration needs CTL=1, TTL=0 and DST=0, got TTL=${pdu.ttl} and DST=${pdu.dst}`,
      );
    }
    if (!acceptSequence(this.node, pdu.src, pdu.ivIndex, pdu.seq)) return;
    const status = this.filter.configure(decodeProxyConfiguration(pdu.transportPdu));
    const reply = {
      ...pdu,
      ivIndex: this.nodeRadio.transmitIvIndex,
      seq: this.node.takeSequence(),
      src: this.node.address,
      transportPdu: encodeProxyConfiguration(status),
    };
    this.link.notify({
      type: ProxyMessageType.configuration,
      data: encodeNetworkPdu(this.keys, reply, 'proxy'),
    });
  }
}
