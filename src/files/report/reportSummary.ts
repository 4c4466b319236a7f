import { listConflictingTimers } from '../../domain/edits/conflictingTimers';
import type { CheckStatus } from '../../domain/energy/findings';
import type { Group } from '../../domain/records/schemas';
import { getFullGroupName } from '../../domain/records/selectors';
import type { WalkTestVerdict } from '../../domain/results/walkTestVerdict';
import { compareWithRoomList } from '../../domain/roomList/listDifferences';
import { listDevicesByAddress, VERIFICATION_STATUSES } from './deviceSections';
import type { Tone } from './parts';
import type { ReportInput } from './reportInput';

export interface OpenProblem {
  source:
    | 'sync'
    | 'devices'
    | 'energyCode'
    | 'walkTest'
    | 'calibration'
    | 'network'
    | 'roomList'
    | 'timers';
  tone: Tone;
  label: string;
  /** The devices, groups or zone that have the problem. */
  records: { id: string; name: string }[];
}

/** The figures and open problems at the top of the report, which the screen shows beforehand. */
export interface ReportSummary {
  verifiedDeviceCount: number;
  passingGroupCount: number;
  walkTestedGroupCount: number;
  /** The groups that have something for a walk test to check. */
  walkTestableGroupCount: number;
  problems: OpenProblem[];
}

export type SummaryInput = Pick<
  ReportInput,
  | 'data'
  | 'checks'
  | 'unaddedDevices'
  | 'walkTests'
  | 'lapsedCalibrationIds'
  | 'getDeviceResult'
  | 'networkCheck'
>;

export function createReportSummary({
  data,
  checks,
  unaddedDevices,
  walkTests,
  lapsedCalibrationIds,
  getDeviceResult,
  networkCheck,
}: SummaryInput): ReportSummary {
  const devices = listDevicesByAddress(data);
  const verifications = devices.map((device) => getDeviceResult(device).verification);
  const listGroups = (status: CheckStatus): Group[] =>
    checks.filter((check) => check.status === status).map((check) => check.group);
  const listWalkTestGroups = (status: WalkTestVerdict['status']): Group[] =>
    checks.map(({ group }) => group).filter(({ id }) => walkTests.get(id)?.status === status);

  const deviceProblems = Object.entries(VERIFICATION_STATUSES)
    .filter(([verification]) => verification !== 'verified')
    .map(([verification, [tone, label]]): OpenProblem => {
      const records = devices.filter((_, index) => verifications[index] === verification);
      const isSyncProblem = ['waiting', 'outdated', 'removing', 'unmanaged'].includes(verification);
      return { source: isSyncProblem ? 'sync' : 'devices', tone, label, records };
    });
  const unaddedProblem: OpenProblem = {
    source: 'sync',
    tone: 'danger',
    label: 'Not added',
    records: unaddedDevices,
  };
  const networkProblem: OpenProblem = {
    source: 'network',
    tone: 'warning',
    label: 'Network check not passed',
    // A device that is silent for a known cause is listed under that cause.
    records: (networkCheck?.rows ?? [])
      .filter(
        ({ status, device }) =>
          status === 'weak' ||
          (status === 'silent' && getDeviceResult(device).verification === 'verified'),
      )
      .map(({ device }) => device),
  };
  const outdatedNetworkProblem: OpenProblem = {
    source: 'network',
    tone: 'warning',
    label: 'Network check out of date',
    records: networkCheck?.isOutdated ? [data.zone] : [],
  };
  const conflictGroupIds = new Set(listConflictingTimers(data).map(({ groupId }) => groupId));
  const groupProblems: OpenProblem[] = [
    {
      source: 'timers',
      tone: 'danger',
      label: 'Two timers conflict',
      records: [...conflictGroupIds].flatMap((id) => data.groups.get(id) ?? []),
    },
    {
      source: 'energyCode',
      tone: 'danger',
      label: 'Energy code: to fix',
      records: listGroups('toFix'),
    },
    {
      source: 'energyCode',
      tone: 'warning',
      label: 'Energy code: not checked',
      records: listGroups('notChecked'),
    },
    {
      source: 'walkTest',
      tone: 'danger',
      label: 'Walk test not passed',
      records: listWalkTestGroups('failed'),
    },
    {
      source: 'walkTest',
      tone: 'warning',
      label: 'Walk test out of date',
      records: listWalkTestGroups('lapsed'),
    },
    {
      source: 'calibration',
      tone: 'warning',
      label: 'Calibration out of date',
      records: [...lapsedCalibrationIds]
        .flatMap((id) => data.groups.get(id) ?? [])
        .map((group) => ({ id: group.id, name: getFullGroupName(data, group) })),
    },
    {
      source: 'roomList',
      tone: 'warning',
      label: 'Differs from the room list',
      records: compareWithRoomList(data).differingRooms.map(({ room }) => room),
    },
  ];
  return {
    verifiedDeviceCount: verifications.filter((verification) => verification === 'verified').length,
    passingGroupCount: listGroups('passing').length,
    walkTestedGroupCount: listWalkTestGroups('passed').length,
    walkTestableGroupCount: checks.length - listWalkTestGroups('notNeeded').length,
    problems: [
      unaddedProblem,
      ...deviceProblems,
      networkProblem,
      outdatedNetworkProblem,
      ...groupProblems,
    ].filter(({ records }) => records.length > 0),
  };
}
