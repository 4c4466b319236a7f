import { observable, runInAction } from 'mobx';

import type { Clock } from '../../runtime/clock';

const INITIAL_ESTIMATE_MS = 5000;

/** The mean time per added device, measured over the add queue's latest run. */
export class DurationEstimate {
  private readonly meanMs = observable.box(INITIAL_ESTIMATE_MS);
  private startedAtMs = 0;
  private finishedCount = 0;

  constructor(private readonly clock: Clock) {}

  get msPerDevice(): number {
    return this.meanMs.get();
  }

  startRun(): void {
    this.startedAtMs = this.clock.getMonotonicTimeMs();
    this.finishedCount = 0;
  }

  recordDevice(): void {
    this.finishedCount += 1;
    const elapsedMs = this.clock.getMonotonicTimeMs() - this.startedAtMs;
    runInAction(() => this.meanMs.set(elapsedMs / this.finishedCount));
  }
}
