import type { RuleViolation } from '../../domain/errors';
import type { DeviceType } from '../../domain/records/schemas';
import type { CodeRequest } from './CodeRequest';

export interface AddCandidate {
  uuid: string;
  typeHint: DeviceType | null;
}

export interface AddTarget {
  groupId: string | null;
  /** The device whose name, groups and bindings the new one takes. */
  replacedDeviceId?: string;
}

/** One row of the add queue. */
export interface AddItem extends AddCandidate, AddTarget {
  name: string;
  /**
   * `discovered` is queued. `needsCode` is out of the queue until the user starts an attempt.
   * `stopped` had not started when the user stopped the queue.
   */
  state:
    'discovered' | 'needsCode' | 'provisioning' | 'verifying' | 'active' | 'failed' | 'stopped';
  /** The ID of the node and its primary device, once it has an address and a key in the zone. */
  deviceId: string | null;
  /** True from the automatic retry on. */
  hasRetried: boolean;
  /** Set when `state` is `failed`. `interrupted` has no error: the zone was closed since. */
  failure: { step: 'provisioning' | 'verifying' | 'interrupted'; error: unknown } | null;
  /** Set from the device's demand for out-of-band authentication until it is active. */
  codeRequest: CodeRequest | null;
  /** Why the device was added without its group. */
  groupViolation: RuleViolation | null;
}

/** Whether the row has failed before its device got a record, so that only the queue knows of it. */
export function hasFailedWithoutRecord({ state, deviceId }: AddItem): boolean {
  return state === 'failed' && deviceId === null;
}

/** Whether the row goes on only when the user starts an attempt or enters a code. */
export function isAwaitingUser({ state, codeRequest }: AddItem): boolean {
  return state === 'needsCode' || (state === 'provisioning' && !!codeRequest?.isAwaitingCode);
}

/** Whether the row has been added, and its device has turned out to offer nothing that the app controls. */
export function isUnsupported({ state, typeHint }: AddItem): boolean {
  return state === 'active' && typeHint === 'unsupported';
}
