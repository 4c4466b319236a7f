import type { LightProgram, WeeklyAction } from './lightProgram';

/** Equal for two entries that do the same. */
export function listActionFields(entry: WeeklyAction): (string | number)[] {
  const { secondOfDay, weekdays, action, sceneNumber, fadeS, months, dayOfMonth } = entry;
  const fields: (string | number)[] = [secondOfDay, weekdays, action, sceneNumber, fadeS];
  if (months !== undefined) fields.push(`months=${months}`);
  if (dayOfMonth !== undefined) fields.push(`day=${dayOfMonth}`);
  return fields;
}

export function mergePrograms(programs: LightProgram[]): LightProgram {
  return {
    scenes: removeDuplicates(
      programs.flatMap((program) => program.scenes),
      (scene) => String(scene.sceneNumber),
    ),
    entries: removeDuplicates(
      programs.flatMap((program) => program.entries),
      (entry) => listActionFields(entry).join(),
    ),
  };
}

function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    if (!itemsByKey.has(getKey(item))) itemsByKey.set(getKey(item), item);
  }
  return [...itemsByKey.values()];
}
