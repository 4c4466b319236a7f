import { formatCount } from '../labels';
import { listOwnLights } from '../planning/lightProfiles';
import { findSensorControl, type ZoneIndex } from '../planning/zoneIndex';
import type { Device, Group, LightOutcome, WalkTest } from '../records/schemas';
import { listMotionSources } from '../records/selectors';
import { createWalkTestFingerprints, type WalkTestFingerprints } from './fingerprints';

/** `label` is the installer's words for what `devices` did not do. */
export interface WalkTestProblem {
  label: string;
  devices: Device[];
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

const LAPSE_REASONS: [keyof WalkTestFingerprints, string][] = [
  ['devices', 'A device has been added, removed or replaced since.'],
  ['settings', 'The sensor settings have changed since.'],
  ['buttons', 'The switch buttons have changed since.'],
];

/** Where motion turns the room on, `disableMotion` may take a light out of sensor control by intent. */
export function listWalkTestLights(index: ZoneIndex, group: Group): Device[] {
  return listOwnLights(index, group.id).filter(
    (light) =>
      group.turnOnMode === 'manual' ||
      !light.disableMotion ||
      findSensorControl(index, light)?.hasMotionInput,
  );
}

/** Empty for a group that has nothing to test. */
export function listWalkTestSensors(index: ZoneIndex, group: Group): Device[] {
  if (listWalkTestLights(index, group).length === 0) return [];
  return listMotionSources(index.data, group.id, index.membersByGroup.get(group.id) ?? []);
}

/** The one rule for what the screens, the setup guide and the report say of a group's walk test. */
export function getWalkTestVerdict(index: ZoneIndex, group: Group): WalkTestVerdict {
  if (listWalkTestSensors(index, group).length === 0) return { status: 'notNeeded' };
  const result = index.data.walkTests.get(group.id);
  if (!result) return { status: 'notDone' };
  const reason = findLapseReason(index, group, result);
  if (reason) return { status: 'lapsed', result, reason };
  const problems = listProblems(index, result);
  return problems.length > 0
    ? { status: 'failed', result, problems }
    : { status: 'passed', result };
}

export function describePassedWalkTest({ sensors, lights = [] }: WalkTest): string {
  return `${formatCount(sensors.length, 'sensor')} saw motion, and ${formatCount(lights.length, 'light')} came on and went down at the timeout.`;
}

function findLapseReason(index: ZoneIndex, group: Group, result: WalkTest): string | undefined {
  const { fingerprints, lights } = result;
  if (!fingerprints || !lights) return 'An earlier version of the app didn’t check each light.';
  const current = createWalkTestFingerprints(index, group);
  return LAPSE_REASONS.find(([name]) => fingerprints[name] !== current[name])?.[1];
}

function listProblems({ data }: ZoneIndex, { sensors, lights = [] }: WalkTest): WalkTestProblem[] {
  const listDevices = (items: { deviceId: string }[]): Device[] =>
    items.flatMap(({ deviceId }) => data.devices.get(deviceId) ?? []);
  const lightProblems = Object.entries(LIGHT_OUTCOME_LABELS)
    .filter(([outcome]) => outcome !== 'passed')
    .map(([outcome, label]) => ({
      label,
      devices: listDevices(lights.filter((light) => light.outcome === outcome)),
    }));
  // A light that does not answer is not listed again for its sensor.
  const hasNoAnswer = (id: string): boolean =>
    lights.some(({ deviceId, outcome }) => deviceId === id && outcome === 'noAnswer');
  const silentSensors = listDevices(
    sensors.filter(
      ({ deviceId, detectionCount }) => detectionCount === 0 && !hasNoAnswer(deviceId),
    ),
  );
  return [{ label: 'No motion reported', devices: silentSensors }, ...lightProblems].filter(
    ({ devices }) => devices.length > 0,
  );
}
