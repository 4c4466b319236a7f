const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * With a cold cache, the first screen test compiles React Native and the whole app, and each worker
 * that starts one meanwhile repeats that work. So one screen test runs first, and the slower
 * logic tests occupy the other workers until it has filled the cache. The faster ones run last,
 * which lets the workers free the screen tests' memory before they have to exit.
 */
module.exports = class ColdCacheSequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    const screenTests = sortedTests.filter(({ path }) => /[/\\]screens[/\\].*\.tsx$/.test(path));
    const logicTests = sortedTests.filter(({ path }) => path.endsWith('.ts'));
    const phoneTests = sortedTests.filter(({ path }) => path.endsWith('.tsx'));
    const slowerLogicTests = logicTests.slice(0, logicTests.length / 2);
    return [
      ...new Set([...screenTests.slice(0, 1), ...slowerLogicTests, ...phoneTests, ...sortedTests]),
    ];
  }
};
