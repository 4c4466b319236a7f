import {
  createLcPropertyKey,
  LC_MODE_KEY,
  OCCUPANCY_MODE_KEY,
  TRIM_KEY,
} from '../../domain/planning/lightControl';
import type { SettingDifference } from '../../commissioning/sync/syncState';
import { formatCount } from '../../domain/labels';
import { formatDuration } from '../../domain/sensorBehaviour';
import type { SettingValue } from '../../domain/settingKeys';
import { formatPercent } from '../../ui/values/formatValues';

interface NamedSetting {
  name: string;
  formatValue: (value: SettingValue) => string;
}

const formatTime = (timeMs: SettingValue): string =>
  formatDuration(Math.round(Number(timeMs) / 1000));
const formatLevel = (level: SettingValue): string => formatPercent(Number(level));
const formatOnOff = (isOn: SettingValue): string => (isOn === true ? 'on' : 'off');

/** The settings that the user sets directly. The rest only connect devices to each other. */
const NAMED_SETTINGS = new Map<string, NamedSetting>([
  [createLcPropertyKey('runTimeMs'), { name: 'Timeout', formatValue: formatTime }],
  [createLcPropertyKey('prolongTimeMs'), { name: 'Dimmed time', formatValue: formatTime }],
  [createLcPropertyKey('runLevel'), { name: 'Turn-on level', formatValue: formatLevel }],
  [createLcPropertyKey('prolongLevel'), { name: 'Dimmed level', formatValue: formatLevel }],
  [createLcPropertyKey('standbyLevel'), { name: 'Vacancy level', formatValue: formatLevel }],
  [TRIM_KEY, { name: 'High-end trim', formatValue: formatLevel }],
  [OCCUPANCY_MODE_KEY, { name: 'Turn on by motion', formatValue: formatOnOff }],
  [LC_MODE_KEY, { name: 'Automatic control', formatValue: formatOnOff }],
]);

/** One line for each named setting, then one for all the others. */
export function describeDifferences(differences: readonly SettingDifference[]): string[] {
  const lines = differences.flatMap(({ key, deviceValue, plannedValue }) => {
    const setting = NAMED_SETTINGS.get(key);
    if (!setting || deviceValue === null) return [];
    const { name, formatValue } = setting;
    return `${name}: ${formatValue(deviceValue)} in the device, ${formatValue(plannedValue)} in this zone`;
  });
  const otherCount = differences.length - lines.length;
  if (otherCount === 0) return lines;
  const noun = lines.length > 0 ? 'other setting' : 'setting';
  return [...lines, `${formatCount(otherCount, noun)} missing or changed`];
}
