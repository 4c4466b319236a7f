import { observable, runInAction } from 'mobx';

import type { BluetoothState } from '../mesh/transport';
import type { Unsubscribe } from '../runtime/Emitter';
import type { SettingsPage } from '../runtime/phone';
import type { Services } from '../services';

const SETTINGS_PAGES: Partial<Record<BluetoothState, SettingsPage>> = {
  denied: 'appPermissions',
  locationOff: 'location',
};

/** Whether the phone's Bluetooth can be used. */
export class BluetoothStore {
  private readonly currentState = observable.box<BluetoothState>('unknown');
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly services: Services) {
    this.setState(services.transport.getBluetoothState());
    this.unsubscribe = services.transport.onBluetoothState((state) => this.setState(state));
  }

  get state(): BluetoothState {
    return this.currentState.get();
  }

  async requestAccess(): Promise<void> {
    try {
      this.setState(await this.services.transport.requestBluetoothAccess());
    } catch (error) {
      this.services.log.error('Bluetooth access request failed', { error: String(error) });
    }
  }

  /** Opens the system page on which the user can correct the current state. */
  openSettings(): Promise<void> {
    return this.services.system.openSettings(SETTINGS_PAGES[this.state] ?? 'bluetooth');
  }

  dispose(): void {
    this.unsubscribe();
  }

  private setState(state: BluetoothState): void {
    runInAction(() => this.currentState.set(state));
  }
}
