import { compareShallow, computed, type IComputedValue } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { LightPreview } from '../commissioning/lights/LightPreview';
import { checkRecall, type RecallResult } from '../commissioning/scenes/checkRecall';
import { isSceneShown } from '../commissioning/scenes/isSceneShown';
import { readCurrentEntry } from '../commissioning/scenes/readCurrentEntry';
import { listSceneGroupIds, recallScene } from '../commissioning/scenes/recallScene';
import { countSavedLights } from '../commissioning/sync/savedCounts';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import type { LightLimitations } from '../domain/devices/lightCapabilities';
import {
  compareScenesByAge,
  createNumberedScene,
  editScene,
  findDefaultScene,
  listScenes,
  type SceneDraft,
  type SceneEntry,
  setDefaultScene,
} from '../domain/edits/sceneEdits';
import { compareNames } from '../domain/names';
import { getGroupLimitations } from '../domain/planning/lightProfiles';
import { measureGroupUsage } from '../domain/planning/programCapacity';
import type { ProgramUsage } from '../domain/programs/capacity';
import { planScene } from '../domain/programs/sceneProgram';
import { deleteRecord } from '../domain/records/references';
import type { Scene } from '../domain/records/schemas';
import { listRooms } from '../domain/records/selectors';
import { groupBy } from '../runtime/groupBy';
import { createUuid } from '../runtime/random';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The scenes of the open zone. An edit that a rule refuses throws a `RuleError` and changes nothing. */
export class SceneStore {
  private readonly document: ZoneDocument;
  private readonly preview: LightPreview;
  private readonly sortedScenes = computed(() => listScenes(this.document.data), {
    equals: compareShallow,
  });
  private readonly scenesByRoom = computed(() =>
    groupBy(
      [...this.document.data.scenes.values()].sort(compareScenesByAge),
      (scene) => scene.roomId,
    ),
  );
  private readonly shownScenes = new Map<string, IComputedValue<Scene[]>>();
  private recallCheck = new AbortController();

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: LightingEngines,
  ) {
    this.document = context.document;
    this.preview = new LightPreview(context, engines.reservations, engines.lights);
  }

  /** The zone's scenes, without those of its rooms. Oldest first. */
  get list(): Scene[] {
    return this.sortedScenes.get();
  }

  /** The scenes that a button or a timer can recall: the zone's, then each room's by its name. */
  get recallableScenes(): Scene[] {
    const rooms = listRooms(this.document.data).sort((first, second) =>
      compareNames(first.name, second.name),
    );
    const scenesByRoom = this.scenesByRoom.get();
    return [...this.list, ...rooms.flatMap(({ id }) => scenesByRoom.get(id) ?? [])];
  }

  /** Null only when the zone has no scene of its own. */
  get defaultSceneId(): string | null {
    return findDefaultScene(this.document.data)?.id ?? null;
  }

  /** Oldest first. */
  listRoomScenes(roomId: string): Scene[] {
    return this.scenesByRoom.get().get(roomId) ?? [];
  }

  /** Those of the room's scenes that its lights show now. More than one only if they look alike. */
  listShownScenes(roomId: string): Scene[] {
    const scenes =
      this.shownScenes.get(roomId) ??
      computed(
        () =>
          this.listRoomScenes(roomId).filter((scene) =>
            isSceneShown(this.context, this.engines.live, scene),
          ),
        { equals: compareShallow },
      );
    this.shownScenes.set(roomId, scenes);
    return scenes.get();
  }

  getSavedCounts(scene: Scene): SyncCounts {
    const { sync, live } = this.engines;
    return countSavedLights(sync, live.getIndex(), listSceneGroupIds(scene), (profile) =>
      planScene(this.document.data, scene, profile),
    );
  }

  getLimitations(groupIds: string[]): LightLimitations {
    return getGroupLimitations(this.engines.live.getIndex(), groupIds);
  }

  getGroupCapacity(groupId: string): ProgramUsage {
    return measureGroupUsage(this.engines.live.getIndex(), groupId);
  }

  /** Returns the ID of the new scene, and ends the preview. With `roomId`, it is that room's own. */
  create(draft: SceneDraft & Pick<Scene, 'roomId'>): string {
    const { random, clock } = this.context;
    const { data, installationId } = this.document;
    const scene = { ...draft, id: createUuid(random), createdAt: clock.getTimeMs() };
    this.document.commit(createNumberedScene(data, scene, installationId, random));
    void this.endPreview();
    return scene.id;
  }

  /** Ends the preview. */
  edit(sceneId: string, draft: SceneDraft): void {
    this.document.commit(editScene(this.document.data, sceneId, draft));
    void this.endPreview();
  }

  delete(sceneId: string): void {
    this.document.commit(deleteRecord(this.document.data, 'scenes', sceneId));
  }

  setDefault(sceneId: string): void {
    this.document.commit(setDefaultScene(this.document.data, sceneId));
  }

  /** Rejects with a `MeshError` without a connection. */
  async recall(sceneId: string): Promise<void> {
    this.recallCheck.abort();
    this.recallCheck = new AbortController();
    await this.endPreview();
    await recallScene(this.context, this.engines, sceneId);
  }

  /** Finds the lights that `recall` has missed. A later recall or a disconnection makes it null. */
  checkRecall(sceneId: string): Promise<RecallResult | null> {
    return checkRecall(this.context, this.engines, sceneId, this.recallCheck.signal);
  }

  /** Shows the entry on the group's lights until `endPreview`. May be called for every slider move. */
  previewEntry({ groupId, level, cctK }: SceneEntry): void {
    void this.preview.showValue(groupId, { level, cctK });
  }

  endPreview(): Promise<void> {
    return this.preview.end();
  }

  /** Resolves to null when none of the group's lights has answered. */
  readCurrentEntry(groupId: string, entryGroupIds: string[] = []): Promise<SceneEntry | null> {
    return readCurrentEntry(this.context, this.engines, groupId, entryGroupIds);
  }
}
