/** Longer than the interval at which sensors repeat their report of an occupied room. */
export const WALK_TEST_TIMEOUT_S = 15;
export const WALK_TEST_DIMMED_DURATION_S = 5;
