import type { DeviceState } from './deviceState';

/** Null when no light is planned for automatic control, or none has reported its mode. */
export type ControlMode = 'automatic' | 'manual' | null;

export interface GroupState {
  /** The mean of the lights that are on; 0 when all are off; null when none has reported. */
  level: number | null;
  cctK: number | null;
  lightCount: number;
  onCount: number;
  /** Lights that have neither reported nor timed out yet. */
  unreadCount: number;
  /** Members of any type that are not responding. */
  offlineCount: number;
  control: ControlMode;
}

export interface MemberState extends DeviceState {
  isLight: boolean;
  isPlannedAutomatic: boolean;
}

export function summarizeMembers(members: MemberState[]): GroupState {
  const lights = members.filter((member) => member.isLight);
  const reportedLights = lights.filter((light) => light.level !== null);
  const litLights = reportedLights.filter((light) => light.level !== 0);
  const colourSources = litLights.length > 0 ? litLights : reportedLights;
  return {
    level: reportedLights.length === 0 ? null : (getMean(litLights.map(({ level }) => level)) ?? 0),
    cctK: getMean(colourSources.map(({ cctK }) => cctK)),
    lightCount: lights.length,
    onCount: litLights.length,
    unreadCount: lights.filter((light) => light.isOnline === null).length,
    offlineCount: members.filter((member) => member.isOnline === false).length,
    control: getControlMode(lights),
  };
}

/** One light out of automatic control makes the whole group manual, since it can stay on for good. */
function getControlMode(lights: MemberState[]): ControlMode {
  const modes = lights
    .filter((light) => light.isPlannedAutomatic)
    .map((light) => light.isAutomatic);
  if (modes.includes(false)) return 'manual';
  return modes.includes(true) ? 'automatic' : null;
}

function getMean(values: (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  if (numbers.length === 0) return null;
  return Math.round(numbers.reduce((sum, value) => sum + value, 0) / numbers.length);
}
