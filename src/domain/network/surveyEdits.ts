import type { NodeRecord } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import type { Probe, RadioNode } from './radioGraph';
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

/** Discards every measurement of `nodes`, which have proved wrong, so that the next survey repeats them. */
export function recordCutOffs(data: ZoneData, nodes: RadioNode[]): ZoneChange[] {
  const cutOffNodes = new Set(nodes);
  const addresses = new Set(nodes.map(({ address }) => String(address)));
  const affectedNodes = new Set(nodes.flatMap((node) => [node, ...node.qualities.keys()]));
  return [...affectedNodes].map((node) => {
    if (cutOffNodes.has(node))
      return updateSurvey(data, node.id, { linkQualities: {}, cutOffCount: node.cutOffCount + 1 });
    const entries = Object.entries(getSurvey(data, node.id).linkQualities);
    const linkQualities = Object.fromEntries(entries.filter(([key]) => !addresses.has(key)));
    return updateSurvey(data, node.id, { linkQualities });
  });
}

/** Makes the node a relay at once, and for good. */
export function chooseRelay(data: ZoneData, { id, unicastAddress }: NodeRecord): ZoneChange[] {
  const tuning = enableRelays(getTuning(data), (address) => address === unicastAddress);
  return [updateSurvey(data, id, { isRelay: true }), ...(isTuned(data) ? [putTuning(tuning)] : [])];
}
