import type { CheckStatus } from '../../domain/energy/findings';
import type { Group, WalkTest } from '../../domain/records/schemas';
import { listDevicesByAddress, VERIFICATION_STATUSES } from './deviceSections';
import type { Tone } from './parts';
import type { ReportInput } from './reportInput';

export interface OpenProblem {
  source: 'sync' | 'devices' | 'energyCode' | 'walkTest';
  tone: Tone;
  label: string;
  /** The devices or groups that have the problem. */
  records: { id: string; name: string }[];
}

/** The figures and open problems at the top of the report, which the screen shows beforehand. */
export interface ReportSummary {
  verifiedDeviceCount: number;
  passingGroupCount: number;
  walkTestedGroupCount: number;
  problems: OpenProblem[];
}

export function isWalkTestPassed({ didLightsTimeOut, sensors }: WalkTest): boolean {
  return didLightsTimeOut && sensors.every((sensor) => sensor.detectionCount > 0);
}

export function createReportSummary({
  data,
  checks,
  getVerification,
}: Pick<ReportInput, 'data' | 'checks' | 'getVerification'>): ReportSummary {
  const devices = listDevicesByAddress(data);
  const verifications = devices.map(getVerification);
  const listGroups = (status: CheckStatus): Group[] =>
    checks.filter((check) => check.status === status).map((check) => check.group);
  const listWalkTestedGroups = (isPassed: boolean): Group[] =>
    [...data.walkTests.values()]
      .filter((walkTest) => isWalkTestPassed(walkTest) === isPassed)
      .flatMap((walkTest) => data.groups.get(walkTest.id) ?? []);

  const deviceProblems = Object.entries(VERIFICATION_STATUSES)
    .filter(([verification]) => verification !== 'verified')
    .map(([verification, [tone, label]]): OpenProblem => {
      const records = devices.filter((_, index) => verifications[index] === verification);
      const isSyncProblem = ['waiting', 'outdated', 'unmanaged'].includes(verification);
      return { source: isSyncProblem ? 'sync' : 'devices', tone, label, records };
    });
  const groupProblems: OpenProblem[] = [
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
      tone: 'warning',
      label: 'Walk test incomplete',
      records: listWalkTestedGroups(false),
    },
  ];
  return {
    verifiedDeviceCount: verifications.filter((verification) => verification === 'verified').length,
    passingGroupCount: listGroups('passing').length,
    walkTestedGroupCount: listWalkTestedGroups(true).length,
    problems: [...deviceProblems, ...groupProblems].filter(({ records }) => records.length > 0),
  };
}
