import type { Setting } from '../../domain/settings/setting';
import { applyReadBack, listDifferences } from '../../domain/settings/settingState';
import type { PlannedLink } from '../clients/deviceLink';
import { getHandler } from './handlers/getHandler';
import { needsBinding } from './handlers/settingHandler';

/** Reads a planned setting, and stores it as confirmed or disputed. */
export async function verifySetting(link: PlannedLink, setting: Setting): Promise<void> {
  const { context, device, plan } = link;
  const handler = getHandler(setting);
  // A model whose key or binding is known to be lost would not answer.
  const isUnreadable =
    needsBinding(handler.phase) &&
    listDifferences(context.statuses.get(device.id).settings, plan).some(
      ({ setting: { kind } }) => kind === 'appKey' || kind === 'binding',
    );
  let deviceValue = isUnreadable ? null : await handler.read(link, setting);
  if (!isUnreadable && plan.isVolatile(setting)) deviceValue = setting.value;
  context.statuses.updateSettings(device.id, (states) =>
    applyReadBack(states, setting, deviceValue),
  );
}
