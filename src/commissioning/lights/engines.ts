import type { LightControl } from '../live/LightControl';
import type { LiveState } from '../live/LiveState';
import type { StatePoller } from '../live/StatePoller';
import type { SyncEngine } from '../sync/SyncEngine';
import type { LightReservations } from './LightReservations';

/** The engines of the open zone that scenes, timers, calibration and walk tests work through. */
export interface LightingEngines {
  sync: SyncEngine;
  live: LiveState;
  lights: LightControl;
  poller: StatePoller;
  reservations: LightReservations;
}
