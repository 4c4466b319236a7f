import { getModelAddress } from '../../domain/capabilities';
import { parseSettingKey } from '../../domain/settingKeys';
import type { LcProperty } from '../../mesh/messageParams';
import { ModelId } from '../../mesh/models';
import type { DevicePlan } from '../planner/DevicePlan';
import { listSceneCapturedSettings, OCCUPANCY_MODE_KEY } from '../planner/lightControl';
import type { DeviceLink } from '../sync/settingKind';
import { getPlannedLcLevels, type LcLevels, listLcLevels, writeLcLevels } from './lightState';

/** The planned properties that every scene of the light captures with the same value. */
function getSharedProperties(plan: DevicePlan): LcLevels {
  const sceneLevels = getPlannedLcLevels(plan);
  const properties: LcLevels = {};
  for (const [key, value] of listSceneCapturedSettings(plan)) {
    const [property] = parseSettingKey(key).args as LcProperty[];
    if (property && !(property in sceneLevels)) properties[property] = Number(value);
  }
  return properties;
}

export async function writeCapturedSettings(link: DeviceLink): Promise<void> {
  await writeLcLevels(link, {}, getSharedProperties(link.plan));
  await link.request({
    dst: getModelAddress(link.device, ModelId.lcServer),
    opcode: 'LIGHT_LC_OCCUPANCY_MODE_SET',
    params: { isEnabled: link.plan.settings.get(OCCUPANCY_MODE_KEY) === true },
  });
}

export async function holdsCapturedSettings({
  device,
  plan,
  request,
}: DeviceLink): Promise<boolean> {
  const dst = getModelAddress(device, ModelId.lcServer);
  for (const [property, value] of listLcLevels(getSharedProperties(plan))) {
    const reply = await request({ dst, opcode: 'LIGHT_LC_PROPERTY_GET', params: { property } });
    if (reply.params.value !== value) return false;
  }
  const reply = await request({ dst, opcode: 'LIGHT_LC_OCCUPANCY_MODE_GET', params: {} });
  return reply.params.isEnabled === plan.settings.get(OCCUPANCY_MODE_KEY);
}
