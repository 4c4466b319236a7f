import type { ProgramViolation } from '../../domain/programs/violations';
import { RuleError } from '../../domain/errors';
import { formatList } from '../../domain/labels';
import { MAX_CIRCADIAN_POINT_COUNT, MIN_CIRCADIAN_POINT_COUNT } from '../../domain/records/schemas';

export type CapacityViolation = Extract<ProgramViolation, { code: 'capacityExceeded' }>;

export const DUPLICATE_POINT_MESSAGE = 'Another point is at this time. Choose a different time.';
export const NO_WEEKDAYS_MESSAGE = 'Choose at least one day.';

/** Names the group, and what to free there. */
export function describeCapacityViolation(violation: CapacityViolation): string {
  const { resource, groupNames, capacity, requiredCount, usage } = violation;
  const lights = `The lights in ${formatList(groupNames.map((name) => `“${name}”`))}`;
  const contents = resource === 'scenes' ? 'stored settings' : 'timed changes';
  // A timer that recalls a scene takes no stored setting of its own.
  const timerRemedy = resource === 'scenes' ? 'delete an on or off timer' : 'switch off a timer';
  const remedies = [
    usage.scenes > 0 && 'take the group out of a scene',
    usage.timers > 0 && timerRemedy,
    usage.circadian > 0 && 'delete a circadian point',
  ].filter(Boolean);
  return (
    `${lights} have room for ${capacity} ${contents}, and this needs ${requiredCount}. ` +
    `To free ${requiredCount - capacity}, ${remedies.join(', or ')}.`
  );
}

export function describeProgramError(error: unknown): string | undefined {
  if (!(error instanceof RuleError)) return undefined;
  const { violation } = error;
  switch (violation.code) {
    case 'capacityExceeded':
      return describeCapacityViolation(violation);
    case 'sceneWithoutGroups':
      return 'Add at least one group to the scene.';
    case 'timerWithoutWeekdays':
      return NO_WEEKDAYS_MESSAGE;
    case 'circadianPointCount':
      return `A curve needs ${MIN_CIRCADIAN_POINT_COUNT} to ${MAX_CIRCADIAN_POINT_COUNT} points.`;
    case 'duplicateCircadianTime':
      return DUPLICATE_POINT_MESSAGE;
    default:
      return undefined;
  }
}
