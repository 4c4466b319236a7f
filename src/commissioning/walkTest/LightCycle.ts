/** A light is read, not heard, so a command or report may precede its effect by this long. */
const DELIVERY_MARGIN_MS = 1000;

/** `onButton` is a wall switch's On or lit scene. `other` is anything else that is not motion. */
export type CommandKind = 'onButton' | 'other';

export interface LightObservation {
  /** Null while the light does not answer. */
  isLit: boolean | null;
  /** At motion, or by the button if the light is manual-on. */
  didComeOn: boolean;
  didTimeOut: boolean;
}

interface LightCycleOptions {
  isManualOn: boolean;
  /** A light that goes down sooner after its last trigger has not timed out. */
  minLitMs: number;
}

/** Attributes each change of one light to motion, a button or the timeout. Times are monotonic. */
export class LightCycle {
  observation: LightObservation = { isLit: null, didComeOn: false, didTimeOut: false };
  /** The latest one since the light was last down. */
  private command: { kind: CommandKind; timeMs: number } | null = null;
  private lastMotionMs = -Infinity;
  /** The earliest time at which the running timeout can have started. */
  private timeoutStartMs = -Infinity;

  constructor(private readonly options: LightCycleOptions) {}

  get isComplete(): boolean {
    return this.observation.didComeOn && this.observation.didTimeOut;
  }

  /** Only in the timeout's first half, so that a reading still tells an Off from the timeout. */
  isHeldOn(timeMs: number): boolean {
    return (
      this.observation.isLit === true && timeMs - this.timeoutStartMs < this.options.minLitMs / 2
    );
  }

  /** Whether the light is lit, with no command since it was down but an On button before `timeMs`. */
  isLitByMotionSince(timeMs: number): boolean {
    const { command } = this;
    return (
      this.observation.isLit === true &&
      (command === null || (command.kind === 'onButton' && command.timeMs < timeMs))
    );
  }

  recordCommand(kind: CommandKind, timeMs: number): void {
    this.command = { kind, timeMs };
  }

  /** For a report that is addressed to the light. */
  recordMotion(timeMs: number): void {
    this.lastMotionMs = timeMs;
    // A manual-on light may have gone down since its last reading, and then stays down.
    if (this.observation.isLit && !this.options.isManualOn) this.timeoutStartMs = timeMs;
  }

  /** A light that powers up lit has not come on at motion, so the next reading is no change. */
  recordNoAnswer(): void {
    this.observation = { ...this.observation, isLit: null };
  }

  /** The light was read at some time from `requestMs` to `replyMs`. */
  recordReading(isLit: boolean, requestMs: number, replyMs: number): void {
    const { isLit: wasLit, didComeOn, didTimeOut } = this.observation;
    const { isManualOn, minLitMs } = this.options;
    const commandKind = this.command?.kind;
    const hasExpectedTrigger = commandKind === (isManualOn ? 'onButton' : undefined);
    const isTimeout =
      commandKind !== 'other' && replyMs - this.timeoutStartMs >= minLitMs - DELIVERY_MARGIN_MS;
    this.observation = {
      isLit,
      didComeOn: didComeOn || (wasLit === false && isLit && hasExpectedTrigger),
      didTimeOut: didTimeOut || (wasLit === true && !isLit && isTimeout),
    };

    // Motion after the light has gone down restarts no timeout, so it counts once the light is seen lit.
    const hasRestarted = wasLit === true && isLit && this.lastMotionMs <= requestMs;
    if (hasRestarted) this.timeoutStartMs = Math.max(this.timeoutStartMs, this.lastMotionMs);
    if (isLit) return;
    this.timeoutStartMs = requestMs;
    if (this.command && this.command.timeMs < requestMs - DELIVERY_MARGIN_MS) this.command = null;
  }
}
