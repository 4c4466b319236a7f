import { getModelAddress } from '../../domain/capabilities';
import { parseSettingKey } from '../../domain/settingKeys';
import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import type { DevicePlan } from '../planner/DevicePlan';
import { listSceneCapturedSettings, OCCUPANCY_MODE_KEY } from '../planner/lightControl';
import type { DeviceLink } from '../sync/settingKind';
import { getPlannedLcLevels, type LcLevels, listLcLevels, writeLcLevels } from './lightState';

/** The settings that every scene of an automatic light captures with the same value. */
export interface CapturedSettings {
  properties: LcLevels;
  isOccupancyModeOn: boolean;
}

export function getPlannedCapturedSettings(plan: DevicePlan): CapturedSettings {
  const sceneLevels = getPlannedLcLevels(plan);
  const properties: LcLevels = {};
  for (const [key, value] of listSceneCapturedSettings(plan)) {
    const [property] = parseSettingKey(key).args as LcProperty[];
    if (property && !(property in sceneLevels)) properties[property] = Number(value);
  }
  return { properties, isOccupancyModeOn: plan.settings.get(OCCUPANCY_MODE_KEY) === true };
}

export async function writeCapturedSettings(link: DeviceLink): Promise<void> {
  const { properties, isOccupancyModeOn } = getPlannedCapturedSettings(link.plan);
  await writeLcLevels(link, {}, properties);
  await link.request({
    dst: getModelAddress(link.device, ModelId.lcServer),
    opcode: 'LIGHT_LC_OCCUPANCY_MODE_SET',
    params: { isEnabled: isOccupancyModeOn },
  });
}

export async function readCapturedSettings({
  device,
  plan,
  request,
}: DeviceLink): Promise<CapturedSettings> {
  const dst = getModelAddress(device, ModelId.lcServer);
  const properties: LcLevels = {};
  for (const [property] of listLcLevels(getPlannedCapturedSettings(plan).properties)) {
    const reply = await request({ dst, opcode: 'LIGHT_LC_PROPERTY_GET', params: { property } });
    properties[property] = reply.params.value;
  }
  const reply = await request({ dst, opcode: 'LIGHT_LC_OCCUPANCY_MODE_GET', params: {} });
  return { properties, isOccupancyModeOn: reply.params.isEnabled };
}
