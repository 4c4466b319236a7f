import type { NetworkPdu } from '../../../src/bluetooth/network/networkPdu';
import { isUnicastAddress } from '../../../src/mesh/addresses';
import { Emitter } from '../../../src/runtime/Emitter';
import { isHeartbeat, type ParsedPdu, parseNetworkPdu } from '../ble/parsedPdu';
import type { PhoneQueues, ProxyServer } from '../ble/ProxyServer';
import type { SimulatedRadio } from '../ble/SimulatedRadio';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import { AdvertisingBearer } from './AdvertisingBearer';
import { type Floor, SENSITIVITY_DBM } from './floor';
import { PhoneReception } from './PhoneReception';
import type { Frame, Station } from './Station';
import { StationSet } from './StationSet';

/** The time until a Low Power node has polled its Friend. The polls themselves are not simulated. */
const FRIEND_POLL_DELAY_MS = 100;
const MIN_RELAYED_TTL = 2;

/** A network PDU on its way across the floor. */
interface Flood extends Frame {
  netKey: string;
  parsed: ParsedPdu;
  /** The nodes that own or subscribe to its destination. */
  receivers: Set<SimulatedNode>;
  /** The Low Power nodes among them, each with its Friend. */
  friendships: { node: SimulatedNode; friend: SimulatedNode | undefined }[];
  /** The phones that have it, which would discard a copy from another proxy. */
  servedPhones: Set<PhoneQueues>;
}

/**
 * The network layer of the nodes of a floor, as in Zephyr's net.c: what a node relays, hands to its
 * phone or to a Low Power node, and processes itself. docs/performance.md has the model.
 */
export class SimulatedAir {
  readonly bearer: AdvertisingBearer;
  readonly phone: PhoneReception;
  /** Each PDU that reaches a node that it is addressed to. */
  readonly deliveries = new Emitter<{ node: SimulatedNode; pdu: NetworkPdu }>();
  /** By station index. */
  private readonly nodes: SimulatedNode[] = [];
  private readonly stations = new Map<SimulatedNode, Station>();

  constructor(
    private readonly radio: SimulatedRadio,
    floor: Floor,
  ) {
    this.bearer = new AdvertisingBearer(floor, radio.clock, radio.random);
    this.phone = new PhoneReception(floor, radio.random);
    for (const node of radio.mesh.nodes) this.updateStation(node);
    radio.mesh.onNodeEvent(({ node, type }) => {
      if (type !== 'changed') this.updateStation(node);
    });
  }

  /** The mean signal between two nodes. */
  getSignalDbm(first: SimulatedNode, second: SimulatedNode): number {
    const { links } = this.bearer;
    return links.getMeanSignalDbm(this.getStation(first).index, this.getStation(second).index);
  }

  /** Changes one link, as a new obstacle would. */
  setSignalDbm(first: SimulatedNode, second: SimulatedNode, signalDbm: number): void {
    const { links } = this.bearer;
    links.setMeanSignalDbm(this.getStation(first).index, this.getStation(second).index, signalDbm);
  }

  /** The strongest node in range of a Low Power node that has the Friend feature enabled. */
  findFriend(node: SimulatedNode): SimulatedNode | undefined {
    return this.radio.mesh
      .listNetworkNodes(node.credentials?.netKey ?? '')
      .filter((other) => other.isPowered && other.state.config.isFriendEnabled)
      .filter((other) => this.getSignalDbm(node, other) >= SENSITIVITY_DBM)
      .sort((first, second) => this.getSignalDbm(node, second) - this.getSignalDbm(node, first))[0];
  }

  sendFromPhone(proxy: ProxyServer, parsed: ParsedPdu): void {
    const { node } = proxy;
    const { ttl } = parsed.pdu;
    const flood = this.createFlood(proxy.netKey, parsed);
    flood.servedPhones.add(proxy.queues);
    this.getStation(node).cacheFrame(flood);
    if (node.isProxyEnabled && this.forwardFlood(node, flood, ttl)) {
      this.transmitFlood(node, flood, ttl - 1);
    }
    this.deliverFlood(node, flood, ttl);
  }

  sendFromNode(node: SimulatedNode, netKey: string, pdu: NetworkPdu): void {
    // A node may not send with TTL 1, which marks a PDU that has been relayed.
    if (pdu.ttl === 1) return;
    const flood = this.createFlood(netKey, parseNetworkPdu(pdu));
    // A node discards a PDU with its own source address, so this entry never expires.
    flood.cachedBy.add(this.getStation(node).index);
    this.forwardToLowPowerNodes(node, flood, pdu.ttl);
    const isForOwnClient = this.forwardToPhone(node, flood, pdu.ttl) && isUnicastAddress(pdu.dst);
    if (!isForOwnClient) this.transmitFlood(node, flood, pdu.ttl);
  }

  private createFlood(netKey: string, parsed: ParsedPdu): Flood {
    const receivers = this.radio.mesh.findReceivers(netKey, parsed.pdu.dst);
    const flood: Flood = {
      netKey,
      parsed,
      receivers: new Set(receivers),
      friendships: receivers
        .filter(isLowPower)
        .map((node) => ({ node, friend: this.findFriend(node) })),
      servedPhones: new Set(),
      cachedBy: new StationSet(),
      handleReception: (index, ttl) => this.receiveFlood(this.nodes[index]!, flood, ttl),
    };
    return flood;
  }

  /** Sends a node's own PDU, or its phone's. */
  private transmitFlood(node: SimulatedNode, frame: Flood, ttl: number): void {
    const retransmission = node.state.config.networkTransmit;
    this.bearer.send(this.getStation(node), { frame, ttl, retransmission }, 'own');
  }

  private receiveFlood(node: SimulatedNode, flood: Flood, ttl: number): void {
    const { credentials, config } = node.state;
    if (credentials?.netKey !== flood.netKey) return;
    if (this.forwardFlood(node, flood, ttl) && config.isRelayEnabled) {
      const queued = { frame: flood, ttl: ttl - 1, retransmission: config.relayRetransmission };
      this.bearer.send(this.getStation(node), queued, 'relayed');
    }
    this.deliverFlood(node, flood, ttl);
  }

  /** Passes a received PDU to the node's phone and Low Power nodes. Returns true if it may go further. */
  private forwardFlood(node: SimulatedNode, flood: Flood, ttl: number): boolean {
    if (ttl < MIN_RELAYED_TTL) return false;
    const isForFriend = this.forwardToLowPowerNodes(node, flood, ttl - 1);
    const isUnicast = isUnicastAddress(flood.parsed.pdu.dst);
    if (isUnicast && (isForFriend || flood.receivers.has(node))) return false;
    if (node.isProxyEnabled) this.forwardToPhone(node, flood, ttl - 1);
    return true;
  }

  /** Returns true when the node has a phone whose filter accepts the PDU. */
  private forwardToPhone(node: SimulatedNode, flood: Flood, ttl: number): boolean {
    if (!node.isConnected) return false;
    const { pdu } = flood.parsed;
    const proxy = [...this.radio.proxies].find((each) => each.node === node);
    if (!proxy?.filter.accepts(pdu.dst) || !proxy.nodeRadio.acceptsIvIndex(pdu.ivIndex))
      return false;
    if (!flood.servedPhones.has(proxy.queues)) {
      flood.servedPhones.add(proxy.queues);
      proxy.queues.toPhone.enqueue(() => proxy.forwardToPhone({ ...pdu, ttl }));
    }
    return true;
  }

  /** Returns true when `sender` is the Friend of one of the PDU's receivers. */
  private forwardToLowPowerNodes(sender: SimulatedNode, flood: Flood, ttl: number): boolean {
    let isFriend = false;
    for (const { node, friend } of flood.friendships) {
      if (friend !== sender) continue;
      isFriend = true;
      if (flood.cachedBy.has(this.getStation(node).index)) continue;
      this.radio.clock.startTimer(FRIEND_POLL_DELAY_MS, () => this.deliverFlood(node, flood, ttl));
    }
    return isFriend;
  }

  private deliverFlood(
    node: SimulatedNode,
    { netKey, parsed, receivers }: Flood,
    ttl: number,
  ): void {
    if (!receivers.has(node) && !isHeartbeat(parsed)) return;
    this.deliveries.emit({ node, pdu: parsed.pdu });
    this.radio.getNodeRadio(node).receive(netKey, parsed, ttl);
  }

  /** A Low Power node does not scan. It receives through its Friend, or from a connected phone. */
  private updateStation(node: SimulatedNode): void {
    const station = this.getStation(node);
    const { scanningStations } = this.bearer;
    const isScanning = node.isPowered && node.isProvisioned && !isLowPower(node);
    if (isScanning) scanningStations.add(station.index);
    else scanningStations.delete(station.index);
    if (!node.isPowered) station.clearQueues();
  }

  private getStation(node: SimulatedNode): Station {
    let station = this.stations.get(node);
    if (station === undefined) {
      station = this.bearer.addStation(node.position);
      this.stations.set(node, station);
      this.nodes.push(node);
    }
    return station;
  }
}

function isLowPower(node: SimulatedNode): boolean {
  return node.specification.features.lowPower;
}
