import { parseSettingKey } from '../../domain/settingKeys';
import { CONFIGURATION_KINDS } from './configurationKinds';
import { MODEL_KINDS } from './modelKinds';
import { SETTING_PHASES, type SettingKind, type SyncExtension } from './settingKind';

/** Finds the kind of a setting by its key. */
export class KindRegistry {
  private readonly kindsByName: Map<string, SettingKind>;

  constructor(extensions: readonly SyncExtension[]) {
    const extensionKinds = extensions.flatMap((extension) => extension.kinds);
    const kinds = [...CONFIGURATION_KINDS, ...MODEL_KINDS, ...extensionKinds];
    this.kindsByName = new Map(kinds.map((kind) => [kind.name, kind]));
  }

  /** Returns undefined for a key that another version of the app stored. */
  find(key: string): SettingKind | undefined {
    return this.kindsByName.get(parseSettingKey(key).kindName);
  }
}

export function getPhaseIndex(kind: SettingKind): number {
  return SETTING_PHASES.indexOf(kind.phase);
}

/** Whether the kind's messages use the application key, and so get no reply from an unbound model. */
export function needsBinding(kind: SettingKind): boolean {
  return getPhaseIndex(kind) > SETTING_PHASES.indexOf('subscription');
}

export function isKeyOrBinding(kind: SettingKind | undefined): boolean {
  return kind?.phase === 'key' || kind?.phase === 'binding';
}

/** Scenes capture the controller's properties, and the schedule recalls those scenes. */
export function dependsOnProperties(kind: SettingKind): boolean {
  return kind.phase === 'scene' || kind.phase === 'schedule';
}
