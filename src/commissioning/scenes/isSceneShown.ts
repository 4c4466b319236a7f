import { canRecall } from '../../domain/devices/lightCapabilities';
import { quantizeLevel } from '../../domain/devices/lightnessScale';
import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { getStandbyLevel } from '../../domain/planning/lightControl';
import { createLightProfile, listGroupLights } from '../../domain/planning/lightProfiles';
import { findSensorControl } from '../../domain/planning/sensorControl';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { findSceneEntry, findSensedLevel } from '../../domain/programs/sceneProgram';
import type { Device, Scene } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { applyTrims } from '../../domain/sensorBehaviour';
import { CCT_TOLERANCE_K } from '../clients/lightClient';
import type { LiveReadings } from '../live/liveReadings';
import type { LiveState } from '../live/LiveState';
import { canPoll } from '../live/StateReader';
import type { ZoneContext } from '../zoneContext';
import { listSceneGroupIds } from './recallScene';

function isEntryShown(
  index: ZoneIndex,
  light: Device,
  { level, cctK, isAutomatic, turnOnLevel }: LiveReadings,
  entry: SceneEntry & { sensedLevel: number | undefined },
): boolean {
  if (level === null) return false;
  const sensorControl = isAutomatic ? findSensorControl(index, light) : undefined;
  const standbyLevel = sensorControl
    ? quantizeLevel(light.node, getStandbyLevel(sensorControl))
    : 0;
  if (entry.level === 0) return level === 0 || level === standbyLevel;
  if (level === 0) return false;
  const profile = createLightProfile(index, light);
  if (!profile.canDim || !canRecall(profile)) return true;

  // Daylight changes the output of a regulating light, whose scene sets the level to hold.
  const isRegulating = Boolean(sensorControl?.targetLux) && level !== standbyLevel;
  const expectedLevel = applyTrims(entry.level, findPrimaryGroup(index.data, light));
  const hasLevel = isRegulating
    ? turnOnLevel === Math.round(entry.sensedLevel ?? expectedLevel)
    : level === quantizeLevel(light.node, expectedLevel);
  return hasLevel && (cctK === null || Math.abs(cctK - entry.cctK) <= CCT_TOLERANCE_K);
}

/**
 * Whether the scene's lights report its levels and colours, whoever recalled it. Lights that do not
 * respond are left out. Scene Get cannot tell, since a timeout ends a light's current scene.
 */
export function isSceneShown({ statuses }: ZoneContext, live: LiveState, scene: Scene): boolean {
  const index = live.getIndex();
  const lights = listGroupLights(index, listSceneGroupIds(scene)).filter(
    (light) => canPoll(light) && live.getDevice(light.id).isOnline !== false,
  );
  return (
    lights.length > 0 &&
    lights.every((light) => {
      const entry = findSceneEntry(index.data, scene, light.groupIds);
      if (entry === undefined) return false;
      const { minCctK = 0, maxCctK = Infinity } = statuses.get(light.id);
      const cctK = Math.max(minCctK, Math.min(entry.cctK, maxCctK));
      const sensedLevel = findSensedLevel(index.data, scene, light);
      return isEntryShown(index, light, live.getDevice(light.id), { ...entry, cctK, sensedLevel });
    })
  );
}
