import { isSceneStore, type SyncStep } from './syncSteps';

/** Averages of the simulation through one proxy, which forwards the replies of all devices in turn. */
const SCENE_STORE_S = 0.5;
const OTHER_STEP_S = 0.2;
const START_S = 3;

/** About how long the sync engine takes for `steps`, which may belong to any number of devices. */
export function estimateDurationS(steps: readonly SyncStep[]): number {
  const storeCount = steps.filter(isSceneStore).length;
  return START_S + storeCount * SCENE_STORE_S + (steps.length - storeCount) * OTHER_STEP_S;
}
