import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import { createPhoneSystem } from '../../src/platform/expoPhoneSystem';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
const system = createPhoneSystem(logger);

beforeEach(() => jest.clearAllMocks());

describe('foreground changes', () => {
  function listChanges(initialState, states) {
    AppState.currentState = initialState;
    const listener = jest.fn();
    system.onForegroundChange(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    states.forEach((state) => emitState(state));
    return listener.mock.calls.flat();
  }

  test('reports leaving and returning once each', () => {
    const states = ['inactive', 'background', 'inactive', 'active'];
    expect(listChanges('active', states)).toEqual([false, true]);
  });

  test('reports nothing for an iOS system prompt', () => {
    expect(listChanges('active', ['inactive', 'active'])).toEqual([]);
  });

  test('reports the foreground after a start in the background', () => {
    expect(listChanges('background', ['active'])).toEqual([true]);
  });
});

describe('settings', () => {
  test.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ] as const)('opens the %s page of Android', async (page, expectedAction) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await system.openSettings(page);
    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
  });

  test.each([
    ['android', 'appPermissions'],
    ['ios', 'bluetooth'],
  ] as const)("opens the app's own page on %s for %s", async (platform, page) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await system.openSettings(page);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('wake locks', () => {
  test('releases only its own lock when two overlap', () => {
    const releaseFirst = system.keepScreenAwake();
    system.keepScreenAwake();
    releaseFirst();
    const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
    expect(secondTag).not.toBe(firstTag);
    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
  });

  test('logs a refused lock and does not throw', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('no activity'));
    system.keepScreenAwake();
    await Promise.resolve();
    expect(logger.warn).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [true, true],
  [null, false],
])('takes the calendar setting uses24hourClock=%s as %s', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }] as never);
  expect(system.uses24HourClock()).toBe(expected);
});
