import { createSensorCurvePoints } from '../edits/circadianEdits';
import { type CircadianPoint, listSensorCurveSteps } from '../programs/circadianCurve';
import { getWorkingHours } from '../programs/workingHours';
import type { Timer } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { createFix, type Fix, type Room, type Violation } from './findings';
import {
  followsPrograms,
  listEnabledCurves,
  listEnabledTimers,
  listTargetScenes,
  updateCurve,
  updateSceneEntries,
} from './roomPrograms';

/** Finds the timers and curves that switch on a room whose motion sensors see nobody. */
export function checkEmptyRoom(data: ZoneData, room: Room): Violation[] {
  const hasMotionSource = room.index.sensorsByGroup.get(room.group.id)?.hasMotionSource;
  if (!hasMotionSource || !followsPrograms(room)) return [];
  const subject =
    room.group.turnOnMode === 'manual' ? 'this manual-on room' : 'this room even when it is empty';
  return [
    ...findTimersThatSwitchOn(data, room, subject),
    ...findCurvesThatSwitchOn(data, room, subject),
  ];
}

function findTimersThatSwitchOn(data: ZoneData, room: Room, subject: string): Violation[] {
  const timers = listEnabledTimers(data);
  const timerViolations = timers
    .filter((timer) => timer.action === 'on' && timer.groupIds.some((id) => room.targetIds.has(id)))
    .map((timer) => ({
      reason: `A timer switches on ${subject}.`,
      fix: createRemovalFix(timer, room),
    }));
  const sceneViolations = listTargetScenes(data, timers).flatMap((scene) => {
    const entries = scene.entries.filter(
      (entry) => entry.level === 0 || !room.targetIds.has(entry.groupId),
    );
    if (entries.length === scene.entries.length) return [];
    return {
      reason: `A timer recalls “${scene.name}”, which switches on ${subject}.`,
      fix:
        entries.length === 0
          ? createDisableFix(timers.filter(({ sceneId }) => sceneId === scene.id))
          : createFix('Leave the room out of the scene', updateSceneEntries(scene, entries)),
    };
  });
  return [...timerViolations, ...sceneViolations];
}

function createRemovalFix(timer: Timer, room: Room): Fix {
  const groupIds = timer.groupIds.filter((id) => !room.targetIds.has(id));
  if (groupIds.length === 0) return createDisableFix([timer]);
  return createFix('Leave the room out of the timer', {
    type: 'update',
    collection: 'timers',
    id: timer.id,
    fields: { groupIds },
  });
}

function createDisableFix(timers: Timer[]): Fix {
  const changes = timers.map(({ id }): ZoneChange => ({
    type: 'update',
    collection: 'timers',
    id,
    fields: { enabled: false },
  }));
  return createFix(timers.length === 1 ? 'Turn the timer off' : 'Turn the timers off', ...changes);
}

function findCurvesThatSwitchOn(data: ZoneData, room: Room, subject: string): Violation[] {
  const hasLitStep = (points: CircadianPoint[]): boolean =>
    listSensorCurveSteps(points, getWorkingHours(data.zone)).some(({ kind }) => kind === 'lit');
  return listEnabledCurves(data, room)
    .filter((profile) => hasLitStep(profile.points))
    .map((profile) => {
      const points = createSensorCurvePoints(data, room.group.id);
      return {
        reason: `Each circadian point in working hours switches on ${subject}.`,
        fix: hasLitStep(points)
          ? createFix('Turn the rhythm off', updateCurve(profile, { enabled: false }))
          : createFix('Use the default rhythm', updateCurve(profile, { points })),
      };
    });
}
