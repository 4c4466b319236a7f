import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { getLevelForLux } from '../../domain/planning/daylightRegulator';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import { findSensorControl } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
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
    return getLevelForLux(lux, targetLux);
  }
  return null;
}

/** The entry of a scene that shows what the group shows now. Null when no light has answered. */
export async function readCurrentEntry(
  context: ZoneContext,
  { live, lights, poller }: LightingEngines,
  groupId: string,
): Promise<SceneEntry | null> {
  const members = listGroupLights(live.getIndex(), [groupId]);
  await poller.refreshDevices(members.map(({ id }) => id));
  // Without a connection, the readings are those of earlier.
  if (context.transport.getConnectionState() !== 'connected') return null;
  live.updateSummaries();
  const { level, cctK } = lights.getLight({ type: 'group', id: groupId });
  if (level === null) return null;
  const regulatedLevel = await readRegulatedLevel(context, live, members);
  return { groupId, level: regulatedLevel ?? level, cctK: cctK ?? NEUTRAL_CCT_K };
}
