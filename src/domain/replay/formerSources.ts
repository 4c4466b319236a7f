import { listElementAddresses } from '../addresses/allocation';
import { updateNode } from '../edits/nodeEdits';
import { createZoneIndex } from '../planning/zoneIndex';
import {
  type ChangeFilter,
  includesChange,
  type ZoneChange,
  type ZoneData,
} from '../records/zoneData';
import { createSourceFinder } from './sources';
import { listReceivingLights } from './usage';

const SOURCE_INPUTS: ChangeFilter = {
  nodes: ['needsRenewal'],
  devices: ['groupIds', 'nodeId', 'disableMotion', 'switchMode'],
  groups: ['mode', 'calibration', 'linkedRoomIds', 'linkSensorId'],
  bindings: 'all',
};

/** A scene's buttons reach the lights of its groups, whatever their levels are. */
function removesSceneGroup({ scenes }: ZoneData, change: ZoneChange): boolean {
  if (change.type !== 'update' || change.collection !== 'scenes') return false;
  const { entries } = change.fields;
  const previousEntries = scenes.get(change.id)?.entries ?? [];
  const groupIds = (entries ?? previousEntries).map(({ groupId }) => groupId);
  return previousEntries.some(({ groupId }) => !groupIds.includes(groupId));
}

export function canEndSource(before: ZoneData, changes: readonly ZoneChange[]): boolean {
  return (
    includesChange(changes, SOURCE_INPUTS) ||
    changes.some((change) => change.type === 'delete' || removesSceneGroup(before, change))
  );
}

/** A replay list keeps the entry of a source that no longer addresses the light, so the zone does too. */
export function recordFormerSources(before: ZoneData, after: ZoneData): ZoneChange[] {
  const findBefore = createSourceFinder(createZoneIndex(before));
  const findAfter = createSourceFinder(createZoneIndex(after));
  return listReceivingLights(after).flatMap((light) => {
    const { id, formerSources = [], needsRenewal } = light.node;
    if (needsRenewal || !before.nodes.get(id)?.composition) return [];
    const { current } = findAfter(light);
    const ownAddresses = listElementAddresses(light.node);
    const ended = [...findBefore(light).current].filter(
      (address) => !current.has(address) && !ownAddresses.includes(address),
    );
    if (ended.length === 0) return [];
    const addresses = [...new Set([...formerSources, ...ended])].sort((a, b) => a - b);
    return updateNode(id, { formerSources: addresses });
  });
}
