import { updateGroup } from '../edits/groupEdits';
import { assessOutdoorRoom, describeDuskToDawn } from '../planning/outdoorRooms';
import { createFix, type Finding, type Room } from './findings';
import { DEFAULT_DUSK_TO_DAWN } from './presets';

const NOT_JUDGED = 'Only that they are off by day is checked, not the code’s reduction at night.';

/** Under any code, outdoor lights must switch off by themselves in daylight. */
export function checkDaylightShutoff({ index, group }: Room): Finding[] {
  const { duskToDawn } = group;
  if (!duskToDawn) {
    const change = updateGroup(group.id, { duskToDawn: DEFAULT_DUSK_TO_DAWN });
    const fix = createFix('Run from dusk to dawn', change);
    return [
      { status: 'toFix', reason: 'Nothing keeps these lights off by day.', section: null, fix },
    ];
  }
  const { failure, hasBoost } = assessOutdoorRoom(index, group, duskToDawn);
  if (failure) {
    const fix = { type: 'navigate', screen: 'sensors', label: 'See the settings' } as const;
    return [{ status: 'toFix', reason: failure, section: null, fix }];
  }
  const reason = `${describeDuskToDawn(group, duskToDawn, hasBoost)} ${NOT_JUDGED}`;
  return [{ status: 'passing', reason, section: null, fix: null }];
}
