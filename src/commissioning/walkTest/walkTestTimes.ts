import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { LcProperties } from '../../domain/settings/setting';

/** Longer than the interval at which sensors repeat their report of an occupied room. */
export const WALK_TEST_TIMEOUT_S = 15;
const WALK_TEST_DIMMED_MS = 5000;
/** A light that is lit this long after every other trigger is being kept on by a linked room. */
export const LINK_HOLD_S = 35;
/** The timeout starts when this fade has ended. */
const WALK_TEST_FADE_ON_MS = 1000;

/** The most that each property has during a walk test. */
export function getWalkTestTimesMs({ countsTimeoutInProlong }: DevicePlan): LcProperties {
  const timeoutMs = WALK_TEST_TIMEOUT_S * 1000;
  const fades = { fadeOnMs: WALK_TEST_FADE_ON_MS, fadeStandbyAutoMs: WALK_TEST_DIMMED_MS };
  return countsTimeoutInProlong
    ? { prolongTimeMs: timeoutMs, ...fades }
    : { runTimeMs: timeoutMs, prolongTimeMs: WALK_TEST_DIMMED_MS, ...fades };
}
