/** Longer than the interval at which sensors repeat their report of an occupied room. */
export const WALK_TEST_TIMEOUT_S = 15;
/** The most that each property has during a walk test. */
export const WALK_TEST_TIMES_MS = { runTimeMs: WALK_TEST_TIMEOUT_S * 1000, prolongTimeMs: 5000 };
