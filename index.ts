// First, because noble looks for `crypto` when it is loaded.
import './src/platform/installCrypto';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { App } from './src/App';
import { BleMeshTransport } from './src/bluetooth/BleMeshTransport';
import { createAndroidClock } from './src/platform/androidClock';
import { PlxBleCentral } from './src/platform/ble/PlxBleCentral';
import { openEncryptedStore } from './src/platform/encryptedStore';
import { expoCodeScanner } from './src/platform/expoCodeScanner';
import { ExpoFileExchange } from './src/platform/ExpoFileExchange';
import { createPhoneSystem } from './src/platform/expoPhoneSystem';
import { getOrCreateInstallationMarker } from './src/platform/installationMarker';
import { secureRandom as random } from './src/platform/secureRandom';
import { systemClock } from './src/runtime/clock';
import type { Services } from './src/services';
import { PersistentLog } from './src/storage/PersistentLog';
import { AppLauncher } from './src/stores/AppLauncher';

const clock = Platform.OS === 'android' ? createAndroidClock() : systemClock;

/** Runs again on Retry, so the calls that can throw come before those that add listeners. */
function createServices(): Services {
  const installationMarker = getOrCreateInstallationMarker(random);
  const files = new ExpoFileExchange(clock);
  const keyValueStore = openEncryptedStore(random);
  const log = new PersistentLog(keyValueStore, clock);
  const hasUndecryptableData = keyValueStore.hasUndecryptableData();
  if (hasUndecryptableData) log.warn('Stored data has no encryption key and is kept unread');

  const system = createPhoneSystem(log);
  const createManager = (): BleManager => new BleManager();
  const central = new PlxBleCentral({ createManager, system, clock, logger: log });
  return {
    transport: new BleMeshTransport({ central, clock, random, logger: log }),
    keyValueStore,
    installationMarker,
    hasUndecryptableData,
    log,
    clock,
    random,
    files,
    system,
    scanner: expoCodeScanner,
  };
}

// `App` renders nothing until its fonts have loaded, and then hides the splash screen.
void SplashScreen.preventAutoHideAsync();

const launcher = new AppLauncher(createServices);
registerRootComponent(() => createElement(App, { launcher }));
