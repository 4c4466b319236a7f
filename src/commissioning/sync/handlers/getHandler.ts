import type { SettingKind, SettingSubject } from '../../../domain/settings/setting';
import { CONFIGURATION_HANDLERS } from './configurationHandlers';
import { kineticPairingHandler } from './kineticPairingHandler';
import { MODEL_HANDLERS } from './modelHandlers';
import { OUTPUT_HANDLERS } from './outputHandlers';
import { sceneHandler } from './sceneHandler';
import { scheduleHandler } from './scheduleHandler';
import type { SettingHandler, SettingHandlers } from './settingHandler';

const HANDLERS: SettingHandlers<SettingKind> = {
  ...CONFIGURATION_HANDLERS,
  ...MODEL_HANDLERS,
  ...OUTPUT_HANDLERS,
  kineticPairing: kineticPairingHandler,
  scene: sceneHandler,
  schedule: scheduleHandler,
};

/** The caller must pass it settings of the same kind only. */
export function getHandler({ kind }: SettingSubject): SettingHandler<SettingKind> {
  return HANDLERS[kind] as SettingHandler<SettingKind>;
}
