import type { PduOrigin } from './NetworkState';

/**
 * Replay protection (Mesh Protocol 1.1, section 3.9.8). Only authenticated PDUs reach it, and it
 * holds at most one number for each unicast address.
 */
export class ReplayList {
  private readonly latestCounters = new Map<number, { ivIndex: number; seq: number }>();

  /** Records the PDU and returns true, unless its source has sent this or a later one. */
  accept({ src, ivIndex, seq }: PduOrigin): boolean {
    const latest = this.latestCounters.get(src);
    if (latest && (ivIndex === latest.ivIndex ? seq <= latest.seq : ivIndex < latest.ivIndex)) {
      return false;
    }
    this.latestCounters.set(src, { ivIndex, seq });
    return true;
  }

  /** A newly provisioned element starts at sequence number 0. */
  removeSource(src: number): void {
    this.latestCounters.delete(src);
  }
}
