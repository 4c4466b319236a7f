import { isLight } from '../devices/capabilities';
import { RuleError, type RuleViolation } from '../errors';
import { FIXTURE_CAPACITY, measureProgram, type ProgramUsage } from '../programs/capacity';
import { applyStoredNumbers, indexKeypadScenes } from '../programs/keypadScenes';
import { type LightProfile, planLightProgram } from '../programs/lightProgram';
import { addVacancyResets } from '../programs/vacancyReset';
import {
  type ChangeFilter,
  includesChange,
  type ZoneChange,
  type ZoneData,
} from '../records/zoneData';
import { createGroupProfile, createLightProfile, memoizeByProfile } from './lightProfiles';
import { createZoneIndex, type ZoneIndex } from './zoneIndex';

/** What is read from a device that is being added is left out, since refusing it would fail the add. */
const CAPACITY_INPUTS: ChangeFilter = {
  devices: ['groupIds', 'disableMotion', 'switchMode'],
  zone: ['timeZone', 'location', 'workingHours', 'nightlyReturnTime', 'isNightlyReturnEnabled'],
  groups: ['mode', 'calibration', 'vacancyLevel', 'afterHours', 'duskToDawn'],
  scenes: 'all',
  timers: 'all',
  circadian: 'all',
  bindings: 'all',
};

/** What a light that is only in this group holds. */
export function measureGroupUsage(index: ZoneIndex, groupId: string): ProgramUsage {
  return measureProfile(index.data, index.keypads, createGroupProfile(index, groupId));
}

function measureProfile(
  data: ZoneData,
  keypads: ZoneIndex['keypads'],
  profile: LightProfile,
): ProgramUsage {
  const program = addVacancyResets(profile, planLightProgram(data, profile));
  return measureProgram(applyStoredNumbers(keypads, program));
}

/** Throws a `RuleError` for the first of the edit's `listProgramViolations`. */
export function checkProgramCapacity(
  before: ZoneData,
  getAfter: () => ZoneData,
  changes: readonly ZoneChange[],
): void {
  if (!includesChange(changes, CAPACITY_INPUTS)) return;
  const [violation] = listProgramViolations(before, getAfter());
  if (violation) throw new RuleError(violation);
}

/** Where a light needs more scenes or scheduler entries than it holds, and more than in `before`. */
export function listProgramViolations(before: ZoneData, after: ZoneData): RuleViolation[] {
  if (!canExceedCapacity(after)) return [];
  const violations: RuleViolation[] = [];
  const measureAfter = createUsageCounter(after);
  const measureBefore = createUsageCounter(before);
  let profilesBefore: Map<string, LightProfile> | undefined;

  for (const [id, profile] of listProfiles(after)) {
    for (const resource of ['scenes', 'schedule'] as const) {
      const { usedCount, usage } = measureAfter(profile)[resource];
      if (usedCount <= FIXTURE_CAPACITY) continue;
      profilesBefore ??= listProfiles(before);
      const previous = profilesBefore.get(id);
      if (previous && usedCount <= measureBefore(previous)[resource].usedCount) continue;
      violations.push({
        code: 'capacityExceeded',
        resource,
        groupNames: profile.groupIds.flatMap((groupId) => after.groups.get(groupId)?.name ?? []),
        capacity: FIXTURE_CAPACITY,
        requiredCount: usedCount,
        usage,
      });
    }
  }
  return violations;
}

/** An upper bound that needs no look at the devices. */
function canExceedCapacity({ scenes, timers, circadian, bindings, groups }: ZoneData): boolean {
  if ([...groups.values()].some(({ afterHours, duskToDawn }) => afterHours ?? duskToDawn))
    return true;
  // With these, a timer, a curve point or the return may take an entry for each set of months.
  if ([...timers.values()].some(({ sun, months }) => sun || months)) return true;
  const copyCount = [...bindings.values()].filter(({ fixedRecall }) => fixedRecall).length;
  const pointCount = Math.max(0, ...[...circadian.values()].map(({ points }) => points.length));
  // Either the nightly return or a curve's ramp, and the regulator's reset.
  const addedCount = 2;
  // A timer may take a second entry, see `addVacancyResets`.
  return scenes.size + copyCount + 2 * timers.size + pointCount + addedCount > FIXTURE_CAPACITY;
}

function createUsageCounter(data: ZoneData): (profile: LightProfile) => ProgramUsage {
  const keypads = indexKeypadScenes(data);
  return memoizeByProfile((profile) => measureProfile(data, keypads, profile));
}

/** By group or device ID. A group is checked by itself, so that any light can join it later. */
function listProfiles(data: ZoneData): Map<string, LightProfile> {
  const index = createZoneIndex(data);
  const profiles = new Map<string, LightProfile>();
  for (const id of data.groups.keys()) profiles.set(id, createGroupProfile(index, id));
  for (const device of data.devices.values()) {
    const exceedsGroupProfile = device.groupIds.length > 1 || index.bindingsByTarget.has(device.id);
    if (isLight(device) && exceedsGroupProfile) {
      profiles.set(device.id, createLightProfile(index, device));
    }
  }
  return profiles;
}
