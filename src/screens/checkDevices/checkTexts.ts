import type { CheckProgress, ZoneCheck } from '../../commissioning/health/DeviceCheck';
import { formatCount } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { formatRelativeTime } from '../common/formatting';

/** The progress at the end of a check. */
export interface CheckOutcome extends CheckProgress {
  /** Null is the whole zone. */
  group: Group | null;
}

const DEPTH_NAMES = { quick: 'Quick check', full: 'Full check' };

export function describeStage({ depth, stage }: CheckProgress): { title: string; message: string } {
  const reassurance = 'The lights don’t change, and the screen stays on.';
  if (depth === 'quick' && stage === 'full') {
    return {
      title: 'Taking a closer look',
      message: `These devices didn’t pass the quick check, so they get the full one. ${reassurance}`,
    };
  }
  const titles = {
    contact: 'Contacting each device',
    quick: 'Reading their main settings',
    full: 'Reading every setting',
  };
  return {
    title: titles[stage],
    message: `${DEPTH_NAMES[depth]}, step ${stage === 'contact' ? 1 : 2} of 2. ${reassurance}`,
  };
}

/** What a finished check has compared, and what it has not. */
export function describeCoverage({ depth, group, totalCount }: CheckOutcome): string {
  if (depth === 'full') {
    const scope = group ? `Full check of “${group.name}” only` : 'Full check';
    return `${scope}: every setting that can be read back was compared.`;
  }
  const coverage = 'Quick check: the main settings were compared, not every one.';
  return totalCount > 0
    ? `${coverage} ${formatCount(totalCount, 'device')} got the full check.`
    : coverage;
}

export function describeLastCheck({ depth, finishedAt }: ZoneCheck, nowMs: number): string {
  return `The last was a ${DEPTH_NAMES[depth].toLowerCase()}, ${formatRelativeTime(finishedAt, nowMs)}.`;
}
