import { ModelId } from '../../../src/mesh/models';
import type { Clock } from '../../../src/runtime/clock';
import { getCctK, getLevel, roundLevel } from './models/lightOutput';
import { NodeTimers } from './NodeTimers';
import { createOutputState, type LcState, type OutputState } from './outputState';
import type { SimulatedNode } from './SimulatedNode';

export interface LightReading {
  /** 0..100; 0 without power. */
  level: number;
  cctK: number;
  /** Light LC Mode. */
  isAutomatic: boolean;
  lcState: LcState;
  isOccupancyModeOn: boolean;
}

/** One load of a node, with the elements up to the next load: its light, controller and programs. */
export class SimulatedOutput {
  readonly clock: Clock;
  readonly timers: NodeTimers;
  readonly isTelink: boolean;
  readonly elementIndexes: number[];

  constructor(
    readonly node: SimulatedNode,
    readonly index: number,
  ) {
    this.clock = node.clock;
    this.timers = new NodeTimers(node.clock);
    this.isTelink = node.isTelink;
    const [first, end] = node.outputElementIndexes.slice(index);
    this.elementIndexes = [...node.composition.elements.keys()].slice(first, end);
  }

  get state(): OutputState {
    return (this.node.state.outputs[this.index] ??= createOutputState(
      this.node.specification,
      this.hasModel(ModelId.lcServer),
    ));
  }

  hasModel(modelId: number): boolean {
    return this.elementIndexes.some((index) => this.node.hasModel(modelId, index));
  }

  /** This output and the following ones, up to the next that has `modelId`. Its server acts on all. */
  listCoveredOutputs(modelId: number): SimulatedOutput[] {
    const following = this.node.outputs.slice(this.index + 1);
    const endIndex = following.findIndex((output) => output.hasModel(modelId));
    return [this, ...(endIndex < 0 ? following : following.slice(0, endIndex))];
  }

  getLight(): LightReading {
    const { lc } = this.state;
    return {
      level: this.node.isPowered ? roundLevel(getLevel(this)) : 0,
      cctK: Math.round(getCctK(this)),
      isAutomatic: lc.isEnabled,
      lcState: lc.state,
      isOccupancyModeOn: lc.isOccupancyModeOn,
    };
  }
}
