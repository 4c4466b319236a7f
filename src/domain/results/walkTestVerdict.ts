import { formatCount } from '../labels';
import { listOwnLights } from '../planning/lightProfiles';
import { listRoomLinks } from '../planning/roomLinks';
import { findSensorControl } from '../planning/sensorControl';
import type { ZoneIndex } from '../planning/zoneIndex';
import type { Device, Group, LightOutcome, LinkOutcome, WalkTest } from '../records/schemas';
import { listMotionSources } from '../records/selectors';
import { createWalkTestFingerprints, type WalkTestFingerprints } from './fingerprints';

/** `label` is the installer's words for what `records`, devices or linked rooms, did not do. */
export interface WalkTestProblem {
  label: string;
  records: (Device | Group)[];
}

export type WalkTestVerdict =
  /** `notNeeded`: no sensor switches the group's lights. */
  | { status: 'notNeeded' | 'notDone' }
  | { status: 'passed'; result: WalkTest }
  | { status: 'failed'; result: WalkTest; problems: WalkTestProblem[] }
  /** `reason` is a sentence for the installer. */
  | { status: 'lapsed'; result: WalkTest; reason: string };

export const WALK_TEST_STATUS_LABELS: Record<WalkTestVerdict['status'], string> = {
  notNeeded: 'No sensor',
  notDone: 'Not done',
  passed: 'Passed',
  failed: 'Not passed',
  lapsed: 'Out of date',
};

export const LIGHT_OUTCOME_LABELS: Record<LightOutcome, string> = {
  passed: 'Came on and went down',
  noAnswer: 'No answer',
  uncontrolled: 'Not switched by a sensor',
  settingsDiffer: 'Settings differ',
  didNotComeOn: 'Not seen to come on',
  didNotTimeOut: 'Not seen to go down at the timeout',
};

export const LINK_OUTCOME_LABELS: Record<LinkOutcome, string> = {
  passed: 'Kept the lights on',
  noSensor: 'No sensor reports for it',
  noLight: 'No light here can follow it',
  noMotion: 'No motion reported',
  didNotHold: 'Not seen to keep every light on',
};

const LAPSE_REASONS: [keyof WalkTestFingerprints, string][] = [
  ['devices', 'A device has been added, removed or replaced since.'],
  ['settings', 'The sensor settings have changed since.'],
  ['buttons', 'The switch buttons have changed since.'],
  ['links', 'The links between rooms have changed since.'],
];

/** Outdoors, and where motion turns the room on, a setting may take a light out of sensor control by intent. */
export function listWalkTestLights(index: ZoneIndex, group: Group): Device[] {
  return listOwnLights(index, group.id).filter(
    (light) =>
      (!group.duskToDawn && (group.turnOnMode === 'manual' || !light.disableMotion)) ||
      findSensorControl(index, light)?.hasMotionInput,
  );
}

/** The lights that a linked room has to keep on. One with `disableMotion` may have gone down before. */
export function listLinkTestLights(index: ZoneIndex, group: Group): Device[] {
  return listWalkTestLights(index, group).filter(
    (light) =>
      findSensorControl(index, light)?.linkedAddresses.length &&
      (group.turnOnMode === 'manual' || !light.disableMotion),
  );
}

function needsWalkTest(index: ZoneIndex, group: Group): boolean {
  return (
    listWalkTestSensors(index, group).length > 0 ||
    (listRoomLinks(index, group).length > 0 && listLinkTestLights(index, group).length > 0)
  );
}

/** The group's own sensors. Empty for a group that has no light to test. */
export function listWalkTestSensors(index: ZoneIndex, group: Group): Device[] {
  if (listWalkTestLights(index, group).length === 0) return [];
  return listMotionSources(index.data, group.id, index.membersByGroup.get(group.id) ?? []);
}

/** The one rule for what the screens, the setup guide and the report say of a group's walk test. */
export function getWalkTestVerdict(index: ZoneIndex, group: Group): WalkTestVerdict {
  if (!needsWalkTest(index, group)) return { status: 'notNeeded' };
  const result = index.data.walkTests.get(group.id);
  if (!result) return { status: 'notDone' };
  const reason = findLapseReason(index, group, result);
  if (reason) return { status: 'lapsed', result, reason };
  const problems = listProblems(index, result);
  return problems.length > 0
    ? { status: 'failed', result, problems }
    : { status: 'passed', result };
}

export function describePassedWalkTest({ sensors, lights = [], links }: WalkTest): string {
  const sensorText =
    sensors.length > 0 ? `${formatCount(sensors.length, 'sensor')} saw motion, and ` : '';
  const linkText = links ? ` ${formatCount(links.length, 'linked room')} kept them on.` : '';
  return `${sensorText}${formatCount(lights.length, 'light')} came on and went down at the timeout.${linkText}`;
}

function findLapseReason(index: ZoneIndex, group: Group, result: WalkTest): string | undefined {
  const { fingerprints, lights } = result;
  if (!fingerprints || !lights) return 'An earlier version of the app didn’t check each light.';
  const current = createWalkTestFingerprints(index, group);
  return LAPSE_REASONS.find(([name]) => fingerprints[name] !== current[name])?.[1];
}

function listProblems(
  { data }: ZoneIndex,
  { sensors, lights = [], links = [] }: WalkTest,
): WalkTestProblem[] {
  const listDevices = (items: { deviceId: string }[]): Device[] =>
    items.flatMap(({ deviceId }) => data.devices.get(deviceId) ?? []);
  const lightProblems = Object.entries(LIGHT_OUTCOME_LABELS)
    .filter(([outcome]) => outcome !== 'passed')
    .map(([outcome, label]) => ({
      label,
      records: listDevices(lights.filter((light) => light.outcome === outcome)),
    }));
  // A light that does not answer is not listed again for its sensor.
  const hasNoAnswer = (id: string): boolean =>
    lights.some(({ deviceId, outcome }) => deviceId === id && outcome === 'noAnswer');
  const silentSensors = listDevices(
    sensors.filter(
      ({ deviceId, detectionCount }) => detectionCount === 0 && !hasNoAnswer(deviceId),
    ),
  );
  const linkProblems = Object.entries(LINK_OUTCOME_LABELS)
    .filter(([outcome]) => outcome !== 'passed')
    .map(([outcome, label]) => ({
      label: `Link: ${label}`,
      records: links
        .filter((link) => link.outcome === outcome)
        .flatMap(({ roomId }) => data.groups.get(roomId) ?? []),
    }));
  return [
    { label: 'No motion reported', records: silentSensors },
    ...lightProblems,
    ...linkProblems,
  ].filter(({ records }) => records.length > 0);
}
