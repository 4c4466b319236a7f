import type { CancelTimer, Clock } from '../../../src/runtime/clock';
import type { SeededRandom } from '../SeededRandom';
import { getLinearOutput } from './models/lightOutput';
import { publishMotion } from './models/sensorServer';
import type { SimulatedNode } from './SimulatedNode';

const MOTION_REPEAT_MS = 10_000;

/** The physical space that couples nodes: its people reach the motion sensors, its light the lux sensors. */
export class SimulatedRoom {
  readonly nodes: SimulatedNode[] = [];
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

  getLux(): number {
    const lights = this.nodes.filter((node) => node.isLight).flatMap((node) => node.outputs);
    const totalOutput = lights.reduce((total, output) => total + getLinearOutput(output), 0);
    return this.daylightLux + (this.fullOutputLux * totalOutput) / Math.max(1, lights.length);
  }

  /** A sensor's reading: with noise, in steps of 0.01 lx. */
  measureLux(): number {
    const noise = this.noiseLux === 0 ? 0 : (2 * this.random.getFraction() - 1) * this.noiseLux;
    return Math.max(0, Math.round((this.getLux() + noise) * 100) / 100);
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
