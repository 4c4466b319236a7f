import { AllocationError } from '../../domain/addresses/allocation';
import { RuleError } from '../../domain/errors';
import { MAX_NAME_LENGTH, NameError, type NameProblem } from '../../domain/names';
import { StorageError, type StorageErrorCode } from '../../storage/errors';

const NAME_MESSAGES: Record<NameProblem, string> = {
  empty: 'Enter a name.',
  tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

const STORAGE_MESSAGES: Record<StorageErrorCode, string> = {
  writeFailed: 'Couldn’t save, so nothing changed. Free some space on this phone and try again.',
  zoneNotFound: 'This zone is no longer on this phone. Import its file to get it back.',
  zoneUnreadable:
    'This zone can’t be read. Update the app, or import the zone’s file to restore it.',
};

const ALLOCATION_MESSAGES: Record<AllocationError['code'], string> = {
  unicastAddress: 'This zone has no room for more devices. Add them to a new zone.',
  sourceAddress: 'This zone has no room for another phone. Use one that already has the zone.',
  groupAddress: 'This zone has no room for more groups. Reuse one, or start a new zone.',
  sceneNumber: 'This zone has no room for more scenes. Change one that you no longer need.',
};

/** Errors that any edit of a zone can raise. */
export function describeRecordError(error: unknown): string | undefined {
  if (error instanceof NameError) return NAME_MESSAGES[error.code];
  if (error instanceof StorageError) return STORAGE_MESSAGES[error.code];
  if (error instanceof AllocationError) return ALLOCATION_MESSAGES[error.code];
  if (error instanceof RuleError && error.violation.code === 'recordNotFound') {
    return 'Something that this change needs has been deleted. Go back and choose again.';
  }
  return undefined;
}
