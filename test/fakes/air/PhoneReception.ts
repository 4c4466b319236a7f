import { Emitter } from '../../../src/runtime/Emitter';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import type { SeededRandom } from '../SeededRandom';
import {
  type Floor,
  getPathSignalDbm,
  LINK_SPREAD_DB,
  PACKET_SPREAD_DB,
  type Position,
  SENSITIVITY_DBM,
} from './floor';

/** How well the nodes are received at the installer's position, which all phones share. */
export class PhoneReception {
  readonly moves = new Emitter<void>();
  private currentPosition: Position = { x: 0, y: 0 };
  private readonly meanSignalsDbm = new Map<SimulatedNode, number>();

  constructor(
    private readonly floor: Floor,
    private readonly random: SeededRandom,
  ) {}

  get position(): Position {
    return this.currentPosition;
  }

  /** Ends the connections to the nodes that are then out of range. */
  moveTo(position: Position): void {
    this.currentPosition = position;
    this.meanSignalsDbm.clear();
    this.moves.emit();
  }

  isInRange(node: SimulatedNode): boolean {
    return this.getMeanSignalDbm(node) >= SENSITIVITY_DBM;
  }

  /** The signal of one advertisement; null when it is too weak to be received. */
  drawRssi(node: SimulatedNode): number | null {
    const signalDbm = this.getMeanSignalDbm(node) + this.random.getNormal() * PACKET_SPREAD_DB;
    return signalDbm >= SENSITIVITY_DBM ? Math.round(signalDbm) : null;
  }

  private getMeanSignalDbm(node: SimulatedNode): number {
    let signalDbm = this.meanSignalsDbm.get(node);
    if (signalDbm === undefined) {
      const spreadDb = this.random.getNormal() * LINK_SPREAD_DB;
      signalDbm = getPathSignalDbm(this.floor, this.position, node.position) + spreadDb;
      this.meanSignalsDbm.set(node, signalDbm);
    }
    return signalDbm;
  }
}
