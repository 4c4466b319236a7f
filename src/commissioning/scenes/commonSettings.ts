// The controller settings that every scene of a light captures with the same value. Another phone, or
// the recall of an outdated scene, may have changed them since the light confirmed them.
import { compareStructural } from 'mobx';

import { hasModel } from '../../domain/devices/capabilities';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { getPlannedLcLevels } from '../../domain/planning/sceneState';
import {
  type ControllerSettings,
  type LcProperties,
  listLcProperties,
} from '../../domain/settings/setting';
import { ignoreTimeout, MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { readTrim } from '../clients/lightnessRange';
import { getAfterHoursLcLevels } from '../lights/presentSettings';
import { getWalkTestTimesMs } from '../walkTest/walkTestTimes';

/** Null without sensor control. */
function getCommonSettings(plan: DevicePlan): ControllerSettings | null {
  const settings = plan.getControllerSettings();
  for (const [property] of listLcProperties(getPlannedLcLevels(plan)))
    delete settings?.properties[property];
  return settings;
}

/** Scene Recall would restore the times that another phone's walk test has written. */
function assertNoWalkTest(plan: DevicePlan, properties: LcProperties): void {
  for (const [property, timeMs] of listLcProperties(getWalkTestTimesMs(plan))) {
    if (properties[property] === timeMs && (plan.getLcProperty(property) ?? 0) > timeMs) {
      throw new MeshError('refused', `Scene Store would capture the ${property} of a walk test`);
    }
  }
}

/** For a light that stayed below `level`. Scene Store would capture a trim that the plan lacks. */
export async function assertNoLowerTrim(link: PlannedLink, level: number): Promise<void> {
  if (!hasModel(link.device, ModelId.lightnessSetupServer)) return;
  const trim = await ignoreTimeout(readTrim(link, 'trim'));
  if (trim && trim < level) {
    throw new MeshError('refused', `Scene Store would capture trim=${trim}, not level=${level}`);
  }
}

/** Writes those that differ from the plan, and returns whether there was one. */
export async function correctCommonSettings(link: PlannedLink): Promise<boolean> {
  const planned = getCommonSettings(link.plan);
  if (planned === null) return false;
  const properties = await lcClient.getProperties(link, planned.properties);
  const isOccupancyModeOn = await lcClient.getOccupancyMode(link);
  if (compareStructural({ properties, isOccupancyModeOn }, planned)) return false;
  assertNoWalkTest(link.plan, properties);
  await lcClient.setProperties(link, planned.properties, properties);
  await lcClient.setOccupancyMode(link, planned.isOccupancyModeOn);
  return true;
}

/** Like `correctCommonSettings`, but reads the others only if the timeout differs from the plan. */
export async function correctTimeout(link: PlannedLink): Promise<boolean> {
  const { plan } = link;
  if (!plan.isAutomatic) return false;
  const property = plan.countsTimeoutInProlong ? 'prolongTimeMs' : 'runTimeMs';
  const timeoutMs = await lcClient.getProperty(link, property);
  const validTimeoutsMs = [plan.getLcProperty(property), getAfterHoursLcLevels(plan)[property]];
  if (validTimeoutsMs.includes(timeoutMs)) return false;
  assertNoWalkTest(plan, { [property]: timeoutMs });
  return correctCommonSettings(link);
}

/** Returns whether LC Mode was on. A direct command does not end it in Telink firmware. */
export async function correctLcMode(link: PlannedLink): Promise<boolean> {
  const isEnabled = link.plan.has({ kind: 'lcMode' }) && (await lcClient.getMode(link));
  if (isEnabled) await lcClient.setMode(link, false);
  return isEnabled;
}
