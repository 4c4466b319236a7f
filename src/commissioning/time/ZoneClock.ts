import { observable, runInAction } from 'mobx';

import { isLight } from '../../domain/devices/capabilities';
import { findTimeZone, type TimeZone, UTC } from '../../domain/programs/timeZone';
import type { Device } from '../../domain/records/schemas';
import type { MeshTime } from '../../mesh/tables/sceneAndTime';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { PhoneSystem } from '../../runtime/phone';
import type { ZoneContext } from '../zoneContext';
import { chooseSampleLights, confirmTimeZone, readTime } from './clockSample';
import { isScheduled } from './scheduledLights';

/** A light's clock drifts by this much in a month or more. */
const MAX_UNASKED_DIFFERENCE_MS = 5 * 60_000;

/** What the lights' clocks are set to. */
export interface TimeReference {
  timeZone: TimeZone;
  /** False while the lights disagree with the phone. The time is then theirs. */
  isPhoneTime: boolean;
  getTimeMs(): number;
}

/** Decides the zone's time from its time zone, the phone's clock and what the lights report. */
export class ZoneClock {
  /**
   * Each node's time minus the monotonic clock, at its first reading of this connection, so that it
   * holds when the phone's time is changed. Null if the node had no time.
   */
  private readonly originsByNode = observable.map<string, number | null>();
  /** The nodes that were found without a time, and have one again. */
  private readonly restoredIds = observable.set<string>();
  private readonly hasSkippedReads = observable.box(false);
  private readonly isSampled = observable.box(false);
  private readonly isPhoneTimeConfirmed = observable.box(false);
  private readonly unsubscribe: Unsubscribe;
  private sampling: Promise<void> | undefined;

  constructor(
    private readonly context: Pick<
      ZoneContext,
      'document' | 'statuses' | 'findings' | 'transport' | 'clock' | 'logger'
    >,
    private readonly system: Pick<PhoneSystem, 'getTimeZoneId'>,
  ) {
    this.unsubscribe = context.transport.onConnectionState(() => this.forgetReadings());
  }

  /** Null for a zone that has none yet, or one that this phone does not know. */
  get storedTimeZone(): TimeZone | null {
    return findTimeZone(this.context.document.data.zone.timeZone);
  }

  get phoneTimeZone(): TimeZone | null {
    return findTimeZone(this.system.getTimeZoneId());
  }

  /** For showing times. Only `storedTimeZone` is ever sent to a light. */
  get timeZone(): TimeZone {
    return this.storedTimeZone ?? this.phoneTimeZone ?? UTC;
  }

  /** No clock is set until the user chooses a time zone. */
  get needsTimeZone(): boolean {
    return this.isSampled.get() && this.storedTimeZone === null;
  }

  /** The lights' time minus the phone's. Null unless most of them disagree with the phone. */
  get differenceMs(): number | null {
    if (!this.isSampled.get() || this.isPhoneTimeConfirmed.get()) return null;
    const phoneOriginMs = this.getOriginMs(this.context.clock.getTimeMs());
    const origins = [...this.originsByNode.values()].filter((each) => each !== null);
    const large = origins
      .map((originMs) => originMs - phoneOriginMs)
      .filter((each) => Math.abs(each) > MAX_UNASKED_DIFFERENCE_MS)
      .sort((a, b) => a - b);
    const median = large[Math.floor(large.length / 2)] ?? null;
    return large.length > origins.length / 2 ? median : null;
  }

  get restoredNodeIds(): string[] {
    return [...this.restoredIds];
  }

  /** Whether clocks were set without a read, so that `restoredNodeIds` may lack some. */
  get hasUnreadClocks(): boolean {
    return this.hasSkippedReads.get();
  }

  hasLostClock(device: Device): boolean {
    const { clockLost } = this.context.findings.get(device.nodeId);
    return clockLost !== undefined && isScheduled(this.context, device);
  }

  hasPendingTimers(device: Device): boolean {
    return this.context.findings.get(device.nodeId).timersPending !== undefined && isLight(device);
  }

  /** Reads a few lights first, once per connection. Null while the zone has no time zone. */
  async getReference(): Promise<TimeReference | null> {
    this.sampling ??= this.readSample().catch((error: unknown) => {
      this.sampling = undefined;
      throw error;
    });
    await this.sampling;
    const { storedTimeZone: timeZone, differenceMs } = this;
    const { clock } = this.context;
    const originMs = this.getOriginMs(clock.getTimeMs() + (differenceMs ?? 0));
    const getTimeMs = (): number => Math.round(originMs + clock.getMonotonicTimeMs());
    return timeZone && { timeZone, isPhoneTime: differenceMs === null, getTimeMs };
  }

  /** `time` is what the light's Time Status held. */
  recordTime({ nodeId, node }: Device, time: MeshTime | null): void {
    const { findings, logger } = this.context;
    if (time === null) logger.warn('Light has lost its clock', { address: node.unicastAddress });
    runInAction(() => {
      if (!this.originsByNode.has(nodeId)) {
        this.originsByNode.set(nodeId, time && this.getOriginMs(time.timeMs));
      }
      if (time !== null) return this.recordSet(nodeId);
      this.restoredIds.delete(nodeId);
      findings.record(nodeId, 'clockLost', {});
    });
  }

  recordSet(nodeId: string): void {
    const { findings } = this.context;
    if (!findings.get(nodeId).clockLost) return;
    runInAction(() => {
      this.restoredIds.add(nodeId);
      findings.record(nodeId, 'timersPending', {});
      findings.clear(nodeId, 'clockLost');
    });
  }

  recordUnreadClocks(): void {
    runInAction(() => this.hasSkippedReads.set(true));
  }

  dismissRestoredClocks(): void {
    runInAction(() => {
      this.restoredIds.clear();
      this.hasSkippedReads.set(false);
    });
  }

  /** Holds until the connection ends. */
  confirmPhoneTime(): void {
    runInAction(() => this.isPhoneTimeConfirmed.set(true));
  }

  setTimeZone({ id }: TimeZone): void {
    this.context.document.commit([{ type: 'updateZone', fields: { timeZone: id } }]);
  }

  dispose(): void {
    this.unsubscribe();
  }

  private forgetReadings(): void {
    this.sampling = undefined;
    runInAction(() => {
      this.originsByNode.clear();
      this.isSampled.set(false);
      this.isPhoneTimeConfirmed.set(false);
    });
  }

  private async readSample(): Promise<void> {
    const lightsWithTime: Device[] = [];
    const sampleLights = chooseSampleLights(this.context);
    const scheduledLights = sampleLights.filter((light) => isScheduled(this.context, light));
    await Promise.all(
      sampleLights.map(async (light) => {
        const time = await readTime(this.context, light);
        if (time) lightsWithTime.push(light);
        // A light that is getting its first entry has lost nothing.
        if (time || (time === null && scheduledLights.includes(light)))
          this.recordTime(light, time);
      }),
    );
    await this.adoptPhoneTimeZone(lightsWithTime, scheduledLights.length > 0);
    runInAction(() => this.isSampled.set(true));
  }

  /** Gives a zone without a time zone the phone's, if that moves no timer. */
  private async adoptPhoneTimeZone(lightsWithTime: Device[], hasSchedule: boolean): Promise<void> {
    const hasTimeZone = (): boolean => this.context.document.data.zone.timeZone !== undefined;
    const timeZone = this.phoneTimeZone;
    if (hasTimeZone() || !timeZone) return;
    const isSafe =
      lightsWithTime.length > 0
        ? await confirmTimeZone(this.context, lightsWithTime, timeZone)
        : !hasSchedule;
    // The user may have chosen one meanwhile.
    if (isSafe && !hasTimeZone()) this.setTimeZone(timeZone);
  }

  /** What a clock that now shows `timeMs` showed when the monotonic clock was 0. */
  private getOriginMs(timeMs: number): number {
    return timeMs - this.context.clock.getMonotonicTimeMs();
  }
}
