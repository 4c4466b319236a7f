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
  type Measurement,
} from '../commissioning/calibration/measureGroup';
import { measureRows } from '../commissioning/calibration/measureRows';
import type { RowOutcome } from '../commissioning/calibration/rowAnalysis';
import { waitForTrims } from '../commissioning/calibration/waitForTrims';
import type { LightingEngines } from '../commissioning/lights/engines';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import { isLight } from '../domain/devices/capabilities';
import { replaceCalibrations } from '../domain/edits/calibrationEdits';
import { updateGroup } from '../domain/edits/groupEdits';
import {
  findActiveCalibration,
  listCalibratedGroups,
} from '../domain/planning/daylightLimitations';
import { applyLuxTarget } from '../domain/luxTarget';
import { planLcLevel } from '../domain/planning/daylightRegulator';
import { listGroupLights } from '../domain/planning/lightProfiles';
import type { Calibration, Device, Group } from '../domain/records/schemas';
import { getRecord, getRoom, listRows } from '../domain/records/selectors';
import { hasCalibrationLapsed } from '../domain/results/fingerprints';
import { getStageLevels } from '../domain/sensorBehaviour';
import { MeshError } from '../mesh/errors';
import { combineSignals } from '../runtime/concurrency';
import { StorageError } from '../storage/errors';

/** What a run has measured: the room as a whole, or its rows. */
type Measured =
  { status: 'finished'; result: Calibration } | { status: 'finishedRows'; rows: RowOutcome[] };

/** `onRow` reports the name of each row that is lit alone. */
type Measure = (measurement: Measurement, onRow: (name: string) => void) => Promise<Measured>;

export type CalibrationRun = {
  groupId: string;
  /** The stable readings so far, by rising level. The first is the daylight. */
  readings: LuxReading[];
} & (
  | {
      status: 'measuring';
      /** 0 to 1. */ progress: number;
      /** The row that was last lit alone. */
      rowName?: string;
      isCheckingRegulators?: true;
    }
  | { status: 'restoring' }
  | (Measured & { unreachableLightCount: number })
  | { status: 'failed'; cause: CalibrationFailureCause }
);

/** By the ID of the room or row. */
export function indexResults(run: { groupId: string } & Measured): Record<string, Calibration> {
  if (run.status === 'finished') return { [run.groupId]: run.result };
  return Object.fromEntries(
    run.rows.flatMap((row) => ('result' in row ? [[row.rowId, row.result]] : [])),
  );
}

/** Reserving the lights, the second reading at level 0 and the regulator check count as steps too. */
const STEP_COUNT = CALIBRATION_LEVELS.length + 3;

/** The lights of a row see much the same, so a long row need not have all of its sensors read. */
const MAX_FIXTURE_SENSORS_PER_ROW = 4;

/** Measures one room at a time. The lights are restored before a result or a failure shows. */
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

  /** The group if it has a calibration, else those of its rows that have one. */
  listCalibrated(groupId: string): Group[] {
    return listCalibratedGroups(this.context.document.data, groupId);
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
    const { data } = this.context.document;
    const group = getRecord(data, 'groups', groupId);
    const room = getRoom(data, group);
    const settings = applyLuxTarget(room, group.luxTarget ?? room.luxTarget, targetLux);
    return Math.round(planLcLevel(getStageLevels(settings).occupied, targetLux).lux);
  }

  getSavedCounts(groupId: string): SyncCounts {
    const lights = listGroupLights(this.engines.live.getIndex(), [groupId]);
    return this.engines.sync.countDevices(lights.map(({ id }) => id));
  }

  /** Cancels a run in progress. Resolves when the run has ended, whatever its outcome. */
  start(groupId: string, sensorDeviceId?: string): Promise<void> {
    return this.startRun(groupId, 0, () => {
      const sensor = this.chooseSensor(groupId, sensorDeviceId);
      return async (measurement) => ({
        status: 'finished',
        result: await measureGroup(measurement, sensor),
      });
    });
  }

  /** Like `start`, for several rows of a room in one run, which chooses each row's sensor. */
  startRows(roomId: string, rowIds: string[]): Promise<void> {
    const allRows = listRows(this.context.document.data, roomId);
    const rows = allRows.filter(({ id }) => rowIds.includes(id));
    return this.startRun(roomId, allRows.length, () => {
      const sensors = this.listRowCandidates(rowIds);
      return async (measurement, onRow) => ({
        status: 'finishedRows',
        rows: await measureRows({ ...measurement, rows, sensors, onRow }),
      });
    });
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

  /** The run's results replace every calibration of the room and its rows. */
  accept(): void {
    const { run } = this;
    if (run?.status !== 'finished' && run?.status !== 'finishedRows')
      throw new Error(`Cannot accept with status=${run?.status}`);
    const index = this.engines.live.getIndex();
    this.context.document.commit(replaceCalibrations(index, run.groupId, indexResults(run)));
    this.setRun(null);
  }

  clear(groupId: string): void {
    this.context.document.commit([updateGroup(groupId, { calibration: null })]);
  }

  dispose(): void {
    this.abortController.abort();
  }

  /** `prepare` throws a `CalibrationError` before any light is changed. */
  private startRun(groupId: string, rowCount: number, prepare: () => Measure): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setRun({ groupId, readings: [], status: 'measuring', progress: 0 });
    return this.mutex.runExclusive(() =>
      this.calibrate(groupId, STEP_COUNT + rowCount, prepare, signal),
    );
  }

  private async calibrate(
    groupId: string,
    stepCount: number,
    prepare: () => Measure,
    signal: AbortSignal,
  ): Promise<void> {
    const { context } = this;
    let readings: LuxReading[] = [];
    let finishedStepCount = 0;
    const report = (run: CalibrationRun): void => {
      if (!signal.aborted) this.setRun(run);
    };
    const reportStep = (step: { rowName?: string; isCheckingRegulators?: true } = {}): void => {
      const progress = ++finishedStepCount / stepCount;
      report({ groupId, readings, status: 'measuring', progress, ...step });
    };
    const onReadings = (latest: LuxReading[]): void => {
      readings = latest;
      reportStep();
    };

    try {
      const measure = prepare();
      const group = getRecord(context.document.data, 'groups', groupId);
      await waitForTrims(context, this.engines, groupId, signal);
      const reservation = await this.engines.reservations.reserveGroup(groupId);
      const { links, unreachableCount: unreachableLightCount } = reservation;
      onReadings([]);
      const measurement: Measurement = {
        context,
        group,
        links,
        signal: combineSignals([signal, reservation.signal]),
        onReadings,
        onCheckingRegulators: () => reportStep({ isCheckingRegulators: true }),
      };
      const measured = await measure(measurement, (rowName) => reportStep({ rowName }))
        .catch((error: unknown) => {
          if (!reservation.signal.aborted) throw error;
          throw new CalibrationError('interrupted', String(error));
        })
        .finally(() => {
          report({ groupId, readings, status: 'restoring' });
          return reservation.release();
        });
      report({ groupId, readings, ...measured, unreachableLightCount });
    } catch (error) {
      context.logger.info('Calibration ended without a result', { error: String(error) });
      report({ groupId, readings, status: 'failed', cause: this.findFailureCause(error) });
    }
  }

  private listRowCandidates(rowIds: string[]): Device[] {
    const isOffline = ({ id }: Device): boolean =>
      this.engines.live.getDevice(id).isOnline === false;
    const candidates = rowIds.flatMap((rowId) => {
      const sensors = this.listSensors(rowId);
      const fixtures = sensors
        .filter(isLight)
        .sort((first, second) => Number(isOffline(first)) - Number(isOffline(second)));
      return [
        ...sensors.filter((sensor) => !isLight(sensor)),
        ...fixtures.slice(0, MAX_FIXTURE_SENSORS_PER_ROW),
      ];
    });
    if (candidates.length === 0)
      throw new CalibrationError('noLightSensor', `rowIds=${rowIds.join()}`);
    return [...new Set(candidates)];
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
