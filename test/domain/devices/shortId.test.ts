import { createShortId, getShortId } from '../../../src/domain/devices/shortId';
import { updateNode } from '../../../src/domain/edits/nodeEdits';
import { createTestRoom } from '../../support/testRoom';
import { findDevice } from '../../support/testSite';

const UUID = '0123456789abcdef0123456789ab4f2a';

/** A light as format 2 stored it, with a name that does not hold its short ID. */
async function createReleasedLight() {
  const office = await createTestRoom({ kinds: ['fixture'], nodeOptions: { uuid: UUID } });
  const [node] = office.nodes;
  const deviceId = office.getDeviceId(node);
  office.session.context.document.commit([updateNode(deviceId, { shortId: undefined })]);
  office.session.devices.rename(deviceId, 'Desk light');
  return { ...office, node, deviceId };
}

test('a short ID changes with each octet of the UUID', () => {
  const uuids = Array.from({ length: 16 }, (_, index) =>
    '01'.padStart(2 * index + 2, '0').padEnd(32, '0'),
  );

  expect(uuids.map(createShortId)).not.toContain(createShortId('0'.repeat(32)));
});

test('a new device is found by the short ID that the scan showed', async () => {
  const { session, nodes, getDeviceId } = await createTestRoom({ kinds: ['fixture'] });
  session.devices.rename(getDeviceId(nodes[0]), 'Desk light');

  expect(session.devices.listDeviceIds('all', createShortId(nodes[0].uuid))).toHaveLength(1);
});

describe('a device of a released zone', () => {
  test('is found by the short ID that it had', async () => {
    const { session, deviceId } = await createReleasedLight();

    expect(session.devices.listDeviceIds('all', '4f2a')).toEqual([deviceId]);
  });

  test('keeps that short ID when it is reset and added again', async () => {
    const { site, phone, node } = await createReleasedLight();
    node.factoryReset();

    await site.addDevices(phone, [node]);

    expect(getShortId(findDevice(phone, node).node)).toBe('4F2A');
  });
});
