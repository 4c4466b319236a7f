import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';

import { ExpoFileExchange } from '../../src/platform/ExpoFileExchange';
import { createPhoneSystem } from '../../src/platform/expoPhoneSystem';
import { SCENARIO_NAMES } from '../simulationState';
import type { Host } from './host';

/** A development build gets no event before a reload, so the state is saved at an interval. */
const SAVE_INTERVAL_MS = 3000;

/** Keeps the state in a file of its own, apart from the real app's storage. */
export function createPhoneHost(): Host {
  const stateFile = new File(Paths.document, 'simulation.json');
  const nextScenarioFile = new File(Paths.document, 'simulation-next-scenario.txt');
  return {
    takeLaunchOptions: () => {
      if (!nextScenarioFile.exists) return {};
      const nextScenario = nextScenarioFile.textSync();
      nextScenarioFile.delete();
      return { scenario: SCENARIO_NAMES.find((name) => name === nextScenario) };
    },
    readSavedState: () => (stateFile.exists ? stateFile.textSync() : null),
    keepStateSaved: (serializeState) => {
      setInterval(() => stateFile.write(serializeState()), SAVE_INTERVAL_MS);
    },
    restart: (scenario) => {
      nextScenarioFile.write(scenario);
      void reloadAppAsync();
    },
    createFileExchange: (clock) => new ExpoFileExchange(clock),
    createSystem: createPhoneSystem,
  };
}
