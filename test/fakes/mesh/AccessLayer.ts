import {
  type AccessMessage,
  type AccessOpcode,
  hasTid,
  type Opcode,
  STATUS_OPCODES,
} from '../../../src/mesh/messages';
import { ModelId, VENDOR_MODEL_ID } from '../../../src/mesh/models';
import { ENOCEAN_PROXY_MODEL_ID } from '../../../src/mesh/tables/enOcean';
import type { Retransmission } from '../../../src/mesh/tables/configuration';
import { FaultList } from './FaultList';
import type { MessageHandler, ModelBehaviour } from './models/behaviour';
import { onOffClient } from './models/buttons';
import { configurationServer, createRefusal } from './models/configurationServer';
import { batteryServer, healthServer, vendorServer } from './models/deviceServers';
import { enOceanProxyServer } from './models/enOceanProxy';
import { heartbeatServer } from './models/heartbeat';
import { lcServer, lcSetupServer, sensorClient } from './models/lcServers';
import {
  ctlServer,
  ctlTemperatureServer,
  levelServer,
  lightnessServer,
  lightnessSetupServer,
  onOffServer,
} from './models/lightServers';
import { powerOnOffServer, powerOnOffSetupServer } from './models/powerOnOffServers';
import { sceneServer, sceneSetupServer } from './models/sceneServers';
import { schedulerServer, schedulerSetupServer } from './models/schedulerServers';
import { sensorServer } from './models/sensorServer';
import { findSubscriptionKey } from './models/subscriptionSharing';
import { timeServer, timeSetupServer } from './models/timeServer';
import { createModelKey } from './nodeState';
import { ALL_NODES_ADDRESS, isUnicastAddress, type MeshPacket } from './packets';
import type { SimulatedNode } from './SimulatedNode';
import type { SimulatedOutput } from './SimulatedOutput';

export interface NodeFault {
  /** `refuse` answers with an error status where the message has one, and else ignores it. */
  effect: 'ignore' | 'dropReply' | 'refuse';
  /** When left out, every message is affected. */
  opcode?: Opcode;
  count?: number;
}

const TRANSACTION_DURATION_MS = 6000;
const USE_DEFAULT_TTL = 0xff;

const BEHAVIOURS: [number, ModelBehaviour][] = [
  [ModelId.configurationServer, configurationServer],
  [ModelId.configurationServer, heartbeatServer],
  [ModelId.healthServer, healthServer],
  [ModelId.onOffServer, onOffServer],
  [ModelId.onOffClient, onOffClient],
  [ModelId.levelServer, levelServer],
  [ModelId.powerOnOffServer, powerOnOffServer],
  [ModelId.powerOnOffSetupServer, powerOnOffSetupServer],
  [ModelId.batteryServer, batteryServer],
  [ModelId.sensorServer, sensorServer],
  [ModelId.sensorClient, sensorClient],
  [ModelId.timeServer, timeServer],
  [ModelId.timeSetupServer, timeSetupServer],
  [ModelId.sceneServer, sceneServer],
  [ModelId.sceneSetupServer, sceneSetupServer],
  [ModelId.schedulerServer, schedulerServer],
  [ModelId.schedulerSetupServer, schedulerSetupServer],
  [ModelId.lightnessServer, lightnessServer],
  [ModelId.lightnessSetupServer, lightnessSetupServer],
  [ModelId.ctlServer, ctlServer],
  [ModelId.ctlTemperatureServer, ctlTemperatureServer],
  [ModelId.lcServer, lcServer],
  [ModelId.lcSetupServer, lcSetupServer],
  [VENDOR_MODEL_ID, vendorServer],
  [ENOCEAN_PROXY_MODEL_ID, enOceanProxyServer],
];

/** A model on one element that handles an opcode. */
interface MessageTarget {
  elementIndex: number;
  output: SimulatedOutput;
  modelId: number;
  modelKey: string;
  subscriptionKey: string;
  handleMessage: MessageHandler<AccessOpcode>;
}

function listTargets(node: SimulatedNode, opcode: AccessOpcode): MessageTarget[] {
  const behaviours = BEHAVIOURS.filter(([, behaviour]) => opcode in behaviour);
  return node.composition.elements.flatMap((_, elementIndex) =>
    behaviours
      .filter(([modelId]) => node.hasModel(modelId, elementIndex))
      .map(([modelId, behaviour]) => ({
        elementIndex,
        output: node.getElementOutput(elementIndex),
        modelId,
        modelKey: createModelKey(elementIndex, modelId),
        subscriptionKey: findSubscriptionKey(node, elementIndex, modelId),
        // A target is called only with the parameters of the opcode that it was listed for.
        handleMessage: behaviour[opcode] as MessageHandler<AccessOpcode>,
      })),
  );
}

/** Routes a node's incoming messages to its models, and addresses their replies and publications. */
export class AccessLayer {
  readonly faults = new FaultList<NodeFault>();
  private readonly targetsByOpcode = new Map<AccessOpcode, MessageTarget[]>();
  /** The latest transaction of each model. */
  private readonly transactions = new Map<string, { id: string; timeMs: number }>();

  constructor(private readonly node: SimulatedNode) {}

  receive(packet: MeshPacket): void {
    const { node } = this;
    const { opcode, params } = packet.message;
    const fault = this.faults.take((each) => (each.opcode ?? opcode) === opcode);
    if (fault?.effect === 'ignore') return;
    if (node.specification.ignoredOpcodes.some((each) => each === opcode)) return;

    for (const target of this.getTargets(opcode)) {
      if (!this.isAddressed(packet, target) || !this.hasKey(packet, target)) continue;
      const { elementIndex, output, handleMessage } = target;
      const isRepeat = this.recordTransaction(packet, target);
      const reply =
        fault?.effect === 'refuse'
          ? createRefusal(node, packet.message)
          : handleMessage(params, { node, elementIndex, output, isRepeat });
      if (reply && packet.isAcknowledged && fault?.effect !== 'dropReply') {
        this.sendReply(elementIndex, reply, packet);
      }
      if (reply?.opcode === 'CONFIG_NODE_RESET_STATUS') node.factoryReset();
    }
  }

  /** Does nothing when the model has no publication. A message with a `tid` continues that transaction. */
  publish(elementIndex: number, modelId: number, message: MeshPacket['message']): void {
    const { node } = this;
    const { credentials, config } = node.state;
    const publication = config.publications[createModelKey(elementIndex, modelId)];
    const appKey = publication && config.appKeys[publication.appKeyIndex];
    if (!credentials || !publication || !appKey || !node.isPowered) return;
    // Telink drops a status that is published to its own address.
    if (node.isTelink && publication.publishAddress === credentials.address) return;

    const isTransaction = hasTid(message.opcode);
    const packet: MeshPacket = {
      netKey: credentials.netKey,
      ivIndex: credentials.ivIndex,
      sequence: node.takeSequence(),
      src: credentials.address + elementIndex,
      dst: publication.publishAddress,
      ttl: publication.ttl === USE_DEFAULT_TTL ? config.defaultTtl : publication.ttl,
      key: { kind: 'application', value: appKey },
      message: isTransaction
        ? { ...message, tid: message.tid ?? node.state.nextTid++ % 256 }
        : message,
      isAcknowledged: message.opcode in STATUS_OPCODES && !isTransaction,
    };
    node.mesh.transmit({ node, packet, request: null });
    // A repeat makes a difference only where a packet can be lost.
    if (node.mesh.isAirSimulated) this.scheduleRepeat(packet, modelId, publication);
  }

  /** The model's next publication replaces the repeats of this one. */
  private scheduleRepeat(
    packet: MeshPacket,
    modelId: number,
    retransmission: Retransmission,
  ): void {
    const { node } = this;
    const { retransmitCount, retransmitIntervalMs } = retransmission;
    if (retransmitCount === 0) return;
    const dueAtMs = node.clock.getTimeMs() + retransmitIntervalMs;
    node.timers.set(`repeat:${packet.src}:${modelId}`, dueAtMs, () => {
      const repeat = { ...packet, sequence: node.takeSequence() };
      node.mesh.transmit({ node, packet: repeat, request: null });
      this.scheduleRepeat(packet, modelId, {
        retransmitCount: retransmitCount - 1,
        retransmitIntervalMs,
      });
    });
  }

  private sendReply(elementIndex: number, message: AccessMessage, request: MeshPacket): void {
    const { node } = this;
    const packet: MeshPacket = {
      netKey: request.netKey,
      ivIndex: node.credentials?.ivIndex ?? request.ivIndex,
      sequence: node.takeSequence(),
      src: node.address + elementIndex,
      dst: request.src,
      ttl: request.ttl === 0 ? 0 : node.defaultTtl,
      key: request.key,
      message,
      isAcknowledged: false,
    };
    node.mesh.transmit({ node, packet, request });
  }

  private getTargets(opcode: AccessOpcode): MessageTarget[] {
    let targets = this.targetsByOpcode.get(opcode);
    if (targets === undefined) {
      targets = listTargets(this.node, opcode);
      this.targetsByOpcode.set(opcode, targets);
    }
    return targets;
  }

  private isAddressed({ dst }: MeshPacket, target: MessageTarget): boolean {
    const { address, state } = this.node;
    if (isUnicastAddress(dst)) return dst === address + target.elementIndex;
    if (dst === ALL_NODES_ADDRESS) return target.elementIndex === 0;
    return state.config.subscriptions[target.subscriptionKey]?.includes(dst) ?? false;
  }

  private hasKey({ key }: MeshPacket, { modelId, modelKey }: MessageTarget): boolean {
    const { credentials, config } = this.node.state;
    if (modelId === ModelId.configurationServer) {
      return key.kind === 'device' && key.value === credentials?.deviceKey;
    }
    const indexes = config.bindings[modelKey] ?? [];
    return key.kind === 'application' && indexes.some((each) => config.appKeys[each] === key.value);
  }

  /** Returns true when the packet repeats the model's latest transaction. */
  private recordTransaction(packet: MeshPacket, { modelKey }: MessageTarget): boolean {
    const { tid } = packet.message;
    if (tid === undefined) return false;
    const id = `${packet.src}:${packet.dst}:${tid}`;
    const timeMs = this.node.clock.getTimeMs();
    const latest = this.transactions.get(modelKey);
    this.transactions.set(modelKey, { id, timeMs });
    return latest?.id === id && timeMs - latest.timeMs < TRANSACTION_DURATION_MS;
  }
}
