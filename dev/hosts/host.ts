import type { BluetoothState } from '../../src/mesh/transport';
import type { Clock } from '../../src/runtime/clock';
import type { Logger } from '../../src/runtime/logger';
import type { FileExchange, PhoneSystem } from '../../src/runtime/phone';
import type { ScenarioName } from '../simulationState';

export interface LaunchOptions {
  /** Starts this scenario afresh, in place of the saved state. */
  scenario?: ScenarioName;
  bluetoothState?: BluetoothState;
  textScale?: number;
  isPanelHidden?: boolean;
}

/** What the dev entry needs from the browser or the development build that runs it. */
export interface Host {
  /** Returns the options of this launch. A reload does not repeat `scenario` or `bluetoothState`. */
  takeLaunchOptions(): LaunchOptions;
  readSavedState(): string | null;
  /** Saves the result of `serializeState` often enough that a reload keeps it. */
  keepStateSaved(serializeState: () => string): void;
  restart(scenario: ScenarioName): void;
  createFileExchange(clock: Clock): FileExchange;
  createSystem(logger: Logger): PhoneSystem;
}
