import type { Publication } from '../../../src/mesh/tables/configuration';
import type { Clock } from '../../../src/runtime/clock';
import type { Unsubscribe } from '../../../src/runtime/Emitter';
import type { Position } from '../air/floor';
import { AccessLayer, type NodeFault } from './AccessLayer';
import { runButtonAction } from './models/buttons';
import { NODE_IDENTITY_DURATION_MS } from './models/configurationServer';
import { clearVolatileHeartbeatState, startHeartbeatPublication } from './models/heartbeat';
import { startControllerTimer } from './models/lightController';
import { startPeriodicPublication } from './models/publication';
import { detectMotion } from './models/sensorServer';
import { findSubscriptionKey } from './models/subscriptionSharing';
import { powerUpOutput } from './models/powerOnOffServers';
import { startTimeTimers } from './models/timeServer';
import { NodeProduct } from './NodeProduct';
import {
  createFactoryState,
  createModelKey,
  type Credentials,
  type NodeHardware,
  type NodeState,
} from './nodeState';
import { NodeTimers } from './NodeTimers';
import { isUnicastAddress, type MeshPacket } from './packets';
import type { NodeSpecification } from './product';
import { acceptSequence } from './replayList';
import type { NodeEventType, SimulatedMesh } from './SimulatedMesh';
import { SimulatedOob } from './SimulatedOob';
import { type LightReading, SimulatedOutput } from './SimulatedOutput';
import type { SimulatedRoom } from './SimulatedRoom';

const AWAKE_DURATION_MS = 60_000;

/** One device. Its composition selects the behaviours in models/ that handle its messages. */
export class SimulatedNode extends NodeProduct {
  readonly room: SimulatedRoom;
  readonly clock: Clock;
  readonly timers: NodeTimers;
  readonly oob: SimulatedOob;
  /** The first of `outputs`. */
  readonly output: SimulatedOutput;
  readonly outputs: SimulatedOutput[];
  state: NodeState;
  isConnected = false;
  private readonly access = new AccessLayer(this);

  constructor(
    readonly mesh: SimulatedMesh,
    specification: NodeSpecification,
    readonly hardware: NodeHardware,
    state?: NodeState,
  ) {
    super(specification);
    this.room = mesh.getRoom(specification.room);
    this.clock = mesh.clock;
    this.timers = new NodeTimers(mesh.clock);
    this.oob = new SimulatedOob(specification.oob, mesh.random);
    this.state = state ?? createFactoryState(specification);
    this.output = new SimulatedOutput(this, 0);
    this.outputs = this.outputElementIndexes.map((_, index) =>
      index === 0 ? this.output : new SimulatedOutput(this, index),
    );
    if (this.isPowered) this.startTimers();
  }

  get credentials(): Credentials | null {
    return this.state.credentials;
  }

  get isProvisioned(): boolean {
    return this.credentials !== null;
  }

  get address(): number {
    if (this.credentials === null) throw new Error(`Node uuid=${this.uuid} is not provisioned`);
    return this.credentials.address;
  }

  get rssi(): number {
    return this.hardware.rssi;
  }

  set rssi(rssi: number) {
    this.hardware.rssi = rssi;
  }

  get hopCount(): number {
    return this.hardware.hopCount;
  }

  set hopCount(hopCount: number) {
    this.hardware.hopCount = hopCount;
  }

  get position(): Position {
    if (!this.hardware.position) throw new Error(`Node name=${this.name} has no position`);
    return this.hardware.position;
  }

  get isPowered(): boolean {
    return this.hardware.isPowered;
  }

  get isAwake(): boolean {
    const canSleep = this.specification.isBatteryPowered && this.isProvisioned;
    return !canSleep || this.clock.getTimeMs() < this.state.awakeUntilMs;
  }

  get isListening(): boolean {
    return this.isPowered && this.isAwake;
  }

  get isProxyEnabled(): boolean {
    return this.state.config.isProxyEnabled;
  }

  get isRelayEnabled(): boolean {
    return this.state.config.isRelayEnabled;
  }

  get defaultTtl(): number {
    return this.state.config.defaultTtl;
  }

  get isAdvertisingIdentity(): boolean {
    return this.clock.getTimeMs() < this.state.identityUntilMs;
  }

  get isIdentifying(): boolean {
    return this.clock.getTimeMs() < this.state.attentionUntilMs;
  }

  isBound(modelId: number, elementIndex: number = this.findElementIndex(modelId)): boolean {
    return createModelKey(elementIndex, modelId) in this.state.config.bindings;
  }

  listSubscriptions(modelId: number, elementIndex = this.findElementIndex(modelId)): number[] {
    return this.state.config.subscriptions[findSubscriptionKey(this, elementIndex, modelId)] ?? [];
  }

  getPublication(
    modelId: number,
    elementIndex: number = this.findElementIndex(modelId),
  ): Publication | undefined {
    return this.state.config.publications[createModelKey(elementIndex, modelId)];
  }

  listAppKeys(): string[] {
    return Object.values(this.state.config.appKeys);
  }

  getLight(): LightReading {
    return this.output.getLight();
  }

  getElementOutput(elementIndex: number): SimulatedOutput {
    return this.outputs.find((each) => each.elementIndexes.includes(elementIndex)) ?? this.output;
  }

  provision(credentials: Omit<Credentials, 'provisionedAtMs'>): void {
    const timeMs = this.clock.getTimeMs();
    this.state.credentials = { ...credentials, provisionedAtMs: timeMs };
    this.state.identityUntilMs = timeMs + NODE_IDENTITY_DURATION_MS;
    this.state.attentionUntilMs = 0;
    this.stayAwake();
    this.mesh.updateRoutes(this);
    this.reportEvent('provisioned');
  }

  setIvIndex(ivIndex: number): void {
    if (this.state.credentials) this.state.credentials.ivIndex = ivIndex;
  }

  /** Takes the node's only GATT connection. Returns null when it is taken. */
  claimConnection(): Unsubscribe | null {
    if (this.isConnected) return null;
    this.isConnected = true;
    return () => {
      this.isConnected = false;
    };
  }

  takeSequence(): number {
    return this.state.nextSequence++;
  }

  receive(packet: MeshPacket): void {
    if (!this.isListening || !this.mesh.isReceiver(this, packet)) return;
    if (!acceptSequence(this, packet.src, packet.ivIndex, packet.sequence)) return;
    if (isUnicastAddress(packet.dst)) this.stayAwake();
    this.access.receive(packet);
  }

  /** The node's own message, which takes no entry in the replay list. */
  receiveLoopback(packet: MeshPacket): void {
    this.access.receive(packet);
  }

  publish(elementIndex: number, modelId: number, message: MeshPacket['message']): void {
    this.access.publish(elementIndex, modelId, message);
  }

  reportEvent(type: NodeEventType): void {
    this.mesh.reportNodeEvent({ node: this, type });
  }

  startAttention(durationS: number): void {
    this.state.attentionUntilMs = this.clock.getTimeMs() + durationS * 1000;
    this.reportEvent('changed');
  }

  triggerMotion(): void {
    if (!this.hasSensor) throw new Error(`Node name=${this.name} has no motion sensor`);
    if (this.isPowered) detectMotion(this);
  }

  pressButton(button: number, { holdMs = 0 } = {}): void {
    this.wake();
    runButtonAction(this, button, holdMs);
  }

  wake(): void {
    this.stayAwake();
    this.reportEvent('woke');
  }

  /** Loses the time, and any configuration that has not reached the flash memory. */
  cutPower(): void {
    const { state } = this;
    if (state.flash && this.clock.getTimeMs() < state.flash.untilMs) {
      state.config = state.flash.config;
    }
    Object.assign(state, { flash: null, time: null, identityUntilMs: 0, attentionUntilMs: 0 });
    for (const output of this.outputs) {
      output.state.staleEntries = {};
      output.state.armedIndexes = [];
      output.state.lc.ambient = null;
    }
    clearVolatileHeartbeatState(this);
    if (this.isTelink) state.timeRole = 'none';
    this.hardware.isPowered = false;
    this.clearTimers();
    this.mesh.updateRoutes(this);
    this.reportEvent('powerCut');
  }

  restorePower(): void {
    if (this.isPowered) return;
    this.hardware.isPowered = true;
    this.stayAwake();
    for (const output of this.outputs) powerUpOutput(output);
    this.startTimers();
    this.reportEvent('powerRestored');
  }

  factoryReset(): void {
    this.clearTimers();
    this.state = createFactoryState(this.specification);
    this.mesh.updateRoutes(this);
    this.reportEvent('reset');
  }

  /** Loses the bindings, subscriptions and publications, but stays in the network. */
  clearBindings(): void {
    Object.assign(this.state.config, { bindings: {}, subscriptions: {}, publications: {} });
    this.state.flash = null;
    this.mesh.updateRoutes(this);
  }

  setHealthFaults(faults: number[]): void {
    this.hardware.healthFaults = faults;
    this.hardware.registeredFaults = [...new Set([...this.hardware.registeredFaults, ...faults])];
    this.reportEvent('changed');
  }

  setBatteryPct(batteryPct: number): void {
    this.hardware.batteryPct = batteryPct;
    this.reportEvent('changed');
  }

  addFault(fault: NodeFault): Unsubscribe {
    return this.access.faults.add(fault);
  }

  hasFault(effect: NodeFault['effect']): boolean {
    return this.access.faults.has((fault) => fault.effect === effect);
  }

  clearFaults(): void {
    this.access.faults.clear();
  }

  private stayAwake(): void {
    this.state.awakeUntilMs = this.clock.getTimeMs() + AWAKE_DURATION_MS;
  }

  private clearTimers(): void {
    for (const { timers } of [this, ...this.outputs]) timers.clearAll();
  }

  private startTimers(): void {
    this.outputs.forEach(startControllerTimer);
    startTimeTimers(this);
    startHeartbeatPublication(this);
    for (const { elementAddress, modelId } of Object.values(this.state.config.publications)) {
      startPeriodicPublication(this, elementAddress - this.address, modelId);
    }
  }
}
