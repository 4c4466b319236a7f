export const MAX_STATION_COUNT = 1024;
const WORD_BIT_COUNT = 32;

/** A set of station indexes as bits, so that one operation compares 32 stations. */
export class StationSet {
  readonly words = new Int32Array(MAX_STATION_COUNT / WORD_BIT_COUNT);

  add(index: number): void {
    this.words[index >> 5]! |= 1 << index;
  }

  delete(index: number): void {
    this.words[index >> 5]! &= ~(1 << index);
  }

  has(index: number): boolean {
    return (this.words[index >> 5]! & (1 << index)) !== 0;
  }

  /** Lists the members that are in `required` and not in `excluded`. */
  filterMembers(required: StationSet, excluded: StationSet): number[] {
    const indexes: number[] = [];
    for (let wordIndex = 0; wordIndex < this.words.length; wordIndex++) {
      let bits = this.words[wordIndex]! & required.words[wordIndex]! & ~excluded.words[wordIndex]!;
      while (bits !== 0) {
        const bitIndex = 31 - Math.clz32(bits);
        indexes.push(wordIndex * WORD_BIT_COUNT + bitIndex);
        bits ^= 1 << bitIndex;
      }
    }
    return indexes;
  }
}
