import { computed, untracked } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { estimateDurationS } from '../commissioning/sync/estimateDuration';
import { isSyncable } from '../commissioning/sync/SyncEngine';
import { isSceneStore, listSyncSteps } from '../commissioning/sync/syncSteps';
import type { ZoneContext } from '../commissioning/zoneContext';
import { replaceCalibrations } from '../domain/edits/calibrationEdits';
import { type CircadianDraft, saveCircadianProfile } from '../domain/edits/circadianEdits';
import { editMembers, type MemberEdit, updateGroup } from '../domain/edits/groupEdits';
import type { SceneEntry } from '../domain/edits/sceneEdits';
import { listTimerGroupIds, type TimerDraft } from '../domain/edits/timerEdits';
import { setWorkingHours } from '../domain/edits/workingHoursEdits';
import { RuleError } from '../domain/errors';
import { listGroupLights } from '../domain/planning/lightProfiles';
import { createDevicePlanner } from '../domain/planning/programSettings';
import { createZoneIndex } from '../domain/planning/zoneIndex';
import type { Calibration, Group, WorkingHours } from '../domain/records/schemas';
import type { ZoneChange, ZoneData } from '../domain/records/zoneData';
import { mapInSteps, runStepsSync, type Steps } from '../runtime/steps';

/** An unsaved edit. `id` is undefined for a new record. */
export type EditDraft =
  | { type: 'scene'; id?: string; entries: SceneEntry[] }
  | { type: 'timer'; id?: string; timer: TimerDraft }
  | { type: 'curve'; id: string; curve: CircadianDraft }
  | { type: 'calibration'; id: string; results: Record<string, Calibration> }
  | { type: 'workingHours'; id?: undefined; hours: WorkingHours }
  | { type: 'group'; id: string; fields: Partial<Group>; memberEdits?: MemberEdit[] };

export interface StoringEstimate {
  /** The lights that have scenes to store. */
  lightCount: number;
  durationS: number;
}

export interface StoringProgress extends StoringEstimate {
  /** All lights of their groups. */
  totalCount: number;
  /** False when each of those lights has failed. */
  canContinue: boolean;
}

const NEW_RECORD_ID = '00000000-0000-4000-8000-000000000000';

/** How long storing scenes in the lights takes, before an edit is saved and afterwards. */
export class StoringStore {
  private readonly hasStoringLight = computed(() => {
    const { sync } = this.engines;
    return sync.unsavedDeviceIds.some((id) => {
      const { status, pendingSteps } = sync.getProgress(id);
      return status === 'sending' && pendingSteps.some(isSceneStore);
    });
  });

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: Pick<LightingEngines, 'sync' | 'live'>,
  ) {}

  /** Whether settings are being sent to a light that has scenes to store. */
  get isRunning(): boolean {
    return this.hasStoringLight.get();
  }

  /** Null when the edit stores no scene, or would be refused. Takes time proportional to the zone. */
  estimateEdit(draft: EditDraft): StoringEstimate | null {
    try {
      return untracked(() => {
        const { changes, groupIds } = this.describeEdit(draft);
        const data = this.context.document.previewEdit(changes);
        return runStepsSync(this.estimateGroups(data, groupIds));
      });
    } catch (error) {
      if (error instanceof RuleError) return null;
      throw error;
    }
  }

  /** Of one group, or of the zone. Null when no light has a scene to store. */
  getProgress(groupId?: string): StoringProgress | null {
    const { sync, live } = this.engines;
    const { devices } = this.context.document.data;
    const candidates = groupId
      ? live.getMembers(groupId)
      : sync.unsavedDeviceIds.flatMap((id) => devices.get(id) ?? []);
    const lights = candidates.filter(({ id }) =>
      sync.getProgress(id).pendingSteps.some(isSceneStore),
    );
    if (lights.length === 0) return null;

    const progresses = lights.map(({ id }) => sync.getProgress(id));
    const groupIds = groupId ? [groupId] : lights.flatMap((light) => light.groupIds.slice(0, 1));
    const roomLights = listGroupLights(live.getIndex(), [...new Set(groupIds)]);
    return {
      lightCount: lights.length,
      totalCount: Math.max(lights.length, roomLights.length),
      durationS: estimateDurationS(
        progresses.flatMap(({ pendingSteps }) => pendingSteps),
        this.context.document,
      ),
      canContinue: progresses.some(({ status }) => status !== 'failed'),
    };
  }

  /** For the lights of `groupIds`, if the zone became `data`. Null when they would store no scene. */
  *estimateGroups(data: ZoneData, groupIds: string[]): Steps<StoringEstimate | null> {
    const { document, statuses } = this.context;
    const index = createZoneIndex(data);
    const planDevice = createDevicePlanner(index);
    const stepsByLight = yield* mapInSteps(
      listGroupLights(index, groupIds).filter(isSyncable),
      (light) => listSyncSteps(planDevice(light), statuses.get(light.id)),
    );
    const lightCount = stepsByLight.filter((steps) => steps.some(isSceneStore)).length;
    return lightCount > 0
      ? { lightCount, durationS: estimateDurationS(stepsByLight.flat(), document) }
      : null;
  }

  private describeEdit(draft: EditDraft): { changes: ZoneChange[]; groupIds: string[] } {
    const { data } = this.context.document;
    const id = draft.id ?? NEW_RECORD_ID;
    switch (draft.type) {
      case 'scene': {
        const usedNumbers = new Set([...data.scenes.values()].map((each) => each.sceneNumber));
        let sceneNumber = 1;
        while (usedNumbers.has(sceneNumber)) sceneNumber += 1;
        const scene = data.scenes.get(id) ?? { id, name: 'Draft', sceneNumber, createdAt: 0 };
        return {
          changes: [
            { type: 'put', collection: 'scenes', record: { ...scene, entries: draft.entries } },
          ],
          groupIds: draft.entries.map(({ groupId }) => groupId),
        };
      }
      case 'timer':
        return {
          changes: [{ type: 'put', collection: 'timers', record: { ...draft.timer, id } }],
          groupIds: listTimerGroupIds(data, draft.timer),
        };
      case 'curve':
        return { changes: saveCircadianProfile(data, id, draft.curve), groupIds: [id] };
      case 'calibration': {
        const index = this.engines.live.getIndex();
        return { changes: replaceCalibrations(index, id, draft.results), groupIds: [id] };
      }
      case 'workingHours':
        return { changes: setWorkingHours(data, draft.hours), groupIds: [...data.groups.keys()] };
      case 'group': {
        const deviceChanges = editMembers(data, id, draft.memberEdits ?? []);
        return { changes: [updateGroup(id, draft.fields), ...deviceChanges], groupIds: [id] };
      }
    }
  }
}
