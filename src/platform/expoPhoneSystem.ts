import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import type { Unsubscribe } from '../runtime/Emitter';
import type { Logger } from '../runtime/logger';
import type { PhoneSystem, SettingsPage } from '../runtime/phone';

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createPhoneSystem(logger: Logger): PhoneSystem {
  let wakeLockCount = 0;
  const logWakeLockError = (error: unknown): void =>
    logger.warn('Screen wake lock failed', { error: String(error) });

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    phoneModel: `${Device.manufacturer} ${Device.modelName}, ${Platform.OS} ${Device.osVersion}`,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    getTimeZoneId: () => getCalendars()[0].timeZone,
    openSettings,
    copyText: async (text) => {
      await Clipboard.setStringAsync(text);
    },
    keepScreenAwake: () => {
      const tag = `wake-lock-${++wakeLockCount}`;
      activateKeepAwakeAsync(tag).catch(logWakeLockError);
      return () => {
        deactivateKeepAwake(tag).catch(logWakeLockError);
      };
    },
    onForegroundChange,
  };
}

/** iOS has a public link to the app's own settings page only. */
function openSettings(page: SettingsPage): Promise<void> {
  if (Platform.OS === 'ios' || page === 'appPermissions') return Linking.openSettings();
  return Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
}

/** `inactive` counts as foreground: iOS reports it under Control Centre and system prompts. */
function onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}
