import { AppState } from 'react-native';

import { createAndroidClock } from '../../src/platform/androidClock';
import { systemClock } from '../../src/runtime/clock';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
  scheduleOnRuntime: (_runtime, worklet) => worklet(),
  scheduleOnRN: (callback) => callback(),
}));

beforeEach(() => jest.useFakeTimers());

/** As on Android, the timers of the React Native runtime do not fire in the background. */
function suspendSystemTimers() {
  return jest.spyOn(systemClock, 'startTimer').mockReturnValue(() => {});
}

function enterBackground() {
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  emitState('background');
}

describe('while system timers are suspended', () => {
  let startTimerSpy;
  beforeEach(() => {
    startTimerSpy = suspendSystemTimers();
  });
  afterEach(() => startTimerSpy.mockRestore());

  test('fires a timer that was started in the foreground', () => {
    const callback = jest.fn();
    createAndroidClock().startTimer(60, callback);

    enterBackground();
    jest.advanceTimersByTime(60);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('fires no timer before it is due', () => {
    const callback = jest.fn();
    createAndroidClock().startTimer(60, callback);

    enterBackground();
    jest.advanceTimersByTime(59);

    expect(callback).not.toHaveBeenCalled();
  });

  test('skips a due timer that an earlier callback cancelled', () => {
    const clock = createAndroidClock();
    const callback = jest.fn();
    const cancelTimer = clock.startTimer(15, callback);
    clock.startTimer(10, cancelTimer);

    enterBackground();
    jest.advanceTimersByTime(100);

    expect(callback).not.toHaveBeenCalled();
  });

  test('stops firing timers after 5 s in the background', () => {
    const callback = jest.fn();
    createAndroidClock().startTimer(5100, callback);

    enterBackground();
    jest.advanceTimersByTime(10_000);

    expect(callback).not.toHaveBeenCalled();
  });
});

test('fires a timer once when system timers run too', () => {
  const callback = jest.fn();
  createAndroidClock().startTimer(60, callback);

  enterBackground();
  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});
