import type { LightingEngines } from '../commissioning/lights/engines';
import { listOwnLights } from '../domain/planning/lightProfiles';
import { getPlannedLcLevels } from '../domain/planning/sceneState';
import { findSceneLevel, type SceneLevel } from '../domain/planning/turnOnLevel';
import type { Device } from '../domain/records/schemas';
import { listLcProperties } from '../domain/settings/setting';

/** The turn-on levels that scenes have left in the lights, whoever recalled them. */
export class SceneLevelStore {
  constructor(private readonly engines: Pick<LightingEngines, 'live' | 'sync'>) {}

  /** The highest such level in the group. Null when each light that has reported has the group's own. */
  find(groupId: string): SceneLevel | null {
    const levels = this.listLights(groupId).flatMap((light) => this.findInLight(light) ?? []);
    return levels.sort((first, second) => second.level - first.level)[0] ?? null;
  }

  /** Writes the group's own levels again, also to the lights that have not reported yet. */
  restore(groupId: string): void {
    const { sync } = this.engines;
    for (const { id } of this.listLights(groupId)) {
      const plan = sync.getPlan(id);
      if (!plan || plan.holdLevels) continue;
      const subjects = listLcProperties(getPlannedLcLevels(plan)).map(
        ([property]) => ({ kind: 'lcProperty', property }) as const,
      );
      sync.invalidate(id, subjects);
    }
  }

  private findInLight(light: Device): SceneLevel | null {
    const { live, sync } = this.engines;
    const { turnOnLevel } = live.getDevice(light.id);
    const sceneLevel =
      turnOnLevel === null ? null : findSceneLevel(live.getIndex(), light, turnOnLevel);
    if (sceneLevel === null) return null;
    // Storing scenes and writing a new level both pass through other levels.
    const { status } = sync.getProgress(light.id);
    return status === 'waiting' || status === 'sending' ? null : sceneLevel;
  }

  private listLights(groupId: string): Device[] {
    return listOwnLights(this.engines.live.getIndex(), groupId);
  }
}
