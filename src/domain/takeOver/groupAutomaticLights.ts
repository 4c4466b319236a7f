import type { Steps } from '../../runtime/steps';
import { allocateGroupAddresses } from '../addresses/allocation';
import { hasSensor, isLight } from '../devices/capabilities';
import { updateDevice } from '../edits/deviceEdits';
import { createGroup } from '../edits/groupEdits';
import { createUniqueName } from '../names';
import type { Device } from '../records/schemas';
import { getRecord } from '../records/selectors';
import { getMotionReach, listSensorDrivenIds } from './adoptSensorSettings';
import { listTakenDevices, type TakeOverSite, wasAutomatic } from './takeOverSite';

/** Sensor settings belong to a group, so the ungrouped lights that a motion sensor drives get one. */
export function* groupAutomaticLights(site: TakeOverSite): Steps<void> {
  const { draft, links, readings } = site;
  const motionLightIds = listSensorDrivenIds(site, 'motion');
  for (const sensor of listTakenDevices(site).filter((each) => hasSensor(each, 'motion'))) {
    yield;
    const drivenLights =
      getMotionReach(site, sensor, motionLightIds) === 'own'
        ? [sensor].filter(isLight)
        : links.listSensorSenders(sensor, 'motion').flatMap((each) => links.listDrivenLights(each));
    const lights = drivenLights
      .map(({ id }) => getRecord(draft.data, 'devices', id))
      .filter((light) => readings.has(light.id) && wasAutomatic(site, light));
    if (lights.length === 0 || lights.some(({ groupIds }) => groupIds.length > 0)) continue;
    const groupIds = [createSensorGroup(site, sensor)];
    draft.apply(lights.map(({ id }) => updateDevice(id, { groupIds })));
  }
}

/** Returns the group's ID, which is derived, so that two phones create one record. */
function createSensorGroup(site: TakeOverSite, sensor: Device): string {
  const { draft, installationId, random, timeMs } = site;
  const { addresses, changes } = allocateGroupAddresses(draft.data, installationId, random);
  const id = `${sensor.id}:group`;
  const existingNames = [...draft.data.groups.values()].map(({ name }) => name);
  const name = createUniqueName(sensor.name, existingNames);
  const group = { id, name, roomType: null, createdAt: timeMs, ...addresses };
  draft.apply([...changes, ...createGroup(draft.data, group)]);
  return id;
}
