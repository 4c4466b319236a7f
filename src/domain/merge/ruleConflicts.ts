// Two edits that each keep the rules can break one together. A merge is never refused, so it reports that.
import type { Steps } from '../../runtime/steps';
import { listTimerViolations } from '../edits/conflictingTimers';
import type { RuleViolation } from '../errors';
import { listEntryViolations } from '../planning/capacity';
import { listProgramViolations } from '../planning/programCapacity';
import type { ZoneData } from '../records/zoneData';
import type { MergeConflict } from './repairConflicts';

/** What `merged` breaks and `local` does not. The lights of one group share a full replay list's conflict. */
export function* listRuleConflicts(local: ZoneData, merged: ZoneData): Steps<MergeConflict[]> {
  const conflicts = new Map<string, MergeConflict>();
  for (const listViolations of [listTimerViolations, listProgramViolations, listEntryViolations]) {
    yield;
    for (const violation of listViolations(local, merged)) {
      const name = getSubjectName(violation);
      const key = violation.code === 'replayListFull' ? name : JSON.stringify(violation);
      conflicts.set(key, { kind: 'rule', name, violation });
    }
  }
  return [...conflicts.values()];
}

function getSubjectName(violation: RuleViolation): string {
  if ('groupNames' in violation) return violation.groupNames.join(', ');
  if ('groupName' in violation && violation.groupName !== null) return violation.groupName;
  return 'deviceName' in violation ? violation.deviceName : '';
}
