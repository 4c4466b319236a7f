import { getModelAddress } from '../../domain/devices/capabilities';
import { getSettingKey } from '../../domain/settings/setting';
import { markUnknown } from '../../domain/settings/settingState';
import { ModelId } from '../../mesh/models';
import { bindModel } from '../clients/bindModel';
import type { DeviceLink } from '../clients/deviceLink';

/**
 * Call it before Scene Store or Scene Delete: the plan unbinds the model in a light that a keypad
 * reaches. The binding is stored as unknown first, so the sync engine ends it, after a crash too.
 */
export async function bindSceneSetupServer(link: DeviceLink): Promise<void> {
  const { context, device } = link;
  const modelId = ModelId.sceneSetupServer;
  const elementAddress = getModelAddress(device, modelId);
  const subject = { kind: 'binding', elementAddress, modelId } as const;
  const state = context.statuses.get(device.id).settings.get(getSettingKey(subject));
  if (state?.state === 'confirmed' && state.setting.value === true) return;
  context.statuses.updateSettings(device.id, (states) => markUnknown(states, [subject]));
  await bindModel(link, elementAddress, modelId);
}
