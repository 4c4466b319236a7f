import { formatCount } from '../../domain/labels';
import { POWER_UP_LABELS } from '../../domain/powerUp';
import type { PowerUp } from '../../domain/records/schemas';
import { formatDuration } from '../../domain/sensorBehaviour';
import type { SettingKind, SettingSubject, SettingValue } from '../../domain/settings/setting';
import type { SettingDifference } from '../../domain/settings/settingState';
import type { LcProperty } from '../../mesh/tables/lighting';
import { formatPercent } from '../../ui/values/formatValues';

interface NamedSetting {
  name: string;
  formatValue: (value: SettingValue) => string;
}

const formatTime = (timeMs: SettingValue): string =>
  formatDuration(Math.round(Number(timeMs) / 1000));
const formatFade = (timeMs: SettingValue): string => `${Number(timeMs) / 1000} s`;
const formatPowerUp = (value: SettingValue): string =>
  POWER_UP_LABELS[value as PowerUp].toLowerCase();
const formatLevel = (level: SettingValue): string => formatPercent(Number(level));
const formatOnOff = (isOn: SettingValue): string => (isOn === true ? 'on' : 'off');

/** The settings that the user sets directly. The rest only connect devices to each other. */
const NAMED_SETTINGS: Partial<Record<SettingKind | LcProperty, NamedSetting>> = {
  runTimeMs: { name: 'Timeout', formatValue: formatTime },
  prolongTimeMs: { name: 'Dimmed time', formatValue: formatTime },
  runLevel: { name: 'Turn-on level', formatValue: formatLevel },
  prolongLevel: { name: 'Dimmed level', formatValue: formatLevel },
  standbyLevel: { name: 'Vacancy level', formatValue: formatLevel },
  trim: { name: 'High-end trim', formatValue: formatLevel },
  lowTrim: { name: 'Low-end trim', formatValue: formatLevel },
  fadeOnMs: { name: 'Fade on', formatValue: formatFade },
  fadeStandbyManualMs: { name: 'Fade off', formatValue: formatFade },
  powerUp: { name: 'When power returns', formatValue: formatPowerUp },
  occupancyMode: { name: 'Turn on by motion', formatValue: formatOnOff },
  lcMode: { name: 'Automatic control', formatValue: formatOnOff },
};

/** A plan that `countsTimeoutInProlong` holds an occupied room in Prolong, and only passes through Run. */
const NAMED_HOLD_SETTINGS: typeof NAMED_SETTINGS = {
  ...NAMED_SETTINGS,
  runTimeMs: undefined,
  runLevel: undefined,
  prolongTimeMs: NAMED_SETTINGS.runTimeMs,
  prolongLevel: NAMED_SETTINGS.runLevel,
  fadeStandbyAutoMs: { name: 'Fade time', formatValue: formatTime },
};

export function findNamedSetting(
  setting: SettingSubject,
  holdsInProlong = false,
): NamedSetting | undefined {
  const names = holdsInProlong ? NAMED_HOLD_SETTINGS : NAMED_SETTINGS;
  return names[setting.kind === 'lcProperty' ? setting.property : setting.kind];
}

/** One line for each named setting, then one for all the others. */
export function describeDifferences(
  differences: readonly SettingDifference[],
  holdsInProlong = false,
): string[] {
  const lines = differences.flatMap(({ setting, deviceValue, plannedValue }) => {
    const named = findNamedSetting(setting, holdsInProlong);
    if (!named || deviceValue === null) return [];
    const { name, formatValue } = named;
    return `${name}: ${formatValue(deviceValue)} in the device, ${formatValue(plannedValue)} in this zone`;
  });
  const otherCount = differences.length - lines.length;
  if (otherCount === 0) return lines;
  const noun = lines.length > 0 ? 'other setting' : 'setting';
  return [...lines, `${formatCount(otherCount, noun)} missing or changed`];
}
