// Arithmetic on inclusive ranges of addresses or scene numbers.
import type { Block } from '../records/schemas';

export function createSingleBlock(value: number): Block {
  return { first: value, last: value };
}

/** Returns the same values as sorted blocks that neither overlap nor touch. */
export function mergeBlocks(blocks: Block[]): Block[] {
  const merged: Block[] = [];
  for (const { first, last } of [...blocks].sort((one, other) => one.first - other.first)) {
    const previous = merged.at(-1);
    if (previous !== undefined && first <= previous.last + 1)
      previous.last = Math.max(previous.last, last);
    else merged.push({ first, last });
  }
  return merged;
}

export function isOverlapping(block: Block, others: Block[]): boolean {
  return others.some((other) => other.first <= block.last && block.first <= other.last);
}

export function createBlock(first: number, size: number): Block {
  return { first, last: first + size - 1 };
}

export function appendBlock(blocks: Block[], block: Block): Block[] {
  const previous = blocks.at(-1);
  if (previous?.last !== block.first - 1) return [...blocks, block];
  return [...blocks.slice(0, -1), { first: previous.first, last: block.last }];
}

export function hasCapacity(current: Block | undefined, needed: Block, used: Block[]): boolean {
  return current !== undefined && needed.last <= current.last && !isOverlapping(needed, used);
}
