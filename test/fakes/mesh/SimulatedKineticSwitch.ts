import type { EnOceanCredentials } from '../../../src/mesh/tables/enOcean';
import { receiveRockerPress, type RockerPress } from './models/enOceanProxy';
import type { SimulatedMesh } from './SimulatedMesh';

export interface KineticSwitchSpecification extends EnOceanCredentials {
  room: string;
}

const SHORT_PRESS_MS = 150;

/** An EnOcean PTM 215B. It is no node: it only advertises, and every powered node hears it. */
export class SimulatedKineticSwitch {
  constructor(
    private readonly mesh: SimulatedMesh,
    readonly specification: KineticSwitchSpecification,
  ) {}

  /** The text of the code on its back. */
  get label(): string {
    const { address, key } = this.specification;
    return `30S${address}+Z${key}+30PS3221-A215+2PDC06+S01234567890123`.toUpperCase();
  }

  /** Starts a press, which ends `durationMs` later on the mesh's clock. */
  pressRocker(
    rocker: RockerPress['rocker'],
    side: RockerPress['side'],
    durationMs = SHORT_PRESS_MS,
  ): void {
    for (const node of this.mesh.nodes) {
      if (node.isListening)
        receiveRockerPress(node, this.specification, { rocker, side, durationMs });
    }
  }
}
