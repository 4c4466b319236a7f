import type { HoldLevels } from '../../domain/planning/holdLevels';
import type { IncomingMessage } from '../../mesh/messages';
import type { LiveReadings } from './liveReadings';

interface ReportingLight {
  deviceId: string;
  /** The level in the message, if it has one. During a fade, the target. */
  level: number | null | undefined;
  holdLevels: HoldLevels;
}

/**
 * A controller with `HoldLevels` reports LC Mode 1 also when its timeout has stopped, and no state shows
 * that. While it runs, the light rests only at the Prolong or Standby level, or off. A poll reads the level
 * and then the mode.
 */
export class StoppedControllers {
  /** The lights whose last reported level was none of a running controller. */
  private readonly stoppedDeviceIds = new Set<string>();

  extractMode(
    message: IncomingMessage,
    { deviceId, level, holdLevels }: ReportingLight,
  ): Partial<LiveReadings> {
    if (typeof level === 'number') {
      const isFading = 'targetLevel' in message.params && message.params.targetLevel !== undefined;
      if (isRunningLevel(level, isFading, holdLevels)) this.stoppedDeviceIds.delete(deviceId);
      else this.stoppedDeviceIds.add(deviceId);
    }
    if (message.opcode !== 'LIGHT_LC_MODE_STATUS') return {};
    if (!message.params.isEnabled) this.stoppedDeviceIds.delete(deviceId);
    const isStuckOn = this.stoppedDeviceIds.has(deviceId);
    return { isStuckOn, isAutomatic: message.params.isEnabled && !isStuckOn };
  }
}

function isRunningLevel(
  level: number,
  isFading: boolean,
  { standbyLevel, runLevel, prolongLevel }: HoldLevels,
): boolean {
  return level <= standbyLevel || level === prolongLevel || (isFading && level === runLevel);
}
