import { observable, runInAction } from 'mobx';

import type { Clock } from '../runtime/clock';
import type { Unsubscribe } from '../runtime/Emitter';

export interface SensorDetections {
  detectionCount: number;
  isDetecting: boolean;
  lastDetectedAt: number | null;
}

const NO_DETECTIONS: SensorDetections = {
  detectionCount: 0,
  isDetecting: false,
  lastDetectedAt: null,
};
/** For sensors that never report the end of motion. */
const DETECTION_HOLD_MS = 5000;

/** Counts how often each sensor has seen motion during a walk test. */
export class DetectionCounter {
  private readonly detections = observable.map<string, SensorDetections>({}, { deep: false });
  private readonly holdTimers = new Map<string, Unsubscribe>();

  constructor(private readonly clock: Clock) {}

  getDetections(deviceId: string): SensorDetections {
    return this.detections.get(deviceId) ?? NO_DETECTIONS;
  }

  recordMotion(deviceId: string, isDetecting: boolean): void {
    const { clock } = this;
    const previous = this.getDetections(deviceId);
    if (!isDetecting && !previous.isDetecting) return;
    this.holdTimers.get(deviceId)?.();
    if (isDetecting) {
      const endDetection = (): void => this.recordMotion(deviceId, false);
      this.holdTimers.set(deviceId, clock.startTimer(DETECTION_HOLD_MS, endDetection));
    }
    const isNewDetection = isDetecting && !previous.isDetecting;
    const next = {
      isDetecting,
      detectionCount: previous.detectionCount + (isNewDetection ? 1 : 0),
      lastDetectedAt: isDetecting ? clock.getTimeMs() : previous.lastDetectedAt,
    };
    runInAction(() => this.detections.set(deviceId, next));
  }

  stopTimers(): void {
    for (const cancelTimer of this.holdTimers.values()) cancelTimer();
  }

  clearDetections(): void {
    runInAction(() => this.detections.clear());
  }
}
