import { Mutex } from 'async-mutex';
import { observable, runInAction } from 'mobx';

import {
  CalibrationError,
  type CalibrationFailureCause,
} from '../commissioning/calibration/calibrationError';
import type { LuxReading } from '../commissioning/calibration/luxAnalysis';
import {
  CALIBRATION_LEVELS,
  findPreconditionFailure,
  listLuxSensors,
  measureGroup,
} from '../commissioning/calibration/measureGroup';
import type { LightingEngines } from '../commissioning/lights/engines';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import { updateGroup } from '../domain/edits/groupEdits';
import { findActiveCalibration } from '../domain/planning/daylightLimitations';
import { planLcLevel } from '../domain/planning/daylightRegulator';
import { listGroupLights } from '../domain/planning/lightProfiles';
import type { Calibration, Device } from '../domain/records/schemas';
import { getRecord } from '../domain/records/selectors';
import { createCalibrationFingerprint, hasCalibrationLapsed } from '../domain/results/fingerprints';
import { getStageLevels } from '../domain/sensorBehaviour';
import { MeshError } from '../mesh/errors';
import { combineSignals } from '../runtime/concurrency';
import { StorageError } from '../storage/errors';

export type CalibrationRun = {
  groupId: string;
  /** The stable readings so far, by rising level. The first is the daylight. */
  readings: LuxReading[];
} & (
  | { status: 'measuring'; /** 0 to 1. */ progress: number; isCheckingRegulators?: true }
  | { status: 'restoring' }
  | { status: 'finished'; result: Calibration; unreachableLightCount: number }
  | { status: 'failed'; cause: CalibrationFailureCause }
);

/** Reserving the lights, the second reading at level 0 and the regulator check count as steps too. */
const STEP_COUNT = CALIBRATION_LEVELS.length + 3;

/** Measures one group at a time. The lights are restored before a result or a failure shows. */
export class CalibrationStore {
  private readonly runState = observable.box<CalibrationRun | null>(null, { deep: false });
  private abortController = new AbortController();
  /** Locked until the lights of every run have been restored. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: LightingEngines,
  ) {
    context.operations.register({
      isActive: () => this.mutex.isLocked(),
      interrupt: () => this.interrupt(),
    });
  }

  get run(): CalibrationRun | null {
    return this.runState.get();
  }

  /** Null for a group whose lights do not follow daylight, even if it was calibrated. */
  findActive(groupId: string): Calibration | null {
    return findActiveCalibration(this.engines.live.getIndex(), groupId);
  }

  hasLapsed(groupId: string): boolean {
    return hasCalibrationLapsed(this.engines.live.getIndex(), groupId);
  }

  /** The first is the one that `start` uses by default. */
  listSensors(groupId: string): Device[] {
    return listLuxSensors(this.engines.live.getIndex(), groupId);
  }

  getPreconditionFailure(groupId: string): CalibrationFailureCause | null {
    return findPreconditionFailure(this.engines.live.getIndex(), groupId);
  }

  /** The illuminance that the group holds at its turn-on level and trim. */
  getSetpointLux(groupId: string, { targetLux }: Calibration): number {
    const group = getRecord(this.context.document.data, 'groups', groupId);
    return Math.round(planLcLevel(getStageLevels(group).occupied, targetLux).lux);
  }

  getSavedCounts(groupId: string): SyncCounts {
    const lights = listGroupLights(this.engines.live.getIndex(), [groupId]);
    return this.engines.sync.countDevices(lights.map(({ id }) => id));
  }

  /** Cancels a run in progress. Resolves when the run has ended, whatever its outcome. */
  start(groupId: string, sensorDeviceId?: string): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setRun({ groupId, readings: [], status: 'measuring', progress: 0 });
    return this.mutex.runExclusive(() => this.calibrate(groupId, sensorDeviceId, signal));
  }

  /** Stops measuring, or discards the result. Resolves once the lights have been restored. */
  cancel(): Promise<void> {
    this.abortController.abort();
    this.setRun(null);
    return this.mutex.waitForUnlock();
  }

  /** Ends a measurement as a lost connection does. Resolves once the lights have been restored. */
  interrupt(): Promise<void> {
    const { run } = this;
    if (run?.status === 'measuring') {
      const { groupId, readings } = run;
      this.abortController.abort();
      this.setRun({ groupId, readings, status: 'failed', cause: 'connectionLost' });
    }
    return this.mutex.waitForUnlock();
  }

  accept(): void {
    const { run } = this;
    if (run?.status !== 'finished') throw new Error(`Cannot accept with status=${run?.status}`);
    const { groupId, result } = run;
    const fingerprint = createCalibrationFingerprint(this.engines.live.getIndex(), groupId, result);
    this.context.document.commit([
      updateGroup(groupId, { calibration: { ...result, fingerprint } }),
    ]);
    this.setRun(null);
  }

  clear(groupId: string): void {
    this.context.document.commit([updateGroup(groupId, { calibration: null })]);
  }

  dispose(): void {
    this.abortController.abort();
  }

  private async calibrate(
    groupId: string,
    sensorDeviceId: string | undefined,
    signal: AbortSignal,
  ): Promise<void> {
    const { context } = this;
    let readings: LuxReading[] = [];
    const report = (run: CalibrationRun): void => {
      if (!signal.aborted) this.setRun(run);
    };
    const onReadings = (latest: LuxReading[]): void => {
      readings = latest;
      const progress = (readings.length + 1) / STEP_COUNT;
      report({ groupId, readings, status: 'measuring', progress });
    };
    const onCheckingRegulators = (): void => {
      const progress = (STEP_COUNT - 1) / STEP_COUNT;
      report({ groupId, readings, status: 'measuring', progress, isCheckingRegulators: true });
    };

    try {
      const sensor = this.chooseSensor(groupId, sensorDeviceId);
      const group = getRecord(context.document.data, 'groups', groupId);
      const reservation = await this.engines.reservations.reserveGroup(groupId);
      const { links, unreachableCount: unreachableLightCount } = reservation;
      onReadings([]);
      const result = await measureGroup({
        context,
        group,
        sensor,
        links,
        signal: combineSignals([signal, reservation.signal]),
        onReadings,
        onCheckingRegulators,
      })
        .catch((error: unknown) => {
          if (!reservation.signal.aborted) throw error;
          throw new CalibrationError('interrupted', String(error));
        })
        .finally(() => {
          report({ groupId, readings, status: 'restoring' });
          return reservation.release();
        });
      report({ groupId, readings, status: 'finished', result, unreachableLightCount });
    } catch (error) {
      context.logger.info('Calibration ended without a result', { error: String(error) });
      report({ groupId, readings, status: 'failed', cause: this.findFailureCause(error) });
    }
  }

  private chooseSensor(groupId: string, sensorDeviceId: string | undefined): Device {
    const preconditionFailure = this.getPreconditionFailure(groupId);
    const sensors = this.listSensors(groupId);
    const sensor =
      sensors.find(({ id }) => id === sensorDeviceId) ??
      sensors.find(({ id }) => this.engines.live.getDevice(id).isOnline !== false) ??
      sensors[0];
    if (preconditionFailure || !sensor) {
      throw new CalibrationError(preconditionFailure ?? 'noLightSensor', `groupId=${groupId}`);
    }
    return sensor;
  }

  private findFailureCause(error: unknown): CalibrationFailureCause {
    if (error instanceof MeshError) return 'connectionLost';
    if (error instanceof StorageError) return 'storage';
    if (!(error instanceof CalibrationError)) return 'unexpected';
    const isConnected = this.context.transport.getConnectionState() === 'connected';
    return error.code === 'lightsNotResponding' && !isConnected ? 'connectionLost' : error.code;
  }

  private setRun(run: CalibrationRun | null): void {
    runInAction(() => this.runState.set(run));
  }
}
