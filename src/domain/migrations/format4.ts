// A timer of formats 1 to 4 has one `targetId`, which is a group or a scene. This file describes
// released data, so it uses none of the current schemas.
import { type JsonObject, toList, toObject } from './json';

function migrateTimer({ targetType, targetId, ...timer }: JsonObject): JsonObject {
  return targetType === 'scene'
    ? { ...timer, sceneId: targetId, groupIds: [] }
    : { ...timer, groupIds: [targetId] };
}

/** A changed target replaces the earlier one in a merge, which for a list takes a cutoff stamp. */
function migrateStamps(stamps: unknown, timer: JsonObject): unknown {
  const { targetType, targetId: stamp, ...fields } = toObject(toObject(stamps).fields);
  if (stamp === undefined) return stamps;
  const groupStamps = timer.targetType === 'group' && {
    [`groupIds/${timer.targetId}`]: stamp,
    groupIdsCutoff: stamp,
  };
  return { ...toObject(stamps), fields: { ...fields, sceneId: stamp, ...groupStamps } };
}

export function migrateFormat4Storage(values: JsonObject): JsonObject {
  const migrated = { ...values };
  for (const key of Object.keys(values).filter((each) => each.startsWith('timers/'))) {
    const stored = toObject(values[key]);
    const timer = toObject(stored.record);
    migrated[key] = {
      ...stored,
      record: migrateTimer(timer),
      stamps: migrateStamps(stored.stamps, timer),
    };
  }
  return migrated;
}

export function migrateFormat4File(file: JsonObject): JsonObject {
  const migrateTimers = (lists: JsonObject): JsonObject => {
    if (!Array.isArray(lists.timers)) return lists;
    const timers = toList(lists.timers).map((timer) => ({
      ...migrateTimer(timer),
      stamps: migrateStamps(timer.stamps, timer),
    }));
    return { ...lists, timers };
  };
  return { ...migrateTimers(file), deleted: file.deleted && migrateTimers(toObject(file.deleted)) };
}
