import { getLightCapabilities } from '../devices/lightCapabilities';
import { updateGroup } from '../edits/groupEdits';
import { switchesGroupOff } from '../edits/timerEdits';
import { formatCount } from '../labels';
import { formatLevelWithPower, getHighestLevel, getPowerPct } from '../levels';
import { getSensorBehaviour } from '../planning/groupBehaviour';
import { createGroupProfile, planStoredProgram } from '../planning/lightProfiles';
import { EVERY_DAY } from '../programs/localTime';
import { MONTH_INDEXES, runsInMonth } from '../programs/months';
import { listTimerTimes } from '../programs/timerTimes';
import { hasLitRecall } from '../programs/weeklySchedule';
import type { Group } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import {
  formatDuration,
  getFadeOnS,
  getStageLevels,
  listSensorStages,
  type SensorStage,
} from '../sensorBehaviour';
import type { Requirement } from './codes';
import { createFix, type Fix, type Room, type Violation } from './findings';

type VacancyLimit = Extract<Requirement, { kind: 'vacancy' }>;

export function checkVacancy({ index, group }: Room, limit: VacancyLimit): Violation[] {
  const maxLevel = getHighestLevel(limit.maxOutputPct);
  const { vacant } = getStageLevels(group);
  // The delay is judged as it will be once the vacancy level is within the limit.
  const corrected = {
    ...getSensorBehaviour(index, group),
    vacancyLevel: Math.min(group.vacancyLevel, maxLevel),
  };
  const isAboveLimit = (stage: SensorStage): boolean =>
    stage.kind === 'occupied' || getPowerPct(stage.level) > limit.maxOutputPct;
  const litStages = listSensorStages(corrected).filter(({ kind }) => kind !== 'vacant');
  // The timeout starts when the fade on has ended. A slow fade replaces the fade off.
  const hasFadeOff = litStages.every((stage) => isAboveLimit(stage) && stage.kind !== 'fading');
  const fadesS = (getFadeOnS(corrected) ?? 0) + (hasFadeOff ? (group.fadeOffS ?? 0) : 0);
  const delayS = litStages
    .filter(isAboveLimit)
    .reduce((totalS, stage) => totalS + (stage.durationS ?? 0), fadesS);

  const violations: Violation[] = [];
  if (delayS > limit.withinS) {
    const state = maxLevel === 0 ? 'on' : `above ${limit.maxOutputPct}% power`;
    violations.push({
      reason: `Lights stay ${state} for ${formatDuration(delayS)} after the room empties. The limit is ${formatDuration(limit.withinS)}.`,
      fix: shortenDelay(group, limit.withinS),
    });
  }
  if (vacant > maxLevel) {
    const requirement =
      maxLevel === 0
        ? 'The rule is that they turn off.'
        : `The limit is ${limit.maxOutputPct}% power.`;
    violations.push({
      reason: `Lights stay at ${formatLevelWithPower(vacant)} while the room is empty. ${requirement}`,
      fix: setVacancyLevel(group, maxLevel),
    });
  }
  return violations;
}

export function checkScheduledOff(data: ZoneData, { index, group, lights }: Room): Violation[] {
  if (getStageLevels(group).vacant === 0) return [];
  const offTimes = [...data.timers.values()]
    .filter((timer) => timer.enabled && switchesGroupOff(data, timer, group.id))
    .flatMap((timer) => listTimerTimes(data.zone, timer));
  const getOffWeekdays = (monthIndex: number): number =>
    offTimes
      .filter((time) => runsInMonth(time, monthIndex))
      .reduce((weekdays, time) => weekdays | time.weekdays, 0);
  const fix = setVacancyLevel(group, 0);
  if (MONTH_INDEXES.some((monthIndex) => getOffWeekdays(monthIndex) !== EVERY_DAY)) {
    const reason = 'Lights never turn off by themselves, and no timer turns them off every day.';
    return [{ reason, fix }];
  }
  const count = lights.filter((light) => !getLightCapabilities(light).canSchedule).length;
  if (count > 0) {
    const reason = `${formatCount(count, 'light')} here can’t keep time, so the off timer has no effect.`;
    return [{ reason, fix }];
  }
  // A light that holds no scenes is switched off by the scheduler's own action.
  if (lights.every((light) => !getLightCapabilities(light).canTimeOutAfterRecall)) return [];
  if (hasLitRecall(planStoredProgram(index, createGroupProfile(index, group.id)))) return [];
  const reason =
    'The off timer only lowers the lights to their empty-room level. With an on timer as well, it turns them off.';
  return [{ reason, fix }];
}

/** Shortens the dimmed stage first: a shorter timeout dims the lights on people who sit still. */
function shortenDelay(group: Group, withinS: number): Fix {
  const stagesS = Math.floor(withinS - (group.fadeOnS ?? 0) - (group.fadeOffS ?? 0));
  const occupancyTimeoutS = Math.min(group.occupancyTimeoutS, stagesS);
  const dimmedDurationS = Math.min(group.dimmedDurationS, stagesS - occupancyTimeoutS);
  const change = updateGroup(group.id, { occupancyTimeoutS, dimmedDurationS });
  return createFix(`Set to ${formatDuration(withinS)}`, change);
}

function setVacancyLevel(group: Group, vacancyLevel: number): Fix {
  const label = vacancyLevel === 0 ? 'Turn off when empty' : `Set to ${vacancyLevel}% when empty`;
  return createFix(label, updateGroup(group.id, { vacancyLevel }));
}
