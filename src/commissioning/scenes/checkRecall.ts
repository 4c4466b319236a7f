import { listGroupLights } from '../../domain/planning/lightProfiles';
import { getRecallNumber } from '../../domain/programs/keypadScenes';
import type { Device } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import { MeshError } from '../../mesh/errors';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { LightingEngines } from '../lights/engines';
import { canPoll, CONCURRENT_READ_LIMIT } from '../live/StateReader';
import { listStateRequests } from '../live/stateRequests';
import type { ZoneContext } from '../zoneContext';
import { holdsScene, listSceneGroupIds } from './recallScene';

const ANSWER_TIMEOUT_MS = 4000;

export interface RecallResult {
  lightCount: number;
  /** The lights that do not hold the scene, or do not answer. */
  missedLights: Device[];
}

/**
 * Call it after `recallScene`. Scene Get would prove nothing, since any change of a light's state ends
 * its current scene. Resolves to null when `signal` aborts or the connection ends.
 */
export async function checkRecall(
  context: ZoneContext,
  { sync, live }: LightingEngines,
  sceneId: string,
  signal: AbortSignal,
): Promise<RecallResult | null> {
  const index = live.getIndex();
  const scene = getRecord(index.data, 'scenes', sceneId);
  const sceneNumber = getRecallNumber(index.keypads, scene.sceneNumber);
  const lights = listGroupLights(index, listSceneGroupIds(scene)).filter(canPoll);
  const answeredIds = new Set<string>();
  let isComplete = true;
  await forEachConcurrently(lights, CONCURRENT_READ_LIMIT, async (light) => {
    const [request] = listStateRequests(index, live.getReachableDevice(light));
    if (request === undefined || !holdsScene(context, sync, light.id, sceneNumber)) return;
    try {
      await context.transport.request(request, { timeoutMs: ANSWER_TIMEOUT_MS, signal });
      answeredIds.add(light.id);
    } catch (error) {
      if (!(error instanceof MeshError)) throw error;
      if (error.code !== 'timeout') isComplete = false;
    }
  });
  const missedLights = lights.filter(({ id }) => !answeredIds.has(id));
  return isComplete ? { lightCount: lights.length, missedLights } : null;
}
