import { observable, runInAction, when } from 'mobx';

import type { Device } from '../../domain/records/schemas';
import type { LightOperations } from '../lights/LightOperations';

/** Keeps the proxy busy at 10% loss. More lights could not all be restored before a disconnection. */
const SLOT_COUNT = 7;
/** Only for a room that holds no slot, so that it does not wait for another room. */
const SPARE_SLOT_COUNT = 2;

interface SlotRequest {
  /** The light's primary group. */
  groupId: string | undefined;
  resolve(isGranted: boolean): void;
}

/** Limits the lights that store scenes at once, so that a large room does not go dark as a whole. */
export class StoringSlots {
  /** By device ID, oldest first. */
  private readonly waiting = new Map<string, SlotRequest>();
  private readonly granted = new Map<string, SlotRequest>();
  private readonly requestCount = observable.box(0);

  constructor(operations: LightOperations) {
    operations.register({
      isActive: () => this.lightCount > 0,
      interrupt: () => when(() => this.lightCount === 0),
    });
  }

  /** The lights that hold a slot or wait for one. */
  get lightCount(): number {
    return this.requestCount.get();
  }

  get waitingCount(): number {
    return this.waiting.size;
  }

  /** Runs `task` once the light has a slot. Resolves without running it after `withdrawRequest`. */
  async runInSlot({ id, groupIds }: Device, task: () => Promise<void>): Promise<void> {
    const isGranted = await new Promise<boolean>((resolve) => {
      this.waiting.set(id, { groupId: groupIds[0], resolve });
      this.grantSlots();
    });
    try {
      if (isGranted) await task();
    } finally {
      this.granted.delete(id);
      this.grantSlots();
    }
  }

  /** Does nothing unless the light is waiting. */
  withdrawRequest(deviceId: string): void {
    this.waiting.get(deviceId)?.resolve(false);
    this.waiting.delete(deviceId);
  }

  private grantSlots(): void {
    for (let next = this.findNextRequest(); next; next = this.findNextRequest()) {
      const [deviceId, request] = next;
      this.waiting.delete(deviceId);
      this.granted.set(deviceId, request);
      request.resolve(true);
    }
    runInAction(() => this.requestCount.set(this.waiting.size + this.granted.size));
  }

  /** The room with the fewest slots comes first, and then the latest request, which the user awaits. */
  private findNextRequest(): [string, SlotRequest] | undefined {
    const holders = [...this.granted.values()];
    const countSlots = ([, { groupId }]: [string, SlotRequest]): number =>
      holders.filter((holder) => holder.groupId === groupId).length;
    const [next] = [...this.waiting].reverse().sort((a, b) => countSlots(a) - countSlots(b));
    if (next === undefined) return undefined;
    const limit = SLOT_COUNT + (countSlots(next) === 0 ? SPARE_SLOT_COUNT : 0);
    return holders.length < limit ? next : undefined;
  }
}
