import { runSeed } from './runSeed';

// Jest fails a test on an unhandled rejection. `npm run test:soak` prints a failing seed's trace.
test.each([1, 2, 3])(
  'the site recovers from the random edits and faults of seed %i',
  async (seed) => {
    const { failures, checkedClaimCount } = await runSeed(seed);

    expect(failures).toEqual([]);
    expect(checkedClaimCount).toBeGreaterThan(100);
  },
);
