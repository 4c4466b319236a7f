import { compareStructural, computed, observable, reaction, runInAction, when } from 'mobx';

import { listElementAddresses } from '../../domain/addresses/allocation';
import { findInheritableAddress } from '../../domain/addresses/sourceClaims';
import { updateNode } from '../../domain/edits/nodeEdits';
import type { Device } from '../../domain/records/schemas';
import { createSourceFinder } from '../../domain/replay/sources';
import {
  completeRenewal,
  listLightsOverfilledByReplacing,
  listReplayListProblems,
  type ReplayListProblem,
} from '../../domain/replay/usage';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createMeshNetwork } from '../../storage/meshNetwork';
import type { AddQueue } from '../adding/AddQueue';
import type { LiveState } from '../live/LiveState';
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
  });
  private readonly progressBox = observable.box<RenewalProgress | null>(null, { deep: false });
  /** The replacements that `renewAfterReplacing` has seen, by node ID. */
  private readonly successorIds = new Set<string>();
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
    private readonly addQueue: AddQueue,
  ) {
    this.unsubscribe = reaction(
      () => addQueue.isRunning,
      (isRunning) => {
        if (!isRunning) this.renewAfterReplacing();
      },
    );
  }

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

  /** The lights that are renewed without a further question once `device` has been replaced. */
  listRenewalAfterReplacing(device: Device): Device[] {
    return listLightsOverfilledByReplacing(this.live.getIndex(), device);
  }

  /**
   * Renews one light at a time, and stops at one that is not added again, so that at most one is left
   * reset. A light that does not answer is skipped. Those that remain keep `needsRenewal`.
   */
  async renew(devices: readonly Device[]): Promise<void> {
    const lights = this.listRenewal(devices);
    if (this.progress !== null || lights.length === 0) return;
    // Their sensors fall silent first, or the old addresses would fill the emptied lists again.
    this.context.document.commit(
      lights.map(({ nodeId }) => updateNode(nodeId, { needsRenewal: true })),
    );
    try {
      const progress = { doneCount: 0, totalCount: lights.length, isStopping: false };
      this.setProgress(progress);
      await this.sync.waitForDevices(lights.map(({ id }) => id));
      for (const [doneCount, light] of lights.entries()) {
        if (this.progressBox.get()?.isStopping) return;
        this.setProgress({ ...progress, doneCount });
        if (!(await this.renewLight(light))) return;
      }
    } finally {
      this.setProgress(null);
    }
  }

  /** The light in progress is finished. */
  stopRenewal(): void {
    if (this.progress) this.setProgress({ ...this.progress, isStopping: true });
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
    this.unsubscribe();
    this.stopRenewal();
  }

  /** Resolves to whether the next light may be reset. */
  private async renewLight({ node, type }: Device): Promise<boolean> {
    const { document } = this.context;
    const uuid = node.macOrUuid;
    if (!document.data.nodes.has(node.id) || !(await resetNode(this.context, node))) return true;
    this.addQueue.add([{ uuid, typeHint: type }], { groupId: null });
    await when(() => !this.addQueue.isInProgress(uuid));
    return this.addQueue.getItem(uuid)?.state === 'active';
  }

  /** A replacement whose sensors or buttons some lights would ignore is not complete until they are renewed. */
  private renewAfterReplacing(): void {
    const { document, logger } = this.context;
    const successors = this.addQueue.uuids.flatMap((uuid) => {
      const item = this.addQueue.getItem(uuid);
      const isReplaced = item?.state === 'active' && item.replacedDeviceId !== undefined;
      const device = isReplaced ? document.data.devices.get(item.deviceId ?? '') : undefined;
      return device && !this.successorIds.has(device.id) ? device : [];
    });
    for (const { id } of successors) this.successorIds.add(id);
    const lights = successors
      .flatMap((device) => this.listListeners(device))
      .filter((light) => this.getProblem(light)?.state === 'overfull');
    this.renew(lights).catch((error: unknown) => {
      logger.error('Renewal after a replacement failed', { error: String(error) });
    });
  }

  /** The lights with a problem that receive one of the elements of `device`. */
  private listListeners(device: Device): Device[] {
    const findSources = createSourceFinder(this.live.getIndex());
    const addresses = listElementAddresses(device.node);
    return this.lights.filter((light) =>
      addresses.some((address) => findSources(light).current.has(address)),
    );
  }

  private findInheritableAddress({ node }: Device): number | undefined {
    const { data, installationId } = this.context.document;
    return findInheritableAddress(data, installationId, node);
  }

  private setProgress(progress: RenewalProgress | null): void {
    runInAction(() => this.progressBox.set(progress));
  }
}
