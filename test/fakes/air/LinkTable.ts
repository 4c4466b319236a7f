import { SeededRandom } from '../SeededRandom';
import {
  type Floor,
  getPathSignalDbm,
  LINK_SPREAD_DB,
  PACKET_SPREAD_DB,
  type Position,
  SENSITIVITY_DBM,
} from './floor';
import { MAX_STATION_COUNT, StationSet } from './StationSet';

/** A weaker link carries about one packet in a thousand, so it counts only as interference. */
const MIN_NEIGHBOUR_SIGNAL_DBM = SENSITIVITY_DBM - 3 * PACKET_SPREAD_DB;
const PACKET_SPREAD_SAMPLE_COUNT = 4096;

export function convertDbToRatio(valueDb: number): number {
  return 10 ** (valueDb / 10);
}

/** The signal between each pair of stations, computed once. A link is the same in both directions. */
export class LinkTable {
  private readonly positions: Position[] = [];
  private readonly neighbours: StationSet[] = [];
  /** By sender, and then by receiver. */
  private readonly meanPowersMw: Float32Array[] = [];
  private readonly linkRandom: SeededRandom;
  private readonly packetSpreadRatios: Float32Array;

  constructor(
    private readonly floor: Floor,
    private readonly packetRandom: SeededRandom,
  ) {
    this.linkRandom = new SeededRandom(floor.seed);
    this.packetSpreadRatios = Float32Array.from({ length: PACKET_SPREAD_SAMPLE_COUNT }, () =>
      convertDbToRatio(packetRandom.getNormal() * PACKET_SPREAD_DB),
    );
  }

  /** Returns the new station's index. */
  addStation(position: Position): number {
    const index = this.positions.length;
    if (index === MAX_STATION_COUNT) {
      throw new RangeError(`A floor holds at most MAX_STATION_COUNT=${MAX_STATION_COUNT} nodes`);
    }
    this.neighbours.push(new StationSet());
    this.meanPowersMw.push(new Float32Array(MAX_STATION_COUNT));
    this.positions.forEach((other, otherIndex) => {
      const signalDbm =
        getPathSignalDbm(this.floor, position, other) +
        this.linkRandom.getNormal() * LINK_SPREAD_DB;
      this.setMeanSignalDbm(index, otherIndex, signalDbm);
    });
    this.positions.push(position);
    return index;
  }

  getNeighbours(index: number): StationSet {
    return this.neighbours[index]!;
  }

  getMeanSignalDbm(senderIndex: number, receiverIndex: number): number {
    return 10 * Math.log10(this.meanPowersMw[senderIndex]![receiverIndex]!);
  }

  setMeanSignalDbm(firstIndex: number, secondIndex: number, signalDbm: number): void {
    this.setSignal(firstIndex, secondIndex, signalDbm);
    this.setSignal(secondIndex, firstIndex, signalDbm);
  }

  /** The power of one packet at the receiver. */
  drawPowerMw(senderIndex: number, receiverIndex: number): number {
    const sampleIndex = Math.floor(this.packetRandom.getFraction() * PACKET_SPREAD_SAMPLE_COUNT);
    const meanPowerMw = this.meanPowersMw[senderIndex]![receiverIndex]!;
    return meanPowerMw * this.packetSpreadRatios[sampleIndex]!;
  }

  private setSignal(senderIndex: number, receiverIndex: number, signalDbm: number): void {
    const powerMw = convertDbToRatio(signalDbm);
    this.meanPowersMw[senderIndex]![receiverIndex] = powerMw;
    if (signalDbm >= MIN_NEIGHBOUR_SIGNAL_DBM) this.getNeighbours(senderIndex).add(receiverIndex);
  }
}
