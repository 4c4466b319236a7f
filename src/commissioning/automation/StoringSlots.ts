import { observable, runInAction } from 'mobx';

/** Enough to keep the proxy busy. More would only keep each light away from its state for longer. */
const SLOT_COUNT = 5;

/** A semaphore, so that a large room does not go dark at once while its lights store a scene. */
export class StoringSlots {
  private readonly requestCount = observable.box(0);
  private readonly waiters: (() => void)[] = [];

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
}
