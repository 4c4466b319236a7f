import type { Setting } from '../../domain/settings/setting';
import { applyReadBack, hasLostBinding, listDifferences } from '../../domain/settings/settingState';
import type { PlannedLink } from '../clients/deviceLink';
import { getHandler } from './handlers/getHandler';
import { needsBinding } from './handlers/settingHandler';

/** Reads a planned setting, and stores it as confirmed or disputed. */
export async function verifySetting(link: PlannedLink, setting: Setting): Promise<void> {
  const { context, device, plan } = link;
  const handler = getHandler(setting);
  const isUnreadable =
    needsBinding(handler.phase) &&
    hasLostBinding(listDifferences(context.statuses.get(device.id).settings, plan));
  let deviceValue = isUnreadable ? null : await handler.read(link, setting);
  if (!isUnreadable && plan.isVolatile(setting)) deviceValue = setting.value;
  context.statuses.updateSettings(device.id, (states) =>
    applyReadBack(states, setting, deviceValue),
  );
}
