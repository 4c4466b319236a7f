import type { NodeRecord, NodeSurvey } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import type { Probe, RadioNode } from './radioGraph';
import type { RadioGroup } from './radioGroups';
import { enableRelays, getSurvey, getTuning, isTuned, putTuning, updateSurvey } from './tuning';

/** `results` must have each listener at most once. */
export function recordLinks(
  data: ZoneData,
  results: (Probe & { quality: number })[],
): ZoneChange[] {
  return results.map(({ source, listener, quality }) => {
    const { linkQualities } = getSurvey(data, listener.id);
    return updateSurvey(data, listener.id, {
      linkQualities: { ...linkQualities, [source.address]: quality },
    });
  });
}

/** Discards every link of `nodes`, so that the next survey repeats them. Each also gets the fields of `getFields`. */
function discardLinks(
  data: ZoneData,
  nodes: RadioNode[],
  getFields: (node: RadioNode) => Partial<NodeSurvey> = () => ({}),
): ZoneChange[] {
  const discardedNodes = new Set(nodes);
  const addresses = new Set(nodes.map(({ address }) => String(address)));
  const affectedNodes = new Set(nodes.flatMap((node) => [node, ...node.qualities.keys()]));
  return [...affectedNodes].map((node) => {
    if (discardedNodes.has(node))
      return updateSurvey(data, node.id, { linkQualities: {}, ...getFields(node) });
    const entries = Object.entries(getSurvey(data, node.id).linkQualities);
    const linkQualities = Object.fromEntries(entries.filter(([key]) => !addresses.has(key)));
    return updateSurvey(data, node.id, { linkQualities });
  });
}

/** The measurements of `nodes` have proved wrong. */
export function recordCutOffs(data: ZoneData, nodes: RadioNode[]): ZoneChange[] {
  return discardLinks(data, nodes, ({ cutOffCount }) => ({ cutOffCount: cutOffCount + 1 }));
}

/** The group's mains-powered publishers return to the Default TTL until it is measured again. */
export function discardMeasurements(
  data: ZoneData,
  { id, publishers, storedTtls }: RadioGroup,
): ZoneChange[] {
  const record = {
    id,
    listenerAddresses: [],
    ttls: {},
    batteryTtls: storedTtls?.batteryTtls ?? {},
  };
  return [...discardLinks(data, publishers), { type: 'put', collection: 'groupTtls', record }];
}

/** Makes the node a relay at once, and for good. */
export function chooseRelay(data: ZoneData, { id, unicastAddress }: NodeRecord): ZoneChange[] {
  const tuning = enableRelays(getTuning(data), (address) => address === unicastAddress);
  return [updateSurvey(data, id, { isRelay: true }), ...(isTuned(data) ? [putTuning(tuning)] : [])];
}
