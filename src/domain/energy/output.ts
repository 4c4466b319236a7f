/** A level is perceptual: light output, which stands in for lighting power, is its square. */
export function getOutputPct(level: number): number {
  return (level * level) / 100;
}

/** The highest whole level whose output is at most `outputPct`. */
export function getHighestLevel(outputPct: number): number {
  return Math.floor(Math.sqrt(outputPct * 100));
}

/** For example "80% (64% power)". Rounded up, so that a miss never reads as the limit itself. */
export function formatLevelWithPower(level: number): string {
  if (level === 100) return '100%';
  return `${level}% (${Math.ceil(getOutputPct(level))}% power)`;
}
