import { MeshError } from '../../mesh/errors';
import { ConfigStatus } from '../../mesh/tables/configuration';
import type { SettingValue } from '../../domain/settingKeys';

/** The device has no capacity for another subscription. */
export class SubscriptionListFullError extends MeshError {
  constructor(key: string) {
    super('refused', `Subscription list is full for setting ${key}`);
  }
}

export function assertSuccess(key: string, reply: { params: { status: number } }): void {
  const { status } = reply.params;
  if (status !== ConfigStatus.success) {
    throw new MeshError('refused', `Setting ${key} was refused with status ${status}`);
  }
}

export function assertValue(key: string, expected: SettingValue, actual: SettingValue): void {
  if (actual !== expected) {
    throw new MeshError('refused', `Setting ${key} must be ${expected}, device holds ${actual}`);
  }
}
