import { computed } from 'mobx';
import { useEffect, useMemo, useState } from 'react';
import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { listReachedLevels, listSceneLevelLimits } from '../../domain/planning/sceneLevels';
import { getRecord, getRoom, listRows } from '../../domain/records/selectors';
import { isLit, type LightAppearance } from '../../ui/theme/lightColor';
import { NEUTRAL_CCT_K, toLightAppearance } from '../common/lightAppearance';
import { useZoneSession } from '../common/storeHooks';

const DEFAULT_LIGHT: LightAppearance = { level: 100, cctK: NEUTRAL_CCT_K };

export interface SceneEntriesDraft {
  /** Set for a room's own scene. */
  roomId: string | undefined;
  entries: SceneEntry[];
  isEdited: boolean;
  /** The levels that the entry's lights reach after their trim and vacancy level, in ascending order. */
  listLevels: (entry: SceneEntry) => number[];
  isPreviewEnabled: boolean;
  setPreviewEnabled: (isEnabled: boolean) => void;
  addGroups: (groupIds: string[]) => void;
  removeGroup: (groupId: string) => void;
  changeEntry: (entry: SceneEntry) => void;
  /** Resolves to the IDs of the groups in which no light answered. Their entries stay as they were. */
  copyCurrentLight: (groupIds: string[]) => Promise<string[]>;
}

/** The unsaved entries of a scene, and their preview on the lights, which ends on unmount. */
export function useSceneEntries(savedEntries: SceneEntry[], roomId?: string): SceneEntriesDraft {
  const { scenes, lights, calibration, data, live } = useZoneSession();
  const [editedEntries, setEditedEntries] = useState<SceneEntry[] | null>(null);
  const [isPreviewEnabled, setIsPreviewEnabled] = useState(true);
  useEffect(() => () => void scenes.endPreview(), [scenes]);

  // It visits every light, so a slider move must not compute it.
  const limitsByGroup = useMemo(
    () =>
      computed(() => {
        const groupIds =
          roomId === undefined
            ? [...data.groups.keys()]
            : [roomId, ...listRows(data, roomId).map(({ id }) => id)];
        return new Map(groupIds.map((id) => [id, listSceneLevelLimits(live.getIndex(), id)]));
      }),
    [data, live, roomId],
  ).get();
  const listLevels = (entry: SceneEntry): number[] =>
    listReachedLevels(entry, limitsByGroup.get(entry.groupId) ?? []);
  // The lights apply their trim themselves, but a preview suspends their vacancy level.
  const previewEntry = (entry: SceneEntry): void =>
    scenes.previewEntry({ ...entry, level: entry.level || (listLevels(entry)[0] ?? 0) });

  const createEntry = (groupId: string): SceneEntry => {
    const displayed = lights.getLight({ type: 'group', id: groupId });
    const light = toLightAppearance(displayed);
    if (!isLit(light)) return { groupId, ...DEFAULT_LIGHT };
    // A scene's level includes daylight, which has dimmed the output of a regulating group.
    const isRegulating =
      displayed.control === 'automatic' &&
      calibration.listCalibrated(groupId).some(({ id }) => calibration.findActive(id));
    const level = isRegulating
      ? getRoom(data, getRecord(data, 'groups', groupId)).turnOnLevel
      : light.level;
    return { groupId, ...light, level };
  };
  // A room's new scene starts as the room is lit now.
  const [roomEntries] = useState(() => (roomId === undefined ? [] : [createEntry(roomId)]));
  const initialEntries = savedEntries.length > 0 ? savedEntries : roomEntries;

  const entries = (editedEntries ?? initialEntries).filter(({ groupId }) =>
    data.groups.has(groupId),
  );
  const updateEntries = (update: (current: SceneEntry[]) => SceneEntry[]): void =>
    setEditedEntries((current) => update(current ?? initialEntries));
  const replaceEntry = (next: SceneEntry): void =>
    updateEntries((current) =>
      current.map((entry) => (entry.groupId === next.groupId ? next : entry)),
    );

  return {
    roomId,
    entries,
    isEdited: editedEntries !== null,
    listLevels,
    isPreviewEnabled,
    setPreviewEnabled: (isEnabled) => {
      setIsPreviewEnabled(isEnabled);
      if (isEnabled) entries.forEach(previewEntry);
      else void scenes.endPreview();
    },
    addGroups: (groupIds) => {
      const addedEntries = groupIds.map((groupId) => {
        // A row starts at the level that it had from its room.
        const rowRoomId = data.groups.get(groupId)?.roomId;
        const roomEntry = entries.find((entry) => entry.groupId === rowRoomId);
        return roomEntry ? { ...roomEntry, groupId } : createEntry(groupId);
      });
      setEditedEntries([...entries, ...addedEntries]);
      if (isPreviewEnabled) addedEntries.forEach(previewEntry);
    },
    removeGroup: (groupId) => {
      setEditedEntries(entries.filter((entry) => entry.groupId !== groupId));
      void scenes.endPreview();
    },
    changeEntry: (entry) => {
      replaceEntry(entry);
      if (!isPreviewEnabled) return;
      // A row that is not previewed would show its room's level.
      const rowEntries = entries.filter(
        ({ groupId }) => data.groups.get(groupId)?.roomId === entry.groupId,
      );
      [entry, ...rowEntries].forEach(previewEntry);
    },
    copyCurrentLight: async (groupIds) => {
      // During a preview the lights show the draft itself.
      await scenes.endPreview();
      const unansweredGroupIds: string[] = [];
      for (const groupId of groupIds) {
        const entry = await scenes.readCurrentEntry(
          groupId,
          entries.map((each) => each.groupId),
        );
        if (entry) replaceEntry(entry);
        else unansweredGroupIds.push(groupId);
      }
      return unansweredGroupIds;
    },
  };
}
