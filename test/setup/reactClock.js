// React's development build captures a stack trace for the first 10,000 elements of every second,
// which took a quarter of the rendering time. It keeps the `performance` object that it finds when
// it loads, so with a stopped clock it captures those of a test file's first 10,000 elements only.
globalThis.performance = { now: () => 0 };
require('react-test-renderer');

// The preset's `now` is a `jest.fn`, which keeps a record of every call.
globalThis.performance = { now: Date.now };
