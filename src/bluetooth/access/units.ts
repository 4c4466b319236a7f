import { LIGHTNESS_PER_LEVEL } from '../../mesh/tables/lighting';
import type { FieldReader } from './FieldReader';
import { assertInRange, type FieldWriter } from './FieldWriter';

const STEP_RESOLUTIONS_MS = [100, 1000, 10_000, 600_000];
const UNKNOWN_STEP_COUNT = 0x3f;
const MAX_TRANSITION_STEP_COUNT = 0x3e;
const MAX_PERIOD_STEP_COUNT = 0x3f;

export function convertLevelToLightness(level: number): number {
  assertInRange('level', level, 0, 100);
  return Math.round(level * LIGHTNESS_PER_LEVEL);
}

/** Returns the whole level that encodes to `lightness` if there is one, else a fraction. */
export function convertLightnessToLevel(lightness: number): number {
  const level = lightness / LIGHTNESS_PER_LEVEL;
  return convertLevelToLightness(Math.round(level)) === lightness ? Math.round(level) : level;
}

export function writeLevel(writer: FieldWriter, level: number): void {
  writer.writeUint('lightness', 16, convertLevelToLightness(level));
}

export function readLevel(reader: FieldReader): number {
  return convertLightnessToLevel(reader.readUint(16));
}

function findNearestSteps(
  durationMs: number,
  maxStepCount: number,
): { stepCount: number; resolutionIndex: number; errorMs: number } {
  return STEP_RESOLUTIONS_MS.map((resolutionMs, resolutionIndex) => {
    const stepCount = Math.min(maxStepCount, Math.round(durationMs / resolutionMs));
    return { stepCount, resolutionIndex, errorMs: Math.abs(stepCount * resolutionMs - durationMs) };
  }).reduce((nearest, steps) => (steps.errorMs < nearest.errorMs ? steps : nearest));
}

function readSteps(reader: FieldReader): { stepCount: number; durationMs: number } {
  const stepCount = reader.readUint(6);
  return { stepCount, durationMs: stepCount * (STEP_RESOLUTIONS_MS[reader.readUint(2)] ?? 0) };
}

/** Writes the nearest Generic Default Transition Time (Mesh Model 1.1, section 3.1.3); null is unknown. */
export function writeTransitionTime(writer: FieldWriter, transitionMs: number | null): void {
  if (transitionMs === null) {
    writer.writeUint('transitionMs', 8, UNKNOWN_STEP_COUNT);
    return;
  }
  assertInRange('transitionMs', transitionMs, 0, MAX_TRANSITION_STEP_COUNT * 600_000);
  const { stepCount, resolutionIndex } = findNearestSteps(transitionMs, MAX_TRANSITION_STEP_COUNT);
  writer.writeUint('stepCount', 6, stepCount);
  writer.writeUint('resolutionIndex', 2, resolutionIndex);
}

export function readTransitionTime(reader: FieldReader): number | null {
  const { stepCount, durationMs } = readSteps(reader);
  return stepCount === UNKNOWN_STEP_COUNT ? null : durationMs;
}

/** A period is read back and compared, so one that the format cannot hold is refused. */
export function writePeriod(writer: FieldWriter, periodMs: number): void {
  const { stepCount, resolutionIndex, errorMs } = findNearestSteps(periodMs, MAX_PERIOD_STEP_COUNT);
  if (errorMs !== 0) {
    throw new RangeError(
      `periodMs must be up to 63 steps of 100 ms, 1 s, 10 s or 10 min, got ${periodMs}`,
    );
  }
  writer.writeUint('stepCount', 6, stepCount);
  writer.writeUint('resolutionIndex', 2, resolutionIndex);
}

export function readPeriod(reader: FieldReader): number {
  return readSteps(reader).durationMs;
}
