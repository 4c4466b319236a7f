import { compareStructural, computed, observable, runInAction, when } from 'mobx';

import { findInheritableAddress } from '../../domain/addresses/sourceClaims';
import type { Device } from '../../domain/records/schemas';
import { beginRenewal, undoRenewal } from '../../domain/replay/renewalEdits';
import {
  completeRenewal,
  listLightsOverfilledByReplacing,
  listReplayListProblems,
  type ReplayListProblem,
} from '../../domain/replay/usage';
import { createMeshNetwork } from '../../storage/meshNetwork';
import type { AddQueue } from '../adding/AddQueue';
import type { LiveState } from '../live/LiveState';
import { checkDirectRange } from '../maintenance/directRange';
import { resetNode } from '../maintenance/resetNode';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';

interface RenewalProgress {
  doneCount: number;
  totalCount: number;
  isStopping: boolean;
}

/**
 * Finds the lights whose replay lists are full, and gives the two ways out. Renewal resets a light
 * and adds it again, which empties its list. Inheriting an address needs no new entry.
 */
export class ReplayLists {
  private readonly problems = computed(() => listReplayListProblems(this.live.getIndex()), {
    equals: compareStructural,
    // Reports and checks read it for each device, outside any reaction.
    keepAlive: true,
  });
  private readonly progressBox = observable.box<RenewalProgress | null>(null, { deep: false });
  private readonly abortController = new AbortController();

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
    private readonly addQueue: AddQueue,
  ) {}

  /** Null unless a renewal is running. */
  get progress(): RenewalProgress | null {
    return this.progressBox.get();
  }

  /** The primary devices of the nodes that have a problem. */
  get lights(): Device[] {
    const { devices } = this.context.document.data;
    return [...this.problems.get().keys()].flatMap((nodeId) => devices.get(nodeId) ?? []);
  }

  getProblem({ nodeId }: Device): ReplayListProblem | undefined {
    return this.problems.get().get(nodeId);
  }

  /** The lights that `renew` would reset for `devices`. */
  listRenewal(devices: readonly Device[]): Device[] {
    const nodeIds = new Set(devices.map(({ nodeId }) => nodeId));
    const lights = this.lights.filter(
      (light) => nodeIds.has(light.nodeId) && this.getProblem(light)?.canRenew,
    );
    return lights.length === 0 ? [] : completeRenewal(this.live.getIndex(), lights);
  }

  /** The lights that would need a renewal once `device` has been replaced. It stands for its successor. */
  listRenewalAfterReplacing(device: Device): Device[] {
    const index = this.live.getIndex();
    const lights = listLightsOverfilledByReplacing(index, device);
    return lights.length === 0 ? [] : completeRenewal(index, lights);
  }

  /**
   * Renews `confirmedLights` once the queued device with `successorUuid` has been added. If other
   * lights would be reset too, or if the zone is closed first, the lights only get their finding.
   */
  renewAfterReplacing(successorUuid: string, confirmedLights: Device[]): void {
    const uuids = new Set([successorUuid, ...confirmedLights.map(({ node }) => node.macOrUuid)]);
    const isConfirmed = ({ node }: Device): boolean => uuids.has(node.macOrUuid);
    const renewConfirmed = (): void => {
      if (this.addQueue.getItem(successorUuid)?.state !== 'active') return;
      const lights = this.lights.filter(
        (light) => isConfirmed(light) && this.getProblem(light)?.state === 'overfull',
      );
      if (!this.listRenewal(lights).every(isConfirmed)) return;
      this.renew(lights).catch((error: unknown) => {
        this.context.logger.error('Renewal after a replacement failed', { error: String(error) });
      });
    };
    if (confirmedLights.length > 0)
      when(() => !this.addQueue.isInProgress(successorUuid), renewConfirmed);
  }

  /**
   * Renews one light at a time, and stops at one that is not added again, so that at most one is left
   * reset. A light out of direct range is skipped. Those that remain keep `needsRenewal`, unless
   * the run has reset none.
   */
  async renew(devices: readonly Device[]): Promise<void> {
    const { document } = this.context;
    const { signal } = this.abortController;
    const lights = this.listRenewal(devices);
    if (this.progress !== null || lights.length === 0 || signal.aborted) return;
    document.commit(beginRenewal(this.live.getIndex(), lights));
    let hasResetLight = false;
    try {
      this.updateProgress({ doneCount: 0, totalCount: lights.length });
      await this.sync.waitForDevices(lights.map(({ id }) => id));
      for (const [doneCount, light] of lights.entries()) {
        if (this.isStopping()) break;
        this.updateProgress({ doneCount });
        const isInRange = await checkDirectRange(this.context, light.node, signal);
        if (!isInRange || this.isStopping() || !document.data.nodes.has(light.nodeId)) continue;
        hasResetLight = true;
        if (!(await this.renewLight(light))) break;
      }
    } finally {
      runInAction(() => this.progressBox.set(null));
    }
    if (!hasResetLight && !signal.aborted)
      document.commit(undoRenewal(this.live.getIndex(), lights));
  }

  /** The light in progress is finished. */
  stopRenewal(): void {
    if (this.progress) this.updateProgress({ isStopping: true });
  }

  canInheritAddress(device: Device): boolean {
    return this.findInheritableAddress(device) !== undefined;
  }

  /** Reconnects with the source address of the phone that added `device`, which locks that phone out. */
  inheritAddress(device: Device): void {
    const { transport, document, random } = this.context;
    const address = this.findInheritableAddress(device);
    if (address !== undefined) transport.open(createMeshNetwork(document, random, address));
  }

  dispose(): void {
    this.abortController.abort();
  }

  private isStopping(): boolean {
    return this.abortController.signal.aborted || this.progress?.isStopping === true;
  }

  /** Resolves to whether the light is in the zone again. An unconfirmed reset may still have happened. */
  private async renewLight({ node, type }: Device): Promise<boolean> {
    const uuid = node.macOrUuid;
    if (!(await resetNode(this.context, node, this.abortController.signal))) return false;
    this.addQueue.add([{ uuid, typeHint: type }], { groupId: null });
    await when(() => !this.addQueue.isInProgress(uuid));
    return this.addQueue.getItem(uuid)?.state === 'active';
  }

  private findInheritableAddress({ node }: Device): number | undefined {
    const { data, installationId } = this.context.document;
    return findInheritableAddress(data, installationId, node);
  }

  private updateProgress(fields: Partial<RenewalProgress>): void {
    const progress = this.progress ?? { doneCount: 0, totalCount: 0, isStopping: false };
    runInAction(() => this.progressBox.set({ ...progress, ...fields }));
  }
}
