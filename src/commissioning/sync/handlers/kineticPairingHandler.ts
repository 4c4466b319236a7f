import { getKineticSwitchId } from '../../../domain/records/schemas';
import type { SettingSubject } from '../../../domain/settings/setting';
import type { DeviceLink } from '../../clients/deviceLink';
import { enOceanClient } from '../../clients/enOceanClient';
import type { SettingHandler } from './settingHandler';

async function readIsPaired(
  link: DeviceLink,
  { elementAddress, switchAddress }: SettingSubject<'kineticPairing'>,
): Promise<boolean> {
  return (await enOceanClient.getSwitchAddress(link, elementAddress)) === switchAddress;
}

export const kineticPairingHandler: SettingHandler<'kineticPairing'> = {
  phase: 'property',
  /** Deletes first: a proxy that holds the same address would confirm Set and keep its old key. */
  async write(link, { elementAddress, switchAddress }) {
    const device = link.context.document.data.devices.get(getKineticSwitchId(switchAddress));
    // The switch was removed during this step, and the next one undoes the setting.
    if (!device?.kinetic) return;
    await enOceanClient.deleteSwitch(link, elementAddress);
    await enOceanClient.setSwitch(link, elementAddress, device.kinetic);
  },
  read: readIsPaired,
  /** Leaves a switch that another phone has paired since. */
  async undo(link, subject) {
    if (await readIsPaired(link, subject)) {
      await enOceanClient.deleteSwitch(link, subject.elementAddress);
    }
  },
  /** A model holds one switch, so the undone pairing may have displaced the planned one. */
  listAffectedByUndo: ({ plan }, { elementAddress }) =>
    plan.list('kineticPairing').filter((each) => each.elementAddress === elementAddress),
};
