import { isSceneStore, type SyncStep } from './syncSteps';

/** Averages of the simulation through one proxy, which forwards the replies of all devices in turn. */
const SCENE_STORE_S = 0.5;
/** Each scene of a shared zone is read back. */
const SHARED_SCENE_STORE_S = 0.9;
const OTHER_STEP_S = 0.2;
const START_S = 3;

/** About how long the sync engine takes for `steps`, which may belong to any number of devices. */
export function estimateDurationS(
  steps: readonly SyncStep[],
  { isShared }: { isShared: boolean },
): number {
  const storeCount = steps.filter(isSceneStore).length;
  const storeS = isShared ? SHARED_SCENE_STORE_S : SCENE_STORE_S;
  return START_S + storeCount * storeS + (steps.length - storeCount) * OTHER_STEP_S;
}
