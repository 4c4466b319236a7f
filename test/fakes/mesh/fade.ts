/** A linear transition. Its value is computed when read, so a fade needs no timer. */
export interface Fade {
  from: number;
  to: number;
  startMs: number;
  endMs: number;
}

export function createSteadyFade(value: number): Fade {
  return { from: value, to: value, startMs: 0, endMs: 0 };
}

export function getFadeValue({ from, to, startMs, endMs }: Fade, timeMs: number): number {
  if (timeMs >= endMs) return to;
  return from + ((to - from) * (timeMs - startMs)) / (endMs - startMs);
}

export function redirectFade(fade: Fade, to: number, timeMs: number, durationMs: number): Fade {
  return { from: getFadeValue(fade, timeMs), to, startMs: timeMs, endMs: timeMs + durationMs };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
