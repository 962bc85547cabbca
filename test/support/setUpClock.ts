// Stops `Date` at `fakeTimers.now` of jest.config.js. Timers stay real, unless a test calls
// `jest.useFakeTimers()`, which starts from the same instant.
function freezeDate() {
  jest.useFakeTimers({
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

// The first call covers module-level code and `beforeAll`.
freezeDate();
beforeEach(freezeDate);
