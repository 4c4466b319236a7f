import { allocateGroupAddresses, listGroupAddresses } from '../addresses/allocation';
import { deleteBindings, putBinding } from '../edits/bindingEdits';
import { getFullSceneName } from '../edits/sceneEdits';
import {
  type KeypadRecall,
  listKeypadConflicts,
  listKeypadRecalls,
} from '../programs/keypadScenes';
import type { ZoneData } from '../records/zoneData';
import type { FindRepair } from './repairConflicts';

function getSwitchName(data: ZoneData, { binding }: KeypadRecall): string {
  return data.devices.get(binding.switchDeviceId)?.name ?? '';
}

/** A group keeps its address, and so does the first of two keypads. */
export const repairKeypadAddress: FindRepair = (data, { installationId, random }) => {
  const recalls = listKeypadRecalls(data);
  const groupAddresses = new Set([...data.groups.values()].flatMap(listGroupAddresses));
  const colliding = recalls.find(({ binding, address }) => {
    const owner = recalls.find((each) => each.address === address);
    return groupAddresses.has(address) || owner?.binding.switchDeviceId !== binding.switchDeviceId;
  });
  if (colliding === undefined) return null;
  const { addresses, changes } = allocateGroupAddresses(data, installationId, random);
  const moves = recalls
    .filter(({ binding }) => binding.switchDeviceId === colliding.binding.switchDeviceId)
    .filter(({ address }) => address === colliding.address)
    .map(({ binding, sceneNumber }) =>
      putBinding({ ...binding, fixedRecall: { sceneNumber, address: addresses.groupAddress } }),
    );
  return {
    conflicts: [{ kind: 'keypadAddress', name: getSwitchName(data, colliding) }],
    changes: [...changes, ...moves],
  };
};

/** A light holds one scene under a number. The binding with the lower ID stays, on every phone. */
export const repairKeypadNumber: FindRepair = (data) => {
  const [conflict] = listKeypadConflicts(data);
  if (conflict === undefined) return null;
  const { recall, other } = conflict;
  const [kept, cleared] = recall.binding.id < other.binding.id ? [recall, other] : [other, recall];
  return {
    conflicts: [
      {
        kind: 'keypadNumber',
        name: getSwitchName(data, cleared),
        sceneName: getFullSceneName(data, cleared.scene),
        otherName: getSwitchName(data, kept),
      },
    ],
    changes: deleteBindings([cleared.binding]),
  };
};
