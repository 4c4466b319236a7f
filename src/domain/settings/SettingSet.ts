import { compareStructural } from 'mobx';

import { getSettingKey, type Setting, type SettingKind, type SettingSubject } from './setting';

type ValueOf<Kind extends SettingKind> = Setting<Kind>['value'];

/** Settings of one device, at most one for each subject. */
export class SettingSet {
  /** By `getSettingKey`. */
  readonly settings = new Map<string, Setting>();

  constructor(settings: readonly Setting[] = []) {
    for (const setting of settings) this.add(setting);
  }

  add(setting: Setting): void {
    this.settings.set(getSettingKey(setting), setting);
  }

  getValue<Kind extends SettingKind>(
    subject: SettingSubject & { kind: Kind },
  ): ValueOf<Kind> | undefined {
    return this.settings.get(getSettingKey(subject))?.value as ValueOf<Kind> | undefined;
  }

  has(subject: SettingSubject): boolean {
    return this.settings.has(getSettingKey(subject));
  }

  /** Whether the set has the setting with the same value. */
  includes(setting: Setting): boolean {
    return compareStructural(this.getValue(setting), setting.value);
  }

  list<Kind extends SettingKind>(kind: Kind): Setting<Kind>[] {
    return [...this.settings.values()].filter((each): each is Setting<Kind> => each.kind === kind);
  }
}
