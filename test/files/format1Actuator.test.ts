// The sample is a format 1 export of this test's site, imported from its mesh configuration database.
import { readFileSync } from 'node:fs';

import { ModelId } from '../../src/mesh/models';
import { createCommissionedGroup } from '../support/commissionedGroup';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { takeOverDevices } from '../support/takeOver';

test('merging the take-over of a format 1 actuator keeps its second output in its group', async () => {
  const { site, phone, nodes } = await createCommissionedGroup([
    'onOffFixture',
    'twoOutputActuator',
  ]);
  await site.disconnectPhone(phone);
  const file = readFileSync('test/files/samples/format1.actuator.zone.json.gz');
  const [first, second] = [site.createPhone(), site.createPhone()];
  await importAndOpenZone(site, second, file);
  await site.disconnectPhone(second);
  await importAndOpenZone(site, first, file);
  await site.waitForSync(first);
  await takeOverDevices(site, first);
  await site.disconnectPhone(first);
  const subscriptions = [...nodes[1].listSubscriptions(ModelId.onOffServer, 1)];
  expect(subscriptions).toHaveLength(1);

  await importAndOpenZone(site, second, await exportZoneFile(site, first));
  await site.waitForSync(second);

  expect(second.session.sync.counts).toMatchObject({ total: 3, saved: 3 });
  expect(nodes[1].listSubscriptions(ModelId.onOffServer, 1)).toEqual(subscriptions);
});
