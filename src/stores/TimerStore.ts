import { compareShallow, computed } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { countSavedLights } from '../commissioning/sync/savedCounts';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import { ClockSynchronizer } from '../commissioning/time/ClockSynchronizer';
import { findManualClockChange, isScheduled } from '../commissioning/time/scheduledLights';
import type { ZoneContext } from '../commissioning/zoneContext';
import type { LightLimitations } from '../domain/devices/lightCapabilities';
import { listConflictingTimers } from '../domain/edits/conflictingTimers';
import {
  createTimer,
  editTimer,
  listTimerGroupIds,
  listTimers,
  listTimerTargetNames,
  type TimerDraft,
} from '../domain/edits/timerEdits';
import { getGroupLimitations } from '../domain/planning/lightProfiles';
import {
  listOutdoorSchedules,
  listStuckOnMonths,
  type RoomSchedule,
} from '../domain/planning/roomSchedules';
import { canReceiveTime } from '../domain/planning/timeSharing';
import {
  findNextRunMs,
  formatTimeOfDay,
  type ManualClockChange,
} from '../domain/programs/localTime';
import { planTimer } from '../domain/programs/timerProgram';
import { listTimerTimes, type TimerSchedule } from '../domain/programs/timerTimes';
import { findTimeZone, type TimeZone } from '../domain/programs/timeZone';
import { deleteRecord } from '../domain/records/references';
import type { Device, Group, Location, Timer } from '../domain/records/schemas';
import { listNodeDevices } from '../domain/records/selectors';
import { createUuid } from '../runtime/random';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The timers of the open zone, and the clocks of the lights that run them. */
export class TimerStore {
  private readonly document: ZoneDocument;
  private readonly clockSynchronizer: ClockSynchronizer;
  private readonly sortedTimers = computed(() => listTimers(this.document.data), {
    equals: compareShallow,
  });
  private readonly conflicts = computed(() => listConflictingTimers(this.document.data));
  private readonly outdoorRoomSchedules = computed(() =>
    listOutdoorSchedules(this.engines.live.getIndex()),
  );

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: LightingEngines,
    isCheckingDevices: () => boolean,
  ) {
    this.document = context.document;
    this.clockSynchronizer = new ClockSynchronizer(
      context,
      engines.sync,
      engines.live,
      isCheckingDevices,
    );
  }

  /** In order of their time of day. */
  get list(): Timer[] {
    return this.sortedTimers.get();
  }

  /** When each outdoor room goes on and off. */
  get outdoorSchedules(): RoomSchedule[] {
    return this.outdoorRoomSchedules.get();
  }

  /** The lights that were found without a time. Their clocks have been set again since. */
  get lostClockDeviceIds(): string[] {
    return this.context.zoneClock.restoredNodeIds
      .flatMap((nodeId) => listNodeDevices(this.document.data, nodeId))
      .filter((device) => isScheduled(this.context, device))
      .map(({ id }) => id);
  }

  /** The lights whose clocks have been corrected, and whose timers may not run until they are restarted. */
  get pendingLightCount(): number {
    const { zoneClock, findings } = this.context;
    return [...this.document.data.devices.values()].filter(
      (device) => zoneClock.hasPendingTimers(device) && !findings.get(device.nodeId).noResponse,
    ).length;
  }

  /** The time zone of every timer and curve. It is the phone's until the zone has one. */
  get timeZone(): TimeZone {
    return this.context.zoneClock.timeZone;
  }

  get hasTimeZone(): boolean {
    return this.context.zoneClock.storedTimeZone !== null;
  }

  get phoneTimeZone(): TimeZone | null {
    return this.context.zoneClock.phoneTimeZone;
  }

  /** The lights do not confirm the phone's time zone, so the user must choose one. */
  get needsTimeZone(): boolean {
    return this.context.zoneClock.needsTimeZone;
  }

  /** The lights' time minus the phone's, while that waits for `confirmPhoneTime`. */
  get clockDifferenceMs(): number | null {
    return this.context.zoneClock.differenceMs;
  }

  get manualClockChange(): ManualClockChange | null {
    return findManualClockChange(this.context);
  }

  /** The lights with a schedule that cannot take the time from another light after a power cut. */
  get lightsWithoutSharedTime(): Device[] {
    const index = this.engines.live.getIndex();
    return [...index.data.devices.values()].filter(
      (device) => !canReceiveTime(index, device) && isScheduled(this.context, device),
    );
  }

  dismissLostClocks(): void {
    this.context.zoneClock.dismissRestoredClocks();
  }

  /** Returns false, and changes nothing, when this phone has no rules for the time zone. */
  setTimeZone(id: string): boolean {
    const timeZone = findTimeZone(id);
    if (timeZone) this.context.zoneClock.setTimeZone(timeZone);
    return timeZone !== null;
  }

  setLocation(location: Location): void {
    this.document.commit([{ type: 'updateZone', fields: { location } }]);
  }

  confirmPhoneTime(): void {
    this.context.zoneClock.confirmPhoneTime();
    this.setClocks();
  }

  setClocks(): void {
    this.clockSynchronizer.restart();
  }

  /** False before one is chosen, and when its scene or all of its groups have been deleted. */
  hasTarget(timer: TimerDraft): boolean {
    return listTimerTargetNames(this.document.data, timer).length > 0;
  }

  /** Null when the timer is disabled, and Infinity when it never runs, as in months without a sunset. */
  getNextRunMs(timer: TimerSchedule & Pick<Timer, 'enabled'>): number | null {
    if (!timer.enabled) return null;
    const nowMs = this.context.clock.getTimeMs();
    const runTimesMs = listTimerTimes(this.document.data.zone, timer).map(
      ({ minuteOfDay, ...days }) =>
        findNextRunMs(
          { ...days, time: formatTimeOfDay(minuteOfDay), enabled: true },
          this.timeZone,
          nowMs,
        ) ?? Infinity,
    );
    return Math.min(...runTimesMs);
  }

  /** For a disabled timer, "saved" means that the light no longer runs it. */
  getSavedCounts(timer: Timer): SyncCounts {
    const { sync, live } = this.engines;
    const { data } = this.document;
    return countSavedLights(sync, live.getIndex(), listTimerGroupIds(data, timer), (profile) =>
      planTimer(data, timer, profile),
    );
  }

  /** A group whose lights another timer sets differently in the same minute. */
  findConflictGroup({ id }: Timer): Group | undefined {
    const conflict = this.conflicts.get().find(({ timerIds }) => timerIds.includes(id));
    return conflict && this.document.data.groups.get(conflict.groupId);
  }

  getLimitations(timer: TimerDraft): LightLimitations {
    const groupIds = listTimerGroupIds(this.document.data, timer);
    return getGroupLimitations(this.engines.live.getIndex(), groupIds);
  }

  /** The groups that the timers, with `timer` among them, leave on through a day, and in which months. */
  listStuckOnGroups(timer: TimerDraft & { id?: string }): { group: Group; months: number }[] {
    return listStuckOnMonths(this.engines.live.getIndex(), { ...timer, id: timer.id ?? '' });
  }

  /** Returns the ID of the new timer. */
  create(draft: TimerDraft): string {
    const id = createUuid(this.context.random);
    this.document.commit(createTimer(this.document.data, id, draft));
    return id;
  }

  edit(timerId: string, fields: Partial<TimerDraft>): void {
    this.document.commit(editTimer(this.document.data, timerId, fields));
  }

  delete(timerId: string): void {
    this.document.commit(deleteRecord(this.document.data, 'timers', timerId));
  }

  dispose(): void {
    this.clockSynchronizer.dispose();
  }
}
