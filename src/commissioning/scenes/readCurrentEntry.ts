import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { getLevelForLux } from '../../domain/planning/daylightRegulator';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import { findSceneLevel } from '../../domain/planning/turnOnLevel';
import { findSensorControl } from '../../domain/planning/sensorControl';
import type { Device } from '../../domain/records/schemas';
import { listRows } from '../../domain/records/selectors';
import { createDeviceLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import type { LightingEngines } from '../lights/engines';
import type { LiveState } from '../live/LiveState';
import type { ZoneContext } from '../zoneContext';

/** For a group whose lights have no colour temperature. */
const NEUTRAL_CCT_K = 4000;

/** The level that a lit, regulating light holds with daylight included; null if there is none. */
async function readRegulatedLevel(
  context: ZoneContext,
  live: LiveState,
  lights: Device[],
): Promise<number | null> {
  for (const light of lights) {
    const targetLux = findSensorControl(live.getIndex(), light)?.targetLux;
    const { isAutomatic, level } = live.getDevice(light.id);
    if (!targetLux || !isAutomatic || !level) continue;
    const lux = await lcClient.getProperty(createDeviceLink(context, light), 'runLux');
    const sensedLevel = getLevelForLux(lux, targetLux);
    return findSceneLevel(live.getIndex(), light, sensedLevel)?.level ?? sensedLevel;
  }
  return null;
}

/**
 * The entry of a scene that shows what the group shows now. Null when no light has answered. A room's
 * leaves out the lights of its rows among `entryGroupIds`, unless that leaves none.
 */
export async function readCurrentEntry(
  context: ZoneContext,
  { live, poller }: LightingEngines,
  groupId: string,
  entryGroupIds: string[],
): Promise<SceneEntry | null> {
  const lights = listGroupLights(live.getIndex(), [groupId]);
  const rowIds = listRows(context.document.data, groupId)
    .map(({ id }) => id)
    .filter((id) => entryGroupIds.includes(id));
  const followers = lights.filter(({ groupIds }) => !groupIds.some((id) => rowIds.includes(id)));
  const members = followers.length > 0 ? followers : lights;
  await poller.refreshDevices(members.map(({ id }) => id));
  // Without a connection, the readings are those of earlier.
  if (context.transport.getConnectionState() !== 'connected') return null;
  const { level, cctK } = live.summarizeDevices(members);
  if (level === null) return null;
  const regulatedLevel = await readRegulatedLevel(context, live, members);
  return { groupId, level: regulatedLevel ?? level, cctK: cctK ?? NEUTRAL_CCT_K };
}
