import { compareStructural } from 'mobx';

import { chooseTuning } from '../../domain/network/chooseTuning';
import { isEmptyRound, planRound } from '../../domain/network/planRound';
import { createRadioGraph, type RadioGraph, type RadioNode } from '../../domain/network/radioGraph';
import { listRadioGroups, type RadioGroup } from '../../domain/network/radioGroups';
import { recordCutOffs } from '../../domain/network/surveyEdits';
import {
  enableRelays,
  getTuning,
  isTuned,
  putTuning,
  updateSurvey,
} from '../../domain/network/tuning';
import type { Tuning } from '../../domain/records/schemas';
import type { ZoneChange } from '../../domain/records/zoneData';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import { ignoreTimeout } from '../../mesh/errors';
import { forEachConcurrently } from '../../runtime/concurrency';
import { runSteps } from '../../runtime/steps';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { listAnsweringNodes } from './listAnsweringNodes';
import { CONCURRENT_REQUEST_COUNT } from './measureLinks';
import { type SurveyHost, Surveyor } from './Surveyor';
import { updateGroupTtls } from './tuneGroups';

const RELAY_FEATURE = { kind: 'feature', feature: 'relay' } as const;

/**
 * Measures what the zone's survey lacks, and brings the relays and TTLs in line with it. Each commit
 * leaves the zone with at least the relays that it needs, so a run may end at any point.
 */
export class TuningRun {
  private readonly surveyor: Surveyor;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly host: SurveyHost,
  ) {
    this.surveyor = new Surveyor(context, host);
  }

  /** Sends nothing in a zone that is tuned. Rejects with a `MeshError` when aborted or disconnected. */
  async run(): Promise<void> {
    const { document, clock } = this.context;
    await this.sync.waitForZone();
    await this.surveyor.waitUntilResumed();
    for (;;) {
      const graph = await this.completeSurvey();
      const { maxHopCount } = this.surveyor;
      const target = await runSteps(clock, chooseTuning(document.data, graph, maxHopCount));
      const groups = await runSteps(clock, listRadioGroups(document.data, graph));
      const current = getTuning(document.data);
      const isApplied = isTuned(document.data) && compareStructural(target, current);
      if (isApplied && target.unverifiedAddresses.length === 0)
        return this.saveGroupTtls(groups, target);

      const nonRelayAddresses = new Set(target.nonRelayAddresses);
      const widened = enableRelays(
        {
          ...current,
          defaultTtl: target.defaultTtl,
        },
        (address) => !nonRelayAddresses.has(address),
      );
      if (!compareStructural(widened, current)) {
        await this.saveChanges([putTuning(widened)]);
        // More relays, or a higher TTL, may reach the nodes that failed.
        this.host.failedNodeIds.clear();
      } else if (await this.confirmRelays(graph, target)) {
        // Fewer relays may need higher TTLs. The groups that have the Default TTL can wait.
        const loweredGroups = groups.filter(({ storedTtls }) => storedTtls !== undefined);
        await this.saveGroupTtls(loweredGroups, target);
        await this.saveChanges([putTuning(target)]);
        await this.verifyReachability(graph);
      } else {
        return;
      }
    }
  }

  private async completeSurvey(): Promise<RadioGraph> {
    const { clock, document } = this.context;
    for (;;) {
      const graph = await runSteps(clock, createRadioGraph(document.data));
      const round = await runSteps(clock, planRound(graph, this.surveyor.conditions));
      if (isEmptyRound(round)) return graph;
      this.surveyor.commit(
        round.newRelays.map(({ id }) => updateSurvey(document.data, id, { isRelay: true })),
      );
      if (round.probes.length > 0) await this.surveyor.measureRound(round.probes);
    }
  }

  private async saveGroupTtls(groups: RadioGroup[], tuning: Tuning): Promise<void> {
    const { clock } = this.context;
    const { conditions } = this.surveyor;
    const changes = await runSteps(clock, updateGroupTtls(groups, tuning, conditions));
    if (changes.length > 0) await this.saveChanges(changes);
  }

  /** Each relay that is enabled can bring further nodes into reach, so it retries while that helps. */
  private async saveChanges(changes: ZoneChange[]): Promise<void> {
    await this.surveyor.waitUntilResumed();
    this.host.onStage('saving');
    this.surveyor.commit(changes);
    let { failed } = await this.sync.waitForZone();
    for (let previous = Infinity; failed > 0 && failed < previous;) {
      previous = failed;
      this.sync.retry();
      ({ failed } = await this.sync.waitForZone());
    }
  }

  /**
   * Whether each chosen relay has confirmed that it relays. Before `target` disables any others they are
   * also read, since a phone that has not merged with this one may have disabled them.
   */
  private async confirmRelays({ nodes }: RadioGraph, target: Tuning): Promise<boolean> {
    const relays = nodes.filter(({ isRelay }) => isRelay);
    const readRelays = target.unverifiedAddresses.length > 0 ? relays : [];
    await forEachConcurrently(readRelays, CONCURRENT_REQUEST_COUNT, async ({ id, address }) => {
      const reply = await ignoreTimeout(
        this.surveyor.request({ dst: address, opcode: 'CONFIG_RELAY_GET', params: {} }),
      );
      if (reply?.params.isEnabled === false) this.sync.invalidate(id, [RELAY_FEATURE]);
    });
    await this.sync.waitForDevices(relays.map(({ id }) => id));
    return relays.every(({ id }) =>
      getLastKnownSettings(this.context.statuses.get(id).settings).getValue(RELAY_FEATURE),
    );
  }

  private async listSilentNodes(nodes: RadioNode[]): Promise<RadioNode[]> {
    const answeringNodes = await listAnsweringNodes(
      nodes,
      CONCURRENT_REQUEST_COUNT,
      ({ address }) =>
        this.surveyor.request({ dst: address, opcode: 'CONFIG_DEFAULT_TTL_GET', params: {} }),
    );
    this.surveyor.assertNotAborted();
    return nodes.filter((node) => !answeringNodes.includes(node));
  }

  /** Undoes the last change of the relays if a node is silent. One that then answers was cut off by it. */
  private async verifyReachability({ nodes }: RadioGraph): Promise<void> {
    const { document, logger } = this.context;
    const { failedNodeIds } = this.host;
    const tuning = getTuning(document.data);
    if (tuning.unverifiedAddresses.length === 0) return;
    this.host.onStage('verifying');
    const suspects = await this.listSilentNodes(nodes.filter(({ id }) => !failedNodeIds.has(id)));
    const lostNodes = await this.listSilentNodes(suspects);
    if (lostNodes.length === 0)
      return this.surveyor.commit([putTuning({ ...tuning, unverifiedAddresses: [] })]);

    const unverifiedAddresses = new Set(tuning.unverifiedAddresses);
    await this.saveChanges([
      putTuning(enableRelays(tuning, (address) => unverifiedAddresses.has(address))),
    ]);
    for (const { id } of await this.listSilentNodes(lostNodes)) failedNodeIds.add(id);
    const cutOffNodes = lostNodes.filter(({ id }) => !failedNodeIds.has(id));
    logger.warn('Relay change was undone', {
      lostCount: lostNodes.length,
      cutOffCount: cutOffNodes.length,
    });
    this.surveyor.commit(recordCutOffs(document.data, cutOffNodes));
  }
}
