import { LINK_HOLD_S, WALK_TEST_TIMEOUT_S } from './walkTestTimes';

/** From `startMs` to `lastMs`, the sensor's reports came less than a timeout apart. */
interface MotionPeriod {
  startMs: number;
  lastMs: number;
}

const HOLD_MS = LINK_HOLD_S * 1000;
const TIMEOUT_MS = WALK_TEST_TIMEOUT_S * 1000;

/**
 * Finds the one sensor that can be keeping the lights on. The installer passes the room's own sensors
 * on the way to a linked room, and the phone may miss those, so only a long stay shows that a link works.
 * Times are monotonic.
 */
export class LinkMonitor {
  private readonly periodsBySensor = new Map<string, MotionPeriod>();

  recordMotion(sensorId: string, timeMs: number): void {
    const period = this.periodsBySensor.get(sensorId);
    const startMs = period && timeMs - period.lastMs <= TIMEOUT_MS ? period.startMs : timeMs;
    this.periodsBySensor.set(sensorId, { startMs, lastMs: timeMs });
  }

  /** The sensor that has seen motion throughout the last `LINK_HOLD_S`, if no other has seen any. */
  findSoleSensorId(nowMs: number): string | undefined {
    const [recent, ...others] = [...this.periodsBySensor].filter(
      ([, { lastMs }]) => nowMs - lastMs < HOLD_MS,
    );
    if (!recent || others.length > 0) return undefined;
    const [sensorId, { startMs, lastMs }] = recent;
    return nowMs - startMs >= HOLD_MS && nowMs - lastMs <= TIMEOUT_MS ? sensorId : undefined;
  }
}
