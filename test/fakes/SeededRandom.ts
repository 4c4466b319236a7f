import type { RandomSource } from '../../src/runtime/random';

/** A reproducible random source (Mulberry32). It is not cryptographically secure. */
export class SeededRandom implements RandomSource {
  private state: number;

  constructor(seed: number) {
    // Multiplying spreads consecutive seeds apart, so that their sequences do not overlap.
    this.state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  }

  /** Returns a number that is at least 0 and less than 1. */
  getFraction(): number {
    this.state = (this.state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer in `minimum..maximum`, both included. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  /** Returns a value of the standard normal distribution (Box-Muller transform). */
  getNormal(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.getFraction()));
    return radius * Math.cos(2 * Math.PI * this.getFraction());
  }

  getBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => this.getInteger(0, 255));
  }
}
