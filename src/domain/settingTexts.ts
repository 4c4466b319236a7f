// A room's settings in the installer's words, for the previews and the report.
import { ROOM_TYPE_LABELS } from './labels';
import { formatLuxTarget } from './luxTarget';
import { POWER_UP_LABELS } from './powerUp';
import type { Group, LuxTarget, SensorSettings } from './records/schemas';
import { formatDuration, summarizeAfterHours, summarizeDuskToDawn } from './sensorBehaviour';

type RoomSettings = SensorSettings & Pick<Group, 'roomType' | 'turnOnRule'>;
export type SettingKey = keyof SensorSettings | 'roomType';

/** For use within a sentence. */
export const SETTING_LABELS: Record<SettingKey, string> = {
  roomType: 'room type',
  mode: 'sensor mode',
  turnOnMode: 'turn-on mode',
  turnOnLevel: 'turn-on level',
  occupancyTimeoutS: 'timeout',
  dimmedLevel: 'dimmed level',
  dimmedDurationS: 'dimmed time',
  vacancyLevel: 'vacancy level',
  highEndTrim: 'high-end trim',
  lowEndTrim: 'low-end trim',
  fadeOnS: 'fade on',
  fadeOffS: 'fade off',
  powerUp: 'when power returns',
  luxTarget: 'lux target',
  afterHours: 'after hours',
  duskToDawn: 'dusk to dawn',
};

function describeTurnOnMode({ turnOnMode, turnOnRule }: RoomSettings): string {
  if (turnOnRule === 'manualOncePossible') return 'Manual-on once it has a switch';
  return turnOnMode === 'manual' ? 'Manual-on' : 'Automatic';
}

/** With the desk's value at 100%, since two targets can differ in it alone. */
export function describeLuxTarget(target: LuxTarget): string {
  const { fullDeskLux } = target;
  return `${formatLuxTarget(target)}${fullDeskLux === undefined ? '' : ` (${fullDeskLux} at 100%)`}`;
}

export const SETTING_TEXTS: Record<SettingKey, (settings: RoomSettings) => string> = {
  roomType: ({ roomType }) => (roomType === null ? 'Not set' : ROOM_TYPE_LABELS[roomType]),
  mode: ({ mode }) => (mode === 'unified' ? 'Unified' : 'Independent'),
  turnOnMode: describeTurnOnMode,
  turnOnLevel: ({ turnOnLevel }) => `${turnOnLevel}%`,
  occupancyTimeoutS: ({ occupancyTimeoutS }) => formatDuration(occupancyTimeoutS),
  dimmedLevel: ({ dimmedLevel }) => `${dimmedLevel}%`,
  dimmedDurationS: ({ dimmedDurationS }) =>
    dimmedDurationS === 0 ? 'None' : formatDuration(dimmedDurationS),
  vacancyLevel: ({ vacancyLevel }) => (vacancyLevel === 0 ? 'Off' : `${vacancyLevel}%`),
  highEndTrim: ({ highEndTrim }) => `${highEndTrim}%`,
  lowEndTrim: ({ lowEndTrim }) => (lowEndTrim ? `${lowEndTrim}%` : 'None'),
  fadeOnS: ({ fadeOnS }) => (fadeOnS === undefined ? 'Not set' : formatDuration(fadeOnS)),
  fadeOffS: ({ fadeOffS }) => (fadeOffS === undefined ? 'Not set' : formatDuration(fadeOffS)),
  powerUp: ({ powerUp }) => (powerUp ? POWER_UP_LABELS[powerUp] : 'Not set'),
  luxTarget: ({ luxTarget }) => (luxTarget ? describeLuxTarget(luxTarget) : 'Not set'),
  afterHours: ({ afterHours }) => (afterHours ? summarizeAfterHours(afterHours) : 'Off'),
  duskToDawn: ({ duskToDawn }) => (duskToDawn ? summarizeDuskToDawn(duskToDawn) : 'Off'),
};
