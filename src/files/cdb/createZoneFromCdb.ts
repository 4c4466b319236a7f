import { createEmptyInstallation } from '../../domain/addresses/allocation';
import { deviceSchema, getDeviceId, groupSchema, nodeSchema } from '../../domain/records/schemas';
import {
  createStampedZone,
  createZone,
  type ZoneFileContent,
} from '../../domain/records/stampedZone';
import { createStamped, ORIGIN_STAMP } from '../../domain/records/stamps';
import { DEFAULT_SENSOR_SETTINGS } from '../../domain/sensorBehaviour';
import type { StoredStatus } from '../../domain/settings/storedStatus';
import { createUuid, type RandomSource } from '../../runtime/random';
import { mapInSteps, type Steps } from '../../runtime/steps';
import type { CdbNetwork } from './parseCdb';

/** Holds what the other tool uses, as if it were one more phone. */
const OTHER_TOOL_INSTALLATION_ID = 'other-tool';

export function* createZoneFromCdb(
  network: CdbNetwork,
  random: RandomSource,
  timeMs: number,
): Steps<ZoneFileContent> {
  const newZone = createZone(network.name, random, timeMs);
  const zone = {
    ...newZone,
    meshNetworkKey: network.netKey.key,
    netKeyIndex: network.netKey.index,
    appKey: network.appKey.key ?? newZone.appKey,
    appKeyIndex: network.appKey.index,
    ivIndex: network.ivIndex,
  };
  const state = createStampedZone(createStamped(zone, ORIGIN_STAMP));
  const otherTool = { ...createEmptyInstallation(OTHER_TOOL_INSTALLATION_ID), ...network.reserved };
  state.records.installations.set(otherTool.id, createStamped(otherTool, ORIGIN_STAMP));

  const groupIds = new Map<number, string>();
  yield* mapInSteps(network.groups, (group, index) => {
    const id = createUuid(random);
    // Groups are listed by `createdAt`, so this keeps the file's order.
    const fields = { id, roomType: null, calibration: null, createdAt: timeMs + index };
    const record = groupSchema.parse({ ...DEFAULT_SENSOR_SETTINGS, ...group, ...fields });
    state.records.groups.set(id, createStamped(record, ORIGIN_STAMP));
    groupIds.set(group.groupAddress, id);
  });

  const statuses = new Map<string, StoredStatus>();
  let nodeId = '';
  yield* mapInSteps(network.devices, ({ device, groups, status }) => {
    if (device.outputIndex === 0) {
      nodeId = createUuid(random);
      const node = nodeSchema.parse({ ...device.node, id: nodeId });
      state.records.nodes.set(nodeId, createStamped(node, ORIGIN_STAMP));
    }
    const id = getDeviceId(nodeId, device.outputIndex);
    const ids = groups.flatMap((group) => groupIds.get(group.groupAddress) ?? []);
    const record = deviceSchema.parse({ ...device, id, nodeId, groupIds: ids, createdAt: timeMs });
    state.records.devices.set(id, createStamped(record, ORIGIN_STAMP));
    statuses.set(id, status);
  });
  return { state, statuses, blobs: {} };
}
