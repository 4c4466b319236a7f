import { isLight } from '../devices/capabilities';
import { listOwnLights } from '../planning/lightProfiles';
import { describeSceneLevel } from '../planning/turnOnLevel';
import { createZoneIndex, type ZoneIndex } from '../planning/zoneIndex';
import type { Group, SwitchBinding } from '../records/schemas';
import { listRooms } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { checkAfterHours, listAfterHoursNotes } from './afterHoursRules';
import { listRules, type Requirement, type Rule } from './codes';
import { checkConfirmation, checkControl } from './controlRules';
import { checkDaylightRows } from './daylightRules';
import { checkDimButtons } from './dimButtonRules';
import { checkEmptyRoom } from './emptyRoomRules';
import { checkFaults } from './faultRules';
import type { CheckStatus, DeviceFacts, Finding, GroupCheck, Room, Violation } from './findings';
import { checkDaylightShutoff } from './outdoorRules';
import { checkPartialOn, checkTurnOn, RESTORE_TURN_ON_LEVEL } from './turnOnRules';
import { checkScheduledOff, checkVacancy } from './vacancyRules';

const STATUSES_BY_SEVERITY: CheckStatus[] = ['toFix', 'notChecked', 'passing'];

/** Checks every room, with its rows, against the zone's energy code. The result is in order of creation. */
export function checkZone(data: ZoneData, facts: DeviceFacts): GroupCheck[] {
  const index = createZoneIndex(data);
  const groups = listRooms(data).sort((a, b) => a.createdAt - b.createdAt);
  const bindings = [...data.bindings.values()];
  return groups.map((group) => {
    const room = createRoom(index, group, bindings, facts);
    const findings = listFindings(data, room, facts).sort(
      (a, b) => STATUSES_BY_SEVERITY.indexOf(a.status) - STATUSES_BY_SEVERITY.indexOf(b.status),
    );
    return {
      group,
      status: findings[0]?.status ?? 'passing',
      findings,
      sceneLevel: room.sceneLevel,
    };
  });
}

function createRoom(
  index: ZoneIndex,
  group: Group,
  zoneBindings: SwitchBinding[],
  facts: DeviceFacts,
): Room {
  const { data } = index;
  const members = index.membersByGroup.get(group.id) ?? [];
  const lights = listOwnLights(index, group.id);
  const targetIds = new Set(lights.flatMap((light) => [light.id, ...light.groupIds]));
  const lightingSceneIds = [...data.scenes.values()]
    .filter(({ entries }) =>
      entries.some(({ groupId, level }) => level > 0 && targetIds.has(groupId)),
    )
    .map((scene) => scene.id);
  const boundIds = new Set([...targetIds, ...lightingSceneIds]);
  const bindings = zoneBindings.filter(({ targetId }) => boundIds.has(targetId));
  const sceneLevel = facts.findSceneLevel(group.id);
  return { index, group, members, lights, targetIds, bindings, sceneLevel };
}

function listFindings(data: ZoneData, room: Room, facts: DeviceFacts): Finding[] {
  const { roomType } = room.group;
  const notChecked = { status: 'notChecked', section: null } as const;
  if (room.lights.length === 0) {
    const reason = room.members.some(isLight)
      ? 'These lights follow another group’s sensor settings, and are checked there.'
      : 'The group has no lights.';
    return [{ ...notChecked, reason, fix: null }];
  }
  if (room.lights.every((light) => !light.node.isManaged && !light.node.hasAddressConflict)) {
    const reason = 'Another app set up these lights. Take them over on the Devices tab first.';
    return [{ ...notChecked, reason, fix: null }];
  }
  if (room.lights.some((light) => facts.isOutdated(light))) {
    const reason = 'An earlier version of the app set up these lights. Update them first.';
    const fix = { type: 'navigate', screen: 'update', label: 'See the update' } as const;
    return [{ ...notChecked, reason, fix }];
  }
  if (roomType === null) {
    const reason = 'The rules depend on the room type, and none is set.';
    const fix = { type: 'navigate', screen: 'roomType', label: 'Choose a room type' } as const;
    return [{ ...notChecked, reason, fix }];
  }
  if (roomType === 'outdoor' || room.group.duskToDawn) {
    return [
      ...checkDaylightShutoff(room),
      ...checkConfirmation(data, room, facts),
      ...checkFaults(room, facts),
    ];
  }

  const rules = listRules(data.zone.energyCode, roomType);
  const emptyRoomRule = findEmptyRoomRule(room, rules);
  const listViolations = (rule: Rule): Violation[] => [
    ...checkRequirement(data, room, rule),
    ...checkAfterHours(room, (afterHoursRoom) => checkRequirement(data, afterHoursRoom, rule)),
    ...(rule === emptyRoomRule ? checkEmptyRoom(data, room) : []),
  ];
  const ruleFindings = rules.flatMap((rule) =>
    listViolations(rule).map(({ reason, fix, isUnconfirmed }): Finding => {
      const { section } = rule;
      if (isUnconfirmed) return { status: 'notChecked', reason, section, fix };
      if (rule.roomTypes.includes(roomType)) return { status: 'toFix', reason, section, fix };
      const caveat = 'That may not apply to this kind of room: ask the designer.';
      return { status: 'notChecked', reason: `${reason} ${caveat}`, section, fix };
    }),
  );
  return [
    ...checkControl(data, room, facts),
    ...checkFaults(room, facts),
    ...ruleFindings,
    ...checkDaylightRows(room),
    ...listNotes(data, room, rules),
    ...listAfterHoursNotes(room),
    ...listSceneLevelNotes(room, ruleFindings),
  ];
}

/** A scene's turn-on level that no rule has objected to is still pointed out. */
function listSceneLevelNotes({ sceneLevel }: Room, ruleFindings: Finding[]): Finding[] {
  if (!sceneLevel || ruleFindings.some(({ fix }) => fix === RESTORE_TURN_ON_LEVEL)) return [];
  const reason = describeSceneLevel(sceneLevel);
  return [{ status: 'passing', reason, section: null, fix: RESTORE_TURN_ON_LEVEL }];
}

/** The one rule that a timer or curve misses by switching the room on. */
function findEmptyRoomRule({ group }: Room, rules: Rule[]): Rule | undefined {
  const forbidding = rules.filter((rule) =>
    rule.kind === 'vacancy'
      ? rule.maxOutputPct === 0
      : rule.kind !== 'scheduledOff' && group.turnOnMode === 'manual',
  );
  const isCertain = ({ roomTypes }: Rule): boolean =>
    roomTypes.some((roomType) => roomType === group.roomType);
  return forbidding.find(isCertain) ?? forbidding[0];
}

/** Where no rule forbids it, what switches on a manual-on room is still pointed out. */
function listNotes(data: ZoneData, room: Room, rules: Rule[]): Finding[] {
  if (room.group.turnOnMode !== 'manual' || findEmptyRoomRule(room, rules)) return [];
  return checkEmptyRoom(data, room).map((note) => ({ ...note, status: 'passing', section: null }));
}

function checkRequirement(data: ZoneData, room: Room, requirement: Requirement): Violation[] {
  switch (requirement.kind) {
    case 'vacancy':
      return [...checkVacancy(room, requirement), ...checkDimButtons(room)];
    case 'scheduledOff':
      return checkScheduledOff(data, room);
    case 'turnOn':
      return checkTurnOn(data, room, requirement.maxOutputPct);
    case 'partialOn':
      return checkPartialOn(data, room, requirement);
  }
}
