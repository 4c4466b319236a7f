import type { Unsubscribe } from '../../../src/runtime/Emitter';

/** Injected faults. A fault with a `count` ends after it has applied that many times. */
export class FaultList<Fault extends { count?: number }> {
  private entries: { fault: Fault; remainingCount: number }[] = [];

  add(fault: Fault): Unsubscribe {
    const entry = { fault, remainingCount: fault.count ?? Infinity };
    this.entries.push(entry);
    return () => {
      entry.remainingCount = 0;
    };
  }

  /** Returns the first matching fault, and counts one use of it. */
  take(isMatch: (fault: Fault) => boolean): Fault | undefined {
    const entry = this.entries.find((each) => each.remainingCount > 0 && isMatch(each.fault));
    if (entry) entry.remainingCount -= 1;
    return entry?.fault;
  }

  has(isMatch: (fault: Fault) => boolean): boolean {
    return this.entries.some((each) => each.remainingCount > 0 && isMatch(each.fault));
  }

  clear(): void {
    this.entries = [];
  }
}
