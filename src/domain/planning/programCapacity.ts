import { isLight } from '../devices/capabilities';
import { RuleError, type RuleViolation } from '../errors';
import { FIXTURE_CAPACITY, measureProgram, type ProgramUsage } from '../programs/capacity';
import { applyStoredNumbers } from '../programs/keypadScenes';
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
  return measureProfile(index, createGroupProfile(index, groupId));
}

function measureProfile(index: ZoneIndex, profile: LightProfile): ProgramUsage {
  const program = addVacancyResets(profile, planLightProgram(index, profile));
  return measureProgram(applyStoredNumbers(index.keypads, program));
}

/** Throws a `RuleError` for the first of the edit's `listProgramViolations`. */
export function checkProgramCapacity(
  before: ZoneData,
  getAfter: () => ZoneData,
  changes: readonly ZoneChange[],
): void {
  if (!includesChange(changes, CAPACITY_INPUTS)) return;
  const after = getAfter();
  const [violation] = listProgramViolations(
    before,
    after,
    findEditedGroupIds(before, after, changes),
  );
  if (violation) throw new RuleError(violation);
}

/** The groups of the changed scenes, before and after. Undefined if `changes` may reach any group. */
function findEditedGroupIds(
  before: ZoneData,
  after: ZoneData,
  changes: readonly ZoneChange[],
): Set<string> | undefined {
  if (includesChange(changes, { ...CAPACITY_INPUTS, scenes: [] })) return undefined;
  const entries = changes.flatMap((change) => {
    if (change.type === 'updateZone' || change.collection !== 'scenes') return [];
    const id = change.type === 'put' ? change.record.id : change.id;
    return [before, after].flatMap(({ scenes }) => scenes.get(id)?.entries ?? []);
  });
  return new Set(entries.map(({ groupId }) => groupId));
}

/**
 * Where a light needs more scenes or scheduler entries than it holds, and more than in `before`. With
 * `groupIds`, only the lights of those groups are measured.
 */
export function listProgramViolations(
  before: ZoneData,
  after: ZoneData,
  groupIds?: ReadonlySet<string>,
): RuleViolation[] {
  if (!canExceedCapacity(after)) return [];
  const violations: RuleViolation[] = [];
  const { profiles, measureUsage } = createUsageCounter(after, groupIds);
  let counterBefore: UsageCounter | undefined;

  for (const [id, profile] of profiles) {
    for (const resource of ['scenes', 'schedule'] as const) {
      const { usedCount, usage } = measureUsage(profile)[resource];
      if (usedCount <= FIXTURE_CAPACITY) continue;
      counterBefore ??= createUsageCounter(before, groupIds);
      const previous = counterBefore.profiles.get(id);
      if (previous && usedCount <= counterBefore.measureUsage(previous)[resource].usedCount)
        continue;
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

interface UsageCounter {
  profiles: Map<string, LightProfile>;
  measureUsage: (profile: LightProfile) => ProgramUsage;
}

function createUsageCounter(data: ZoneData, groupIds?: ReadonlySet<string>): UsageCounter {
  const index = createZoneIndex(data);
  const measureUsage = memoizeByProfile((profile) => measureProfile(index, profile));
  return { profiles: listProfiles(index, groupIds), measureUsage };
}

/** By group or device ID. A group is checked by itself, so that any light can join it later. */
function listProfiles(index: ZoneIndex, groupIds?: ReadonlySet<string>): Map<string, LightProfile> {
  const { data } = index;
  const profiles = new Map<string, LightProfile>();
  const isListed = (groupId: string): boolean => groupIds?.has(groupId) ?? true;
  for (const { id, roomId = id } of data.groups.values()) {
    if (isListed(id) || isListed(roomId)) profiles.set(id, createGroupProfile(index, id));
  }
  for (const device of data.devices.values()) {
    const exceedsGroupProfile = device.groupIds.length > 1 || index.bindingsByTarget.has(device.id);
    const isAffected = !groupIds || device.groupIds.some(isListed);
    if (exceedsGroupProfile && isAffected && isLight(device)) {
      profiles.set(device.id, createLightProfile(index, device));
    }
  }
  return profiles;
}
