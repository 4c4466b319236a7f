import { z } from 'zod';

import { findDefaultScene, listScenes } from '../edits/sceneEdits';
import { listTimers } from '../edits/timerEdits';
import { joinDetails } from '../labels';
import { createUniqueName, nameSchema } from '../names';
import { describeRoom, findRoomProfile, indexRoomItems } from '../profiles/describeRoom';
import { listTimerTargets } from '../records/collections';
import {
  circadianProfileSchema,
  groupSchema,
  type Group,
  roomDescriptionSchema,
  type Scene,
  sceneSchema,
  sensorSettingsSchema,
  timerSchema,
  zoneSchema,
} from '../records/schemas';
import { listRooms } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';

const MAX_ITEM_COUNT = 2000;

/** The name of a room or of a zone's scene; or a room's name, and that of its row or own scene. */
const namePathSchema = nameSchema.or(z.tuple([nameSchema, nameSchema]));

const templateProfileSchema = roomDescriptionSchema.extend({ name: nameSchema });

const templateGroupSchema = z.object({
  name: nameSchema,
  roomType: groupSchema.shape.roomType,
  settings: sensorSettingsSchema,
  /** The optional settings that the room had not set. A group keeps one that is in neither field. */
  unsetSettings: z.array(sensorSettingsSchema.keyof()).optional(),
  circadian: circadianProfileSchema.omit({ id: true }).nullable(),
  /** Absent for a room with no row, own scene or keypad layout. */
  items: roomDescriptionSchema.pick({ rows: true, scenes: true, keypads: true }).optional(),
  profileName: nameSchema.optional(),
  linkedRoomNames: z.array(nameSchema).max(MAX_ITEM_COUNT).optional(),
  /** Only of a room with a profile, which it would otherwise differ from. */
  turnOnRule: roomDescriptionSchema.shape.turnOnRule,
});

const templateSceneSchema = z.object({
  name: nameSchema,
  isDefault: z.boolean(),
  entries: z.array(
    sceneSchema.shape.entries.element.omit({ groupId: true }).extend({ groupName: namePathSchema }),
  ),
});

const templateTimerSchema = timerSchema
  .omit({ id: true, sceneId: true, groupIds: true })
  .extend({
    targetType: z.enum(['group', 'scene']),
    targetName: namePathSchema,
    /** The groups of an on or off timer besides `targetName`. */
    otherGroupNames: z.array(namePathSchema).max(MAX_ITEM_COUNT).optional(),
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
  profiles: z.array(templateProfileSchema).max(MAX_ITEM_COUNT).optional(),
  groups: z.array(templateGroupSchema).max(MAX_ITEM_COUNT),
  scenes: z.array(templateSceneSchema).max(MAX_ITEM_COUNT),
  timers: z.array(templateTimerSchema).max(MAX_ITEM_COUNT),
});

export type Template = z.infer<typeof templateSchema>;
export type NamePath = z.infer<typeof namePathSchema>;
export type TemplateProfile = z.infer<typeof templateProfileSchema>;
export type TemplateGroup = z.infer<typeof templateGroupSchema>;
export type TemplateScene = z.infer<typeof templateSceneSchema>;
export type TemplateTimer = z.infer<typeof templateTimerSchema>;

export function createTemplate(
  data: ZoneData,
  header: Pick<Template, 'id' | 'name' | 'createdAt'>,
): Template {
  const profileNames = createUniqueNames([...data.profiles.values()]);
  const profiles = [...data.profiles.values()].map((profile) => ({
    ...profile,
    name: profileNames.get(profile.id),
  }));
  const groups = listRooms(data).map((room) => describeGroup(data, room, profileNames));

  const sceneNames = createUniqueNames(listScenes(data));
  const findPath = (record: Group | Scene | undefined): NamePath[] => {
    if (record === undefined) return [];
    if (record.roomId === undefined) return [sceneNames.get(record.id) ?? record.name];
    const room = data.groups.get(record.roomId);
    return room ? [[room.name, record.name]] : [];
  };
  const defaultScene = findDefaultScene(data);
  const scenes = listScenes(data).map((scene) => ({
    name: sceneNames.get(scene.id),
    isDefault: scene === defaultScene,
    entries: scene.entries.flatMap((entry) =>
      findPath(data.groups.get(entry.groupId)).map((groupName) => ({ ...entry, groupName })),
    ),
  }));

  const timers = listTimers(data).flatMap((timer) => {
    const [targetName, ...otherGroupNames] = listTimerTargets(timer).flatMap(({ collection, id }) =>
      findPath(collection === 'scenes' ? data.scenes.get(id) : data.groups.get(id)),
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
  return templateSchema.parse({
    ...header,
    ...(profiles.length > 0 && { profiles }),
    groups,
    scenes,
    timers,
  });
}

export function formatNamePath(path: NamePath): string {
  return typeof path === 'string' ? path : joinDetails(...path);
}

/** By ID. A template matches by name, but after a merge two scenes or profiles may have one name. */
function createUniqueNames(records: { id: string; name: string }[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const { id, name } of records) names.set(id, createUniqueName(name, names.values()));
  return names;
}

function describeGroup(
  data: ZoneData,
  room: Group,
  profileNames: Map<string, string>,
): TemplateGroup {
  const profile = findRoomProfile(data, room);
  const description = describeRoom(data, room.id, indexRoomItems(data, room.id, profile));
  const { rows, scenes, keypads, turnOnRule } = description;
  const linkedRoomNames = (room.linkedRoomIds ?? []).flatMap(
    (id) => data.groups.get(id)?.name ?? [],
  );
  return {
    name: room.name,
    roomType: room.roomType,
    settings: description,
    unsetSettings: sensorSettingsSchema.keyof().options.filter((key) => room[key] === undefined),
    circadian: data.circadian.get(room.id) ?? null,
    ...(rows.length + scenes.length + keypads.length > 0 && { items: { rows, scenes, keypads } }),
    ...(profile && { profileName: profileNames.get(profile.id), turnOnRule }),
    ...(linkedRoomNames.length > 0 && { linkedRoomNames }),
  };
}
