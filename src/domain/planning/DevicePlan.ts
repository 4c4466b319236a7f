import { createSettingKey, formatPublication, type SettingValue } from '../settingKeys';

/** The settings that one device should hold. */
export class DevicePlan {
  readonly settings = new Map<string, SettingValue>();
  /** Settings that normal use changes, so that another value in the device is no fault. */
  readonly volatileKeys = new Set<string>();
  /** Whether the controller has a dark Standby and no motion input that would end it. */
  needsButtonToLeaveStandby = false;

  set(key: string, value: SettingValue): void {
    this.settings.set(key, value);
  }

  /** Like `subscribe` and `publish`, does nothing when `elementAddress` is undefined. */
  bind(elementAddress: number | undefined, modelId: number): void {
    if (elementAddress === undefined) return;
    this.set(createSettingKey('binding', elementAddress, modelId), true);
  }

  /** Also binds the model. */
  subscribe(elementAddress: number | undefined, modelId: number, address: number): void {
    if (elementAddress === undefined) return;
    this.bind(elementAddress, modelId);
    this.set(createSettingKey('subscription', elementAddress, modelId, address), true);
  }

  /** Also binds the model. A `periodS` of 0 publishes on change only. */
  publish(elementAddress: number | undefined, modelId: number, address: number, periodS = 0): void {
    if (elementAddress === undefined) return;
    this.bind(elementAddress, modelId);
    this.set(
      createSettingKey('publication', elementAddress, modelId),
      formatPublication(address, periodS),
    );
  }
}
