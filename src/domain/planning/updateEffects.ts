import type { LightProgram, ProgramEntry } from '../programs/lightProgram';
import { MIN_OCCUPANCY_TIMEOUT_S } from '../records/schemas';
import type { Setting, SettingKind } from '../settings/setting';
import type { SettingSet } from '../settings/SettingSet';
import type { DevicePlan } from './DevicePlan';

/** What a user notices when a device's legacy settings give way to its plan. The most noticeable first. */
export const UPDATE_EFFECTS = [
  'basicController',
  'endsSensorControl',
  'darkReturn',
  'litReturn',
  'curve',
  'scenesDim',
  'dimmedStageFades',
  'sensorSettings',
  'timers',
  'scenes',
  'buttons',
  'links',
] as const;

export type UpdateEffect = (typeof UPDATE_EFFECTS)[number];

const CONTROLLER_KINDS: SettingKind[] = [
  'lcProperty',
  'occupancyMode',
  'lcMode',
  'trim',
  'lowTrim',
  'powerUp',
];
const ENTRY_EFFECTS = {
  circadian: 'curve',
  timers: 'timers',
  scenes: 'timers',
  afterHours: 'timers',
  duskToDawn: 'timers',
} as const;

interface DeviceUpdate {
  legacy: SettingSet;
  plan: DevicePlan;
  /** The light's part of `plan`, with the source of each entry. Null for another device. */
  program: LightProgram | null;
  /** The kinds of the settings that the update writes or undoes. */
  changedKinds: ReadonlySet<SettingKind>;
}

/** Never empty while `changedKinds` is not. */
export function listUpdateEffects(update: DeviceUpdate): UpdateEffect[] {
  const { legacy, plan, changedKinds } = update;
  const effects = new Set<UpdateEffect>();
  if (CONTROLLER_KINDS.some((kind) => changedKinds.has(kind))) {
    // All else that changes in such a light follows from its controller.
    if (plan.holdLevels) return ['basicController'];
    for (const effect of listControllerEffects(legacy, plan)) effects.add(effect);
  }
  if (changedKinds.has('schedule')) {
    for (const effect of listScheduleEffects(update)) effects.add(effect);
  }
  if (changedKinds.has('scene')) effects.add('scenes');
  if (changedKinds.has('buttonAction')) effects.add('buttons');
  return effects.size > 0 ? [...effects] : ['links'];
}

function getTimeMs(settings: SettingSet, property: 'runTimeMs' | 'prolongTimeMs'): number {
  return settings.getValue({ kind: 'lcProperty', property }) ?? 0;
}

function hasShortRun(settings: SettingSet): boolean {
  return getTimeMs(settings, 'runTimeMs') < MIN_OCCUPANCY_TIMEOUT_S * 1000;
}

function getTimeoutMs(settings: SettingSet): number {
  return getTimeMs(settings, hasShortRun(settings) ? 'prolongTimeMs' : 'runTimeMs');
}

/** Whether the plan has a value that the user chose while the earlier release could not send it. */
function hasUnsentSettings(legacy: SettingSet, plan: DevicePlan): boolean {
  const isUserValue = (setting: Setting): boolean =>
    setting.kind === 'lcProperty'
      ? setting.property === 'runLevel' || setting.property === 'standbyLevel'
      : CONTROLLER_KINDS.includes(setting.kind);
  return (
    getTimeoutMs(legacy) !== getTimeoutMs(plan) ||
    [...plan.settings.values()].some((each) => isUserValue(each) && !legacy.includes(each))
  );
}

function listControllerEffects(legacy: SettingSet, plan: DevicePlan): UpdateEffect[] {
  if (legacy.getValue({ kind: 'lcMode' }) && !plan.isAutomatic) return ['endsSensorControl'];
  const movesTimeout = plan.isAutomatic && hasShortRun(plan) && !hasShortRun(legacy);
  if (!movesTimeout) return ['sensorSettings'];

  const effects: UpdateEffect[] = ['scenesDim'];
  const dimmedLevel = legacy.getValue({ kind: 'lcProperty', property: 'prolongLevel' });
  const hasDimmedStage =
    getTimeMs(legacy, 'prolongTimeMs') > 0 && dimmedLevel !== plan.getLcProperty('prolongLevel');
  if (hasDimmedStage) effects.push('dimmedStageFades');
  if (hasUnsentSettings(legacy, plan)) effects.push('sensorSettings');
  return effects;
}

function listScheduleEffects({ legacy, program }: DeviceUpdate): UpdateEffect[] {
  const isLit = ({ sceneNumber }: ProgramEntry): boolean =>
    program?.scenes.some((scene) => scene.sceneNumber === sceneNumber && scene.isOn) ?? false;
  const effects = (program?.entries ?? [])
    .filter((entry) => !legacy.has({ kind: 'schedule', ...entry }))
    .map((entry): UpdateEffect => {
      if (entry.source !== 'nightlyReturn') return ENTRY_EFFECTS[entry.source];
      return isLit(entry) ? 'litReturn' : 'darkReturn';
    });
  return effects.length > 0 ? effects : ['timers'];
}
