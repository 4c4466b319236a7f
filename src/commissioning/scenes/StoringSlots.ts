import { Semaphore } from 'async-mutex';
import { observable, runInAction, when } from 'mobx';

import type { LightOperations } from '../lights/LightOperations';

/** Keeps the proxy busy at 10% loss. More lights could not all be restored before a disconnection. */
const SLOT_COUNT = 6;

/** Limits the lights that store scenes at once, so that a large room does not go dark as a whole. */
export class StoringSlots {
  private readonly semaphore = new Semaphore(SLOT_COUNT);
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

  /** Resolves to the function that releases the slot. */
  async acquireSlot(): Promise<() => void> {
    runInAction(() => this.requestCount.set(this.lightCount + 1));
    const [, release] = await this.semaphore.acquire();
    return () => {
      runInAction(() => this.requestCount.set(this.lightCount - 1));
      release();
    };
  }
}
