import { AppState } from 'react-native';
import {
  createWorkletRuntime,
  scheduleOnRN,
  scheduleOnRuntime,
  type WorkletRuntime,
} from 'react-native-worklets';

import { systemClock, type Clock } from '../runtime/clock';

/** As long as iOS keeps running an app that has left the foreground. */
const BACKGROUND_RUN_TIME_MS = 5000;
const POLL_INTERVAL_MS = 20;

interface PendingTimer {
  dueMs: number;
  run: () => void;
}

/**
 * A clock whose timers still fire for `BACKGROUND_RUN_TIME_MS` in the background, so that the app
 * can restore the lights and release the radio. React Native suspends `setTimeout` as soon as the
 * Android activity pauses, but a worklet runtime's timers run on a thread of their own.
 */
export function createAndroidClock(): Clock {
  const pendingTimers = new Set<PendingTimer>();
  let pollingRuntime: WorkletRuntime | undefined;

  const runDueTimers = (): void => {
    const nowMs = systemClock.getMonotonicTimeMs();
    const dueTimers = [...pendingTimers].filter(({ dueMs }) => dueMs <= nowMs);
    for (const timer of dueTimers.sort((first, second) => first.dueMs - second.dueMs)) {
      // An earlier callback may have cancelled this timer.
      if (pendingTimers.has(timer)) timer.run();
    }
  };

  AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    pollingRuntime ??= createWorkletRuntime({ name: 'timers' });
    scheduleOnRuntime(pollingRuntime, () => {
      'worklet';
      for (let delayMs = 0; delayMs <= BACKGROUND_RUN_TIME_MS; delayMs += POLL_INTERVAL_MS) {
        setTimeout(() => scheduleOnRN(runDueTimers), delayMs);
      }
    });
  });

  const startTimer: Clock['startTimer'] = (delayMs, callback) => {
    const run = (): void => {
      cancelTimer();
      callback();
    };
    const timer = { dueMs: systemClock.getMonotonicTimeMs() + delayMs, run };
    const cancelSystemTimer = systemClock.startTimer(delayMs, run);
    const cancelTimer = (): void => {
      pendingTimers.delete(timer);
      cancelSystemTimer();
    };
    pendingTimers.add(timer);
    return cancelTimer;
  };

  return { ...systemClock, startTimer };
}
