// Gives the publications to each group their TTLs.
import { compareStructural } from 'mobx';

import { chooseGroupTtls } from '../../domain/network/chooseGroupTtls';
import { planBatteryProbes, planMainsProbes } from '../../domain/network/groupProbes';
import type { SurveyConditions } from '../../domain/network/partitionProbes';
import { createRadioGraph, keepFirstProbes } from '../../domain/network/radioGraph';
import { createRelaying, listRadioGroups, type RadioGroup } from '../../domain/network/radioGroups';
import { getTuning } from '../../domain/network/tuning';
import type { Tuning } from '../../domain/records/schemas';
import type { ZoneChange } from '../../domain/records/zoneData';
import { mapInSteps, runSteps, type Steps } from '../../runtime/steps';
import type { ZoneContext } from '../zoneContext';
import { type SurveyHost, Surveyor } from './Surveyor';

/** Short rounds lower the TTLs room by room, so that a crowded floor gets quieter for the next. */
const GROUPS_PER_ROUND = 8;

interface GroupTuningOptions {
  listDueGroupIds(): string[];
  /** Whether a `TuningRun` follows, which also gives each group its TTLs. */
  willChooseRelays: boolean;
}

/** The changes that give `groups` the TTLs that they need under `tuning`. */
export function* updateGroupTtls(
  groups: RadioGroup[],
  tuning: Tuning,
  conditions: SurveyConditions,
): Steps<ZoneChange[]> {
  const relaying = createRelaying(tuning);
  const changes: ZoneChange[] = [];
  for (const group of groups) {
    const record = yield* chooseGroupTtls(group, relaying, conditions, tuning.defaultTtl);
    if (!compareStructural(record, group.storedTtls))
      changes.push({ type: 'put', collection: 'groupTtls', record });
  }
  return changes;
}

/**
 * Measures the groups that are due together, and stores the TTLs of each as soon as it is
 * measured. Sends nothing when all have theirs. Rejects with a `MeshError` when aborted or disconnected.
 */
export async function tuneGroups(
  context: ZoneContext,
  host: SurveyHost,
  { listDueGroupIds, willChooseRelays }: GroupTuningOptions,
): Promise<void> {
  const { clock, document } = context;
  const surveyor = new Surveyor(context, host);
  const { conditions } = surveyor;
  const startMs = clock.getMonotonicTimeMs();
  for (;;) {
    await surveyor.waitUntilResumed();
    const dueGroupIds = new Set(listDueGroupIds());
    if (dueGroupIds.size === 0) return;
    const graph = await runSteps(clock, createRadioGraph(document.data));
    const allGroups = await runSteps(clock, listRadioGroups(document.data, graph));
    const groups = allGroups.filter(({ id }) => dueGroupIds.has(id));
    const tuning = getTuning(document.data);
    const relaying = createRelaying(tuning);
    const mainsProbes = await runSteps(
      clock,
      mapInSteps(groups, (group) => planMainsProbes(group, relaying, conditions)),
    );
    const measuredGroups = groups.filter((_, index) => mainsProbes[index]?.length === 0);
    const changes = await runSteps(clock, updateGroupTtls(measuredGroups, tuning, conditions));
    if (changes.length > 0) {
      surveyor.commit(changes);
      host.onStage('saving');
      // Whether a battery device is worth measuring depends on the stored TTLs.
      continue;
    }

    const batteryProbes = measuredGroups.map((group) => planBatteryProbes(group, conditions));
    const probesByGroup = [...batteryProbes, ...mainsProbes].filter(({ length }) => length > 0);
    // On quiet air, a whole floor is tuned sooner without these probes.
    const isDeferred =
      willChooseRelays &&
      probesByGroup.length > GROUPS_PER_ROUND &&
      !host.traffic.wasOccupiedSince(startMs);
    if (isDeferred) return;
    const probes = keepFirstProbes(probesByGroup.slice(0, GROUPS_PER_ROUND).flat());
    if (probes.length === 0) return;
    await surveyor.measureRound(probes);
  }
}
