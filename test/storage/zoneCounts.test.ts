import { assignOutputs } from '../../src/domain/edits/nodeEdits';
import { deleteRecord } from '../../src/domain/records/references';
import { ModelId } from '../../src/mesh/models';
import { DataPhone } from '../support/DataPhone';

const RELAY = { sigModelIds: [ModelId.onOffServer, ModelId.powerOnOffServer], vendorModelIds: [] };

test('an output that one phone found, of a node that another removed, is not counted', () => {
  const phone = DataPhone.createWithZone();
  const device = phone.addDevice({ elementCount: 2, composition: null, state: 'failed' });
  const peer = phone.createPeer(2);
  const composition = { ...phone.addDevice().node.composition, elements: [RELAY, RELAY] };
  phone.commit(
    ...assignOutputs(composition, [device]).map((record) => ({
      type: 'put',
      collection: 'devices',
      record,
    })),
  );
  peer.commit(...deleteRecord(peer.data, 'nodes', device.id));

  phone.importZone(peer.exportZone());

  expect(phone.document.counts.deviceCount).toBe(phone.data.devices.size);
});
