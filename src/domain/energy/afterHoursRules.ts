import { applyAfterHours, CLOSING_NOTE } from '../afterHours';
import { updateGroup } from '../edits/groupEdits';
import { describeAfterHoursProblem, followsAfterHours } from '../planning/afterHoursRooms';
import type { Group } from '../records/schemas';
import { summarizeAfterHours } from '../sensorBehaviour';
import { createFix, type Finding, type Room, type Violation } from './findings';

/**
 * The violations that `checkRule` finds in the after-hours level and timeout. The closing recall
 * switches on a manual-on room too, so its level is judged as an automatic turn-on.
 */
export function checkAfterHours(room: Room, checkRule: (room: Room) => Violation[]): Violation[] {
  const { afterHours } = room.group;
  if (!afterHours || !followsAfterHours(room.index, room.group)) return [];
  const group: Group = { ...applyAfterHours(room.group), turnOnMode: 'automatic' };
  return checkRule({ ...room, group }).flatMap(({ reason, fix, isUnconfirmed }) => {
    const change = fix?.type === 'changes' ? fix.changes[0] : undefined;
    if (!fix || isUnconfirmed || change?.type !== 'update' || change.collection !== 'groups')
      return [];
    const { turnOnLevel, occupancyTimeoutS, ...sharedFields } = change.fields;
    if (turnOnLevel === undefined && occupancyTimeoutS === undefined) return [];
    const corrected = {
      turnOnLevel: turnOnLevel ?? afterHours.turnOnLevel,
      occupancyTimeoutS: occupancyTimeoutS ?? afterHours.occupancyTimeoutS,
    };
    return {
      reason: `After hours: ${reason}`,
      fix: createFix(fix.label, updateGroup(group.id, { ...sharedFields, afterHours: corrected })),
    };
  });
}

/** States both sets of settings, since the rules were applied to both. */
export function listAfterHoursNotes({ index, group }: Room): Finding[] {
  if (!group.afterHours) return [];
  const reasons = [
    followsAfterHours(index, group) &&
      `Working hours: ${summarizeAfterHours(group)}. After hours: ${summarizeAfterHours(group.afterHours)}. ${CLOSING_NOTE}`,
    describeAfterHoursProblem(index, group),
  ];
  return reasons.flatMap((reason) =>
    reason ? { status: 'passing', reason, section: null, fix: null } : [],
  );
}
