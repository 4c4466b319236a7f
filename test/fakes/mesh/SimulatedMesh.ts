import { bytesToHex } from '@noble/hashes/utils.js';

import type { Clock } from '../../../src/runtime/clock';
import { Emitter, type Unsubscribe } from '../../../src/runtime/Emitter';
import type { SeededRandom } from '../SeededRandom';
import { receiveHeartbeat } from './models/heartbeat';
import { createProduct, type NodeKind, type NodeOptions } from './nodeKinds';
import type { NodeHardware, NodeState } from './nodeState';
import {
  ALL_NODES_ADDRESS,
  type HeartbeatPacket,
  isUnicastAddress,
  type MeshPacket,
} from './packets';
import { createSpecification, type NodeSpecification } from './product';
import { type KineticSwitchSpecification, SimulatedKineticSwitch } from './SimulatedKineticSwitch';
import { SimulatedNode } from './SimulatedNode';
import { SimulatedRoom } from './SimulatedRoom';

export interface Transmission {
  node: SimulatedNode;
  packet: MeshPacket;
  /** The packet that this one answers; null for a publication. */
  request: MeshPacket | null;
}

export type NodeEventType =
  | 'added'
  | 'removed'
  | 'provisioned'
  | 'reset'
  | 'powerCut'
  | 'powerRestored'
  | 'woke'
  /** The light, the attention timer, a health fault or the battery changed. */
  | 'changed';

interface NodeEvent {
  node: SimulatedNode;
  type: NodeEventType;
}

/** The whole simulation as plain JSON. Injected message faults are not part of it. */
export interface MeshSnapshot {
  nodes: { specification: NodeSpecification; hardware: NodeHardware; state: NodeState }[];
  rooms: { name: string; daylightLux: number; isOccupied: boolean }[];
  kineticSwitches: KineticSwitchSpecification[];
}

type RoutingTable = Map<number, Set<SimulatedNode>>;

/**
 * The devices of one building. Unless its air is simulated, messages between nodes arrive at once
 * and without loss; the fakes that connect a phone add delay and loss on their side.
 */
export class SimulatedMesh {
  readonly nodes: SimulatedNode[] = [];
  readonly kineticSwitches: SimulatedKineticSwitch[] = [];
  readonly heartbeats = new Emitter<{ node: SimulatedNode; packet: HeartbeatPacket }>();
  /** Set by `SimulatedRadio.simulateAir`, which then delivers the transmissions and Heartbeats. */
  isAirSimulated = false;
  private readonly nodesByUuid = new Map<string, SimulatedNode>();
  private readonly roomsByName = new Map<string, SimulatedRoom>();
  /** For each network key, the nodes that listen to each address. */
  private readonly routingTables = new Map<string, RoutingTable>();
  /** The sets of the routing tables that each node is in. */
  private readonly memberships = new Map<SimulatedNode, Set<SimulatedNode>[]>();
  private readonly transmissions = new Emitter<Transmission>();
  private readonly phonePackets = new Emitter<MeshPacket>();
  private readonly nodeEvents = new Emitter<NodeEvent>();

  constructor(
    readonly clock: Clock,
    readonly random: SeededRandom,
  ) {}

  get rooms(): SimulatedRoom[] {
    return [...this.roomsByName.values()];
  }

  /** Adds a powered, unprovisioned node. */
  addNode(kind: NodeKind, options: NodeOptions = {}): SimulatedNode {
    const uuid = options.uuid ?? bytesToHex(this.random.getBytes(16));
    const specification = createSpecification(createProduct(kind, options), uuid);
    const hardware = {
      isPowered: true,
      rssi: options.rssi ?? -55,
      hopCount: options.hopCount ?? 1,
      position: options.position,
      batteryPct: options.batteryPct ?? (specification.isBatteryPowered ? 90 : null),
      healthFaults: [],
      registeredFaults: [],
    };
    return this.registerNode(new SimulatedNode(this, specification, hardware));
  }

  addNodes(kind: NodeKind, count: number, options: NodeOptions = {}): SimulatedNode[] {
    return Array.from({ length: count }, () => this.addNode(kind, options));
  }

  addKineticSwitch(options: Partial<KineticSwitchSpecification> = {}): SimulatedKineticSwitch {
    const kineticSwitch = new SimulatedKineticSwitch(this, {
      address: options.address ?? `e215${bytesToHex(this.random.getBytes(4))}`,
      key: options.key ?? bytesToHex(this.random.getBytes(16)),
      room: options.room ?? 'Room',
    });
    this.kineticSwitches.push(kineticSwitch);
    return kineticSwitch;
  }

  removeNode(node: SimulatedNode): void {
    node.cutPower();
    this.removeRoutes(node);
    this.nodesByUuid.delete(node.uuid);
    this.nodes.splice(this.nodes.indexOf(node), 1);
    node.room.nodes.splice(node.room.nodes.indexOf(node), 1);
    node.reportEvent('removed');
  }

  findNodeByUuid(uuid: string): SimulatedNode | undefined {
    return this.nodesByUuid.get(uuid);
  }

  getNodeByUuid(uuid: string): SimulatedNode {
    const node = this.findNodeByUuid(uuid);
    if (node === undefined) throw new Error(`No simulated node has uuid=${uuid}`);
    return node;
  }

  /** Creates the room at its first use. */
  getRoom(name: string): SimulatedRoom {
    const room = this.roomsByName.get(name) ?? new SimulatedRoom(name, this.clock, this.random);
    this.roomsByName.set(name, room);
    return room;
  }

  /** The nodes that own or subscribe to `dst`, whether or not they are listening. */
  findReceivers(netKey: string, dst: number): SimulatedNode[] {
    return [...(this.routingTables.get(netKey)?.get(dst) ?? [])];
  }

  isReceiver(node: SimulatedNode, { netKey, dst }: Pick<MeshPacket, 'netKey' | 'dst'>): boolean {
    return this.routingTables.get(netKey)?.get(dst)?.has(node) ?? false;
  }

  listNetworkNodes(netKey: string): SimulatedNode[] {
    return this.findReceivers(netKey, ALL_NODES_ADDRESS);
  }

  /** A node calls this when its addresses or subscriptions have changed. */
  updateRoutes(node: SimulatedNode): void {
    this.removeRoutes(node);
    const { credentials, config } = node.state;
    if (credentials === null) return;

    const table: RoutingTable = this.routingTables.get(credentials.netKey) ?? new Map();
    this.routingTables.set(credentials.netKey, table);
    const addresses = [
      ALL_NODES_ADDRESS,
      ...node.composition.elements.map((_, index) => credentials.address + index),
      ...Object.values(config.subscriptions).flat(),
    ];
    const memberships = addresses.map((address) => {
      const receivers = table.get(address) ?? new Set();
      table.set(address, receivers);
      return receivers.add(node);
    });
    this.memberships.set(node, memberships);
  }

  /** Delivers a node's packet. One for the node's own element never goes on air. */
  transmit(transmission: Transmission): void {
    const { node, packet } = transmission;
    const isLoopback = this.isReceiver(node, packet);
    if (!isLoopback || !isUnicastAddress(packet.dst)) {
      this.transmissions.emit(transmission);
      const receivers = this.isAirSimulated ? [] : this.findReceivers(packet.netKey, packet.dst);
      for (const receiver of receivers) {
        if (receiver !== node) receiver.receive(packet);
      }
    }
    if (isLoopback) node.receiveLoopback(packet);
  }

  transmitHeartbeat(node: SimulatedNode, packet: HeartbeatPacket): void {
    this.heartbeats.emit({ node, packet });
    if (this.isAirSimulated) return;
    for (const receiver of this.listNetworkNodes(packet.netKey)) {
      if (receiver !== node) receiveHeartbeat(receiver, packet, packet.initialTtl);
    }
  }

  onTransmission(listener: (transmission: Transmission) => void): Unsubscribe {
    return this.transmissions.subscribe(listener);
  }

  /** Lets other phones overhear a packet. It delivers nothing to the nodes. */
  announcePhonePacket(packet: MeshPacket): void {
    this.phonePackets.emit(packet);
  }

  onPhonePacket(listener: (packet: MeshPacket) => void): Unsubscribe {
    return this.phonePackets.subscribe(listener);
  }

  reportNodeEvent(event: NodeEvent): void {
    this.nodeEvents.emit(event);
  }

  onNodeEvent(listener: (event: NodeEvent) => void): Unsubscribe {
    return this.nodeEvents.subscribe(listener);
  }

  /** The result shares objects with the running nodes, so serialise it at once. */
  createSnapshot(): MeshSnapshot {
    return {
      nodes: this.nodes.map(({ specification, hardware, state }) => ({
        specification,
        hardware,
        state,
      })),
      rooms: this.rooms.map(({ name, daylightLux, isOccupied }) => ({
        name,
        daylightLux,
        isOccupied,
      })),
      kineticSwitches: this.kineticSwitches.map(({ specification }) => specification),
    };
  }

  /** Adds the snapshot's nodes and rooms, and restarts their timers. */
  loadSnapshot(snapshot: MeshSnapshot): void {
    for (const { specification, hardware, state } of snapshot.nodes) {
      this.registerNode(new SimulatedNode(this, specification, hardware, state));
    }
    for (const specification of snapshot.kineticSwitches) this.addKineticSwitch(specification);
    for (const { name, daylightLux, isOccupied } of snapshot.rooms) {
      this.getRoom(name).setDaylight(daylightLux);
      this.getRoom(name).setOccupied(isOccupied);
    }
  }

  private registerNode(node: SimulatedNode): SimulatedNode {
    this.nodes.push(node);
    this.nodesByUuid.set(node.uuid, node);
    node.room.nodes.push(node);
    this.updateRoutes(node);
    node.reportEvent('added');
    return node;
  }

  private removeRoutes(node: SimulatedNode): void {
    for (const receivers of this.memberships.get(node) ?? []) receivers.delete(node);
    this.memberships.delete(node);
  }
}
