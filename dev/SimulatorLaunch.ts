import { observable, runInAction } from 'mobx';

import type { Host, LaunchOptions } from './hosts/host';
import { buildScenario } from './scenarios/buildScenario';
import type { SimulationState } from './simulationState';
import { Simulator } from './Simulator';

/** Raise it when a saved state can no longer be loaded; the sample office then replaces it. */
const STATE_VERSION = 2;

interface SavedState {
  version: number;
  state: SimulationState;
}

type LaunchStatus =
  | { type: 'building'; progress: number }
  | { type: 'failed'; message: string }
  | { type: 'ready'; simulator: Simulator };

/** Continues the saved simulation, or else builds a scenario. */
export class SimulatorLaunch {
  readonly options: LaunchOptions;
  private readonly currentStatus = observable.box<LaunchStatus>(
    { type: 'building', progress: 0 },
    { deep: false },
  );

  constructor(readonly host: Host) {
    this.options = host.takeLaunchOptions();
    this.start().then(
      (simulator) => this.setStatus({ type: 'ready', simulator }),
      (error: unknown) => {
        console.error(error);
        this.setStatus({ type: 'failed', message: String(error) });
      },
    );
  }

  get status(): LaunchStatus {
    return this.currentStatus.get();
  }

  private async start(): Promise<Simulator> {
    const { scenario, bluetoothState } = this.options;
    const state =
      (scenario === undefined ? this.readSavedState() : null) ??
      (await buildScenario(scenario ?? 'office', (progress) =>
        this.setStatus({ type: 'building', progress }),
      ));
    const simulator = new Simulator(this.host, state);
    if (bluetoothState) simulator.transport.setBluetoothState(bluetoothState);

    this.host.keepStateSaved(() => {
      const saved: SavedState = { version: STATE_VERSION, state: simulator.captureState() };
      return JSON.stringify(saved);
    });
    Object.assign(globalThis, { simulator });
    return simulator;
  }

  private readSavedState(): SimulationState | null {
    const text = this.host.readSavedState();
    if (text === null) return null;
    const { version, state } = JSON.parse(text) as SavedState;
    return version === STATE_VERSION ? state : null;
  }

  private setStatus(status: LaunchStatus): void {
    runInAction(() => this.currentStatus.set(status));
  }
}
