const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * With a cold cache, the first screen test compiles React Native and the whole app, and each worker
 * that starts one meanwhile repeats that work. So one screen test runs first, and the logic tests
 * occupy the other workers until it has filled the cache.
 */
module.exports = class ColdCacheSequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    const screenTests = sortedTests.filter(({ path }) => /[/\\]screens[/\\].*\.tsx$/.test(path));
    const logicTests = sortedTests.filter(({ path }) => path.endsWith('.ts'));
    return [...new Set([...screenTests.slice(0, 1), ...logicTests, ...sortedTests])];
  }
};
