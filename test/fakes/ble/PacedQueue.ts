import type { Clock } from '../../../src/runtime/clock';
import { MESH_PDU_INTERVAL_MS, MESH_QUEUE_CAPACITY } from './timing';

/** One direction between a phone and the mesh: one network PDU per interval, with a finite queue. */
export class PacedQueue {
  /** The number of PDUs that found the queue full. */
  droppedCount = 0;
  private nextSlotAtMs = 0;

  constructor(private readonly clock: Clock) {}

  /** How long a PDU that is added now would wait. */
  get backlogMs(): number {
    return Math.max(0, this.nextSlotAtMs - this.clock.getTimeMs());
  }

  enqueue(transmit: () => void): void {
    const delayMs = this.backlogMs;
    if (delayMs > MESH_QUEUE_CAPACITY * MESH_PDU_INTERVAL_MS) {
      this.droppedCount++;
      return;
    }
    this.nextSlotAtMs = this.clock.getTimeMs() + delayMs + MESH_PDU_INTERVAL_MS;
    if (delayMs === 0) transmit();
    else this.clock.startTimer(delayMs, transmit);
  }
}
