import type { LcProperty } from '../../mesh/tables/lighting';
import { SHORT_RUN_MS } from '../planning/lightControl';
import { MIN_OCCUPANCY_TIMEOUT_S } from '../records/schemas';
import { SettingSet } from '../settings/SettingSet';

/**
 * A controller with a short Run holds an occupied room in Prolong, as a plan that
 * `countsTimeoutInProlong` does. Returns the settings with which one that counts in Run comes closest.
 * A slow fade to Standby stands for a dimmed stage at the fade's mean level.
 */
export function normalizeStages(settings: SettingSet): SettingSet {
  const getValue = (property: LcProperty): number =>
    settings.getValue({ kind: 'lcProperty', property }) ?? 0;
  const runTimeMs = settings.getValue({ kind: 'lcProperty', property: 'runTimeMs' });
  const hasOneLevel = getValue('runLevel') === getValue('prolongLevel');
  if (runTimeMs !== 0 && !(runTimeMs === SHORT_RUN_MS && hasOneLevel)) return settings;

  const fadeMs = getValue('fadeStandbyAutoMs');
  const dimmedMs = fadeMs >= MIN_OCCUPANCY_TIMEOUT_S * 1000 ? fadeMs : 0;
  const meanLevel = Math.round((getValue('prolongLevel') + getValue('standbyLevel')) / 2);
  return new SettingSet([
    ...settings.settings.values(),
    { kind: 'lcProperty', property: 'runTimeMs', value: getValue('prolongTimeMs') },
    { kind: 'lcProperty', property: 'runLevel', value: getValue('prolongLevel') },
    { kind: 'lcProperty', property: 'prolongTimeMs', value: dimmedMs },
    { kind: 'lcProperty', property: 'prolongLevel', value: meanLevel },
    // Illuminance is the square of the level.
    { kind: 'lcProperty', property: 'prolongLux', value: getValue('prolongLux') / 4 },
  ]);
}
