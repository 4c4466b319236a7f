import { router, type Href } from 'expo-router';
import { observable, runInAction } from 'mobx';

import { systemClock, waitFor } from '../src/runtime/clock';
import type { Host, LaunchOptions } from './hosts/host';
import { buildScenario } from './scenarios/buildScenario';
import type { ScenarioName, SimulationState } from './simulationState';
import { Simulator } from './Simulator';

/** Raise it when a saved state can no longer be loaded; the sample office then replaces it. */
const STATE_VERSION = 5;

interface SavedState {
  version: number;
  state: SimulationState;
}

type LaunchStatus =
  | { type: 'building'; progress: number }
  | { type: 'failed'; message: string }
  | { type: 'ready'; simulator: Simulator };

/**
 * Continues the saved simulation, or else builds a scenario. The screenshot script reaches it as
 * `globalThis.simulatorLaunch`, to restart the app and scale its text without a reload.
 */
export class SimulatorLaunch {
  readonly options: LaunchOptions;
  private readonly currentStatus = observable.box<LaunchStatus>(
    { type: 'building', progress: 0 },
    { deep: false },
  );
  private readonly currentTextScale = observable.box(1);

  constructor(readonly host: Host) {
    this.options = host.takeLaunchOptions();
    this.setTextScale(this.options.textScale ?? 1);
    Object.assign(globalThis, { simulatorLaunch: this });
    this.start().catch((error: unknown) => {
      console.error(error);
      this.setStatus({ type: 'failed', message: String(error) });
    });
  }

  get status(): LaunchStatus {
    return this.currentStatus.get();
  }

  get textScale(): number {
    return this.currentTextScale.get();
  }

  setTextScale(textScale: number): void {
    runInAction(() => this.currentTextScale.set(textScale));
  }

  buildState(scenario: ScenarioName): Promise<SimulationState> {
    return buildScenario(scenario, (progress) => this.setStatus({ type: 'building', progress }));
  }

  createSimulator(state: SimulationState): Simulator {
    return new Simulator(this.host, state);
  }

  mountApp(simulator: Simulator): void {
    Object.assign(globalThis, { simulator });
    this.setStatus({ type: 'ready', simulator });
  }

  async unmountApp(): Promise<void> {
    const { status } = this;
    if (status.type === 'ready') status.simulator.clock.freeze();
    this.setStatus({ type: 'building', progress: 0 });
    // React unmounts the app in a later task.
    await waitFor(systemClock, 0);
  }

  /** The app always mounts on the URL that the page was loaded with. */
  openPath(path: string): void {
    router.push(path as Href, { withAnchor: true });
  }

  private async start(): Promise<void> {
    const { scenario, bluetoothState } = this.options;
    const state =
      (scenario === undefined ? this.readSavedState() : null) ??
      (await this.buildState(scenario ?? 'office'));
    const simulator = this.createSimulator(state);
    if (bluetoothState) simulator.setBluetoothState(bluetoothState);
    this.host.keepStateSaved(() => {
      const saved: SavedState = { version: STATE_VERSION, state: simulator.captureState() };
      return JSON.stringify(saved);
    });
    this.mountApp(simulator);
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
