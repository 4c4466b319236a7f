import type { LcProperty } from '../../mesh/tables/lighting';
import { SettingSet } from '../settings/SettingSet';

/**
 * A controller with a Run time of 0 holds an occupied room in Prolong, as `getHoldProperties` plans.
 * Returns the settings with which a standard controller would do the same.
 */
export function normalizeStages(settings: SettingSet): SettingSet {
  const getValue = (property: LcProperty): number | undefined =>
    settings.getValue({ kind: 'lcProperty', property });
  if (getValue('runTimeMs') !== 0) return settings;
  return new SettingSet([
    ...settings.settings.values(),
    { kind: 'lcProperty', property: 'runTimeMs', value: getValue('prolongTimeMs') ?? 0 },
    { kind: 'lcProperty', property: 'runLevel', value: getValue('prolongLevel') ?? 0 },
    { kind: 'lcProperty', property: 'prolongTimeMs', value: 0 },
  ]);
}
