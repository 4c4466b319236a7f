import { describeProgramError } from '../programs/programErrorMessages';
import { describeGroupError } from '../groups/groupErrorMessages';
import { describeMeshError } from './meshErrorMessages';
import { describeRecordError } from './recordErrorMessages';

/** Each feature describes its own errors, and returns undefined for the rest. */
const ERROR_DESCRIBERS: ((error: unknown) => string | undefined)[] = [
  describeMeshError,
  describeRecordError,
  describeGroupError,
  describeProgramError,
];

export const UNKNOWN_ERROR_MESSAGE =
  'That didn’t work. Try again, and if it keeps happening, export the logs from More.';

/** The cause and the next step in the installer's words, never the error's own message. */
export function getErrorMessage(error: unknown): string {
  for (const describeError of ERROR_DESCRIBERS) {
    const message = describeError(error);
    if (message !== undefined) return message;
  }
  return UNKNOWN_ERROR_MESSAGE;
}
