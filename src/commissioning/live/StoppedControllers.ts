import { getStandbyLevel } from '../../domain/planning/lightControl';
import type { SensorControl } from '../../domain/planning/zoneIndex';
import type { IncomingMessage } from '../../mesh/messages';
import type { LiveReadings } from './liveReadings';

/** The daylight regulator may take Standby slightly above its level. */
const STANDBY_LEVEL_TOLERANCE = 1.1;

interface ReportingLight {
  deviceId: string;
  level: number | null;
  sensorControl: SensorControl | undefined;
}

/**
 * After a direct command, Telink firmware reports LC Mode 1 although its timeout has stopped. Such a
 * light is above its Standby level while its Light LC Light OnOff state is off. A poll reads the
 * level, that state and the mode, in this order.
 */
export class StoppedControllers {
  /** The lights that have reported Light OnOff 0 since their last mode status. */
  private readonly offDeviceIds = new Set<string>();

  extractMode(
    message: IncomingMessage,
    { deviceId, level, sensorControl }: ReportingLight,
  ): Partial<LiveReadings> {
    if (!sensorControl) return {};
    if (message.opcode === 'LIGHT_LC_ON_OFF_STATUS') {
      if (message.params.targetIsOn ?? message.params.isOn) this.offDeviceIds.delete(deviceId);
      else this.offDeviceIds.add(deviceId);
    }
    if (message.opcode !== 'LIGHT_LC_MODE_STATUS') return {};
    const isControllerOff = this.offDeviceIds.delete(deviceId);
    const isLit = (level ?? 0) > getStandbyLevel(sensorControl) * STANDBY_LEVEL_TOLERANCE;
    return isControllerOff && isLit ? { isAutomatic: false } : {};
  }
}
