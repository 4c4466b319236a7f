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
  const titles = {
    contact: 'Contacting each device',
    quick: 'Reading their main settings',
    full: 'Reading every setting',
  };
  return {
    title: titles[stage],
    message: `${DEPTH_NAMES[depth]}, step ${stage === 'contact' ? 1 : 2} of 2. The lights don’t change, and the screen stays on.`,
  };
}

/** What a finished check has compared, and what it has not. */
export function describeCoverage({ depth, group, fullCheckCount }: CheckOutcome): string {
  if (depth === 'full') {
    const scope = group ? `Full check of “${group.name}” only` : 'Full check';
    return `${scope}: every setting that can be read back was compared.`;
  }
  const coverage = 'Quick check: the main settings were compared, not every one.';
  return fullCheckCount > 0
    ? `${coverage} ${formatCount(fullCheckCount, 'device')} got the full check.`
    : coverage;
}

export function describeLastCheck({ depth, finishedAt }: ZoneCheck, nowMs: number): string {
  return `The last was a ${DEPTH_NAMES[depth].toLowerCase()}, ${formatRelativeTime(finishedAt, nowMs)}.`;
}
