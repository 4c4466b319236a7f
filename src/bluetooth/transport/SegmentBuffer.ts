import { concatBytes } from '@noble/hashes/utils.js';

import { PduError } from '../bytes';
import type { AccessSegment } from './lowerTransport';

/** Collects the segments of one message, in any order and with duplicates. */
export class SegmentBuffer {
  /** The value for a Segment Acknowledgment. */
  ackedSegments = 0;
  private readonly segments: Uint8Array[] = [];

  constructor(readonly segmentCount: number) {}

  addSegment(segment: AccessSegment): void {
    if (segment.segmentCount !== this.segmentCount) {
      throw new PduError(
        `segmentCount changed from ${this.segmentCount} to ${segment.segmentCount}`,
      );
    }
    this.segments[segment.segmentIndex] = segment.data;
    this.ackedSegments = (this.ackedSegments | (1 << segment.segmentIndex)) >>> 0;
  }

  isComplete(): boolean {
    return this.ackedSegments === 2 ** this.segmentCount - 1;
  }

  hasMissingSegmentAfter(segmentIndex: number): boolean {
    for (let index = segmentIndex + 1; index < this.segmentCount; index++) {
      if (this.segments[index] === undefined) return true;
    }
    return false;
  }

  /** Call only when `isComplete()`. */
  getUpperPdu(): Uint8Array {
    return concatBytes(...this.segments);
  }
}
