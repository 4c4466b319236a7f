import { z } from 'zod';

import { findDefaultScene, listScenes } from '../edits/sceneEdits';
import { listTimers } from '../edits/timerEdits';
import { getPreferredTurnOnMode } from '../edits/turnOnMode';
import { createUniqueName, nameSchema } from '../names';
import { listTimerTargets } from '../records/collections';
import {
  circadianProfileSchema,
  groupSchema,
  sceneSchema,
  sensorSettingsSchema,
  timerSchema,
  zoneSchema,
} from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

const MAX_ITEM_COUNT = 2000;

const templateGroupSchema = z.object({
  name: nameSchema,
  roomType: groupSchema.shape.roomType,
  settings: sensorSettingsSchema,
  circadian: circadianProfileSchema.omit({ id: true }).nullable(),
});

const templateSceneSchema = z.object({
  name: nameSchema,
  isDefault: z.boolean(),
  entries: z.array(
    sceneSchema.shape.entries.element.omit({ groupId: true }).extend({ groupName: nameSchema }),
  ),
});

const templateTimerSchema = timerSchema
  .omit({ id: true, sceneId: true, groupIds: true })
  .extend({
    targetType: z.enum(['group', 'scene']),
    targetName: nameSchema,
    /** The groups of an on or off timer besides `targetName`. */
    otherGroupNames: z.array(nameSchema).max(MAX_ITEM_COUNT).optional(),
  })
  .refine((timer) => (timer.action === 'recall') === (timer.targetType === 'scene'), {
    path: ['action'],
    error: 'must be "recall" for a scene, and "on" or "off" for a group',
  });

/** The version of template files. Any new field raises it, and `DATA_FORMAT` too. */
export const TEMPLATE_FORMAT = 2;

/** Settings by group name. It holds no key, address or device, and no calibration. */
export const templateSchema = z.object({
  id: zoneSchema.shape.id,
  name: nameSchema,
  createdAt: zoneSchema.shape.createdAt,
  groups: z.array(templateGroupSchema).max(MAX_ITEM_COUNT),
  scenes: z.array(templateSceneSchema).max(MAX_ITEM_COUNT),
  timers: z.array(templateTimerSchema).max(MAX_ITEM_COUNT),
});

export type Template = z.infer<typeof templateSchema>;
export type TemplateGroup = z.infer<typeof templateGroupSchema>;
export type TemplateScene = z.infer<typeof templateSceneSchema>;
export type TemplateTimer = z.infer<typeof templateTimerSchema>;

export function createTemplate(
  data: ZoneData,
  header: Pick<Template, 'id' | 'name' | 'createdAt'>,
): Template {
  const groups = [...data.groups.values()].map((group) => ({
    name: group.name,
    roomType: group.roomType,
    settings: { ...group, turnOnMode: getPreferredTurnOnMode(group) },
    circadian: data.circadian.get(group.id) ?? null,
  }));

  // Scenes are matched by name, but a zone may have two of one name.
  const sceneNames = new Map<string, string>();
  const defaultScene = findDefaultScene(data);
  const scenes = listScenes(data).map((scene) => {
    const name = createUniqueName(scene.name, sceneNames.values());
    sceneNames.set(scene.id, name);
    const entries = scene.entries.flatMap((entry) => {
      const group = data.groups.get(entry.groupId);
      return group ? { ...entry, groupName: group.name } : [];
    });
    return { name, isDefault: scene === defaultScene, entries };
  });

  const timers = listTimers(data).flatMap((timer) => {
    const [targetName, ...otherGroupNames] = listTimerTargets(timer).flatMap(
      ({ collection, id }) =>
        (collection === 'scenes' ? sceneNames.get(id) : data.groups.get(id)?.name) ?? [],
    );
    if (targetName === undefined) return [];
    const targetType = timer.action === 'recall' ? 'scene' : 'group';
    return {
      ...timer,
      targetType,
      targetName,
      ...(otherGroupNames.length > 0 && { otherGroupNames }),
    };
  });

  // Parsing keeps only the fields that the schema names.
  return templateSchema.parse({ ...header, groups, scenes, timers });
}
