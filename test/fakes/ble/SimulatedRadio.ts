import type { NetworkPdu } from '../../../src/bluetooth/network/networkPdu';
import { isUnicastAddress } from '../../../src/mesh/addresses';
import type { Opcode } from '../../../src/mesh/messages';
import type { Clock } from '../../../src/runtime/clock';
import type { Floor } from '../air/floor';
import { SimulatedAir } from '../air/SimulatedAir';
import type { SimulatedMesh, Transmission } from '../mesh/SimulatedMesh';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import { SeededRandom } from '../SeededRandom';
import { exchangeKeys } from './exchangeKeys';
import { KeyCache } from './KeyCache';
import { NodeRadio } from './NodeRadio';
import type { ParsedPdu } from './parsedPdu';
import type { PhoneQueues, ProxyServer } from './ProxyServer';
import { RadioLog } from './RadioLog';
import { drawPathDelayMs, drawReplyDelayMs } from './timing';

const radiosByMesh = new WeakMap<SimulatedMesh, SimulatedRadio>();

/** Returns the one radio of `mesh`. `seed` counts only in the call that creates it. */
export function getRadio(mesh: SimulatedMesh, seed = 0): SimulatedRadio {
  const radio = radiosByMesh.get(mesh) ?? new SimulatedRadio(mesh, new SeededRandom(seed));
  radiosByMesh.set(mesh, radio);
  return radio;
}

/** A PDU that reaches a proxy or a node, and the TTL that it has left. */
interface Arrival {
  delayMs: number;
  ttl: number;
}

/**
 * Carries network PDUs between the proxies and the nodes, with delay and loss. A node is
 * `hopCount` hops from every proxy but itself. Traffic between nodes is `SimulatedMesh`'s. After
 * `simulateAir`, the air carries both.
 */
export class SimulatedRadio {
  /** The probability that a PDU is lost between a proxy and another node, in each direction. */
  lossRate = 0;
  air: SimulatedAir | null = null;
  /** Tests in Node replace it with OpenSSL's. */
  exchangeKeys = exchangeKeys;
  readonly clock: Clock;
  readonly log = new RadioLog();
  readonly keys = new KeyCache();
  readonly proxies = new Set<ProxyServer>();

  private readonly nodeRadios = new WeakMap<SimulatedNode, NodeRadio>();
  private readonly duplicateDelaysMs = new Map<Opcode, number>();

  constructor(
    readonly mesh: SimulatedMesh,
    readonly random: SeededRandom,
  ) {
    this.clock = mesh.clock;
    mesh.onTransmission((transmission) => this.handleTransmission(transmission));
    mesh.heartbeats.subscribe(({ node, packet }) => this.getNodeRadio(node).sendHeartbeat(packet));
    mesh.onNodeEvent(({ node, type }) => {
      if (type === 'powerCut' || type === 'reset') this.nodeRadios.get(node)?.clearTransfers();
    });
  }

  /** From now on, positions take the place of `hopCount`, `rssi` and `lossRate`. */
  simulateAir(floor: Floor): SimulatedAir {
    this.mesh.isAirSimulated = true;
    this.air = new SimulatedAir(this, floor);
    return this.air;
  }

  /** True for a unicast address that no node owns. */
  isPhoneAddress(netKey: string, address: number): boolean {
    return this.mesh.findReceivers(netKey, address).length === 0;
  }

  getNodeRadio(node: SimulatedNode): NodeRadio {
    const nodeRadio = this.nodeRadios.get(node) ?? new NodeRadio(node, this);
    this.nodeRadios.set(node, nodeRadio);
    return nodeRadio;
  }

  /** Moves every provisioned node to this IV state; connected proxies send a beacon. */
  setIvIndex(ivIndex: number, { isUpdateActive = false } = {}): void {
    for (const node of this.mesh.nodes.filter(({ isProvisioned }) => isProvisioned)) {
      node.setIvIndex(ivIndex);
      this.getNodeRadio(node).isIvUpdateActive = isUpdateActive;
    }
    for (const proxy of this.proxies) proxy.sendBeacon();
  }

  /** Makes nodes send each such status again after `delayMs`, with a new sequence number. */
  duplicateStatuses(opcode: Opcode, delayMs: number): void {
    this.duplicateDelaysMs.set(opcode, delayMs);
  }

  sendFromPhone(proxy: ProxyServer, parsed: ParsedPdu): void {
    const { netKey, node: proxyNode } = proxy;
    const { pdu } = parsed;
    if (!proxyNode.isPowered) return;
    if (this.air) return this.air.sendFromPhone(proxy, parsed);
    const receivers = this.mesh.findReceivers(netKey, pdu.dst);
    const isForProxyOnly = isUnicastAddress(pdu.dst) && receivers.includes(proxyNode);
    if (!isForProxyOnly && proxyNode.isProxyEnabled) {
      for (const node of receivers) {
        const arrival = node === proxyNode ? null : this.drawArrival(pdu.ttl, node.hopCount);
        if (!arrival) continue;
        this.clock.startTimer(arrival.delayMs, () =>
          this.getNodeRadio(node).receive(netKey, parsed, arrival.ttl),
        );
      }
      this.forwardToPhones(
        proxyNode,
        pdu,
        this.listProxiesAccepting(netKey, pdu.dst).filter((other) => other !== proxy),
      );
    }
    if (receivers.includes(proxyNode)) proxy.nodeRadio.receive(netKey, parsed, pdu.ttl);
  }

  sendFromNode(node: SimulatedNode, netKey: string, pdu: NetworkPdu): void {
    if (this.air) return this.air.sendFromNode(node, netKey, pdu);
    const proxies = this.listProxiesAccepting(netKey, pdu.dst);
    const ownProxy = proxies.find((proxy) => proxy.node === node);
    // A node that can hand a unicast PDU to its own client does not put it on the air.
    const isForOwnClient = ownProxy && isUnicastAddress(pdu.dst);
    this.forwardToPhones(node, pdu, isForOwnClient ? [ownProxy] : proxies);
  }

  private handleTransmission({ node, packet, request }: Transmission): void {
    const { netKey, dst } = packet;
    if (!this.air && this.listProxiesAccepting(netKey, dst).length === 0) return;
    const isAwaitingAcknowledgment = this.air
      ? isUnicastAddress(dst)
      : request !== null && this.isPhoneAddress(netKey, dst);
    const send = (): void => this.getNodeRadio(node).send(packet, isAwaitingAcknowledgment);
    if (!request) return send();
    const delayMs = drawReplyDelayMs(this.random, isUnicastAddress(request.dst));
    this.clock.startTimer(delayMs, send);
    const duplicateDelayMs = this.duplicateDelaysMs.get(packet.message.opcode);
    if (duplicateDelayMs !== undefined) this.clock.startTimer(delayMs + duplicateDelayMs, send);
  }

  private listProxiesAccepting(netKey: string, dst: number): ProxyServer[] {
    return [...this.proxies].filter(
      (proxy) => proxy.netKey === netKey && proxy.filter.accepts(dst),
    );
  }

  /** A PDU takes one slot of a phone's queue, however many of that phone's proxies forward it. */
  private forwardToPhones(sender: SimulatedNode, pdu: NetworkPdu, proxies: ProxyServer[]): void {
    const arrivalsByPhone = new Map<PhoneQueues, (Arrival & { proxy: ProxyServer })[]>();
    for (const proxy of proxies) {
      const isSender = proxy.node === sender;
      const canRelay = proxy.node.isProxyEnabled && proxy.nodeRadio.acceptsIvIndex(pdu.ivIndex);
      if (!isSender && !canRelay) continue;
      const arrival = this.drawArrival(pdu.ttl, isSender ? 0 : sender.hopCount);
      if (!arrival) continue;
      arrivalsByPhone.set(proxy.queues, [
        ...(arrivalsByPhone.get(proxy.queues) ?? []),
        { ...arrival, proxy },
      ]);
    }
    for (const [queues, arrivals] of arrivalsByPhone) {
      const enqueue = (): void =>
        queues.toPhone.enqueue(() => {
          for (const { proxy, ttl } of arrivals) proxy.forwardToPhone({ ...pdu, ttl });
        });
      const delayMs = Math.min(...arrivals.map((arrival) => arrival.delayMs));
      if (delayMs === 0) enqueue();
      else this.clock.startTimer(delayMs, enqueue);
    }
  }

  /** Returns null when the PDU is lost. Each hop is one relay, which needs a TTL of 2 or more. */
  private drawArrival(ttl: number, hopCount: number): Arrival | null {
    if (hopCount === 0) return { delayMs: 0, ttl };
    if (ttl <= hopCount || this.random.getFraction() < this.lossRate) return null;
    return { delayMs: drawPathDelayMs(this.random, hopCount), ttl: ttl - hopCount };
  }
}
