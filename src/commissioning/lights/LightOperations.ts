import type { LcProperties } from '../../domain/settings/setting';
import type { Clock } from '../../runtime/clock';
import { Emitter } from '../../runtime/Emitter';
import { waitForResult } from '../../runtime/waitForResult';
import type { TimedCommand } from './commandEffects';

/** iOS suspends an app about 5 s after it has left the foreground. */
const RESTORE_TIMEOUT_MS = 4000;

/** Something that changes lights for a while: a preview, a calibration, a walk test or Scene Store. */
interface LightOperation {
  /** True until the lights have been restored. */
  isActive(): boolean;
  /** Resolves once the lights have been restored. */
  interrupt(): Promise<unknown>;
}

/** Each operation registers in its constructor, so that none outlasts the connection. */
export class LightOperations {
  /** The commands of this phone's user, which take precedence over an operation. */
  readonly sentCommands = new Emitter<{ deviceIds: string[]; command: TimedCommand['command'] }>();
  /** By device ID: the levels that an attempt to store scenes restored when it was stopped. */
  readonly restoredLevels = new Map<string, LcProperties>();
  private readonly operations: LightOperation[] = [];
  private interruptionCount = 0;

  constructor(private readonly clock: Clock) {}

  /** True during `interruptBefore`. No Scene Store starts then. */
  get isInterrupted(): boolean {
    return this.interruptionCount > 0;
  }

  get isAnyActive(): boolean {
    return this.operations.some((operation) => operation.isActive());
  }

  register(operation: LightOperation): void {
    this.operations.push(operation);
  }

  /**
   * Interrupts the operations, and calls `disconnect` once their lights have been restored, or after
   * `RESTORE_TIMEOUT_MS`. Calls it synchronously when none is active.
   */
  async interruptBefore(disconnect: () => void): Promise<void> {
    const active = this.operations.filter((operation) => operation.isActive());
    if (active.length === 0) return disconnect();
    this.interruptionCount += 1;
    const restorations = Promise.allSettled(active.map((operation) => operation.interrupt()));
    await waitForResult(this.clock, { timeoutMs: RESTORE_TIMEOUT_MS }, (resolve) => {
      void restorations.then(resolve);
      return () => undefined;
    });
    disconnect();
    this.interruptionCount -= 1;
  }
}
