import {
  compareShallow,
  computed,
  createAtom,
  type IComputedValue,
  runInAction,
  untracked,
} from 'mobx';

import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import { findSensorControl } from '../../domain/planning/sensorControl';
import { createZoneIndex, type ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import type { IncomingMessage } from '../../mesh/messages';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import { ObservableRecords } from '../../storage/ObservableRecords';
import { recordObservation } from '../clients/observedProfile';
import type { ZoneContext } from '../zoneContext';
import { type GroupState, summarizeMembers } from './lightSummary';
import {
  type LiveReadings,
  extractOutput,
  extractReadings,
  extractTurnOnLevel,
  OCCUPANCY_HOLD_S,
  UNKNOWN_READINGS,
} from './liveReadings';
import { StoppedControllers } from './StoppedControllers';
import { omitUnreachableModels } from './unmanagedLights';

/** Summaries take time proportional to the zone, so a burst of statuses updates them once. */
const MIN_SUMMARY_INTERVAL_MS = 250;
/** Beyond 500 devices the interval grows, so that the summaries' share of the processor does not. */
const SUMMARY_INTERVAL_PER_DEVICE_MS = 0.5;

/** The state of the open zone's devices, learned from every message that the phone receives. */
export class LiveState {
  private readonly states = new ObservableRecords<LiveReadings>();
  private readonly summaryAtom = createAtom('LiveState.summaries');
  private readonly groupStates = new Map<string, IComputedValue<GroupState>>();
  private readonly occupancyTimers = new Map<string, CancelTimer>();
  private readonly stoppedControllers = new StoppedControllers();
  private cancelSummaryUpdate: CancelTimer | null = null;
  private readonly unsubscribe: Unsubscribe;

  private readonly index = computed(() => createZoneIndex(this.context.document.data), {
    keepAlive: true,
  });
  private readonly zoneState = computed(
    () => this.summarizeDevices([...this.context.document.data.devices.values()]),
    { equals: compareShallow },
  );

  constructor(private readonly context: ZoneContext) {
    this.unsubscribe = context.transport.onMessage((message) => this.handleMessage(message));
  }

  getIndex(): ZoneIndex {
    return this.index.get();
  }

  getMembers(groupId: string): Device[] {
    return this.getIndex().membersByGroup.get(groupId) ?? [];
  }

  getDevice(deviceId: string): LiveReadings {
    return this.states.get(deviceId) ?? UNKNOWN_READINGS;
  }

  /** The device with only the models that live control may address. */
  getReachableDevice(device: Device): Device {
    const status = untracked(() => this.context.statuses.get(device.id));
    return omitUnreachableModels(device, status);
  }

  /** Whether the light belongs under automatic control, so that it is in Manual otherwise. */
  isSensorControlled(light: Device): boolean {
    if (!light.node.isManaged) return this.context.statuses.get(light.id).wasAutomatic === true;
    const sensorControl = findSensorControl(this.getIndex(), light);
    // Outdoors, the schedule itself switches the controller off and on.
    return sensorControl !== undefined && !sensorControl.group.duskToDawn;
  }

  getGroup(groupId: string): GroupState {
    let state = this.groupStates.get(groupId);
    if (state === undefined) {
      state = computed(() => this.summarizeDevices(this.getMembers(groupId)), {
        equals: compareShallow,
      });
      this.groupStates.set(groupId, state);
    }
    return state.get();
  }

  getZone(): GroupState {
    return this.zoneState.get();
  }

  /** Within a reaction, the result updates at most every `MIN_SUMMARY_INTERVAL_MS`. */
  summarizeDevices(devices: Device[]): GroupState {
    this.summaryAtom.reportObserved();
    // Read here, so that a reaction depends on the zone's edits.
    this.getIndex();
    return untracked(() =>
      summarizeMembers(
        devices,
        (device) => this.states.peek(device.id) ?? UNKNOWN_READINGS,
        (light) => this.isSensorControlled(light),
      ),
    );
  }

  /** Publishes the summaries now, without waiting for the interval. */
  updateSummaries(): void {
    this.cancelSummaryUpdate?.();
    this.cancelSummaryUpdate = null;
    runInAction(() => this.summaryAtom.reportChanged());
  }

  markUnreachable(deviceId: string): void {
    this.updateDevice(deviceId, { ...UNKNOWN_READINGS, isOnline: false });
  }

  dispose(): void {
    this.unsubscribe();
    this.cancelSummaryUpdate?.();
    for (const cancelTimer of this.occupancyTimers.values()) cancelTimer();
  }

  private handleMessage(message: IncomingMessage): void {
    const { document, statuses, clock } = this.context;
    const device = document.findDeviceByAddress(message.src);
    if (device === undefined || !document.data.devices.has(device.id)) return;

    const output = extractOutput(this.getReachableDevice(device), message);
    const fields = { ...extractReadings(message), ...output };
    if (fields.isAutomatic === true && !device.node.isManaged) this.markAutomatic(device);
    const sensorControl = findSensorControl(this.getIndex(), device);
    if (sensorControl) Object.assign(fields, extractTurnOnLevel(device, sensorControl, message));
    const holdLevels = sensorControl?.holdLevels;
    if (holdLevels && device.node.isManaged) {
      const light = { deviceId: device.id, level: output.level, holdLevels };
      Object.assign(fields, this.stoppedControllers.extractMode(message, light));
    }
    if (message.opcode === 'SENSOR_STATUS' && message.params.isMotionInFormatB)
      this.markFormatB(device);
    if (fields.isOccupied !== undefined) this.restartOccupancyTimer(device.id);
    this.updateDevice(device.id, { ...fields, isOnline: true });
    statuses.markSeen(device.id, clock.getTimeMs());
  }

  private markAutomatic(light: Device): void {
    if (this.isSensorControlled(light)) return;
    try {
      this.context.statuses.update(light.id, { wasAutomatic: true });
    } catch (error) {
      this.context.logger.warn('wasAutomatic was not stored', { error: String(error) });
    }
  }

  private markFormatB(device: Device): void {
    if (getFirmwareProfile(device.node).sendsFormatB) return;
    try {
      recordObservation({ context: this.context, device }, { sendsFormatB: true });
    } catch (error) {
      this.context.logger.warn('sendsFormatB was not stored', { error: String(error) });
    }
  }

  private restartOccupancyTimer(deviceId: string): void {
    this.occupancyTimers.get(deviceId)?.();
    const cancelTimer = this.context.clock.startTimer(OCCUPANCY_HOLD_S * 1000, () =>
      this.updateDevice(deviceId, { isOccupied: null }),
    );
    this.occupancyTimers.set(deviceId, cancelTimer);
  }

  private updateDevice(deviceId: string, fields: Partial<LiveReadings>): void {
    const previous = this.getDevice(deviceId);
    const next = { ...previous, ...fields };
    if (compareShallow(previous, next)) return;
    runInAction(() => this.states.set(deviceId, next));
    this.scheduleSummaryUpdate();
  }

  private scheduleSummaryUpdate(): void {
    const { clock, document } = this.context;
    const intervalMs = Math.max(
      MIN_SUMMARY_INTERVAL_MS,
      document.data.devices.size * SUMMARY_INTERVAL_PER_DEVICE_MS,
    );
    this.cancelSummaryUpdate ??= clock.startTimer(intervalMs, () => this.updateSummaries());
  }
}
