// Reads and edits the records of network tuning.
import { type NodeSurvey, type Tuning, TUNING_ID } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';

/** Enough hops for replies and publications to cross a large floor. */
export const UNTUNED_DEFAULT_TTL = 12;
/** Allows for a detour around a relay that has failed. */
export const PATH_MARGIN_FACTOR = 1.5;

const UNTUNED: Tuning = {
  id: TUNING_ID,
  defaultTtl: UNTUNED_DEFAULT_TTL,
  nonRelayAddresses: [],
  unverifiedAddresses: [],
  unreachableAddresses: [],
};

/** Whether the zone's relays have been chosen. */
export function isTuned(data: ZoneData): boolean {
  return data.tunings.has(TUNING_ID);
}

export function getTuning(data: ZoneData): Tuning {
  return data.tunings.get(TUNING_ID) ?? UNTUNED;
}

export function putTuning(record: Tuning): ZoneChange {
  return { type: 'put', collection: 'tunings', record };
}

/** `tuning` with relaying enabled again in each node whose address passes `mustRelay`. */
export function enableRelays(tuning: Tuning, mustRelay: (address: number) => boolean): Tuning {
  return {
    ...tuning,
    nonRelayAddresses: tuning.nonRelayAddresses.filter((address) => !mustRelay(address)),
    unverifiedAddresses: tuning.unverifiedAddresses.filter((address) => !mustRelay(address)),
  };
}

export function getSurvey(data: ZoneData, id: string): NodeSurvey {
  return data.surveys.get(id) ?? { id, linkQualities: {}, isRelay: false, cutOffCount: 0 };
}

export function updateSurvey(
  data: ZoneData,
  nodeId: string,
  fields: Partial<NodeSurvey>,
): ZoneChange {
  return { type: 'put', collection: 'surveys', record: { ...getSurvey(data, nodeId), ...fields } };
}
