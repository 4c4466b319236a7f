// A recall restores every controller property, so a lit scene's level stays the turn-on level.
import { quantizeLevel } from '../devices/lightnessScale';
import { findSceneEntry, findSensedLevel, listGroupScenes } from '../programs/sceneProgram';
import type { Device, Scene } from '../records/schemas';
import { getStageLevels } from '../sensorBehaviour';
import { findSensorControl, type SensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/** A turn-on level that a scene has left in place of the group's own. */
export interface SceneLevel {
  level: number;
  /** Null unless exactly one of this zone's scenes has that level. */
  sceneName: string | null;
}

/** The property that holds the turn-on level. Undefined for a light in which no scene can change it. */
export function findTurnOnProperty(
  index: ZoneIndex,
  light: Device,
): 'runLevel' | 'runLux' | undefined {
  const sensorControl = findSensorControl(index, light);
  if (!light.node.isManaged || !sensorControl?.hasMotionInput || sensorControl.holdLevels) {
    return undefined;
  }
  if (listLitScenes(index, light).length === 0) return undefined;
  return sensorControl.targetLux === null ? 'runLevel' : 'runLux';
}

/** Returns null when `turnOnLevel`, as read from the light, is its group's own or its curve's. */
export function findSceneLevel(
  index: ZoneIndex,
  light: Device,
  turnOnLevel: number,
): SceneLevel | null {
  const sensorControl = findSensorControl(index, light);
  if (!sensorControl || !findTurnOnProperty(index, light)) return null;
  const isTurnOnLevel = (level: number): boolean =>
    getStoredLevel(light, sensorControl, level) === quantizeLevel(light.node, turnOnLevel);
  const { group } = sensorControl;
  if (isTurnOnLevel(group.turnOnLevel)) return null;
  if (group.afterHours && isTurnOnLevel(group.afterHours.turnOnLevel)) return null;

  const [match, ...otherMatches] = listLitScenes(index, light).filter(({ scene, level }) => {
    const sensedLevel =
      sensorControl.targetLux !== null && findSensedLevel(index.data, scene, light);
    return isTurnOnLevel(Math.round(sensedLevel || level));
  });
  const hasCurve = light.groupIds.some((id) => index.data.circadian.get(id)?.enabled);
  if (!match && hasCurve) return null;
  return {
    level: match ? getStoredLevel(light, sensorControl, match.level) : turnOnLevel,
    sceneName: match && otherMatches.length === 0 ? match.scene.name : null,
  };
}

export function describeSceneLevel({ level, sceneName }: SceneLevel): string {
  const subject = sceneName === null ? 'A scene' : `The scene “${sceneName}”`;
  return `${subject} has changed the turn-on level to ${level}%.`;
}

function getStoredLevel(light: Device, { group }: SensorControl, turnOnLevel: number): number {
  return quantizeLevel(light.node, getStageLevels({ ...group, turnOnLevel }).occupied);
}

function listLitScenes(index: ZoneIndex, light: Device): { scene: Scene; level: number }[] {
  return listGroupScenes(index, light.groupIds).flatMap((scene) => {
    const level = findSceneEntry(index.data, scene, light.groupIds)?.level ?? 0;
    return level > 0 ? { scene, level } : [];
  });
}
