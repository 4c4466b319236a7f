import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '../../runtime/random';
import type { Steps } from '../../runtime/steps';
import {
  allocateGroupAddresses,
  allocateSceneNumber,
  AllocationError,
} from '../addresses/allocation';
import { saveCircadianProfile } from '../edits/circadianEdits';
import { createGroup, updateGroup } from '../edits/groupEdits';
import { createScene, editScene, listScenes, setDefaultScene } from '../edits/sceneEdits';
import { createTimer, editTimer } from '../edits/timerEdits';
import { getPreferredTurnOnMode, requestTurnOnMode } from '../edits/turnOnMode';
import { RuleError, type RuleViolation } from '../errors';
import { normalizeNameForMatch } from '../names';
import { createZoneIndex, type ZoneIndex } from '../planning/zoneIndex';
import type { TimerSchedule } from '../programs/timerTimes';
import type { Scene } from '../records/schemas';
import { getRecord } from '../records/selectors';
import { isSameValue } from '../records/stamps';
import type { Predefined, ZoneChange, ZoneData } from '../records/zoneData';
import type { Template, TemplateGroup, TemplateScene, TemplateTimer } from './template';

const ID_BYTE_COUNT = 16;

export type TemplateItem =
  /** `group` is a group's sensor settings, and `circadian` the curve of the group `name`. */
  | { kind: 'group' | 'circadian' | 'scene'; name: string }
  /** `name` is the timer's group or scene. */
  | ({ kind: 'timer'; name: string } & TimerSchedule);

export type SkipReason =
  | { code: 'groupNotFound' }
  /** The zone has none of the scene's groups. */
  | { code: 'sceneGroupsNotFound' }
  | { code: 'sceneNotFound' }
  | { code: 'noSceneNumber' }
  | { code: 'refused'; violation: RuleViolation };

export interface TemplateSummary {
  /** `hasChanged` is false for an item that the zone already had. */
  applied: (TemplateItem & { hasChanged: boolean })[];
  skipped: (TemplateItem & { reason: SkipReason })[];
}

export interface TemplateTarget {
  readonly data: ZoneData;
  readonly installationId: string;
  commit(changes: ZoneChange[]): void;
}

export interface TemplateOptions {
  random: RandomSource;
  timeMs: number;
  /** Creates the groups that the zone lacks, instead of skipping them. */
  createsGroups?: boolean;
}

interface Task {
  item: TemplateItem;
  /** Reads the zone as the earlier tasks left it. */
  plan(): ZoneChange[] | SkipReason;
}

/** Commits each item by itself, so that one that does not fit the fixtures blocks no other. */
export function* applyTemplate(
  template: Template,
  target: TemplateTarget,
  { random, timeMs, createsGroups }: TemplateOptions,
): Steps<TemplateSummary> {
  const planner = new TemplatePlanner(target, random, timeMs);
  for (const { name } of createsGroups ? template.groups : []) {
    planner.createMissingGroup(name);
    yield;
  }
  const summary: TemplateSummary = { applied: [], skipped: [] };
  let tasks = planner.listTasks(template);

  // A later item can free the capacity that an earlier one lacked. Trying again until nothing changes
  // leaves nothing for a second application to do.
  for (let hasZoneChanged = true; hasZoneChanged;) {
    hasZoneChanged = false;
    summary.skipped = [];
    const skippedTasks: Task[] = [];
    for (const task of tasks) {
      const { revision } = target.data.zone;
      const reason = runTask(task, target);
      const hasChanged = target.data.zone.revision !== revision;
      hasZoneChanged ||= hasChanged;
      if (reason === null) {
        summary.applied.push({ ...task.item, hasChanged });
      } else {
        summary.skipped.push({ ...task.item, reason });
        skippedTasks.push(task);
      }
      yield;
    }
    tasks = skippedTasks;
  }
  return summary;
}

function runTask(task: Task, target: TemplateTarget): SkipReason | null {
  try {
    const result = task.plan();
    if (!Array.isArray(result)) return result;
    target.commit(result);
    return null;
  } catch (error) {
    if (error instanceof RuleError) return { code: 'refused', violation: error.violation };
    if (error instanceof AllocationError) return { code: 'noSceneNumber' };
    throw error;
  }
}

/**
 * Derived from `content`, so that two phones that apply one template create one record. An ID that
 * a live record has, such as a scene that was renamed since, is passed over.
 */
function deriveId(content: unknown[], liveRecords: ReadonlyMap<string, unknown>): string {
  for (let attemptIndex = 0; ; attemptIndex++) {
    const hash = sha256(utf8ToBytes(JSON.stringify([...content, attemptIndex])));
    const id = bytesToHex(hash.subarray(0, ID_BYTE_COUNT));
    if (!liveRecords.has(id)) return id;
  }
}

function markPredefined(changes: ZoneChange[], predefined: Predefined = {}): ZoneChange[] {
  return changes.map((change) => (change.type === 'put' ? { ...change, predefined } : change));
}

class TemplatePlanner {
  private readonly groupIdsByName: Map<string, string>;
  /** Only for its buttons and members, which no template changes. */
  private readonly index: ZoneIndex;

  constructor(
    private readonly target: TemplateTarget,
    private readonly random: RandomSource,
    private readonly timeMs: number,
  ) {
    this.index = createZoneIndex(target.data);
    const groups = [...target.data.groups.values()];
    this.groupIdsByName = new Map(groups.map(({ name, id }) => [normalizeNameForMatch(name), id]));
  }

  createMissingGroup(name: string): void {
    if (this.findGroupId(name) !== undefined) return;
    const { data, installationId } = this.target;
    const { addresses, changes } = allocateGroupAddresses(data, installationId, this.random);
    const id = deriveId(['group', name], data.groups);
    const group = { id, name, roomType: null, createdAt: this.timeMs, ...addresses };
    this.target.commit([...changes, ...markPredefined(createGroup(data, group))]);
    this.groupIdsByName.set(normalizeNameForMatch(name), id);
  }

  listTasks({ groups, scenes, timers }: Template): Task[] {
    const timersByKey = new Map(
      timers.map((timer) => [JSON.stringify({ ...timer, enabled: undefined }), timer]),
    );
    return [
      ...groups.flatMap((group) => this.listGroupTasks(group)),
      ...scenes.map((scene): Task => ({
        item: { kind: 'scene', name: scene.name },
        plan: () => this.planScene(scene),
      })),
      ...[...timersByKey.values()].map((timer): Task => ({
        item: {
          kind: 'timer',
          name: timer.targetName,
          time: timer.time,
          sun: timer.sun,
          weekdays: timer.weekdays,
          months: timer.months,
        },
        plan: () => this.planTimer(timer),
      })),
    ];
  }

  /**
   * A missing group is one skipped item, with or without a circadian curve. A template without a
   * curve disables the group's, which keeps its points.
   */
  private listGroupTasks({ name, roomType, settings, circadian }: TemplateGroup): Task[] {
    const groupId = this.findGroupId(name);
    const item = { kind: 'group', name } as const;
    if (groupId === undefined) return [{ item, plan: () => ({ code: 'groupNotFound' }) }];
    const settingsTask = { item, plan: () => this.planSettings(groupId, { settings, roomType }) };
    const ownCurve = this.target.data.circadian.get(groupId);
    const curve = circadian ?? (ownCurve?.enabled ? { ...ownCurve, enabled: false } : null);
    if (curve === null) return [settingsTask];
    const plan = (): ZoneChange[] => saveCircadianProfile(this.target.data, groupId, curve);
    return [settingsTask, { item: { kind: 'circadian', name }, plan }];
  }

  /**
   * A default turn-on mode that equals the template's stays a default. A template without a room
   * type leaves the group's.
   */
  private planSettings(
    groupId: string,
    {
      settings: { turnOnMode, ...settings },
      roomType: templateRoomType,
    }: Pick<TemplateGroup, 'settings' | 'roomType'>,
  ): ZoneChange[] {
    const { data } = this.target;
    const group = getRecord(data, 'groups', groupId);
    const roomType = templateRoomType ?? group.roomType;
    const isUnchanged = getPreferredTurnOnMode(group) === turnOnMode && group.roomType === roomType;
    const turnOnFields = isUnchanged ? {} : requestTurnOnMode(this.index, groupId, turnOnMode);
    return [updateGroup(groupId, { ...settings, roomType, ...turnOnFields })];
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
    const { sceneNumber, changes } = allocateSceneNumber(data, installationId, this.random);
    const id = deriveId(['scene', name, templateEntries], data.scenes);
    const scene = { id, sceneNumber, name, entries, createdAt: this.timeMs };
    const entryIds = templateEntries.map(({ groupName }) => this.findGroupId(groupName));
    changes.push(...markPredefined(createScene(data, scene), { entryIds }));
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
    return markPredefined(createTimer(data, id, { ...fields, sceneId, groupIds }));
  }

  private findGroupId(name: string): string | undefined {
    return this.groupIdsByName.get(normalizeNameForMatch(name));
  }

  private findScene(name: string): Scene | undefined {
    const key = normalizeNameForMatch(name);
    return listScenes(this.target.data).find((scene) => normalizeNameForMatch(scene.name) === key);
  }
}
