import type { SyncStep } from '../../commissioning/sync/syncSteps';
import { formatList } from '../../domain/labels';
import type { SettingKind } from '../../domain/settings/setting';

/** What the installer edits to change each kind of setting. */
const TOPICS: Record<SettingKind, string> = {
  appKey: 'basic setup',
  defaultTtl: 'basic setup',
  feature: 'basic setup',
  binding: 'basic setup',
  subscription: 'group links',
  publication: 'group links',
  trim: 'sensor settings',
  lowTrim: 'sensor settings',
  powerUp: 'sensor settings',
  lcProperty: 'sensor settings',
  occupancyMode: 'sensor settings',
  lcMode: 'sensor settings',
  buttonAction: 'buttons',
  kineticPairing: 'EnOcean switch',
  scene: 'scenes',
  timeRole: 'schedule',
  schedule: 'schedule',
};

/** Such as "sensor settings and scenes". */
export function describePendingSettings(steps: readonly SyncStep[]): string {
  const topics = new Set(steps.map(({ setting }) => TOPICS[setting?.kind ?? 'scene']));
  return formatList([...topics], topics.size);
}
