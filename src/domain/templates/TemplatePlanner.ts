import { allocateGroupAddresses, allocateSceneNumber } from '../addresses/allocation';
import { saveCircadianProfile } from '../edits/circadianEdits';
import { deriveId, markPredefined } from '../edits/derivedRecords';
import { createGroup } from '../edits/groupEdits';
import { changeLinkedRooms } from '../edits/linkEdits';
import { createScene, editScene, listScenes, setDefaultScene } from '../edits/sceneEdits';
import { createTimer, editTimer } from '../edits/timerEdits';
import { getPreferredTurnOnMode } from '../edits/turnOnMode';
import type { RuleViolation } from '../errors';
import { findByName, normalizeNameForMatch } from '../names';
import { conformRoom, type EditContext } from '../profiles/conformRoom';
import { findRoomProfile, listProfileRooms } from '../profiles/describeRoom';
import {
  adoptItemIds,
  copyParts,
  findPart,
  listDifferingParts,
  isSettingKey,
  parseItemKey,
  type PartKey,
} from '../profiles/parts';
import {
  createProfile,
  type EditableZone,
  editProfile,
  findProfileByName,
  followProfile,
  isDescribedPart,
  linkRoom,
} from '../profiles/profileEdits';
import type { TimerSchedule } from '../programs/timerTimes';
import type { RoomDescription, Scene } from '../records/schemas';
import { getRecord, listRooms, listRows } from '../records/selectors';
import { isSameValue } from '../records/stamps';
import type { ZoneChange } from '../records/zoneData';
import {
  formatNamePath,
  type NamePath,
  type Template,
  type TemplateGroup,
  type TemplateProfile,
  type TemplateScene,
  type TemplateTimer,
} from './template';

export type TemplateItem =
  /**
   * Of the group `name`: `group` is its settings, `roomItems` its rows, own scenes and keypad layouts,
   * and `profileRoom` what it takes from its updated profile.
   */
  | {
      kind: 'profile' | 'profileRoom' | 'group' | 'roomItems' | 'links' | 'circadian' | 'scene';
      name: string;
    }
  /** `name` is the timer's group or scene. */
  | ({ kind: 'timer'; name: string } & TimerSchedule);

export type SkipReason =
  | { code: 'groupNotFound' }
  /** The zone has none of the scene's groups. */
  | { code: 'sceneGroupsNotFound' }
  | { code: 'sceneNotFound' }
  | { code: 'linkedRoomsNotFound' }
  | { code: 'noSceneNumber' }
  | { code: 'refused'; violation: RuleViolation };

export interface TemplateTarget extends EditableZone {
  readonly installationId: string;
}

export interface Task {
  item: TemplateItem;
  /** Reads the zone as the earlier tasks left it. */
  plan(): ZoneChange[] | SkipReason;
}

/** Lists the items of a template, each with the edit that brings it to the zone. */
export class TemplatePlanner {
  private readonly groupIdsByName: Map<string, string>;

  constructor(
    private readonly target: TemplateTarget,
    private readonly context: EditContext,
  ) {
    const rooms = listRooms(target.data);
    this.groupIdsByName = new Map(rooms.map(({ name, id }) => [normalizeNameForMatch(name), id]));
  }

  createMissingGroup(name: string): void {
    if (this.findGroupId(name) !== undefined) return;
    const { data, installationId } = this.target;
    const { addresses, changes } = allocateGroupAddresses(
      data,
      installationId,
      this.context.random,
    );
    const id = deriveId(['group', name], data.groups);
    const group = { id, name, roomType: null, createdAt: this.context.timeMs, ...addresses };
    this.target.commit([...changes, ...markPredefined(createGroup(data, group), id)]);
    this.groupIdsByName.set(normalizeNameForMatch(name), id);
  }

  listTasks({ profiles = [], groups, scenes, timers }: Template): Task[] {
    const timersByKey = new Map(
      timers.map((timer) => [JSON.stringify({ ...timer, enabled: undefined }), timer]),
    );
    return [
      ...profiles.flatMap((profile) => this.listProfileTasks(profile)),
      ...groups.flatMap((group) => this.listGroupTasks(group)),
      ...scenes.map((scene): Task => ({
        item: { kind: 'scene', name: scene.name },
        plan: () => this.planScene(scene),
      })),
      ...[...timersByKey.values()].map((timer): Task => ({
        item: {
          kind: 'timer',
          name: formatNamePath(timer.targetName),
          time: timer.time,
          sun: timer.sun,
          weekdays: timer.weekdays,
          months: timer.months,
        },
        plan: () => this.planTimer(timer),
      })),
    ];
  }

  /** A profile of the same name keeps the rows, scenes and layouts that the template lacks. Its rooms follow. */
  private listProfileTasks({ name, ...description }: TemplateProfile): Task[] {
    const { target, context } = this;
    const item = { kind: 'profile', name } as const;
    const existing = findProfileByName(target.data, name);
    if (existing === undefined) {
      const id = deriveId(['profile', name], target.data.profiles);
      const profile = { ...description, id, name, createdAt: context.timeMs };
      return [{ item, plan: () => markPredefined(createProfile(target.data, profile), id) }];
    }
    const source = adoptItemIds(description, existing);
    const keys = listDifferingParts(existing, source).filter((key) => isDescribedPart(source, key));
    const rooms = keys.length > 0 ? listProfileRooms(target.data, existing.id) : [];
    return [
      { item, plan: () => editProfile(existing, copyParts(existing, source, keys)) },
      ...rooms.map((room): Task => ({
        item: { kind: 'profileRoom', name: room.name },
        plan: () => followProfile(target.data, room.id, existing, context),
      })),
    ];
  }

  /**
   * A missing group is one skipped item, whatever it has. A template without a curve disables the
   * group's, which keeps its points.
   */
  private listGroupTasks(group: TemplateGroup): Task[] {
    const { name, circadian, items, linkedRoomNames } = group;
    const groupId = this.findGroupId(name);
    const item = { kind: 'group', name } as const;
    if (groupId === undefined) return [{ item, plan: () => ({ code: 'groupNotFound' }) }];
    const tasks: Task[] = [{ item, plan: () => this.planSettings(groupId, group) }];
    if (items) {
      tasks.push({ item: { kind: 'roomItems', name }, plan: () => this.planItems(groupId, group) });
    }
    if (linkedRoomNames) {
      const plan = (): ZoneChange[] | SkipReason => this.planLinks(groupId, linkedRoomNames);
      tasks.push({ item: { kind: 'links', name }, plan });
    }
    const ownCurve = this.target.data.circadian.get(groupId);
    const curve = circadian ?? (ownCurve?.enabled ? { ...ownCurve, enabled: false } : null);
    if (curve !== null) {
      const plan = (): ZoneChange[] => saveCircadianProfile(this.target.data, groupId, curve);
      tasks.push({ item: { kind: 'circadian', name }, plan });
    }
    return tasks;
  }

  /**
   * A default turn-on mode that equals the template's stays a default. A template without a room
   * type or a profile leaves the group's, and so does one of format 1 the settings that it lacks.
   */
  private planSettings(roomId: string, group: TemplateGroup): ZoneChange[] {
    const { data } = this.target;
    const room = getRecord(data, 'groups', roomId);
    const profile = group.profileName && findProfileByName(data, group.profileName);
    const roomType = profile ? group.roomType : (group.roomType ?? room.roomType);
    const description = { ...toDescription(group), roomType };
    const keepsTurnOnMode =
      !profile &&
      getPreferredTurnOnMode(room) === description.turnOnMode &&
      room.roomType === roomType;
    const isStated = (key: PartKey): boolean =>
      findPart(description, key) !== undefined ||
      (group.unsetSettings ?? []).some((each) => each === key);
    const takesPart = (key: PartKey): boolean =>
      isSettingKey(key) && isStated(key) && !(key === 'turnOnMode' && keepsTurnOnMode);
    return [
      ...(profile ? linkRoom(data, roomId, profile) : []),
      ...conformRoom(data, { roomId, description, takesPart }, this.context),
    ];
  }

  /** The room keeps the rows, scenes and keypad layouts that the template lacks. */
  private planItems(roomId: string, group: TemplateGroup): ZoneChange[] {
    const { data } = this.target;
    const profile = findRoomProfile(data, getRecord(data, 'groups', roomId));
    const description = profile
      ? adoptItemIds(toDescription(group), profile)
      : toDescription(group);
    const takesPart = (key: PartKey): boolean =>
      parseItemKey(key) !== null && isDescribedPart(description, key);
    return conformRoom(data, { roomId, description, takesPart }, this.context);
  }

  /** The room keeps the links that the template lacks. */
  private planLinks(roomId: string, linkedRoomNames: string[]): ZoneChange[] | SkipReason {
    const addedIds = linkedRoomNames.flatMap((name) => this.findGroupId(name) ?? []);
    if (addedIds.length === 0) return { code: 'linkedRoomsNotFound' };
    return changeLinkedRooms(this.target.data, roomId, { addedIds, removedIds: [] });
  }

  /** A scene of the same name keeps its entries for the groups that the template lacks. */
  private planScene({
    name,
    isDefault,
    entries: templateEntries,
  }: TemplateScene): ZoneChange[] | SkipReason {
    const { data, installationId } = this.target;
    const entries = templateEntries.flatMap(({ groupName, level, cctK }) => {
      const groupId = this.findGroupId(groupName);
      return groupId === undefined ? [] : { groupId, level, cctK };
    });
    if (entries.length === 0) return { code: 'sceneGroupsNotFound' };

    const existing = this.findScene(name);
    if (existing !== undefined) {
      const draft = { name: existing.name, entries: [...existing.entries, ...entries] };
      return [
        ...editScene(data, existing.id, draft),
        ...(isDefault ? setDefaultScene(data, existing.id) : []),
      ];
    }
    const { sceneNumber, changes } = allocateSceneNumber(data, installationId, this.context.random);
    const id = deriveId(['scene', name, templateEntries], data.scenes);
    const scene = { id, sceneNumber, name, entries, createdAt: this.context.timeMs };
    const entryIds = templateEntries.map(({ groupName }) => this.findGroupId(groupName));
    changes.push(...markPredefined(createScene(data, scene), id, { entryIds }));
    if (isDefault) changes.push({ type: 'updateZone', fields: { defaultSceneId: id } });
    return changes;
  }

  /** A timer with the same schedule and action, and one of the groups, gains the other groups. */
  private planTimer({
    targetType,
    targetName,
    otherGroupNames = [],
    ...fields
  }: TemplateTimer): ZoneChange[] | SkipReason {
    const { data } = this.target;
    const isScene = targetType === 'scene';
    const sceneId = isScene ? this.findScene(targetName)?.id : undefined;
    const groupIds = isScene
      ? []
      : [targetName, ...otherGroupNames].flatMap((name) => this.findGroupId(name) ?? []);
    const targetId = sceneId ?? groupIds[0];
    if (targetId === undefined) return { code: isScene ? 'sceneNotFound' : 'groupNotFound' };

    const { time, sun, weekdays, months, action, enabled } = fields;
    const existing = [...data.timers.values()].find(
      (timer) =>
        (isScene
          ? timer.sceneId === sceneId
          : groupIds.some((id) => timer.groupIds.includes(id))) &&
        isSameValue(timer.sun ?? timer.time, sun ?? time) &&
        timer.weekdays === weekdays &&
        timer.months === months &&
        timer.action === action,
    );
    if (existing !== undefined) {
      return editTimer(data, existing.id, {
        enabled,
        groupIds: [...existing.groupIds, ...groupIds],
      });
    }
    // The fields are in the order of format 1, so that every release derives one ID.
    const content = { time, weekdays, targetType, action, enabled, sun, months };
    const id = deriveId(['timer', targetId, content], data.timers);
    return markPredefined(createTimer(data, id, { ...fields, sceneId, groupIds }), id);
  }

  private findGroupId(path: NamePath): string | undefined {
    if (typeof path === 'string') return this.groupIdsByName.get(normalizeNameForMatch(path));
    const roomId = this.findGroupId(path[0]);
    return roomId && findByName(listRows(this.target.data, roomId), path[1])?.id;
  }

  private findScene(path: NamePath): Scene | undefined {
    const { data } = this.target;
    if (typeof path === 'string') return findByName(listScenes(data), path);
    const roomId = this.findGroupId(path[0]);
    return roomId === undefined ? undefined : findByName(listScenes(data, roomId), path[1]);
  }
}

function toDescription({ settings, roomType, turnOnRule, items }: TemplateGroup): RoomDescription {
  return { ...settings, roomType, turnOnRule, rows: [], scenes: [], keypads: [], ...items };
}
