import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device, DeviceType } from '../../domain/records/schemas';
import { MeshError, type MeshErrorCode } from '../../mesh/errors';
import { describeWaking } from '../findings/findingTexts';
import { getErrorMessage } from './errorMessages';

/** A device of the zone, or the type that a new device advertises. */
export type ErrorSubject = Device | DeviceType | null;

const SILENCE_CODES: MeshErrorCode[] = ['timeout', 'deviceNotFound', 'connectionFailed'];

/** Returns undefined for a device that does not sleep. A type counts until the composition is read. */
export function findWakeAdvice(subject: ErrorSubject): string | undefined {
  if (subject === null) return undefined;
  if (typeof subject === 'string') {
    return subject === 'batteryCeilingSensor' ? 'To wake it, press its setup button.' : undefined;
  }
  return isBatteryPowered(subject) ? describeWaking(subject) : findWakeAdvice(subject.type);
}

/** Like `getErrorMessage`, but a silent battery device is to be woken, not approached. */
export function getDeviceErrorMessage(error: unknown, subject: ErrorSubject): string {
  const isSilent = error instanceof MeshError && SILENCE_CODES.includes(error.code);
  const advice = isSilent ? findWakeAdvice(subject) : undefined;
  return advice ? `Didn’t answer, and may be asleep. ${advice}` : getErrorMessage(error);
}
