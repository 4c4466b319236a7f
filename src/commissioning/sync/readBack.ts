import { parseSettingKey, type SettingValue } from '../../domain/settingKeys';
import { getPhaseIndex, isKeyOrBinding, type KindRegistry, needsBinding } from './KindRegistry';
import type { DeviceLink, SettingKind } from './settingKind';
import type { SettingDifference } from './syncState';

interface PlannedSetting {
  key: string;
  kind: SettingKind;
  value: SettingValue;
}

/**
 * Returns null when the device holds the planned value. After `knownDifferences` has shown a missing
 * key or binding, a model is not asked: it would not answer.
 */
export async function readDifference(
  link: DeviceLink,
  kinds: KindRegistry,
  { key, kind, value }: PlannedSetting,
  knownDifferences: readonly SettingDifference[],
): Promise<SettingDifference | null> {
  if (needsBinding(kind) && knownDifferences.some((each) => isKeyOrBinding(kinds.find(each.key)))) {
    return { key, plannedValue: value, deviceValue: null };
  }
  const deviceValue = await kind.read(link, { key, args: parseSettingKey(key).args, value });
  if (deviceValue === value || link.plan.volatileKeys.has(key)) return null;
  return { key, plannedValue: value, deviceValue };
}

/** Reads `keys`, which must be planned, and returns those that differ. */
export async function readDifferences(
  link: DeviceLink,
  kinds: KindRegistry,
  keys: readonly string[],
): Promise<SettingDifference[]> {
  const settings = keys
    .flatMap((key) => {
      const kind = kinds.find(key);
      const value = link.plan.settings.get(key);
      return kind && value !== undefined ? { key, kind, value } : [];
    })
    .sort((a, b) => getPhaseIndex(a.kind) - getPhaseIndex(b.kind));

  const differences: SettingDifference[] = [];
  for (const setting of settings) {
    const difference = await readDifference(link, kinds, setting, differences);
    if (difference) differences.push(difference);
  }
  return differences;
}
