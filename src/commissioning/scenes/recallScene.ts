import { canRecall } from '../../domain/devices/lightCapabilities';
import { createLightProfile, listGroupLights } from '../../domain/planning/lightProfiles';
import { listRecallGroups } from '../../domain/planning/sceneRecall';
import { hasEqualOutput } from '../../domain/planning/sceneState';
import { getRecallNumber } from '../../domain/programs/keypadScenes';
import { findSceneEntry } from '../../domain/programs/sceneProgram';
import type { Scene } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import { waitFor } from '../../runtime/clock';
import type { LightingEngines } from '../lights/engines';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { applyDarkStandby } from './applyDarkStandby';

const RECALL_FADE_MS = 500;
/** A recall is unacknowledged, so it is repeated for the lights that missed it. */
const TRANSMISSION_COUNT = 3;
const REPEAT_INTERVAL_MS = 200;

export function listSceneGroupIds(scene: Scene): string[] {
  return scene.entries.map((entry) => entry.groupId);
}

/** Whether the light has the scene's level and colour, or is storing and applies a recall afterwards. */
export function holdsScene(
  { statuses }: ZoneContext,
  sync: SyncEngine,
  lightId: string,
  sceneNumber: number,
): boolean {
  const subject = { kind: 'scene', sceneNumber } as const;
  const { settings, pendingRestore } = statuses.get(lightId);
  const stored = getLastKnownSettings(settings).getValue(subject);
  const planned = sync.getPlan(lightId)?.getValue(subject);
  return hasEqualOutput(stored, planned) || Boolean(pendingRestore && planned);
}

/** Resolves once the recall has been sent. Rejects with a `MeshError` without a connection. */
export async function recallScene(
  context: ZoneContext,
  { sync, live, lights, poller }: LightingEngines,
  sceneId: string,
): Promise<void> {
  const { document, transport, clock, operations } = context;
  const getScene = (): Scene => getRecord(document.data, 'scenes', sceneId);
  const getNumber = (): number => getRecallNumber(live.getIndex().keypads, getScene().sceneNumber);
  const members = listGroupLights(live.getIndex(), listSceneGroupIds(getScene()));
  const deviceIds = members.map(({ id }) => id);
  lights.cancelCommands(deviceIds);

  // The number may change while the scene is stored.
  const storingIds = deviceIds.filter(
    (id) => !holdsScene(context, sync, id, getNumber()) && live.getDevice(id).isOnline !== false,
  );
  await sync.waitForDevices(storingIds);

  const scene = getScene();
  const params = { sceneNumber: getNumber(), transitionMs: RECALL_FADE_MS };
  const groups = listRecallGroups(document.data, scene);
  for (let count = 0; count < TRANSMISSION_COUNT; count++) {
    if (count > 0) await waitFor(clock, REPEAT_INTERVAL_MS);
    for (const { groupAddress: dst } of groups) {
      await transport.send({ dst, opcode: 'SCENE_RECALL', params }, { priority: 'live' });
    }
    operations.sentCommands.emit({ deviceIds, command: { opcode: 'SCENE_RECALL', params } });
  }

  for (const light of members) {
    const entry = findSceneEntry(document.data, scene, light.groupIds);
    if (!entry) continue;
    const profile = createLightProfile(live.getIndex(), light);
    const target = { type: 'device', id: light.id } as const;
    if (!canRecall(profile)) {
      lights.setOn(target, entry.level > 0);
    } else if (!profile.canStoreScenes) {
      lights.setCct(target, entry.cctK);
      lights.setLevel(target, entry.level);
    }
  }
  void applyDarkStandby(context, sync, members, params.sceneNumber).then(() =>
    poller.refreshDevices(deviceIds),
  );
}
