import type { Clock } from '../../runtime/clock';
import { PDU_INTERVAL_MS } from './TransmitQueue';

const WINDOW_MS = 2_000;
/** Two thirds of what a proxy can forward. Another phone's live control stays below it. */
const MAX_PDU_COUNT = ((2 / 3) * WINDOW_MS) / PDU_INTERVAL_MS;

/** Detects that overheard traffic leaves too little of the proxy's capacity for replies. */
export class OverloadDetector {
  private windowStartMs = 0;
  private pduCount = 0;

  constructor(private readonly clock: Clock) {}

  recordOverheardPdu(): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    if (nowMs - this.windowStartMs >= WINDOW_MS) {
      this.windowStartMs = nowMs;
      this.pduCount = 0;
    }
    this.pduCount++;
  }

  isOverloaded(): boolean {
    return this.pduCount > MAX_PDU_COUNT;
  }
}
