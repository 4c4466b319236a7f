import { observable, runInAction, when } from 'mobx';

import { MeshError } from '../../mesh/errors';

/** Enough to saturate the proxy. More would only keep each light away from its state for longer. */
const SLOT_COUNT = 5;

/** A semaphore, so that a large room does not go dark at once while its lights store a scene. */
export class StoringSlots {
  private readonly requestCount = observable.box(0);
  private readonly waiters: (() => void)[] = [];
  private suspensionCount = 0;

  /** The lights that hold a slot or wait for one. */
  get lightCount(): number {
    return this.requestCount.get();
  }

  async acquireSlot(): Promise<void> {
    runInAction(() => this.requestCount.set(this.lightCount + 1));
    if (this.lightCount > SLOT_COUNT)
      await new Promise<void>((resolve) => this.waiters.push(resolve));
  }

  releaseSlot(): void {
    runInAction(() => this.requestCount.set(this.lightCount - 1));
    this.waiters.shift()?.();
  }

  /** Makes `assertNotSuspended` throw until the result is called. */
  suspend(): () => void {
    this.suspensionCount += 1;
    return () => (this.suspensionCount -= 1);
  }

  /** The error is that of a lost connection, so the sync engine repeats the pass without backoff. */
  assertNotSuspended(): void {
    if (this.suspensionCount > 0) {
      throw new MeshError('disconnected', 'Scene storing is suspended before a disconnection');
    }
  }

  waitUntilIdle(): Promise<void> {
    return when(() => this.lightCount === 0);
  }
}
