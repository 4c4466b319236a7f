import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { createPhoneSystem } from '../../src/platform/expoPhoneSystem';
import { SCENARIO_NAMES } from '../simulationState';
import { browserFileExchange } from './browserFileExchange';
import type { Host, LaunchOptions } from './host';

const STORAGE_KEY = 'simulation';
const BLUETOOTH_STATES = ['ready', 'off', 'denied', 'locationOff', 'unsupported'] as const;

function takeLaunchOptions(): LaunchOptions {
  const query = new URLSearchParams(location.search);
  const appearance = {
    textScale: Number(query.get('textScale')) || undefined,
    isPanelHidden: query.get('panel') === 'hidden',
  };
  // The router keeps the query in the address, and a reload or a step back must not start again.
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (navigation?.type !== 'navigate') return appearance;
  return {
    ...appearance,
    scenario: SCENARIO_NAMES.find((name) => name === query.get('scenario')),
    bluetoothState: BLUETOOTH_STATES.find((state) => state === query.get('bluetooth')),
  };
}

/** Keeps the state in `localStorage`, compressed so that the 500-device site fits its quota. */
export const browserHost: Host = {
  takeLaunchOptions,
  readSavedState: () => {
    const compressed = localStorage.getItem(STORAGE_KEY);
    return compressed === null ? null : strFromU8(inflateSync(strToU8(compressed, true)));
  },
  keepStateSaved: (serializeState) => {
    addEventListener('pagehide', () => {
      const compressed = deflateSync(strToU8(serializeState()), { level: 1 });
      localStorage.setItem(STORAGE_KEY, strFromU8(compressed, true));
    });
  },
  restart: (scenario) => location.assign(`/?scenario=${scenario}`),
  createFileExchange: () => browserFileExchange,
  // A browser may refuse a wake lock, and a preview needs none.
  createSystem: (logger) => ({
    ...createPhoneSystem(logger),
    keepScreenAwake: () => () => undefined,
  }),
};
