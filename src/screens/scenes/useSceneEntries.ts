import { useEffect, useState } from 'react';
import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { isLit, type LightAppearance } from '../../ui/theme/lightColor';
import { NEUTRAL_CCT_K, toLightAppearance } from '../common/lightAppearance';
import { useZoneSession } from '../common/storeHooks';

const DEFAULT_LIGHT: LightAppearance = { level: 100, cctK: NEUTRAL_CCT_K };

export interface SceneEntriesDraft {
  entries: SceneEntry[];
  isPreviewEnabled: boolean;
  setPreviewEnabled: (isEnabled: boolean) => void;
  addGroups: (groupIds: string[]) => void;
  removeGroup: (groupId: string) => void;
  changeEntry: (entry: SceneEntry) => void;
  /** Resolves to the IDs of the groups in which no light answered. Their entries stay as they were. */
  copyCurrentLight: (groupIds: string[]) => Promise<string[]>;
}

/** The unsaved entries of a scene, and their preview on the lights, which ends on unmount. */
export function useSceneEntries(savedEntries: SceneEntry[]): SceneEntriesDraft {
  const { scenes, lights, data } = useZoneSession();
  const [editedEntries, setEditedEntries] = useState<SceneEntry[] | null>(null);
  const [isPreviewEnabled, setIsPreviewEnabled] = useState(true);
  useEffect(() => () => void scenes.endPreview(), [scenes]);

  const entries = (editedEntries ?? savedEntries).filter(({ groupId }) => data.groups.has(groupId));
  const updateEntries = (update: (current: SceneEntry[]) => SceneEntry[]): void =>
    setEditedEntries((current) => update(current ?? savedEntries));
  const replaceEntry = (next: SceneEntry): void =>
    updateEntries((current) =>
      current.map((entry) => (entry.groupId === next.groupId ? next : entry)),
    );
  const createEntry = (groupId: string): SceneEntry => {
    const light = toLightAppearance(lights.getLight({ type: 'group', id: groupId }));
    return { groupId, ...(isLit(light) ? light : DEFAULT_LIGHT) };
  };

  return {
    entries,
    isPreviewEnabled,
    setPreviewEnabled: (isEnabled) => {
      setIsPreviewEnabled(isEnabled);
      if (isEnabled) entries.forEach((entry) => scenes.previewEntry(entry));
      else void scenes.endPreview();
    },
    addGroups: (groupIds) => setEditedEntries([...entries, ...groupIds.map(createEntry)]),
    removeGroup: (groupId) => {
      setEditedEntries(entries.filter((entry) => entry.groupId !== groupId));
      void scenes.endPreview();
    },
    changeEntry: (entry) => {
      replaceEntry(entry);
      if (isPreviewEnabled) scenes.previewEntry(entry);
    },
    copyCurrentLight: async (groupIds) => {
      // During a preview the lights show the draft itself.
      await scenes.endPreview();
      const unansweredGroupIds: string[] = [];
      for (const groupId of groupIds) {
        const entry = await scenes.readCurrentEntry(groupId);
        if (entry) replaceEntry(entry);
        else unansweredGroupIds.push(groupId);
      }
      return unansweredGroupIds;
    },
  };
}
