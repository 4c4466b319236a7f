// The controller settings that every scene of a light captures with the same value. Another phone, or
// the recall of an outdated scene, may have changed them since the light confirmed them.
import { compareStructural } from 'mobx';

import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { getPlannedLcLevels } from '../../domain/planning/sceneState';
import {
  type ControllerSettings,
  type LcProperties,
  listLcProperties,
} from '../../domain/settings/setting';
import { MeshError } from '../../mesh/errors';
import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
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
  return timeoutMs !== plan.getLcProperty(property) && correctCommonSettings(link);
}

/** Returns whether LC Mode was on. A direct command does not end it in Telink firmware. */
export async function correctLcMode(link: PlannedLink): Promise<boolean> {
  const isEnabled = link.plan.has({ kind: 'lcMode' }) && (await lcClient.getMode(link));
  if (isEnabled) await lcClient.setMode(link, false);
  return isEnabled;
}
