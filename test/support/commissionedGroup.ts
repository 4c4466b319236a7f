import type { RoomType, SensorSettings } from '../../src/domain/records/schemas';
import type { NodeKind, NodeOptions } from '../fakes/mesh/nodeKinds';
import { createTestSite, findDevice, type TestSiteOptions } from './testSite';

interface GroupOptions extends Partial<TestSiteOptions> {
  nodeOptions?: NodeOptions;
  roomType?: RoomType;
  /** The sensor settings that differ from the group's defaults. */
  settings?: Partial<SensorSettings>;
}

/** A site with one phone, whose open zone has the synced group "Office" with one node per kind. */
export async function createCommissionedGroup(
  kinds: NodeKind[],
  { transport = 'fake', nodeOptions, roomType, settings = {}, ...siteOptions }: GroupOptions = {},
) {
  const site = createTestSite({ transport, ...siteOptions });
  const phone = site.createPhoneWithZone();
  const nodes = kinds.map((kind) => site.mesh.addNode(kind, nodeOptions));
  const groupId = phone.session.groups.create('Office', roomType);
  phone.session.groups.updateSensorSettings(groupId, settings);
  await site.addDevices(phone, nodes, groupId);
  const deviceIds = nodes.map((node) => findDevice(phone, node).id);
  return { site, phone, nodes, groupId, deviceIds };
}
