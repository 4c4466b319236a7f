/** Longer than the interval at which sensors repeat their report of an occupied room. */
export const WALK_TEST_TIMEOUT_S = 15;
/** The most that each property has during a walk test. */
export const WALK_TEST_TIMES_MS = { runTimeMs: WALK_TEST_TIMEOUT_S * 1000, prolongTimeMs: 5000 };
/** The same for a controller with `HoldLevels`, which counts the timeout in Prolong. */
export const WALK_TEST_HOLD_TIMES_MS = { prolongTimeMs: WALK_TEST_TIMEOUT_S * 1000 };
