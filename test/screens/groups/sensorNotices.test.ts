import { getRecord } from '../../../src/domain/records/selectors';
import { listSensorNotices } from '../../../src/screens/groups/sensorNotices';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createCommissionedGroup } from '../../support/commissionedGroup';

async function createOffice(kinds: NodeKind[], nodeOptions = {}) {
  const { phone, groupId } = await createCommissionedGroup(kinds, { nodeOptions });
  const { live, data, groups } = phone.session;
  const listNotices = (id = groupId) =>
    listSensorNotices(live.getIndex(), getRecord(data, 'groups', id));
  return { groups, groupId, listNotices };
}

it('has no notice when every light follows the diagram', async () => {
  const { listNotices } = await createOffice(['fixture', 'fixtureWithoutSensor']);

  expect(listNotices()).toEqual([]);
});

it('says that a group without a sensor does not switch by itself', async () => {
  const { listNotices } = await createOffice(['fixtureWithoutSensor']);

  expect(listNotices()).toEqual([expect.stringContaining('No motion sensor')]);
});

it('counts the lights without a controller', async () => {
  const { listNotices } = await createOffice(['fixture', 'oneElementFixture']);

  expect(listNotices()).toEqual([expect.stringContaining('1 light has no automatic control')]);
});

it('counts the lights of an independent group that have no sensor', async () => {
  const { groups, groupId, listNotices } = await createOffice(['fixture', 'fixtureWithoutSensor']);

  groups.updateSensorSettings(groupId, { mode: 'independent' });

  expect(listNotices()).toEqual([expect.stringContaining('1 light has no sensor to follow')]);
});

it('counts the lights that have no manual-on', async () => {
  const { groups, groupId, listNotices } = await createOffice(['twoElementFixture', 'nlcDimmer'], {
    firmware: 'telink',
  });

  groups.updateSensorSettings(groupId, { turnOnMode: 'manual' });

  expect(listNotices()).toEqual([expect.stringContaining('1 light has no manual-on')]);
});

it('names the group that sets the behaviour of a shared light', async () => {
  const { groups, groupId, listNotices } = await createOffice(['fixture']);
  const floorId = groups.create('Whole floor');

  groups.changeMembers(floorId, {
    addedIds: groups.getMembers(groupId).map(({ id }) => id),
    removedIds: [],
  });

  expect(listNotices(floorId)).toEqual(['1 light follows the sensor settings of Office.']);
});

it('says once that a Telink light has no timeout while its motion trigger is disabled', async () => {
  const { groups, groupId, listNotices } = await createOffice(
    ['twoElementFixture', 'ceilingSensor'],
    {
      firmware: 'telink',
    },
  );
  const [light] = groups.getMembers(groupId);

  groups.saveSensorForm(groupId, {}, [{ deviceId: light.id, disableMotion: true }]);

  expect(listNotices()).toEqual([expect.stringContaining('1 light has no timeout')]);
});
