import { isBatteryPowered, isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import type { LiveReadings } from './liveReadings';
import { canPoll } from './StateReader';

/** Null when no light is planned for automatic control, or none has reported its mode. */
export type ControlMode = 'automatic' | 'manual' | null;

export interface GroupState {
  /** The mean of the lights that are on; 0 when all are off; null when none has reported. */
  level: number | null;
  cctK: number | null;
  lightCount: number;
  onCount: number;
  /** Lights that have neither reported nor timed out yet. Those that are never polled are left out. */
  unreadCount: number;
  /** Members of any type that are not responding. A battery device is left out, since it sleeps. */
  offlineCount: number;
  control: ControlMode;
}

export function summarizeMembers(
  members: Device[],
  getState: (device: Device) => LiveReadings,
  isPlannedAutomatic: (light: Device) => boolean,
): GroupState {
  const lights = members.filter(isLight);
  const states = lights.map(getState);
  const reportedStates = states.filter(({ level }) => level !== null);
  const litStates = reportedStates.filter(({ level }) => level !== 0);
  const colourSources = litStates.length > 0 ? litStates : reportedStates;
  const hasLightInMode = (isAutomatic: boolean): boolean =>
    lights.some(
      (light, index) => states[index]?.isAutomatic === isAutomatic && isPlannedAutomatic(light),
    );
  return {
    level: reportedStates.length === 0 ? null : (getMean(litStates.map(({ level }) => level)) ?? 0),
    cctK: getMean(colourSources.map(({ cctK }) => cctK)),
    lightCount: lights.length,
    onCount: litStates.length,
    unreadCount: lights.filter((light, index) => states[index]?.isOnline === null && canPoll(light))
      .length,
    offlineCount: members.filter(
      (member) => getState(member).isOnline === false && !isBatteryPowered(member),
    ).length,
    control: getControlMode(hasLightInMode),
  };
}

/** One light out of automatic control makes the whole group manual, since it can stay on for good. */
function getControlMode(hasLightInMode: (isAutomatic: boolean) => boolean): ControlMode {
  if (hasLightInMode(false)) return 'manual';
  return hasLightInMode(true) ? 'automatic' : null;
}

function getMean(values: (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  if (numbers.length === 0) return null;
  return Math.round(numbers.reduce((sum, value) => sum + value, 0) / numbers.length);
}
