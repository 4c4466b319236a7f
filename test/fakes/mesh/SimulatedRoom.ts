import type { CancelTimer, Clock } from '../../../src/runtime/clock';
import type { SeededRandom } from '../SeededRandom';
import { getLinearOutput } from './models/lightOutput';
import { publishMotion } from './models/sensorServer';
import type { SimulatedNode } from './SimulatedNode';

const MOTION_REPEAT_MS = 10_000;
const DAYLIGHT_HALVING_DISTANCE_M = 2;
const MOUNTING_HEIGHT_M = 3;
/** What the walls spread evenly, relative to the direct light under a fixture. */
const REFLECTED_WEIGHT = 0.15;

/** How much a fixture counts at a sensor: a Lambertian source, which falls off with cos⁴ of the angle. */
function getLightWeight(sensorDistanceM?: number, lightDistanceM?: number): number {
  if (sensorDistanceM === undefined || lightDistanceM === undefined) return 1;
  const tangent = (sensorDistanceM - lightDistanceM) / MOUNTING_HEIGHT_M;
  return REFLECTED_WEIGHT + 1 / (1 + tangent ** 2) ** 2;
}

/** The physical space that couples nodes: its people reach the motion sensors, its light the lux sensors. */
export class SimulatedRoom {
  readonly nodes: SimulatedNode[] = [];
  /** At the window. */
  daylightLux = 0;
  /** What the fixtures add at the sensors when all are at full output. */
  fullOutputLux = 500;
  /** The largest random error of a lux reading. */
  noiseLux = 0;
  isOccupied = false;
  private cancelRepeat: CancelTimer | null = null;

  constructor(
    readonly name: string,
    private readonly clock: Clock,
    private readonly random: SeededRandom,
  ) {}

  /** One movement, which every sensor in the room detects. */
  triggerMotion(): void {
    for (const node of this.listSensors()) node.triggerMotion();
  }

  /** While the room is occupied, its sensors repeat their motion reports. */
  setOccupied(isOccupied: boolean): void {
    if (isOccupied === this.isOccupied) return;
    this.isOccupied = isOccupied;
    this.cancelRepeat?.();
    this.reportOccupancy();
  }

  setDaylight(lux: number): void {
    this.daylightLux = lux;
  }

  /** The illuminance at `sensor`. Without one, or without its `windowDistanceM`, the room is lit evenly. */
  getLux(sensor?: SimulatedNode): number {
    const distanceM = sensor?.specification.windowDistanceM;
    let totalOutput = 0;
    let totalWeight = 0;
    for (const { specification, outputs } of this.nodes.filter((node) => node.isLight)) {
      const weight = getLightWeight(distanceM, specification.windowDistanceM);
      for (const output of outputs) totalOutput += weight * getLinearOutput(output);
      totalWeight += weight * outputs.length;
    }
    const daylightLux = this.daylightLux * 0.5 ** ((distanceM ?? 0) / DAYLIGHT_HALVING_DISTANCE_M);
    return daylightLux + (this.fullOutputLux * totalOutput) / (totalWeight || 1);
  }

  /** A sensor's reading: with noise, in steps of 0.01 lx. */
  measureLux(sensor?: SimulatedNode): number {
    const noise = this.noiseLux === 0 ? 0 : (2 * this.random.getFraction() - 1) * this.noiseLux;
    return Math.max(0, Math.round((this.getLux(sensor) + noise) * 100) / 100);
  }

  private listSensors(): SimulatedNode[] {
    return this.nodes.filter((node) => node.hasSensor);
  }

  private reportOccupancy(): void {
    for (const node of this.listSensors()) publishMotion(node);
    if (this.isOccupied) {
      this.cancelRepeat = this.clock.startTimer(MOTION_REPEAT_MS, () => this.reportOccupancy());
    }
  }
}
